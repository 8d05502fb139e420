import type { Backup } from '../../features/backup/parsePayload';
import {
  createStagingTables,
  dropStagingTables,
  replaceWithStagedRows,
  stageBatch,
} from '../../features/backup/stagingTables';
import { advanceDoseEvents } from '../../features/doses/scheduling/doseRefresh';
import { type ProgressListener, reportProgress } from '../../features/export/progress';
import type { DraftPhoto } from '../../features/profile/profileDraft';
import { findProfile } from '../../features/profile/profileRepository';
import { getSettings, updateSettings } from '../../features/settings/settingsRepository';
import { QUERY_SCOPES } from '../../shared/database/queryCache';
import type { CommandContext } from '../CommandContext';
import { replacePhoto } from '../files/replacePhoto';
import { requestNotificationPermission } from '../reminders/requestNotificationPermission';
import { runBestEffort } from '../runBestEffort';
import { runWrite } from '../runWrite';

/** The rest is the final transaction, which cannot report progress. */
const STAGING_PROGRESS_SHARE = 0.8;

async function replaceData(
  context: CommandContext,
  { batches, createdAt, photoJpegBase64 }: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { database } = context;
  createStagingTables(database);
  for (const [index, batch] of batches.entries()) {
    stageBatch(database, batch);
    await reportProgress(onProgress, (STAGING_PROGRESS_SHARE * (index + 1)) / batches.length);
  }

  const photo: DraftPhoto | null =
    photoJpegBase64 === null ? null : { kind: 'picked', jpegBase64: photoJpegBase64 };
  await replacePhoto(context, photo, photoFileName =>
    runWrite(context, QUERY_SCOPES, (_, time) => {
      const wasHidingNames = getSettings(database).hidesMedicineNames;
      replaceWithStagedRows(database);
      database.execute('UPDATE profile SET photoFileName = ?', [photoFileName]);
      updateSettings(database, {
        lastBackupAt: createdAt,
        // A restore must not expose names that this phone keeps out of its notifications.
        hidesMedicineNames: wasHidingNames || getSettings(database).hidesMedicineNames,
      });
      advanceDoseEvents(database, time);
    }),
  );
}

/** Replaces all data except the lock. If it rejects, the previous rows and photo are unchanged. */
export async function restoreBackup(
  context: CommandContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { database } = context;
  const isFirstLaunch = findProfile(database) === null;
  try {
    await replaceData(context, backup, onProgress);
  } finally {
    // A failure here only retains memory, and must not report a committed restore as failed.
    await runBestEffort(context, 'dropStagingTables', () => dropStagingTables(database));
  }
  if (isFirstLaunch) {
    await runBestEffort(context, 'requestNotificationPermission', () =>
      requestNotificationPermission(context),
    );
  }
}
