import notifee, {
  AlarmType,
  type Notification,
  type TimestampTrigger,
  type TriggerNotification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Logger } from '../../shared/platform/PlatformServices';
import type {
  ReminderEvent,
  ReminderLabels,
  ReminderScheduler,
} from '../../shared/platform/ReminderScheduler';
import { SECOND_MS } from '../../shared/time/durations';
import { createNotificationEventSource } from './createNotificationEventSource';
import {
  buildAndroidChannels,
  buildIosCategories,
  buildNotification,
  readReminderEvent,
} from './notificationContent';
import { getSchedulingPermissions } from './reminderPermissions';

// iOS truncates a trigger to whole seconds, and never fires one that has passed when it is added.
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

// A new sound ends the one that is playing, so the insistent one must be the last of its instant.
const INSISTENT_DELAY_MS = 2 * SECOND_MS;

function getAlarmType({ isInsistent }: ReminderEvent, isExact: boolean): AlarmType {
  if (!isExact) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  // Doze limits the rate of every alarm type except SET_ALARM_CLOCK.
  return isInsistent ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

function buildTrigger(event: ReminderEvent, isExact: boolean): TimestampTrigger {
  const triggerAt = event.triggerAt + (event.isInsistent ? INSISTENT_DELAY_MS : 0);
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS),
    // Without alarmManager, Notifee uses WorkManager, which Doze defers.
    alarmManager: { type: getAlarmType(event, isExact) },
  };
}

function readReminderEvents(entries: { notification: Notification }[]): ReminderEvent[] {
  return entries.flatMap(({ notification }) => readReminderEvent(notification) ?? []);
}

async function listDelivered(): Promise<ReminderEvent[]> {
  return readReminderEvents(await notifee.getDisplayedNotifications());
}

export function createReminderScheduler(logger: Logger): ReminderScheduler {
  let currentLabels: ReminderLabels | null = null;
  // On Android a cancel resolves before Notifee has deleted the trigger from its table.
  const supersededTriggerIds = new Set<string>();
  const idsDisplayedByProcess = new Set<string>();

  async function displayDueEvent(event: ReminderEvent, labels: ReminderLabels): Promise<void> {
    const deliveredEvents = await listDelivered();
    const mode = deliveredEvents.some(({ id }) => id === event.id) ? 'update' : 'immediate';
    await notifee.displayNotification(buildNotification(event, labels, mode));
    idsDisplayedByProcess.add(event.id);
    // iOS has replaced the pending request by its id. On Android the trigger is cancelled last, so
    // that it stays pending for a retry if displaying fails.
    if (Platform.OS === 'android') {
      await notifee.cancelTriggerNotification(event.id);
      supersededTriggerIds.add(event.id);
    }
  }

  // Notifee numbers its PendingIntents from 0 in each Android process, so a new notification takes
  // over the buttons of one that an earlier process displayed. An update gives that one new numbers.
  // The others are left alone, since an update also stops the sound.
  async function renewButtons(labels: ReminderLabels): Promise<void> {
    for (const event of await listDelivered()) {
      if (!idsDisplayedByProcess.has(event.id)) {
        await notifee.displayNotification(buildNotification(event, labels, 'update'));
        idsDisplayedByProcess.add(event.id);
      }
    }
  }

  // An Android upgrade can leave the stored triggers unreadable. Each listing then rejects until
  // they are deleted.
  async function listTriggers(): Promise<TriggerNotification[]> {
    try {
      return await notifee.getTriggerNotifications().catch(() => notifee.getTriggerNotifications());
    } catch (error) {
      logger.logError('listTriggers', error);
      await notifee.cancelTriggerNotifications();
      return [];
    }
  }

  return {
    ...createNotificationEventSource(logger, id => idsDisplayedByProcess.add(id)),

    async setLabels(labels) {
      currentLabels = labels;
      if (Platform.OS === 'android') {
        await notifee.createChannels(buildAndroidChannels(labels));
        await renewButtons(labels).catch((error: unknown) =>
          logger.logError('renewButtons', error),
        );
      } else {
        await notifee.setNotificationCategories(buildIosCategories(labels));
      }
    },

    async schedule(event) {
      if (!currentLabels) {
        throw new Error('setLabels must be called before schedule');
      }
      // Notifee checks no permission itself. For an exact alarm type without SCHEDULE_EXACT_ALARM it
      // sets no alarm and reports no error.
      const { areNotificationsAllowed, areExactAlarmsAllowed } = await getSchedulingPermissions();
      if (!areNotificationsAllowed) {
        return 'denied';
      }
      if (event.triggerAt <= Date.now()) {
        await displayDueEvent(event, currentLabels);
        return 'scheduled';
      }
      // The same id replaces a trigger. Cancelling first would race with the creation on Android.
      await notifee.createTriggerNotification(
        buildNotification(event, currentLabels, 'trigger'),
        buildTrigger(event, areExactAlarmsAllowed),
      );
      supersededTriggerIds.delete(event.id);
      return 'scheduled';
    },

    cancel: notificationId => notifee.cancelNotification(notificationId),

    cancelAll: () => notifee.cancelAllNotifications(),

    async listPending() {
      const events = readReminderEvents(await listTriggers());
      return events.filter(({ id }) => !supersededTriggerIds.has(id));
    },

    listDelivered,
  };
}
