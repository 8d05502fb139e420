import { useEffect, useSyncExternalStore } from 'react';

import { capBackoff } from '../../commands/lock/saveLockState';
import { useCommand } from '../../commands/useCommand';
import { getBlockDurationMs } from '../../features/lock/backoff';
import { useLockState } from '../../features/lock/lockState';
import type { Unsubscribe } from '../../shared/platform/deviceSources';
import { useServices } from '../../shared/platform/PlatformServices';
import { SECOND_MS } from '../../shared/time/durations';

// Shorter than a second, so that timer drift never skips a displayed value.
const POLL_INTERVAL_MS = 250;

function subscribeToInterval(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Counts the backoff down. Returns 0 when a password may be tried. */
export function useRemainingBlockSeconds(): number {
  const { clock } = useServices();
  const { failedAttempts, lockedUntil } = useLockState();
  const runCapBackoff = useCommand(capBackoff);
  const remainingSeconds = useSyncExternalStore(subscribeToInterval, () =>
    lockedUntil === null ? 0 : Math.max(0, Math.ceil((lockedUntil - clock.getNowMs()) / SECOND_MS)),
  );
  const maxSeconds = getBlockDurationMs(failedAttempts) / SECOND_MS;
  const wasClockSetBack = remainingSeconds > maxSeconds;

  useEffect(() => {
    if (wasClockSetBack) {
      void runCapBackoff();
    }
  }, [runCapBackoff, wasClockSetBack]);

  return Math.min(remainingSeconds, maxSeconds);
}
