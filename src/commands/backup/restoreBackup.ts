import attempt from 'lodash/attempt';
import { v4 as createUuid } from 'uuid';

import type { Backup } from '../../features/backup/parsePayload';
import {
  createStagingTables,
  dropStagingTables,
  replaceWithStagedRows,
  stageBatch,
} from '../../features/backup/stagingTables';
import { advanceDoseEvents } from '../../features/doses/scheduling/doseRefresh';
import { type ProgressListener, reportProgress } from '../../features/export/progress';
import { findProfile } from '../../features/profile/profileRepository';
import { updateSettings } from '../../features/settings/settingsRepository';
import { QUERY_SCOPES } from '../../shared/database/queryCache';
import type { FileStore } from '../../shared/platform/FileStore';
import type { CommandContext } from '../CommandContext';
import { deleteUnusedFiles } from '../export/deleteUnusedFiles';
import { requestNotificationPermission } from '../reminders/requestNotificationPermission';
import { runWrite } from '../runWrite';

/** The rest is the final transaction, which cannot report progress. */
const STAGING_PROGRESS_SHARE = 0.8;

/** Returns the file name. A new one keeps the current photo intact until the rows are committed. */
async function writeNewPhoto(fileStore: FileStore, jpegBase64: string): Promise<string> {
  const fileName = `${createUuid()}.jpg`;
  await fileStore.writePhoto(fileName, jpegBase64);
  return fileName;
}

async function replaceData(
  context: CommandContext,
  { batches, createdAt, photoJpegBase64 }: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, services } = context;
  createStagingTables(database);
  for (const [index, batch] of batches.entries()) {
    stageBatch(database, batch);
    await reportProgress(onProgress, (STAGING_PROGRESS_SHARE * (index + 1)) / batches.length);
  }
  const photoFileName =
    photoJpegBase64 && (await writeNewPhoto(services.fileStore, photoJpegBase64));

  await runWrite(context, QUERY_SCOPES, (_, time) => {
    replaceWithStagedRows(database);
    database.execute('UPDATE profile SET photoFileName = ?', [photoFileName]);
    updateSettings(database, { lastBackupAt: createdAt });
    advanceDoseEvents(database, time);
  });
}

/** Replaces all data except the lock. If it rejects, the previous rows and photo are unchanged. */
export async function restoreBackup(
  context: CommandContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, services } = context;
  const isFirstLaunch = findProfile(database) === null;
  try {
    await replaceData(context, backup, onProgress);
  } finally {
    // A failure here only retains memory, and must not report a committed restore as failed.
    attempt(dropStagingTables, database);
    await deleteUnusedFiles(services, database);
  }
  if (isFirstLaunch) {
    await requestNotificationPermission(context).catch((error: unknown) =>
      services.logger.logError('requestNotificationPermission', error),
    );
  }
}
