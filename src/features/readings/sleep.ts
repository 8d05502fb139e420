import { MINUTE_MS } from '../../shared/time/durations';
import { addDays } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localTime';
import { toInstant } from '../../shared/time/timeZone';
import { createReadingTime, type Reading, type ReadingTime } from './reading';

/** Returns `null` for a reading of another category. */
export function findSleepStart({
  measuredAt,
  sleepMinutes,
  timeZone,
}: Reading): ReadingTime | null {
  return sleepMinutes === null
    ? null
    : createReadingTime(measuredAt - sleepMinutes * MINUTE_MS, timeZone);
}

/** Elapsed minutes. A `startTime` later in the day than the end lies on the day before. */
export function countSleepMinutes(startTime: LocalTime, end: ReadingTime): number {
  const localDate = startTime > end.localTime ? addDays(end.localDate, -1) : end.localDate;
  const startMs = toInstant({ localDate, localTime: startTime }, end.timeZone);
  return Math.floor((end.measuredAt - startMs) / MINUTE_MS);
}
