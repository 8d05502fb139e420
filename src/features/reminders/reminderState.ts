import type { ReminderStatus } from './reminderStatusSlice';

/** `degraded` notifications are allowed, but may arrive late or be incomplete. */
export type ReminderState = 'on' | 'degraded' | 'off';

/** Returns `null` until the first sync has reported. */
export function getReminderState({
  permissions,
  hasSyncFailed,
}: ReminderStatus): ReminderState | null {
  if (permissions?.areNotificationsAllowed === false || permissions?.isChannelAllowed === false) {
    return 'off';
  }
  if (hasSyncFailed || permissions?.areExactAlarmsAllowed === false) {
    return 'degraded';
  }
  return permissions === null ? null : 'on';
}
