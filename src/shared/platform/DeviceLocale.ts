export interface DeviceLocale {
  /** Returns the supported language code that the user ranks highest, or `null` if none matches. */
  findBestLanguage<Code extends string>(supportedCodes: readonly Code[]): Code | null;
  /** ISO 3166-1 alpha-2 code, such as `US`. */
  getRegion(): string;
  uses24HourClock(): boolean;
}
