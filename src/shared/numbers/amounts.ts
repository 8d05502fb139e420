import round from 'lodash/round';

import { normalizeDigits } from './normalizeDigits';
import { type DecimalResult, parseDecimal } from './parseDecimal';

// Only the parts into which a dose is divided, so that a strength such as 49/51 is not a fraction.
const FRACTIONS = [
  { text: '1/2', glyph: '½', value: 1 / 2 },
  { text: '1/3', glyph: '⅓', value: 1 / 3 },
  { text: '2/3', glyph: '⅔', value: 2 / 3 },
  { text: '1/4', glyph: '¼', value: 1 / 4 },
  { text: '3/4', glyph: '¾', value: 3 / 4 },
  { text: '1/8', glyph: '⅛', value: 1 / 8 },
];

const MIXED_NUMBER_PATTERN = /^(?:(\d{1,9})[\s-]+)?(\d\/\d)$/;
const SLASH_PATTERN = /\s*[/\u2044\u2215]\s*/;
// Half of the last decimal place that `parseDecimal` accepts, so that no typed digit is lost.
const FRACTION_TOLERANCE = 5e-7;
// As many as `parseDecimal` accepts, so rounding a sum of typed amounts loses no digit.
const FRACTION_DIGITS = 6;

/** Like `parseDecimal`, and also accepts `1/2`, `1 1/2` and `1½`. */
export function parseAmount(text: string, decimalSeparator: string): DecimalResult {
  let asciiText = normalizeDigits(text, decimalSeparator).replace(SLASH_PATTERN, '/');
  for (const fraction of FRACTIONS) {
    asciiText = asciiText.replace(fraction.glyph, ` ${fraction.text}`);
  }
  const [, wholeText = '0', fractionText] = MIXED_NUMBER_PATTERN.exec(asciiText.trim()) ?? [];
  const fraction = FRACTIONS.find(candidate => candidate.text === fractionText);

  return fraction
    ? { status: 'valid', value: Number(wholeText) + fraction.value }
    : parseDecimal(text, decimalSeparator);
}

/** "1½" for 1.5. Returns `null` if `value` is whole or its fractional part has no glyph. */
export function formatFraction(value: number): string | null {
  const wholePart = Math.floor(value);
  const fraction = FRACTIONS.find(
    candidate => Math.abs(value - wholePart - candidate.value) < FRACTION_TOLERANCE,
  );
  return fraction ? `${wholePart === 0 ? '' : wholePart}${fraction.glyph}` : null;
}

/** Removes the floating-point error that a sum of fractional amounts accumulates. */
export function roundAmount(amount: number): number {
  return round(amount, FRACTION_DIGITS);
}
