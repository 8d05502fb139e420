import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/support/controls';
import { addMedicine, editMedicine, takeDose } from '../../../test/support/doses';
import { listDoseRowLabels } from '../../../test/support/doseScreens';
import { pressLastDelivered } from '../../../test/support/notifications';
import { renderApp, startAppWithProfile } from '../../../test/support/renderApp';
import * as overviewModule from '../../features/doses/today/todayOverview';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

it('invites the first medicine when there are no doses', async () => {
  await renderApp(app);

  expect(screen.getByRole('heading', { name: 'No doses today – add a medicine' })).toBeVisible();
});

it('loads the doses on a retry after a failed read', async () => {
  await addMedicine(app, { times: ['08:00'] });
  const readOverview = jest.spyOn(overviewModule, 'readTodayOverview').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await renderApp(app);
  readOverview.mockRestore();

  await pressButton('Try again');

  expect(listDoseRowLabels()).toEqual(['Metformin, 500 mg, 8:00 AM, Pending']);
});

it('shows a dose as missed when the 2-hour limit passes on screen', async () => {
  await addMedicine(app, { times: ['08:00'] });
  await renderApp(app);

  await act(async () => app.setClock('02-01 10:00'));

  expect(listDoseRowLabels()).toEqual(['Metformin, 500 mg, 8:00 AM, Missed']);
});

it('keeps a late dose under "From yesterday" when midnight passes on screen', async () => {
  await addMedicine(app, { times: ['23:30'] });
  await renderApp(app);

  await act(async () => app.setClock('02-02 00:10'));

  expect(screen.getByRole('heading', { name: 'From yesterday' })).toBeVisible();
});

it('shows the day of a cycle', async () => {
  await addMedicine(app, {
    times: ['08:00'],
    days: { kind: 'cycle', onDayCount: 21, offDayCount: 7 },
  });
  app.setClock('02-05 07:00');

  await renderApp(app);

  expect(screen.getByText('Day 5 of 21')).toBeVisible();
});

it.each([
  ['row', 'The dose has since changed to 1000 mg.'],
  ['next-dose card', 'Metformin: the dose has since changed to 1000 mg.'],
])('says in the %s that a due dose has since changed', async (_, expectedText) => {
  const medicineId = await addMedicine(app);
  app.setClock('02-01 08:30');
  await editMedicine(app, medicineId, { doseAmount: 1000 });

  await renderApp(app);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('counts the days to a distant next dose', async () => {
  await addMedicine(app, { startDate: '2027-02-22' });

  await renderApp(app);

  expect(screen.getByText('in 21 days')).toBeVisible();
});

describe('after a flight to Tokyo', () => {
  beforeEach(async () => {
    await addMedicine(app, { times: ['21:00'] });
    await app.openAt('02-10 21:00');
    await takeDose(app, '02-10 21:00');
    app.services.clock.setTimeZone('Asia/Tokyo');
    app.setClock('02-11 15:30');
    await renderApp(app);
  });

  it('states the gap between the doses', () => {
    expect(screen.getByText('Metformin: the next dose comes 10 h after the last.')).toBeVisible();
  });

  it('lets the user dismiss the notice', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText('Your time zone changed')).toBeNull();
  });
});

describe('when a notification is tapped', () => {
  beforeEach(async () => {
    await addMedicine(app, { times: ['20:00'] });
    await app.advanceTo('02-01 20:00');
    await renderApp(app);
  });

  it('labels its dose', async () => {
    await act(() => pressLastDelivered(app, 'open'));

    expect(screen.getByText('From your reminder')).toBeVisible();
  });

  it('lists its dose from yesterday', async () => {
    await act(async () => app.setClock('02-02 07:00'));

    await act(() => pressLastDelivered(app, 'open'));

    expect(listDoseRowLabels()).toEqual([
      'Metformin, 500 mg, 8:00 PM, Missed',
      'Metformin, 500 mg, 8:00 PM, Pending',
    ]);
  });

  it('ends the highlight once the user has left Today', async () => {
    await act(() => pressLastDelivered(app, 'open'));

    await pressControl('tab', 'Settings');
    await pressControl('tab', 'Today');

    expect(screen.queryByText('From your reminder')).toBeNull();
  });
});
