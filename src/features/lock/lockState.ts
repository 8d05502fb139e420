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
