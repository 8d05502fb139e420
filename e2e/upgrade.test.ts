import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ preview }) => {
  await preview.open({ scenario: 'demo', now: '2027-03-10T08:20:00-05:00' });
  await preview.loadDatabase(await readFile('test/migration/fixtures/schema-1.sqlite'));
});

test('an upgraded database survives a restart', async ({ app, preview }) => {
  await app.waitForText('Margaret');

  await preview.restart();

  await app.openTab('medicines');
  await expect(app.getRow('Adalimumab')).toBeVisible();
});

test('an upgraded medicine changes its dose from next Monday', async ({ app, preview }) => {
  await app.openTab('medicines');
  await app.pressRow('Metformin');
  await app.fillField('Dose', '500');
  await app.pressButton('Save medicine');
  await app.selectOption('Pick a date');
  await app.pickDateTime('2027-03-15');

  await app.pressButton('Save change');

  await app.waitForText('Metformin saved');
  const notifications = await preview.device.listPendingNotifications();
  const bodies = ['2027-03-14T18:00:00-04:00', '2027-03-15T08:00:00-04:00'].map(
    instant => notifications.find(({ triggerAt }) => triggerAt === Date.parse(instant)).body,
  );
  expect(bodies).toEqual([
    expect.stringMatching(/Metformin 850\smg/),
    expect.stringMatching(/Metformin 500\smg/),
  ]);
});
