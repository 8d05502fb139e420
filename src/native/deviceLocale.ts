import { findBestLanguageTag, getCountry, uses24HourClock } from 'react-native-localize';

import type { DeviceLocale } from '../shared/platform/deviceSources';

export const deviceLocale: DeviceLocale = {
  findBestLanguage: supportedCodes => findBestLanguageTag(supportedCodes)?.languageTag ?? null,
  getRegion: getCountry,
  uses24HourClock,
};
