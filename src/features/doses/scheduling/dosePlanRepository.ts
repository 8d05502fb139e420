import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { storeMedicine } from '../../medicines/medicineRepository';
import type { DoseKey } from '../../medicines/schedule/doseDays';
import type { ScheduledEvent } from '../doseEvent';
import {
  deleteDoseEventRows,
  findLastTakenEvent,
  insertDoseEvents,
  updateDoseEvent,
} from '../doseEventRepository';
import { getFirstChangeableDate } from '../doseStatus';
import { getDoseState } from './doseState';
import { type DosePlan, planDoseEvents, type StoredDoses } from './planDoseEvents';

const MAX_DATE: LocalDate = '9999-12-31';

/** Both dates are inclusive. */
export function readStoredDoses(
  database: Database,
  medicineId: string,
  startDate: LocalDate,
  endDate = MAX_DATE,
): StoredDoses {
  const condition = 'medicineId = ? AND localDate BETWEEN ? AND ?';
  const parameters = [medicineId, startDate, endDate];
  return {
    events: database.execute<ScheduledEvent>(
      `SELECT * FROM dose_events WHERE ${condition} AND doseTimeId IS NOT NULL`,
      parameters,
    ),
    deletedKeys: database.execute<DoseKey>(
      `SELECT localDate, localTime, doseTimeId FROM deleted_dose_keys WHERE ${condition}`,
      parameters,
    ),
    deletedBeforeDate: getDoseState(database).deletedBeforeDate,
    lastTakenEvent: findLastTakenEvent(database, medicineId),
  };
}

export function applyDosePlan(database: Database, plan: DosePlan): void {
  deleteDoseEventRows(database, plan.deletions);
  plan.updates.forEach(event => updateDoseEvent(database, event));
  insertDoseEvents(database, plan.inserts);
}

/** A change decides which of today's doses exist, so no refresh may fill in today afterwards. */
export function getFillFromDateAfterChange(today: LocalDate): LocalDate {
  return addDays(today, 1);
}

/** Stores a change that starts now and needs no question, and updates the medicine's events. */
export function applyMedicineChange(
  database: Database,
  previous: Medicine,
  changes: Partial<Medicine>,
  time: CurrentTime,
  { isNewMedicine = false } = {},
): void {
  const medicine = {
    ...previous,
    ...changes,
    fillFromDate: getFillFromDateAfterChange(time.today),
  };
  const startDate = isNewMedicine ? time.today : getFirstChangeableDate(time.today);
  const stored = readStoredDoses(database, medicine.id, startDate);
  storeMedicine(database, previous, medicine);
  applyDosePlan(database, planDoseEvents(medicine, stored, { startDate, isNewMedicine }, time));
}
