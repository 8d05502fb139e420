import { applyMedicineDraft, needsConfirmation } from '../../features/doses/saving/medicineSave';
import { removePlannedChange } from '../../features/doses/saving/plannedChanges';
import { NO_CHOICES, type SaveChoices } from '../../features/doses/saving/savePlan';
import type { MedicineDraft } from '../../features/medicines/medicine';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';
import { assertClockTrusted, runDatedWrite } from '../runWrite';

/** Creates, edits, pauses or resumes a medicine, and returns its id. */
export function saveMedicine(
  context: CommandContext,
  draft: MedicineDraft,
  choices: SaveChoices = NO_CHOICES,
): Promise<string> {
  return runDatedWrite(context, (database, time) =>
    applyMedicineDraft(database, draft, choices, time),
  );
}

/** Saves `draft` if that needs no confirmation. Otherwise nothing is written. */
export async function submitMedicine(
  context: CommandContext,
  draft: MedicineDraft,
): Promise<'saved' | 'needsConfirmation'> {
  const { database, services } = context;
  const time = readCurrentTime(services.clock);
  assertClockTrusted(context, time);
  if (needsConfirmation(database, draft, time.today)) {
    return 'needsConfirmation';
  }
  await saveMedicine(context, draft);
  return 'saved';
}

/** `changeId` is the id of a version or of a pause that has not started. */
export function cancelPlannedChange(
  context: CommandContext,
  medicineId: string,
  changeId: string,
): Promise<void> {
  return runDatedWrite(context, (database, time) =>
    removePlannedChange(database, medicineId, changeId, time),
  );
}
