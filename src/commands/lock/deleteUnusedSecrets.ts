import { getLockState } from '../../features/lock/lockState';
import type { CommandContext } from '../CommandContext';
import { runBestEffort } from '../runBestEffort';

/**
 * Deletes the keychain items that the lock mode does not use. Never rejects: it runs again at each
 * launch, which also removes the items that outlive an uninstall on iOS.
 */
export function deleteUnusedSecrets(context: CommandContext): Promise<void> {
  const { biometrics, keychain } = context.services;
  return runBestEffort(context, 'deleteUnusedSecrets', async () => {
    const { lockMode } = getLockState(context.database);
    if (lockMode === 'off') {
      await Promise.all([keychain.deletePasswordRecord(), biometrics.deleteToken()]);
    } else if (lockMode === 'password') {
      await biometrics.deleteToken();
    }
  });
}
