import type { NumberSchema, Schema } from 'joi';
import get from 'lodash/get';

import type { Localization } from '../../../shared/i18n/localization';
import { parseDecimal } from '../../../shared/numbers/parseDecimal';
import { describeViolation } from '../describeViolation';
import { createIntegerSchema, doseAmountSchema, type IntegerLimits } from '../medicineSchema';
import {
  parseAmountText,
  type ParsedAmount,
  parseDoseAmount,
  validateAmount,
} from '../parseAmountText';
import { type EditorValues, isStoredNumber, type NumberInput } from './editorValues';

/** Messages by path in `EditorValues`, such as `steps.0.doseAmount`. */
export type EditorErrors = Record<string, string>;

/** `field` is a path in `EditorValues`. An invalid number is recorded as an error, and read as `NaN`. */
export interface FieldReader {
  readInteger: (field: string, limits: IntegerLimits) => number;
  readNumber: (field: string, schema: NumberSchema) => number;
  /** An amount in the medicine's unit. `schema` defaults to `doseAmountSchema`. */
  readAmount: (field: string, schema?: NumberSchema) => number;
  /** Records an error on `field` if `value` violates `schema`, and returns `value`. */
  validateField: <Value>(field: string, value: Value, schema: Schema) => Value;
}

/** Runs `readGroup`, and collects the first error of each field that it reads. */
export function readFields<Result>(
  values: EditorValues,
  localization: Localization,
  readGroup: (reader: FieldReader, values: EditorValues) => Result,
): { result: Result; errors: EditorErrors } {
  const errors: EditorErrors = {};

  function readInput(
    field: string,
    schema: NumberSchema,
    parseText: (text: string) => ParsedAmount,
  ): number {
    const input = get(values, field) as NumberInput;
    const { value, error } = isStoredNumber(input)
      ? validateAmount(input, schema, localization)
      : parseText(input);
    if (error !== undefined) {
      errors[field] ??= error;
    }
    return value ?? NaN;
  }

  function parseInteger(text: string, schema: NumberSchema): ParsedAmount {
    return parseDecimal(text, localization.formatter.decimalSeparator).status === 'malformed'
      ? { value: null, error: localization.t('medicineEditor:error.notInteger') }
      : parseAmountText(text, schema, localization);
  }

  const reader: FieldReader = {
    readInteger(field, limits) {
      const schema = createIntegerSchema(limits).label(field);
      return readInput(field, schema, text => parseInteger(text, schema));
    },
    readNumber(field, schema) {
      return readInput(field, schema, text => parseAmountText(text, schema, localization));
    },
    readAmount(field, schema = doseAmountSchema) {
      return readInput(field, schema, text =>
        parseDoseAmount(text, values.doseUnit, localization, schema),
      );
    },
    validateField(field, value, schema) {
      const violation = schema.label(field).validate(value).error?.details[0];
      if (violation) {
        errors[field] ??= describeViolation(violation, localization);
      }
      return value;
    },
  };

  return { result: readGroup(reader, values), errors };
}
