import mapValues from 'lodash/mapValues';

import { selectRow, SINGLE_ROW_ID, updateRow } from '../../shared/database/rows';
import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import { getLocalization, type Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { type DeviceLocale } from '../../shared/platform/deviceSources';
import { type LocalDate } from '../../shared/time/localDate';
import { toLocalDateTime } from '../../shared/time/timeZone';
import { useTimeZone } from '../../shared/time/useClock';
import type { Settings } from './settings';

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

export function getSettings(database: Database): Settings {
  const row = selectRow<SettingsRow>(
    database,
    `SELECT language, theme, glucoseUnit, weightUnit, temperatureUnit, hba1cUnit,
       hidesMedicineNames, followUpCount, followUpIntervalMinutes, hasOfferedFollowUps, lastBackupAt
     FROM settings`,
  );
  return {
    ...row,
    hidesMedicineNames: Boolean(row.hidesMedicineNames),
    hasOfferedFollowUps: Boolean(row.hasOfferedFollowUps),
  };
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  const columns = mapValues(changes, value =>
    typeof value === 'boolean' ? Number(value) : (value ?? null),
  );
  updateRow(database, 'settings', { id: SINGLE_ROW_ID, ...columns });
}

export function useSettings(): Settings {
  return useDatabaseValue(['settings'], getSettings);
}

/** For the stored language, where `useLocalization` is unavailable or not yet updated. */
export function readLocalization(database: Database, deviceLocale: DeviceLocale): Localization {
  return getLocalization(deviceLocale, getSettings(database).language);
}

/** In the current zone. Returns `null` before the first backup. */
export function useLastBackupDate(): LocalDate | null {
  const { lastBackupAt } = useSettings();
  const timeZone = useTimeZone();
  return lastBackupAt === null ? null : toLocalDateTime(lastBackupAt, timeZone).localDate;
}
