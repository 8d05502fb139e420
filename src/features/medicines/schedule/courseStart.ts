import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import min from 'lodash/min';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';

import { findFirst } from '../../../shared/collections/iterables';
import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import { isBefore, type LocalDateTime } from '../../../shared/time/timeZone';
import {
  type DoseKey,
  type DosePattern,
  findDoseDay,
  iterateDoseKeys,
  listDoseKeys,
  listDoseKeysBetween,
} from './doseDays';
import type { CourseStart, DoseTime, Schedule } from './schedule';

export interface ScheduleContext {
  /** The schedule that is being changed, or `null` for a new medicine. */
  previous: Schedule | null;
  /** The start date, if the user has picked it in this edit. */
  pickedStartDate: LocalDate | null;
  /** A new day 1 of an interval alone. The steps and the count of the course continue. */
  pickedAnchorDate?: LocalDate | null;
  /** The first date to which the new schedule applies. */
  changeDate: LocalDate;
  /** The date of the last scheduled dose that is taken, or still to be taken, before the change. */
  lastDoseDate: LocalDate | null;
  /** The new schedule has no dose before this. */
  firstDose: LocalDateTime | null;
  /** Whether the dose is neither resolved, deleted nor missed. */
  canBeTaken: (dose: DoseKey) => boolean;
}

type AvailabilityContext = Pick<ScheduleContext, 'changeDate' | 'firstDose' | 'canBeTaken'>;

export function getFirstCourseDose({
  localDate,
  localTime,
  firstDoseTime,
}: CourseStart): LocalDateTime {
  return { localDate, localTime: min([firstDoseTime, localTime]) ?? localTime };
}

export function isBeforeCourse(dose: LocalDateTime, start: CourseStart): boolean {
  return isBefore(dose, getFirstCourseDose(start));
}

/** The start in front of a dose of `date`. `doseIndex` can reach into the dose day before or after. */
function getStartAtIndex(pattern: DosePattern, date: LocalDate, doseIndex: number): CourseStart {
  const { doseTimes } = pattern;
  const direction = doseIndex < 0 ? -1 : 1;
  const otherDate =
    doseTimes[doseIndex] === undefined
      ? findDoseDay(pattern, addDays(date, direction), direction)
      : null;
  const doseTime = doseTimes.at(doseIndex % doseTimes.length);
  return {
    localDate: otherDate ?? date,
    localTime: doseTime && doseTime !== doseTimes[0] ? doseTime.localTime : START_OF_DAY,
  };
}

/** Counts only the doses of `pattern` that can still be taken, so that the course's total is exact. */
export function getNewCourseStart(
  pattern: DosePattern,
  fromDate: LocalDate,
  context: AvailabilityContext,
): CourseStart {
  const isInCourse = (dose: DoseKey): boolean =>
    dose.localDate < context.changeDate ||
    (context.canBeTaken(dose) && !isBefore(dose, context.firstDose ?? dose));
  const firstDose = findFirst(iterateDoseKeys(pattern, fromDate), isInCourse);
  if (firstDose === null) {
    return { localDate: fromDate, localTime: START_OF_DAY };
  }
  const excludedDoses = reject(listDoseKeys(pattern, firstDose.localDate), isInCourse);
  const start = getStartAtIndex(pattern, firstDose.localDate, excludedDoses.length);
  return isBefore(firstDose, start) ? { ...start, firstDoseTime: firstDose.localTime } : start;
}

/** The doses of `previous` from `start` on that are over when the change applies. */
export function countElapsedDoses(
  previous: Schedule,
  start: CourseStart,
  context: AvailabilityContext,
): number {
  const fromDate = getLaterDate(start.localDate, context.changeDate);
  const nextStart = getNewCourseStart(previous, fromDate, {
    ...context,
    firstDose: getFirstCourseDose(start),
  });
  return listDoseKeysBetween(previous, start, nextStart).length;
}

/**
 * Moves `start` by each dose that new times remove or add around `changeDate`, as a move across
 * midnight does, so that the course keeps its total. Both patterns have equally many times.
 */
function keepCourseTotal(
  start: CourseStart,
  previous: Schedule,
  pattern: DosePattern,
  { changeDate, firstDose, canBeTaken }: AvailabilityContext,
): CourseStart {
  if (isEqual(map(pattern.doseTimes, 'localTime'), map(previous.doseTimes, 'localTime'))) {
    return start;
  }
  const lostDoseCount = sumBy([changeDate, addDays(changeDate, 1)], date => {
    const oldDoses = listDoseKeys(previous, date).filter(dose => !isBeforeCourse(dose, start));
    const newDoses = listDoseKeys(pattern, date).filter(dose => !isBefore(dose, firstDose ?? dose));
    const removedDoses = differenceBy(oldDoses, newDoses, 'doseTimeId').filter(canBeTaken);
    const addedDoses = differenceBy(newDoses, oldDoses, 'doseTimeId').filter(canBeTaken);
    return removedDoses.length - addedDoses.length;
  });
  const doseIndex = previous.doseTimes.filter(time => time.localTime < start.localTime).length;
  return { ...start, ...getStartAtIndex(pattern, start.localDate, doseIndex + lostDoseCount) };
}

/** Keeps `start` in front of the same doses after their times have changed. */
function followDoseTimes(
  start: CourseStart,
  previous: Schedule,
  doseTimes: DoseTime[],
): CourseStart {
  if (start.localTime === START_OF_DAY) {
    return start;
  }
  const isInCourse = ({ id }: DoseTime): boolean =>
    previous.doseTimes.some(time => time.id === id && time.localTime >= start.localTime);
  const localTime = min(doseTimes.filter(isInCourse).map(time => time.localTime));
  return { ...start, localTime: localTime ?? start.localTime };
}

/** Whether both patterns have the same number of doses on each date. */
export function hasSameFrequency(first: DosePattern, second: DosePattern): boolean {
  return (
    isEqual(first.days, second.days) &&
    first.anchorDate === second.anchorDate &&
    first.doseTimes.length === second.doseTimes.length
  );
}

/** Returns `null` if the course starts anew: it is new, has not begun, or has a picked start. */
export function findInheritedStart(
  field: 'stepsStart' | 'countStart',
  pattern: DosePattern,
  context: ScheduleContext,
): CourseStart | null {
  const { previous, pickedStartDate, changeDate } = context;
  const start = previous?.[field];
  if (!previous || !start || pickedStartDate !== null) {
    return null;
  }
  if (start.localDate >= changeDate && countElapsedDoses(previous, start, context) === 0) {
    return null;
  }
  return hasSameFrequency(pattern, previous)
    ? keepCourseTotal(start, previous, pattern, context)
    : followDoseTimes(start, previous, pattern.doseTimes);
}
