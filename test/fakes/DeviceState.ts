import type { ColorScheme } from '../../src/shared/platform/deviceSources';
import type { ReminderPermissionStatus } from '../../src/shared/platform/permissions';
import type { ReminderEvent, ReminderLabels } from '../../src/shared/platform/ReminderScheduler';
import type { FlagName } from '../../src/shared/platform/stores';

export type DevicePlatform = 'ios' | 'android';

export type PermissionAnswer = 'granted' | 'denied';

/** `none` is a device without an enrollment; `changed` is one whose enrollment has changed. */
export type BiometricOutcome = 'success' | 'cancel' | 'none' | 'changed';

export interface DeviceOptions {
  platform?: DevicePlatform;
  /** ISO instant. */
  now?: string;
  timeZone?: string;
  /** BCP 47 tag. */
  locale?: string;
  colorScheme?: ColorScheme;
  notificationPermission?: PermissionAnswer | 'undetermined';
}

/** What the simulated device keeps when the app's process ends, apart from the database. JSON. */
export interface DeviceState {
  platform: DevicePlatform;
  nowMs: number;
  timeZone: string;
  localeTag: string;
  colorScheme: ColorScheme;
  permissionStatus: ReminderPermissionStatus;
  /** `null` once the notification prompt has been answered. */
  promptAnswer: PermissionAnswer | null;
  reminderLabels: ReminderLabels | null;
  pendingEvents: ReminderEvent[];
  /** The device's zone when each pending event was scheduled, by id. */
  triggerTimeZones: Record<string, string>;
  deliveredEvents: ReminderEvent[];
  droppedAlarmIds: string[];
  biometricOutcome: BiometricOutcome;
  hasBiometricToken: boolean;
  passwordRecord: string | null;
  flags: Partial<Record<FlagName, boolean>>;
  /** Base64 JPEG data by file name. */
  photos: Record<string, string>;
  /** Contents by file name. */
  temporaryFiles: Record<string, string>;
}

export function parseInstant(isoInstant: string): number {
  const instantMs = Date.parse(isoInstant);
  // Without an offset, Date.parse would use the zone of the process.
  if (Number.isNaN(instantMs) || !/(Z|[+-]\d\d:\d\d)$/.test(isoInstant)) {
    throw new RangeError(`isoInstant must be ISO 8601 with Z or an offset, received ${isoInstant}`);
  }
  return instantMs;
}

export function createDeviceState({
  platform = 'ios',
  now = '2027-02-01T07:00:00-05:00',
  timeZone = 'America/New_York',
  locale = 'en-US',
  colorScheme = 'light',
  notificationPermission = 'granted',
}: DeviceOptions = {}): DeviceState {
  const isAndroid = platform === 'android';
  return {
    platform,
    nowMs: parseInstant(now),
    timeZone,
    localeTag: locale,
    colorScheme,
    permissionStatus: {
      areNotificationsAllowed: notificationPermission === 'granted',
      isChannelAllowed: isAndroid ? true : null,
      isInsistentChannelAllowed: isAndroid ? true : null,
      areExactAlarmsAllowed: isAndroid ? true : null,
      isBatteryOptimized: isAndroid ? false : null,
    },
    promptAnswer: notificationPermission === 'undetermined' ? 'granted' : null,
    reminderLabels: null,
    pendingEvents: [],
    triggerTimeZones: {},
    deliveredEvents: [],
    droppedAlarmIds: [],
    biometricOutcome: 'success',
    hasBiometricToken: false,
    passwordRecord: null,
    flags: {},
    photos: {},
    temporaryFiles: {},
  };
}
