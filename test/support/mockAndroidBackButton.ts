import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Returns a function that presses the button: the newest listener to return true handles it. */
export function mockAndroidBackButton(): () => void {
  const listeners = new Set<(event: never) => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () =>
    act(() => {
      [...listeners].reverse().some(listener => listener({} as never));
    });
}
