import pick from 'lodash/pick';

import { findDoseEvent } from '../../features/doses/doseEventRepository';
import { getSnoozeInstant } from '../../features/doses/recording/doseDetails';
import {
  insertLoggedDose,
  type LoggedDose,
  RECORD_FIELDS,
  type ResolutionChange,
  setDoseResolution,
  setDoseSnooze,
} from '../../features/doses/recording/doseResolution';
import type { LocalTime } from '../../shared/time/localTime';
import type { CommandContext } from '../CommandContext';
import { runRecordWrite, runScheduleWrite } from '../runWrite';

export interface DoseChange extends ResolutionChange {
  doseEventId: string;
}

/**
 * Applies all changes or none, and returns the changes that undo them. An event that no longer
 * exists is left out.
 */
export function recordDoses(context: CommandContext, changes: DoseChange[]): Promise<DoseChange[]> {
  return runRecordWrite(context, (database, time) => {
    const undoChanges: DoseChange[] = [];
    for (const { doseEventId, ...change } of changes) {
      const event = findDoseEvent(database, doseEventId);
      if (event !== null) {
        setDoseResolution(database, event, change, time);
        undoChanges.push({ doseEventId, ...pick(event, RECORD_FIELDS) });
      }
    }
    return undoChanges;
  });
}

/** Repeats the notification of an unresolved dose at the next occurrence of `localTime`. */
export function snoozeDoseUntil(
  context: CommandContext,
  doseEventId: string,
  localTime: LocalTime,
): Promise<void> {
  return runScheduleWrite(context, (database, time) =>
    setDoseSnooze(database, doseEventId, getSnoozeInstant(localTime, time), time.nowMs),
  );
}

/** Records a dose outside the schedule. Returns the changes with which `recordDoses` undoes it. */
export function logDose(context: CommandContext, dose: LoggedDose): Promise<DoseChange[]> {
  return runScheduleWrite(context, (database, time) => [
    { doseEventId: insertLoggedDose(database, dose, time), resolution: null },
  ]);
}
