import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { SystemSettings, SystemSettingsPage } from '../../shared/platform/permissions';
import { INSISTENT_CHANNEL_ID, STANDARD_CHANNEL_ID } from './notificationContent';

async function openAndroidPage(page: SystemSettingsPage): Promise<void> {
  switch (page) {
    case 'app':
      return Linking.openSettings();
    case 'dateAndTime':
      return Linking.sendIntent('android.settings.DATE_SETTINGS');
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'notificationChannel':
      return notifee.openNotificationSettings(STANDARD_CHANNEL_ID);
    case 'insistentChannel':
      return notifee.openNotificationSettings(INSISTENT_CHANNEL_ID);
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'batteryOptimization':
      return notifee.openBatteryOptimizationSettings();
  }
}

export const systemSettings: SystemSettings = {
  // Notifee's settings functions do nothing on iOS.
  openPage: page => (Platform.OS === 'android' ? openAndroidPage(page) : Linking.openSettings()),
};
