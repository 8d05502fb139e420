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
