import type { Schema } from 'joi';
import get from 'lodash/get';
import pick from 'lodash/pick';

import type { Localization } from '../../../shared/i18n/localization';
import type { LocalDate } from '../../../shared/time/localDate';
import type { MedicineDraft } from '../medicine';
import {
  doseTimeListSchema,
  MEDICINE_LIMITS,
  supplyCountSchema,
  TEXT_FIELD_SCHEMAS,
} from '../medicineSchema';
import type { CourseLength, DayRule, ScheduleRules } from '../schedule/schedule';
import { needsAmountPerSupplyUnit } from '../supply/supplyUnits';
import {
  type AmountKind,
  DEFAULT_REFILL_LEAD_DAYS,
  type EditorValues,
  getStartDate,
  hasDoseTimes,
  needsSupplyCount,
  type RepeatKind,
  type SavedMedicine,
  SHARED_FIELDS,
} from './editorValues';
import { type EditorErrors, type FieldReader, readFields } from './fieldReader';
import { getAmountRuleForm, getDayRuleForm } from './ruleForms';
import { findAlternativeUnit } from './unitChanges';

/** The fields that one kind of rule, or the supply, reads. */
export type FieldGroup = RepeatKind | AmountKind | 'supply';

interface ParsedEditorValues {
  /** Valid only if `errors` is empty. */
  draft: MedicineDraft;
  errors: EditorErrors;
  /** The part of `errors` that belongs to each group in use. */
  errorsByGroup: Partial<Record<FieldGroup, EditorErrors>>;
  /** Whether the doses of `draft` can be listed, whatever the state of its other fields. */
  isRegimenValid: boolean;
}

function validateTexts({ validateField }: FieldReader, values: EditorValues): void {
  for (const [field, schema] of Object.entries<Schema>(TEXT_FIELD_SCHEMAS)) {
    validateField<unknown>(field, get(values, field), schema);
  }
}

function readDays(reader: FieldReader, values: EditorValues): DayRule {
  return getDayRuleForm(values.repeatKind).readRule(reader, values);
}

function readAmounts(
  reader: FieldReader,
  values: EditorValues,
): Pick<ScheduleRules, 'amounts' | 'doseTimes'> {
  const doseTimes = values.doseTimes.map(({ id, localTime }, index) => ({
    id,
    localTime,
    doseAmount:
      values.amountKind === 'byTime' ? reader.readAmount(`doseTimes.${index}.doseAmount`) : null,
  }));
  return {
    amounts: getAmountRuleForm(values.amountKind).readRule(reader, values),
    doseTimes: hasDoseTimes(values) ? doseTimes : [],
  };
}

function validateTimes({ validateField }: FieldReader, values: EditorValues): void {
  if (hasDoseTimes(values)) {
    validateField('doseTimes', values.doseTimes, doseTimeListSchema);
  }
}

function readCourseLength(
  { readInteger }: FieldReader,
  { courseUnit }: EditorValues,
): CourseLength | null {
  return (
    courseUnit && {
      unit: courseUnit,
      count: readInteger('courseCount', MEDICINE_LIMITS.courseLength),
    }
  );
}

function readSupply(
  { readAmount, readInteger, readNumber }: FieldReader,
  values: EditorValues,
  saved: SavedMedicine | null,
): Pick<MedicineDraft, 'supply' | 'amountPerSupplyUnit' | 'replacesSupplyCount'> {
  if (!values.isSupplyTracked) {
    return { supply: null, amountPerSupplyUnit: null, replacesSupplyCount: false };
  }
  const keptSupply = needsSupplyCount(values, saved) ? null : saved?.supply;
  const hasOwnUnit = needsAmountPerSupplyUnit(values);
  const readCount = hasOwnUnit ? readNumber : readAmount;
  return {
    amountPerSupplyUnit: hasOwnUnit ? readAmount('amountPerSupplyUnit') : null,
    replacesSupplyCount: !keptSupply,
    supply: {
      remainingUnits: keptSupply?.remainingUnits ?? readCount('remainingUnits', supplyCountSchema),
      refillLeadDays: hasDoseTimes(values)
        ? readInteger('refillLeadDays', MEDICINE_LIMITS.refillLeadDays)
        : (saved?.supply?.refillLeadDays ?? DEFAULT_REFILL_LEAD_DAYS),
    },
  };
}

/**
 * Converts and validates the fields that the chosen schedule uses, with the parts of
 * `medicineDraftSchema`. `saved` is `null` for a new medicine.
 */
export function parseEditorValues(
  values: EditorValues,
  saved: SavedMedicine | null,
  today: LocalDate,
  localization: Localization,
): ParsedEditorValues {
  const texts = readFields(values, localization, validateTexts);
  const times = readFields(values, localization, validateTimes);
  const days = readFields(values, localization, readDays);
  const amounts = readFields(values, localization, readAmounts);
  const courseLength = readFields(values, localization, readCourseLength);
  const supply = readFields(values, localization, reader => readSupply(reader, values, saved));

  const regimenErrors = {
    ...times.errors,
    ...days.errors,
    ...amounts.errors,
    ...courseLength.errors,
  };
  if (values.endDate !== null && values.endDate < getStartDate(values, saved, today)) {
    regimenErrors.endDate = localization.t('medicineEditor:error.endBeforeStart');
  }
  const isRegimenValid = Object.keys(regimenErrors).length === 0;

  const draft: MedicineDraft = {
    ...pick(values, SHARED_FIELDS),
    ...supply.result,
    name: values.name.trim(),
    strength: values.strength.trim(),
    id: saved?.id ?? null,
    baseVersionId: saved?.version.id ?? null,
    replacesBaseVersion: saved?.editScope === 'plannedChange',
    schedule: {
      ...pick(values, 'startDate', 'firstDoseTime', 'endDate'),
      ...amounts.result,
      days: days.result,
      courseLength: courseLength.result,
    },
  };

  const errors = { ...texts.errors, ...regimenErrors, ...supply.errors };
  if (isRegimenValid && findAlternativeUnit(values, draft, localization) !== null) {
    errors.doseUnit = localization.t('medicineEditor:error.unconfirmedUnit');
  }
  const errorsByGroup = {
    [values.repeatKind]: days.errors,
    [values.amountKind]: amounts.errors,
    supply: supply.errors,
  };
  return { draft, errors, errorsByGroup, isRegimenValid };
}
