/** A `null` field has no equivalent on the platform. */
export interface ReminderPermissionStatus {
  /** False before the first request, too. */
  areNotificationsAllowed: boolean;
  isChannelAllowed: boolean | null;
  /** While this is false, insistent notifications use the standard channel. */
  isInsistentChannelAllowed: boolean | null;
  areExactAlarmsAllowed: boolean | null;
  isBatteryOptimized: boolean | null;
}

export interface ReminderPermissions {
  getStatus(): Promise<ReminderPermissionStatus>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestNotificationPermission(): Promise<void>;
}

export type SystemSettingsPage =
  | 'app'
  | 'notifications'
  | 'notificationChannel'
  | 'insistentChannel'
  | 'exactAlarms'
  | 'batteryOptimization'
  | 'dateAndTime';

export interface SystemSettings {
  /** iOS opens the app's own page for every value. */
  openPage(page: SystemSettingsPage): Promise<void>;
}
