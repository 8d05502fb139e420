import type { LockResult } from '../../features/lock/lockState';
import { createPasswordRecord, storePasswordRecord } from '../../features/lock/passwordRecord';
import type { CommandContext } from '../CommandContext';
import { verifyPassword } from './verifyPassword';

export async function changePassword(
  context: CommandContext,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<LockResult> {
  const { crypto, keychain } = context.services;
  const result = await verifyPassword(context, currentPassword);
  if (result === 'success') {
    await storePasswordRecord(keychain, await createPasswordRecord(crypto, newPassword));
  }
  return result;
}
