import type { PlatformServices } from '../../../src/shared/platform/PlatformServices';
import { createNativeModules } from '../mocks/createNativeModules';
import { mockNotifee } from '../mocks/mockNotifee';
import { loadAdapter, PLATFORMS } from '../mocks/mockPlatform';

jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      randomFillSync: (buffer: ArrayBuffer) => new Uint8Array(buffer).fill(7).buffer,
    }),
  },
}));

describe.each(PLATFORMS)('native services on %s', platform => {
  function setUpServices() {
    const nativeModules = createNativeModules();
    Object.assign(mockNotifee(platform).reactNative.NativeModules, nativeModules);
    const services: PlatformServices = loadAdapter('createNativeServices').createNativeServices();
    return { ...services, nativeModules };
  }

  it('reads a set flag as true', async () => {
    const { flagStore } = setUpServices();

    await flagStore.setFlag('hasRequestedNotificationPermission');

    expect(await flagStore.getFlag('hasRequestedNotificationPermission')).toBe(true);
  });

  it('reads a cleared flag as false', async () => {
    const { flagStore } = setUpServices();
    await flagStore.setFlag('hasRequestedNotificationPermission');

    await flagStore.clearFlag('hasRequestedNotificationPermission');

    expect(await flagStore.getFlag('hasRequestedNotificationPermission')).toBe(false);
  });

  it.each([
    ['pt', 'BR', 'pt'],
    ['ja', 'JP', null],
  ])('matches the locale %s-%s to %s', (languageCode, countryCode, expectedLanguage) => {
    const { locale, nativeModules } = setUpServices();
    const languageTag = `${languageCode}-${countryCode}`;
    nativeModules.RNLocalize.getLocales.mockReturnValue([
      { languageCode, countryCode, languageTag },
    ]);

    expect(locale.findBestLanguage(['en', 'pt'])).toBe(expectedLanguage);
  });

  it('fills an array from the native random generator', () => {
    const { crypto } = setUpServices();

    expect([...crypto.getRandomValues(new Uint8Array(3))]).toEqual([7, 7, 7]);
  });

  it('plays a light impact', () => {
    const { haptics, nativeModules } = setUpServices();

    haptics.playLightImpact();

    expect(nativeModules.RNHapticFeedback.trigger.mock.lastCall[0]).toBe('impactLight');
  });

  it('hides the launch screen', async () => {
    const { launchScreen, nativeModules } = setUpServices();

    await launchScreen.hide();

    expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
  });

  it('hides the app switcher natively on Android only', () => {
    const { screenPrivacy, nativeModules } = setUpServices();
    const expectedCalls = { android: [[true]], ios: [] };

    screenPrivacy.setAppSwitcherHidden(true);

    expect(nativeModules.ScreenPrivacy.setAppSwitcherHidden.mock.calls).toEqual(
      expectedCalls[platform],
    );
  });
});
