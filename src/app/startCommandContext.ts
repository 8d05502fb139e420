import { type CommandContext, createCommandContext } from '../commands/CommandContext';
import { setDatabaseStatus } from '../commands/database/databaseStatusSlice';
import { handleDamage, openDatabase } from '../commands/database/openDatabase';
import { resumePendingErase } from '../commands/erase/eraseAllData';
import { deleteUnusedFiles } from '../commands/files/deleteUnusedFiles';
import { deleteUnusedSecrets } from '../commands/lock/deleteUnusedSecrets';
import { startLockTimer } from '../commands/lock/startLockTimer';
import type { ProgressListener } from '../shared/async/progress';
import { createAppDatabase } from '../shared/database/AppDatabase';
import type { PlatformServices } from '../shared/platform/PlatformServices';

/** Opens the database, then completes the work that the previous process left unfinished. */
export async function startCommandContext(
  services: PlatformServices,
  onMigrationProgress: ProgressListener,
): Promise<CommandContext> {
  const database = createAppDatabase(services.databaseDriver, () => {
    // `handleDamage` is deferred, since the failing statement can be in a transaction or a render.
    void Promise.resolve(context).then(handleDamage);
  });
  const context: CommandContext = createCommandContext(services, database);

  const isReadable = await openDatabase(context, onMigrationProgress);
  if (isReadable) {
    await resumePendingErase(context);
    // Not awaited, so that they delay neither the first screen nor a notification action.
    void deleteUnusedFiles(context);
    void deleteUnusedSecrets(context);
  } else {
    context.store.dispatch(setDatabaseStatus('damaged'));
  }
  startLockTimer(context);
  return context;
}
