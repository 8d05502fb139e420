import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import type { Localization } from '../../../shared/i18n/localization';
import { type LocalDate, WEEKDAYS } from '../../../shared/time/localDate';
import { formatDose, formatDoseAmount, formatDoseRange } from '../formatDose';
import { describeFrequency, describeSteps } from '../schedule/describeSchedule';
import { type DoseRange, getDoseRange, listDoseAmounts } from '../schedule/doseRange';
import type { RegimenRules } from './regimen';

/** A version from before the upgrade to schema 2, of which only the amounts are known. */
export interface AmountOnlyVersion extends DoseRange {
  id: string;
  effectiveDate: LocalDate;
  /** The inclusive date on which the course stopped, if it did. */
  endDate: LocalDate | null;
  schedule: null;
}

export type DescribedRegimen = RegimenRules | AmountOnlyVersion;

type RegimenAspect = 'strength' | 'dose' | 'frequency';

export function getRegimenDoseRange(regimen: DescribedRegimen): DoseRange {
  return regimen.schedule === null ? regimen : getDoseRange(regimen);
}

function getDoseValue({ doseUnit, schedule }: RegimenRules): unknown {
  const doseAmounts = listDoseAmounts(schedule);
  const isConstant = uniq(doseAmounts).length === 1;
  return isConstant ? [doseUnit, doseAmounts[0]] : [doseUnit, doseAmounts, schedule.amounts];
}

/** Ignores on which days and at which times the doses fall, and the limits of an as-needed one. */
function getFrequencyValue({ schedule: { days, amounts, doseTimes } }: RegimenRules): unknown {
  const weekdays = days.kind === 'weekdays' ? days.weekdays : WEEKDAYS;
  const weekdayCount = (amounts.kind === 'byWeekday' ? amounts.weekdayAmounts : weekdays).length;
  const lengths = pick(
    days,
    'intervalDays',
    'intervalWeeks',
    'intervalMonths',
    'onDayCount',
    'offDayCount',
  );
  return [weekdayCount, lengths, doseTimes.length];
}

/** The clinical differences between `previous` and `next`. A moved time is none. */
export function listChangedAspects(previous: RegimenRules, next: RegimenRules): RegimenAspect[] {
  const hasChanged = (getValue: (regimen: RegimenRules) => unknown): boolean =>
    !isEqual(getValue(previous), getValue(next));
  return compact([
    // An empty `previous.strength` means unknown, so entering one is no change.
    previous.strength && next.strength && previous.strength !== next.strength && 'strength',
    hasChanged(getDoseValue) && 'dose',
    hasChanged(getFrequencyValue) && 'frequency',
  ]);
}

/** Every amount in order: "500 mg", "18 / 6 / 10 units" or "40 mg for 3 days, then 20 mg". */
function describeAmounts(regimen: RegimenRules, localization: Localization): string {
  const { schedule, doseUnit } = regimen;
  if (schedule.amounts.kind === 'steps') {
    return describeSteps(schedule.amounts.steps, doseUnit, localization);
  }
  const doseAmounts = listDoseAmounts(schedule);
  const listedAmounts = uniq(doseAmounts).length === 1 ? doseAmounts.slice(-1) : doseAmounts;
  const texts = listedAmounts.map((doseAmount, index) =>
    index === listedAmounts.length - 1
      ? formatDose({ doseAmount, doseUnit }, localization)
      : formatDoseAmount({ doseAmount, doseUnit }, localization),
  );
  return texts.join(' / ');
}

/** States the words with which both texts end only once: "5 → 10 mg". */
export function formatTransition(previousText: string, nextText: string): string {
  const previousWords = previousText.split(/\s/);
  const nextWords = nextText.split(/\s/);
  const endsWithSharedWord = (): boolean =>
    previousWords.at(-1) === nextWords.at(-1) && !/[\d¼-¾⅐-⅞]/.test(previousWords.at(-1) ?? '');
  while (previousWords.length > 1 && endsWithSharedWord()) {
    previousWords.pop();
    nextWords.pop();
  }
  return `${previousWords.join(' ')} → ${nextText}`;
}

/** One text for each changed aspect, such as "5 → 10 mg" or "once → twice a day". */
export function describeRegimenChange(
  previous: DescribedRegimen,
  next: DescribedRegimen,
  localization: Localization,
): string[] {
  const describeRange = (regimen: DescribedRegimen): string =>
    formatDoseRange(getRegimenDoseRange(regimen), localization);
  const hasSameRange = describeRange(previous) === describeRange(next);
  if (previous.schedule === null || next.schedule === null) {
    return hasSameRange ? [] : [formatTransition(describeRange(previous), describeRange(next))];
  }
  const describers: Record<RegimenAspect, (regimen: RegimenRules) => string> = {
    strength: regimen => regimen.strength,
    dose: regimen =>
      hasSameRange ? describeAmounts(regimen, localization) : describeRange(regimen),
    frequency: regimen => describeFrequency(regimen.schedule, localization),
  };
  return listChangedAspects(previous, next).map(aspect =>
    formatTransition(describers[aspect](previous), describers[aspect](next)),
  );
}
