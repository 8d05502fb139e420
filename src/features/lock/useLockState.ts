import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import type { LockState } from './lockState';
import { getLockState } from './lockStateRepository';

export function useLockState(): LockState {
  return useDatabaseValue(['lock'], getLockState);
}
