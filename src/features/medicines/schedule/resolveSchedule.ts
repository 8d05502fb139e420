import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { findEndOfCount } from './courseEnd';
import {
  countElapsedDoses,
  findInheritedStart,
  getNewCourseStart,
  hasSameFrequency,
  type ScheduleContext,
} from './courseStart';
import { type DosePattern, getCycleDayIndex, matchesDayOfMonth } from './doseDays';
import type {
  CountStart,
  CourseStart,
  DayRule,
  DoseTime,
  Schedule,
  ScheduleRules,
} from './schedule';

/** A monthly rule counts from the first month that still has its day. */
function getFirstDay(days: DayRule, fromDate: LocalDate): LocalDate {
  return days.kind !== 'monthly' || matchesDayOfMonth(fromDate, days.dayOfMonth)
    ? fromDate
    : getFirstDay(days, addDays(fromDate, 1));
}

function resolveAnchorDate(
  days: DayRule,
  fromDate: LocalDate,
  { previous, pickedStartDate, pickedAnchorDate, lastDoseDate }: ScheduleContext,
): LocalDate | null {
  if (days.kind === 'daily' || days.kind === 'weekdays' || days.kind === 'asNeeded') {
    return null;
  }
  if (pickedAnchorDate) {
    return pickedAnchorDate;
  }
  if (previous === null || pickedStartDate !== null) {
    return getFirstDay(days, fromDate);
  }
  if (isEqual(days, previous.days)) {
    return previous.anchorDate;
  }
  if (days.kind !== 'cycle') {
    return lastDoseDate ?? getFirstDay(days, previous.anchorDate ?? fromDate);
  }
  // Counted from the first cycle's day 1, new lengths would move the cycle that is under way.
  return previous.days.kind === 'cycle' && previous.anchorDate !== null
    ? addDays(fromDate, -getCycleDayIndex(previous.days, previous.anchorDate, fromDate))
    : fromDate;
}

function resolveCountStart(
  rules: ScheduleRules<DoseTime> & DosePattern,
  newStart: CourseStart,
  context: ScheduleContext,
): CountStart | null {
  const { courseLength } = rules;
  const { previous, pickedStartDate } = context;
  if (courseLength === null) {
    return null;
  }
  if (!previous?.countStart || pickedStartDate !== null) {
    return newStart;
  }
  const inheritedStart = findInheritedStart('countStart', rules, context);
  if (inheritedStart === null) {
    return { ...pick(previous.countStart, 'elapsedDoseCount'), ...newStart };
  }
  if (courseLength.unit === 'days' || hasSameFrequency(rules, previous)) {
    return inheritedStart;
  }
  // `elapsedDoseCount` is stored, since the elapsed days give another number at the new frequency.
  const elapsedDoseCount =
    (previous.countStart.elapsedDoseCount ?? 0) +
    countElapsedDoses(previous, previous.countStart, context);
  if (elapsedDoseCount < courseLength.count) {
    return { ...newStart, elapsedDoseCount };
  }
  const courseEnd = findEndOfCount({ ...previous, courseLength }) ?? newStart;
  return { ...courseEnd, elapsedDoseCount: courseLength.count };
}

/** Sets day 1 of everything in `rules` that counts days or doses. */
export function resolveSchedule(
  rules: ScheduleRules<DoseTime>,
  context: ScheduleContext,
): Schedule {
  const { previous, pickedStartDate, changeDate } = context;
  const startDate = pickedStartDate ?? previous?.startDate ?? changeDate;
  const fromDate = pickedStartDate ?? getLaterDate(startDate, changeDate);
  const pattern = { ...rules, anchorDate: resolveAnchorDate(rules.days, fromDate, context) };
  const newStart = getNewCourseStart(pattern, fromDate, context);
  const stepsStart =
    rules.amounts.kind === 'steps'
      ? (findInheritedStart('stepsStart', pattern, context) ?? newStart)
      : null;
  const countStart = resolveCountStart(pattern, newStart, context);
  return { ...pattern, startDate, stepsStart, countStart };
}
