import { listWhile } from '../../../shared/collections/iterables';
import {
  addDays,
  countDaysBetween,
  countMonthsBetween,
  getDayOfMonth,
  getWeekday,
  isLastDayOfMonth,
  type LocalDate,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import { isBefore, type LocalDateTime } from '../../../shared/time/timeZone';
import type { CycleRule, Schedule } from './schedule';

/** A dose of one medicine. `localDate` and `doseTimeId` identify it. */
export interface DoseKey extends LocalDateTime {
  doseTimeId: string;
}

/** When a schedule's doses fall, without its start and its end. */
export type DosePattern = Pick<Schedule, 'days' | 'amounts' | 'doseTimes' | 'anchorDate'>;

export interface CyclePosition {
  phase: 'on' | 'off';
  /** Starts at 1 in each phase. */
  dayNumber: number;
  dayCount: number;
}

/** The days since day 1 of the cycle that contains `date`, which can be before `anchorDate`. */
export function getCycleDayIndex(rule: CycleRule, anchorDate: LocalDate, date: LocalDate): number {
  const cycleDayCount = rule.onDayCount + rule.offDayCount;
  return ((countDaysBetween(anchorDate, date) % cycleDayCount) + cycleDayCount) % cycleDayCount;
}

export function findCyclePosition(
  { days, anchorDate }: DosePattern,
  date: LocalDate,
): CyclePosition | null {
  if (days.kind !== 'cycle' || anchorDate === null) {
    return null;
  }
  const dayIndex = getCycleDayIndex(days, anchorDate, date);
  return dayIndex < days.onDayCount
    ? { phase: 'on', dayNumber: dayIndex + 1, dayCount: days.onDayCount }
    : { phase: 'off', dayNumber: dayIndex - days.onDayCount + 1, dayCount: days.offDayCount };
}

export function matchesDayOfMonth(date: LocalDate, dayOfMonth: number): boolean {
  const actualDay = getDayOfMonth(date);
  return actualDay === dayOfMonth || (actualDay < dayOfMonth && isLastDayOfMonth(date));
}

function matchesDayRule({ days, anchorDate }: DosePattern, date: LocalDate): boolean {
  const firstDate = anchorDate ?? date;
  switch (days.kind) {
    case 'daily':
      return true;
    case 'weekdays':
      return days.weekdays.includes(getWeekday(date));
    case 'interval':
      return countDaysBetween(firstDate, date) % days.intervalDays === 0;
    case 'weekly':
      return countDaysBetween(firstDate, date) % (days.intervalWeeks * WEEKDAYS.length) === 0;
    case 'monthly':
      return (
        countMonthsBetween(firstDate, date) % days.intervalMonths === 0 &&
        matchesDayOfMonth(date, days.dayOfMonth)
      );
    case 'cycle':
      return getCycleDayIndex(days, firstDate, date) < days.onDayCount;
    case 'asNeeded':
      return false;
  }
}

export function isDoseDay(pattern: DosePattern, date: LocalDate): boolean {
  const { amounts } = pattern;
  return (
    matchesDayRule(pattern, date) &&
    (amounts.kind !== 'byWeekday' ||
      amounts.weekdayAmounts.some(({ weekday }) => weekday === getWeekday(date)))
  );
}

/** Exceeds the longest break of any day rule. A pattern with a longer one has no doses at all. */
const MAX_SEARCH_DAY_COUNT = 400;

/** The nearest date with doses, searching from `date` inclusive: forward for a `direction` of 1. */
export function findDoseDay(
  pattern: DosePattern,
  date: LocalDate,
  direction: 1 | -1,
): LocalDate | null {
  if (pattern.days.kind === 'asNeeded') {
    return null;
  }
  for (let dayOffset = 0; dayOffset < MAX_SEARCH_DAY_COUNT; dayOffset += 1) {
    const candidateDate = addDays(date, direction * dayOffset);
    if (isDoseDay(pattern, candidateDate)) {
      return candidateDate;
    }
  }
  return null;
}

export function listDoseKeys(pattern: DosePattern, localDate: LocalDate): DoseKey[] {
  const doseTimes = isDoseDay(pattern, localDate) ? pattern.doseTimes : [];
  return doseTimes.map(({ id, localTime }) => ({ doseTimeId: id, localDate, localTime }));
}

/** Yields the pattern's doses from `fromDate` on, without end. */
export function* iterateDoseKeys(
  pattern: DosePattern,
  fromDate: LocalDate,
): Generator<DoseKey, void> {
  let localDate = findDoseDay(pattern, fromDate, 1);
  while (localDate !== null) {
    yield* listDoseKeys(pattern, localDate);
    localDate = findDoseDay(pattern, addDays(localDate, 1), 1);
  }
}

/** `start` is inclusive, and `end` exclusive. */
export function listDoseKeysBetween(
  pattern: DosePattern,
  start: LocalDateTime,
  end: LocalDateTime,
): DoseKey[] {
  const doses = listWhile(iterateDoseKeys(pattern, start.localDate), dose => isBefore(dose, end));
  return doses.filter(dose => !isBefore(dose, start));
}
