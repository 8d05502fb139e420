import type {
  AppearanceSource,
  ColorScheme,
  ThemePreference,
} from '../../src/shared/platform/deviceSources';
import { createListenerSet } from './createListenerSet';
import type { DeviceState } from './DeviceState';

export interface FakeAppearance extends AppearanceSource {
  setDeviceColorScheme: (colorScheme: ColorScheme) => void;
}

export function createFakeAppearance(state: DeviceState): FakeAppearance {
  const listeners = createListenerSet();
  let themePreference: ThemePreference = 'system';

  function getColorScheme(): ColorScheme {
    return themePreference === 'system' ? state.colorScheme : themePreference;
  }

  function updateAppearance(preference: ThemePreference, deviceColorScheme: ColorScheme): void {
    const previousColorScheme = getColorScheme();
    themePreference = preference;
    state.colorScheme = deviceColorScheme;
    if (getColorScheme() !== previousColorScheme) {
      listeners.emit();
    }
  }

  return {
    getColorScheme,
    onChange: listeners.add,
    setThemePreference: preference => updateAppearance(preference, state.colorScheme),
    setDeviceColorScheme: colorScheme => updateAppearance(themePreference, colorScheme),
  };
}
