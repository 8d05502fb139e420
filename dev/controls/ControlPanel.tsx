import { type ReactElement, useReducer } from 'react';

import type { Simulator } from '../device/createSimulator';
import { ClockControls } from './ClockControls';
import { DisplayControls } from './DisplayControls';
import { PermissionControls } from './PermissionControls';
import { ScenarioControls } from './ScenarioControls';
import { useIsFramed } from './useIsFramed';
import { useSimulatorUpdates } from './useSimulatorUpdates';

interface ControlPanelProps {
  simulator: Simulator;
}

export function ControlPanel({ simulator }: ControlPanelProps): ReactElement | null {
  useSimulatorUpdates(simulator);
  // Without a render in the same event, a changed input would show its old value until the next poll.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isFramed = useIsFramed();
  const { fakes, device } = simulator;
  const isActive = fakes.appState.getStatus() === 'active';

  if (!isFramed) {
    return null;
  }
  return (
    <div className="control-panel" onChange={forceRender}>
      <header>
        <h1>Doselight preview</h1>
        <p>The phone app, on a simulated device.</p>
      </header>
      <div className="button-row">
        <button onClick={() => device.setAppState(isActive ? 'background' : 'active')}>
          {isActive ? 'Leave the app' : 'Return to the app'}
        </button>
        <button onClick={() => device.restart()}>Restart the app</button>
      </div>
      <ScenarioControls simulator={simulator} />
      <ClockControls simulator={simulator} />
      <DisplayControls simulator={simulator} />
      <PermissionControls simulator={simulator} />
    </div>
  );
}
