import type { DoseEvent } from './doseEvent';
import { isCounted } from './doseStatus';

export interface DoseProgress {
  takenCount: number;
  scheduledCount: number;
}

/** Leaves out the doses that the user logged outside the schedule. */
export function getDoseProgress(doses: DoseEvent[]): DoseProgress {
  const scheduledDoses = doses.filter(dose => dose.kind === 'scheduled' && isCounted(dose));
  return {
    takenCount: scheduledDoses.filter(dose => dose.resolution === 'taken').length,
    scheduledCount: scheduledDoses.length,
  };
}
