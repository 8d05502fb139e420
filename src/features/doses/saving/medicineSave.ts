import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import type { MedicineDraft } from '../../medicines/medicine';
import { getMedicineForEdit, storeMedicine } from '../../medicines/medicineRepository';
import { parseMedicineDraft } from '../../medicines/medicineSchema';
import { findLastTakenEvent } from '../doseEventRepository';
import { getFirstChangeableDate } from '../doseStatus';
import { applyDosePlan } from '../scheduling/dosePlanRepository';
import { saveSupply } from '../supply/supplyCounts';
import { getFirstEditedDate } from './editDates';
import { planCreation } from './planCreation';
import { planEdit } from './planEdit';
import { getSaveIntent } from './saveIntent';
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

/** Whether the change sheet has to precede the save of `draft`. Plans no event. */
export function needsConfirmation(
  database: Database,
  draft: MedicineDraft,
  today: LocalDate,
): boolean {
  if (draft.id === null) {
    return false;
  }
  const medicine = getMedicineForEdit(database, draft.id, getFirstChangeableDate(today));
  const hasTakenDose = findLastTakenEvent(database, draft.id) !== null;
  return getSaveIntent(medicine, draft, hasTakenDose, today).kind !== 'immediate';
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
  const parsedDraft = parseMedicineDraft(draft);
  const plan = planMedicineSave(database, parsedDraft, choices, time);
  applySavePlan(database, plan);
  saveSupply(database, plan, parsedDraft);
  return plan.medicine.id;
}
