import noop from 'lodash/noop';

import { clearHighlight } from '../../features/doses/highlightSlice';
import { getLockState, updateLockState } from '../../features/lock/lockState';
import { migrateDatabase } from '../../shared/database/migrations/migrateDatabase';
import { invalidateAllScopes } from '../../shared/database/queryCache';
import { FLAG_NAMES } from '../../shared/platform/stores';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { setDatabaseStatus } from '../database/databaseStatusSlice';
import { deleteUnusedSecrets } from '../lock/deleteUnusedSecrets';
import { saveLockState } from '../lock/saveLockState';
import { setEraseStatus } from './eraseStatusSlice';

// `eraseStartedAt` is stored in the database, so no launch can accept new data without reading it.

/** Every step is idempotent, so an interrupted erase starts again from the first. */
async function runEraseSteps(context: CommandContext): Promise<void> {
  const { database, notificationSync, queryClient, services, store } = context;

  await database.deleteUnusedFiles();
  // A sync in progress still applies its plan of the old rows. Later syncs plan nothing.
  await notificationSync.queue;
  await services.reminderScheduler.cancelAll();
  await deleteUnusedSecrets(context);
  await services.fileStore.deletePhotosExcept(null);
  await services.fileStore.deleteTemporaryFiles();
  await Promise.all(FLAG_NAMES.map(name => services.flagStore.clearFlag(name)));

  store.dispatch(clearHighlight());
  await invalidateAllScopes(queryClient);
  store.dispatch(setDatabaseStatus('intact'));
  await saveLockState(context, { eraseStartedAt: null });
}

/** Call it only while `eraseStartedAt` is set. Never rejects: the erase status reports a failure. */
export async function completeErase(context: CommandContext): Promise<void> {
  const { services, store } = context;
  store.dispatch(setEraseStatus('running'));
  try {
    await runEraseSteps(context);
    store.dispatch(setEraseStatus('idle'));
  } catch (error) {
    services.logger.logError('completeErase', error);
    store.dispatch(setEraseStatus('failed'));
  }
}

/** Returns the app to its first launch. Rejects only if the erase could not start. */
export async function eraseAllData(context: CommandContext): Promise<void> {
  const time = readCurrentTime(context.services.clock);
  // No query is read again yet, so that the progress screen keeps its language and theme.
  await context.database.replaceFile({
    prepareFile: newDatabase => migrateDatabase(newDatabase, time, noop),
    completeFile: newDatabase => updateLockState(newDatabase, { eraseStartedAt: time.nowMs }),
  });
  await completeErase(context);
}

/** Repeats an erase that an earlier process left unfinished. */
export async function resumePendingErase(context: CommandContext): Promise<void> {
  if (getLockState(context.database).eraseStartedAt !== null) {
    await eraseAllData(context);
  }
}
