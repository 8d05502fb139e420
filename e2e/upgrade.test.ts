import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ preview }) => {
  await preview.open({ scenario: 'demo', now: '2027-03-10T08:20:00-05:00' });
  await preview.loadDatabase(await readFile('test/migration/fixtures/schema-1.sqlite'));
});

test('a database of version 1.0 keeps its reminders', async ({ preview }) => {
  const [firstNotification] = await preview.device.listPendingNotifications();

  expect(firstNotification).toMatchObject({
    triggerAt: Date.parse('2027-03-10T08:25:00-05:00'),
    body: expect.stringMatching(/Prednisone 20\smg/),
  });
});

test('an upgraded database survives a restart', async ({ app, preview }) => {
  await app.waitForText('Margaret');

  await preview.restart();

  await app.openTab('medicines');
  await expect(app.getRow('Adalimumab')).toBeVisible();
});
