import once from 'lodash/once';

import type { ReadingContext } from '../../readings/reading';
import {
  DAY_PART_WORDS,
  type DayPart,
  MARKER_WORDS,
  MEAL_WORDS,
  type Subject,
  SUBJECT_WORDS,
  UNIT_WORDS,
  type UnitName,
} from './vocabulary';

/** The meaning of a header, or of a cell that holds words, such as "After lunch" or "mg/dL". */
export interface LabelMeaning {
  subjects: Subject[];
  unit: UnitName | null;
  dayPart: DayPart | null;
  context: ReadingContext | null;
  isBedtime: boolean;
  isUtc: boolean;
  /** True for "User", "Name" and the like. */
  isPerson: boolean;
  isControlTest: boolean;
  /** True for the time of an upload or an edit. */
  isTransfer: boolean;
  /** True for an average, a target, a birth date and the like. */
  isDerived: boolean;
  /** False if a word outside brackets is not in the vocabulary. */
  isFullyKnown: boolean;
}

interface Term {
  subject?: Subject;
  unit?: UnitName;
  dayPart?: DayPart;
  marker?: keyof typeof MARKER_WORDS | 'unknown';
  unknownToken?: string;
}

const MAX_PHRASE_TOKEN_COUNT = 4;
const MIN_COMPOUND_PART_LENGTH = 2;
/** Longer text is a sentence, and only its start is examined. */
const MAX_LABEL_LENGTH = 80;
const TOKEN_PATTERN = /[a-z\u00df-\u1fff\u3040-\uffff]+|\d+/g;
const WORD_PATTERN = /[a-z\u00c0-\u1fff\u3040-\uffff]+/gi;
const CAMEL_CASE_PATTERN = /([a-z]{2})(?=[A-Z][a-z]{2})/g;
/** Its "s" would otherwise be the unit of seconds. */
const POSSESSIVE_PATTERN = /['’]s\b/gi;
const BRACKET_PATTERN = /[([].*?[)\]]/g;

/** Lower case, without accents, and with compatibility characters such as `℃` spelled out. */
export function normalizeText(text: string): string {
  return text
    .replace(/º/g, '°')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

function splitTokens(normalizedText: string): string[] {
  const spelledText = normalizedText
    .replace(/%/g, ' percent ')
    .replace(/\/ ?(min|мин)/g, ' per min');
  return spelledText.match(TOKEN_PATTERN) ?? [];
}

function listEntries<Key extends string>(
  wordLists: Record<Key, string>,
  createTerm: (key: Key) => Term,
): [string, Term][] {
  return (Object.keys(wordLists) as Key[]).flatMap(key =>
    normalizeText(wordLists[key])
      .split(',')
      .map((phrase): [string, Term] => [splitTokens(phrase).join(''), createTerm(key)]),
  );
}

const getTermsByPhrase = once(
  () =>
    new Map([
      ...listEntries(MARKER_WORDS, marker => ({ marker })),
      ...listEntries(MEAL_WORDS, dayPart => ({ dayPart, marker: 'meal' })),
      ...listEntries(DAY_PART_WORDS, dayPart => ({ dayPart })),
      ...listEntries(UNIT_WORDS, unit => ({ unit })),
      ...listEntries(SUBJECT_WORDS, subject => ({ subject })),
    ]),
);

/** Splits "bgvalue" or "blutzuckerwert" into known words. Returns `null` if a part is unknown. */
function splitCompound(word: string): Term[] | null {
  if (word === '') {
    return [];
  }
  for (let length = word.length; length >= MIN_COMPOUND_PART_LENGTH; length--) {
    const term = getTermsByPhrase().get(word.slice(0, length));
    const otherTerms = term && splitCompound(word.slice(length));
    // "Papa" is not the abbreviation PA twice.
    if (term && otherTerms && otherTerms[0] !== term) {
      return [term, ...otherTerms];
    }
  }
  return null;
}

/** The longest phrase wins, so that "pulse pressure" is neither a pulse nor a pressure. */
function listTerms(tokens: string[]): Term[] {
  const [firstToken, ...otherTokens] = tokens;
  if (firstToken === undefined) {
    return [];
  }
  for (let count = Math.min(tokens.length, MAX_PHRASE_TOKEN_COUNT); count > 0; count--) {
    const term = getTermsByPhrase().get(tokens.slice(0, count).join(''));
    if (term) {
      return [term, ...listTerms(tokens.slice(count))];
    }
  }
  if (/^\d/.test(firstToken)) {
    return listTerms(otherTokens);
  }
  const terms = splitCompound(firstToken);
  // "Ella" is not the fillers "el" and "la".
  const isKnown = terms !== null && terms.some(({ marker }) => marker !== 'filler');
  const unknownTerm: Term = { marker: 'unknown', unknownToken: firstToken };
  return [...(isKnown ? terms : [unknownTerm]), ...listTerms(otherTokens)];
}

function separateWords(text: string): string {
  return text
    .slice(0, MAX_LABEL_LENGTH)
    .replace(CAMEL_CASE_PATTERN, '$1 ')
    .replace(POSSESSIVE_PATTERN, ' ');
}

/** The words of `text` that are not in the vocabulary, as it spells them. */
export function listUnknownWords(text: string): string[] {
  const separatedText = separateWords(text);
  const terms = listTerms(splitTokens(normalizeText(separatedText)));
  return (separatedText.match(WORD_PATTERN) ?? []).filter(word =>
    terms.some(({ unknownToken }) => unknownToken === normalizeText(word)),
  );
}

function findContext(markers: Term['marker'][]): ReadingContext | null {
  if (markers.includes('fasting')) {
    return 'fasting';
  }
  // "After" alone refers to a meal, but "after exercise" does not.
  if (markers.includes('unknown') && !markers.includes('meal')) {
    return null;
  }
  if (markers.includes('before') === markers.includes('after')) {
    return null;
  }
  return markers.includes('before') ? 'before_meal' : 'after_meal';
}

/** Returns `null` for a header that offers a choice, such as "AM/PM". */
function findSingleDayPart(terms: Term[]): DayPart | null {
  const dayParts = new Set(terms.flatMap(term => term.dayPart ?? []));
  // "am" is also a preposition, as in the German "am Abend".
  if (dayParts.size > 1 && !dayParts.has('pm')) {
    dayParts.delete('am');
  }
  const [dayPart = null, otherDayPart] = dayParts;
  return otherDayPart ? null : dayPart;
}

export function parseLabel(text: string): LabelMeaning {
  const normalizedText = normalizeText(separateWords(text));
  const mainTerms = listTerms(splitTokens(normalizedText.replace(BRACKET_PATTERN, ' ')));
  const bracketTerms = listTerms(splitTokens(normalizedText.match(BRACKET_PATTERN)?.join() ?? ''));
  const terms = [...mainTerms, ...bracketTerms.filter(({ marker }) => marker !== 'unknown')];
  const markers = terms.map(term => term.marker);
  const isBedtime = markers.includes('bedtime');
  const context = findContext(markers);
  const unit = terms.flatMap(term => term.unit ?? []).pop() ?? null;
  const subjects = [...new Set(terms.flatMap(term => term.subject ?? []))];
  const hasDelay = context !== null && /\d/.test(normalizedText);
  return {
    // The hour of "1 hour after lunch" is neither a time nor the unit of its values.
    subjects: subjects.filter(subject => !hasDelay || subject !== 'dateOrTime'),
    unit: context && (unit === 'hours' || unit === 'minutes') ? null : unit,
    dayPart: isBedtime ? 'night' : findSingleDayPart(terms),
    context,
    isBedtime,
    isUtc: markers.includes('utc'),
    isPerson: markers.includes('person'),
    isControlTest: markers.includes('controlTest'),
    isTransfer: markers.includes('transfer'),
    isDerived: markers.includes('derived'),
    isFullyKnown: !markers.includes('unknown'),
  };
}

/** True for "User" or "Patient name", but not for "User notes" or "Drug name". */
export function isPersonLabel({ isPerson, isFullyKnown, subjects }: LabelMeaning): boolean {
  return isPerson && isFullyKnown && subjects.length === 0;
}
