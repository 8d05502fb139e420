import { waitForLayout } from './screens/ScreenFlow';
import { expect, test } from './support/fixtures';

const EVENING = { scenario: 'polypharmacy', now: '2027-02-01T20:00:00-05:00' };

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
});

test('shows the first three due doses of a long day without scrolling', async ({
  page,
  preview,
}) => {
  await preview.open(EVENING);

  const thirdButton = page.getByRole('button', { name: /^Taken: .*8:00 PM$/ }).nth(2);

  await expect(thirdButton).toBeInViewport({ ratio: 1 });
});

test('scrolls from the next-dose card to its group', async ({ app, page, preview }) => {
  await preview.open(EVENING);

  await app.pressRow('Due now');

  await expect(page.getByRole('button', { name: /^Taken: Metformin.*8:00 PM$/ })).toBeInViewport();
});

test('mounts no evening row while the morning is on screen', async ({ page, preview }) => {
  await preview.open({ ...EVENING, now: '2027-02-01T07:55:00-05:00' });
  await page.getByRole('heading', { name: '8:00 AM' }).waitFor();

  await waitForLayout(page);

  await expect(page.getByRole('button', { name: /^Taken: .*8:00 PM$/ })).toHaveCount(0);
});

test('fits a row with one line of notes into 90 points', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo', now: '2027-02-01T12:42:00-05:00' });
  const row = page
    .getByRole('button', { name: /^Prednisone.*Pending, With food/ })
    .locator('../..');

  const { height } = await row.boundingBox();

  expect(height).toBeLessThanOrEqual(90);
});
