import noop from 'lodash/noop';
import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';
import { createAppRuntime } from '../src/app/createAppRuntime';
import { ControlPanel } from './controls/ControlPanel';
import { StartupError } from './controls/StartupError';
import { SystemUi } from './controls/SystemUi';
import { applyScreenDimensions } from './device/applyScreenDimensions';
import { applyTextScale } from './device/applyTextScale';
import { cancelClicksAfterDrags } from './device/cancelClicksAfterDrags';
import { createSimulator } from './device/createSimulator';
import { getElement } from './getElement';
import { parseLaunchOptions } from './launchOptions';
import { seedScenario } from './scenarios/seedScenario';

// The app's error boundary logs what it catches.
const appRoot = createRoot(getElement('app'), { onCaughtError: noop });

async function startPreview(): Promise<void> {
  const options = parseLaunchOptions(window.location.search);
  const simulator = createSimulator(options);
  const runtime = createAppRuntime(simulator.services);

  if (options.scenario) {
    await seedScenario(await runtime.getContext(), options.scenario);
  }
  await simulator.start();
  window.history.replaceState(null, '', window.location.pathname);

  applyScreenDimensions(getElement('screen'));
  applyTextScale(simulator.state.textScale);
  cancelClicksAfterDrags(getElement('app'));
  appRoot.render(<App runtime={runtime} />);
  createRoot(getElement('system-ui')).render(<SystemUi simulator={simulator} />);
  createRoot(getElement('control-panel')).render(<ControlPanel simulator={simulator} />);
  window.previewDevice = simulator.device;
}

startPreview().catch((error: unknown) => {
  console.error(error);
  appRoot.render(<StartupError message={String(error)} />);
});
