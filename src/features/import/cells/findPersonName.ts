import { findMonth } from './parseDate';
import { isPersonLabel, normalizeText, parseLabel } from './parseLabel';

const WORD_SEPARATOR_PATTERN = /[\s_()[\]:,]+/;

function listNameWords(label: string): string[] {
  const words = label.split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  const { isPerson, isFullyKnown } = parseLabel(words.join(' '));
  if (isPerson) {
    return words.filter(word => parseLabel(word).subjects.length === 0);
  }
  return isFullyKnown ? [] : words.filter(word => !parseLabel(word).isFullyKnown);
}

/** Any unknown word can be a name: "Ana" in "Weight (Ana)". So can "User 2" in "User 2 pulse". */
export function findHeaderName(header: string): string | undefined {
  return listNameWords(header).join(' ') || undefined;
}

/** As `findHeaderName`, except for a month, and for a title that `findProfileName` reads. */
export function findTitleName(title: string): string | undefined {
  const words = listNameWords(title).filter(word => findMonth(normalizeText(word)) === null);
  return words.length === 0 || findProfileName([title]) ? undefined : words.join(' ');
}

/** Returns the name in a profile line, such as `Name,Ana`, `Name: Ana` or `User 2`. */
export function findProfileName(cells: string[]): string | undefined {
  const [label = '', name, otherText] = cells
    .flatMap(cell => cell.split(/\s*:\s*/))
    .filter(Boolean);
  if (otherText !== undefined || !isPersonLabel(parseLabel(label))) {
    return undefined;
  }
  return name ?? (/\d/.test(label) ? label : undefined);
}
