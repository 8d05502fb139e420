import { invalidateScope } from '../../shared/database/queryCache';
import type { ReminderPermissionStatus } from '../../shared/platform/permissions';
import type { CommandContext } from '../CommandContext';
import { runBestEffort } from '../runBestEffort';
import { syncNotifications } from './syncNotifications';

/** Shows the system prompt. Returns the permissions as last read by a sync; `null` if none has. */
export async function requestNotificationPermission(
  context: CommandContext,
): Promise<ReminderPermissionStatus | null> {
  const { flagStore, reminderPermissions } = context.services;
  await reminderPermissions.requestNotificationPermission();
  await syncNotifications(context);
  // Android reports a permission that was never requested as denied.
  await runBestEffort(context, 'setPermissionFlag', () =>
    flagStore.setFlag('hasRequestedNotificationPermission'),
  );
  await invalidateScope(context.queryClient, 'settings');
  return context.store.getState().reminderStatus.permissions;
}
