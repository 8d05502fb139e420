import type { AppearanceSource } from '../../../src/shared/platform/deviceSources';
import { loadAdapter, mockAppState, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

describe.each(PLATFORMS)('appearance on %s', platform => {
  function setUpAppearance() {
    const setColorScheme = jest.fn();
    const reactNative = mockPlatform(platform, {
      Appearance: {
        getColorScheme: () => 'light',
        setColorScheme,
        addListener: jest.fn(),
        removeListeners: jest.fn(),
      },
    });
    const setAppState = mockAppState(reactNative);
    const appearance: AppearanceSource = loadAdapter('createAppearance').createAppearance();
    const reportedSchemes: string[] = [];
    appearance.onChange(() => reportedSchemes.push(appearance.getColorScheme()));
    return { appearance, reactNative, reportedSchemes, setAppState, setColorScheme };
  }

  it("reports a change of the device's scheme", () => {
    const { reactNative, reportedSchemes } = setUpAppearance();

    reactNative.DeviceEventEmitter.emit('appearanceChanged', { colorScheme: 'dark' });

    expect(reportedSchemes).toEqual(['dark']);
  });

  it('reports each change of the preference', () => {
    const { appearance, reportedSchemes } = setUpAppearance();

    appearance.setThemePreference('dark');
    appearance.setThemePreference('system');

    expect(reportedSchemes).toEqual(['dark', 'light']);
  });

  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('applies the preference %s to native views as %s', (preference, expectedScheme) => {
    const { appearance, setColorScheme } = setUpAppearance();

    appearance.setThemePreference(preference);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it('applies the preference again when the app becomes active', () => {
    const { appearance, setAppState, setColorScheme } = setUpAppearance();
    appearance.setThemePreference('dark');

    setAppState('active');

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['dark']]);
  });
});
