import { findDoseEvent } from '../../features/doses/doseEventRepository';
import {
  deleteEvent,
  deleteEventsBefore,
  type DoseDeletion,
  restoreEvent,
} from '../../features/doses/history/doseDeletion';
import type { LocalDate } from '../../shared/time/localDate';
import type { CommandContext } from '../CommandContext';
import { runDatedWrite, runScheduleWrite } from '../runWrite';

/** Returns what `restoreDoseEvent` needs, or `null` if the event no longer exists. */
export function deleteDoseEvent(
  context: CommandContext,
  doseEventId: string,
): Promise<DoseDeletion | null> {
  return runDatedWrite(context, (database, time) => {
    const event = findDoseEvent(database, doseEventId);
    return event && deleteEvent(database, event, time);
  });
}

export function restoreDoseEvent(context: CommandContext, deletion: DoseDeletion): Promise<void> {
  return runScheduleWrite(context, database => restoreEvent(database, deletion));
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
