import isEqual from 'lodash/isEqual';
import round from 'lodash/round';

import type { Formatter } from '../../../shared/i18n/createFormatter';
import type { Localization } from '../../../shared/i18n/localization';
import { roundAmount } from '../../../shared/numbers/amounts';
import { type Dose, type DoseUnit, isCountedUnit, isPillUnit } from '../dose';
import { formatDose, formatUnitName } from '../formatDose';
import { isPillForm, type MedicineForm, type SupplyDraft } from '../medicine';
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

/** What a supply's count is a number of. `item` is anything else, such as a pen or a bottle. */
export type SupplyUnit = DoseUnit | 'item';

interface SupplySetup {
  form: MedicineForm;
  doseUnit: DoseUnit;
  isCountedInPackages: boolean;
}

/** The unit of a supply that is not counted in `doseUnit`. */
export function getOwnSupplyUnit({
  form,
  doseUnit,
}: SupplySetup): 'tablet' | 'capsule' | 'ml' | 'item' {
  if (isCountedUnit(doseUnit)) {
    return 'item';
  }
  if (isPillForm(form)) {
    return form;
  }
  return form === 'liquid' ? 'ml' : 'item';
}

export function needsAmountPerSupplyUnit(setup: SupplySetup): boolean {
  return setup.isCountedInPackages || !isCountedUnit(setup.doseUnit);
}

export function getSupplyUnit(setup: SupplySetup): SupplyUnit {
  return needsAmountPerSupplyUnit(setup) ? getOwnSupplyUnit(setup) : setup.doseUnit;
}

export function getRegimenSupplyUnit(form: MedicineForm, regimen: RegimenRules): SupplyUnit {
  const { doseUnit } = regimen;
  return getSupplyUnit({ form, doseUnit, isCountedInPackages: isCountedInPackages(regimen) });
}

/** Tablets, capsules and pills are the same items under other names. */
export function isSameSupplyUnit(first: SupplyUnit, second: SupplyUnit): boolean {
  return first === second || [first, second].every(unit => unit !== 'item' && isPillUnit(unit));
}

export function formatSupplyUnitName(unit: SupplyUnit, localization: Localization): string {
  return unit === 'item'
    ? localization.t('medicineEditor:supply.items')
    : formatUnitName(unit, localization);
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
