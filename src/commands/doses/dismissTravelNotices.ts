import { updateDoseState } from '../../features/doses/scheduling/doseState';
import type { CommandContext } from '../CommandContext';
import { runScheduleWrite } from '../runWrite';

export function dismissTravelNotices(context: CommandContext): Promise<void> {
  return runScheduleWrite(context, database =>
    updateDoseState(database, { offsetChangedAt: null }),
  );
}
