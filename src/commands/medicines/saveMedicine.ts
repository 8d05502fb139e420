import { applyMedicineDraft } from '../../features/doses/scheduling/applyMedicineDraft';
import type { MedicineDraft } from '../../features/medicines/medicine';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

/** Creates, edits, pauses or resumes a medicine, and returns its id. */
export function saveMedicine(context: CommandContext, draft: MedicineDraft): Promise<string> {
  return runWrite(context, ['doses'], (database, time) =>
    applyMedicineDraft(database, draft, time),
  );
}
