import type { DeviceLocale } from '../../src/shared/platform/deviceSources';
import type { DeviceState } from './DeviceState';

export interface FakeDeviceLocale extends DeviceLocale {
  /** `localeTag` is a BCP 47 tag, which also decides between the 12-hour and 24-hour clock. */
  setLocale: (localeTag: string) => void;
}

export function createFakeDeviceLocale(state: DeviceState): FakeDeviceLocale {
  return {
    findBestLanguage(supportedCodes) {
      const { language } = new Intl.Locale(state.localeTag);
      return supportedCodes.find(code => code === language) ?? null;
    },
    getRegion: () => new Intl.Locale(state.localeTag).maximize().region ?? 'US',
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(state.localeTag, { hour: 'numeric' }).resolvedOptions().hour12,
    setLocale(localeTag) {
      state.localeTag = new Intl.Locale(localeTag).toString();
    },
  };
}
