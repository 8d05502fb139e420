import Joi from 'joi';
import clamp from 'lodash/clamp';

import { localDateSchema, localTimeSchema } from '../../shared/time/timeSchemas';
import { listFields, type ReadingField, type ReadingKind } from './kinds/readingKind';
import { convertToStoredValue, roundToDisplayValue } from './kinds/readingUnits';
import {
  MAX_NOTE_LENGTH,
  type Reading,
  type ReadingTime,
  type ReadingValues,
  VALUE_COLUMNS,
  type ValueColumn,
} from './reading';

type FieldValueResult =
  | { status: 'valid'; storedValue: number }
  | { status: 'notInteger' }
  /** `min` and `max` are the limits as shown in the field's unit. */
  | { status: 'outOfRange'; min: number; max: number };

/** Hours of sleep may have a fraction, although they are stored as whole minutes. */
export function isTypedAsInteger({ isInteger, unit }: ReadingField): boolean {
  return isInteger && unit.storedValuePerUnit === 1;
}

/** Checks a number in `field.unit` against the limits as they are shown in that unit. */
export function validateFieldValue(field: ReadingField, displayValue: number): FieldValueResult {
  const { unit, isInteger } = field;
  const min = roundToDisplayValue(field.min, unit);
  const max = roundToDisplayValue(field.max, unit);
  if (displayValue < min || displayValue > max) {
    return { status: 'outOfRange', min, max };
  }
  if (isTypedAsInteger(field) && !Number.isInteger(displayValue)) {
    return { status: 'notInteger' };
  }
  // A rounded limit can lie just outside the stored one: 1.1 mmol/L is 19.8 mg/dL.
  const storedValue = clamp(convertToStoredValue(displayValue, unit), field.min, field.max);
  return { status: 'valid', storedValue: isInteger ? Math.round(storedValue) : storedValue };
}

export function hasInvertedPressures({
  kindId,
  value1: systolic,
  value2: diastolic,
}: ReadingValues & Pick<Reading, 'kindId'>): boolean {
  return kindId === 'bp' && systolic !== null && diastolic !== null && systolic <= diastolic;
}

function createValueSchema(kind: ReadingKind, column: ValueColumn): Joi.Schema {
  const field = listFields(kind).find(candidate => candidate.column === column);
  if (field === undefined) {
    return Joi.valid(null);
  }
  const { min, max, isInteger } = field;
  const schema = (isInteger ? Joi.number().integer() : Joi.number()).min(min).max(max);
  return kind.optionalFields.includes(field) ? schema.allow(null) : schema;
}

/** A whole row of `readings`. */
function createReadingSchema(kind: ReadingKind): Joi.Schema {
  return Joi.object({
    id: Joi.string(),
    kindId: Joi.valid(kind.id),
    measuredAt: Joi.number().integer(),
    timeZone: Joi.string(),
    localDate: localDateSchema,
    localTime: localTimeSchema,
    ...Object.fromEntries(VALUE_COLUMNS.map(column => [column, createValueSchema(kind, column)])),
    context: kind.contexts.length > 0 ? Joi.valid(...kind.contexts) : Joi.valid(null),
    note: Joi.string().allow('').max(MAX_NOTE_LENGTH),
    importId: Joi.string().allow(null),
  })
    .custom((reading: Reading, helpers) =>
      hasInvertedPressures(reading) ? helpers.error('any.invalid') : reading,
    )
    .prefs({ presence: 'required', convert: false });
}

/** The error names the field, but not its value. */
export function assertValidReading(kind: ReadingKind, reading: Reading): void {
  const violation = createReadingSchema(kind).validate(reading).error?.details[0];
  if (violation) {
    throw new RangeError(
      `${['reading', ...violation.path].join('.')} is invalid (${violation.type})`,
    );
  }
}

/** An unchanged `measuredAt` passes, so that a clock that was set back blocks no edit. */
export function isDatedIntoFuture(
  { measuredAt }: ReadingTime,
  original: Reading | null,
  nowMs: number,
): boolean {
  return measuredAt > nowMs && measuredAt !== original?.measuredAt;
}
