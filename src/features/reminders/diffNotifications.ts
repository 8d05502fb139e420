import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import zip from 'lodash/zip';

import { MAX_PENDING_COUNT, type ReminderEvent } from '../../shared/platform/ReminderScheduler';
import type { ListedEvents } from './dueNotifications';
import {
  createReminderEvent,
  getNotificationKey,
  isSameNotification,
  type PlannedNotification,
} from './plannedNotification';

export interface SchedulerCall {
  method: 'schedule' | 'cancel';
  event: ReminderEvent;
}

interface DiffInput {
  listed: ListedEvents;
  /** What should be displayed now. */
  dueEvents: ReminderEvent[];
  /** What should be pending, nearest first. */
  plan: PlannedNotification[];
  /** This many of `plan`, nearest first, are scheduled even if they are listed unchanged. */
  recreateCount: number;
  areNotificationsAllowed: boolean;
}

function createCalls(method: SchedulerCall['method'], events: ReminderEvent[]): SchedulerCall[] {
  return events.map(event => ({ method, event }));
}

function omitEvents(events: ReminderEvent[], omittedEvents: ReminderEvent[]): ReminderEvent[] {
  return differenceBy(events, omittedEvents, event => event.id);
}

/** Reuses the id of the pending notification with the same key, so that it is replaced in place. */
function assignIds(plan: PlannedNotification[], upcoming: ReminderEvent[]): ReminderEvent[] {
  const idByKey = new Map(upcoming.map(event => [getNotificationKey(event), event.id]));
  return plan.map(planned =>
    createReminderEvent(planned, idByKey.get(getNotificationKey(planned))),
  );
}

/**
 * Alternates the calls, nearest first, so that the pending count stays within the limit, and a
 * process that ends after any call leaves a renewal and the nearest notifications.
 */
function orderPendingCalls(
  eventsToSchedule: ReminderEvent[],
  eventsToCancel: ReminderEvent[],
  pendingCount: number,
): SchedulerCall[] {
  const firstRenewal = eventsToSchedule.find(event => event.kind === 'renewal');
  const scheduleCalls = createCalls(
    'schedule',
    uniq(compact([eventsToSchedule[0], firstRenewal, ...eventsToSchedule])),
  );
  const cancelCalls = createCalls(
    'cancel',
    sortBy(eventsToCancel, [event => event.kind === 'renewal', event => event.triggerAt]),
  );
  const callPairs =
    pendingCount < MAX_PENDING_COUNT
      ? zip(scheduleCalls, cancelCalls)
      : zip(cancelCalls, scheduleCalls);
  return compact(callPairs.flat());
}

/** Lists, in order, the scheduler calls that turn `listed` into `dueEvents` and `plan`. */
export function diffNotifications({
  listed: { delivered, overdue, upcoming },
  dueEvents,
  plan,
  recreateCount,
  areNotificationsAllowed,
}: DiffInput): SchedulerCall[] {
  const plannedEvents = assignIds(plan, upcoming);
  const listedEventsById = new Map(
    [...delivered, ...overdue, ...upcoming].map(event => [event.id, event]),
  );

  function isListed(event: ReminderEvent): boolean {
    const listedEvent = listedEventsById.get(event.id);
    return listedEvent !== undefined && isSameNotification(event, listedEvent);
  }

  if (!areNotificationsAllowed) {
    // An outdated notification cannot be replaced now, but would fire once permission is granted.
    const currentEvents = [...dueEvents, ...plannedEvents].filter(isListed);
    return createCalls('cancel', omitEvents([...listedEventsById.values()], currentEvents));
  }

  const eventsToDisplay = dueEvents.filter(
    event => !isListed(event) || overdue.some(({ id }) => id === event.id),
  );
  return [
    ...createCalls('cancel', omitEvents([...delivered, ...overdue], dueEvents)),
    ...createCalls('schedule', eventsToDisplay),
    ...orderPendingCalls(
      plannedEvents.filter((event, index) => index < recreateCount || !isListed(event)),
      omitEvents(upcoming, plannedEvents),
      upcoming.length,
    ),
  ];
}
