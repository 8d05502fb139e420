const NO_BREAK_SPACE = '\u00A0';

/** For a quantity inside a sentence, where a line that starts with "30 min" or "mg" misleads. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** For a long `text`, such as a strength: a line can break anywhere but after a number. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/\d /g, preventLineBreaks);
}

// The Unicode blocks from Hebrew to Arabic Extended-A, and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Keeps right-to-left `text` from reordering its neighbors, such as the amount after a name. Without
 * the leading mark, some renderers take the direction of the whole paragraph from `text`.
 */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

// U+2800, the blank Braille pattern, is a symbol that draws nothing.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** False if `text` has only whitespace, zero-width, filler, combining or control characters. */
export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}
