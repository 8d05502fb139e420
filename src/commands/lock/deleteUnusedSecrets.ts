import { getLockState } from '../../features/lock/lockStateRepository';
import type { CommandContext } from '../CommandContext';

/**
 * Deletes the keychain items that the lock mode does not use. Never rejects: it runs again at each
 * launch, which also removes the items that outlive an uninstall on iOS.
 */
export async function deleteUnusedSecrets({ database, services }: CommandContext): Promise<void> {
  const { biometrics, keychain, logger } = services;
  try {
    const { lockMode } = getLockState(database);
    if (lockMode === 'off') {
      await Promise.all([keychain.deletePasswordRecord(), biometrics.deleteToken()]);
    } else if (lockMode === 'password') {
      await biometrics.deleteToken();
    }
  } catch (error) {
    logger.logError('deleteUnusedSecrets', error);
  }
}
