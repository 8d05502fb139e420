/** `biometric` accepts the password too. */
export type LockMode = 'off' | 'password' | 'biometric';

export interface LockState {
  lockMode: LockMode;
  /** Password attempts since the last successful authentication. */
  failedAttempts: number;
  /** The instant at which the backoff ends; `null` if the last attempt started none. */
  lockedUntil: number | null;
  /** Set while the keychain's password record is being replaced, which can lose the record. */
  passwordChangeStartedAt: number | null;
}

export type LockFailure =
  | 'incorrectPassword'
  | 'blocked' // the backoff is running
  | 'checkFailed' // the keychain or the database failed before the password was verified
  | 'saveFailed'
  | 'biometricsFailed'
  | 'passwordLost'; // the keychain lost the record during a change, so the lock was turned off

export type LockResult = 'success' | LockFailure;
