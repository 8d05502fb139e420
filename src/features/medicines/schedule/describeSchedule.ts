import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';

import type { Localization } from '../../../shared/i18n/localization';
import { getWeekday, WEEKDAYS } from '../../../shared/time/localDate';
import type { DoseUnit } from '../dose';
import { formatDose, formatDoseRange } from '../formatDose';
import type { RegimenRules } from '../regimen/regimen';
import { getLastDate } from './courseEnd';
import { findDoseDay } from './doseDays';
import { getDoseRange } from './doseRange';
import type {
  AsNeededRule,
  DoseTimeDraft,
  Schedule,
  ScheduleRules,
  TaperStep,
  WeekdayAmount,
} from './schedule';
import { listScheduledDoses } from './scheduledDoses';

function formatList(items: string[], { t }: Localization): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('medicines:schedule.listEnd', {
    items: items.slice(0, -1).join(', '),
    lastItem: items[items.length - 1],
  });
}

export function formatTimes(doseTimes: DoseTimeDraft[], localization: Localization): string {
  const times = doseTimes.map(({ localTime }) => localization.formatter.formatTime(localTime));
  return formatList(times, localization);
}

/** "Every day", "Mon, Thu", "Every 14 days" or, with an `anchorDate`, "Every week (Mon)". */
export function describeDays(
  { days, amounts, anchorDate }: ScheduleRules & Partial<Pick<Schedule, 'anchorDate'>>,
  localization: Localization,
): string {
  const { t } = localization;
  switch (days.kind) {
    case 'daily':
      return amounts.kind === 'byWeekday' && amounts.weekdayAmounts.length < WEEKDAYS.length
        ? localization.formatter.formatWeekdays(amounts.weekdayAmounts.map(entry => entry.weekday))
        : t('medicines:schedule.daily');
    case 'weekdays':
      return localization.formatter.formatWeekdays(days.weekdays);
    case 'interval':
      return t('medicines:schedule.interval', { count: days.intervalDays });
    case 'weekly': {
      const intervalText =
        days.intervalWeeks === 1
          ? t('medicines:schedule.weekly')
          : t('medicines:schedule.weekInterval', { count: days.intervalWeeks });
      return anchorDate
        ? `${intervalText} (${localization.formatter.formatWeekdays([getWeekday(anchorDate)])})`
        : intervalText;
    }
    case 'monthly':
      return days.intervalMonths === 1
        ? t('medicines:schedule.monthly', { day: days.dayOfMonth })
        : t('medicines:schedule.monthInterval', {
            count: days.intervalMonths,
            day: days.dayOfMonth,
          });
    case 'cycle':
      return t('medicines:schedule.cycle', {
        onDays: t('units:dayCount', { count: days.onDayCount }),
        offDays: t('units:dayCount', { count: days.offDayCount }),
      });
    case 'asNeeded':
      return t('medicines:frequency.asNeeded');
  }
}

/** "Every day at 8:00 AM", or "At 8:00 AM (21 days on, 7 days off)" for a `cycle`. */
export function describeDaysAndTimes(schedule: ScheduleRules, localization: Localization): string {
  const key = schedule.days.kind === 'cycle' ? 'cycleAtTimes' : 'daysAtTimes';
  return localization.t(`medicineOverview:${key}`, {
    days: describeDays(schedule, localization),
    times: formatTimes(schedule.doseTimes, localization),
  });
}

function describeTimesPerDay(timeCount: number, { t }: Localization): string {
  if (timeCount > 2) {
    return t('medicines:frequency.times', { count: timeCount });
  }
  return t(timeCount === 1 ? 'medicines:frequency.once' : 'medicines:frequency.twice');
}

/** How often, for the middle of a sentence: "twice a day", "every 14 days", "as needed". */
export function describeFrequency(schedule: ScheduleRules, localization: Localization): string {
  const { days, amounts, doseTimes } = schedule;
  const daysText = describeDays(schedule, localization);
  const timesText = describeTimesPerDay(doseTimes.length, localization);
  if (daysText === localization.t('medicines:schedule.daily')) {
    return timesText;
  }
  const startsWithWeekday = days.kind === 'weekdays' || amounts.kind === 'byWeekday';
  const inlineDaysText = startsWithWeekday ? daysText : lowerFirst(daysText);
  return doseTimes.length > 1 ? `${inlineDaysText}, ${timesText}` : inlineDaysText;
}

/** "40 mg for 3 days, then 20 mg for 3 days". */
export function describeSteps(
  steps: TaperStep[],
  doseUnit: DoseUnit,
  localization: Localization,
): string {
  const { t } = localization;
  const stepTexts = steps.map(({ doseAmount, dayCount }) => {
    const dose = formatDose({ doseAmount, doseUnit }, localization);
    return dayCount === null ? dose : t('medicines:schedule.taperStep', { dose, count: dayCount });
  });
  return stepTexts.reduce((text, nextStep) =>
    t('medicines:schedule.taperSequence', { steps: text, nextStep }),
  );
}

/** `amountOfDay` applies to the times that have no amount of their own. */
function describeDaysWithDoses(
  days: string,
  amountOfDay: number,
  { doseUnit, schedule }: RegimenRules,
  localization: Localization,
): string {
  const { t } = localization;
  const getAmount = (doseTime: DoseTimeDraft): number => doseTime.doseAmount ?? amountOfDay;
  const doses = uniq(schedule.doseTimes.map(getAmount)).map(doseAmount => {
    const doseTimes = schedule.doseTimes.filter(doseTime => getAmount(doseTime) === doseAmount);
    return t('medicines:schedule.doseAtTimes', {
      dose: formatDose({ doseAmount, doseUnit }, localization),
      times: formatTimes(doseTimes, localization),
    });
  });
  return t('medicines:schedule.daysWithDoses', { days, doses: doses.join(', ') });
}

function describeWeekdayAmounts(
  amounts: WeekdayAmount[],
  regimen: RegimenRules,
  localization: Localization,
): string {
  const groups = uniq(amounts.map(entry => entry.doseAmount)).map(doseAmount => {
    const weekdays = amounts
      .filter(entry => entry.doseAmount === doseAmount)
      .map(entry => entry.weekday);
    const days = localization.formatter.formatWeekdays(weekdays);
    return describeDaysWithDoses(days, doseAmount, regimen, localization);
  });
  return groups.join('; ');
}

function describeAsNeeded(
  rule: AsNeededRule,
  dose: string,
  { t, formatter }: Localization,
): string {
  const clauses = [t('medicines:schedule.asNeeded', { dose })];
  if (rule.minGapMinutes !== null) {
    const duration = formatter.formatDuration(rule.minGapMinutes);
    clauses.push(t('medicines:schedule.minGap', { duration }));
  }
  if (rule.maxDosesPer24Hours !== null) {
    clauses.push(t('medicines:schedule.maxDoses', { count: rule.maxDosesPer24Hours }));
  }
  return clauses.join(', ');
}

/**
 * States the days, the times and every amount, but not the start and end dates:
 * "Every day: 500 mg at 8:00 AM and 8:00 PM".
 */
export function describeSchedule(regimen: RegimenRules, localization: Localization): string {
  const { days, amounts } = regimen.schedule;
  const doseRange = getDoseRange(regimen);
  if (days.kind === 'asNeeded') {
    return describeAsNeeded(days, formatDoseRange(doseRange, localization), localization);
  }
  if (amounts.kind === 'byWeekday') {
    const amountsText = describeWeekdayAmounts(amounts.weekdayAmounts, regimen, localization);
    return days.kind === 'daily'
      ? amountsText
      : `${describeDays(regimen.schedule, localization)}; ${amountsText}`;
  }
  if (amounts.kind === 'steps') {
    return localization.t('medicines:schedule.daysWithDoses', {
      days: describeDaysAndTimes(regimen.schedule, localization),
      doses: describeSteps(amounts.steps, regimen.doseUnit, localization),
    });
  }
  const daysText = describeDays(regimen.schedule, localization);
  return describeDaysWithDoses(daysText, doseRange.maxDoseAmount, regimen, localization);
}

/** "Last dose: Feb 8, 2027, 6:00 AM". Returns `null` for a course that has no end or no dose. */
export function describeLastDose(
  schedule: Schedule,
  { t, formatter }: Localization,
): string | null {
  const lastDate = getLastDate(schedule);
  const lastDoseDate = lastDate && findDoseDay(schedule, lastDate, -1);
  const dose = lastDoseDate ? listScheduledDoses(schedule, lastDoseDate).at(-1) : undefined;
  if (dose === undefined) {
    return null;
  }
  return t('medicineEditor:end.lastDose', {
    date: formatter.formatDate(dose.localDate, 'medium'),
    time: formatter.formatTime(dose.localTime),
  });
}
