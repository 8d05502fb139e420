import clamp from 'lodash/clamp';

import { describeDecimalError, parseDecimal } from '../../../shared/numbers/parseDecimal';
import { FIELD_DEFINITIONS } from '../categories';
import { convertToStoredValue, roundToDisplayValue } from '../displayUnits';
import type { ReadingLocalization } from '../formatReading';
import type { ReadingField } from '../reading';

export interface FieldResult {
  /** In the stored unit. `null` for an error or an empty optional field. */
  value: number | null;
  error?: string;
}

/** Validates `text` in the unit shown, against the limits as they are shown in that unit. */
export function parseFieldText(
  field: ReadingField,
  text: string,
  localization: ReadingLocalization,
): FieldResult {
  const { t, formatter, units } = localization;
  const { min, max, isInteger, getUnit } = FIELD_DEFINITIONS[field];
  const decimal = parseDecimal(text, formatter.decimalSeparator);
  if (isInteger && decimal.status === 'malformed') {
    return { value: null, error: t('readings:error.notInteger') };
  }
  if (decimal.status !== 'valid') {
    return { value: null, error: describeDecimalError(decimal, localization) };
  }

  const unit = getUnit(units);
  const displayMin = roundToDisplayValue(min, unit);
  const displayMax = roundToDisplayValue(max, unit);
  if (decimal.value < displayMin || decimal.value > displayMax) {
    const error = t('readings:error.outOfRange', {
      min: formatter.formatNumber(displayMin),
      max: formatter.formatNumber(displayMax),
      unit: t(`readings:unit.${unit}`),
    });
    return { value: null, error };
  }
  if (isInteger && !Number.isInteger(decimal.value)) {
    return { value: null, error: t('readings:error.notInteger') };
  }
  // A rounded limit can lie just outside the stored one: 1.1 mmol/L is 19.8 mg/dL.
  return { value: clamp(convertToStoredValue(decimal.value, unit), min, max) };
}

/** True if `text` is a whole number within the limits, and any further digit would exceed them. */
export function isCompleteNumber(field: ReadingField, text: string): boolean {
  const { min, max } = FIELD_DEFINITIONS[field];
  const value = Number(text);
  return /^\d+$/.test(text) && value >= min && value <= max && value * 10 > max;
}
