const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** For a short phrase that must stay on one line, such as "5 h 30 min" or "Jan 8". */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Words that end in a number, and the word after them: "500 mg", "250 mg/5 ml" or "4. Feb". */
const QUANTITY_PATTERN = /(?<!\S)(?:\S*[\d¼-¾⅓-⅞]\.? (?!\d))+[^\s,.:)]+/g;

/** A longer quantity can be wider than a line of large text, which would cut a word or number. */
const MAX_UNBREAKABLE_LENGTH = 14;

/** Prevents a line break between a number and the word after it, as in "500 mg" or "8:00 PM". */
export function joinNumbersToUnits(text: string): string {
  return text.replace(QUANTITY_PATTERN, quantity =>
    quantity.length > MAX_UNBREAKABLE_LENGTH ? quantity : preventLineBreaks(quantity),
  );
}

/** Prevents a line break after the dash of a range, as in "10–40 mg". */
export function joinNumberRanges(text: string): string {
  return text.replace(/–(?=\d)/g, `–${WORD_JOINER}`);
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
