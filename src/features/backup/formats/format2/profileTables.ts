import { LANGUAGES } from '../../../../shared/i18n/languages';
import { READING_CATEGORIES } from '../../../readings/reading';
import {
  FOLLOW_UP_INTERVALS_MINUTES,
  GLUCOSE_UNITS,
  MAX_FOLLOW_UP_COUNT,
  THEME_PREFERENCES,
  WEIGHT_UNITS,
} from '../../../settings/settings';
import type { BackupTable } from '../BackupTable';
import {
  allowNull,
  createEnumCheck,
  createIntegerCheck,
  isFlag,
  isInstant,
  isNonEmptyText,
  isSingleRowId,
} from '../valueChecks';

export const PROFILE_TABLES: readonly BackupTable[] = [
  {
    name: 'profile',
    hasSingleRow: true,
    columns: { id: isNonEmptyText, name: isNonEmptyText, createdAt: isInstant },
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
      lastReadingCategory: createEnumCheck(READING_CATEGORIES),
      hidesMedicineNames: isFlag,
      followUpCount: createIntegerCheck(0, MAX_FOLLOW_UP_COUNT),
      followUpIntervalMinutes: createEnumCheck(FOLLOW_UP_INTERVALS_MINUTES),
      hasOfferedFollowUps: isFlag,
    },
  },
];
