const NO_BREAK_SPACE = '\u00A0';

/** For a quantity inside a sentence, where a line that starts with "30 min" or "mg" misleads. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** For a long `text`, such as a strength: a line can break anywhere but after a number. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/\d /g, preventLineBreaks);
}
