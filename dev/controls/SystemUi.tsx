import type { ReactElement } from 'react';

import { toLocalDateTime } from '../../src/shared/time/timeZone';
import type { Simulator } from '../device/createSimulator';
import { APP_ICON_URL } from './NotificationBanner';
import { NotificationList } from './NotificationList';
import { StatusBar } from './StatusBar';
import { SystemSettingsDialog } from './SystemSettingsDialog';
import { useIsFramed } from './useIsFramed';
import { useSimulatorUpdates } from './useSimulatorUpdates';

interface SystemUiProps {
  simulator: Simulator;
}

/** What the phone's operating system draws over the app. */
export function SystemUi({ simulator }: SystemUiProps): ReactElement {
  useSimulatorUpdates(simulator);
  const isFramed = useIsFramed();
  const { state, fakes, device } = simulator;
  const newestEvent = state.deliveredEvents.at(-1);

  return (
    <div style={{ colorScheme: state.colorScheme }}>
      {isFramed && fakes.appState.getStatus() === 'background' && (
        <button className="home-screen" onClick={() => device.setAppState('active')}>
          <img src={APP_ICON_URL} alt="" />
          Open Doselight
        </button>
      )}
      {isFramed && <StatusBar time={toLocalDateTime(state.nowMs, state.timeZone).localTime} />}
      {newestEvent && state.reminderLabels && (
        // The key expands a collapsed list when a notification arrives.
        <NotificationList
          key={newestEvent.id}
          events={state.deliveredEvents.toReversed()}
          labels={state.reminderLabels}
          device={device}
        />
      )}
      <SystemSettingsDialog simulator={simulator} />
    </div>
  );
}
