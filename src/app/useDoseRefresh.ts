import { useEffect } from 'react';

import { handleClockTick } from '../commands/doses/handleClockTick';
import { handleAppOpen } from '../commands/reminders/handleAppOpen';
import { useCommandContext } from '../commands/useCommand';

/** Keeps dose events, their statuses and the notifications current while the UI is mounted. */
export function useDoseRefresh(): void {
  const context = useCommandContext();

  useEffect(() => {
    void handleAppOpen(context);
    return context.services.appState.onChange(status => {
      if (status === 'active') {
        void handleAppOpen(context);
      }
    });
  }, [context]);

  useEffect(() => context.services.clock.onTick(() => void handleClockTick(context)), [context]);
}
