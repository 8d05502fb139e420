import uniq from 'lodash/uniq';

import type { Localization } from '../../../shared/i18n/localization';
import { type DoseUnit, GENERAL_UNITS, isCountedUnit, isPillUnit } from '../dose';
import { isPillForm, type MedicineForm } from '../medicine';
import { findStrengthUnit } from '../parseAmountText';
import type { RegimenRules } from '../regimen/regimen';
import { getLargestDose } from '../schedule/doseRange';
import {
  type EditorChanges,
  type EditorValues,
  isBlankInput,
  isStoredNumber,
  type NumberInput,
} from './editorValues';

/** The unit in which each form is counted. */
const FORM_UNITS: Record<MedicineForm, DoseUnit> = {
  tablet: 'tablet',
  capsule: 'capsule',
  liquid: 'ml',
  injection: 'unit',
  drops: 'drop',
  inhaler: 'puff',
  patch: 'patch',
  cream: 'application',
  spray: 'spray',
  other: 'mg',
};

/** Above this, a number that was typed in mg is not offered as a number of pills. */
const MAX_OFFERED_PILL_COUNT = 9;
const MAX_UNQUESTIONED_PILL_COUNT = 20;
/** Up to this count, a dose such as 2 tablets of 2 mg is too common to question. */
const MAX_COMMON_PILL_COUNT = 4;

function getDefaultUnit({ form, strength }: Pick<EditorValues, 'form' | 'strength'>): DoseUnit {
  return isPillForm(form) && strength.trim() === '' ? 'mg' : FORM_UNITS[form];
}

/** The form's own unit comes first. */
export function listUnitOptions({ form, doseUnit }: EditorValues): DoseUnit[] {
  // Several languages have one word for `pill` and `tablet`.
  const generalUnits = GENERAL_UNITS.filter(unit => unit !== 'pill' || !isPillForm(form));
  return uniq([FORM_UNITS[form], ...generalUnits, doseUnit]);
}

/** A saved unit keeps following the form and the strength if it could have come from them. */
export function isSavedUnitPicked(
  form: MedicineForm,
  { strength, doseUnit }: RegimenRules,
): boolean {
  return doseUnit !== FORM_UNITS[form] && doseUnit !== getDefaultUnit({ form, strength });
}

function listEnteredAmounts({
  doseAmount,
  doseTimes,
  weekdayAmounts,
  steps,
}: EditorValues): NumberInput[] {
  const itemAmounts = [...doseTimes, ...steps].map(item => item.doseAmount);
  return [doseAmount, ...weekdayAmounts, ...itemAmounts].filter(amount => !isBlankInput(amount));
}

/** `amountPerSupplyUnit` is in the previous unit, so the user has to enter it again. */
function setUnit(values: EditorValues, doseUnit: DoseUnit): EditorChanges {
  return doseUnit === values.doseUnit ? {} : { doseUnit, amountPerSupplyUnit: '' };
}

export function pickUnit(values: EditorValues, doseUnit: DoseUnit): EditorChanges {
  return { ...setUnit(values, doseUnit), isUnitPicked: true };
}

/** The unit follows the change unless that would give a typed amount another meaning. */
export function changeFormOrStrength(
  values: EditorValues,
  change: Pick<EditorChanges, 'form' | 'strength'>,
): EditorChanges {
  return values.isUnitPicked || listEnteredAmounts(values).length > 0
    ? change
    : { ...change, ...setUnit(values, getDefaultUnit({ ...values, ...change })) };
}

/**
 * The unit that the form and strength call for, if a typed amount kept `doseUnit` from following
 * them. The user then has to choose between the two.
 */
export function findAlternativeUnit(
  values: EditorValues,
  regimen: RegimenRules,
  localization: Localization,
): DoseUnit | null {
  const { form, strength, doseUnit, isUnitPicked } = values;
  // A stored dose in mg is valid for any `form` and `strength`.
  const isStoredSubstanceDose =
    !isCountedUnit(doseUnit) && listEnteredAmounts(values).every(isStoredNumber);
  if (isUnitPicked || isStoredSubstanceDose || doseUnit === FORM_UNITS[form]) {
    return null;
  }
  const isTooLargeForPills =
    doseUnit === 'mg' &&
    isPillForm(form) &&
    getLargestDose(regimen).doseAmount > MAX_OFFERED_PILL_COUNT;
  const expectedUnit = isTooLargeForPills
    ? findStrengthUnit(strength, localization)
    : getDefaultUnit(values);
  return expectedUnit === doseUnit ? null : expectedUnit;
}

/** Whether a dose in pills looks like an amount in mg: it is large, or repeats the strength. */
export function hasUnusualPillCount(regimen: RegimenRules): boolean {
  const { doseAmount, doseUnit } = getLargestDose(regimen);
  const repeatsStrength = doseAmount === Number.parseFloat(regimen.strength.replace(',', '.'));
  return (
    isPillUnit(doseUnit) &&
    doseAmount > (repeatsStrength ? MAX_COMMON_PILL_COUNT : MAX_UNQUESTIONED_PILL_COUNT)
  );
}
