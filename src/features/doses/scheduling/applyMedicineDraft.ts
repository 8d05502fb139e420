import { v4 as createUuid } from 'uuid';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { getLaterDate } from '../../../shared/time/localDate';
import type { Medicine, MedicineDraft } from '../../medicines/medicine';
import { recordMedicineCreation, recordMedicineEdit } from '../../medicines/medicineChanges';
import { getMedicine, insertMedicine, updateMedicine } from '../../medicines/medicineRepository';
import { parseMedicineDraft } from '../../medicines/medicineSchema';
import { assignDoseTimeIds } from '../../medicines/schedule/doseTimeIds';
import { saveSupply } from '../../medicines/supply/supplyRepository';
import { generateEvents, getHorizonDate } from './doseGeneration';
import { listReusableDoseTimes } from './doseKeys';
import { reconcileDoseEvents } from './doseReconciliation';

type MedicineFields = Omit<MedicineDraft, 'id' | 'supply'>;

function createMedicine(database: Database, fields: MedicineFields, time: CurrentTime): Medicine {
  const medicine: Medicine = {
    ...fields,
    id: createUuid(),
    schedule: { ...fields.schedule, doseTimes: assignDoseTimeIds(fields.schedule.doseTimes, []) },
    generatedThrough: getHorizonDate(time.today),
    createdAt: time.nowMs,
    deletedAt: null,
  };
  insertMedicine(database, medicine);
  recordMedicineCreation(database, medicine);
  if (medicine.isActive) {
    // Includes today's earlier times, since the user may have taken those doses already.
    const range = { startDate: time.today, endDate: medicine.generatedThrough };
    generateEvents(database, medicine, range, time.timeZone);
  }
  return medicine;
}

/** Stores `medicine` in place of `previous`, records the change and updates the future events. */
export function applyMedicineEdit(
  database: Database,
  previous: Medicine,
  medicine: Medicine,
  time: CurrentTime,
): void {
  updateMedicine(database, medicine);
  recordMedicineEdit(database, previous, medicine, time.today);
  reconcileDoseEvents(database, medicine, time);
}

function editMedicine(
  database: Database,
  previous: Medicine,
  fields: MedicineFields,
  time: CurrentTime,
): Medicine {
  const previousTimes = listReusableDoseTimes(database, previous, time.today);
  const doseTimes = assignDoseTimeIds(fields.schedule.doseTimes, previousTimes);
  const medicine: Medicine = {
    ...previous,
    ...fields,
    schedule: { ...fields.schedule, doseTimes },
    generatedThrough: getLaterDate(previous.generatedThrough, getHorizonDate(time.today)),
  };
  applyMedicineEdit(database, previous, medicine, time);
  return medicine;
}

/** Creates, edits, pauses or resumes a medicine together with its events, and returns its id. */
export function applyMedicineDraft(
  database: Database,
  draft: MedicineDraft,
  time: CurrentTime,
): string {
  const { id, supply, ...fields } = parseMedicineDraft(draft);
  const medicine =
    id === null
      ? createMedicine(database, fields, time)
      : editMedicine(database, getMedicine(database, id), fields, time);
  saveSupply(database, medicine.id, supply);
  return medicine.id;
}
