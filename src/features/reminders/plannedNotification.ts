import sortBy from 'lodash/sortBy';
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

/** A new id is random, never derived, since Android can apply a cancel after a later create. */
export function createReminderEvent(
  notification: PlannedNotification,
  id: string = createUuid(),
): ReminderEvent {
  return { ...notification, id };
}

export function sortByTrigger<Item extends { triggerAt: number }>(items: Item[]): Item[] {
  return sortBy(items, item => item.triggerAt);
}
