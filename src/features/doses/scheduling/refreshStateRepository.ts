import { selectRow, SINGLE_ROW_ID, updateRow } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../../shared/time/localDate';

/** `localDate` and `timeZone` are those of the last refresh, or `null` before the first. */
interface RefreshState {
  localDate: LocalDate | null;
  timeZone: string | null;
  /** When a zone with another UTC offset was detected; `null` once the notice is dismissed. */
  offsetChangedAt: number | null;
}

export function getRefreshState(database: Database): RefreshState {
  return selectRow(database, 'SELECT localDate, timeZone, offsetChangedAt FROM dose_refresh_state');
}

export function updateRefreshState(database: Database, changes: Partial<RefreshState>): void {
  updateRow(database, 'dose_refresh_state', { id: SINGLE_ROW_ID, ...changes });
}
