import { clearHighlight } from '../../features/doses/highlightSlice';
import { resetDatabase } from '../../shared/database/openDatabase';
import { invalidateScope, QUERY_SCOPES } from '../../shared/database/queryCache';
import { FLAG_NAMES, type FlagStore } from '../../shared/platform/FlagStore';
import type { CommandContext } from '../CommandContext';
import { deleteUnusedSecrets } from '../lock/deleteUnusedSecrets';
import { setEraseStatus } from './eraseStatusSlice';

/** Clears `isErasePending` last, since that marks the erase as complete. */
async function clearFlags(flagStore: FlagStore): Promise<void> {
  const otherNames = FLAG_NAMES.filter(name => name !== 'isErasePending');
  await Promise.all(otherNames.map(name => flagStore.clearFlag(name)));
  await flagStore.clearFlag('isErasePending');
}

/** Every step is idempotent, so an interrupted erase starts again from the first. */
async function runEraseSteps(context: CommandContext): Promise<void> {
  const { database, notificationSync, queryClient, services, store } = context;

  resetDatabase(database);
  // A sync in progress still applies its plan of the old rows. Later syncs plan nothing.
  await notificationSync.queue;
  await services.reminderScheduler.cancelAll();
  await deleteUnusedSecrets(context);
  await services.fileStore.deletePhotosExcept(null);
  await services.fileStore.deleteTemporaryFiles();

  store.dispatch(clearHighlight());
  await Promise.all(QUERY_SCOPES.map(scope => invalidateScope(queryClient, scope)));
  await clearFlags(services.flagStore);
}

/** Call it only while `isErasePending` is set. Never rejects: the erase status reports a failure. */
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
  await context.services.flagStore.setFlag('isErasePending');
  await completeErase(context);
}

/** Completes an erase that an earlier process left unfinished. */
export async function resumePendingErase(context: CommandContext): Promise<void> {
  if (await context.services.flagStore.getFlag('isErasePending')) {
    await completeErase(context);
  }
}
