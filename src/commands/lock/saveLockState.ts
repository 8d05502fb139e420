import type { LockState } from '../../features/lock/lockState';
import { updateLockState } from '../../features/lock/lockStateRepository';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

export function saveLockState(context: CommandContext, changes: Partial<LockState>): Promise<void> {
  return runWrite(context, ['lock'], database => updateLockState(database, changes));
}
