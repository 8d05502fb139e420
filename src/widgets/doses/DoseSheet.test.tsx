import { act, screen } from '@testing-library/react-native';

import { fillField, pickValue, pressButton, pressControl } from '../../../test/support/controls';
import {
  addMedicine,
  getDose,
  resolveDose,
  takeDose,
  takeDoseOnTime,
} from '../../../test/support/doses';
import { renderHistory } from '../../../test/support/doseScreens';
import { listPendingTimes } from '../../../test/support/notifications';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { recordDoses } from '../../commands/doses/recordDoses';

let app;

async function changeTakenTime(valuesByRowTitle) {
  await pressButton(/^Taken at/);
  for (const [title, value] of Object.entries(valuesByRowTitle)) {
    await pickValue(title, value);
  }
  await pressButton('Save');
}

async function openFromHistory() {
  await renderHistory(app);
  await pressButton(/^Metformin, 500 mg, 11:30 PM, (Taken|Skipped|Pending)/);
}

beforeEach(async () => {
  app = await startAppWithProfile();
  await addMedicine(app, { times: ['23:30'] });
});

it('asks before a dose is taken more than 2 hours early', async () => {
  await renderApp(app);
  await pressButton('Metformin, 500 mg, 11:30 PM, Pending');

  await pressControl('radio', 'Taken');

  expect(
    await screen.findByText(
      'Metformin: not due until today, 11:30 PM. That is 16 h 30 min from now.',
    ),
  ).toBeOnTheScreen();
});

describe('for a dose that was taken after midnight', () => {
  beforeEach(async () => {
    app.setClock('02-02 00:10');
    await takeDose(app, '02-01 23:30');
    await renderApp(app);
    await pressButton('From yesterday, 1 taken');
    await pressButton('Metformin, 500 mg, 11:30 PM, Taken, today, 12:10 AM');
  });

  it.each([
    ['Skipped', 'skipped'],
    ['Not recorded', 'pending'],
  ])('changes the status to "%s"', async (statusLabel, expectedStatus) => {
    await pressControl('radio', statusLabel);

    expect(getDose(app, '02-01 23:30').status).toBe(expectedStatus);
  });

  it('dates a time before midnight to the day before', async () => {
    await changeTakenTime({ Time: '23:45' });

    expect(app.formatTime(getDose(app, '02-01 23:30').actedAt)).toBe('02-01 23:45');
  });

  it('refuses a time that is still to come', async () => {
    await changeTakenTime({ Time: '00:20' });

    expect(
      screen.getByText('That time is still to come. Choose an earlier one.'),
    ).toBeOnTheScreen();
  });

  it('says until when it can be changed', async () => {
    expect(
      await screen.findByText('You can change this until the end of today.'),
    ).toBeOnTheScreen();
  });
});

it('keeps the date Today that was picked for yesterday’s dose', async () => {
  await takeDoseOnTime(app, '02-01 23:30');
  app.setClock('02-02 12:00');
  await openFromHistory();

  await changeTakenTime({ Date: '2027-02-02', Time: '09:35' });

  expect(app.formatTime(getDose(app, '02-01 23:30').actedAt)).toBe('02-02 09:35');
});

it.each([
  ['23:30', '2027-02-01T23:30:00+09:00'],
  ['23:10', '2027-02-01T23:10:00+09:00'],
])('reads %s in the zone of a record that was made in Tokyo', async (localTime, expectedTime) => {
  app.services.clock.setTimeZone('Asia/Tokyo');
  await takeDoseOnTime(app, '02-01 23:30');
  app.services.clock.setTimeZone('America/New_York');
  app.setClock('02-02 12:00');
  await openFromHistory();

  await changeTakenTime({ Time: localTime });

  expect(getDose(app, '02-01 23:30')).toMatchObject({
    actedAt: Date.parse(expectedTime),
    actedTimeZone: 'Asia/Tokyo',
  });
});

it('names the zone of a record that was made in another one', async () => {
  app.services.clock.setTimeZone('Asia/Tokyo');
  await takeDoseOnTime(app, '02-01 23:30');
  app.services.clock.setTimeZone('America/New_York');
  app.setClock('02-02 12:00');

  await openFromHistory();

  expect(screen.getByText('Yesterday, 11:30 PM Tokyo time')).toBeOnTheScreen();
});

describe('for a taken dose', () => {
  beforeEach(async () => {
    await takeDoseOnTime(app, '02-01 23:30');
    await openFromHistory();
    await pressButton(/^Amount taken/);
  });

  it.each([
    ['Amount taken', '250', 'Metformin, 250 mg, 11:30 PM, Taken, at 11:30 PM, Scheduled: 500 mg'],
    ['Note', ' Left thigh ', 'Metformin, 500 mg, 11:30 PM, Taken, at 11:30 PM, Left thigh'],
  ])('brings "%s" to History', async (label, text, expectedRowName) => {
    await fillField(label, text);

    await pressButton('Save');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: expectedRowName })).toBeOnTheScreen();
  });

  it('refuses an amount of 0', async () => {
    await fillField('Amount taken', '0');

    await pressButton('Save');

    expect(screen.getByText('Enter more than 0')).toBeOnTheScreen();
  });
});

it('shows the note of the previous dose', async () => {
  const doseEventId = getDose(app, '02-01 23:30').id;
  await recordDoses(app.context, [{ doseEventId, resolution: 'taken', note: 'Right thigh' }]);
  app.setClock('02-02 12:00');
  await renderApp(app);

  await pressButton('Metformin, 500 mg, 11:30 PM, Pending');

  expect(await screen.findByText('Last note, yesterday: Right thigh')).toBeOnTheScreen();
});

it('brings the reason for a skip to History', async () => {
  await resolveDose(app, '02-01 23:30', 'skipped');
  await openFromHistory();

  await pressControl('checkbox', 'Side effects');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /Skipped, Side effects$/ })).toBeOnTheScreen();
});

describe('"Remind me at…" on a due dose', () => {
  beforeEach(async () => {
    await app.advanceTo('02-01 23:35');
    await openFromHistory();
  });

  it.each([
    ['23:50', ['02-01 23:50']],
    ['02:00', ['02-02 02:00']],
    ['23:00', []],
  ])('with %s leaves notifications at %j', async (localTime, expectedTimes) => {
    await pickValue('Remind me at…', localTime);
    await act(() => app.context.notificationSync.queue);

    expect(await listPendingTimes(app, 'snooze')).toEqual(expectedTimes);
  });

  it('says why a time that has just passed is refused', async () => {
    await pickValue('Remind me at…', '23:00');

    expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });
});
