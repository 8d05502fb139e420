const DIGIT_PATTERN = /\p{Nd}/u;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';
const ARABIC_COMMA = '\u060C';
// Text that was copied from a right-to-left context carries invisible direction marks.
const DIRECTION_MARK_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Unicode encodes each script's digits as one run from 0 to 9, and some runs are adjacent. */
function convertDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/** Rewrites the digits and separators of any script in ASCII: `٧٨٫٥` becomes `78.5`. */
export function normalizeDigits(text: string, decimalSeparator = '.'): string {
  return text.replace(/[^ -~]+/g, nonAsciiText =>
    nonAsciiText
      .replace(DIRECTION_MARK_PATTERN, '')
      .replace(/\p{Nd}/gu, convertDigit)
      // Only the full-width forms, since NFKC would also turn "5²" into "52".
      .replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
      .replaceAll(ARABIC_COMMA, ',')
      .replaceAll(ARABIC_DECIMAL_SEPARATOR, decimalSeparator),
  );
}
