import { decryptPayload, readFormatVersion } from '../../features/backup/backupFile';
import { InvalidPayloadError } from '../../features/backup/formats/parseRow';
import { type Backup, parsePayload } from '../../features/backup/parsePayload';
import type { ProgressListener } from '../../shared/async/progress';
import type { FileContents } from '../../shared/platform/FileDialogs';
import type { CommandContext } from '../CommandContext';

type DecryptResult =
  { status: 'decrypted'; backup: Backup } | { status: 'wrongPassphrase' | 'damaged' };

/** Decrypts and validates a file from `pickBackupFile`. Changes nothing. */
export async function decryptBackup(
  { services }: CommandContext,
  file: FileContents,
  passphrase: string,
  onProgress: ProgressListener,
): Promise<DecryptResult> {
  const payload = await decryptPayload(services.crypto, file.bytes, passphrase);
  if (payload === null) {
    return { status: 'wrongPassphrase' };
  }
  try {
    const backup = await parsePayload(services, payload, readFormatVersion(file.bytes), onProgress);
    return { status: 'decrypted', backup };
  } catch (error) {
    if (!(error instanceof InvalidPayloadError)) {
      throw error;
    }
    services.logger.logError('parsePayload', error);
    return { status: 'damaged' };
  }
}
