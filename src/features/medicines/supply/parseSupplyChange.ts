import type { Localization } from '../../../shared/i18n/localization';
import { describeDecimalError, parseDecimal } from '../../../shared/numbers/parseDecimal';
import { describeViolation } from '../describeViolation';
import { refillUnitsSchema, supplyCountSchema } from '../medicineSchema';

export const SUPPLY_CHANGE_KINDS = ['refill', 'correction'] as const;

export interface SupplyChangeInput {
  kind: (typeof SUPPLY_CHANGE_KINDS)[number];
  unitsText: string;
}

type ParsedSupplyChange = { units: number; error?: undefined } | { units: null; error: string };

export function parseSupplyChange(
  { kind, unitsText }: SupplyChangeInput,
  localization: Localization,
): ParsedSupplyChange {
  const result = parseDecimal(unitsText, localization.formatter.decimalSeparator);
  if (result.status !== 'valid') {
    return { units: null, error: describeDecimalError(result, localization) };
  }
  const schema = kind === 'refill' ? refillUnitsSchema : supplyCountSchema;
  const violation = schema.validate(result.value).error?.details[0];
  return violation
    ? { units: null, error: describeViolation(violation, localization) }
    : { units: result.value };
}
