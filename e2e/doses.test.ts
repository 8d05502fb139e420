import { TEST_PASSWORD } from '../dev/scenarios/testPassword';
import { expect, test } from './support/fixtures';
import { swipeElement } from './support/swipeElement';

async function openHistory(app) {
  await app.openTab('medicines');
  await app.pressButton('History');
}

/** The sticky header lies outside the scroll view, so a wheel event over it scrolls nothing. */
async function hoverOverRows(page) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
}

async function tapNotificationAt(device, isoInstant) {
  await expect.poll(() => device.listPendingNotifications()).not.toEqual([]);
  await device.setTime(isoInstant);
  const events = await device.listDeliveredNotifications();
  const { id } = events.find(event => event.triggerAt === Date.parse(isoInstant));
  await device.pressNotificationAction(id, 'open');
}

/** A notification's banner covers the app's header for its first 10 s. */
async function dismissNotifications(device) {
  for (const { id } of await device.listDeliveredNotifications()) {
    await device.dismissNotification(id);
  }
}

test.describe('for a new user who has added Metformin', () => {
  test.beforeEach(async ({ app, page, preview }) => {
    await preview.open({ scenario: 'empty' });
    await app.completeOnboarding();
    await app.pressButton('Add medicine');
    await app.fillField('Name', 'Metformin');
    await app.fillField('Dose', '500');
    await app.selectOption('Twice');
    await app.pressButton('Save medicine');
    await expect(page.getByText('Metformin saved')).toBeVisible();
  });

  test('lists a dose taken from its notification in History after a restart', async ({
    app,
    page,
    preview,
  }) => {
    await preview.device.setTime('2027-02-01T08:00:00-05:00');

    await page.getByRole('article').getByRole('button', { name: 'Taken', exact: true }).click();
    await expect(app.getButton('Metformin, 500 mg, 8:00 AM, Taken, at 8:00 AM')).toBeVisible();
    await preview.restart();
    await openHistory(app);

    await expect(page.getByText('February 1 · 1 of 1 taken')).toBeVisible();
  });

  test('shows an unresolved dose as missed 2 h 1 min after its time', async ({ app, preview }) => {
    await preview.device.setTime('2027-02-01T10:01:00-05:00');

    await preview.restart();

    await expect(app.getButton('Metformin, 500 mg, 8:00 AM, Missed')).toBeVisible();
  });

  test('keeps a dose deleted by a swipe out of History after a restart', async ({
    app,
    page,
    preview,
  }) => {
    const rows = page.getByRole('button', { name: /^Metformin, 500 mg, .*Missed$/ });
    await preview.device.setTime('2027-02-02T12:00:00-05:00');
    await dismissNotifications(preview.device);
    await openHistory(app);
    await expect(rows).toHaveCount(3);

    await swipeElement(rows.nth(1), { deltaX: -140 });
    await app.pressButton('Delete Metformin, 8:00 PM');
    await expect(page.getByText('Dose deleted')).toBeVisible();
    await preview.restart();
    await openHistory(app);

    await expect(rows).toHaveCount(2);
  });
});

test('scrolls to the dose of a tapped notification', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo' });

  await tapNotificationAt(preview.device, '2027-02-01T20:00:00-05:00');

  await expect(page.getByText('From your reminder')).toBeInViewport();
});

test('scrolls to the dose of a notification tapped while locked, once unlocked', async ({
  app,
  page,
  preview,
}) => {
  await preview.open({ scenario: 'locked' });
  await tapNotificationAt(preview.device, '2027-02-01T20:00:00-05:00');
  await preview.device.setAppState('background');
  await preview.device.setAppState('active');

  await app.fillField('Password', TEST_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByText('From your reminder')).toBeInViewport();
});

test('loads older days as History is scrolled', async ({ app, page, preview }) => {
  await preview.open({ scenario: 'demo' });
  await openHistory(app);
  await hoverOverRows(page);

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByRole('heading', { name: /2026$/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [0] });
});

test('scrolls History by a drag on its sticky header', async ({ app, page, preview }) => {
  await preview.open({ scenario: 'demo', now: '2027-02-01T12:00:00-05:00' });
  await openHistory(app);
  await hoverOverRows(page);
  await page.mouse.wheel(0, 60);

  await swipeElement(page.getByRole('heading', { name: 'Today' }).nth(1), { deltaY: 200 });

  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCount(1);
});

test('closes a swiped row when History recycles it', async ({ app, page, preview }) => {
  const deleteButtons = page.getByRole('button', { name: /^Delete .*M$/ });
  await preview.open({ scenario: 'demo' });
  await openHistory(app);
  await app.revealDeleteButton('Metformin');
  await deleteButtons.waitFor();

  await hoverOverRows(page);
  await page.mouse.wheel(0, 2500);

  await expect(deleteButtons).toHaveCount(0);
});
