import { insertDoseEvents } from '../../features/doses/doseEventRepository';
import { setDoseResolution } from '../../features/doses/recording/doseResolution';
import { createUnresolvedEvent } from '../../features/doses/scheduling/doseGeneration';
import { getMedicine } from '../../features/medicines/medicineRepository';
import { toLocalDateTime } from '../../shared/time/timeZone';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';
import type { DoseChange } from './recordDoses';

interface LoggedDose {
  medicineId: string;
  doseAmount: number;
  /** Defaults to now. */
  takenAt?: number;
}

/** Records a dose outside the schedule. Returns the changes with which `recordDoses` undoes it. */
export function logDose(
  context: CommandContext,
  { medicineId, doseAmount, takenAt }: LoggedDose,
): Promise<DoseChange[]> {
  return runWrite(context, ['doses'], (database, time) => {
    const medicine = getMedicine(database, medicineId);
    const actedAt = takenAt ?? time.nowMs;
    const event = createUnresolvedEvent(medicine, {
      ...toLocalDateTime(actedAt, time.timeZone),
      kind: medicine.schedule.repeat.kind === 'asNeeded' ? 'asNeeded' : 'extra',
      doseTimeId: null,
      scheduledAt: actedAt,
      doseAmount,
    });
    insertDoseEvents(database, [event]);
    setDoseResolution(database, event, { resolution: 'taken', actedAt }, time);
    return [{ doseEventId: event.id, resolution: null }];
  });
}
