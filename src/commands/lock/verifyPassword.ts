import { resetAttempts, startAttempt } from '../../features/lock/backoff';
import type { LockResult } from '../../features/lock/lockState';
import { isPasswordCorrect, loadPasswordRecord } from '../../features/lock/passwordRecord';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

/** The only check of the password, so that every form shares one backoff. Never rejects. */
export async function verifyPassword(
  context: CommandContext,
  password: string,
): Promise<LockResult> {
  const { crypto, keychain, logger } = context.services;
  try {
    // The attempt is counted after the read, so that a keychain failure counts nothing, and before
    // the comparison, so that ending the process cannot avoid the count.
    const record = await loadPasswordRecord(keychain);
    const isAttemptAllowed = await runWrite(context, ['lock'], startAttempt);
    if (!isAttemptAllowed) {
      return 'blocked';
    }
    if (!(await isPasswordCorrect(crypto, password, record))) {
      return 'incorrectPassword';
    }
    await runWrite(context, ['lock'], resetAttempts);
    return 'success';
  } catch (error) {
    logger.logError('verifyPassword', error);
    return 'checkFailed';
  }
}
