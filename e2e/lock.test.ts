import { TEST_PASSWORD } from '../dev/scenarios/testPassword';
import { expect, test } from './support/fixtures';

function getPasswordField(page) {
  return page.getByRole('textbox', { name: 'Password', exact: true });
}

async function openSettingsRow(app, name) {
  await app.submitPassword(TEST_PASSWORD);
  await app.openTab('settings');
  await app.pressRow(name);
}

async function suspendAppFor61Seconds(device) {
  await device.setTime('2027-02-01T07:10:00-05:00');
  await device.setAppState('background');
  await device.setTime('2027-02-01T07:11:01-05:00');
  await device.setAppState('active');
}

test.beforeEach(({ preview }) => preview.open({ scenario: 'locked' }));

test('blocks the input for 30 s after 5 incorrect passwords', async ({ app, page }) => {
  await app.failUnlockAttempts(5);

  await expect(getPasswordField(page)).not.toBeEditable();
  // The preview's clock keeps running.
  await expect(page.getByRole('timer')).toHaveText(/^Try again in (30|2\d)\ss$/);
});

test('opens the previous screen by biometrics after 61 s in the background', async ({
  app,
  page,
  preview: { device },
}) => {
  await openSettingsRow(app, 'App lock');
  await page.getByRole('radio', { name: 'Password and Face ID' }).click();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await app.pressButton('Turn on biometrics');
  await page.getByText('Biometrics are on').waitFor();
  // The simulated prompt answers at once, so only a cancelled one leaves the lock screen visible.
  await device.setBiometricOutcome('cancel');
  await suspendAppFor61Seconds(device);
  await page.getByRole('button', { name: 'Use Face ID' }).waitFor();

  await device.setBiometricOutcome('success');
  await suspendAppFor61Seconds(device);

  await expect(page.getByRole('radio', { name: 'Password and Face ID' })).toBeChecked();
});

test.describe('when the app locks over an open sheet', () => {
  test.beforeEach(async ({ app, page, preview }) => {
    await openSettingsRow(app, 'Theme');
    await page.getByRole('dialog', { name: 'Theme' }).waitFor();
    await suspendAppFor61Seconds(preview.device);
  });

  test('exposes the lock screen alone to screen readers', async ({ page }) => {
    await expect(page.locator('#app')).toMatchAriaSnapshot(`
      - /children: equal
      - heading "Doselight is locked"
      - text: Enter your password to continue.
      - textbox "Password"
      - button "Show password"
      - button "Unlock"
      - button "Forgot password?"
    `);
  });

  test('keeps the hidden controls out of the tab order', async ({ page }) => {
    const tabbableControls = page.locator('#app [tabindex="0"]');

    await expect(tabbableControls).toHaveText(['', 'Unlock', 'Forgot password?']);
  });

  test('restores the sheet after unlocking', async ({ app, page }) => {
    await app.submitPassword(TEST_PASSWORD);

    await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
  });
});
