import type { Backup } from '../../features/backup/parsePayload';
import { writeBackupRows } from '../../features/backup/writeBackupRows';
import { advanceRestoredEvents } from '../../features/doses/scheduling/doseRefresh';
import { getLockState, updateLockState } from '../../features/lock/lockStateRepository';
import type { DraftPhoto } from '../../features/profile/profileDraft';
import { findProfile } from '../../features/profile/profileRepository';
import { getSettings, updateSettings } from '../../features/settings/settingsRepository';
import type { ProgressListener } from '../../shared/async/progress';
import { invalidateAllScopes } from '../../shared/database/queryCache';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { setDatabaseStatus } from '../database/databaseStatusSlice';
import { refreshDoseEvents } from '../doses/refreshDoseEvents';
import { replacePhoto } from '../files/replacePhoto';
import { requestNotificationPermission } from '../reminders/requestNotificationPermission';
import { runBestEffort } from '../runBestEffort';

/** Adds to `newDatabase` what a backup does not hold. `context.database` is still the old file. */
function completeRestore(
  { database, services }: CommandContext,
  newDatabase: Database,
  backup: Backup,
  photoFileName: string | null,
): void {
  updateLockState(newDatabase, getLockState(database));
  newDatabase.execute('UPDATE profile SET photoFileName = ?', [photoFileName]);
  updateSettings(newDatabase, {
    lastBackupAt: backup.createdAt,
    // A restore must not expose names that this phone keeps out of its notifications.
    hidesMedicineNames:
      getSettings(database).hidesMedicineNames || getSettings(newDatabase).hidesMedicineNames,
  });
  advanceRestoredEvents(newDatabase, backup.createdAt, readCurrentTime(services.clock));
}

/** Replaces all data except the lock. If it rejects, the previous rows and photo are unchanged. */
export async function restoreBackup(
  context: CommandContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, queryClient, services, store } = context;
  const isFirstLaunch = findProfile(database) === null;
  const photo: DraftPhoto | null =
    backup.photoJpegBase64 === null ? null : { kind: 'picked', jpegBase64: backup.photoJpegBase64 };

  await replacePhoto(context, photo, photoFileName =>
    database.replaceFile({
      prepareFile: newDatabase =>
        writeBackupRows(newDatabase, backup, readCurrentTime(services.clock), onProgress),
      completeFile: newDatabase => completeRestore(context, newDatabase, backup, photoFileName),
    }),
  );
  await invalidateAllScopes(queryClient);
  store.dispatch(setDatabaseStatus('intact'));
  await refreshDoseEvents(context);
  if (isFirstLaunch) {
    await runBestEffort(context, 'requestNotificationPermission', () =>
      requestNotificationPermission(context),
    );
  }
}
