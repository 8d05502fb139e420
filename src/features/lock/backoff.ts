import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { MINUTE_MS, SECOND_MS } from '../../shared/time/durations';
import { getLockState, updateLockState } from './lockState';

const ATTEMPTS_PER_BLOCK = 5;
const FIRST_BLOCK_MS = 30 * SECOND_MS;
const MAX_BLOCK_MS = 15 * MINUTE_MS;

/** The block that follows failure number `failedAttempts`; 0 unless that is a multiple of 5. */
export function getBlockDurationMs(failedAttempts: number): number {
  if (failedAttempts === 0 || failedAttempts % ATTEMPTS_PER_BLOCK !== 0) {
    return 0;
  }
  const previousBlockCount = failedAttempts / ATTEMPTS_PER_BLOCK - 1;
  return Math.min(FIRST_BLOCK_MS * 2 ** previousBlockCount, MAX_BLOCK_MS);
}

/** Shortens a block to its full duration, which it exceeds after the clock is set back. */
export function capLockedUntil(database: Database, { nowMs }: CurrentTime): void {
  const { failedAttempts, lockedUntil } = getLockState(database);
  const maxLockedUntil = nowMs + getBlockDurationMs(failedAttempts);
  if (lockedUntil !== null && lockedUntil > maxLockedUntil) {
    updateLockState(database, { lockedUntil: maxLockedUntil });
  }
}

/** Counts an attempt as failed in advance. During a block it counts nothing and returns false. */
export function startAttempt(database: Database, time: CurrentTime): boolean {
  capLockedUntil(database, time);
  const state = getLockState(database);
  if (state.lockedUntil !== null && time.nowMs < state.lockedUntil) {
    return false;
  }
  const failedAttempts = state.failedAttempts + 1;
  const blockDurationMs = getBlockDurationMs(failedAttempts);
  updateLockState(database, {
    failedAttempts,
    lockedUntil: blockDurationMs > 0 ? time.nowMs + blockDurationMs : null,
  });
  return true;
}

export function resetAttempts(database: Database): void {
  updateLockState(database, { failedAttempts: 0, lockedUntil: null });
}
