import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { getMedicineForEdit } from '../../medicines/medicineRepository';
import { addPause, removePause } from '../../medicines/regimen/historyEdits';
import type { Pause } from '../../medicines/regimen/regimen';
import { findPauseOnDate } from '../../medicines/regimen/regimenHistory';
import { getFirstChangeableDate } from '../doseStatus';
import { createSaveResult, type SavePlan } from '../saving/savePlan';
import { applyMedicineChange, readStoredDoses } from '../scheduling/dosePlanRepository';
import { planResumption } from './planResumption';

/** Gives a pause that is not over another end. */
export interface PauseEndRequest {
  medicineId: string;
  pauseId: string;
  /** The first date after the pause. With `null`, it lasts until the user resumes. */
  resumeDate: LocalDate | null;
  /** An index into the plan's `resumeOptions`. */
  resumeOptionIndex: number | null;
}

interface PauseEndPlan extends Pick<SavePlan, 'resumeOptions' | 'isComplete'> {
  previous: Medicine;
  medicine: Medicine;
}

/** An earlier date would resume the medicine at once, or cancel a planned pause. */
export function getEarliestResumeDate(pause: Pause, today: LocalDate): LocalDate {
  return addDays(getLaterDate(pause.startDate, today), 1);
}

function planPauseEnd(
  database: Database,
  { medicineId, pauseId, resumeDate, resumeOptionIndex }: PauseEndRequest,
  time: CurrentTime,
): PauseEndPlan {
  const { today } = time;
  const previous = getMedicineForEdit(database, medicineId, today);
  const storedPause = previous.pauses.find(({ id }) => id === pauseId);
  if (storedPause === undefined || (storedPause.endDate ?? today) < today) {
    throw new RefusalError('pauseNoLongerChangeable');
  }
  if (resumeDate !== null && resumeDate < getEarliestResumeDate(storedPause, today)) {
    throw new RefusalError('pastResumeDate');
  }

  const endDate = resumeDate && addDays(resumeDate, -1);
  const editedPause = { ...storedPause, endDate, savedAt: time.nowMs };
  const history = addPause(removePause(previous, storedPause, today), editedPause, today);
  // `addPause` extends `editedPause` over a later pause that it now overlaps.
  const pause = findPauseOnDate(history, editedPause.startDate) ?? editedPause;

  const startDate = getFirstChangeableDate(today);
  const stored = readStoredDoses(database, medicineId, getEarlierDate(startDate, pause.startDate));
  const result = createSaveResult({ ...previous, ...history }, stored, { startDate }, time);
  return {
    previous,
    ...planResumption(result, pause, resumeOptionIndex, { previous, stored, time }),
  };
}

export function usePauseEndPlan(request: PauseEndRequest): UseQueryResult<PauseEndPlan> {
  return useDatabaseQuery(['doses', 'pauseEndPlan', request], (database, time) =>
    planPauseEnd(database, request, time),
  );
}

export function applyPauseEnd(
  database: Database,
  request: PauseEndRequest,
  time: CurrentTime,
): void {
  const { previous, medicine, isComplete } = planPauseEnd(database, request, time);
  if (!isComplete) {
    throw new RefusalError('choiceRequired');
  }
  applyMedicineChange(database, previous, medicine, time);
}
