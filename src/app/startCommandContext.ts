import { type CommandContext, createCommandContext } from '../commands/CommandContext';
import { resumePendingErase } from '../commands/erase/eraseAllData';
import { deleteUnusedFiles } from '../commands/files/deleteUnusedFiles';
import { deleteUnusedSecrets } from '../commands/lock/deleteUnusedSecrets';
import { startLockTimer } from '../commands/lock/startLockTimer';
import type { PlatformServices } from '../shared/platform/PlatformServices';

/** Opens the database, then completes the work that the previous process left unfinished. */
export async function startCommandContext(services: PlatformServices): Promise<CommandContext> {
  const context = await createCommandContext(services);
  await resumePendingErase(context);
  // Not awaited, so that they delay neither the first screen nor a notification action.
  void deleteUnusedFiles(context);
  void deleteUnusedSecrets(context);
  startLockTimer(context);
  return context;
}
