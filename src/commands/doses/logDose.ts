import { insertLoggedDose, type LoggedDose } from '../../features/doses/recording/doseResolution';
import type { CommandContext } from '../CommandContext';
import { runScheduleWrite } from '../runWrite';
import type { DoseChange } from './recordDoses';

/** Records a dose outside the schedule. Returns the changes with which `recordDoses` undoes it. */
export function logDose(context: CommandContext, dose: LoggedDose): Promise<DoseChange[]> {
  return runScheduleWrite(context, (database, time) => [
    { doseEventId: insertLoggedDose(database, dose, time), resolution: null },
  ]);
}
