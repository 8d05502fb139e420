import { selectRow, updateRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { MINUTE_MS } from '../../shared/time/durations';
import { getFirstChangeableDate, getMissedCutoffMs, STATUS_SQL } from '../doses/doseStatus';
import { setDoseSnooze } from '../doses/recording/doseResolution';

export const SNOOZE_MINUTES = 10;

const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;

const DUE_DOSES_SQL = `dose_events
  WHERE localDate BETWEEN ? AND ? AND ${STATUS_SQL.pending} AND scheduledAt <= ?
    AND (SELECT reminderStyle FROM medicines WHERE medicines.id = medicineId) <> 'none'`;
const DOSE_KEY_SQL = "concat_ws(' ', id, scheduledAt, strength, doseAmount, doseUnit)";

export function snoozeDose(database: Database, doseEventId: string, nowMs: number): void {
  setDoseSnooze(database, doseEventId, nowMs + SNOOZE_MS, nowMs);
}

/**
 * Sets `catchUpAt` on each dose that `write`, as an undo or an edit, leaves pending after its time.
 * The dose is notified at that instant. Those of a medicine that `write` adds are left alone.
 */
export function runWithCatchUps<Result>(
  database: Database,
  time: CurrentTime,
  write: () => Result,
): Result {
  const { nowMs, today } = time;
  const parameters = [getFirstChangeableDate(today), today, getMissedCutoffMs(nowMs), nowMs];
  const previous = selectRow<{ doseKeysJson: string; maxMedicineRowId: number | null }>(
    database,
    `SELECT (SELECT json_group_array(${DOSE_KEY_SQL}) FROM ${DUE_DOSES_SQL}) AS doseKeysJson,
       (SELECT max(rowid) FROM medicines) AS maxMedicineRowId`,
    parameters,
  );

  const result = write();

  const changedDoses = database.execute<{ id: string }>(
    `SELECT id FROM ${DUE_DOSES_SQL}
       AND ${DOSE_KEY_SQL} NOT IN (SELECT value FROM json_each(?))
       AND (SELECT rowid FROM medicines WHERE medicines.id = medicineId) <= ?`,
    [...parameters, previous.doseKeysJson, previous.maxMedicineRowId],
  );
  for (const { id } of changedDoses) {
    updateRow(database, 'dose_events', { id, catchUpAt: nowMs + SNOOZE_MS });
  }
  return result;
}
