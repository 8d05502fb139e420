import round from 'lodash/round';

// As many as `parseDecimal` accepts, so rounding a sum of typed amounts loses no digit.
const FRACTION_DIGITS = 6;

/** Removes the floating-point error that a sum of fractional amounts accumulates. */
export function roundAmount(amount: number): number {
  return round(amount, FRACTION_DIGITS);
}
