import mapValues from 'lodash/mapValues';

import { SINGLE_ROW_ID } from '../../shared/database/rows';
import { LANGUAGES } from '../../shared/i18n/languages';
import type { SqlRow, SqlValue } from '../../shared/platform/DatabaseDriver';
import { SHAPE_COLORS } from '../../shared/theme/shapeColors';
import { SHAPE_NAMES } from '../../shared/theme/shapeNames';
import type { LocalDate } from '../../shared/time/localDate';
import { DOSE_EVENT_KINDS, DOSE_RESOLUTIONS } from '../doses/doseEvent';
import { DOSE_UNITS, MEDICINE_FORMS } from '../medicines/medicine';
import { MEDICINE_CHANGE_KINDS } from '../medicines/medicineChanges';
import { MEDICINE_LIMITS } from '../medicines/medicineSchema';
import { FIELD_DEFINITIONS } from '../readings/categories';
import { READING_CATEGORIES, SUGAR_CONTEXTS } from '../readings/reading';
import {
  FOLLOW_UP_INTERVALS_MINUTES,
  GLUCOSE_UNITS,
  MAX_FOLLOW_UP_COUNT,
  THEME_PREFERENCES,
  WEIGHT_UNITS,
} from '../settings/settings';
import {
  getDoseIdentity,
  isDoseEventConsistent,
  isMedicineConsistent,
  isReadingConsistent,
} from './rowChecks';
import {
  allowNull,
  createEnumCheck,
  createIntegerCheck,
  createNumberCheck,
  isFlag,
  isInstant,
  isLocalDate,
  isLocalTime,
  isNonEmptyText,
  isNonNegative,
  isPositive,
  isScheduleJson,
  isText,
  type ValueCheck,
} from './valueChecks';

export interface BackupTable {
  name: string;
  /** In the order of the file. */
  columns: Record<string, ValueCheck>;
  hasSingleRow?: boolean;
  /** The column that references `medicines`. */
  medicineIdColumn?: string;
  isRowConsistent?: (row: SqlRow, today: LocalDate) => boolean;
  /** One value for each unique constraint that applies to `row`. Defaults to its `id`. */
  listUniqueKeys?: (row: SqlRow) => unknown[];
}

/** Each row holds its values in the order of `table.columns`. */
export interface RowBatch {
  table: BackupTable;
  rows: SqlValue[][];
}

const isSingleRowId = createEnumCheck([SINGLE_ROW_ID]);
// A device can report a zone that the IANA data lacks, so the app accepts any name.
const isTimeZone = isNonEmptyText;
const isDoseUnit = createEnumCheck(DOSE_UNITS);
const { refillLeadDays } = MEDICINE_LIMITS;

/**
 * What a backup holds, parents before children. The only source of the names in a restore's SQL.
 * A change of tables or columns needs a new format version that still reads the older ones.
 */
export const BACKUP_TABLES: readonly BackupTable[] = [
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
  {
    name: 'medicines',
    isRowConsistent: isMedicineConsistent,
    columns: {
      id: isNonEmptyText,
      name: isNonEmptyText,
      form: createEnumCheck(MEDICINE_FORMS),
      shape: createEnumCheck(SHAPE_NAMES),
      color: createEnumCheck(SHAPE_COLORS),
      doseAmount: isPositive,
      doseUnit: isDoseUnit,
      notes: isText,
      isActive: isFlag,
      schedule: isScheduleJson,
      generatedThrough: isLocalDate,
      createdAt: isInstant,
      deletedAt: allowNull(isInstant),
    },
  },
  {
    name: 'supplies',
    medicineIdColumn: 'id',
    columns: {
      id: isNonEmptyText,
      remainingUnits: isNonNegative,
      fullUnits: isNonNegative,
      unitsPerDose: isPositive,
      refillLeadDays: createIntegerCheck(refillLeadDays.min, refillLeadDays.max),
      refillAlertAt: allowNull(isInstant),
    },
  },
  {
    name: 'medicine_changes',
    medicineIdColumn: 'medicineId',
    columns: {
      id: isNonEmptyText,
      medicineId: isNonEmptyText,
      kind: createEnumCheck(MEDICINE_CHANGE_KINDS),
      localDate: isLocalDate,
      minDoseAmount: isPositive,
      maxDoseAmount: isPositive,
      doseUnit: isDoseUnit,
    },
  },
  {
    name: 'dose_events',
    medicineIdColumn: 'medicineId',
    isRowConsistent: isDoseEventConsistent,
    listUniqueKeys: row => (row.kind === 'scheduled' ? [row.id, getDoseIdentity(row)] : [row.id]),
    columns: {
      id: isNonEmptyText,
      medicineId: isNonEmptyText,
      kind: createEnumCheck(DOSE_EVENT_KINDS),
      doseTimeId: allowNull(isNonEmptyText),
      localDate: isLocalDate,
      localTime: isLocalTime,
      scheduledAt: isInstant,
      medicineName: isNonEmptyText,
      doseAmount: isPositive,
      doseUnit: isDoseUnit,
      resolution: allowNull(createEnumCheck(DOSE_RESOLUTIONS)),
      actedAt: allowNull(isInstant),
      actedTimeZone: allowNull(isTimeZone),
      snoozedUntil: allowNull(isInstant),
      supplyUnitsUsed: isNonNegative,
    },
  },
  {
    name: 'deleted_dose_keys',
    medicineIdColumn: 'medicineId',
    listUniqueKeys: row => [getDoseIdentity(row)],
    columns: {
      medicineId: isNonEmptyText,
      localDate: isLocalDate,
      localTime: isLocalTime,
      doseTimeId: isNonEmptyText,
    },
  },
  {
    name: 'dose_refresh_state',
    hasSingleRow: true,
    columns: {
      id: isSingleRowId,
      localDate: allowNull(isLocalDate),
      timeZone: allowNull(isTimeZone),
      offsetChangedAt: allowNull(isInstant),
    },
  },
  {
    name: 'readings',
    isRowConsistent: isReadingConsistent,
    columns: {
      id: isNonEmptyText,
      category: createEnumCheck(READING_CATEGORIES),
      measuredAt: isInstant,
      timeZone: isTimeZone,
      localDate: isLocalDate,
      localTime: isLocalTime,
      ...mapValues(FIELD_DEFINITIONS, ({ min, max, isInteger }) =>
        allowNull(isInteger ? createIntegerCheck(min, max) : createNumberCheck(min, max)),
      ),
      sugarContext: allowNull(createEnumCheck(SUGAR_CONTEXTS)),
      note: isText,
    },
  },
];
