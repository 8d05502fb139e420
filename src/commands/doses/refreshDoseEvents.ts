import noop from 'lodash/noop';

import type { CommandContext } from '../CommandContext';
import { reportSyncFailure } from '../reminders/syncNotifications';
import { runWrite } from '../runWrite';

/** Refills events and notifications. Never rejects: the reminder status reports a failure. */
export async function refreshDoseEvents(context: CommandContext): Promise<void> {
  try {
    // Every write to the scope `doses` includes the refresh, so an empty write is a refresh alone.
    await runWrite(context, ['doses'], noop);
  } catch (error) {
    reportSyncFailure(context, error);
  }
}
