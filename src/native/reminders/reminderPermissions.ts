import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  ReminderPermissions,
  ReminderPermissionStatus,
} from '../../shared/platform/ReminderPermissions';
import { CHANNEL_ID } from './notificationContent';

type SchedulingPermissions = Omit<ReminderPermissionStatus, 'isBatteryOptimized'>;

export async function getSchedulingPermissions(): Promise<SchedulingPermissions> {
  const [settings, isChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(CHANNEL_ID),
  ]);
  const areNotificationsAllowed = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (Platform.OS === 'ios') {
    return { areNotificationsAllowed, isChannelAllowed: null, areExactAlarmsAllowed: null };
  }
  return {
    areNotificationsAllowed,
    isChannelAllowed: !isChannelBlocked,
    // NOT_SUPPORTED means a version of Android on which exact alarms need no permission.
    areExactAlarmsAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export const reminderPermissions: ReminderPermissions = {
  async getStatus() {
    const permissions = await getSchedulingPermissions();
    const isBatteryOptimized =
      Platform.OS === 'android' ? await notifee.isBatteryOptimizationEnabled() : null;
    return { ...permissions, isBatteryOptimized };
  },

  async requestNotificationPermission() {
    await notifee.requestPermission();
  },
};
