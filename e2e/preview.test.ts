import { expect, test } from './support/fixtures';

async function findNextReminder(device) {
  const events = await device.listPendingNotifications();
  return events.find(event => event.doseEventIds.length > 0);
}

async function deliverNextReminder(device) {
  const reminder = await findNextReminder(device);
  await device.setTime(new Date(reminder.triggerAt).toISOString());
  return reminder;
}

async function listDeliveredIds(device) {
  const events = await device.listDeliveredNotifications();
  return events.map(event => event.id);
}

test('removes its parameters from the address', async ({ page, preview }) => {
  await preview.open({ scenario: 'empty' });

  await expect(page).toHaveURL('/');
});

test('delivers a notification when the running clock reaches it', async ({ preview }) => {
  await preview.open({ scenario: 'demo' });
  const reminder = await findNextReminder(preview.device);

  await preview.device.setTime(new Date(reminder.triggerAt - 1000).toISOString());

  await expect.poll(() => listDeliveredIds(preview.device)).toContain(reminder.id);
});

test('lists the moved notifications right after a zone change', async ({ page, preview }) => {
  await preview.open({ scenario: 'polypharmacy', now: '2027-02-01T07:00:00-05:00' });

  const events = await page.evaluate(() => {
    window.previewDevice.setTimeZone('America/Chicago');
    return window.previewDevice.listPendingNotifications();
  });

  expect(Math.min(...events.map(event => event.triggerAt))).toBe(Date.parse('2027-02-01T14:00Z'));
});

test('removes a banner after its action button is pressed', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo' });
  const reminder = await deliverNextReminder(preview.device);
  const banner = page.getByRole('article').filter({ hasText: reminder.title });

  await banner.getByRole('button', { name: 'Snooze 10 min' }).tap();

  await expect(banner).toBeHidden();
});

test('keeps a delivered notification across a reload', async ({ preview }) => {
  await preview.open({ scenario: 'demo' });
  const reminder = await deliverNextReminder(preview.device);

  await preview.restart();

  expect(await listDeliveredIds(preview.device)).toContain(reminder.id);
});

test('keeps a write to a large database across an immediate reload', async ({ preview }) => {
  await preview.open({ scenario: 'tenYearHistory' });
  const { id, doseEventIds } = await deliverNextReminder(preview.device);
  // Without the permission, the snooze is stored in the database alone.
  await preview.device.setNotificationPermission('denied');

  await preview.device.pressNotificationAction(id, 'snooze');
  await preview.restart();
  await preview.device.setNotificationPermission('granted');

  await expect
    .poll(() => preview.device.listPendingNotifications())
    .toContainEqual(expect.objectContaining({ doseEventIds }));
});

test('shows the control panel only in a wide window', async ({ page, preview }) => {
  await preview.open();
  const restartButton = page.getByRole('button', { name: 'Restart the app' });
  await expect(restartButton).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 900 });

  await expect(restartButton).toBeVisible();
});
