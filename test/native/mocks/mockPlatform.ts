import type * as ReactNative from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

/**
 * Resets the module registry, since libraries read `Platform.OS` and their native module on import.
 * Modules loaded afterwards run their real JavaScript on top of `nativeModules`.
 */
export function mockPlatform(platform: PlatformName, nativeModules: Record<string, object> = {}) {
  jest.resetModules();
  const reactNative = jest.requireActual<typeof ReactNative>('react-native');
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** `modulePath` is relative to src/native. */
export function loadAdapter(modulePath: string) {
  return jest.requireActual(`../../../src/native/${modulePath}`);
}

/** Returns a function that emits a change of the app state. */
export function mockAppState({ AppState, DeviceEventEmitter }: typeof ReactNative) {
  AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
  return (status: ReactNative.AppStateStatus) => {
    AppState.currentState = status;
    DeviceEventEmitter.emit('change', status);
  };
}
