import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import { isBefore, type LocalDateTime } from '../../../shared/time/timeZone';
import { iterateDoseKeys } from './doseDays';
import type { Schedule } from './schedule';

// Each "end" in this file is exclusive: the course has no dose at or after it.

function getEndOfDate(date: LocalDate): LocalDateTime {
  return { localDate: addDays(date, 1), localTime: START_OF_DAY };
}

function getEndAfterDays(start: LocalDateTime, dayCount: number): LocalDateTime {
  return { localDate: addDays(start.localDate, dayCount), localTime: start.localTime };
}

function findEndOfSteps({ amounts, stepsStart }: Schedule): LocalDateTime | null {
  if (amounts.kind !== 'steps' || stepsStart === null) {
    return null;
  }
  const dayCount = sumBy(amounts.steps, step => step.dayCount ?? Infinity);
  return dayCount === Infinity ? null : getEndAfterDays(stepsStart, dayCount);
}

export function findEndOfCount(schedule: Schedule): LocalDateTime | null {
  const { courseLength, countStart, doseTimes } = schedule;
  if (courseLength === null || countStart === null) {
    return null;
  }
  if (courseLength.unit === 'days') {
    return getEndAfterDays(countStart, courseLength.count);
  }
  let doseCount = countStart.elapsedDoseCount ?? 0;
  if (doseCount >= courseLength.count) {
    return countStart;
  }
  for (const dose of iterateDoseKeys(schedule, countStart.localDate)) {
    doseCount += isBefore(dose, countStart) ? 0 : 1;
    if (doseCount === courseLength.count) {
      const nextTime = doseTimes.find(({ localTime }) => localTime > dose.localTime);
      return nextTime
        ? { localDate: dose.localDate, localTime: nextTime.localTime }
        : getEndOfDate(dose.localDate);
    }
  }
  return null;
}

// The end of a `Schedule` takes time in proportion to its length, and is needed for each date.
const courseEndCache = new WeakMap<Schedule, LocalDateTime | null>();

/** Returns `null` for a course that has no end. */
export function findCourseEnd(schedule: Schedule): LocalDateTime | null {
  let courseEnd = courseEndCache.get(schedule);
  if (courseEnd === undefined) {
    const ends = compact([
      schedule.endDate && getEndOfDate(schedule.endDate),
      findEndOfSteps(schedule),
      findEndOfCount(schedule),
    ]);
    courseEnd = minBy(ends, end => `${end.localDate} ${end.localTime}`) ?? null;
    courseEndCache.set(schedule, courseEnd);
  }
  return courseEnd;
}

/** The inclusive last date of the course, or `null` if it has no end. */
export function getLastDate(schedule: Schedule): LocalDate | null {
  const end = findCourseEnd(schedule);
  if (end === null) {
    return null;
  }
  const hasEarlierTime = schedule.doseTimes.some(({ localTime }) => localTime < end.localTime);
  return hasEarlierTime ? end.localDate : addDays(end.localDate, -1);
}

/** The start date, or the later date on which the steps or the count of the course begin. */
export function getCourseStartDate({ startDate, stepsStart, countStart }: Schedule): LocalDate {
  return getLaterDate(startDate, (stepsStart ?? countStart)?.localDate ?? startDate);
}

export function hasCourseEnded(schedule: Schedule, date: LocalDate): boolean {
  return (getLastDate(schedule) ?? date) < date;
}

export function isWithinCourse(schedule: Schedule, date: LocalDate): boolean {
  return date >= schedule.startDate && !hasCourseEnded(schedule, date);
}
