import { redatePostdatedEdits } from '../../features/doses/scheduling/postdatedEdits';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

export function applyPostdatedEdits(context: CommandContext): Promise<void> {
  return runWrite(context, ['doses'], redatePostdatedEdits);
}
