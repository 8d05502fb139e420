import {
  findHeaderProblem,
  type HeaderProblem,
  MAX_BACKUP_BYTE_COUNT,
} from '../../features/backup/backupFile';
import type { OpenResult } from '../../shared/platform/FileDialogs';
import type { CommandContext } from '../CommandContext';

export type BackupFileProblem = HeaderProblem | 'tooLarge';

/** Shows the open dialog, and refuses an unusable file before the passphrase is asked for. */
export async function pickBackupFile({
  services,
}: CommandContext): Promise<OpenResult | { status: HeaderProblem }> {
  const result = await services.fileDialogs.openFile(MAX_BACKUP_BYTE_COUNT);
  const problem = result.status === 'opened' ? findHeaderProblem(result.file.bytes) : null;
  return problem === null ? result : { status: problem };
}
