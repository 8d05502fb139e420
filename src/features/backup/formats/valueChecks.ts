import Joi from 'joi';
import attempt from 'lodash/attempt';
import memoize from 'lodash/memoize';

import { localDateSchema, localTimeSchema } from '../../../shared/time/timeSchemas';

// Released formats use each `ValueCheck` of this file, so none may become stricter.

/** A plain predicate, since a Joi schema for each of a million values is too slow on Hermes. */
export type ValueCheck = (value: unknown) => boolean;

/** The range of `Date`, since a phone's clock can be set to any year. */
const MAX_INSTANT_MS = 8.64e15;

export function allowNull(check: ValueCheck): ValueCheck {
  return value => value === null || check(value);
}

export function createEnumCheck(values: readonly unknown[]): ValueCheck {
  return value => values.includes(value);
}

/** Both bounds are inclusive. */
export function createNumberCheck(min: number, max: number): ValueCheck {
  return value => typeof value === 'number' && value >= min && value <= max;
}

/** Both bounds are inclusive. */
export function createIntegerCheck(min: number, max: number): ValueCheck {
  const isInRange = createNumberCheck(min, max);
  return value => Number.isInteger(value) && isInRange(value);
}

export function isText(value: unknown): value is string {
  return typeof value === 'string';
}

export function isNonEmptyText(value: unknown): boolean {
  return isText(value) && value !== '';
}

/** For a costly check of text that repeats from row to row. */
function createMemoizedCheck(isValid: (text: string) => boolean): ValueCheck {
  const isValidMemoized = memoize(isValid);
  return value => isText(value) && isValidMemoized(value);
}

export const isFlag = createEnumCheck([0, 1]);
export const isInstant = createIntegerCheck(-MAX_INSTANT_MS, MAX_INSTANT_MS);
export const isPositive = createNumberCheck(Number.MIN_VALUE, Number.MAX_VALUE);
export const isNonNegative = createNumberCheck(0, Number.MAX_VALUE);
export const isLocalDate = createMemoizedCheck(text => !localDateSchema.validate(text).error);
export const isLocalTime = createMemoizedCheck(text => !localTimeSchema.validate(text).error);
export const isPositiveInteger = createIntegerCheck(1, Number.MAX_SAFE_INTEGER);
export const isSingleRowId = createEnumCheck([1]);
// A device can report a zone that the IANA data lacks, so the app accepts any name.
export const isTimeZone = isNonEmptyText;

export function toJoiSchema(isValid: ValueCheck): Joi.Schema {
  return Joi.custom((value: unknown, helpers) =>
    isValid(value) ? value : helpers.error('any.invalid'),
  );
}

/** For a column that holds JSON text. The keys of `schema` are required unless marked optional. */
export function createJsonCheck(schema: Joi.Schema): ValueCheck {
  return value => {
    if (typeof value !== 'string') {
      return false;
    }
    const json = attempt((): unknown => JSON.parse(value));
    return !schema.validate(json, { presence: 'required', convert: false }).error;
  };
}
