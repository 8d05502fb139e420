import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import { createUnchangedDraft } from '../../medicines/medicine';
import { getMedicineForEdit, listMedicineRecords } from '../../medicines/medicineRepository';
import { findPauseOnDate, getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { updateSupply } from '../../medicines/supply/supplyRepository';
import type { MedicineOverview } from '../medicineOverviews';
import { getFirstEditedDate } from '../saving/editDates';
import { applySavePlan } from '../saving/medicineSave';
import { planEdit } from '../saving/planEdit';
import { NO_CHOICES, type SaveChoices, type SavePlan } from '../saving/savePlan';

export type PauseMode = 'pause' | 'resume';

/** Pauses or resumes several medicines on the same dates. */
export interface PauseRequest extends Pick<SaveChoices, 'start' | 'resumeDate'> {
  mode: PauseMode;
  medicineIds: string[];
  /** By medicine id: an index into the `resumeOptions` of that medicine's plan. */
  resumeOptionIndexes: Record<string, number>;
}

/** A medicine whose pause has an end can be paused too, or it would resume during the new pause. */
export function allowsPauseMode(
  { medicine, status }: MedicineOverview,
  mode: PauseMode,
  today: LocalDate,
): boolean {
  return mode === 'resume'
    ? status === 'paused'
    : status !== 'finished' && findPauseOnDate(medicine, today)?.endDate !== null;
}

/** One plan for each medicine, except one that has resumed meanwhile. Writes nothing. */
function planPauseRequest(
  database: Database,
  { mode, medicineIds, start, resumeDate, resumeOptionIndexes }: PauseRequest,
  time: CurrentTime,
): SavePlan[] {
  const firstDate = getFirstEditedDate({ start }, null, time.today);
  const records = listMedicineRecords(database).filter(({ id }) => medicineIds.includes(id));
  const plans = records.map(({ id }) => {
    const medicine = getMedicineForEdit(database, id, firstDate);
    const version = getVersionOnDate(medicine, time.today);
    // A plan neither reads nor writes the draft's `supply`.
    const draft = createUnchangedDraft(medicine, version, null, time.today);
    const choices = {
      ...NO_CHOICES,
      start,
      resumeDate,
      resumeOptionIndex: resumeOptionIndexes[medicine.id] ?? null,
    };
    const state = { isActive: mode === 'resume', extendsPause: true };
    return planEdit(database, medicine, { ...draft, ...state }, choices, time);
  });
  return plans.filter(plan => plan.kind === mode);
}

export function usePausePlans(request: PauseRequest): UseQueryResult<SavePlan[]> {
  return useDatabaseQuery(['doses', 'pausePlans', request], (database, time) =>
    planPauseRequest(database, request, time),
  );
}

export function applyPauseRequest(
  database: Database,
  request: PauseRequest,
  time: CurrentTime,
): void {
  for (const plan of planPauseRequest(database, request, time)) {
    // A plan drops a `resumeDate` that has arrived meanwhile, which would leave the pause endless.
    if (plan.resumeDate !== request.resumeDate) {
      throw new RefusalError('pastResumeDate');
    }
    applySavePlan(database, plan);
    if (plan.kind === 'resume') {
      // A `refillNotificationAt` of `null` is planned again, as after resuming in the editor.
      updateSupply(database, { id: plan.medicine.id, refillNotificationAt: null });
    }
  }
}
