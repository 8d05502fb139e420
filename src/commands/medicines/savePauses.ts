import { applyPauseEnd, type PauseEndRequest } from '../../features/doses/pausing/pauseEnd';
import { applyPauseRequest, type PauseRequest } from '../../features/doses/pausing/pauseRequest';
import type { CommandContext } from '../CommandContext';
import { runDatedWrite } from '../runWrite';

/** Pauses or resumes all medicines of `request`, or none of them. */
export function savePauses(context: CommandContext, request: PauseRequest): Promise<void> {
  return runDatedWrite(context, (database, time) => applyPauseRequest(database, request, time));
}

export function changePauseEnd(context: CommandContext, request: PauseEndRequest): Promise<void> {
  return runDatedWrite(context, (database, time) => applyPauseEnd(database, request, time));
}
