import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { listMedicinesByIds } from '../../medicines/medicineRepository';
import { reconcileDoseEvents } from './doseReconciliation';

// An edit applies from the time that the clock showed, so one with a future date is not in effect.
// Only the user knows whether the clock was wrong then or is wrong now.

/** Travel to the west can put an edit one day ahead without any clock being wrong. */
const TOLERANCE_DAY_COUNT = 1;

/** Excludes the planned start and end of a course, which are dated ahead by design. */
const POSTDATED_EDIT_SQL = `localDate > ? AND (
  kind IN ('changed', 'paused', 'resumed')
  OR medicineId IN (SELECT id FROM medicines WHERE deletedAt IS NOT NULL))`;

export function listPostdatedMedicines(database: Database, { today }: CurrentTime): Medicine[] {
  const edits = database.execute<{ medicineId: string }>(
    `SELECT medicineId FROM medicine_changes WHERE ${POSTDATED_EDIT_SQL}`,
    [addDays(today, TOLERANCE_DAY_COUNT)],
  );
  return listMedicinesByIds(
    database,
    edits.map(edit => edit.medicineId),
  );
}

/** Treats each postdated edit as if it had been saved now. */
export function redatePostdatedEdits(database: Database, time: CurrentTime): void {
  for (const medicine of listPostdatedMedicines(database, time)) {
    reconcileDoseEvents(database, medicine, time);
  }
  database.execute(`UPDATE medicine_changes SET localDate = ? WHERE ${POSTDATED_EDIT_SQL}`, [
    time.today,
    addDays(time.today, TOLERANCE_DAY_COUNT),
  ]);
}
