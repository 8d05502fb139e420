import { v4 as createUuid } from 'uuid';

import type { ReminderEvent } from '../../shared/platform/ReminderScheduler';

export type PlannedNotification = Omit<ReminderEvent, 'id'>;

export type NotificationContent = Omit<PlannedNotification, 'kind' | 'triggerAt'>;

/** Matches a pending notification to the planned one that replaces it in place. */
export function getNotificationKey(notification: PlannedNotification): string {
  const { kind, triggerAt, doseEventIds, subjectIds } = notification;
  return kind === 'dose'
    ? `${kind} ${triggerAt}`
    : [kind, triggerAt, ...doseEventIds, ...subjectIds].join(' ');
}

/** Several times faster than lodash's `isEqual`, and each sync compares 64 notifications. */
export function isSameNotification(
  first: PlannedNotification,
  second: PlannedNotification,
): boolean {
  return (
    first.kind === second.kind &&
    first.triggerAt === second.triggerAt &&
    first.title === second.title &&
    first.body === second.body &&
    first.isInsistent === second.isInsistent &&
    first.doseEventIds.join() === second.doseEventIds.join() &&
    first.subjectIds.join() === second.subjectIds.join()
  );
}

/** A new id is random, never derived, since Android can apply a cancel after a later create. */
export function createReminderEvent(
  notification: PlannedNotification,
  id: string = createUuid(),
): ReminderEvent {
  return { id, ...notification };
}

export function sortByTrigger<Item extends { triggerAt: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.triggerAt - second.triggerAt);
}
