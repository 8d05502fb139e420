import { expireAuthentication } from '../../features/lock/authenticationSlice';
import { SECOND_MS } from '../../shared/time/durations';
import type { CommandContext } from '../CommandContext';

const LOCK_TIMEOUT_MS = 60 * SECOND_MS;

/**
 * Expires the authentication on a return from 60 s or more in the background. It subscribes for the
 * life of the process, because Android can unmount the UI and mount it again in the same process.
 */
export function startLockTimer({ services: { appState, clock }, store }: CommandContext): void {
  let backgroundedAt: number | null = null;

  // `inactive` is ignored: a system dialog such as Face ID causes it while the app stays in use.
  appState.onChange(status => {
    if (status === 'background') {
      backgroundedAt ??= clock.getNowMs();
    } else if (status === 'active' && backgroundedAt !== null) {
      const elapsedMs = clock.getNowMs() - backgroundedAt;
      backgroundedAt = null;
      // A negative value means that the clock was set back, so the real duration is unknown.
      if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS) {
        store.dispatch(expireAuthentication());
      }
    }
  });
}
