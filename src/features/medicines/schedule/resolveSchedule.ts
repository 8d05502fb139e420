import isEqual from 'lodash/isEqual';
import min from 'lodash/min';

import { findFirst, listWhile } from '../../../shared/collections/iterables';
import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import { isBefore, type LocalDateTime } from '../../../shared/time/timeZone';
import { getLastDate } from './courseEnd';
import {
  type DoseKey,
  type DosePattern,
  getCycleDayIndex,
  iterateDoseKeys,
  matchesDayOfMonth,
} from './doseDays';
import type { DayRule, DoseTime, Schedule, ScheduleRules } from './schedule';

export interface ScheduleContext {
  /** The schedule that is being changed, or `null` for a new medicine. */
  previous: Schedule | null;
  /** The start date, if the user has picked it in this edit. */
  pickedStartDate: LocalDate | null;
  /** The first date to which the new schedule applies. */
  changeDate: LocalDate;
  /** The date of the last scheduled dose that is taken, or still to be taken, before the change. */
  lastDoseDate: LocalDate | null;
  /** The new schedule has no dose before this. */
  firstDose: LocalDateTime | null;
  /** Whether the dose is neither resolved, deleted nor missed. */
  canBeTaken: (dose: DoseKey) => boolean;
}

/** A monthly rule counts from the first month that still has its day. */
function getFirstDay(days: DayRule, fromDate: LocalDate): LocalDate {
  return days.kind !== 'monthly' || matchesDayOfMonth(fromDate, days.dayOfMonth)
    ? fromDate
    : getFirstDay(days, addDays(fromDate, 1));
}

function resolveAnchorDate(
  days: DayRule,
  fromDate: LocalDate,
  { previous, pickedStartDate, lastDoseDate }: ScheduleContext,
): LocalDate | null {
  if (days.kind === 'daily' || days.kind === 'weekdays' || days.kind === 'asNeeded') {
    return null;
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

/** The first dose of `pattern` that can still be taken, so that the course's total is exact. */
function getNewCourseStart(
  pattern: DosePattern,
  fromDate: LocalDate,
  { changeDate, firstDose, canBeTaken }: ScheduleContext,
): LocalDateTime {
  const isFirstDose = (dose: DoseKey): boolean =>
    dose.localDate < changeDate || (canBeTaken(dose) && !(firstDose && isBefore(dose, firstDose)));
  const dose = findFirst(iterateDoseKeys(pattern, fromDate), isFirstDose);
  const coversWholeDay = dose === null || dose.doseTimeId === pattern.doseTimes[0]?.id;
  return {
    localDate: dose?.localDate ?? fromDate,
    localTime: coversWholeDay ? START_OF_DAY : dose.localTime,
  };
}

/** The doses of `previous` from `start` on that are over when the change applies. */
function countElapsedDoses(
  previous: Schedule,
  start: LocalDateTime,
  { changeDate, canBeTaken }: ScheduleContext,
): number {
  const doses = listWhile(
    iterateDoseKeys(previous, start.localDate),
    dose => isBefore(dose, start) || dose.localDate < changeDate || !canBeTaken(dose),
  );
  return doses.filter(dose => !isBefore(dose, start)).length;
}

/** Keeps `start` in front of the same doses after their times have changed. */
function followDoseTimes(
  start: LocalDateTime,
  previous: Schedule,
  doseTimes: DoseTime[],
): LocalDateTime {
  if (start.localTime === START_OF_DAY) {
    return start;
  }
  const isInCourse = ({ id }: DoseTime): boolean =>
    previous.doseTimes.some(time => time.id === id && time.localTime >= start.localTime);
  const localTime = min(doseTimes.filter(isInCourse).map(time => time.localTime));
  return { ...start, localTime: localTime ?? start.localTime };
}

/** Returns `null` if the course starts anew: it is new, has not begun, or has a picked start. */
function findInheritedStart(
  field: 'stepsStart' | 'countStart',
  { doseTimes }: DosePattern,
  context: ScheduleContext,
): LocalDateTime | null {
  const { previous, pickedStartDate, changeDate } = context;
  const start = previous?.[field];
  if (!previous || !start || pickedStartDate !== null) {
    return null;
  }
  const hasBegun = start.localDate < changeDate || countElapsedDoses(previous, start, context) > 0;
  return hasBegun ? followDoseTimes(start, previous, doseTimes) : null;
}

function hasSameFrequency(first: DosePattern, second: DosePattern): boolean {
  return isEqual(first.days, second.days) && first.doseTimes.length === second.doseTimes.length;
}

function resolveCourseEnd(
  rules: ScheduleRules<DoseTime> & DosePattern,
  newStart: LocalDateTime,
  context: ScheduleContext,
): Pick<Schedule, 'endDate' | 'courseLength' | 'countStart'> {
  const { endDate, courseLength } = rules;
  const { previous } = context;
  if (courseLength === null) {
    return { endDate, courseLength, countStart: null };
  }
  const inheritedStart = findInheritedStart('countStart', rules, context);
  if (inheritedStart === null || !previous?.countStart) {
    // An edit before the first dose of a new frequency keeps that change's `elapsedDoseCount`.
    const continuedStart = context.pickedStartDate === null ? previous?.countStart : null;
    return { endDate, courseLength, countStart: { ...continuedStart, ...newStart } };
  }
  if (courseLength.unit === 'days' || hasSameFrequency(rules, previous)) {
    return { endDate, courseLength, countStart: inheritedStart };
  }

  // `elapsedDoseCount` is stored, since the elapsed days give another number at the new frequency.
  const elapsedDoseCount =
    (previous.countStart.elapsedDoseCount ?? 0) +
    countElapsedDoses(previous, previous.countStart, context);
  return elapsedDoseCount < courseLength.count
    ? { endDate, courseLength, countStart: { ...newStart, elapsedDoseCount } }
    : { endDate: getLastDate({ ...previous, courseLength }), courseLength: null, countStart: null };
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
  return { ...pattern, ...resolveCourseEnd(pattern, newStart, context), startDate, stepsStart };
}
