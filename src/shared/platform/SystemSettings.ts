export type SystemSettingsPage =
  | 'app'
  | 'notifications'
  | 'notificationChannel'
  | 'exactAlarms'
  | 'batteryOptimization'
  | 'dateAndTime';

export interface SystemSettings {
  /** iOS opens the app's own page for every value. */
  openPage(page: SystemSettingsPage): Promise<void>;
}
