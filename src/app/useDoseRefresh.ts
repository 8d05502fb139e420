import { useEffect, useState } from 'react';

import { handleClockTick, refreshDoseEvents } from '../commands/doses/refreshDoseEvents';
import { handleAppOpen } from '../commands/reminders/handleAppOpen';
import { useCommandContext } from '../commands/useCommand';

/** Keeps dose events, their statuses and the notifications current while the UI is mounted. */
export function useDoseRefresh(): void {
  const context = useCommandContext();
  const [statusAtMount] = useState(context.services.appState.useAppState());

  useEffect(() => {
    // iOS also mounts the UI for a background action, when the user has not opened the app.
    if (statusAtMount === 'background') {
      void refreshDoseEvents(context);
    } else {
      void handleAppOpen(context);
    }
    return context.services.appState.onChange(status => {
      if (status === 'active') {
        void handleAppOpen(context);
      }
    });
  }, [context, statusAtMount]);

  useEffect(() => context.services.clock.onTick(() => void handleClockTick(context)), [context]);
}
