import { screen } from '@testing-library/react-native';

import { saveReadingReminder } from '../../src/commands/readings/changeReadingReminders';
import { listReadingReminders } from '../../src/features/readings/reminders/reminderRepository';
import { buildReadingReminder } from '../builders/buildReading';
import {
  confirmPicker,
  fillField,
  pickValue,
  pressButton,
  pressControl,
} from '../support/controls';
import { insertReadings } from '../support/readings';
import { renderTab } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function openManage() {
  await renderTab(app, 'Health');
  await pressButton('Manage');
}

it('logs a reading of a kind that the user named', async () => {
  await openManage();
  await pressButton(/^What you track/);
  await pressButton(/^Add your own/);
  await fillField('Name', 'Waist');
  await fillField('Unit (optional)', 'cm');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Back');
  await pressControl('radio', 'Waist');
  await pressButton('Log reading');
  await fillField('Waist, cm', '91,5');

  await pressButton('Save reading');

  expect(await screen.findByRole('button', { name: 'Waist, 91.5 cm, 7:00 AM' })).toBeOnTheScreen();
});

it('flags a stored reading by a new target range', async () => {
  insertReadings(app, { value1: 134 });
  await openManage();
  await pressButton('Blood pressure, 90–139 / 60–89 mmHg');
  await fillField('Systolic, mmHg, To', '130');

  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'High, show thresholds' })).toBeOnTheScreen();
});

it('stores a new reminder as entered', async () => {
  await openManage();
  await pressButton('Add a reminder');
  await pressButton('Add a time');
  await confirmPicker('Time', '06:30');
  await pressControl('checkbox', 'Sunday');
  await pickValue('Ends', '2027-02-08');

  await pressButton('Save');

  expect(listReadingReminders(app.database)).toMatchObject([
    {
      kindId: 'bp',
      times: ['06:30', '08:00'],
      weekdays: [1, 2, 3, 4, 5, 6],
      endDate: '2027-02-08',
    },
  ]);
});

it('restores a deleted reminder on Undo', async () => {
  const reminder = buildReadingReminder();
  await saveReadingReminder(app.context, reminder);
  await openManage();
  await pressButton(/^Blood pressure, 8:00/);
  await pressButton('Delete reminder');

  await pressButton('Undo');

  expect(listReadingReminders(app.database)).toEqual([reminder]);
});
