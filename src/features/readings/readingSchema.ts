import Joi from 'joi';
import mapValues from 'lodash/mapValues';

import { localDateSchema, localTimeSchema } from '../../shared/time/timeSchemas';
import { CATEGORY_DEFINITIONS, FIELD_DEFINITIONS, listCategoryFields } from './categories';
import {
  EMPTY_READING_VALUES,
  MAX_NOTE_LENGTH,
  type Reading,
  READING_CATEGORIES,
  type ReadingCategory,
  type ReadingField,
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
  return CATEGORY_DEFINITIONS[category].fields.includes(field) ? schema : schema.allow(null);
}

function createCategorySchema(category: ReadingCategory): Joi.Schema {
  return Joi.object({
    id: Joi.string(),
    category: Joi.string(),
    measuredAt: Joi.number().integer(),
    timeZone: Joi.string(),
    localDate: localDateSchema,
    localTime: localTimeSchema,
    ...mapValues(EMPTY_READING_VALUES, (_, field) =>
      createFieldSchema(category, field as ReadingField),
    ),
    sugarContext: category === 'sugar' ? Joi.valid(...SUGAR_CONTEXTS) : Joi.valid(null),
    note: Joi.string().allow('').max(MAX_NOTE_LENGTH),
  }).custom((reading: Reading, helpers) =>
    hasInvertedPressures(reading) ? helpers.error('any.invalid') : reading,
  );
}

/** A whole row of `readings`. */
export const readingSchema = Joi.alternatives<Reading>()
  .conditional('.category', {
    switch: READING_CATEGORIES.map(category => ({
      is: category,
      then: createCategorySchema(category),
    })),
  })
  .prefs({ presence: 'required', convert: false });
