import { expect, test } from './support/fixtures';
import { swipeElement } from './support/swipeElement';

async function openNewMedicine(page) {
  await page.getByRole('tab', { name: 'Medicines' }).tap();
  await page.getByRole('button', { name: 'Add medicine' }).tap();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
}

/** The keyboard's Next key counts as a tap. */
async function startCountingTaps(page) {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => {
    document.addEventListener('pointerdown', () => window.countTap(), true);
    document.addEventListener('keydown', event => event.key === 'Enter' && window.countTap(), true);
  });
  return () => tapCount;
}

/** Takes two taps after the editor is open, plus the keyboard's Next key. */
async function saveTwiceDailyMedicine(page, name, dose) {
  await page.keyboard.type(name);
  await page.keyboard.press('Enter');
  await page.keyboard.type(dose);
  await page.getByRole('radio', { name: 'Twice' }).tap();
  await page.getByRole('button', { name: 'Save medicine' }).tap();
  await expect(page.getByText(`${name} saved`)).toBeVisible();
}

test('schedules both of today’s doses of a first medicine', async ({ app, page, preview }) => {
  await preview.open();
  await app.completeOnboarding();
  await openNewMedicine(page);

  await saveTwiceDailyMedicine(page, 'Metformin', '500');

  await page.getByRole('tab', { name: 'Today' }).tap();
  await expect(page.getByRole('button', { name: 'Skip: Metformin' })).toHaveCount(2);
  const notifications = await preview.device.listPendingNotifications();
  expect(notifications.slice(0, 2).map(notification => notification.triggerAt)).toEqual([
    Date.parse('2027-02-01T08:00:00-05:00'),
    Date.parse('2027-02-01T20:00:00-05:00'),
  ]);
});

test('adds a twice-daily medicine in five taps from a full Today', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo' });
  const getTapCount = await startCountingTaps(page);

  await openNewMedicine(page);
  await saveTwiceDailyMedicine(page, 'Apixaban', '5');

  expect(getTapCount()).toBe(5);
});

test('adds 21 doses every 8 hours from now in eight taps', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo', now: '2027-02-01T13:58:00-05:00' });
  const getTapCount = await startCountingTaps(page);

  await openNewMedicine(page);
  await page.keyboard.type('Amoxicillin');
  await page.keyboard.press('Enter');
  await page.keyboard.type('500');
  await page.getByRole('button', { name: 'Every few hours' }).tap();
  await page.getByRole('button', { name: 'Use these times' }).tap();
  await page.getByRole('button', { name: /^Ends/ }).tap();
  await page.getByRole('radio', { name: 'After a number of doses' }).tap();
  await expect(page.getByRole('textbox', { name: 'How many doses in all?' })).toBeFocused();
  await page.keyboard.type('21');
  await expect(page.getByText('Last dose: Feb 8, 2027, 6:00 AM')).toBeVisible();
  await page.getByRole('button', { name: 'Save medicine' }).tap();
  await expect(page.getByText('Amoxicillin saved')).toBeVisible();

  expect(getTapCount()).toBe(8);
});

test('deletes a medicine with a swipe', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo' });
  await page.getByRole('tab', { name: 'Medicines' }).tap();
  const row = page.getByRole('button', { name: /^Lisinopril 10/ });

  await swipeElement(row, { deltaX: -150 });
  await page.getByRole('button', { name: 'Delete Lisinopril' }).click();
  await page.getByRole('button', { name: 'Delete, keep history' }).tap();

  await expect(page.getByText('4 medicines')).toBeVisible();
  await expect(row).toBeHidden();
});

test('scrolls to the first error after Save', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo' });
  await openNewMedicine(page);
  await page.getByRole('textbox', { name: 'Dose' }).fill('5');
  await page.getByRole('button', { name: 'Show more' }).tap();

  await page.getByRole('button', { name: 'Save medicine' }).tap();

  await expect(page.getByText('Enter the medicine’s name')).toBeInViewport();
});
