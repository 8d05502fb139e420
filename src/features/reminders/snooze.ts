import differenceBy from 'lodash/differenceBy';

import { updateRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { MINUTE_MS } from '../../shared/time/durations';
import { updateDoseEvent } from '../doses/doseEventRepository';
import { getFirstChangeableDate, getMissedCutoffMs, STATUS_SQL } from '../doses/doseStatus';

export const SNOOZE_MINUTES = 10;

const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;

interface DueDose {
  id: string;
  medicineId: string;
  /** Changes with the dose's time, strength or amount. */
  key: string;
}

export function snoozeDose(database: Database, doseEventId: string, nowMs: number): void {
  updateDoseEvent(database, { id: doseEventId, snoozedUntil: nowMs + SNOOZE_MS });
}

function listPendingDueDoses(database: Database, { nowMs, today }: CurrentTime): DueDose[] {
  return database.execute<DueDose>(
    `SELECT id, medicineId, json_array(id, scheduledAt, strength, doseAmount, doseUnit) AS key
     FROM dose_events
     WHERE localDate BETWEEN ? AND ? AND ${STATUS_SQL.pending} AND scheduledAt <= ?`,
    [getFirstChangeableDate(today), today, getMissedCutoffMs(nowMs), nowMs],
  );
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
  const previousMedicines = database.execute<{ id: string }>('SELECT id FROM medicines');
  const previousDoses = listPendingDueDoses(database, time);
  const result = write();
  for (const dose of differenceBy(listPendingDueDoses(database, time), previousDoses, 'key')) {
    if (previousMedicines.some(medicine => medicine.id === dose.medicineId)) {
      updateRow(database, 'dose_events', { id: dose.id, catchUpAt: time.nowMs + SNOOZE_MS });
    }
  }
  return result;
}
