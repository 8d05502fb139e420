import { hasReadingReminders } from '../../features/readings/reminders/reminderRepository';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { syncNotifications } from '../reminders/syncNotifications';
import { runWrite } from '../runWrite';

/**
 * For a write to readings, kinds or reading reminders. It syncs notifications only if a reading
 * reminder exists before or after it, since nothing else in those tables affects them.
 */
export async function runReadingWrite<Result>(
  context: CommandContext,
  write: (database: Database, time: CurrentTime) => Result,
): Promise<Result> {
  const { result, affectsNotifications } = await runWrite(
    context,
    ['readings', 'settings'],
    (database, time) => {
      const hadReminders = hasReadingReminders(database);
      return {
        result: write(database, time),
        affectsNotifications: hadReminders || hasReadingReminders(database),
      };
    },
  );
  if (affectsNotifications) {
    await syncNotifications(context);
  }
  return result;
}
