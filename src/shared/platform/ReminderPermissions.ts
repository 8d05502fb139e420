/** A `null` field has no equivalent on the platform. */
export interface ReminderPermissionStatus {
  /** False before the first request, too. */
  areNotificationsAllowed: boolean;
  isChannelAllowed: boolean | null;
  areExactAlarmsAllowed: boolean | null;
  isBatteryOptimized: boolean | null;
}

export interface ReminderPermissions {
  getStatus(): Promise<ReminderPermissionStatus>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestNotificationPermission(): Promise<void>;
}
