import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { pressButton, selectOption } from '../../../test/support/controls';
import { renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { saveSettings } from '../../commands/settings/saveSettings';

let app;

beforeEach(async () => {
  app = await startAppWithProfile({ platform: 'android' });
});

it.each([
  [{}, 'On'],
  [{ areExactAlarmsAllowed: false }, 'Needs attention'],
  [{ areNotificationsAllowed: false }, 'Off'],
])('shows the reminder status for %j as "%s"', async (permissions, expectedValue) => {
  app.services.reminderPermissions.setStatus(permissions);

  await renderTab(app, 'Settings');

  expect(screen.getByRole('button', { name: 'Reminders' })).toHaveTextContent(
    `Reminders${expectedValue}`,
  );
});

it('has no "Change password" row while the lock is off', async () => {
  await renderTab(app, 'Settings');

  expect(screen.queryByRole('button', { name: 'Change password' })).toBeNull();
});

it('shows the date of the last backup in the zone of the phone', async () => {
  await saveSettings(app.context, { lastBackupAt: Date.parse('2027-01-21T02:00:00Z') });

  await renderTab(app, 'Settings');

  expect(screen.getByText('Last backup: Jan 20')).toBeVisible();
});

it('shows the chosen language by its own name', async () => {
  await renderTab(app, 'Settings');

  await selectOption('Language', 'Deutsch');

  expect(screen.getByRole('button', { name: 'Sprache' })).toHaveTextContent(/Deutsch/);
});

it('returns to the language of the phone', async () => {
  app.services.locale.setLocale('fr-FR');
  await saveSettings(app.context, { language: 'en' });
  await renderTab(app, 'Settings');

  await selectOption('Language', 'Same as phone');

  expect(screen.getByRole('button', { name: 'Langue' })).toHaveTextContent(/Français/);
});

it.each([
  ['mmol/L', 'mmol/L, kg'],
  ['lb', 'mg/dL, lb'],
])('switches a unit to %s', async (unitName, expectedValue) => {
  await renderTab(app, 'Settings');

  await selectOption('Units', unitName);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: expectedValue })).toBeVisible();
});

it('asks before erasing all data', async () => {
  await renderTab(app, 'Settings');

  await pressButton('Erase all data');

  expect(await screen.findByRole('heading', { name: 'Erase all data?' })).toBeOnTheScreen();
});

it('shows the package version on About', async () => {
  await renderTab(app, 'Settings');

  await pressButton('About');

  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});
