import { findDoseEvent } from '../../features/doses/doseEventRepository';
import { deleteEvent, deleteEventsBefore } from '../../features/doses/history/doseDeletion';
import type { LocalDate } from '../../shared/time/localDate';
import type { CommandContext } from '../CommandContext';
import { runDatedWrite } from '../runWrite';

export function deleteDoseEvent(context: CommandContext, doseEventId: string): Promise<void> {
  return runDatedWrite(context, (database, time) => {
    const event = findDoseEvent(database, doseEventId);
    if (event !== null) {
      deleteEvent(database, event, time);
    }
  });
}

/** `beforeDate` is exclusive, and at most today. */
export function deleteDoseEventsBefore(
  context: CommandContext,
  beforeDate: LocalDate,
): Promise<void> {
  return runDatedWrite(context, (database, time) =>
    deleteEventsBefore(database, beforeDate, time.today),
  );
}
