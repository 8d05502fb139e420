import type { NumberSchema } from 'joi';

import type { Localization } from '../../shared/i18n/localization';
import { parseAmount } from '../../shared/numbers/amounts';
import { describeDecimalError } from '../../shared/numbers/parseDecimal';
import { describeViolation } from './describeViolation';
import { DOSE_UNITS, type DoseUnit, SUBSTANCE_UNITS } from './dose';
import { formatUnitName } from './formatDose';
import { doseAmountSchema } from './medicineSchema';

export type ParsedAmount = { value: number; error?: undefined } | { value: null; error: string };

const TRAILING_UNIT_PATTERN = /^(\P{L}*)(\p{L}[\p{L}.\s]*)$/u;
/** Together they select every plural form of the app's languages. */
const PLURAL_SAMPLE_COUNTS = [1, 2, 5];
/** Spellings that labels use in any language. */
const UNIT_ALIASES: Partial<Record<DoseUnit, string[]>> = {
  mcg: ['µg', 'ug'],
  iu: ['ie', 'ui'],
  unit: ['u'],
  tablet: ['tab', 'tabs', 'pill', 'pills'],
  capsule: ['cap', 'caps', 'pill', 'pills'],
};

function normalizeUnitText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[.\s]/g, '');
}

function isNameOfUnit(text: string, doseUnit: DoseUnit, localization: Localization): boolean {
  const names = [
    doseUnit,
    formatUnitName(doseUnit, localization),
    ...PLURAL_SAMPLE_COUNTS.map(count =>
      localization.t(`units:dose.${doseUnit}`, { count, amount: '' }),
    ),
    ...(UNIT_ALIASES[doseUnit] ?? []),
  ];
  return names.map(normalizeUnitText).includes(normalizeUnitText(text));
}

export function validateAmount(
  value: number,
  schema: NumberSchema,
  localization: Localization,
): ParsedAmount {
  const violation = schema.validate(value).error?.details[0];
  return violation ? { value: null, error: describeViolation(violation, localization) } : { value };
}

/** Accepts a decimal or a fraction. */
export function parseAmountText(
  text: string,
  schema: NumberSchema,
  localization: Localization,
): ParsedAmount {
  const result = parseAmount(text, localization.formatter.decimalSeparator);
  return result.status === 'valid'
    ? validateAmount(result.value, schema, localization)
    : { value: null, error: describeDecimalError(result, localization) };
}

/** Like `parseAmountText`, and also accepts the name of `doseUnit` after the number. */
export function parseDoseAmount(
  text: string,
  doseUnit: DoseUnit,
  localization: Localization,
  schema = doseAmountSchema,
): ParsedAmount {
  const [, amountText = '', unitText] = TRAILING_UNIT_PATTERN.exec(text) ?? [];
  if (unitText && isNameOfUnit(unitText, doseUnit, localization)) {
    return parseAmountText(amountText, schema, localization);
  }
  if (unitText && DOSE_UNITS.some(otherUnit => isNameOfUnit(unitText, otherUnit, localization))) {
    const unit = formatUnitName(doseUnit, localization);
    return { value: null, error: localization.t('units:wrongUnit', { unit }) };
  }
  return parseAmountText(text, schema, localization);
}

/** `mcg` for "50 mcg". Returns `null` unless `strength` is numbers followed by one such unit. */
export function findStrengthUnit(strength: string, localization: Localization): DoseUnit | null {
  const unitText = TRAILING_UNIT_PATTERN.exec(strength)?.[2] ?? '';
  return SUBSTANCE_UNITS.find(unit => isNameOfUnit(unitText, unit, localization)) ?? null;
}
