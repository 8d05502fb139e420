import differenceBy from 'lodash/differenceBy';
import intersectionWith from 'lodash/intersectionWith';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { ReminderEvent } from '../../shared/platform/ReminderScheduler';
import { createDoseContent, hasDoses } from './notificationContent';
import type { PlanInput, UnresolvedDose } from './planInput';
import {
  createReminderEvent,
  getEventKey,
  getPlannedKey,
  hasKind,
  type PlannedNotification,
} from './plannedNotification';
import { listRefillNotifications } from './planNotifications';

interface SchedulerState {
  pending: ReminderEvent[];
  delivered: ReminderEvent[];
  /** False if a listed notification may have lost its alarm or may carry outdated labels. */
  isPendingListReliable: boolean;
  areNotificationsAllowed: boolean;
}

export interface NotificationDiff {
  idsToCancel: string[];
  eventsToSchedule: ReminderEvent[];
}

/** Gives a notification that is due or delivered its current content. Returns none if it is obsolete. */
function updateDueEvent(
  event: ReminderEvent,
  dueDoses: UnresolvedDose[],
  input: PlanInput,
): ReminderEvent[] {
  if (hasKind(event, 'refill')) {
    return listRefillNotifications(input)
      .filter(
        refill =>
          getPlannedKey(refill) === getEventKey(event) && refill.triggerAt <= input.time.nowMs,
      )
      .map(refill => createReminderEvent(refill, event.id));
  }
  if (event.doseEventIds.length === 0) {
    return [event];
  }
  const doses = dueDoses.filter(dose => event.doseEventIds.includes(dose.id));
  const triggerAt = Math.min(event.triggerAt, input.time.nowMs);
  return hasDoses(doses) ? [{ id: event.id, triggerAt, ...createDoseContent(doses, input) }] : [];
}

/** The system has delayed the alarm, or a zone change has made its doses due before its trigger. */
function isOverdue(event: ReminderEvent, dueDoses: UnresolvedDose[], nowMs: number): boolean {
  return (
    event.triggerAt <= nowMs ||
    (hasKind(event, 'dose') && dueDoses.some(dose => event.doseEventIds.includes(dose.id)))
  );
}

/** Reuses the id of the pending notification with the same key, so that it is replaced in place. */
function assignIds(plan: PlannedNotification[], upcoming: ReminderEvent[]): ReminderEvent[] {
  const idByKey = new Map(upcoming.map(event => [getEventKey(event), event.id]));
  return plan.map(planned => createReminderEvent(planned, idByKey.get(getPlannedKey(planned))));
}

function listIdsExcept(events: ReminderEvent[], keptEvents: ReminderEvent[]): string[] {
  return differenceBy(events, keptEvents, event => event.id).map(event => event.id);
}

/** Lists the scheduler calls that turn `state` into `plan`. Pure. */
export function diffNotifications(
  plan: PlannedNotification[],
  state: SchedulerState,
  input: PlanInput,
): NotificationDiff {
  const { nowMs } = input.time;
  const dueDoses = input.unresolvedDoses.filter(dose => dose.scheduledAt <= nowMs);
  const updateEvent = (event: ReminderEvent): ReminderEvent[] =>
    updateDueEvent(event, dueDoses, input);
  const [overdue, upcoming] = partition(state.pending, event => isOverdue(event, dueDoses, nowMs));

  const expectedEvents = [
    // Overdue notifications for the same doses, such as follow-ups, are displayed only once.
    ...uniqBy(
      sortBy(overdue, event => event.triggerAt).flatMap(updateEvent),
      event => event.doseEventIds.join() || event.id,
    ),
    ...state.delivered.flatMap(updateEvent),
    ...assignIds(plan, upcoming),
  ];

  const listedEvents = [...state.pending, ...state.delivered];
  if (!state.areNotificationsAllowed) {
    // An outdated notification cannot be replaced now, but would fire once permission is granted.
    const currentEvents = intersectionWith(listedEvents, expectedEvents, isEqual);
    return { idsToCancel: listIdsExcept(listedEvents, currentEvents), eventsToSchedule: [] };
  }

  const reliableEvents = [...state.delivered, ...(state.isPendingListReliable ? upcoming : [])];
  const reliableEventsById = new Map(reliableEvents.map(event => [event.id, event]));
  return {
    idsToCancel: listIdsExcept(listedEvents, expectedEvents),
    eventsToSchedule: expectedEvents.filter(
      event => !isEqual(event, reliableEventsById.get(event.id)),
    ),
  };
}
