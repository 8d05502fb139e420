import memoize from 'lodash/memoize';
import moment from 'moment-timezone/moment-timezone';

import { DAY_MS, MINUTE_MS } from './durations';
import type { LocalDate } from './localDate';
import type { LocalTime } from './localTime';
import timeZoneData from './timeZoneData.json';

moment.tz.load(timeZoneData);

export interface LocalDateTime {
  localDate: LocalDate;
  localTime: LocalTime;
}

/** Compares wall-clock values, so the result is the same in every zone. */
export function isBefore(first: LocalDateTime, second: LocalDateTime): boolean {
  return first.localDate === second.localDate
    ? first.localTime < second.localTime
    : first.localDate < second.localDate;
}

const FIXED_OFFSET_PATTERN = /^GMT[+-]\d\d:?\d\d$/;

/** For a zone that the IANA data lacks: the offset in its name, or else the device's offset. */
function getFallbackOffsetMinutes(timeZone: string): number {
  return FIXED_OFFSET_PATTERN.test(timeZone)
    ? moment.utc(0).utcOffset(timeZone).utcOffset()
    : -new Date().getTimezoneOffset();
}

/** Returns a function from an instant to the zone's UTC offset in milliseconds. */
const getOffsetFunction = memoize((timeZone: string): ((instantMs: number) => number) => {
  const zone = moment.tz.zone(timeZone);
  return zone
    ? instantMs => -zone.utcOffset(instantMs) * MINUTE_MS
    : () => getFallbackOffsetMinutes(timeZone) * MINUTE_MS;
});

/** The IANA spelling of `text`, which can be in any case, or `undefined` if it names no zone. */
export function findTimeZoneName(text: string): string | undefined {
  return moment.tz.zone(text)?.name;
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(instantMs: number, timeZone: string): number {
  return getOffsetFunction(timeZone)(instantMs) / MINUTE_MS;
}

export function toLocalDateTime(instantMs: number, timeZone: string): LocalDateTime {
  const isoText = new Date(instantMs + getOffsetFunction(timeZone)(instantMs)).toISOString();
  return { localDate: isoText.slice(0, 10), localTime: isoText.slice(11, 16) };
}

/**
 * Returns epoch milliseconds. A time that a DST change skips moves forward by the gap, and a time
 * that occurs twice resolves to its first occurrence.
 */
export function toInstant({ localDate, localTime }: LocalDateTime, timeZone: string): number {
  const getOffsetMs = getOffsetFunction(timeZone);
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  // moment-timezone's own `parse` scans every transition of the zone; offsets are a binary search.
  const previousOffsetMs = getOffsetMs(wallClockMs - DAY_MS);
  const offsetMs = getOffsetMs(wallClockMs - previousOffsetMs);
  const isSkippedTime =
    offsetMs !== previousOffsetMs && getOffsetMs(wallClockMs - offsetMs) !== offsetMs;
  return wallClockMs - (isSkippedTime ? previousOffsetMs : offsetMs);
}
