import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';

import { getInitials } from '../../../shared/text/personName';
import { NON_NAME_WORDS, OWNER_WORDS, PERSON_WORDS } from './nameVocabulary';
import { findMonth, isWeekday } from './parseDate';
import { isPersonLabel, listUnknownWords, normalizeText, parseLabel } from './parseLabel';

const WORD_SEPARATOR_PATTERN = /[\s_()[\]:,]+/;
/** A monitor that several people share numbers their memories. */
const MEMORY_NUMBER_PATTERN = /^[1-4]$/;

/** The sorted labels of a monitor's two memories, such as "a,b", "1,2" or "m1,m2". */
const MEMORY_PAIR_PATTERN = /^(a,b|[a-z]?1,[a-z]?2)$/;

/** The result tells whether a word is in the comma-separated `wordList`. */
function createWordMatcher(wordList: string): (word: string) => boolean {
  const getWords = once(() => new Set(normalizeText(wordList).split(/,\s*/)));
  return word => getWords().has(normalizeText(word));
}

const isOwnerWord = createWordMatcher(OWNER_WORDS);
const isPersonWord = createWordMatcher(PERSON_WORDS);
const isNonNameWord = createWordMatcher(Object.values(NON_NAME_WORDS).join());

function splitWords(text: string): string[] {
  return normalizeText(text).match(/\p{L}+/gu) ?? [];
}

function listNameWords(label: string): string[] {
  const words = label.split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  return parseLabel(words.join(' ')).isPerson
    ? words.filter(word => parseLabel(word).subjects.length === 0)
    : listUnknownWords(label).filter(word => !isNonNameWord(word));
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

function isOwnerHeader(header: string): boolean {
  return splitWords(header).some(isOwnerWord);
}

/** True for "Memory no.", an unknown word or an empty `header`, but not for "Pulse" or "Source". */
export function canBeNameHeader(header: string): boolean {
  const words = listUnknownWords(header);
  return header === '' || isOwnerHeader(header) || (words.length > 0 && !words.some(isNonNameWord));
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

/**
 * True if one of `labels` certainly names a person that another does not: by a common first name, a
 * word such as "Mum" or "User", an email address, or the words or initials of `profileName`.
 */
export function hasDifferentPeople(labels: string[], profileName: string): boolean {
  // The first word is a name even if `parseLabel` knows it, unlike the "de" of "Max de Vries".
  const profileWords = splitWords(profileName).filter(
    (word, index) => index === 0 || !parseLabel(word).isFullyKnown,
  );

  function identifyPerson(label: string): string {
    const isIdentifier =
      parseLabel(label).isPerson ||
      label.includes('@') ||
      label.toUpperCase() === getInitials(profileName);
    const words = splitWords(label).filter(
      word => isPersonWord(word) || profileWords.includes(word),
    );
    return isIdentifier ? label : words.join(' ');
  }

  return uniqBy(labels, identifyPerson).length > 1;
}

/** Most columns of a few unknown `labels` hold a grade or a device, so names need some evidence. */
export function areLikelyNames(labels: string[], header: string, profileName: string): boolean {
  return (
    isOwnerHeader(header) ||
    MEMORY_PAIR_PATTERN.test(labels.map(normalizeText).sort().join()) ||
    hasDifferentPeople(labels, profileName)
  );
}
