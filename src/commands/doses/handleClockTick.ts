import { isRefreshCurrent } from '../../features/doses/scheduling/doseRefresh';
import { invalidateScope } from '../../shared/database/queryCache';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { reportSyncFailure } from '../reminders/syncNotifications';
import { refreshDoseEvents } from './refreshDoseEvents';

/** Rereads statuses, and refreshes the events if the date or zone has changed. Never rejects. */
export async function handleClockTick(context: CommandContext): Promise<void> {
  try {
    if (isRefreshCurrent(context.database, readCurrentTime(context.services.clock))) {
      await invalidateScope(context.queryClient, 'doses');
    } else {
      await refreshDoseEvents(context);
    }
  } catch (error) {
    reportSyncFailure(context, error);
  }
}
