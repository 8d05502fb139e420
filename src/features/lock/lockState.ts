export const LOCK_MODES = ['off', 'password', 'biometric'] as const;

/** `biometric` accepts the password too. */
export type LockMode = (typeof LOCK_MODES)[number];

export interface LockState {
  lockMode: LockMode;
  /** Password attempts since the last successful authentication. */
  failedAttempts: number;
  /** The instant at which the backoff ends; `null` if the last attempt started none. */
  lockedUntil: number | null;
  /** Set while the keychain's password record is being replaced, which can lose the record. */
  passwordChangeStartedAt: number | null;
}
