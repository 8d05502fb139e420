import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Platform } from 'react-native';

import type {
  NotificationKind,
  ReminderActionType,
  ReminderEvent,
  ReminderLabels,
} from '../../shared/platform/ReminderScheduler';
import { lightColors } from '../../shared/theme/colors';

/** `update` replaces a displayed notification, with no sound or banner. */
type DeliveryMode = 'trigger' | 'immediate' | 'update';

/** Held by the system after an update from version 1.0. `id` is `kind:triggerAt:subject#uuid`. */
type Version1Event = Omit<ReminderEvent, 'kind' | 'subjectIds' | 'isInsistent'>;

interface ActionButton {
  id: ReminderActionType;
  title: string;
}

export const STANDARD_CHANNEL_ID = 'reminders';
/** InsistentChannel.kt creates this channel. */
export const INSISTENT_CHANNEL_ID = 'insistentReminders';

/** The one press action id for which Notifee launches the main activity. */
export const BODY_PRESS_ACTION_ID = 'default';

const CATEGORY_IDS = ['singleDose', 'multipleDoses'] as const;

type CategoryId = (typeof CATEGORY_IDS)[number];

// Android 7 has no channels, and takes `sound` and `importance` from the notification.
const ANDROID_STANDARD_OPTIONS: NotificationAndroid = {
  channelId: STANDARD_CHANNEL_ID,
  category: AndroidCategory.REMINDER,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const ANDROID_INSISTENT_OPTIONS: NotificationAndroid = {
  channelId: INSISTENT_CHANNEL_ID,
  category: AndroidCategory.ALARM,
  importance: AndroidImportance.HIGH,
  // The file lasts 5 minutes. `loopSound` ends only with `timeoutAfter`, which also removes the
  // notification.
  sound: 'insistent',
};

const IOS_SILENT_OPTIONS: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, sound: false, list: true },
};

function getCategoryId({ doseEventIds }: ReminderEvent): CategoryId | null {
  if (doseEventIds.length === 0) {
    return null;
  }
  return doseEventIds.length === 1 ? 'singleDose' : 'multipleDoses';
}

function listActionButtons(categoryId: CategoryId, labels: ReminderLabels): ActionButton[] {
  return [
    { id: 'taken', title: categoryId === 'singleDose' ? labels.taken : labels.allTaken },
    { id: 'snooze', title: labels.snooze },
  ];
}

/** On Android, Notifee parses titles and bodies as HTML. */
function toHtml(text: string): string {
  return escape(text).replace(/\n/g, '<br>');
}

function buildAndroidContent(
  event: ReminderEvent,
  labels: ReminderLabels,
  mode: DeliveryMode,
): Notification {
  const categoryId = getCategoryId(event);
  const buttons = categoryId ? listActionButtons(categoryId, labels) : [];
  const body = toHtml(event.body);
  return {
    title: toHtml(event.title),
    body,
    android: {
      ...(event.isInsistent ? ANDROID_INSISTENT_OPTIONS : ANDROID_STANDARD_OPTIONS),
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: BODY_PRESS_ACTION_ID },
      actions: buttons.map(({ id, title }) => ({ title: toHtml(title), pressAction: { id } })),
      onlyAlertOnce: mode === 'update',
    },
  };
}

function buildIosContent(event: ReminderEvent, mode: DeliveryMode): Notification {
  const categoryId = getCategoryId(event);
  const sound = event.isInsistent ? 'insistent.wav' : 'default';
  const options: NotificationIOS =
    mode === 'update' ? IOS_SILENT_OPTIONS : { sound, interruptionLevel: 'timeSensitive' };
  // iOS runs no code on a delivery in the background, so a follow-up cannot remove the earlier
  // notification of its doses. A shared `threadId` stacks them.
  const [threadId] = event.doseEventIds;
  return {
    title: event.title,
    body: event.body,
    ios: categoryId ? { ...options, categoryId, threadId } : options,
  };
}

export function buildNotification(
  event: ReminderEvent,
  labels: ReminderLabels,
  mode: DeliveryMode,
): Notification {
  const content =
    Platform.OS === 'android'
      ? buildAndroidContent(event, labels, mode)
      : buildIosContent(event, mode);
  return { ...content, id: event.id, data: { reminderEvent: JSON.stringify(event), mode } };
}

/** `null` for a notification that the app did not create, such as Android's group summary. */
export function readReminderEvent(notification: Notification): ReminderEvent | null {
  const json = notification.data?.reminderEvent;
  if (typeof json !== 'string') {
    return null;
  }
  const event = JSON.parse(json) as ReminderEvent | Version1Event;
  if ('kind' in event) {
    return event;
  }
  const [kind, , subject] = event.id.split(/[:#]/) as [NotificationKind, string, string];
  return { ...event, kind, subjectIds: kind === 'refill' ? [subject] : [], isInsistent: false };
}

export function isTriggerNotification(notification: Notification): boolean {
  return notification.data?.mode === 'trigger';
}

/** Android fixes a channel's importance and sound at creation; only the name can change later. */
export function buildAndroidChannels(labels: ReminderLabels): AndroidChannel[] {
  const importance = AndroidImportance.HIGH;
  return [
    { id: STANDARD_CHANNEL_ID, name: labels.channelName, importance, sound: 'default' },
    { id: INSISTENT_CHANNEL_ID, name: labels.insistentChannelName, importance },
  ];
}

export function buildIosCategories(labels: ReminderLabels): IOSNotificationCategory[] {
  return CATEGORY_IDS.map(id => ({ id, actions: listActionButtons(id, labels) }));
}
