export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds by the device's wall clock, which the user can move in either direction. */
  getNowMs(): number;
  /** The current IANA zone name, or a fixed offset such as `GMT+05:30`. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute, and on each return to the foreground. */
  onTick(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns the supported language code that the user ranks highest, or `null` if none matches. */
  findBestLanguage<Code extends string>(supportedCodes: readonly Code[]): Code | null;
  /** ISO 3166-1 alpha-2 code, such as `US`. */
  getRegion(): string;
  uses24HourClock(): boolean;
}

export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppStateSource {
  /** React hook that returns the current status. It can skip a status between two renders. */
  useAppState(): AppStateStatus;
  /** Reports every change, synchronously. */
  onChange(listener: (status: AppStateStatus) => void): Unsubscribe;
}

export type ColorScheme = 'light' | 'dark';

export type ThemePreference = ColorScheme | 'system';

export interface AppearanceSource {
  /** The device's scheme while the preference is `system`; the preference otherwise. */
  getColorScheme(): ColorScheme;
  onChange(listener: () => void): Unsubscribe;
  /** Applies the preference to native views, such as pickers and the keyboard. */
  setThemePreference(preference: ThemePreference): void;
}
