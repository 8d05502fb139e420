import type { SqlRow } from '../../../../shared/platform/DatabaseDriver';
import { SHAPE_COLORS } from '../../../../shared/theme/shapeColors';
import { SHAPE_NAMES } from '../../../../shared/theme/shapeNames';
import { DOSE_EVENT_KINDS, DOSE_RESOLUTIONS } from '../../../doses/doseEvent';
import { DOSE_UNITS, MEDICINE_FORMS } from '../../../medicines/medicine';
import { MEDICINE_CHANGE_KINDS } from '../../../medicines/medicineChanges';
import { MEDICINE_LIMITS, scheduleSchema } from '../../../medicines/medicineSchema';
import type { BackupTable } from '../BackupTable';
import {
  allowNull,
  createEnumCheck,
  createIntegerCheck,
  createJsonCheck,
  isFlag,
  isInstant,
  isLocalDate,
  isLocalTime,
  isNonEmptyText,
  isNonNegative,
  isPositive,
  isSingleRowId,
  isText,
  isTimeZone,
} from '../valueChecks';

const isDoseUnit = createEnumCheck(DOSE_UNITS);
const isScheduleJson = createJsonCheck(scheduleSchema);
const { refillLeadDays } = MEDICINE_LIMITS;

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

export const DOSE_TABLES: readonly BackupTable[] = [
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
      refillLeadDays: createIntegerCheck(refillLeadDays.min, refillLeadDays.max),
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
];
