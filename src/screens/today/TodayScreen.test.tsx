import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/support/controls';
import { addMedicine, editMedicine, takeDose, takeDoseOnTime } from '../../../test/support/doses';
import { listDoseRowLabels } from '../../../test/support/doseScreens';
import { pressLastDelivered } from '../../../test/support/notifications';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import * as todayDosesModule from '../../features/doses/today/todayDoses';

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
  const listEvents = jest.spyOn(todayDosesModule, 'listTodayEvents').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await renderApp(app);
  listEvents.mockRestore();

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

  expect(screen.getByText('500 mg · Day 5 of 21')).toBeVisible();
});

it('says that a missed dose has since changed', async () => {
  const medicineId = await addMedicine(app);
  app.setClock('02-01 10:30');
  await editMedicine(app, medicineId, { doseAmount: 1000 });

  await renderApp(app);

  expect(screen.getByText('The dose has since changed to 1000 mg.')).toBeVisible();
});

it.each([
  ['02-01 07:42', 'Next dose in 18 min'],
  ['02-01 09:59', 'Due now'],
])('counts down at %s as "%s"', async (now, expectedText) => {
  await addMedicine(app);
  app.setClock(now);

  await renderApp(app);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('counts the days to a distant next dose', async () => {
  await addMedicine(app, { startDate: '2027-02-22' });

  await renderApp(app);

  expect(screen.getByText('Next dose in 21 days')).toBeVisible();
});

describe.each([
  ['Paused', { isActive: false }],
  ['Next dose Feb 22, 8:00 AM', { startDate: '2027-02-22' }],
])('with a medicine whose state is "%s"', (expectedText, overrides) => {
  beforeEach(async () => {
    await addMedicine(app, overrides);
    await renderApp(app);
  });

  it('says so', () => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not invite a first medicine', () => {
    expect(screen.queryByText('No doses today – add a medicine')).toBeNull();
  });
});

describe('in Tokyo at 15:30, after both doses of the day before in New York', () => {
  beforeEach(async () => {
    await addMedicine(app);
    await takeDoseOnTime(app, '02-01 08:00');
    await takeDoseOnTime(app, '02-01 20:00');
    app.services.clock.setTimeZone('Asia/Tokyo');
    app.setClock('02-02 15:30');
    await renderApp(app);
  });

  it('lists the morning dose as Earlier', () => {
    expect(listDoseRowLabels()).toEqual([
      'Metformin, 500 mg, 8:00 AM, Earlier',
      'Metformin, 500 mg, 8:00 PM, Pending',
    ]);
  });

  it('compares the gap to the next dose with the usual one', () => {
    expect(
      screen.getByText('Metformin: the next dose comes 10 h after the last (usually 12 h).'),
    ).toBeVisible();
  });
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
    expect(
      screen.getByText('Metformin: the next dose comes 10 h after the last (usually 24 h).'),
    ).toBeVisible();
  });

  it('lets the user dismiss the notice', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText('Your time zone changed')).toBeNull();
  });
});

it('lists different gaps after a flight under one heading', async () => {
  await addMedicine(app, { times: ['09:00', '21:00'] });
  await addMedicine(app, { name: 'Lisinopril', times: ['22:00'] });
  await takeDoseOnTime(app, '02-01 21:00');
  await takeDoseOnTime(app, '02-01 22:00');
  app.services.clock.setTimeZone('Asia/Tokyo');
  app.setClock('02-02 15:30');

  await renderApp(app);

  expect(screen.getByText(/^From the last dose/)).toHaveTextContent(
    'From the last dose to the next: • Lisinopril: 10 h (usually 24 h) • Metformin: 10 h (usually 12 h)',
  );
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

it('labels adjacent doses of a tapped notification once', async () => {
  await addMedicine(app, { times: ['20:00'] });
  await addMedicine(app, { name: 'Lisinopril', times: ['20:00'] });
  await app.advanceTo('02-01 20:00');
  await renderApp(app);

  await act(() => pressLastDelivered(app, 'open'));

  expect(screen.getAllByText('From your reminder')).toHaveLength(1);
});

it('opens the calendar on today from a card about an unrecorded dose', async () => {
  await addMedicine(app, { times: ['08:00'] });
  app.setClock('02-01 12:00');
  await renderApp(app);

  await pressButton(/^1 dose isn’t recorded/);

  expect(await screen.findByRole('heading', { name: 'Mon, Feb 1' })).toBeVisible();
});
