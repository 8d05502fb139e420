import { createFileSystemModule } from './createFileSystemModule';
import { createKeychainModule } from './createKeychainModule';

/** Every native module that `createNativeServices` loads, except Notifee's and Nitro's. */
export function createNativeModules() {
  const storedValues = new Map<string, string>();
  return {
    BiometricEnrollment: { deleteKey: jest.fn() },
    HtmlToPdf: {},
    RNAsyncStorage: {
      legacy_multiGet: async ([key]: [string]) => [[key, storedValues.get(key) ?? null]],
      legacy_multiSet: async ([[key, value]]: [[string, string]]) => storedValues.set(key, value),
      legacy_multiRemove: async ([key]: [string]) => storedValues.delete(key),
    },
    RNBootSplash: { hide: jest.fn().mockResolvedValue(true) },
    RNDocumentPicker: {},
    RNFSManager: createFileSystemModule(),
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: createKeychainModule(),
    RNLocalize: {
      getLocales: jest.fn(() => [{ languageCode: 'en', countryCode: 'US', languageTag: 'en-US' }]),
      getCountry: () => 'US',
      getTimeZone: () => 'America/New_York',
      uses24HourClock: () => false,
    },
    RNPermissions: {},
    ScreenPrivacy: { setAppSwitcherHidden: jest.fn() },
  };
}
