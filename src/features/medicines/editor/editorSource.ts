import type { UseQueryResult } from '@tanstack/react-query';
import minBy from 'lodash/minBy';
import pick from 'lodash/pick';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { SHAPE_NAMES, type ShapeColor } from '../../../shared/theme/shapes';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import { DETAIL_FIELDS, type Medicine } from '../medicine';
import { getMedicine, listMedicineLabels } from '../medicineRepository';
import { findPauseOnDate, getVersionOnDate, listPlannedVersions } from '../regimen/regimenHistory';
import { findSupply } from '../supply/supplyRepository';
import { hasOwnSupplyUnit, isCountedInPackages } from '../supply/supplyUnits';
import { createBlankValues, type EditorValues, type SavedMedicine } from './editorValues';
import { getAmountRuleForm, getDayRuleForm } from './ruleForms';
import { isSavedUnitPicked } from './unitChanges';

export interface EditorSource {
  /** `null` for a new medicine. */
  saved: SavedMedicine | null;
  initialValues: EditorValues;
  otherMedicineNames: string[];
}

// Consecutive colors are far apart in hue.
const COLOR_ORDER: [ShapeColor, ...ShapeColor[]] = [
  'blue',
  'orange',
  'teal',
  'magenta',
  'yellow',
  'indigo',
  'green',
  'red',
];

function getLeastUsedOption<Option>(
  options: readonly [Option, ...Option[]],
  usedOptions: Option[],
): Option {
  const countUses = (option: Option): number => usedOptions.filter(used => used === option).length;
  return minBy(options, countUses) ?? options[0];
}

export function createSavedValues(medicine: SavedMedicine, today: LocalDate): EditorValues {
  const { version, supply } = medicine;
  const { strength, doseUnit, amountPerSupplyUnit } = version;
  const { days, amounts, doseTimes, endDate, courseLength } = version.schedule;
  const blankValues = createBlankValues(medicine, today);

  return {
    ...blankValues,
    ...pick(medicine, DETAIL_FIELDS),
    ...getDayRuleForm(days.kind).toValues(days),
    ...getAmountRuleForm(amounts.kind).toValues(amounts),
    repeatKind: days.kind,
    amountKind: amounts.kind,
    strength,
    doseUnit,
    isUnitPicked: isSavedUnitPicked(medicine.form, version),
    doseTimes:
      doseTimes.length > 0
        ? doseTimes.map(doseTime => ({ ...doseTime, doseAmount: doseTime.doseAmount ?? '' }))
        : blankValues.doseTimes,
    endDate,
    courseUnit: courseLength?.unit ?? null,
    courseCount: courseLength?.count ?? '',
    isActive: findPauseOnDate(medicine, today) === null,
    isSupplyTracked: supply !== null,
    isCountedInPackages: isCountedInPackages(version),
    amountPerSupplyUnit: (hasOwnSupplyUnit(version) ? amountPerSupplyUnit : null) ?? '',
    refillLeadDays: supply?.refillLeadDays ?? blankValues.refillLeadDays,
  };
}

export interface EditorTarget {
  medicineId: string;
  /** Opens that planned change instead of the version in force. */
  plannedVersionId?: string;
  /** Starts a further change from the last version, planned or not. */
  plansChange?: boolean;
}

function selectVersion(
  medicine: Medicine,
  { plannedVersionId, plansChange }: EditorTarget,
  today: LocalDate,
): Pick<SavedMedicine, 'version' | 'editScope'> {
  const currentVersion = getVersionOnDate(medicine, today);
  const plannedVersions = listPlannedVersions(medicine, today);
  if (plansChange) {
    return { version: plannedVersions.at(-1) ?? currentVersion, editScope: 'newChange' };
  }
  const plannedVersion = plannedVersions.find(({ id }) => id === plannedVersionId);
  return plannedVersion
    ? { version: plannedVersion, editScope: 'plannedChange' }
    : { version: currentVersion, editScope: 'medicine' };
}

function readSavedMedicine(
  database: Database,
  target: EditorTarget,
  today: LocalDate,
): SavedMedicine {
  const medicine = getMedicine(database, target.medicineId, today);
  return {
    ...medicine,
    ...selectVersion(medicine, target, today),
    supply: findSupply(database, medicine.id),
  };
}

/** A `target` of `null` starts a new medicine, with the least used shape and color. */
export function readEditorSource(
  database: Database,
  { today }: CurrentTime,
  target: EditorTarget | null,
): EditorSource {
  const otherMedicines = listMedicineLabels(database).filter(({ id }) => id !== target?.medicineId);
  const otherMedicineNames = otherMedicines.map(medicine => medicine.name);
  if (target !== null) {
    const saved = readSavedMedicine(database, target, today);
    return { saved, initialValues: createSavedValues(saved, today), otherMedicineNames };
  }

  const usedShapes = otherMedicines.map(medicine => medicine.shape);
  const usedColors = otherMedicines.map(medicine => medicine.color);
  const appearance = {
    shape: getLeastUsedOption(SHAPE_NAMES, usedShapes),
    color: getLeastUsedOption(COLOR_ORDER, usedColors),
  };
  return { saved: null, initialValues: createBlankValues(appearance, today), otherMedicineNames };
}

export function useEditorSource(target: EditorTarget | null): UseQueryResult<EditorSource> {
  return useDatabaseQuery(['doses', 'editorSource', target], (database, time) =>
    readEditorSource(database, time, target),
  );
}
