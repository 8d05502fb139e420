import { getLocalization, type Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DeviceLocale } from '../../shared/platform/DeviceLocale';
import { getSettings } from './settingsRepository';

/** For the stored language, where `useLocalization` is unavailable or not yet updated. */
export function readLocalization(database: Database, deviceLocale: DeviceLocale): Localization {
  return getLocalization(deviceLocale, getSettings(database).language);
}
