import { selectRow, SINGLE_ROW_ID, updateRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { LockState } from './lockState';

export function getLockState(database: Database): LockState {
  return selectRow(
    database,
    'SELECT lockMode, failedAttempts, lockedUntil, eraseStartedAt FROM lock_state',
  );
}

export function updateLockState(database: Database, changes: Partial<LockState>): void {
  updateRow(database, 'lock_state', { id: SINGLE_ROW_ID, ...changes });
}
