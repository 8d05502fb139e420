import type { Clock } from '../../src/shared/platform/deviceSources';
import type { FakeAppState } from './AppStateSource';
import { createListenerSet } from './createListenerSet';
import { type DeviceState, parseInstant } from './DeviceState';

export interface FakeClock extends Clock {
  setTime: (isoInstant: string) => void;
  setTimeZone: (timeZone: string) => void;
  emitTick: () => void;
}

/** The time stands still between `setTime` calls. */
export function createFakeClock(state: DeviceState, appState: FakeAppState): FakeClock {
  const tickListeners = createListenerSet();

  appState.onChange(status => {
    if (status === 'active') {
      tickListeners.emit();
    }
  });

  return {
    getNowMs: () => state.nowMs,
    getTimeZone: () => state.timeZone,
    onTick: tickListeners.add,
    emitTick: tickListeners.emit,
    setTime(isoInstant) {
      state.nowMs = parseInstant(isoInstant);
      tickListeners.emit();
    },
    setTimeZone(timeZone) {
      state.timeZone = timeZone;
      tickListeners.emit();
    },
  };
}
