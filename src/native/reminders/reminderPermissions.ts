import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ReminderPermissions } from '../../shared/platform/permissions';
import { CHANNEL_IDS } from './notificationContent';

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

export async function findBlockedChannelId(): Promise<string | undefined> {
  const blockStates = await Promise.all(CHANNEL_IDS.map(id => notifee.isChannelBlocked(id)));
  return CHANNEL_IDS.find((_, index) => blockStates[index]);
}

export const reminderPermissions: ReminderPermissions = {
  async getStatus() {
    const { areNotificationsAllowed, areExactAlarmsAllowed } = await getSchedulingPermissions();
    if (Platform.OS === 'ios') {
      return {
        areNotificationsAllowed,
        areExactAlarmsAllowed: null,
        isChannelAllowed: null,
        isBatteryOptimized: null,
      };
    }
    return {
      areNotificationsAllowed,
      areExactAlarmsAllowed,
      isChannelAllowed: (await findBlockedChannelId()) === undefined,
      isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    };
  },

  async requestNotificationPermission() {
    await notifee.requestPermission();
  },
};
