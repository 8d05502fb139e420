import isEqual from 'lodash/isEqual';
import round from 'lodash/round';

import type { Formatter } from '../../../shared/i18n/createFormatter';
import type { Localization } from '../../../shared/i18n/localization';
import { roundAmount } from '../../../shared/numbers/roundAmount';
import { type Dose, isCountedUnit } from '../dose';
import { formatDose } from '../formatDose';
import type { SupplyDraft } from '../medicine';
import type { RegimenRules } from '../regimen/regimen';
import { getLargestDose, listDoseAmounts } from '../schedule/doseRange';

const DISPLAYED_FRACTION_DIGITS = 2;

/** The units of the supply that `dose` uses under `regimen`. */
export function getUnitsForDose(regimen: RegimenRules, { doseAmount, doseUnit }: Dose): number {
  if (doseUnit === regimen.doseUnit && regimen.amountPerSupplyUnit !== null) {
    return doseAmount / regimen.amountPerSupplyUnit;
  }
  // An amount in mg lacks `amountPerSupplyUnit` only under a version from before the tracking began.
  return isCountedUnit(doseUnit) ? doseAmount : 1;
}

/** Whether the supply is counted in another unit than the doses of `regimen`. */
export function hasOwnSupplyUnit({ doseUnit, amountPerSupplyUnit }: RegimenRules): boolean {
  return amountPerSupplyUnit !== null && !(isCountedUnit(doseUnit) && amountPerSupplyUnit === 1);
}

export function isCountedInPackages(regimen: RegimenRules): boolean {
  return isCountedUnit(regimen.doseUnit) && hasOwnSupplyUnit(regimen);
}

export function getCountAfterRefill({ remainingUnits }: SupplyDraft, addedUnits: number): number {
  return roundAmount(remainingUnits + addedUnits);
}

/** A stored count can be below 0, and have the decimals of a division. */
export function formatSupplyCount(units: number, formatter: Formatter): string {
  return formatter.formatNumber(round(Math.max(units, 0), DISPLAYED_FRACTION_DIGITS));
}

/** "A dose of 1000 mg uses 2". Returns `null` for a draft whose `amountPerSupplyUnit` is `NaN`. */
export function describeSupplyUsage(
  regimen: RegimenRules,
  localization: Localization,
): string | null {
  const dose = getLargestDose(regimen);
  const units = getUnitsForDose(regimen, dose);
  if (Number.isNaN(units)) {
    return null;
  }
  return localization.t('medicines:supplyUsage', {
    dose: formatDose(dose, localization),
    amount: localization.formatter.formatNumber(Number(units.toPrecision(3))),
  });
}

/** Whether the change to `next` can have made its `amountPerSupplyUnit` wrong. */
export function needsUsageReview(previous: RegimenRules, next: RegimenRules): boolean {
  if (next.doseUnit !== previous.doseUnit) {
    return true;
  }
  const hasNewDose =
    next.strength !== previous.strength ||
    !isEqual(listDoseAmounts(next.schedule), listDoseAmounts(previous.schedule));
  return (
    hasNewDose &&
    !isCountedUnit(next.doseUnit) &&
    next.amountPerSupplyUnit === previous.amountPerSupplyUnit
  );
}
