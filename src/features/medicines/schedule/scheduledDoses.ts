import sumBy from 'lodash/sumBy';

import {
  addDays,
  countDaysBetween,
  type DateRange,
  getDayOfMonth,
  getLaterDate,
  getWeekday,
  isLastDayOfMonth,
  listDates,
  type LocalDate,
} from '../../../shared/time/localDate';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import type { CycleRule, DoseTimeDraft, Regimen, TaperStep } from './schedule';

export interface ScheduledDose<Time extends DoseTimeDraft = DoseTimeDraft> extends LocalDateTime {
  doseTime: Time;
  doseAmount: number;
}

export interface CyclePosition {
  phase: 'on' | 'off';
  /** Starts at 1 in each phase. */
  dayNumber: number;
  dayCount: number;
}

/** `date` must not be before `startDate`. */
export function getCyclePosition(
  { onDayCount, offDayCount }: CycleRule,
  startDate: LocalDate,
  date: LocalDate,
): CyclePosition {
  const dayIndex = countDaysBetween(startDate, date) % (onDayCount + offDayCount);
  return dayIndex < onDayCount
    ? { phase: 'on', dayNumber: dayIndex + 1, dayCount: onDayCount }
    : { phase: 'off', dayNumber: dayIndex - onDayCount + 1, dayCount: offDayCount };
}

/** The inclusive last date of the course, or `null` if it has no end. */
export function getLastDate({ schedule }: Regimen): LocalDate | null {
  if (schedule.repeat.kind !== 'taper') {
    return schedule.endDate;
  }
  const dayCount = sumBy(schedule.repeat.steps, step => step.dayCount);
  return addDays(schedule.startDate, dayCount - 1);
}

export function isWithinCourse(regimen: Regimen, date: LocalDate): boolean {
  const lastDate = getLastDate(regimen);
  return date >= regimen.schedule.startDate && (lastDate === null || date <= lastDate);
}

function findTaperAmount(steps: TaperStep[], dayIndex: number): number | null {
  let elapsedDayCount = 0;
  for (const step of steps) {
    elapsedDayCount += step.dayCount;
    if (dayIndex < elapsedDayCount) {
      return step.doseAmount;
    }
  }
  return null;
}

/** Returns `null` for a date without doses. */
function findAmountOfDay({ doseAmount, schedule }: Regimen, date: LocalDate): number | null {
  const { repeat, startDate } = schedule;
  switch (repeat.kind) {
    case 'daily':
      return doseAmount;
    case 'weekdays':
      return repeat.weekdays.includes(getWeekday(date)) ? doseAmount : null;
    case 'interval':
      return countDaysBetween(startDate, date) % repeat.intervalDays === 0 ? doseAmount : null;
    case 'weekdayAmounts':
      return repeat.amounts.find(entry => entry.weekday === getWeekday(date))?.doseAmount ?? null;
    case 'cycle':
      return getCyclePosition(repeat, startDate, date).phase === 'on' ? doseAmount : null;
    case 'taper':
      return findTaperAmount(repeat.steps, countDaysBetween(startDate, date));
    case 'monthly': {
      const dayOfMonth = getDayOfMonth(date);
      const endsShortMonth = dayOfMonth < repeat.dayOfMonth && isLastDayOfMonth(date);
      return dayOfMonth === repeat.dayOfMonth || endsShortMonth ? doseAmount : null;
    }
    case 'asNeeded':
      return null;
  }
}

/** The one definition of which doses a schedule of any kind has on a date. */
export function listDosesOnDate<Time extends DoseTimeDraft>(
  regimen: Regimen<Time>,
  localDate: LocalDate,
): ScheduledDose<Time>[] {
  const amountOfDay = isWithinCourse(regimen, localDate)
    ? findAmountOfDay(regimen, localDate)
    : null;
  if (amountOfDay === null) {
    return [];
  }
  return regimen.schedule.doseTimes.map(doseTime => ({
    doseTime,
    localDate,
    localTime: doseTime.localTime,
    doseAmount: doseTime.doseAmount ?? amountOfDay,
  }));
}

export function listDosesInRange<Time extends DoseTimeDraft>(
  regimen: Regimen<Time>,
  range: DateRange,
): ScheduledDose<Time>[] {
  return listDates(range).flatMap(date => listDosesOnDate(regimen, date));
}

/**
 * Yields the doses from `fromDate` on, endlessly if the course has no end. `regimen` must be
 * valid: a schedule without a weekday or a time would never yield.
 */
export function* iterateDoses<Time extends DoseTimeDraft>(
  regimen: Regimen<Time>,
  fromDate: LocalDate,
): Generator<ScheduledDose<Time>, void> {
  if (regimen.schedule.repeat.kind === 'asNeeded') {
    return;
  }
  let date = getLaterDate(fromDate, regimen.schedule.startDate);
  while (isWithinCourse(regimen, date)) {
    yield* listDosesOnDate(regimen, date);
    date = addDays(date, 1);
  }
}

export function findFirstDose<Time extends DoseTimeDraft>(
  regimen: Regimen<Time>,
  fromDate: LocalDate,
  isMatch: (dose: ScheduledDose<Time>) => boolean,
): ScheduledDose<Time> | null {
  for (const dose of iterateDoses(regimen, fromDate)) {
    if (isMatch(dose)) {
      return dose;
    }
  }
  return null;
}
