import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { pressButton } from '../../../test/support/controls';
import { addMedicine } from '../../../test/support/doses';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { App } from '../../app/App';
import * as statusChipModule from '../../widgets/doses/DoseStatusChip';

// Each row renders one chip.
const renderStatusChip = jest.spyOn(statusChipModule, 'DoseStatusChip');
const handleCommit = jest.fn();

let app;

async function emitThreeClockTicks() {
  for (const localTime of ['07:01', '07:02', '07:03']) {
    await act(async () => app.setClock(`02-01 ${localTime}`));
  }
}

beforeEach(async () => {
  app = await startAppWithProfile();
  await addMedicine(app);
  await addMedicine(app, { name: 'Lisinopril' });
  app.services.appState.setStatus('active');
  render(
    <Profiler id="app" onRender={handleCommit}>
      <App runtime={app.runtime} />
    </Profiler>,
  );
  await act(() => app.context.notificationSync.queue);
  // The tab navigator commits once more, from a timer 32 ms after it mounts.
  await act(() => new Promise(resolve => setTimeout(resolve, 100)));
  jest.clearAllMocks();
});

it('renders only the row of a dose that is taken', async () => {
  await pressButton('Taken: Metformin, 8:00 AM');

  const renderedStatuses = renderStatusChip.mock.calls.map(([props]) => props.status);
  expect(renderedStatuses).toEqual(['taken']);
});

it('renders once a minute while idle', async () => {
  await emitThreeClockTicks();

  expect(handleCommit).toHaveBeenCalledTimes(3);
});

it('renders no row while idle', async () => {
  await emitThreeClockTicks();

  expect(renderStatusChip).not.toHaveBeenCalled();
});
