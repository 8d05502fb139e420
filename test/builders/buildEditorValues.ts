import {
  createBlankValues,
  type EditorValues,
  type SavedMedicine,
} from '../../src/features/medicines/editor/editorValues';
import { assignDoseTimeIds } from '../../src/features/medicines/schedule/doseTimeIds';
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
  const { schedule, ...draft } = buildMedicineDraft(overrides);
  return {
    ...draft,
    id: 'medicine-1',
    schedule: { ...schedule, doseTimes: assignDoseTimeIds(schedule.doseTimes, []) },
    generatedThrough: '2027-02-15',
    createdAt: 0,
    deletedAt: null,
  };
}
