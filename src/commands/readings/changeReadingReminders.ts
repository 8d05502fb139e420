import {
  deleteReminderRow,
  type ReadingReminder,
  reminderSchema,
  upsertReadingReminder,
} from '../../features/readings/reminders/reminderRepository';
import type { CommandContext } from '../CommandContext';
import { runReadingWrite } from './runReadingWrite';

/** Creates the reminder, or replaces the one with its id. */
export function saveReadingReminder(
  context: CommandContext,
  reminder: ReadingReminder,
): Promise<void> {
  return runReadingWrite(context, database => {
    const { error } = reminderSchema.validate(reminder);
    if (error) {
      throw new RangeError(`reminder is invalid: ${error.message}`);
    }
    upsertReadingReminder(database, reminder);
  });
}

export function deleteReadingReminder(context: CommandContext, reminderId: string): Promise<void> {
  return runReadingWrite(context, database => deleteReminderRow(database, reminderId));
}
