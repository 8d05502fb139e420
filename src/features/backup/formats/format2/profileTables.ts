import { LANGUAGES } from '../../../../shared/i18n/languages';
import {
  FOLLOW_UP_INTERVALS_MINUTES,
  MAX_FOLLOW_UP_COUNT,
  THEME_PREFERENCES,
} from '../../../settings/settings';
import {
  GLUCOSE_UNITS,
  HBA1C_UNITS,
  TEMPERATURE_UNITS,
  WEIGHT_UNITS,
} from '../../../settings/units';
import type { BackupTable } from '../BackupTable';
import {
  allowNull,
  createEnumCheck,
  createIntegerCheck,
  isFlag,
  isInstant,
  isLocalDate,
  isNonEmptyText,
  isSingleRowId,
  isText,
} from '../valueChecks';

export const PROFILE_TABLES: readonly BackupTable[] = [
  {
    name: 'profile',
    hasSingleRow: true,
    columns: {
      id: isNonEmptyText,
      name: isNonEmptyText,
      birthDate: allowNull(isLocalDate),
      allergies: isText,
      createdAt: isInstant,
    },
  },
  {
    name: 'settings',
    hasSingleRow: true,
    columns: {
      id: isSingleRowId,
      language: allowNull(createEnumCheck(LANGUAGES)),
      theme: createEnumCheck(THEME_PREFERENCES),
      glucoseUnit: createEnumCheck(GLUCOSE_UNITS),
      weightUnit: createEnumCheck(WEIGHT_UNITS),
      temperatureUnit: createEnumCheck(TEMPERATURE_UNITS),
      hba1cUnit: createEnumCheck(HBA1C_UNITS),
      lastReadingKindId: isNonEmptyText,
      hidesMedicineNames: isFlag,
      followUpCount: createIntegerCheck(0, MAX_FOLLOW_UP_COUNT),
      followUpIntervalMinutes: createEnumCheck(FOLLOW_UP_INTERVALS_MINUTES),
      hasOfferedFollowUps: isFlag,
      notificationsAllowedSince: allowNull(isInstant),
    },
  },
];
