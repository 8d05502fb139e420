import sumBy from 'lodash/sumBy';

import { roundAmount } from '../../../shared/numbers/roundAmount';
import { countDaysBetween, type LocalDate } from '../../../shared/time/localDate';
import type { Dose, RegimenWithUnit } from '../medicine';
import type { Regimen } from './schedule';
import { getLastDate, isWithinCourse, listDosesInRange } from './scheduledDoses';

interface CourseTotal extends Dose {
  lastDate: LocalDate;
}

interface CourseProgress {
  dayCount: number;
  /** Includes today. */
  remainingDayCount: number;
}

/** Returns `null` for a course that has no end, has not started or is over. */
export function findCourseProgress(regimen: Regimen, today: LocalDate): CourseProgress | null {
  const lastDate = getLastDate(regimen);
  if (lastDate === null || !isWithinCourse(regimen, today)) {
    return null;
  }
  return {
    dayCount: countDaysBetween(regimen.schedule.startDate, lastDate) + 1,
    remainingDayCount: countDaysBetween(today, lastDate) + 1,
  };
}

/** The sum of all doses. Returns `null` for a course that has no end. */
export function findCourseTotal(regimen: RegimenWithUnit): CourseTotal | null {
  const lastDate = getLastDate(regimen);
  if (lastDate === null) {
    return null;
  }
  const range = { startDate: regimen.schedule.startDate, endDate: lastDate };
  const total = sumBy(listDosesInRange(regimen, range), dose => dose.doseAmount);
  return { lastDate, doseAmount: roundAmount(total), doseUnit: regimen.doseUnit };
}
