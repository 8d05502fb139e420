import minBy from 'lodash/minBy';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { ShapeColor } from '../../../shared/theme/shapeColors';
import { SHAPE_NAMES } from '../../../shared/theme/shapeNames';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { getMedicine, listMedicineRecords } from '../medicineRepository';
import { getVersionOnDate } from '../regimen/regimenHistory';
import { findSupply } from '../supply/supplyRepository';
import {
  createBlankValues,
  createSavedValues,
  type EditorValues,
  type SavedMedicine,
} from './editorValues';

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

/** A `medicineId` of `null` starts a new medicine, with the least used shape and color. */
export function readEditorSource(
  database: Database,
  { today }: CurrentTime,
  medicineId: string | null,
): EditorSource {
  const otherMedicines = listMedicineRecords(database).filter(({ id }) => id !== medicineId);
  const otherMedicineNames = otherMedicines.map(medicine => medicine.name);
  if (medicineId !== null) {
    const medicine = getMedicine(database, medicineId, today);
    const saved = {
      ...medicine,
      version: getVersionOnDate(medicine, today),
      supply: findSupply(database, medicineId),
    };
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
