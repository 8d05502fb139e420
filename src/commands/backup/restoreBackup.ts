import { copyDoseActions } from '../../features/backup/copyDoseActions';
import { estimateBackupInstant } from '../../features/backup/estimateBackupInstant';
import type { Backup } from '../../features/backup/parsePayload';
import { writeBackupRows } from '../../features/backup/writeBackupRows';
import type { DoseEvent } from '../../features/doses/doseEvent';
import { listDoseEvents } from '../../features/doses/doseEventRepository';
import { getFirstChangeableDate } from '../../features/doses/doseStatus';
import { advanceRestoredEvents } from '../../features/doses/scheduling/doseRefresh';
import { resetRestoredSupplies } from '../../features/doses/supply/supplyCounts';
import { getLockState, updateLockState } from '../../features/lock/lockState';
import type { DraftPhoto } from '../../features/profile/profileDraft';
import { findProfile } from '../../features/profile/profileRepository';
import { getSettings, updateSettings } from '../../features/settings/settingsRepository';
import type { ProgressListener } from '../../shared/async/progress';
import { isDamageError } from '../../shared/database/databaseErrors';
import { invalidateAllScopes } from '../../shared/database/queryCache';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { setDatabaseStatus } from '../database/databaseStatusSlice';
import { refreshDoseEvents } from '../doses/refreshDoseEvents';
import { replacePhoto } from '../files/replacePhoto';
import { requestNotificationPermission } from '../reminders/requestNotificationPermission';
import { runBestEffort } from '../runBestEffort';

/** The events that a notification action can change. Returns none if damage makes them unreadable. */
function listChangeableEvents({ database, services, store }: CommandContext): DoseEvent[] {
  const { today } = readCurrentTime(services.clock);
  try {
    return listDoseEvents(database, { startDate: getFirstChangeableDate(today), endDate: today });
  } catch (error) {
    const isDamaged = isDamageError(error) || store.getState().databaseStatus.status !== 'intact';
    if (isDamaged) {
      return [];
    }
    throw error;
  }
}

/** Adds to `newDatabase` what a backup does not hold. */
function addDeviceState(
  oldDatabase: Database,
  newDatabase: Database,
  backup: Backup,
  photoFileName: string | null,
): void {
  updateLockState(newDatabase, getLockState(oldDatabase));
  newDatabase.execute('UPDATE profile SET photoFileName = ?', [photoFileName]);
  updateSettings(newDatabase, {
    lastBackupAt: backup.createdAt,
    // A restore must not expose names that this phone keeps out of its notifications.
    hidesMedicineNames:
      getSettings(oldDatabase).hidesMedicineNames || getSettings(newDatabase).hidesMedicineNames,
  });
}

/** Replaces all data except the lock. If it rejects, the previous rows and photo are unchanged. */
export async function restoreBackup(
  context: CommandContext,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, queryClient, services, store } = context;
  const isFirstLaunch = findProfile(database) === null;
  const initialEvents = listChangeableEvents(context);
  const photo: DraftPhoto | null =
    backup.photoJpegBase64 === null ? null : { kind: 'picked', jpegBase64: backup.photoJpegBase64 };

  await replacePhoto(context, photo, photoFileName =>
    database.replaceFile({
      prepareFile: newDatabase =>
        writeBackupRows(newDatabase, backup, readCurrentTime(services.clock), onProgress),
      completeFile(newDatabase) {
        const time = readCurrentTime(services.clock);
        addDeviceState(database, newDatabase, backup, photoFileName);
        const savedAt = estimateBackupInstant(newDatabase, backup.createdAt, time.nowMs);
        advanceRestoredEvents(newDatabase, savedAt, time);
        resetRestoredSupplies(newDatabase, savedAt, time);
        copyDoseActions(newDatabase, initialEvents, listChangeableEvents(context), time);
      },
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
