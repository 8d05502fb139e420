import once from 'lodash/once';

import { findMonth, isWeekday } from './parseDate';
import { isPersonLabel, listUnknownWords, normalizeText, parseLabel } from './parseLabel';
import { NON_NAME_WORDS } from './vocabulary';

const WORD_SEPARATOR_PATTERN = /[\s_()[\]:,]+/;
/** A monitor that several people share numbers their memories. */
const MEMORY_NUMBER_PATTERN = /^[1-4]$/;

const getNonNameWords = once(() => new Set(normalizeText(NON_NAME_WORDS).split(/,\s*/)));

function canBeName(unknownWord: string): boolean {
  return !getNonNameWords().has(normalizeText(unknownWord));
}

function listNameWords(label: string): string[] {
  const words = label.split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  return parseLabel(words.join(' ')).isPerson
    ? words.filter(word => parseLabel(word).subjects.length === 0)
    : listUnknownWords(label).filter(canBeName);
}

/** An unknown word can be a name: "Ana" in "Weight (Ana)". So can "User 2" in "User 2 pulse". */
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

/** True for "Memory" or an empty `header`, but not for "Pulse" or "Data source". */
export function isUnknownHeader(header: string): boolean {
  const unknownWords = listUnknownWords(header);
  return header === '' || (unknownWords.length > 0 && unknownWords.every(canBeName));
}

/** True for "Ana, Luis", "A, B" or "1, 2", but not for "Yes, No", "Mon, Tue" or "0, 1". */
export function canBeNames(labels: string[]): boolean {
  const texts = labels.map(normalizeText);
  if (texts.some(text => /^\d/.test(text))) {
    return texts.every(text => MEMORY_NUMBER_PATTERN.test(text));
  }
  const areCalendarNames = texts.every(isWeekday) || texts.every(findMonth);
  return !areCalendarNames && labels.some(findHeaderName);
}
