import { confirmAuthentication } from '../../features/lock/authenticationSlice';
import {
  getLockState,
  type LockMode,
  type LockResult,
  updateLockState,
} from '../../features/lock/lockState';
import { createPasswordRecord, storePasswordRecord } from '../../features/lock/passwordRecord';
import { readLocalization, updateSettings } from '../../features/settings/settingsRepository';
import type { CommandContext } from '../CommandContext';
import { runScheduleWrite } from '../runWrite';
import { deleteUnusedSecrets } from './deleteUnusedSecrets';
import { saveLockState } from './saveLockState';
import { verifyPassword } from './verifyPassword';

interface LockOptions {
  lockMode: Exclude<LockMode, 'off'>;
  password: string;
  hidesMedicineNames: boolean;
}

/** Returns whether the token was created. Android shows the biometric prompt for it. */
async function createBiometricToken({ database, services }: CommandContext): Promise<boolean> {
  const { t } = readLocalization(database, services.locale);
  const result = await services.biometrics.createToken({
    title: t('lock:biometrics.enablePrompt'),
    cancelLabel: t('common:cancel'),
  });
  return result === 'success';
}

/** Returns the mode that took effect: `password` if the biometric token could not be created. */
export async function enableLock(
  context: CommandContext,
  { lockMode: requestedMode, password, hidesMedicineNames }: LockOptions,
): Promise<LockMode> {
  const { crypto, keychain } = context.services;
  const currentMode = getLockState(context.database).lockMode;
  if (currentMode !== 'off') {
    throw new Error(`enableLock requires the stored lockMode off, received ${currentMode}`);
  }

  await storePasswordRecord(keychain, await createPasswordRecord(crypto, password));
  const hasToken = requestedMode === 'biometric' && (await createBiometricToken(context));
  const lockMode = hasToken ? 'biometric' : 'password';

  context.store.dispatch(confirmAuthentication());
  await runScheduleWrite(
    context,
    database => {
      updateLockState(database, { lockMode });
      updateSettings(database, { hidesMedicineNames });
    },
    ['lock', 'settings'],
  );
  return lockMode;
}

/** Changes the mode of a lock that is on. */
export async function changeLockMode(
  context: CommandContext,
  lockMode: LockMode,
  currentPassword: string,
): Promise<LockResult> {
  const result = await verifyPassword(context, currentPassword);
  if (result !== 'success') {
    return result;
  }
  if (lockMode === 'biometric' && !(await createBiometricToken(context))) {
    return 'biometricsFailed';
  }
  // The mode is saved first, so that an interruption cannot leave the lock on without a password.
  await saveLockState(context, { lockMode });
  await deleteUnusedSecrets(context);
  return 'success';
}
