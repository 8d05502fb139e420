import { capLockedUntil } from '../../features/lock/backoff';
import { type LockState, updateLockState } from '../../features/lock/lockState';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

export function saveLockState(context: CommandContext, changes: Partial<LockState>): Promise<void> {
  return runWrite(context, ['lock'], database => updateLockState(database, changes));
}

export function capBackoff(context: CommandContext): Promise<void> {
  return runWrite(context, ['lock'], capLockedUntil);
}
