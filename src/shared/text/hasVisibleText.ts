// U+2800, the blank Braille pattern, is a symbol that draws nothing.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** False if `text` has only whitespace, zero-width, filler, combining or control characters. */
export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}
