import type { Event } from '@notifee/react-native';

import type {
  ReminderEvent,
  ReminderScheduler,
} from '../../../src/shared/platform/ReminderScheduler';
import { loadAdapter, mockPlatform, type PlatformName } from './mockPlatform';

const EVENT_NAME = 'app.notifee.notification-event';

export const LABELS = {
  channelName: 'Reminders',
  insistentChannelName: 'Insistent reminders',
  taken: 'Taken',
  allTaken: 'All taken',
  snooze: 'Snooze 10 min',
};

export function buildReminderEvent(overrides: Partial<ReminderEvent> = {}): ReminderEvent {
  return {
    id: 'notification-1',
    kind: 'dose',
    triggerAt: Date.parse('2027-02-01T13:00:00Z'),
    title: 'Time for your medicine',
    body: 'Metformin 500 mg',
    doseEventIds: ['dose-1'],
    subjectIds: [],
    isInsistent: false,
    ...overrides,
  };
}

function createNotifeeModule() {
  const settings = { authorizationStatus: 1, android: { alarm: 1 } };
  return {
    ANDROID_API_LEVEL: 36,
    settings,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannels: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    getDisplayedNotifications: jest.fn().mockResolvedValue([]),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue(settings),
    getTriggerNotifications: jest.fn().mockResolvedValue([]),
    isBatteryOptimizationEnabled: jest.fn().mockResolvedValue(false),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openAlarmPermissionSettings: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn().mockResolvedValue(settings),
    setNotificationCategories: jest.fn(),
  };
}

/** Runs a task that was registered since the last `mockNotifee`. */
export function runHeadlessTask(taskName: string, data?: unknown): Promise<void> {
  const { registerHeadlessTask } = jest.requireActual('react-native').AppRegistry;
  return new Map(registerHeadlessTask.mock.calls).get(taskName)()(data);
}

/** Notifee's own Jest mock skips validation, so only its native module is replaced. */
export function mockNotifee(platform: PlatformName) {
  const nativeModule = createNotifeeModule();
  const reactNative = mockPlatform(platform, { NotifeeApiModule: nativeModule });
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');

  function emitForegroundEvent(event: Event): void {
    reactNative.DeviceEventEmitter.emit(EVENT_NAME, event);
  }

  /** On Android, resolves when the headless task has finished. */
  async function emitBackgroundEvent(event: Event): Promise<void> {
    if (platform === 'ios') {
      reactNative.DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
      return;
    }
    await runHeadlessTask(EVENT_NAME, event);
  }

  return { nativeModule, reactNative, emitForegroundEvent, emitBackgroundEvent };
}

export function loadScheduler() {
  const logger = { logError: jest.fn() };
  const { createReminderScheduler } = loadAdapter('reminders/createReminderScheduler');
  return { logger, scheduler: createReminderScheduler(logger) as ReminderScheduler };
}

/** The clock stands at 2027-02-01T12:00:00Z, an hour before the default event. */
export async function setUpScheduler(platform: PlatformName) {
  jest.useFakeTimers({ now: Date.parse('2027-02-01T12:00:00Z') });
  const notifee = mockNotifee(platform);
  const { scheduler, logger } = loadScheduler();
  await scheduler.setLabels(LABELS);

  /** Returns what the native module received. */
  async function scheduleTrigger(overrides: Partial<ReminderEvent> = {}) {
    await scheduler.schedule(buildReminderEvent(overrides));
    const [notification, trigger] = notifee.nativeModule.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
  }

  /** Returns what the native module received. */
  async function scheduleDueEvent() {
    await scheduler.schedule(buildReminderEvent({ triggerAt: Date.now() }));
    return notifee.nativeModule.displayNotification.mock.lastCall[0];
  }

  return { ...notifee, scheduler, logger, scheduleTrigger, scheduleDueEvent };
}
