import differenceBy from 'lodash/differenceBy';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';

import type { ReminderEvent } from '../../shared/platform/ReminderScheduler';
import { createDoseContent } from './doseContent';
import type { PlanInput } from './planInput';
import { createReminderEvent, getNotificationKey, sortByTrigger } from './plannedNotification';
import { listReadingNotifications, listRefillNotifications } from './planNotifications';
import { hasDoses, type UnresolvedDose } from './unresolvedDoses';

/** Some Android versions drop each new notification of an app that displays 25. */
const MAX_DISPLAYED_COUNT = 20;

/** What the scheduler holds. No id is in two lists. */
export interface ListedEvents {
  delivered: ReminderEvent[];
  /** Pending, although the trigger has passed or a zone change has made its doses due. */
  overdue: ReminderEvent[];
  upcoming: ReminderEvent[];
}

/** The doses that a displayed notification may name. */
function listDisplayableDoses({ dueDoses, time: { nowMs } }: PlanInput): UnresolvedDose[] {
  return dueDoses.filter(dose => (dose.snoozedUntil ?? 0) <= nowMs);
}

export function classifyEvents(
  pending: ReminderEvent[],
  delivered: ReminderEvent[],
  input: PlanInput,
): ListedEvents {
  const { nowMs } = input.time;
  // A dose that an edit has made due waits for its `catchUpAt`.
  const dueDoseIds = new Set(
    listDisplayableDoses(input)
      .filter(dose => (dose.catchUpAt ?? 0) <= nowMs)
      .map(dose => dose.id),
  );
  const [overdue, upcoming] = partition(
    // Android lists a trigger as pending for a moment after it has displayed it.
    differenceBy(pending, delivered, event => event.id),
    ({ kind, triggerAt, doseEventIds }) =>
      triggerAt <= nowMs || (kind === 'dose' && doseEventIds.some(id => dueDoseIds.has(id))),
  );
  return { delivered, overdue, upcoming };
}

/** Gives `event` its current content. Returns `null` if it is obsolete. */
function updateDueEvent(
  event: ReminderEvent,
  dueDoses: UnresolvedDose[],
  input: PlanInput,
): ReminderEvent | null {
  if (event.doseEventIds.length > 0) {
    const namedDoses = dueDoses.filter(dose => event.doseEventIds.includes(dose.id));
    // An edit can give `namedDoses` different times, and a notification states one. The dose that
    // was moved has the latest `catchUpAt`, at which it gets a notification of its own.
    const keptDose = minBy(namedDoses, dose => dose.catchUpAt ?? 0);
    const doses = namedDoses.filter(dose => dose.scheduledAt === keptDose?.scheduledAt);
    const triggerAt = Math.min(event.triggerAt, input.time.nowMs);
    return hasDoses(doses)
      ? { ...event, triggerAt, ...createDoseContent(doses, triggerAt, input) }
      : null;
  }
  if (event.kind === 'reading' || event.kind === 'refill') {
    const current = [...listReadingNotifications(input), ...listRefillNotifications(input)].find(
      notification => getNotificationKey(notification) === getNotificationKey(event),
    );
    const isDue = current !== undefined && current.triggerAt <= input.time.nowMs;
    return isDue ? createReminderEvent(current, event.id) : null;
  }
  if (event.kind === 'actionFailure') {
    return input.dueDoses.some(dose => event.subjectIds.includes(dose.id)) ? event : null;
  }
  return event;
}

/** Lists what should be displayed now. Only the newest notification of a dose names it. Pure. */
export function listDueEvents(
  { delivered, overdue }: ListedEvents,
  input: PlanInput,
): ReminderEvent[] {
  const dueEvents: ReminderEvent[] = [];
  let unnamedDoses = listDisplayableDoses(input);
  for (const event of sortByTrigger([...delivered, ...overdue]).reverse()) {
    const dueEvent = updateDueEvent(event, unnamedDoses, input);
    if (dueEvent !== null) {
      dueEvents.push(dueEvent);
      unnamedDoses = unnamedDoses.filter(dose => !dueEvent.doseEventIds.includes(dose.id));
    }
  }
  return dueEvents.slice(0, MAX_DISPLAYED_COUNT).reverse();
}
