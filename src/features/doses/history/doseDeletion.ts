import { selectRow } from '../../../shared/database/rows';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import type { DoseEvent } from '../doseEvent';

// A save generates events from today on, and a zone change can move today back by two dates.
const KEY_RETENTION_DAY_COUNT = 2;

function getFirstRegenerableDate(today: LocalDate): LocalDate {
  return addDays(today, -KEY_RETENTION_DAY_COUNT);
}

/** Keeps the key of each deleted event that could otherwise be generated again. */
function deleteEventsWhere(
  database: Database,
  condition: string,
  parameters: SqlValue[],
  today: LocalDate,
): void {
  database.execute(
    `INSERT INTO deleted_dose_keys (medicineId, localDate, localTime, doseTimeId)
     SELECT medicineId, localDate, localTime, doseTimeId FROM dose_events
     WHERE (${condition}) AND kind = 'scheduled' AND localDate >= ?`,
    [...parameters, getFirstRegenerableDate(today)],
  );
  database.execute(`DELETE FROM dose_events WHERE ${condition}`, parameters);
}

/** Leaves the supply count unchanged. */
export function deleteEvent(database: Database, event: DoseEvent, today: LocalDate): void {
  if (event.kind === 'scheduled' && event.resolution === 'taken') {
    // Includes the events that this one hides, which would otherwise ask for the dose again.
    const condition = 'localDate = ? AND doseTimeId = ?';
    deleteEventsWhere(database, condition, [event.localDate, event.doseTimeId], today);
  } else {
    deleteEventsWhere(database, 'id = ?', [event.id], today);
  }
}

/** `beforeDate` is exclusive. */
export function countEventsBefore(database: Database, beforeDate: LocalDate): number {
  const sql = 'SELECT count(*) AS eventCount FROM visible_dose_events WHERE localDate < ?';
  return selectRow<{ eventCount: number }>(database, sql, [beforeDate]).eventCount;
}

/** `beforeDate` is exclusive, and at most `today`, so that no coming dose is deleted. */
export function deleteEventsBefore(
  database: Database,
  beforeDate: LocalDate,
  today: LocalDate,
): void {
  if (beforeDate > today) {
    throw new RangeError(`beforeDate must be at most ${today}, received ${beforeDate}`);
  }
  deleteEventsWhere(database, 'localDate < ?', [beforeDate], today);
}

export function pruneDeletedDoseKeys(database: Database, today: LocalDate): void {
  database.execute('DELETE FROM deleted_dose_keys WHERE localDate < ?', [
    getFirstRegenerableDate(today),
  ]);
}
