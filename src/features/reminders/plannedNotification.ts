import { v4 as createUuid } from 'uuid';

import type { ReminderEvent } from '../../shared/platform/ReminderScheduler';

export type NotificationKind =
  'dose' | 'snooze' | 'followUp' | 'refill' | 'renewal' | 'test' | 'actionFailure' | 'syncFailure';

export type NotificationContent = Pick<ReminderEvent, 'title' | 'body' | 'doseEventIds'>;

export interface PlannedNotification extends NotificationContent {
  kind: NotificationKind;
  triggerAt: number;
  /** Distinguishes notifications of one kind at one instant: a due instant or a medicine id. */
  subject: string;
}

// An id is `kind:triggerAt:subject#uuid`. The key before `#` matches a pending notification to its
// plan. The uuid makes each id single-use, since Android can apply a cancel after a later create.

export function getPlannedKey({ kind, triggerAt, subject }: PlannedNotification): string {
  return `${kind}:${triggerAt}:${subject}`;
}

export function getEventKey({ id }: ReminderEvent): string {
  return id.slice(0, id.indexOf('#'));
}

export function hasKind({ id }: ReminderEvent, kind: NotificationKind): boolean {
  return id.startsWith(`${kind}:`);
}

export function createReminderEvent(
  planned: PlannedNotification,
  id = `${getPlannedKey(planned)}#${createUuid()}`,
): ReminderEvent {
  const { triggerAt, title, body, doseEventIds } = planned;
  return { id, triggerAt, title, body, doseEventIds };
}
