import type { RegimenRules } from '../../../src/features/medicines/regimen/regimen';
import type {
  DoseTimeDraft,
  ScheduleRules,
} from '../../../src/features/medicines/schedule/schedule';
import { getMinuteOfDay } from '../../../src/shared/time/localTime';
import { addDays } from './calendar';

/** A regimen as the user entered it. It has no day 1, which the app chooses. */
export interface Prescription extends RegimenRules {
  fromDate: string;
  /** A change that starts now also applies to the pending doses of the day before `fromDate`. */
  startsNow: boolean;
  /** The user expects no dose before this date, or date and time. */
  firstDoseAt: string;
}

function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Several for a taper, whose step depends on day 1. Empty for a weekday without an amount. */
export function listPossibleAmounts(
  { amounts }: ScheduleRules,
  date: string,
  doseTime: DoseTimeDraft,
): (number | null)[] {
  switch (amounts.kind) {
    case 'fixed':
      return [amounts.doseAmount];
    case 'byTime':
      return [doseTime.doseAmount];
    case 'byWeekday':
      return amounts.weekdayAmounts
        .filter(({ weekday }) => weekday === getWeekday(date))
        .map(({ doseAmount }) => doseAmount);
    case 'steps':
      return amounts.steps.map(({ doseAmount }) => doseAmount);
  }
}

/** False if the entered fields rule out a dose on `date`, whichever date is day 1. */
export function allowsDoses({ days, amounts, endDate }: ScheduleRules, date: string): boolean {
  const isOnDate = (weekday: number) => weekday === getWeekday(date);
  if (date > (endDate ?? date) || days.kind === 'asNeeded') {
    return false;
  }
  if (amounts.kind === 'byWeekday' && !amounts.weekdayAmounts.some(day => isOnDate(day.weekday))) {
    return false;
  }
  if (days.kind === 'monthly') {
    const dayOfMonth = Number(date.slice(8));
    const isLastDay = addDays(date, 1).endsWith('-01');
    return dayOfMonth === days.dayOfMonth || (isLastDay && dayOfMonth < days.dayOfMonth);
  }
  return days.kind !== 'weekdays' || days.weekdays.some(isOnDate);
}

/** Whether the course ends after a number of days or doses. */
export function isCounted({ amounts, courseLength }: ScheduleRules): boolean {
  return (
    courseLength !== null || (amounts.kind === 'steps' && amounts.steps.at(-1)?.dayCount !== null)
  );
}

/** True if `date` has doses, whichever date is day 1. */
export function requiresDoses(schedule: ScheduleRules, date: string): boolean {
  const { days } = schedule;
  const followsCalendar =
    days.kind === 'daily' ||
    days.kind === 'weekdays' ||
    (days.kind === 'monthly' && days.intervalMonths === 1);
  return followsCalendar && !isCounted(schedule) && allowsDoses(schedule, date);
}

/** A time that moves across midnight by 4 hours or less stands for the dose of another date. */
export function crossesMidnight(oldTime: string, newTime: string): boolean {
  return Math.abs(getMinuteOfDay(oldTime) - getMinuteOfDay(newTime)) >= 20 * 60;
}
