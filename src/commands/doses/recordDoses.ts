import { findDoseEvent } from '../../features/doses/doseEventRepository';
import {
  type ResolutionChange,
  setDoseResolution,
} from '../../features/doses/recording/doseResolution';
import type { CommandContext } from '../CommandContext';
import { runScheduleWrite } from '../runWrite';

export interface DoseChange extends ResolutionChange {
  doseEventId: string;
}

/**
 * Applies all changes or none, and returns the changes that undo them. An event that no longer
 * exists is left out.
 */
export function recordDoses(context: CommandContext, changes: DoseChange[]): Promise<DoseChange[]> {
  return runScheduleWrite(context, (database, time) => {
    const undoChanges: DoseChange[] = [];
    for (const { doseEventId, ...change } of changes) {
      const event = findDoseEvent(database, doseEventId);
      if (event !== null) {
        setDoseResolution(database, event, change, time);
        undoChanges.push({ doseEventId, resolution: event.resolution, actedAt: event.actedAt });
      }
    }
    return undoChanges;
  });
}
