import type { Database } from '../../shared/platform/DatabaseDriver';
import { MINUTE_MS, MINUTES_PER_HOUR } from '../../shared/time/durations';
import { addDays } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localTime';
import { toInstant } from '../../shared/time/timeZone';
import { createReadingTime, type Reading, type ReadingDraft, type ReadingTime } from './reading';
import { NEWEST_FIRST_SQL } from './readingRepository';

/** `measuredAt` is the end, and `value1` the duration in minutes. */
export type SleepPeriod = Pick<ReadingDraft, 'measuredAt' | 'value1'>;

const RECENT_SLEEP_COUNT = 10;
const MIN_MAIN_SLEEP_MINUTES = 3 * MINUTES_PER_HOUR;
/** Relative to the duration of the longest recent sleep. */
const MIN_MAIN_SLEEP_RATIO = 0.5;
/** A sleep lasts up to a day, and the local dates of two zones can differ by another. */
const MAX_OVERLAP_DAY_DISTANCE = 2;

/** Returns `null` for a reading of another kind. */
export function findSleepStart({
  kindId,
  measuredAt,
  value1: sleepMinutes,
  timeZone,
}: ReadingDraft): ReadingTime | null {
  return kindId === 'sleep' && sleepMinutes !== null
    ? createReadingTime(measuredAt - sleepMinutes * MINUTE_MS, timeZone)
    : null;
}

/** Elapsed minutes. A `startTime` later in the day than the end lies on the day before. */
export function countSleepMinutes(startTime: LocalTime, end: ReadingTime): number {
  const localDate = startTime > end.localTime ? addDays(end.localDate, -1) : end.localDate;
  const startMs = toInstant({ localDate, localTime: startTime }, end.timeZone);
  return Math.floor((end.measuredAt - startMs) / MINUTE_MS);
}

/** True if the two sleeps share at least a minute. */
export function hasSleepOverlap(first: SleepPeriod, second: SleepPeriod): boolean {
  const getStartMs = (sleep: SleepPeriod): number =>
    sleep.measuredAt - (sleep.value1 ?? 0) * MINUTE_MS;
  const sharedStartMs = Math.max(getStartMs(first), getStartMs(second));
  return Math.min(first.measuredAt, second.measuredAt) - sharedStartMs >= MINUTE_MS;
}

/** Returns `null` for a reading of another kind. */
function findOverlappingSleep(database: Database, reading: ReadingDraft): Reading | null {
  if (reading.kindId !== 'sleep') {
    return null;
  }
  const nearbySleeps = database.execute<Reading>(
    `SELECT * FROM readings
     WHERE kindId = 'sleep' AND localDate BETWEEN ? AND ? AND id IS NOT ?
     ORDER BY localDate, measuredAt`,
    [
      addDays(reading.localDate, -MAX_OVERLAP_DAY_DISTANCE),
      addDays(reading.localDate, MAX_OVERLAP_DAY_DISTANCE),
      reading.id,
    ],
  );
  return nearbySleeps.find(sleep => hasSleepOverlap(reading, sleep)) ?? null;
}

/** Unchanged times pass, so that a sleep that was stored with an overlap can still get a note. */
export function findNewSleepOverlap(
  database: Database,
  draft: ReadingDraft,
  original: Reading | null,
): Reading | null {
  const isUnchanged = draft.measuredAt === original?.measuredAt && draft.value1 === original.value1;
  return isUnchanged ? null : findOverlappingSleep(database, draft);
}

/** The latest recent sleep that is not a nap. */
export function findLatestMainSleep(database: Database): Reading | null {
  const sleeps = database.execute<Reading & { value1: number }>(
    `SELECT * FROM readings WHERE kindId = 'sleep' ${NEWEST_FIRST_SQL} LIMIT ${RECENT_SLEEP_COUNT}`,
  );
  const minMinutes = Math.max(
    MIN_MAIN_SLEEP_MINUTES,
    ...sleeps.map(sleep => sleep.value1 * MIN_MAIN_SLEEP_RATIO),
  );
  return sleeps.find(sleep => sleep.value1 > minMinutes) ?? null;
}
