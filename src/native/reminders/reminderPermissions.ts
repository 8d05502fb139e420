import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ReminderPermissions } from '../../shared/platform/permissions';
import { INSISTENT_CHANNEL_ID, STANDARD_CHANNEL_ID } from './notificationContent';

interface SchedulingPermissions {
  areNotificationsAllowed: boolean;
  /** True where exact alarms need no permission. */
  areExactAlarmsAllowed: boolean;
}

export async function getSchedulingPermissions(): Promise<SchedulingPermissions> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    areNotificationsAllowed: authorizationStatus === AuthorizationStatus.AUTHORIZED,
    areExactAlarmsAllowed: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export const reminderPermissions: ReminderPermissions = {
  async getStatus() {
    const { areNotificationsAllowed, areExactAlarmsAllowed } = await getSchedulingPermissions();
    if (Platform.OS === 'ios') {
      return {
        areNotificationsAllowed,
        areExactAlarmsAllowed: null,
        isChannelAllowed: null,
        isInsistentChannelAllowed: null,
        isBatteryOptimized: null,
      };
    }
    return {
      areNotificationsAllowed,
      areExactAlarmsAllowed,
      isChannelAllowed: !(await notifee.isChannelBlocked(STANDARD_CHANNEL_ID)),
      isInsistentChannelAllowed: !(await notifee.isChannelBlocked(INSISTENT_CHANNEL_ID)),
      isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    };
  },

  async requestNotificationPermission() {
    await notifee.requestPermission();
  },
};
