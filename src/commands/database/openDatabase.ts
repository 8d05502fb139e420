import noop from 'lodash/noop';

import { getLockState } from '../../features/lock/lockState';
import { findProfile } from '../../features/profile/profileRepository';
import { getSettings } from '../../features/settings/settingsRepository';
import type { ProgressListener } from '../../shared/async/progress';
import { isDamageError } from '../../shared/database/databaseErrors';
import { migrateDatabase } from '../../shared/database/migrations/migrateDatabase';
import { invalidateAllScopes } from '../../shared/database/queryCache';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { resumePendingErase } from '../erase/eraseAllData';
import { runBestEffort } from '../runBestEffort';
import { setDatabaseStatus } from './databaseStatusSlice';
import { openRecoveryFile } from './openRecoveryFile';

/** Neither the lock nor the recovery screen can render without these rows. */
function assertEssentialRowsReadable(database: Database): void {
  getLockState(database);
  getSettings(database);
  findProfile(database);
}

/** Opens and migrates the current file. Returns false if damage requires the recovery file instead. */
export async function openDatabase(
  context: CommandContext,
  onMigrationProgress: ProgressListener = noop,
): Promise<boolean> {
  const { clock, logger } = context.services;
  try {
    await context.database.openCurrentFile(async connection => {
      await migrateDatabase(connection, readCurrentTime(clock), onMigrationProgress);
      assertEssentialRowsReadable(connection);
    });
    return true;
  } catch (error) {
    if (!isDamageError(error)) {
      throw error;
    }
    logger.logError('openDatabase', error);
    await openRecoveryFile(context);
    return false;
  }
}

/** Shows the recovery screen after a statement has failed with `isDamageError`. Never rejects. */
export async function handleDamage(context: CommandContext): Promise<void> {
  const { queryClient, store } = context;
  if (store.getState().databaseStatus.status !== 'intact') {
    return;
  }
  store.dispatch(setDatabaseStatus('checking'));
  await runBestEffort(context, 'handleDamage', () => openDatabase(context));
  await invalidateAllScopes(queryClient);
  store.dispatch(setDatabaseStatus('damaged'));
}

/** Closes the recovery screen until the next `handleDamage`. Returns whether the file opened. */
export async function reopenDatabase(context: CommandContext): Promise<boolean> {
  const isReadable = await openDatabase(context);
  if (isReadable) {
    await resumePendingErase(context);
    await invalidateAllScopes(context.queryClient);
    context.store.dispatch(setDatabaseStatus('intact'));
  }
  return isReadable;
}
