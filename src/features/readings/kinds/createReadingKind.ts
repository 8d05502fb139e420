import unionBy from 'lodash/unionBy';

import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import {
  GLUCOSE_UNITS,
  HBA1C_UNITS,
  TEMPERATURE_UNITS,
  type UnitSettings,
  WEIGHT_UNITS,
} from '../../settings/units';
import { READING_CONTEXTS, type ReadingContext, type ValueColumn } from '../reading';
import type { Label } from './label';
import {
  isDefaultKindType,
  isUserKindType,
  type ReadingField,
  type ReadingKind,
  type ReadingKindType,
  type Thresholds,
} from './readingKind';
import { createCustomUnit, READING_UNITS, type UnitId } from './readingUnits';

/** A row of `reading_kinds`. `name` and `unit` are the user's text, and empty where not used. */
export interface ReadingKindRow {
  id: string;
  type: ReadingKindType;
  name: string;
  unit: string;
  isEnabled: number;
}

/** The user's own normal range, in the stored unit. `null` leaves that side open. */
export interface TargetRange {
  valueColumn: ValueColumn;
  context: ReadingContext | null;
  /** Inclusive. */
  minValue: number | null;
  /** Inclusive. */
  maxValue: number | null;
}

interface FieldDefinition extends Pick<ReadingField, 'min' | 'max'> {
  /** Defaults to `value1`. */
  column?: ValueColumn;
  /** Defaults to the kind's name. */
  name?: Label;
  isInteger?: boolean;
  /** Of several, the settings select one. None stands for the user's own unit. */
  unitIds: readonly UnitId[];
}

interface KindDefinition extends Partial<Pick<ReadingKind, 'contexts' | 'isDailyTotal'>> {
  fields: [FieldDefinition, ...FieldDefinition[]];
  optionalFields?: FieldDefinition[];
  /** `column` defaults to `value1`, and `context` to `null`. */
  thresholds?: Partial<Thresholds>[];
}

const PRESSURE_FIELD = { isInteger: true, unitIds: ['mmHg'] } as const;
const PULSE_FIELD = { min: 30, max: 220, isInteger: true, unitIds: ['bpm'] } as const;
const PULSE_THRESHOLDS = { lowBelow: 50, highAbove: 100 };

const KIND_DEFINITIONS: Record<ReadingKindType, KindDefinition> = {
  bp: {
    fields: [
      { ...PRESSURE_FIELD, column: 'value1', name: { key: 'field.systolic' }, min: 60, max: 260 },
      { ...PRESSURE_FIELD, column: 'value2', name: { key: 'field.diastolic' }, min: 30, max: 160 },
    ],
    optionalFields: [{ ...PULSE_FIELD, column: 'value3', name: { key: 'kind.pulse' } }],
    thresholds: [
      { column: 'value1', lowBelow: 90, highFrom: 140 },
      { column: 'value2', lowBelow: 60, highFrom: 90 },
      { column: 'value3', ...PULSE_THRESHOLDS },
    ],
  },
  sugar: {
    fields: [{ min: 20, max: 600, unitIds: GLUCOSE_UNITS }],
    contexts: READING_CONTEXTS,
    // The American Diabetes Association's figures.
    thresholds: [
      { context: 'fasting', lowBelow: 70, highAbove: 125 },
      { context: 'before_meal', lowBelow: 70, highAbove: 130 },
      { context: 'after_meal', lowBelow: 70, highFrom: 180 },
      { context: 'random', lowBelow: 70, highFrom: 200 },
    ],
  },
  oxygen: {
    fields: [{ min: 70, max: 100, isInteger: true, unitIds: ['percent'] }],
    thresholds: [{ lowBelow: 92 }],
  },
  // Thresholds without bounds make every weight normal.
  weight: { fields: [{ min: 20, max: 300, unitIds: WEIGHT_UNITS }], thresholds: [{}] },
  sleep: {
    fields: [
      {
        name: { key: 'field.sleepMinutes' },
        min: 1,
        max: 24 * MINUTES_PER_HOUR,
        isInteger: true,
        unitIds: ['hours'],
      },
    ],
    thresholds: [{ lowBelow: 6 * MINUTES_PER_HOUR, highAbove: 10 * MINUTES_PER_HOUR }],
    isDailyTotal: true,
  },
  temperature: { fields: [{ min: 30, max: 45, unitIds: TEMPERATURE_UNITS }] },
  pulse: { fields: [PULSE_FIELD], thresholds: [PULSE_THRESHOLDS] },
  inr: { fields: [{ min: 0.5, max: 15, unitIds: ['ratio'] }] },
  hba1c: { fields: [{ min: 3, max: 20, unitIds: HBA1C_UNITS }] },
  peakFlow: { fields: [{ min: 30, max: 900, isInteger: true, unitIds: ['l_min'] }] },
  symptom: { fields: [{ min: 0, max: 10, isInteger: true, unitIds: ['score'] }] },
  custom: { fields: [{ min: 0, max: 1_000_000, unitIds: [] }] },
};

function getKindName({ type, name }: ReadingKindRow): Label {
  return isUserKindType(type) ? { text: name } : { key: `kind.${type}` };
}

function createField(
  { unitIds, ...definition }: FieldDefinition,
  row: ReadingKindRow,
  { glucoseUnit, weightUnit, temperatureUnit, hba1cUnit }: UnitSettings,
): ReadingField {
  const selectedIds: UnitId[] = [glucoseUnit, weightUnit, temperatureUnit, hba1cUnit];
  const unitId = unitIds.find(id => selectedIds.includes(id)) ?? unitIds[0];
  const unit = unitId ? READING_UNITS[unitId] : createCustomUnit(row.unit);
  return {
    column: 'value1',
    name: getKindName(row),
    isInteger: false,
    ...definition,
    unit,
    supportedUnits: unitId ? unitIds.map(id => READING_UNITS[id]) : [unit],
  };
}

export function listDefaultThresholds(type: ReadingKindType): Thresholds[] {
  const { thresholds = [] } = KIND_DEFINITIONS[type];
  return thresholds.map(bounds => ({ column: 'value1', context: null, ...bounds }));
}

function convertToThresholds({
  valueColumn,
  context,
  minValue,
  maxValue,
}: TargetRange): Thresholds {
  return {
    column: valueColumn,
    context,
    lowBelow: minValue ?? undefined,
    highAbove: maxValue ?? undefined,
  };
}

/** Without bounds, a default kind's readings are all normal, and any other kind's have no flag. */
function resolveThresholds(type: ReadingKindType, targetRanges: TargetRange[]): Thresholds[] {
  return unionBy(
    targetRanges.map(convertToThresholds),
    listDefaultThresholds(type),
    ({ column, context }) => `${column} ${context}`,
  ).filter(
    ({ lowBelow, highAbove }) => isDefaultKindType(type) || (lowBelow ?? highAbove) !== undefined,
  );
}

export function createReadingKind(
  row: ReadingKindRow,
  units: UnitSettings,
  targetRanges: TargetRange[] = [],
): ReadingKind {
  const {
    fields: [firstField, ...otherFields],
    optionalFields = [],
    contexts = [],
    isDailyTotal = false,
  } = KIND_DEFINITIONS[row.type];
  const resolveField = (field: FieldDefinition): ReadingField => createField(field, row, units);
  return {
    id: row.id,
    type: row.type,
    name: getKindName(row),
    isEnabled: Boolean(row.isEnabled),
    fields: [resolveField(firstField), ...otherFields.map(resolveField)],
    optionalFields: optionalFields.map(resolveField),
    contexts,
    thresholds: resolveThresholds(row.type, targetRanges),
    hasTargetRange: targetRanges.length > 0,
    isDailyTotal,
  };
}
