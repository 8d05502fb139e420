import type { LockMode } from './lockState';
import { useLockState } from './useLockState';

export function useLockMode(): LockMode {
  return useLockState().lockMode;
}
