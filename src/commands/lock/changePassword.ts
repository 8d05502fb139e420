import type { LockResult } from '../../features/lock/lockState';
import { getLockState } from '../../features/lock/lockStateRepository';
import {
  createPasswordRecord,
  loadPasswordRecord,
  type PasswordRecord,
  storePasswordRecord,
} from '../../features/lock/passwordRecord';
import type { PlatformServices } from '../../shared/platform/PlatformServices';
import type { CommandContext } from '../CommandContext';
import { saveLockState } from './saveLockState';
import { verifyPassword } from './verifyPassword';

async function tryStoreRecord(
  { keychain, logger }: PlatformServices,
  record: PasswordRecord,
): Promise<boolean> {
  try {
    await storePasswordRecord(keychain, record);
    return true;
  } catch (error) {
    logger.logError('storePasswordRecord', error);
    return false;
  }
}

/**
 * Turns the lock off if a password change left the keychain without a record, since no password
 * could open it. A record that is missing for any other reason leaves the app locked. Never
 * rejects: it runs again at each launch.
 */
export async function finishPasswordChange(context: CommandContext): Promise<void> {
  const { keychain, logger } = context.services;
  try {
    const { lockMode, passwordChangeStartedAt } = getLockState(context.database);
    if (passwordChangeStartedAt !== null) {
      const hasRecord = (await keychain.readPasswordRecord()) !== null;
      await saveLockState(context, {
        lockMode: hasRecord ? lockMode : 'off',
        passwordChangeStartedAt: null,
      });
    }
  } catch (error) {
    logger.logError('finishPasswordChange', error);
  }
}

export async function changePassword(
  context: CommandContext,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<LockResult> {
  const { database, services } = context;
  const result = await verifyPassword(context, currentPassword);
  if (result !== 'success') {
    return result;
  }
  const previousRecord = await loadPasswordRecord(services.keychain);
  const newRecord = await createPasswordRecord(services.crypto, newPassword);

  // iOS deletes the previous record before it adds the new one, and can fail in between.
  await saveLockState(context, { passwordChangeStartedAt: services.clock.getNowMs() });
  const isStored = await tryStoreRecord(services, newRecord);
  if (!isStored) {
    await tryStoreRecord(services, previousRecord);
  }
  await finishPasswordChange(context);

  if (isStored) {
    return 'success';
  }
  return getLockState(database).lockMode === 'off' ? 'passwordLost' : 'saveFailed';
}
