import compact from 'lodash/compact';
import filter from 'lodash/filter';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';

import { isCountedUnit } from '../../features/medicines/dose';
import { formatDose, formatDoseRange } from '../../features/medicines/formatDose';
import { describeRegimenDose } from '../../features/medicines/regimen/describeRegimen';
import type { RegimenRules } from '../../features/medicines/regimen/regimen';
import {
  describeFrequency,
  describeSchedule,
  describeSteps,
  formatTimes,
} from '../../features/medicines/schedule/describeSchedule';
import { getDoseRange } from '../../features/medicines/schedule/doseRange';
import type { Localization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';

/** One line for each time, step or amount by weekday. None for a fixed amount. */
function listAmountLines(
  { doseUnit, schedule }: RegimenRules,
  localization: Localization,
): string[] {
  const { t, formatter } = localization;
  const { amounts, doseTimes } = schedule;
  const formatAmount = (doseAmount: number): string =>
    preventLineBreaks(formatDose({ doseAmount, doseUnit }, localization));
  switch (amounts.kind) {
    case 'fixed':
      return [];
    case 'byTime':
      return doseTimes.map(({ doseAmount, localTime }) =>
        t('medicines:schedule.doseAtTimes', {
          dose: formatAmount(doseAmount ?? 0),
          times: preventLineBreaks(formatter.formatTime(localTime)),
        }),
      );
    case 'byWeekday':
      return uniq(map(amounts.weekdayAmounts, 'doseAmount')).map(doseAmount =>
        t('medicines:schedule.daysWithDoses', {
          days: formatter.formatWeekdays(
            map(filter(amounts.weekdayAmounts, { doseAmount }), 'weekday'),
          ),
          doses: formatAmount(doseAmount),
        }),
      );
    case 'steps':
      return amounts.steps.map(step => describeSteps([step], doseUnit, localization));
  }
}

/** Whether the strength alone says how much is taken, as with "1 tablet, once a day". */
function isFixedDoseOfStrength({ strength, doseUnit, schedule }: RegimenRules): boolean {
  const { amounts, days } = schedule;
  return (
    strength !== '' &&
    isCountedUnit(doseUnit) &&
    amounts.kind === 'fixed' &&
    days.kind !== 'asNeeded'
  );
}

/** The days and the number of doses a day or, for an as-needed regimen, its limits. */
function describeRepetition(regimen: RegimenRules, localization: Localization): string {
  return regimen.schedule.days.kind === 'asNeeded'
    ? describeSchedule(regimen, localization)
    : describeFrequency(regimen.schedule, localization);
}

/**
 * A headline for `regimen`, then the lines under it. Its strength and its times appear only if
 * those of `other` differ, and so does the frequency of varying amounts.
 */
export function listRegimenLines(
  regimen: RegimenRules,
  other: RegimenRules,
  localization: Localization,
): string[] {
  const { strength, schedule } = regimen;
  const isDifferent = (describe: (rules: RegimenRules) => string): boolean =>
    describe(regimen) !== describe(other);
  const getDose = (rules: RegimenRules): string =>
    formatDoseRange(getDoseRange(rules), localization);
  const getFrequency = (rules: RegimenRules): string => describeRepetition(rules, localization);
  const getTimes = (rules: RegimenRules): string =>
    formatTimes(rules.schedule.doseTimes, localization);

  const dose = getDose(regimen);
  const frequency = getFrequency(regimen);
  const amountLines = listAmountLines(regimen, localization);
  const timesLine =
    schedule.amounts.kind !== 'byTime' && isDifferent(getTimes) && getTimes(regimen);
  const hasOwnStrength = strength !== other.strength;

  if (hasOwnStrength && !isDifferent(getDose) && [regimen, other].every(isFixedDoseOfStrength)) {
    const doseLine = localization.t('medicineList:doseWithFrequency', { dose, frequency });
    return compact([strength, doseLine, timesLine]);
  }
  return compact([
    hasOwnStrength ? describeRegimenDose(regimen, localization) : dose,
    ...amountLines,
    (amountLines.length === 0 || isDifferent(getFrequency)) && upperFirst(frequency),
    timesLine,
  ]);
}
