import mapValues from 'lodash/mapValues';

import { selectRow, SINGLE_ROW_ID, updateRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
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
