import { encryptPayload } from '../../features/backup/backupFile';
import { writePayload } from '../../features/backup/writePayload';
import { findProfile } from '../../features/profile/profileRepository';
import { updateSettings } from '../../features/settings/settingsRepository';
import type { ProgressListener } from '../../shared/async/progress';
import type { SaveResult } from '../../shared/platform/FileDialogs';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { runBestEffort } from '../runBestEffort';
import { runWrite } from '../runWrite';

export async function createBackup(
  context: CommandContext,
  passphrase: string,
  onProgress: ProgressListener,
): Promise<SaveResult> {
  const { database, services } = context;
  const { nowMs: createdAt, today } = readCurrentTime(services.clock);
  const photoFileName = findProfile(database)?.photoFileName;
  // The manifest rejects an empty `photoJpegBase64`, so an empty file becomes `null`.
  const photoJpegBase64 =
    (photoFileName && (await services.fileStore.readPhoto(photoFileName))) || null;
  const payload = await writePayload(database, { createdAt, photoJpegBase64 }, onProgress);

  const result = await services.fileDialogs.saveFile({
    fileName: `Doselight-${today}.doselight`,
    mimeType: 'application/octet-stream',
    bytes: await encryptPayload(services.crypto, payload, passphrase),
  });
  if (result === 'saved') {
    // The file is saved whether or not its date can be recorded.
    await runBestEffort(context, 'saveLastBackupAt', () =>
      runWrite(context, ['settings'], () => updateSettings(database, { lastBackupAt: createdAt })),
    );
  }
  return result;
}
