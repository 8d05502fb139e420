import type { SqlRow } from '../../../../shared/platform/DatabaseDriver';
import type { BackupTable } from '../BackupTable';
import {
  allowNull,
  createEnumCheck,
  createIntegerCheck,
  isFlag,
  isInstant,
  isLocalDate,
  isLocalTime,
  isNonEmptyText,
  isNonNegative,
  isPositive,
  isPositiveInteger,
  isSingleRowId,
  isText,
  isTimeZone,
} from '../valueChecks';
import { isScheduleJson } from './isScheduleJson';

// Format 1 is released, so these values are copies that do not follow the features' constants.
const MEDICINE_FORMS = ['tablet', 'capsule', 'liquid', 'injection', 'drops', 'inhaler', 'other'];
const SHAPE_NAMES = ['scallop', 'square', 'hexagon', 'circle', 'diamond', 'triangle'];
const SHAPE_COLORS = ['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'indigo', 'magenta'];
const DOSE_UNITS = ['mg', 'mcg', 'g', 'ml', 'iu', 'pill', 'drop', 'puff', 'unit'];
const MEDICINE_CHANGE_KINDS = ['started', 'changed', 'paused', 'resumed', 'stopped'];
const DOSE_EVENT_KINDS = ['scheduled', 'asNeeded', 'extra'];
const DOSE_RESOLUTIONS = ['taken', 'skipped'];
const READING_CATEGORIES = ['bp', 'sugar', 'oxygen', 'weight', 'sleep'];
const SUGAR_CONTEXTS = ['fasting', 'before_meal', 'after_meal', 'random'];

/** Each of these columns has a value in the readings of its category, and in no others. */
const CATEGORY_BY_READING_COLUMN = {
  systolic: 'bp',
  diastolic: 'bp',
  sugarMgDl: 'sugar',
  sugarContext: 'sugar',
  spo2: 'oxygen',
  weightKg: 'weight',
  sleepMinutes: 'sleep',
};

const isDoseUnit = createEnumCheck(DOSE_UNITS);

function isMedicineConsistent(row: SqlRow): boolean {
  return !row.isActive || row.deletedAt === null;
}

function isDoseEventConsistent(row: SqlRow): boolean {
  const isResolved = row.resolution !== null;
  return (
    isResolved === (row.actedAt !== null) &&
    isResolved === (row.actedTimeZone !== null) &&
    (row.kind === 'scheduled') === (row.doseTimeId !== null)
  );
}

function isReadingConsistent(row: SqlRow): boolean {
  return Object.entries(CATEGORY_BY_READING_COLUMN).every(
    ([column, category]) => (row.category === category) === (row[column] !== null),
  );
}

export const FORMAT_1_TABLES: readonly BackupTable[] = [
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
      language: allowNull(createEnumCheck(['en', 'es', 'de', 'fr', 'pt', 'ru'])),
      theme: createEnumCheck(['system', 'light', 'dark']),
      glucoseUnit: createEnumCheck(['mg_dl', 'mmol_l']),
      weightUnit: createEnumCheck(['kg', 'lb']),
      lastReadingCategory: createEnumCheck(READING_CATEGORIES),
      hidesMedicineNames: isFlag,
      followUpCount: createIntegerCheck(0, 5),
      followUpIntervalMinutes: createEnumCheck([5, 10, 15, 30]),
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
    columns: {
      id: isNonEmptyText,
      remainingUnits: isNonNegative,
      fullUnits: isNonNegative,
      unitsPerDose: isPositive,
      refillLeadDays: createIntegerCheck(1, 60),
      refillAlertAt: allowNull(isInstant),
    },
  },
  {
    name: 'medicine_changes',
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
    isRowConsistent: isDoseEventConsistent,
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
      systolic: allowNull(isPositiveInteger),
      diastolic: allowNull(isPositiveInteger),
      pulse: allowNull(isPositiveInteger),
      sugarMgDl: allowNull(isPositive),
      spo2: allowNull(isPositiveInteger),
      weightKg: allowNull(isPositive),
      sleepMinutes: allowNull(isPositiveInteger),
      sugarContext: allowNull(createEnumCheck(SUGAR_CONTEXTS)),
      note: isText,
    },
  },
];
