import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import type { Logger } from '../../shared/platform/PlatformServices';
import type {
  ReminderAction,
  ReminderActionType,
  ReminderScheduler,
} from '../../shared/platform/ReminderScheduler';
import {
  BODY_PRESS_ACTION_ID,
  isTriggerNotification,
  readReminderEvent,
} from './notificationContent';

type NotificationEventSource = Pick<
  ReminderScheduler,
  'onAction' | 'onDelivery' | 'onSystemChange'
>;

/** TimeChangeReceiver.kt starts this task. */
const TIME_CHANGE_TASK_NAME = 'TimeChange';

function getActionType({ type, detail }: Event): ReminderActionType | null {
  if (type === EventType.PRESS) {
    return 'open';
  }
  const actionId = detail.pressAction?.id;
  const isButtonId = actionId === 'taken' || actionId === 'snooze';
  return type === EventType.ACTION_PRESS && isButtonId ? actionId : null;
}

/**
 * Call once per process: Notifee keeps a single background handler. `onTriggerFired` receives the
 * notification's id before the delivery handlers run.
 */
export function createNotificationEventSource(
  logger: Logger,
  onTriggerFired: (notificationId: string) => void,
): NotificationEventSource {
  const actionHandlers = new Set<(action: ReminderAction) => Promise<void>>();
  const deliveryHandlers = new Set<() => Promise<void>>();
  const systemChangeHandlers = new Set<() => Promise<void>>();

  async function dispatchAction(
    type: ReminderActionType,
    notification: Notification,
  ): Promise<void> {
    const event = readReminderEvent(notification);
    if (event) {
      const { kind, doseEventIds, subjectIds } = event;
      const action = { type, kind, doseEventIds, subjectIds };
      await Promise.all([...actionHandlers].map(handler => handler(action)));
    }
  }

  async function dispatchEvent(event: Event): Promise<void> {
    if (event.type === EventType.APP_BLOCKED || event.type === EventType.CHANNEL_BLOCKED) {
      await dispatchSystemChange();
    }
    const { notification } = event.detail;
    if (!notification?.id) {
      return;
    }
    const actionType = getActionType(event);
    if (actionType) {
      await dispatchAction(actionType, notification);
    }
    // displayNotification emits DELIVERED too. Reporting that would let a handler retrigger itself.
    if (event.type === EventType.DELIVERED && isTriggerNotification(notification)) {
      onTriggerFired(notification.id);
      await Promise.all([...deliveryHandlers].map(handler => handler()));
    }
  }

  // Android drops a foreground event that arrives before JS has loaded. The initial notification
  // can repeat an earlier press, so it is used for navigation and never for a write.
  async function dispatchInitialPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial?.pressAction?.id === BODY_PRESS_ACTION_ID) {
      await dispatchAction('open', initial.notification);
    }
  }

  async function dispatchSystemChange(): Promise<void> {
    await Promise.all([...systemChangeHandlers].map(handler => handler()));
  }

  function logFailure(error: unknown): void {
    logger.logError('dispatchNotificationEvent', error);
  }

  // Android keeps its headless task alive until the returned promise settles.
  notifee.onBackgroundEvent(event => dispatchEvent(event).catch(logFailure));
  notifee.onForegroundEvent(event => void dispatchEvent(event).catch(logFailure));
  AppRegistry.registerHeadlessTask(
    TIME_CHANGE_TASK_NAME,
    () => () => dispatchSystemChange().catch(logFailure),
  );
  dispatchInitialPress().catch(logFailure);

  return {
    onAction(handler) {
      actionHandlers.add(handler);
      return () => actionHandlers.delete(handler);
    },

    onDelivery(handler) {
      deliveryHandlers.add(handler);
      return () => deliveryHandlers.delete(handler);
    },

    onSystemChange(handler) {
      systemChangeHandlers.add(handler);
      return () => systemChangeHandlers.delete(handler);
    },
  };
}
