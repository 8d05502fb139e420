import { selectRow } from '../../../shared/database/rows';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import type { DoseEvent } from '../doseEvent';
import { deleteDoseEventRows } from '../doseEventRepository';
import { COUNTED_SQL } from '../doseStatus';
import { setDoseResolution } from '../recording/doseResolution';
import { getDoseState, updateDoseState } from '../scheduling/doseState';

function insertDeletedKeys(database: Database, condition: string, parameters: SqlValue[]): void {
  database.execute(
    `INSERT OR IGNORE INTO deleted_dose_keys (medicineId, localDate, localTime, doseTimeId)
     SELECT medicineId, localDate, localTime, doseTimeId FROM dose_events
     WHERE (${condition}) AND kind = 'scheduled'`,
    parameters,
  );
}

/** A deleted event never comes back, except that a record of an upcoming dose is only undone. */
export function deleteEvent(database: Database, event: DoseEvent, time: CurrentTime): void {
  if (event.kind === 'scheduled' && event.scheduledAt > time.nowMs) {
    setDoseResolution(database, event, { resolution: null }, time);
    return;
  }
  insertDeletedKeys(database, 'id = ?', [event.id]);
  deleteDoseEventRows(database, [event]);
}

/** `beforeDate` is exclusive. */
export function countEventsBefore(database: Database, beforeDate: LocalDate): number {
  const sql = `SELECT count(*) AS eventCount FROM dose_events WHERE localDate < ? AND ${COUNTED_SQL}`;
  return selectRow<{ eventCount: number }>(database, sql, [beforeDate]).eventCount;
}

/** `beforeDate` is exclusive, and at most `today`, so that no upcoming dose is deleted. */
export function deleteEventsBefore(
  database: Database,
  beforeDate: LocalDate,
  today: LocalDate,
): void {
  if (beforeDate > today) {
    throw new RangeError(`beforeDate must be at most ${today}, received ${beforeDate}`);
  }
  // If the clock is wrongly ahead, the latest records are those of the real today and yesterday.
  // Their keys keep them from being asked for again once `deletedBeforeDate` is lowered.
  const recordSql = 'resolution IS NOT NULL AND localDate < ?';
  insertDeletedKeys(
    database,
    `${recordSql} AND localDate >=
       (SELECT date(max(localDate), '-1 day') FROM dose_events WHERE ${recordSql})`,
    [beforeDate, beforeDate],
  );
  database.execute('DELETE FROM dose_events WHERE localDate < ?', [beforeDate]);
  const previousDate = getDoseState(database).deletedBeforeDate ?? beforeDate;
  updateDoseState(database, { deletedBeforeDate: getLaterDate(previousDate, beforeDate) });
}
