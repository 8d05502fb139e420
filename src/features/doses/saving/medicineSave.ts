import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { MedicineDraft } from '../../medicines/medicine';
import { getMedicineForEdit, storeMedicine } from '../../medicines/medicineRepository';
import { parseMedicineDraft } from '../../medicines/medicineSchema';
import { applyDosePlan } from '../scheduling/dosePlanRepository';
import { saveSupply } from '../supply/supplyCounts';
import { planCreation } from './planCreation';
import { getFirstEditedDate, planEdit } from './planEdit';
import { NO_CHOICES, type SaveChoices, type SavePlan } from './savePlan';

/** Computes the result of saving `draft`, whose regimen must be valid. Writes nothing. */
export function planMedicineSave(
  database: Database,
  draft: MedicineDraft,
  choices: SaveChoices,
  time: CurrentTime,
): SavePlan {
  if (draft.id === null) {
    return planCreation(draft, time);
  }
  const firstDate = getFirstEditedDate(choices, draft.schedule.endDate, time.today);
  const previous = getMedicineForEdit(database, draft.id, firstDate);
  return planEdit(database, previous, draft, choices, time);
}

/** `null` without a draft, and until the first plan is read. */
export function useSavePlan(draft: MedicineDraft | null, choices = NO_CHOICES): SavePlan | null {
  const { data } = useDatabaseQuery(
    ['doses', 'savePlan', draft, choices],
    (database, time) => draft && planMedicineSave(database, draft, choices, time),
  );
  return data ?? null;
}

/** Stores the medicine and its events. Throws if a question of `plan` has no answer. */
export function applySavePlan(database: Database, plan: SavePlan): void {
  if (!plan.isComplete) {
    throw new RefusalError('choiceRequired');
  }
  storeMedicine(database, plan.previous, plan.medicine);
  applyDosePlan(database, plan.dosePlan);
}

/** Creates, edits, pauses or resumes a medicine together with its events, and returns its id. */
export function applyMedicineDraft(
  database: Database,
  draft: MedicineDraft,
  choices: SaveChoices,
  time: CurrentTime,
): string {
  const plan = planMedicineSave(database, parseMedicineDraft(draft), choices, time);
  applySavePlan(database, plan);
  saveSupply(database, plan, draft);
  return plan.medicine.id;
}
