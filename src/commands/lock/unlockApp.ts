import { confirmAuthentication } from '../../features/lock/authenticationSlice';
import { resetAttempts } from '../../features/lock/backoff';
import type { LockResult } from '../../features/lock/lockState';
import type { BiometricPrompt, BiometricResult } from '../../shared/platform/Biometrics';
import type { CommandContext } from '../CommandContext';
import { runBestEffort } from '../runBestEffort';
import { runWrite } from '../runWrite';
import { saveLockState } from './saveLockState';
import { verifyPassword } from './verifyPassword';

export async function unlockWithPassword(
  context: CommandContext,
  password: string,
): Promise<LockResult> {
  const result = await verifyPassword(context, password);
  if (result === 'success') {
    context.store.dispatch(confirmAuthentication());
  }
  return result;
}

/** Counts no failure and ignores the backoff, since the system limits biometric attempts itself. */
export async function unlockWithBiometrics(
  context: CommandContext,
  prompt: BiometricPrompt,
): Promise<BiometricResult> {
  const result = await context.services.biometrics.authenticate(prompt);
  // The result holds without these writes, which the next prompt repeats.
  await runBestEffort(context, 'unlockWithBiometrics', async () => {
    if (result === 'success') {
      context.store.dispatch(confirmAuthentication());
      await runWrite(context, ['lock'], resetAttempts);
    } else if (result === 'enrollmentChanged') {
      await saveLockState(context, { lockMode: 'password' });
    }
  });
  return result;
}
