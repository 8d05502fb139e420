import { selectRow } from '../../shared/database/rows';
import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import {
  addDays,
  countDaysBetween,
  getLaterDate,
  type LocalDate,
} from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { getMaxReadingDate } from '../readings/readingRepository';
import { MIN_CHART_READING_COUNT } from './trend';

const WEEK_DAY_COUNT = 7;
export const YEAR_DAY_COUNT = 365;
export const PERIOD_DAY_COUNTS = [WEEK_DAY_COUNT, 30, 90, YEAR_DAY_COUNT];

export interface Period {
  dayCount: number;
  /** `null` stands for the result of `readLatestDate`, and so follows the clock. */
  endDate: LocalDate | null;
}

/** `today`, or the later local date of a reading that was taken before a change to a western zone. */
export function readLatestDate(database: Database, { today, nowMs }: CurrentTime): LocalDate {
  const { latestDate } = selectRow<{ latestDate: LocalDate | null }>(
    database,
    `SELECT max(localDate) AS latestDate FROM readings
     WHERE localDate > ? AND localDate <= ? AND measuredAt <= ?`,
    [today, getMaxReadingDate(today), nowMs],
  );
  return latestDate ?? today;
}

export function useLatestDate(): LocalDate {
  const today = useToday();
  const query = useDatabaseQuery(['readings', 'latestDate', today], readLatestDate);
  return getLaterDate(today, query.data ?? today);
}

/** The adjacent period of the same length: the previous one for a `direction` of -1. */
export function shiftPeriod(
  { dayCount, endDate }: Period,
  direction: -1 | 1,
  latestDate: LocalDate,
): Period {
  const shiftedEndDate = addDays(endDate ?? latestDate, direction * dayCount);
  return { dayCount, endDate: shiftedEndDate < latestDate ? shiftedEndDate : null };
}

/** The length of the shortest period that ends on `endDate` and contains `date`. */
function findCoveringDayCount(date: LocalDate, endDate: LocalDate): number | undefined {
  return PERIOD_DAY_COUNTS.find(dayCount => countDaysBetween(date, endDate) < dayCount);
}

/**
 * The shortest period that has a chart of the kind, or else the shortest that has its last reading.
 * It ends on `latestDate` unless that reading is more than a year older.
 */
export function readDefaultPeriod(
  database: Database,
  kindId: string,
  latestDate: LocalDate,
): Period {
  const dates = database
    .execute<{ localDate: LocalDate }>(
      `SELECT localDate FROM readings WHERE kindId = ? AND localDate <= ?
       ORDER BY localDate DESC LIMIT ${MIN_CHART_READING_COUNT}`,
      [kindId, latestDate],
    )
    .map(row => row.localDate);
  const lastDate = dates[0] ?? latestDate;
  const isRecent = countDaysBetween(lastDate, latestDate) < YEAR_DAY_COUNT;
  const endDate = isRecent ? latestDate : lastDate;
  return {
    dayCount:
      findCoveringDayCount(dates.at(-1) ?? lastDate, endDate) ??
      findCoveringDayCount(lastDate, endDate) ??
      WEEK_DAY_COUNT,
    endDate: isRecent ? null : endDate,
  };
}
