import cloneDeep from 'lodash/cloneDeep';
import sortBy from 'lodash/sortBy';

import type { Clock } from '../../src/shared/platform/Clock';
import type {
  ReminderAction,
  ReminderActionType,
  ReminderEvent,
  ReminderLabels,
  ReminderScheduler,
  ScheduleResult,
} from '../../src/shared/platform/ReminderScheduler';
import type { FakeAppState } from './AppStateSource';
import { createListenerSet } from './createListenerSet';
import type { DeviceState } from './DeviceState';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** The argument of every `schedule` and `cancel` call, failed ones included, in call order. */
  calls: { schedule: ReminderEvent[]; cancel: string[] };
  getLabels: () => ReminderLabels | null;
  /** Fires the due triggers in order, and waits for the delivery handlers after each. */
  deliverDue: () => Promise<void>;
  /** Presses a delivered notification or its button, and waits for the action handlers. */
  pressAction: (notificationId: string, type: ReminderActionType) => Promise<void>;
  /** Removes a delivered notification without running a handler. */
  dismiss: (notificationId: string) => void;
  /** As after a force-stop on Android: ids stay pending, but fire only if scheduled again. */
  dropAlarms: () => void;
  failNextSchedule: () => void;
  /** Simulates the end of the app's process. */
  removeHandlers: () => void;
}

const IOS_MAX_PENDING_COUNT = 64;

export function createFakeReminderScheduler(
  state: DeviceState,
  clock: Clock,
  appState: FakeAppState,
): FakeReminderScheduler {
  const actionHandlers = createListenerSet<ReminderAction, Promise<void>>();
  const deliveryHandlers = createListenerSet<void, Promise<void>>();
  const calls: FakeReminderScheduler['calls'] = { schedule: [], cancel: [] };
  const cancelledIds = new Set<string>();
  let shouldFailSchedule = false;
  let deliveryQueue = Promise.resolve();

  function removePending(notificationId: string): void {
    state.pendingEvents = state.pendingEvents.filter(event => event.id !== notificationId);
    state.droppedAlarmIds = state.droppedAlarmIds.filter(id => id !== notificationId);
  }

  function removeDelivered(notificationId: string): void {
    state.deliveredEvents = state.deliveredEvents.filter(event => event.id !== notificationId);
  }

  function cancelEvent(notificationId: string): void {
    cancelledIds.add(notificationId);
    removePending(notificationId);
    removeDelivered(notificationId);
  }

  function displayEvent(event: ReminderEvent): void {
    const { areNotificationsAllowed, isChannelAllowed } = state.permissionStatus;
    if (areNotificationsAllowed && isChannelAllowed !== false) {
      removeDelivered(event.id);
      state.deliveredEvents.push(event);
    }
  }

  function addPending(event: ReminderEvent): void {
    const events = sortBy([...state.pendingEvents, event], 'triggerAt');
    state.pendingEvents =
      state.platform === 'ios' ? events.slice(0, IOS_MAX_PENDING_COUNT) : events;
  }

  function getDelivered(notificationId: string): ReminderEvent {
    const event = state.deliveredEvents.find(({ id }) => id === notificationId);
    if (!event) {
      throw new Error(`notificationId must be of a delivered event, received ${notificationId}`);
    }
    return event;
  }

  function findDueEvent(): ReminderEvent | undefined {
    return state.pendingEvents.find(
      event => event.triggerAt <= clock.getNowMs() && !state.droppedAlarmIds.includes(event.id),
    );
  }

  async function schedule(event: ReminderEvent): Promise<ScheduleResult> {
    calls.schedule.push(event);
    if (state.reminderLabels === null) {
      throw new Error('setLabels must be called before schedule');
    }
    if (cancelledIds.has(event.id)) {
      throw new Error(`event.id must not be a cancelled id, received ${event.id}`);
    }
    if (shouldFailSchedule) {
      shouldFailSchedule = false;
      throw new Error('Simulated schedule failure');
    }
    if (!state.permissionStatus.areNotificationsAllowed) {
      return 'denied';
    }
    removePending(event.id);
    if (event.triggerAt <= clock.getNowMs()) {
      displayEvent(cloneDeep(event));
    } else {
      addPending(cloneDeep(event));
    }
    return 'scheduled';
  }

  async function fireDueTriggers(): Promise<void> {
    // A handler can cancel or replace later events, so each one is looked up when its turn comes.
    for (let event = findDueEvent(); event; event = findDueEvent()) {
      removePending(event.id);
      displayEvent(event);
      if (state.platform === 'android' || appState.getStatus() === 'active') {
        await Promise.all(deliveryHandlers.emit());
      }
    }
  }

  async function pressAction(notificationId: string, type: ReminderActionType): Promise<void> {
    const { doseEventIds } = getDelivered(notificationId);
    if (type !== 'open' && doseEventIds.length === 0) {
      throw new Error(`type must be open for an event without doseEventIds, received ${type}`);
    }
    removeDelivered(notificationId);
    await Promise.all(actionHandlers.emit({ type, notificationId, doseEventIds }));
  }

  return {
    async setLabels(labels) {
      state.reminderLabels = { ...labels };
    },
    schedule,
    async cancel(notificationId) {
      calls.cancel.push(notificationId);
      cancelEvent(notificationId);
    },
    async cancelAll() {
      [...state.pendingEvents, ...state.deliveredEvents].forEach(event => cancelEvent(event.id));
    },
    listPending: async () => cloneDeep(state.pendingEvents),
    listDelivered: async () => cloneDeep(state.deliveredEvents),
    onAction: actionHandlers.add,
    onDelivery: deliveryHandlers.add,

    calls,
    getLabels: () => state.reminderLabels,
    deliverDue() {
      deliveryQueue = deliveryQueue.then(fireDueTriggers, fireDueTriggers);
      return deliveryQueue;
    },
    pressAction,
    dismiss: notificationId => removeDelivered(getDelivered(notificationId).id),
    dropAlarms() {
      state.droppedAlarmIds = state.pendingEvents.map(event => event.id);
    },
    failNextSchedule() {
      shouldFailSchedule = true;
    },
    removeHandlers() {
      actionHandlers.clear();
      deliveryHandlers.clear();
    },
  };
}
