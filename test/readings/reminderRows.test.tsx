import { act, screen } from '@testing-library/react-native';

import { setKindEnabled } from '../../src/commands/readings/changeReadingKinds';
import { saveReadingReminder } from '../../src/commands/readings/changeReadingReminders';
import { buildReadingReminder } from '../builders/buildReading';
import { fillField, pressButton } from '../support/controls';
import { addMedicine } from '../support/doses';
import { listPendingTimes } from '../support/notifications';
import { renderApp } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await saveReadingReminder(app.context, buildReadingReminder({ kindId: 'weight' }));
});

describe('logging a reading from its row on Today', () => {
  beforeEach(async () => {
    await renderApp(app);
    await pressButton('Log: Weight');
    await fillField('Weight, kg', '80');
    await pressButton('Save reading');
  });

  it('marks the row as logged', async () => {
    expect(await screen.findByText('Logged')).toBeOnTheScreen();
  });

  it('plans the notification again once the reading is deleted', async () => {
    await pressButton(/Logged/);

    await pressButton('Delete reading');
    await act(() => app.context.notificationSync.queue);

    expect((await listPendingTimes(app, 'reading'))[0]).toBe('02-01 08:00');
  });
});

it("leaves the reminder out of the day's dose count", async () => {
  await addMedicine(app);

  await renderApp(app);

  expect(await screen.findByText(/0 of 2 taken/)).toBeOnTheScreen();
});

it('cancels the notifications of a kind that is turned off', async () => {
  await setKindEnabled(app.context, 'weight', false);

  expect(await listPendingTimes(app, 'reading')).toEqual([]);
});
