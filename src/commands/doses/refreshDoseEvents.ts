import { acceptCurrentTime } from '../../features/doses/clock/acceptCurrentTime';
import { isRefreshCurrent } from '../../features/doses/scheduling/doseRefresh';
import { updateDoseState } from '../../features/doses/scheduling/doseState';
import { invalidateScope } from '../../shared/database/queryCache';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { reportSyncFailure } from '../reminders/syncNotifications';
import { runRefresh, runScheduleWrite } from '../runWrite';

/** Refills events and notifications. Never rejects: the reminder status reports a failure. */
export async function refreshDoseEvents(context: CommandContext): Promise<void> {
  try {
    await runRefresh(context);
  } catch (error) {
    reportSyncFailure(context, error);
  }
}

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

/** The user's answer that the date and time are right, although they precede the last write. */
export function confirmClock(context: CommandContext): Promise<void> {
  return runScheduleWrite(context, acceptCurrentTime);
}

export function dismissTravelNotices(context: CommandContext): Promise<void> {
  return runScheduleWrite(context, database =>
    updateDoseState(database, { offsetChangedAt: null }),
  );
}
