import memoize from 'lodash/memoize';
import moment from 'moment';

import { DAY_MS, SECOND_MS } from '../../../shared/time/durations';
import type { LocalTime } from '../../../shared/time/localTime';
import { findTimeZoneName, toLocalDateTime } from '../../../shared/time/timeZone';
import { createUnambiguousDates, type DatesByOrder, parseDate } from './parseDate';
import { normalizeText, parseLabel } from './parseLabel';
import type { DayPart } from './vocabulary';

/** Whatever one cell says about a date and time. */
export interface Timestamp {
  /** Set for an epoch time, which has no other property. */
  instantMs?: number;
  dates?: DatesByOrder;
  time?: LocalTime;
  /** With `time`, the cell's own AM or PM, which `time` already includes. */
  dayPart?: DayPart;
  timeZone?: string;
}

/** The zone of a time that gives an instant, but not the wall clock of the person who measured. */
export const UTC_ZONE = 'UTC';

const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Days since `SPREADSHEET_EPOCH_MS`, from 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;
/** Seconds or milliseconds, from 2001 to 2065. */
const EPOCH_PATTERN = /^([12]\d{9})(\d{3})?([.,]\d+)?$/;
const OFFSET_PATTERN = /^\(?(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?(?::00)?(?:\).*)?$/;
const CLOCK_PATTERN =
  /(^|[^\d:])(\d{1,2}:\d\d)(?::\d\d(?:[.,]\d+)?)?(?!\d) ?([ap]m)?(?:uhr|hr?s?\b)?/;
const ZONE_SUFFIX_PATTERN =
  /^ ?((?:utc|gmt)? ?[+-][\d:]+|z\b|utc\b|[a-z]{1,2}[sdem]t\b)( ?[([].*)?/;

/** Returns an IANA name, or `GMT+05:30` for an offset. Abbreviations such as IST are not unique. */
export function parseTimeZone(cell: string): string | undefined {
  const text = cell.toLowerCase().replace('−', '-').trim();
  const [, sign, hours = '', minutes = '00'] = OFFSET_PATTERN.exec(text) ?? [];
  if (sign) {
    return `GMT${sign}${hours.padStart(2, '0')}:${minutes}`;
  }
  return text === 'z' ? UTC_ZONE : findTimeZoneName(text);
}

// A moment call costs over 0.1 ms on Hermes, and a day has only 1,440 minutes.
const parseClock = memoize((text: string): LocalTime | null => {
  const time = moment.utc(text, ['H:mm', 'HH:mm', 'h:mma', 'hh:mma'], 'en', true);
  // moment reads 24:00 as the next day's 00:00, and accepts 13:00am.
  const isValid = time.isValid() && !/^24|^(1[3-9]|2\d).*am/.test(text);
  return isValid ? time.format('HH:mm') : null;
});

/** Rewrites `9h39`, `9h`, `7 p. m.` and `7.30` with a colon, for `CLOCK_PATTERN`. */
function normalizeClock(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?([ap])\.? ?m\b\.?/, '$1$2m')
    .replace(/(^| )(\d{1,2}) ?h ?(\d\d)(?:min)?\b/, '$1$2:$3')
    .replace(/(^| )(\d{1,2})\.(\d\d)(?=[ap]m| uhr|$)/, '$1$2:$3')
    .replace(/(^| )(\d{1,2})(?=[ap]m\b| ?h$| uhr)/, '$1$2:00');
}

function parseSerialDate(text: string): Timestamp {
  const dayCount = Number(text.replace(',', '.'));
  // A fraction of a day is inexact, and 07:59:59.99 must not become 07:59.
  const elapsedMs = Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
  const { localDate, localTime } = toLocalDateTime(SPREADSHEET_EPOCH_MS + elapsedMs, UTC_ZONE);
  const dates = createUnambiguousDates(localDate);
  return /[.,]/.test(text) ? { dates, time: localTime } : { dates };
}

/** A date, a mark such as "evening", or a date followed by a mark. */
function parseWithoutClock(text: string): Timestamp | null {
  const dates = parseDate(text);
  if (dates) {
    return { dates };
  }
  const [, dateText, markText = ''] = /^(.*\d)?(\D*)$/.exec(text) ?? [];
  const { dayPart, isFullyKnown } = parseLabel(markText);
  if (dayPart === null || !isFullyKnown) {
    return null;
  }
  const markedDates = dateText === undefined ? undefined : parseDate(dateText);
  return markedDates === null ? null : { dates: markedDates, dayPart };
}

/** Parses a date, a time or both. Returns `null` unless the whole cell is understood. */
export function parseTimestamp(cell: string): Timestamp | null {
  const text = normalizeClock(normalizeText(cell));
  const [, epochSeconds] = EPOCH_PATTERN.exec(text) ?? [];
  if (epochSeconds) {
    return { instantMs: Number(epochSeconds) * SECOND_MS };
  }
  if (SERIAL_DATE_PATTERN.test(text)) {
    return parseSerialDate(text);
  }
  const clockMatch = CLOCK_PATTERN.exec(text);
  if (clockMatch === null) {
    return parseWithoutClock(text);
  }

  const [matchedText, , clock = '', meridiem] = clockMatch;
  const suffix = text.slice(clockMatch.index + matchedText.length);
  const [zoneSuffix = '', zoneText] = ZONE_SUFFIX_PATTERN.exec(suffix) ?? [];
  const dateText = `${text.slice(0, clockMatch.index)} ${suffix.slice(zoneSuffix.length)}`.trim();
  const dates = dateText === '' ? undefined : parseDate(dateText);
  const time = parseClock(clock + (meridiem ?? ''));
  if (dates === null || time === null) {
    return null;
  }
  const timeZone = zoneText === undefined ? undefined : parseTimeZone(zoneText);
  return { dates, time, dayPart: meridiem as 'am' | 'pm' | undefined, timeZone };
}

/** Adds forms that only a column of times makes clear, such as `730`, `7-30` and `0.3125`. */
export function parseTimeCell(cell: string): Timestamp | null {
  // A spreadsheet's fraction of a day. With two decimals, only 0.25 is also a clock time.
  if (/^0[.,](\d|[27]5|\d{3,})$/.test(cell)) {
    return /^0[.,]25$/.test(cell) ? null : { time: parseSerialDate(cell).time };
  }
  return parseTimestamp(
    cell.replace(/^(\d{1,2})[,-]?(\d\d)$/, '$1:$2').replace(/^(\d{1,2})\.(\d\d)\.\d\d$/, '$1:$2'),
  );
}

export function hasDate(timestamp: Timestamp | null): boolean {
  return timestamp?.dates !== undefined || timestamp?.instantMs !== undefined;
}
