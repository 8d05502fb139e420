import type { ReminderPermissionStatus } from '../../shared/platform/permissions';
import type { ReminderStatus } from './reminderStatusSlice';

/** `degraded` notifications are allowed, but may arrive late or be incomplete. */
export type ReminderState = 'on' | 'degraded' | 'off';

export function isDeliveryAllowed({
  areNotificationsAllowed,
  isChannelAllowed,
}: ReminderPermissionStatus): boolean {
  return areNotificationsAllowed && isChannelAllowed !== false;
}

/** Returns `null` until the first sync has reported. */
export function getReminderState({
  permissions,
  hasSyncFailed,
}: ReminderStatus): ReminderState | null {
  if (permissions !== null && !isDeliveryAllowed(permissions)) {
    return 'off';
  }
  if (hasSyncFailed || permissions?.areExactAlarmsAllowed === false) {
    return 'degraded';
  }
  return permissions === null ? null : 'on';
}
