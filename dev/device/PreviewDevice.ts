import type { AppStateStatus, ColorScheme } from '../../src/shared/platform/deviceSources';
import type {
  ReminderActionType,
  ReminderEvent,
} from '../../src/shared/platform/ReminderScheduler';
import type {
  BiometricOutcome,
  DevicePlatform,
  PermissionAnswer,
} from '../../test/fakes/DeviceState';
import type { LaunchOptions } from '../launchOptions';
import type { ScenarioName } from '../scenarios/seedScenario';
import type { FaultName } from './injectFaults';

/** The functions of the control panel, which browser tests call through `window.previewDevice`. */
export interface PreviewDevice {
  /** Also delivers the notifications that became due. */
  setTime: (isoInstant: string) => Promise<void>;
  setTimeZone: (ianaName: string) => void;
  setAppState: (status: AppStateStatus) => void;
  setColorScheme: (colorScheme: ColorScheme) => void;
  /** Takes full effect at the next cold start, which a phone forces after a language change. */
  setLocale: (localeTag: string) => void;
  setNotificationPermission: (answer: PermissionAnswer) => void;
  setExactAlarmPermission: (answer: PermissionAnswer) => void;
  /** Android only. */
  setInsistentChannelPermission: (answer: PermissionAnswer) => void;
  setPhotoPermission: (answer: PermissionAnswer) => void;
  setBiometricOutcome: (outcome: BiometricOutcome) => void;
  /** Lasts through restarts, until it is set to `none`. */
  setFault: (fault: FaultName) => void;
  listPendingNotifications: () => Promise<ReminderEvent[]>;
  listDeliveredNotifications: () => Promise<ReminderEvent[]>;
  /** Resolves when the app's handler has finished. */
  pressNotificationAction: (notificationId: string, type: ReminderActionType) => Promise<void>;
  dismissNotification: (notificationId: string) => void;
  /** True while controls that have just appeared or moved ignore touches. */
  isTouchGuardActive: () => boolean;
  /** Reloads with new data, on a device that has the same time, zone, locale and display settings. */
  resetScenario: (scenario: ScenarioName, platform?: DevicePlatform) => void;
  /** Replaces the database file, which may be old or damaged, and reloads the page. */
  loadDatabase: (base64: string) => Promise<void>;
  /** Reloads the page, which is a cold start. */
  restart: (options?: LaunchOptions) => void;
}

declare global {
  interface Window {
    /** Assigned once the scenario is seeded and stored. */
    previewDevice: PreviewDevice;
  }
}
