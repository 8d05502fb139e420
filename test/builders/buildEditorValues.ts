import { planCreation } from '../../src/features/doses/saving/planCreation';
import {
  createBlankValues,
  type EditorValues,
  type SavedMedicine,
} from '../../src/features/medicines/editor/editorValues';
import { buildMedicineDraft, type MedicineOverrides } from './buildMedicineDraft';

/** Defaults to a new medicine, Metformin 500 mg, as typed on 2027-02-01. */
export function buildEditorValues(overrides: Partial<EditorValues> = {}): EditorValues {
  return {
    ...createBlankValues({ shape: 'scallop', color: 'blue' }, '2027-02-01'),
    name: 'Metformin',
    doseAmount: '500',
    ...overrides,
  };
}

export function buildSavedMedicine(overrides?: MedicineOverrides): SavedMedicine {
  const draft = buildMedicineDraft(overrides);
  const time = { nowMs: Date.parse('2027-02-01T07:00:00Z'), timeZone: 'UTC', today: '2027-02-01' };
  const { medicine } = planCreation(draft, time);
  return {
    ...medicine,
    version: medicine.versions[0],
    editScope: 'medicine',
    supply: draft.supply,
  };
}
