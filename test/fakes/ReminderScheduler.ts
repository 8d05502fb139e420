import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { Clock } from '../../src/shared/platform/deviceSources';
import type {
  ReminderAction,
  ReminderActionType,
  ReminderEvent,
  ReminderLabels,
  ReminderScheduler,
  ScheduleResult,
} from '../../src/shared/platform/ReminderScheduler';
import { MINUTE_MS } from '../../src/shared/time/durations';
import { toInstant, toLocalDateTime } from '../../src/shared/time/timeZone';
import type { FakeAppState } from './AppStateSource';
import { createListenerSet } from './createListenerSet';
import type { DeviceState } from './DeviceState';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** The argument of every `schedule` and `cancel` call, failed ones included, in call order. */
  calls: { schedule: ReminderEvent[]; cancel: string[] };
  getLabels: () => ReminderLabels | null;
  /** Fires the due triggers in order, and waits for the delivery handlers after each. */
  deliverDue: () => Promise<void>;
  /** Android's broadcast after a change of the clock or zone. Waits for the handlers. */
  broadcastTimeChange: () => Promise<void>;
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
const ANDROID_MAX_DISPLAYED_COUNT = 50;

function copyEvent(event: ReminderEvent): ReminderEvent {
  return { ...event, doseEventIds: [...event.doseEventIds], subjectIds: [...event.subjectIds] };
}

export function createFakeReminderScheduler(
  state: DeviceState,
  clock: Clock,
  appState: FakeAppState,
): FakeReminderScheduler {
  const actionHandlers = createListenerSet<ReminderAction, Promise<void>>();
  const deliveryHandlers = createListenerSet<void, Promise<void>>();
  const systemChangeHandlers = createListenerSet<void, Promise<void>>();
  const calls: FakeReminderScheduler['calls'] = { schedule: [], cancel: [] };
  const cancelledIds = new Set<string>();
  let shouldFailSchedule = false;
  let deliveryQueue = Promise.resolve();

  function removePending(notificationId: string): void {
    state.pendingEvents = state.pendingEvents.filter(event => event.id !== notificationId);
    state.droppedAlarmIds = state.droppedAlarmIds.filter(id => id !== notificationId);
    delete state.triggerTimeZones[notificationId];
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
    const { areNotificationsAllowed, isChannelAllowed, isInsistentChannelAllowed } =
      state.permissionStatus;
    const isBlocked = (event.isInsistent ? isInsistentChannelAllowed : isChannelAllowed) === false;
    removeDelivered(event.id);
    const isAtLimit =
      state.platform === 'android' && state.deliveredEvents.length >= ANDROID_MAX_DISPLAYED_COUNT;
    if (areNotificationsAllowed && !isBlocked && !isAtLimit) {
      state.deliveredEvents.push(event);
    }
  }

  function addPending(event: ReminderEvent): void {
    state.triggerTimeZones[event.id] = state.timeZone;
    const events = [...state.pendingEvents];
    events.splice(sortedLastIndexBy(events, event, 'triggerAt'), 0, event);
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

  /** An iOS trigger keeps its wall-clock time after a zone change, and an Android one its instant. */
  function getFireInstant({ id, triggerAt }: ReminderEvent): number {
    const triggerTimeZone = state.triggerTimeZones[id] ?? state.timeZone;
    if (state.platform === 'android' || triggerTimeZone === state.timeZone) {
      return triggerAt;
    }
    const localDateTime = toLocalDateTime(triggerAt, triggerTimeZone);
    return toInstant(localDateTime, state.timeZone) + (triggerAt % MINUTE_MS);
  }

  function findDueEvent(): ReminderEvent | undefined {
    return state.pendingEvents.find(
      event =>
        getFireInstant(event) <= clock.getNowMs() && !state.droppedAlarmIds.includes(event.id),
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
      displayEvent(copyEvent(event));
    } else {
      addPending(copyEvent(event));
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
    const { kind, doseEventIds, subjectIds } = getDelivered(notificationId);
    if (type !== 'open' && doseEventIds.length === 0) {
      throw new Error(`type must be open for an event without doseEventIds, received ${type}`);
    }
    removeDelivered(notificationId);
    await Promise.all(actionHandlers.emit({ type, kind, doseEventIds, subjectIds }));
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
    listPending: async () => state.pendingEvents.map(copyEvent),
    listDelivered: async () => state.deliveredEvents.map(copyEvent),
    onAction: actionHandlers.add,
    onDelivery: deliveryHandlers.add,
    onSystemChange: systemChangeHandlers.add,

    calls,
    getLabels: () => state.reminderLabels,
    deliverDue() {
      deliveryQueue = deliveryQueue.then(fireDueTriggers, fireDueTriggers);
      return deliveryQueue;
    },
    async broadcastTimeChange() {
      if (state.platform === 'android') {
        await Promise.all(systemChangeHandlers.emit());
      }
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
      systemChangeHandlers.clear();
    },
  };
}
