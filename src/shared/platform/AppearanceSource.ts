import type { Unsubscribe } from './Unsubscribe';

export type ColorScheme = 'light' | 'dark';

export type ThemePreference = ColorScheme | 'system';

export interface AppearanceSource {
  /** The device's scheme while the preference is `system`; the preference otherwise. */
  getColorScheme(): ColorScheme;
  onChange(listener: () => void): Unsubscribe;
  /** Applies the preference to native views, such as pickers and the keyboard. */
  setThemePreference(preference: ThemePreference): void;
}
