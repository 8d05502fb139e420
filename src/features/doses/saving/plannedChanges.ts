import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import { getMedicineForEdit } from '../../medicines/medicineRepository';
import { removePause, replaceVersion } from '../../medicines/regimen/historyEdits';
import type { RegimenHistory } from '../../medicines/regimen/regimen';
import { listPlannedVersions } from '../../medicines/regimen/regimenHistory';
import { getFirstChangeableDate } from '../doseStatus';
import { replanLaterResumptions } from '../pausing/planResumption';
import { applyMedicineChange, readStoredDoses } from '../scheduling/dosePlanRepository';

function omitChange(history: RegimenHistory, changeId: string, today: LocalDate): RegimenHistory {
  const version = listPlannedVersions(history, today).find(({ id }) => id === changeId);
  if (version) {
    return replaceVersion(history, version, []);
  }
  const pause = history.pauses.find(({ id, startDate }) => id === changeId && startDate > today);
  if (pause) {
    return removePause(history, pause, today);
  }
  throw new RefusalError('changeNoLongerPlanned');
}

/** `changeId` is the id of a version or of a pause. It must not have started. */
export function removePlannedChange(
  database: Database,
  medicineId: string,
  changeId: string,
  time: CurrentTime,
): void {
  const { today } = time;
  const previous = getMedicineForEdit(database, medicineId, today);
  const stored = readStoredDoses(database, medicineId, getFirstChangeableDate(today));
  const editedMedicine = { ...previous, ...omitChange(previous, changeId, today) };
  const medicine = replanLaterResumptions(editedMedicine, today, { previous, stored, time });
  applyMedicineChange(database, previous, medicine, time);
}
