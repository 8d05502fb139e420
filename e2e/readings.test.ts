import { expect, test } from './support/fixtures';
import { swipeElement } from './support/swipeElement';
import { tapInSequence } from './support/tapInSequence';

test.beforeEach(async ({ preview }) => {
  await preview.open({ scenario: 'demo', now: '2027-02-01T12:00:00-05:00' });
});

async function typeNewBloodPressure(page, digits) {
  await page.getByRole('button', { name: 'Log reading' }).tap();
  await expect(page.getByLabel('Systolic, mmHg')).toBeFocused();
  await page.keyboard.type(digits);
}

test('logs a blood pressure with pulse in 2 taps from Today', async ({ page }) => {
  await typeNewBloodPressure(page, '1187652');
  await page.getByRole('button', { name: 'Save reading' }).tap();

  await page.getByRole('tab', { name: 'Health' }).tap();
  await expect(page.getByRole('button', { name: /118\/76 mmHg.*Pulse\s52/ })).toBeInViewport();
});

test('accepts a blood pressure typed with a slash', async ({ page }) => {
  await typeNewBloodPressure(page, '118/76');

  await expect(page.getByLabel('Diastolic, mmHg')).toHaveValue('76');
});

test('keeps the focus while the first digit of a pressure is retyped', async ({ page }) => {
  await typeNewBloodPressure(page, '165100');
  await page.getByRole('button', { name: 'Save reading' }).tap();
  await page.getByRole('tab', { name: 'Health' }).tap();
  await page.getByRole('button', { name: /^Blood pressure, 165\/100/ }).tap();

  await page.getByLabel('Systolic, mmHg').press('Home');
  await page.keyboard.press('Delete');
  await page.keyboard.type('1');

  await expect(page.getByLabel('Systolic, mmHg')).toHaveValue('165');
  await expect(page.getByLabel('Diastolic, mmHg')).toHaveValue('100');
});

test('saves only the reading in view on a double tap', async ({ page }) => {
  await typeNewBloodPressure(page, '11876');
  await page.getByRole('radio', { name: 'Oxygen' }).tap();
  await page.getByLabel('Oxygen, %').fill('97');
  const saveButton = page.getByRole('button', { name: 'Save reading' });

  await tapInSequence(saveButton, saveButton, 200);

  await expect(page.getByLabel('Systolic, mmHg')).toHaveValue('118');
});

test('shows a new reading in a list that was scrolled down', async ({ page }) => {
  await page.getByRole('tab', { name: 'Health' }).tap();
  await page.getByRole('heading', { name: 'Yesterday' }).hover();
  await page.mouse.wheel(0, 1500);

  await typeNewBloodPressure(page, '1187652');
  await page.getByRole('button', { name: 'Save reading' }).tap();

  await expect(page.getByRole('button', { name: /118\/76 mmHg.*Pulse\s52/ })).toBeInViewport();
});

test('blocks saving a blood pressure of 80/90 with the reason', async ({ page }) => {
  await typeNewBloodPressure(page, '8090');

  await page.getByRole('button', { name: 'Save reading' }).tap();

  await expect(page.getByText('Systolic must exceed diastolic')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save reading' })).toBeEnabled();
});

test('shows 108 mg/dL as 6.0 after a switch to mmol/L', async ({ page }) => {
  await page.getByRole('button', { name: 'Log reading' }).tap();
  await page.getByRole('radio', { name: 'Blood sugar' }).tap();
  await page.getByLabel('Blood sugar, mg/dL').fill('108');
  await page.getByRole('button', { name: 'Save reading' }).tap();

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Units' }).tap();
  await page.getByRole('radio', { name: 'mmol/L' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('tab', { name: 'Health' }).tap();
  await expect(page.getByRole('button', { name: 'Blood sugar, 6.0 mmol/L, 12:0' })).toBeVisible();
});

test('deletes a reading with a swipe', async ({ page }) => {
  await page.getByRole('tab', { name: 'Health' }).tap();
  const row = page.getByRole('button', { name: 'Blood pressure, 126/81 mmHg, 7:35 AM' });

  await swipeElement(row, { deltaX: -140 });
  await page.getByRole('button', { name: 'Delete reading' }).click();

  await expect(row).toBeHidden();
});
