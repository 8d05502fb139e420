import { type CommandContext, createCommandContext } from '../commands/CommandContext';
import { resumePendingErase } from '../commands/erase/eraseAllData';
import { finishPasswordChange } from '../commands/lock/changePassword';
import { deleteUnusedSecrets } from '../commands/lock/deleteUnusedSecrets';
import { startLockTimer } from '../commands/lock/startLockTimer';
import type { PlatformServices } from '../shared/platform/PlatformServices';

/** Opens the database, then completes the work that the previous process left unfinished. */
export async function startCommandContext(services: PlatformServices): Promise<CommandContext> {
  const context = await createCommandContext(services);
  // An unreadable flag must not stop the reminders. The next launch reads it again.
  await resumePendingErase(context).catch((error: unknown) =>
    services.logger.logError('resumePendingErase', error),
  );
  await finishPasswordChange(context);
  // Not awaited, so that a slow keychain delays neither the launch nor a notification action.
  void deleteUnusedSecrets(context);
  startLockTimer(context);
  return context;
}
