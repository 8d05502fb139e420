import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, selectOption } from '../../../test/support/controls';
import { addMedicine } from '../../../test/support/doses';
import {
  getLastDelivered,
  listPending,
  listPendingTimes,
} from '../../../test/support/notifications';
import { renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';

async function renderReminderSettings({ platform = 'android', permissions = {} } = {}) {
  const app = await startAppWithProfile({ platform });
  app.services.reminderPermissions.setStatus(permissions);
  await addMedicine(app);
  await renderTab(app, 'Settings');
  await pressButton('Reminders');
  return app;
}

it('shows the date through which notifications are scheduled', async () => {
  await renderReminderSettings();

  expect(screen.getByText(/Alerts are set through February 15, 2027/)).toBeVisible();
});

it('omits the Android permissions on iOS', async () => {
  await renderReminderSettings({ platform: 'ios' });

  expect(screen.queryByText(/Medicine reminders|Exact alarms|Battery use/)).toBeNull();
});

it.each([
  [{ areNotificationsAllowed: false }, 'Open settings, Notifications', 'notifications'],
  [{ isChannelAllowed: false }, 'Open settings, Medicine reminders', 'notificationChannel'],
  [{ isInsistentChannelAllowed: false }, 'Open settings, Insistent reminders', 'insistentChannel'],
  [{ areExactAlarmsAllowed: false }, 'Open settings, Exact alarms', 'exactAlarms'],
  [{ isBatteryOptimized: true }, 'Open settings, Battery use', 'batteryOptimization'],
])('opens the system page that fixes %j', async (permissions, buttonName, expectedPage) => {
  const app = await renderReminderSettings({ permissions });

  await pressButton(buttonName);

  expect(app.services.systemSettings.openedPages).toEqual([expectedPage]);
});

it.each([
  ['Send a test reminder', false],
  ['Test an insistent alert', true],
])('displays a test reminder on "%s"', async (buttonName, isInsistent) => {
  const app = await renderReminderSettings();

  await pressButton(buttonName);

  expect(await getLastDelivered(app)).toMatchObject({ title: 'Test reminder', isInsistent });
});

it.each([
  ['ios', /mute switch still silences it/],
  ['android', /for up to 5 minutes/],
])('says what an insistent alert does on %s', async (platform, expectedText) => {
  await renderReminderSettings({ platform });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('disables the test reminder while the channel is blocked', async () => {
  await renderReminderSettings({ permissions: { isChannelAllowed: false } });

  expect(screen.getByRole('button', { name: 'Send a test reminder' })).toBeDisabled();
});

it('removes medicine names from pending notifications', async () => {
  const app = await renderReminderSettings();

  await pressControl('switch', 'Hide medicine names in alerts');

  expect((await listPending(app, 'dose'))[0].title).toBe('1 dose to take');
});

it('starts with follow-ups off', async () => {
  await renderReminderSettings();

  expect(screen.getByRole('switch', { name: 'Follow-up alerts' })).not.toBeChecked();
});

it('schedules follow-ups with the chosen options', async () => {
  const app = await renderReminderSettings();

  await pressControl('switch', 'Follow-up alerts');
  await selectOption('Remind me every', '15 min');
  await selectOption('Repeat up to', '1 time');

  expect(await listPendingTimes(app, 'followUp')).toEqual([
    '02-01 08:15',
    '02-01 20:15',
    '02-02 08:15',
  ]);
});
