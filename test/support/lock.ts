import { TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import { enableLock } from '../../src/commands/lock/changeLockMode';
import { saveLockState } from '../../src/commands/lock/saveLockState';
import { unlockWithPassword } from '../../src/commands/lock/unlockApp';
import { SECOND_MS } from '../../src/shared/time/durations';
import { createFastCrypto } from '../fakes/CryptoProvider';
import type { DeviceOptions } from '../fakes/DeviceState';
import { startAppWithProfile, type TestApp } from './TestApp';

/** Starts a new process on a device whose lock is on, with `TEST_PASSWORD`. */
export async function startLockedApp(
  lockMode: 'password' | 'biometric' = 'password',
  options?: DeviceOptions,
): Promise<TestApp> {
  const app = await startAppWithProfile(options);
  app.services.crypto = createFastCrypto();
  await enableLock(app.context, { lockMode, password: TEST_PASSWORD, hidesMedicineNames: false });
  await app.restartProcess();
  return app;
}

/** Submits the incorrect password that is failure number `failedAttempts`. */
export async function failAttempt(app: TestApp, failedAttempts: number): Promise<void> {
  await saveLockState(app.context, { failedAttempts: failedAttempts - 1 });
  await unlockWithPassword(app.context, 'incorrect');
}

export function advanceClock({ services: { clock } }: TestApp, seconds: number): void {
  clock.setTime(new Date(clock.getNowMs() + seconds * SECOND_MS).toISOString());
}
