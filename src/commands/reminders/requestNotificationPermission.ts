import { invalidateScope } from '../../shared/database/queryCache';
import type { ReminderPermissionStatus } from '../../shared/platform/ReminderPermissions';
import type { CommandContext } from '../CommandContext';
import { syncNotifications } from './syncNotifications';

/** Shows the system prompt, and returns the permissions that result from its answer. */
export async function requestNotificationPermission(
  context: CommandContext,
): Promise<ReminderPermissionStatus> {
  const { flagStore, reminderPermissions } = context.services;
  await reminderPermissions.requestNotificationPermission();
  await syncNotifications(context);
  // Android reports a permission that was never requested as denied.
  await flagStore.setFlag('hasRequestedNotificationPermission');
  await invalidateScope(context.queryClient, 'settings');
  return reminderPermissions.getStatus();
}
