import sumBy from 'lodash/sumBy';

import { roundAmount } from '../../../shared/numbers/amounts';
import { countDaysBetween, listDates, type LocalDate } from '../../../shared/time/localDate';
import { isBefore } from '../../../shared/time/timeZone';
import type { Dose } from '../dose';
import type { Regimen } from '../regimen/regimen';
import { getCourseStartDate, getLastDate } from './courseEnd';
import type { Schedule } from './schedule';
import { listScheduledDoses } from './scheduledDoses';

interface CourseTotal extends Dose {
  lastDate: LocalDate;
}

interface CourseProgress {
  dayCount: number;
  /** Includes today. */
  remainingDayCount: number;
}

/** Returns `null` for a course that has no end, has not started or is over. */
export function findCourseProgress(schedule: Schedule, today: LocalDate): CourseProgress | null {
  const startDate = getCourseStartDate(schedule);
  const lastDate = getLastDate(schedule);
  if (lastDate === null || today < startDate || today > lastDate) {
    return null;
  }
  return {
    dayCount: countDaysBetween(startDate, lastDate) + 1,
    remainingDayCount: countDaysBetween(today, lastDate) + 1,
  };
}

/** The sum of all doses. Returns `null` for a course that has no end or no dose. */
export function findCourseTotal({ schedule, doseUnit }: Regimen): CourseTotal | null {
  const endDate = getLastDate(schedule);
  if (endDate === null) {
    return null;
  }
  const start = schedule.stepsStart ?? schedule.countStart;
  const doses = listDates({ startDate: getCourseStartDate(schedule), endDate })
    .flatMap(date => listScheduledDoses(schedule, date))
    .filter(dose => start === null || !isBefore(dose, start));
  const lastDate = doses.at(-1)?.localDate;
  const doseAmount = roundAmount(sumBy(doses, dose => dose.doseAmount));
  return lastDate === undefined ? null : { lastDate, doseAmount, doseUnit };
}
