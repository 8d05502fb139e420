import type {
  NotificationKind,
  ReminderActionType,
  ReminderEvent,
} from '../../src/shared/platform/ReminderScheduler';
import type { ShortDateTime, TestApp } from './TestApp';

export async function listPending(app: TestApp, kind: NotificationKind): Promise<ReminderEvent[]> {
  const events = await app.services.reminderScheduler.listPending();
  return events.filter(event => event.kind === kind);
}

export async function listPendingTimes(
  app: TestApp,
  kind: NotificationKind,
): Promise<ShortDateTime[]> {
  const events = await listPending(app, kind);
  return events.map(event => app.formatTime(event.triggerAt));
}

export function listDelivered(app: TestApp): Promise<ReminderEvent[]> {
  return app.services.reminderScheduler.listDelivered();
}

export async function getLastDelivered(app: TestApp): Promise<ReminderEvent> {
  const event = (await listDelivered(app)).pop();
  if (!event) {
    throw new Error('No notification is delivered');
  }
  return event;
}

export async function pressLastDelivered(app: TestApp, type: ReminderActionType): Promise<void> {
  const { id } = await getLastDelivered(app);
  await app.services.reminderScheduler.pressAction(id, type);
}
