import { useSyncExternalStore } from 'react';

import type { AppStateSource, AppStateStatus } from '../../src/shared/platform/deviceSources';
import { createListenerSet } from './createListenerSet';

export interface FakeAppState extends AppStateSource {
  getStatus: () => AppStateStatus;
  setStatus: (status: AppStateStatus) => void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = createListenerSet<AppStateStatus>();
  let currentStatus: AppStateStatus = 'active';

  function getStatus(): AppStateStatus {
    return currentStatus;
  }

  return {
    useAppState: () => useSyncExternalStore(listeners.add, getStatus),
    onChange: listeners.add,
    getStatus,
    setStatus(status) {
      if (status !== currentStatus) {
        currentStatus = status;
        listeners.emit(status);
      }
    },
  };
}
