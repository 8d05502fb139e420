import { selectRow } from '../../shared/database/rows';
import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { addDays } from '../../shared/time/localDate';
import { getMissedCutoffMs, STATUS_SQL } from '../doses/doseStatus';

const RECENT_DAY_COUNT = 30;

/**
 * Keeps `notificationsAllowedSince` at the instant from which notifications have been allowed
 * without a break, or at `null` while they are off. Returns whether the value has changed.
 */
export function updateAllowedSince(database: Database, isAllowed: boolean, nowMs: number): boolean {
  const { allowedSince } = selectRow<{ allowedSince: number | null }>(
    database,
    'SELECT notificationsAllowedSince AS allowedSince FROM settings',
  );
  const hasChanged = isAllowed !== (allowedSince !== null);
  if (hasChanged) {
    database.execute('UPDATE settings SET notificationsAllowedSince = ?', [
      isAllowed ? nowMs : null,
    ]);
  }
  return hasChanged;
}

/** Whether a recent dose was missed although it had a notification, and no follow-ups of its own. */
export function hasMissedReminder(database: Database, time: CurrentTime): boolean {
  const rows = database.execute(
    `SELECT 1 FROM dose_events
     WHERE localDate BETWEEN ? AND ? AND ${STATUS_SQL.missed}
       AND scheduledAt > (SELECT notificationsAllowedSince FROM settings)
       AND scheduledAt > (
         SELECT createdAt FROM medicines
         WHERE medicines.id = medicineId AND reminderStyle = 'standard')
     LIMIT 1`,
    [addDays(time.today, -RECENT_DAY_COUNT), time.today, getMissedCutoffMs(time.nowMs)],
  );
  return rows.length > 0;
}

export function useHasMissedReminder(): boolean {
  return useDatabaseQuery(['doses', 'hasMissedReminder'], hasMissedReminder).data ?? false;
}
