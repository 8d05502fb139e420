import type { ReminderScheduler } from '../../shared/platform/ReminderScheduler';
import type { CommandContext } from '../CommandContext';
import { refreshDoseEvents } from '../doses/refreshDoseEvents';
import { runBestEffort } from '../runBestEffort';

/** Clears the delivered notifications that only ask the user to open the app. */
async function clearOpenRequests(scheduler: ReminderScheduler): Promise<void> {
  for (const event of await scheduler.listDelivered()) {
    if (event.kind === 'renewal' || event.kind === 'syncFailure') {
      await scheduler.cancel(event.id);
    }
  }
}

/**
 * Runs at a cold start and on each return to the foreground. Never rejects. A background refresh
 * leaves a delivered renewal in place, since it is the only notification of the dose due then.
 */
export async function handleAppOpen(context: CommandContext): Promise<void> {
  context.notificationSync.processMode = 'opened';
  await refreshDoseEvents(context);
  await runBestEffort(context, 'clearOpenRequests', () =>
    clearOpenRequests(context.services.reminderScheduler),
  );
}
