import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
  type NotificationIOS,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Platform } from 'react-native';

import type {
  ReminderActionType,
  ReminderEvent,
  ReminderLabels,
} from '../../shared/platform/ReminderScheduler';
import { lightColors } from '../../shared/theme/colors';

/** `update` replaces a displayed notification, with no sound or banner. */
type DeliveryMode = 'trigger' | 'immediate' | 'update';

interface ActionButton {
  id: ReminderActionType;
  title: string;
}

export const CHANNEL_ID = 'reminders';

/** The one press action id for which Notifee launches the main activity. */
export const BODY_PRESS_ACTION_ID = 'default';

const CATEGORY_IDS = ['singleDose', 'multipleDoses'] as const;

type CategoryId = (typeof CATEGORY_IDS)[number];

const IOS_AUDIBLE_OPTIONS: NotificationIOS = {
  sound: 'default',
  interruptionLevel: 'timeSensitive',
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
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: BODY_PRESS_ACTION_ID },
      actions: buttons.map(({ id, title }) => ({ title: toHtml(title), pressAction: { id } })),
      onlyAlertOnce: mode === 'update',
      // Android 7 has no channels, and takes these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
  };
}

function buildIosContent(event: ReminderEvent, mode: DeliveryMode): Notification {
  const categoryId = getCategoryId(event);
  const options = mode === 'update' ? IOS_SILENT_OPTIONS : IOS_AUDIBLE_OPTIONS;
  return {
    title: event.title,
    body: event.body,
    ios: categoryId ? { ...options, categoryId } : options,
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
  return typeof json === 'string' ? (JSON.parse(json) as ReminderEvent) : null;
}

export function isTriggerNotification(notification: Notification): boolean {
  return notification.data?.mode === 'trigger';
}

/** Android fixes a channel's importance and sound at creation; only the name can change later. */
export function buildAndroidChannel(labels: ReminderLabels): AndroidChannel {
  return {
    id: CHANNEL_ID,
    name: labels.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  };
}

export function buildIosCategories(labels: ReminderLabels): IOSNotificationCategory[] {
  return CATEGORY_IDS.map(id => ({ id, actions: listActionButtons(id, labels) }));
}
