import sumBy from 'lodash/sumBy';

import {
  addDays,
  countDaysBetween,
  getWeekday,
  type LocalDate,
} from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import { isBefore, type LocalDateTime } from '../../../shared/time/timeZone';
import { findCourseEnd } from './courseEnd';
import { isBeforeCourse } from './courseStart';
import { type DoseKey, isDoseDay } from './doseDays';
import type { DoseTime, Schedule, TaperStep } from './schedule';

export interface ScheduledDose extends DoseKey {
  doseAmount: number;
}

export interface StepPosition {
  step: TaperStep;
  stepIndex: number;
  /** The whole days of `step` that are over. */
  elapsedDayCount: number;
}

/** Returns `null` without steps, before the first step and after the last. */
export function findStepPosition(
  { amounts, stepsStart }: Schedule,
  dose: LocalDateTime,
): StepPosition | null {
  if (amounts.kind !== 'steps' || stepsStart === null || isBeforeCourse(dose, stepsStart)) {
    return null;
  }
  const dayCount = countDaysBetween(stepsStart.localDate, dose.localDate);
  let elapsedDayCount =
    dose.localTime < stepsStart.localTime ? Math.max(dayCount - 1, 0) : dayCount;
  for (const [stepIndex, step] of amounts.steps.entries()) {
    if (step.dayCount === null || elapsedDayCount < step.dayCount) {
      return { step, stepIndex, elapsedDayCount };
    }
    elapsedDayCount -= step.dayCount;
  }
  return null;
}

/** A taper's amount at its last dose time on `localDate`, or `null` if no step covers that. */
export function findStepAmount(schedule: Schedule, localDate: LocalDate): number | null {
  const localTime = schedule.doseTimes.at(-1)?.localTime ?? START_OF_DAY;
  return findStepPosition(schedule, { localDate, localTime })?.step.doseAmount ?? null;
}

/** The dates on which a later step of a taper begins with another amount. */
export function listStepChangeDates({ amounts, stepsStart, doseTimes }: Schedule): LocalDate[] {
  if (amounts.kind !== 'steps' || stepsStart === null) {
    return [];
  }
  const { steps } = amounts;
  const startsAfterLastDose = doseTimes.every(({ localTime }) => localTime < stepsStart.localTime);
  const firstDate = addDays(stepsStart.localDate, startsAfterLastDose ? 1 : 0);
  return steps.flatMap(({ doseAmount }, index) => {
    const isNewAmount = index > 0 && doseAmount !== steps[index - 1]?.doseAmount;
    const elapsedDayCount = sumBy(steps.slice(0, index), step => step.dayCount ?? 0);
    return isNewAmount ? addDays(firstDate, elapsedDayCount) : [];
  });
}

function findDoseAmount(
  schedule: Schedule,
  localDate: LocalDate,
  { localTime, doseAmount }: DoseTime,
): number | null {
  const { amounts } = schedule;
  switch (amounts.kind) {
    case 'fixed':
      return amounts.doseAmount;
    case 'byTime':
      return doseAmount;
    case 'byWeekday': {
      const entry = amounts.weekdayAmounts.find(({ weekday }) => weekday === getWeekday(localDate));
      return entry?.doseAmount ?? null;
    }
    case 'steps':
      return findStepPosition(schedule, { localDate, localTime })?.step.doseAmount ?? null;
  }
}

/** The doses of one schedule on a date. `listDosesOnDate` also applies versions and pauses. */
export function listScheduledDoses(schedule: Schedule, localDate: LocalDate): ScheduledDose[] {
  if (localDate < schedule.startDate || !isDoseDay(schedule, localDate)) {
    return [];
  }
  const courseEnd = findCourseEnd(schedule);
  const doses: ScheduledDose[] = [];
  for (const doseTime of schedule.doseTimes) {
    const { id: doseTimeId, localTime } = doseTime;
    const doseAmount = findDoseAmount(schedule, localDate, doseTime);
    const isInCourse = courseEnd === null || isBefore({ localDate, localTime }, courseEnd);
    if (doseAmount !== null && isInCourse) {
      doses.push({ doseTimeId, localDate, localTime, doseAmount });
    }
  }
  return doses;
}
