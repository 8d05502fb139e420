import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../../src/shared/time/durations';
import type { Simulator } from '../device/createSimulator';

/** Renders the caller again whenever a value that the controls display has changed. */
export function useSimulatorUpdates({ state, fakes, onPoll }: Simulator): void {
  useSyncExternalStore(onPoll, () =>
    JSON.stringify([
      { ...state, nowMs: Math.floor(state.nowMs / MINUTE_MS), photos: null, temporaryFiles: null },
      fakes.appState.getStatus(),
      fakes.systemSettings.openedPages,
    ]),
  );
}
