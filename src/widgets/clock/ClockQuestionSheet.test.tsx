import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/support/controls';
import { addMedicine } from '../../../test/support/doses';
import { listPendingTimes } from '../../../test/support/notifications';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';

const QUESTION = 'Are the date and time right?';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  app.setClock('03-01 07:00');
  await addMedicine(app);
  app.setClock('02-01 07:00');
  await renderApp(app);
  await screen.findByRole('heading', { name: QUESTION });
});

it("gives today's notifications after Yes", async () => {
  await pressButton('Yes, they’re right');

  expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 08:00');
});

it("opens the phone's settings after No", async () => {
  await pressButton('No, open phone settings');

  expect(app.services.systemSettings.openedPages).toEqual(['dateAndTime']);
});

it('returns when a medicine is saved without an answer', async () => {
  await pressButton('Not now');
  await pressControl('tab', 'Medicines');
  await pressButton(/^Metformin/);

  await pressButton('Save medicine');

  expect(await screen.findByRole('heading', { name: QUESTION })).toBeOnTheScreen();
});
