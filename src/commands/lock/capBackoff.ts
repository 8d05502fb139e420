import { capLockedUntil } from '../../features/lock/backoff';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

export function capBackoff(context: CommandContext): Promise<void> {
  return runWrite(context, ['lock'], capLockedUntil);
}
