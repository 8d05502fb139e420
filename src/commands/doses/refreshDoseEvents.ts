import noop from 'lodash/noop';

import type { CommandContext } from '../CommandContext';
import { reportSyncFailure } from '../reminders/syncNotifications';
import { runScheduleWrite } from '../runWrite';

/** Refills events and notifications. Never rejects: the reminder status reports a failure. */
export async function refreshDoseEvents(context: CommandContext): Promise<void> {
  try {
    // Every `runScheduleWrite` includes the refresh, so an empty write is a refresh alone.
    await runScheduleWrite(context, noop);
  } catch (error) {
    reportSyncFailure(context, error);
  }
}
