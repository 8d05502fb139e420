import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/controls';
import { addMedicine, takeDoseOnTime } from '../../../test/support/doses';
import { listDoseRowLabels } from '../../../test/support/doseScreens';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await addMedicine(app, { endDate: '2027-03-01' });
  await takeDoseOnTime(app, '02-01 08:00');
  app.setClock('02-02 07:00');
  await renderApp(app);
});

it('opens on the day that was tapped in the week strip', async () => {
  await pressButton('Monday, February 1, 1 of 2 taken');

  expect(listDoseRowLabels()).toEqual([
    'Metformin, 500 mg, 8:00 AM, Taken',
    'Metformin, 500 mg, 8:00 PM, Missed',
  ]);
});

it('shows the planned doses of the next month', async () => {
  await pressButton('Calendar');

  await pressButton('Next month');

  expect(await screen.findByText('500 mg · Last dose')).toBeOnTheScreen();
});

it('says that a day has no doses', async () => {
  await pressButton('Calendar');

  await pressButton('Previous month');

  expect(await screen.findByText('No doses on this day')).toBeOnTheScreen();
});

it('returns to today', async () => {
  await pressButton('Calendar');
  await pressButton('Next month');

  await pressButton('Today');

  expect(screen.getByRole('radio', { name: /^Tuesday, February 2,/ })).toBeChecked();
});
