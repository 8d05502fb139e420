import { expect, test } from './support/fixtures';

async function openInsights(page, ...optionNames) {
  await page.getByRole('tab', { name: 'Insights' }).tap();
  for (const name of optionNames) {
    await page.getByRole('radio', { name }).tap();
  }
}

test.describe('with the demo data', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.open({ scenario: 'demo', now: '2027-02-01T07:50:00-05:00' });
  });

  test('counts the doses taken from a notification', async ({ page, preview: { device } }) => {
    await openInsights(page);
    await expect(page.getByText('0 of 6 taken')).toBeVisible();
    await device.setTime('2027-02-01T08:00:00-05:00');
    const [notification] = await device.listDeliveredNotifications();

    await device.pressNotificationAction(notification.id, 'taken');

    await expect(page.getByText('2 of 6 taken')).toBeVisible();
  });

  test('charts 7 nights as 7 points with their average in hours', async ({ page }) => {
    await openInsights(page, 'By category', 'Sleep', '7 days');

    await expect(page.getByTestId('chartPoint')).toHaveCount(7);
    await expect(page.getByLabel('Average, 7.3 h')).toBeVisible();
  });

  test('shows the reading nearest to a touch on the chart', async ({ page }) => {
    await openInsights(page, 'By category');

    await page.getByRole('img', { name: 'line chart' }).tap({ position: { x: 40, y: 80 } });

    await expect(page.getByText(/^Jan 26, 7:\d\d AM · 129\/84\smmHg$/)).toBeVisible();
  });

  test("prints the doctor's report for the chosen period", async ({ page }) => {
    await openInsights(page);
    await page.getByRole('button', { name: 'Doctor’s report' }).tap();
    await page.getByRole('radio', { name: '90 days' }).tap();

    await page.getByRole('button', { name: 'Save PDF' }).tap();

    const report = page.frameLocator('#print-frame');
    await expect(report.locator('header')).toContainText('Nov 4, 2026 – Feb 1, 2027');
    await expect(report.locator('figure', { hasText: 'Lisinopril changed' })).toHaveCount(5);
  });
});

test('fits the summary of nine medicines on one Letter page', async ({ page, preview }) => {
  await preview.open({ scenario: 'polypharmacy' });
  await openInsights(page);
  await page.getByRole('button', { name: 'Doctor’s report' }).tap();
  await page.getByRole('button', { name: 'Save PDF' }).tap();
  const reportPage = await page.context().newPage();
  await reportPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await reportPage.addStyleTag({ content: 'figure { display: none }' });

  const pdf = await reportPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/MediaBox \[.*?\]/g)).toEqual(['/MediaBox [0 0 612 792]']);
});
