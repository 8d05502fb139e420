import uniq from 'lodash/uniq';

import type { Localization } from '../../../shared/i18n/localization';
import type { Weekday } from '../../../shared/time/localDate';
import { formatDose } from '../formatDose';
import type { Dose, RegimenWithUnit } from '../medicine';
import type { AsNeededRule, DoseTimeDraft, TaperStep, WeekdayAmount } from './schedule';

function formatList(items: string[], { t }: Localization): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('medicines:schedule.listEnd', {
    items: items.slice(0, -1).join(', '),
    lastItem: items[items.length - 1],
  });
}

function formatTimes(doseTimes: DoseTimeDraft[], localization: Localization): string {
  const times = doseTimes.map(({ localTime }) => localization.formatter.formatTime(localTime));
  return formatList(times, localization);
}

function formatWeekdays(weekdays: Weekday[], { formatter }: Localization): string {
  return formatter.orderedWeekdays
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatter.formatWeekday(weekday, 'short'))
    .join(', ');
}

function describeDaysWithDoses(
  days: string,
  medicine: RegimenWithUnit,
  localization: Localization,
): string {
  const { t } = localization;
  const { doseUnit, schedule } = medicine;
  const getAmount = (doseTime: DoseTimeDraft): number => doseTime.doseAmount ?? medicine.doseAmount;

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
  medicine: RegimenWithUnit,
  localization: Localization,
): string {
  const groups = uniq(amounts.map(entry => entry.doseAmount)).map(doseAmount => {
    const weekdays = amounts
      .filter(entry => entry.doseAmount === doseAmount)
      .map(entry => entry.weekday);
    const days = formatWeekdays(weekdays, localization);
    return describeDaysWithDoses(days, { ...medicine, doseAmount }, localization);
  });
  return groups.join('; ');
}

function describeTaper(
  steps: TaperStep[],
  { doseUnit, schedule }: RegimenWithUnit,
  localization: Localization,
): string {
  const { t } = localization;
  const stepTexts = steps.map(({ doseAmount, dayCount }) =>
    t('medicines:schedule.taperStep', {
      dose: formatDose({ doseAmount, doseUnit }, localization),
      count: dayCount,
    }),
  );
  return t('medicines:schedule.taper', {
    times: formatTimes(schedule.doseTimes, localization),
    steps: stepTexts.reduce((text, nextStep) =>
      t('medicines:schedule.taperSequence', { steps: text, nextStep }),
    ),
  });
}

function describeAsNeeded(rule: AsNeededRule, dose: Dose, localization: Localization): string {
  const { t, formatter } = localization;
  const clauses = [t('medicines:schedule.asNeeded', { dose: formatDose(dose, localization) })];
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
export function describeSchedule(medicine: RegimenWithUnit, localization: Localization): string {
  const { t } = localization;
  const { repeat } = medicine.schedule;
  const appendDoses = (days: string): string => describeDaysWithDoses(days, medicine, localization);

  switch (repeat.kind) {
    case 'daily':
      return appendDoses(t('medicines:schedule.daily'));
    case 'weekdays':
      return appendDoses(formatWeekdays(repeat.weekdays, localization));
    case 'interval':
      return appendDoses(t('medicines:schedule.interval', { count: repeat.intervalDays }));
    case 'monthly':
      return appendDoses(t('medicines:schedule.monthly', { day: repeat.dayOfMonth }));
    case 'cycle':
      return appendDoses(
        t('medicines:schedule.cycle', {
          onDays: t('units:dayCount', { count: repeat.onDayCount }),
          offDays: t('units:dayCount', { count: repeat.offDayCount }),
        }),
      );
    case 'weekdayAmounts':
      return describeWeekdayAmounts(repeat.amounts, medicine, localization);
    case 'taper':
      return describeTaper(repeat.steps, medicine, localization);
    case 'asNeeded':
      return describeAsNeeded(repeat, medicine, localization);
  }
}
