import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { getMissedCutoffMs, STATUS_SQL } from '../doses/doseStatus';

/** Ignores a dose that was already due when its medicine was created, since it had no reminder. */
export function hasMissedReminder(database: Database, time: CurrentTime): boolean {
  const rows = database.execute(
    `SELECT 1 FROM dose_events
     WHERE localDate <= ? AND ${STATUS_SQL.missed}
       AND scheduledAt > (SELECT createdAt FROM medicines WHERE medicines.id = medicineId)
     LIMIT 1`,
    [time.today, getMissedCutoffMs(time.nowMs)],
  );
  return rows.length > 0;
}
