import { getTimeZone } from 'react-native-localize';

import type { Clock } from '../shared/platform/deviceSources';
import { MINUTE_MS } from '../shared/time/durations';
import { appState } from './appState';

function getMsUntilNextMinute(): number {
  return MINUTE_MS - (Date.now() % MINUTE_MS);
}

export const clock: Clock = {
  getNowMs: () => Date.now(),

  // Asks the system on each call, because Hermes can keep the old zone after a change.
  getTimeZone,

  onTick(listener) {
    let timerId = setTimeout(handleTick, getMsUntilNextMinute());

    function handleTick(): void {
      clearTimeout(timerId);
      timerId = setTimeout(handleTick, getMsUntilNextMinute());
      listener();
    }

    // Timers are suspended in the background, so a return also realigns the timer.
    const unsubscribeFromAppState = appState.onChange(status => {
      if (status === 'active') {
        handleTick();
      }
    });

    return () => {
      clearTimeout(timerId);
      unsubscribeFromAppState();
    };
  },
};
