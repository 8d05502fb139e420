import { selectRow, SINGLE_ROW_ID, updateRow } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { HOUR_MS } from '../../../shared/time/durations';
import type { LocalDate } from '../../../shared/time/localDate';

export const CLOCK_TOLERANCE_MS = 2 * HOUR_MS;

/** `localDate` and `timeZone` are those of the last refresh, or `null` before the first. */
export interface DoseState {
  localDate: LocalDate | null;
  timeZone: string | null;
  /** When a zone with another UTC offset was detected; `null` once the notice is dismissed. */
  offsetChangedAt: number | null;
  /** The latest instant at which the user saved a medicine, or recorded, snoozed or deleted a dose. */
  lastWriteAt: number | null;
  /** The user has deleted all events before this date. */
  deletedBeforeDate: LocalDate | null;
}

export function getDoseState(database: Database): DoseState {
  return selectRow(
    database,
    'SELECT localDate, timeZone, offsetChangedAt, lastWriteAt, deletedBeforeDate FROM dose_state',
  );
}

export function updateDoseState(database: Database, changes: Partial<DoseState>): void {
  updateRow(database, 'dose_state', { id: SINGLE_ROW_ID, ...changes });
}

/** Never lowers `lastWriteAt`; only `acceptCurrentTime` does. */
export function advanceLastWriteAt(database: Database, nowMs: number): void {
  database.execute('UPDATE dose_state SET lastWriteAt = max(coalesce(lastWriteAt, ?), ?)', [
    nowMs,
    nowMs,
  ]);
}

/** True if the clock is wrong now or was wrong at `lastWriteAt`. Only the user knows which. */
export function isClockBehind({ lastWriteAt }: DoseState, nowMs: number): boolean {
  return lastWriteAt !== null && lastWriteAt - nowMs > CLOCK_TOLERANCE_MS;
}
