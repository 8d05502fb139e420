import type { NumberSchema } from 'joi';

import type { Localization } from '../../shared/i18n/localization';
import { describeDecimalError, parseDecimal } from '../../shared/numbers/parseDecimal';
import { describeViolation } from './describeViolation';

export type ParsedAmount = { value: number; error?: undefined } | { value: null; error: string };

export function parseAmountText(
  text: string,
  schema: NumberSchema,
  localization: Localization,
): ParsedAmount {
  const decimal = parseDecimal(text, localization.formatter.decimalSeparator);
  if (decimal.status !== 'valid') {
    return { value: null, error: describeDecimalError(decimal, localization) };
  }
  const violation = schema.validate(decimal.value).error?.details[0];
  return violation
    ? { value: null, error: describeViolation(violation, localization) }
    : { value: decimal.value };
}
