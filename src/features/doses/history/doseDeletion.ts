import { selectRow } from '../../../shared/database/rows';
import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { type DoseEvent, EMPTY_RECORD } from '../doseEvent';
import { deleteDoseEventRows, findDoseEvent, insertDoseEvents } from '../doseEventRepository';
import { COUNTED_SQL, isDoseChangeable } from '../doseStatus';
import { setDoseResolution } from '../recording/doseResolution';
import { getDoseState, updateDoseState } from '../scheduling/doseState';
import { adjustSupply, isReturnableToSupply } from '../supply/supplyUsage';

function insertDeletedKeys(database: Database, condition: string, parameters: SqlValue[]): void {
  database.execute(
    `INSERT OR IGNORE INTO deleted_dose_keys (medicineId, localDate, localTime, doseTimeId)
     SELECT medicineId, localDate, localTime, doseTimeId FROM dose_events
     WHERE (${condition}) AND kind = 'scheduled'`,
    parameters,
  );
}

export interface DeletionEffects {
  /** True for the record of an upcoming dose, which becomes pending again. */
  isOnlyUndone: boolean;
  returnsToSupply: boolean;
}

export interface DoseDeletion extends DeletionEffects {
  /** As it was before the deletion. */
  event: DoseEvent;
}

export function getDeletionEffects(
  database: Database,
  event: DoseEvent,
  { nowMs, today }: CurrentTime,
): DeletionEffects {
  return {
    isOnlyUndone: event.kind === 'scheduled' && event.scheduledAt > nowMs,
    returnsToSupply: isDoseChangeable(event, today) && isReturnableToSupply(database, event),
  };
}

/** No refresh or edit brings a deleted event back; only `restoreEvent` does. */
export function deleteEvent(database: Database, event: DoseEvent, time: CurrentTime): DoseDeletion {
  const effects = getDeletionEffects(database, event, time);
  if (effects.isOnlyUndone) {
    setDoseResolution(database, event, { resolution: null }, time);
  } else {
    if (effects.returnsToSupply) {
      adjustSupply(database, event, EMPTY_RECORD);
    }
    insertDeletedKeys(database, 'id = ?', [event.id]);
    deleteDoseEventRows(database, [event]);
  }
  return { ...effects, event };
}

/** Reverts `deleteEvent`, unless the dose has been recorded again since. */
export function restoreEvent(database: Database, { event, returnsToSupply }: DoseDeletion): void {
  if (findDoseEvent(database, event.id)?.resolution) {
    return;
  }
  const supplyUnitsUsed = returnsToSupply
    ? adjustSupply(database, { ...event, ...EMPTY_RECORD }, event)
    : event.supplyUnitsUsed;

  database.execute(
    'DELETE FROM deleted_dose_keys WHERE medicineId = ? AND localDate = ? AND doseTimeId = ?',
    [event.medicineId, event.localDate, event.doseTimeId],
  );
  deleteDoseEventRows(database, [event]);
  insertDoseEvents(database, [{ ...event, supplyUnitsUsed }]);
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

/** `beforeDate` is exclusive. Returns 0 while it is `null`. */
export function useEventCountBefore(beforeDate: LocalDate | null): number {
  return useDatabaseValue(['doses', 'eventCountBefore', beforeDate], database =>
    beforeDate === null ? 0 : countEventsBefore(database, beforeDate),
  );
}
