import { AppDriver } from './support/AppDriver';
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
    await expect(page.getByText('0 of 6 taken', { exact: true })).toBeVisible();
    await device.setTime('2027-02-01T08:00:00-05:00');
    const [notification] = await device.listDeliveredNotifications();

    await device.pressNotificationAction(notification.id, 'taken');

    await expect(page.getByText('2 of 6 taken', { exact: true })).toBeVisible();
  });

  test('charts 7 nights as 7 points with their average in hours', async ({ page }) => {
    await openInsights(page, 'By category', 'Sleep', '7 days');

    await expect(page.getByTestId('chartPoint')).toHaveCount(7);
    await expect(page.getByLabel('Average, 7.3 h')).toBeVisible();
  });

  test('shows the reading nearest to a touch on the chart', async ({ page }) => {
    await openInsights(page, 'By category');

    await page.getByRole('img', { name: 'line chart' }).tap({ position: { x: 40, y: 80 } });

    await expect(page.getByText(/^Jan\s26, 7:\d\d\sAM · 129\/84\smmHg$/)).toBeVisible();
  });

  test('hides the reading after a second touch on its point', async ({ page }) => {
    await openInsights(page, 'By category');
    const chart = page.getByRole('img', { name: 'line chart' });
    await chart.tap({ position: { x: 40, y: 80 } });
    await page.getByText(/^Jan\s26, /).waitFor();

    await chart.tap({ position: { x: 40, y: 80 } });

    await expect(page.getByText(/^Jan\s26, /)).toBeHidden();
  });
});

test('enlarges the labels of a chart with the text', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo', textScale: 1.5 });

  await openInsights(page, 'By category');

  const label = page.getByRole('img', { name: 'line chart' }).locator('text').first();
  await expect(label).toHaveCSS('font-size', '20px');
});

/** WebKit prints 1.25 CSS pixels to the point, and Chromium 4/3. */
const WEBKIT_PRINT_SCALE = 4 / 3 / 1.25;

/** Opens the report, with its table of readings, in a page of its own. */
async function openReport(page, language) {
  const app = new AppDriver(page, language);
  await app.openTab('insights');
  await app.pressButton(app.t('report:title'));
  await app.toggleSwitch(app.t('report:screen.readingsTable'));
  await app.pressButton(app.t('report:screen.save'));
  const reportHtml = await page.locator('#print-frame').getAttribute('srcdoc');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(reportHtml);
  return reportPage;
}

for (const [scenario, locale] of [
  ['polypharmacy', 'en-US'],
  ['longNames', 'ru-RU'],
]) {
  test(`overflows no page of the report of ${scenario} in ${locale}`, async ({ page, preview }) => {
    await preview.open({ scenario, locale });
    const reportPage = await openReport(page, locale.slice(0, 2));

    const pdf = await reportPage.pdf({ preferCSSPageSize: true, scale: WEBKIT_PRINT_SCALE });

    const printedPageCount = pdf.toString('latin1').match(/\/MediaBox/g).length;
    await expect(reportPage.locator('article')).toHaveCount(printedPageCount);
  });
}
