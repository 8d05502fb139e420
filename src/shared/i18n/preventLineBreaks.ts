const NO_BREAK_SPACE = '\u00A0';

/** For a quantity inside a sentence, where a line that starts with "30 min" or "mg" misleads. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
