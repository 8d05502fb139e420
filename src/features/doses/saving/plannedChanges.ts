import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { getMedicineForEdit } from '../../medicines/medicineRepository';
import { removePause, replaceVersion } from '../../medicines/regimen/historyEdits';
import { listPlannedVersions } from '../../medicines/regimen/regimenHistory';
import { applyMedicineChange } from '../scheduling/dosePlanRepository';

/** `changeId` is the id of a version or of a pause. It must not have started. */
export function removePlannedChange(
  database: Database,
  medicineId: string,
  changeId: string,
  time: CurrentTime,
): void {
  const { today } = time;
  const medicine = getMedicineForEdit(database, medicineId, today);
  const version = listPlannedVersions(medicine, today).find(({ id }) => id === changeId);
  const pause = medicine.pauses.find(({ id, startDate }) => id === changeId && startDate > today);
  if (version) {
    applyMedicineChange(database, medicine, replaceVersion(medicine, version, []), time);
  } else if (pause) {
    applyMedicineChange(database, medicine, removePause(medicine, pause, today), time);
  } else {
    throw new RefusalError('changeNoLongerPlanned');
  }
}
