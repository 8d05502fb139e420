import { selectRow, SINGLE_ROW_ID, updateRow } from '../../shared/database/rows';
import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';

/** `biometric` accepts the password too. */
export type LockMode = 'off' | 'password' | 'biometric';

export interface LockState {
  lockMode: LockMode;
  /** Password attempts since the last successful authentication. */
  failedAttempts: number;
  /** The instant at which the backoff ends; `null` if the last attempt started none. */
  lockedUntil: number | null;
  /** Set from the confirmation of an erase until its last step has succeeded. */
  eraseStartedAt: number | null;
}

type LockFailure =
  | 'incorrectPassword'
  | 'blocked' // the backoff is running
  | 'checkFailed' // the keychain or the database failed before the password was verified
  | 'saveFailed'
  | 'biometricsFailed';

export type LockResult = 'success' | LockFailure;

export function getLockState(database: Database): LockState {
  return selectRow(
    database,
    'SELECT lockMode, failedAttempts, lockedUntil, eraseStartedAt FROM lock_state',
  );
}

export function updateLockState(database: Database, changes: Partial<LockState>): void {
  updateRow(database, 'lock_state', { id: SINGLE_ROW_ID, ...changes });
}

export function useLockState(): LockState {
  return useDatabaseValue(['lock'], getLockState);
}

export function useLockMode(): LockMode {
  return useLockState().lockMode;
}
