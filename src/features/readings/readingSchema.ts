import Joi from 'joi';

import { localDateSchema, localTimeSchema } from '../../shared/time/timeSchemas';
import { FIELD_DEFINITIONS, isOptionalField, listCategoryFields } from './categories';
import {
  MAX_NOTE_LENGTH,
  type Reading,
  READING_CATEGORIES,
  READING_FIELDS,
  type ReadingCategory,
  type ReadingField,
  type ReadingTime,
  type ReadingValues,
  SUGAR_CONTEXTS,
} from './reading';

export function hasInvertedPressures({ systolic, diastolic }: ReadingValues): boolean {
  return systolic !== null && diastolic !== null && systolic <= diastolic;
}

function createFieldSchema(category: ReadingCategory, field: ReadingField): Joi.Schema {
  if (!listCategoryFields(category).includes(field)) {
    return Joi.valid(null);
  }
  const { min, max, isInteger } = FIELD_DEFINITIONS[field];
  const schema = (isInteger ? Joi.number().integer() : Joi.number()).min(min).max(max);
  return isOptionalField(category, field) ? schema.allow(null) : schema;
}

function createCategorySchema(category: ReadingCategory): Joi.Schema {
  return Joi.object({
    id: Joi.string(),
    category: Joi.string(),
    measuredAt: Joi.number().integer(),
    timeZone: Joi.string(),
    localDate: localDateSchema,
    localTime: localTimeSchema,
    ...Object.fromEntries(READING_FIELDS.map(field => [field, createFieldSchema(category, field)])),
    sugarContext: category === 'sugar' ? Joi.valid(...SUGAR_CONTEXTS) : Joi.valid(null),
    note: Joi.string().allow('').max(MAX_NOTE_LENGTH),
  }).custom((reading: Reading, helpers) =>
    hasInvertedPressures(reading) ? helpers.error('any.invalid') : reading,
  );
}

/** A whole row of `readings`. */
const readingSchema = Joi.alternatives<Reading>()
  .conditional('.category', {
    switch: READING_CATEGORIES.map(category => ({
      is: category,
      then: createCategorySchema(category),
    })),
  })
  .prefs({ presence: 'required', convert: false });

/** The error names the field, but not its value. */
export function assertValidReading(reading: Reading): void {
  const violation = readingSchema.validate(reading).error?.details[0];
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
