import memoize from 'lodash/memoize';
import once from 'lodash/once';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import moment from 'moment';

import { getDateLocale } from '../../../shared/i18n/dateLocales';
import { LANGUAGES } from '../../../shared/i18n/languages';
import type { LocalDate } from '../../../shared/time/localDate';
import { normalizeText } from './parseLabel';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text stands for under each order, or `null` where there is no such date. */
export type DatesByOrder = Record<DateOrder, LocalDate | null>;

const MIN_YEAR = 1900;
const MIN_MONTH_NAME_LENGTH = 3;
/** Ordinal suffixes, prepositions, ISO 8601's `T` and the Russian for "year". */
const FILLER_WORDS = 'st nd rd th er of at de del a as la las um t г года в'.split(' ');

const getCalendarNames = once(() => {
  const locales = LANGUAGES.map(language => getDateLocale(language, '').momentLocale);
  const listNames = (date: moment.Moment, pattern: string): string[] =>
    locales.flatMap(locale => splitWords(normalizeText(date.locale(locale).format(pattern))));
  return {
    // Russian declines the month in `D MMMM`.
    months: range(12).map(month =>
      ['MMMM MMM', 'D MMMM'].flatMap(pattern => listNames(moment.utc(0).month(month), pattern)),
    ),
    weekdays: range(7).flatMap(day => listNames(moment.utc(0).day(day), 'dddd ddd dd')),
  };
});

function splitWords(text: string): string[] {
  return text.match(/[a-zа-я]+/g) ?? [];
}

/** Accepts any abbreviation that fits one month alone. January is 1. */
export function findMonth(word: string): number | null {
  if (word.length < MIN_MONTH_NAME_LENGTH) {
    return null;
  }
  const [month, otherMonth] = getCalendarNames().months.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? index + 1 : [],
  );
  return otherMonth === undefined ? (month ?? null) : null;
}

export function isWeekday(word: string): boolean {
  return getCalendarNames().weekdays.includes(word.replace('.', ''));
}

function isIgnoredWord(word: string): boolean {
  return (
    FILLER_WORDS.includes(word) || getCalendarNames().weekdays.some(name => name.startsWith(word))
  );
}

// A moment call costs over 0.1 ms on Hermes, and the rows of a file repeat their dates.
const parseYearMonthDay = memoize((text: string): LocalDate | null => {
  const date = moment.utc(text, /^\d{4}/.test(text) ? 'YYYY-M-D' : 'YY-M-D', 'en', true);
  return date.isValid() && date.year() >= MIN_YEAR ? date.format('YYYY-MM-DD') : null;
});

function findDate(year: string, month: string | number, day: string): LocalDate | null {
  return parseYearMonthDay(`${year}-${Number(month)}-${Number(day)}`);
}

export function createUnambiguousDates(date: LocalDate | null): DatesByOrder {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseNumericDate([first = '', second = '', third = '']: string[]): DatesByOrder {
  if (first.length === 4) {
    return createUnambiguousDates(findDate(first, second, third));
  }
  return {
    dayFirst: findDate(third, second, first),
    monthFirst: findDate(third, first, second),
    yearFirst: third.length === 4 ? null : findDate(first, second, third),
  };
}

function parseNamedMonthDate(words: string[], [first = '', second = '']: string[]): DatesByOrder {
  // The last match, because "mar" is also Tuesday in Spanish and French.
  const month = words.flatMap(word => findMonth(word) ?? []).pop();
  if (month === undefined || !words.every(word => isIgnoredWord(word) || findMonth(word))) {
    return createUnambiguousDates(null);
  }
  return createUnambiguousDates(
    first.length === 4 ? findDate(first, month, second) : findDate(second, month, first),
  );
}

/** `text` is the result of `normalizeText`, without a time. A date without a year is `null`. */
export function parseDate(text: string): DatesByOrder | null {
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)(?!\d)/, '$1-$2-$3').match(/\d+/g) ?? [];
  const words = uniq(splitWords(text));
  let dates: DatesByOrder | null = null;
  if (numbers.length === 3 && words.every(isIgnoredWord)) {
    dates = parseNumericDate(numbers);
  } else if (numbers.length === 2) {
    dates = parseNamedMonthDate(words, numbers);
  }
  return dates?.dayFirst || dates?.monthFirst || dates?.yearFirst ? dates : null;
}
