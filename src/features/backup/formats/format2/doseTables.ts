import Joi from 'joi';
import mapValues from 'lodash/mapValues';

import type { SqlRow } from '../../../../shared/platform/DatabaseDriver';
import { DRAWING_COLORS, PILL_SHAPES } from '../../../../shared/theme/drawings';
import { SHAPE_COLORS, SHAPE_NAMES } from '../../../../shared/theme/shapes';
import { localDateSchema, localTimeSchema } from '../../../../shared/time/timeSchemas';
import {
  DOSE_EVENT_KINDS,
  DOSE_RESOLUTIONS,
  type DoseSnapshot,
  SKIP_REASONS,
} from '../../../doses/doseEvent';
import { DOSE_UNITS } from '../../../medicines/dose';
import { MEDICINE_FORMS, REMINDER_STYLES } from '../../../medicines/medicine';
import { scheduleRulesSchema } from '../../../medicines/medicineSchema';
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
  isPositiveInteger,
  isSingleRowId,
  isText,
  isTimeZone,
  toJoiSchema,
  type ValueCheck,
} from '../valueChecks';

const isDoseUnit = createEnumCheck(DOSE_UNITS);
const courseStartSchema = Joi.object({
  localDate: localDateSchema,
  localTime: localTimeSchema,
  firstDoseTime: localTimeSchema.optional(),
});
const isScheduleJson = createJsonCheck(
  scheduleRulesSchema.keys({
    startDate: localDateSchema,
    anchorDate: localDateSchema.allow(null),
    stepsStart: courseStartSchema.allow(null),
    countStart: courseStartSchema
      .keys({ elapsedDoseCount: Joi.number().integer().min(0).optional() })
      .allow(null),
  }),
);
const isPosition = createIntegerCheck(0, Number.MAX_SAFE_INTEGER);

const SNAPSHOT_COLUMNS: Record<keyof DoseSnapshot, ValueCheck> = {
  versionId: allowNull(isNonEmptyText),
  localDate: isLocalDate,
  localTime: isLocalTime,
  scheduledAt: isInstant,
  medicineName: isNonEmptyText,
  strength: isText,
  doseAmount: isPositive,
  doseUnit: isDoseUnit,
  isEarlier: isFlag,
  snoozedUntil: allowNull(isInstant),
};

const isUndoStateJson = createJsonCheck(
  Joi.object({ snapshot: Joi.object(mapValues(SNAPSHOT_COLUMNS, toJoiSchema)).allow(null) }),
);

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
    columns: {
      id: isNonEmptyText,
      name: isNonEmptyText,
      form: createEnumCheck(MEDICINE_FORMS),
      shape: createEnumCheck(SHAPE_NAMES),
      color: createEnumCheck(SHAPE_COLORS),
      pillShape: allowNull(createEnumCheck(PILL_SHAPES)),
      primaryColor: allowNull(createEnumCheck(DRAWING_COLORS)),
      secondaryColor: allowNull(createEnumCheck(DRAWING_COLORS)),
      notes: isText,
      purpose: isText,
      reminderStyle: createEnumCheck(REMINDER_STYLES),
      fillFromDate: isLocalDate,
      historyEndDate: allowNull(isLocalDate),
      createdAt: isInstant,
      deletedAt: allowNull(isInstant),
    },
  },
  {
    name: 'supplies',
    columns: {
      id: isNonEmptyText,
      remainingUnits: Number.isFinite,
      countedAt: isInstant,
      needsRecount: isFlag,
      fullUnits: Number.isFinite,
      refillLeadDays: isPositiveInteger,
      refillNotificationAt: allowNull(isInstant),
    },
  },
  {
    name: 'regimen_versions',
    columns: {
      id: isNonEmptyText,
      medicineId: isNonEmptyText,
      position: isPosition,
      effectiveDate: isLocalDate,
      savedAt: isInstant,
      firstDoseDate: allowNull(isLocalDate),
      firstDoseTime: allowNull(isLocalTime),
      pauseId: allowNull(isNonEmptyText),
      strength: isText,
      doseUnit: isDoseUnit,
      amountPerSupplyUnit: allowNull(isPositive),
      schedule: isScheduleJson,
    },
  },
  {
    name: 'medicine_pauses',
    columns: {
      id: isNonEmptyText,
      medicineId: isNonEmptyText,
      startDate: isLocalDate,
      endDate: allowNull(isLocalDate),
      savedAt: isInstant,
    },
  },
  {
    name: 'amount_only_versions',
    columns: {
      id: isNonEmptyText,
      medicineId: isNonEmptyText,
      position: isPosition,
      effectiveDate: isLocalDate,
      endDate: allowNull(isLocalDate),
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
      ...SNAPSHOT_COLUMNS,
      resolution: allowNull(createEnumCheck(DOSE_RESOLUTIONS)),
      actedAt: allowNull(isInstant),
      actedTimeZone: allowNull(isTimeZone),
      takenAmount: allowNull(isPositive),
      skipReason: allowNull(createEnumCheck(SKIP_REASONS)),
      note: isText,
      supplyUnitsUsed: isNonNegative,
      undoState: allowNull(isUndoStateJson),
      catchUpAt: allowNull(isInstant),
    },
  },
  { name: 'provisional_dose_events', columns: { id: isNonEmptyText } },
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
    name: 'dose_state',
    hasSingleRow: true,
    columns: {
      id: isSingleRowId,
      localDate: allowNull(isLocalDate),
      timeZone: allowNull(isTimeZone),
      offsetChangedAt: allowNull(isInstant),
      lastWriteAt: allowNull(isInstant),
      deletedBeforeDate: allowNull(isLocalDate),
    },
  },
];
