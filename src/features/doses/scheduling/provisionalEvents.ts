import { insertRows } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { countDaysBetween } from '../../../shared/time/localDate';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { listMedicines } from '../../medicines/medicineRepository';
import { applyDosePlan, readStoredDoses } from './dosePlanRepository';
import { CLOCK_TOLERANCE_MS, type DoseState, getDoseState } from './doseState';
import { getLastPlannedDate, MAX_FILLED_DAY_COUNT, planDoseEvents } from './planDoseEvents';

// A write under a clock that was ahead can leave the real upcoming dates without events: they lie
// before `deletedBeforeDate`, or so far before `fillFromDate` that no refresh has filled them.
// While `isClockBehind`, they get provisional events, so that their notifications continue.

// With `+resolution`, SQLite searches by `id` instead of scanning every unresolved event.
const DELETE_UNRESOLVED_SQL = `DELETE FROM dose_events
  WHERE id IN (SELECT id FROM provisional_dose_events) AND +resolution IS NULL`;

export function insertProvisionalEvents(database: Database, time: CurrentTime): void {
  const { today } = time;
  const inserts = listMedicines(database, today).flatMap(medicine => {
    const endDate = getLastPlannedDate(medicine, today);
    const { deletedBeforeDate, ...stored } = readStoredDoses(database, medicine.id, today, endDate);
    const isUnfilled = countDaysBetween(today, medicine.fillFromDate) > MAX_FILLED_DAY_COUNT;
    const scope = { startDate: today };
    const plan = planDoseEvents(medicine, { ...stored, deletedBeforeDate: null }, scope, time);
    return plan.inserts.filter(event => isUnfilled || event.localDate < (deletedBeforeDate ?? ''));
  });
  applyDosePlan(database, { inserts, updates: [], deletions: [] });
  const rows = inserts.map(({ id }) => ({ id }));
  insertRows(database, 'provisional_dose_events', rows);
}

/** Makes the provisional events ordinary ones, except the unresolved ones on deleted dates. */
export function acceptProvisionalEvents(database: Database): void {
  const { deletedBeforeDate } = getDoseState(database);
  database.execute(`${DELETE_UNRESOLVED_SQL} AND localDate < ?`, [deletedBeforeDate]);
  database.execute('DELETE FROM provisional_dose_events');
}

/** Deletes the unresolved ones if `time.today` is a date on which `isClockBehind` can be false. */
export function deleteProvisionalEvents(
  database: Database,
  { lastWriteAt }: DoseState,
  { timeZone, today }: CurrentTime,
): void {
  if (
    lastWriteAt !== null &&
    today >= toLocalDateTime(lastWriteAt - CLOCK_TOLERANCE_MS, timeZone).localDate
  ) {
    database.execute(DELETE_UNRESOLVED_SQL);
  }
}
