import type { Unsubscribe } from './Unsubscribe';

export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppStateSource {
  /** React hook that returns the current status. It can skip a status between two renders. */
  useAppState(): AppStateStatus;
  /** Reports every change, synchronously. */
  onChange(listener: (status: AppStateStatus) => void): Unsubscribe;
}
