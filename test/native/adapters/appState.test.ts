import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { appState } from '../../../src/native/appState';
import { mockAppState } from '../mocks/mockPlatform';

const setAppState = mockAppState(jest.requireActual('react-native'));

describe('app state', () => {
  it('reports every change synchronously', () => {
    const listener = jest.fn();
    const unsubscribe = appState.onChange(listener);

    setAppState('inactive');
    setAppState('background');
    unsubscribe();

    expect(listener.mock.calls).toEqual([['inactive'], ['background']]);
  });

  it.each([
    ['background', 'background'],
    ['unknown', 'inactive'],
  ] as const)('renders the native status %s as %s', (nativeStatus, expectedStatus) => {
    setAppState('active');
    const { result } = renderHook(appState.useAppState);

    act(() => setAppState(nativeStatus));

    expect(result.current).toBe(expectedStatus);
  });

  it('renders a change that occurs before the hook has subscribed', () => {
    setAppState('inactive');

    const { result } = renderHook(() => {
      useLayoutEffect(() => setAppState('active'), []);
      return appState.useAppState();
    });

    expect(result.current).toBe('active');
  });
});
