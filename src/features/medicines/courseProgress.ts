import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import type { Regimen } from './schedule';
import { getLastDate, isWithinCourse } from './scheduledDoses';

export interface CourseProgress {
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
