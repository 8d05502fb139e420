import { readFile } from 'node:fs/promises';

import { TEST_PASSPHRASE } from '../dev/scenarios/testPassword';
import { BACKUP_PATH } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openBackupScreen(app) {
  await app.openTab('settings');
  await app.pressRow('Backup and export');
}

/** Returns the path of the downloaded file. */
async function downloadFile(app, buttonName) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return (await downloadPromise).path();
}

async function exportCsv(app, rowName) {
  await app.pressRow(rowName);
  return readFile(await downloadFile(app, 'Save file'), 'utf8');
}

async function saveBackup(app) {
  await app.pressButton('Create backup');
  await app.fillField('Passphrase', TEST_PASSPHRASE);
  await app.fillField('Repeat passphrase', TEST_PASSPHRASE);
  const backupPath = await downloadFile(app, 'Save backup');
  await app.page.getByRole('heading', { name: 'Backup and export' }).waitFor();
  return backupPath;
}

async function eraseAllData(app) {
  await app.goBack();
  await app.pressButton('Erase all data');
  await app.waitForText('Erase all data?');
  await app.pressButton('Erase all data');
  await app.pressButton('Erase everything');
}

async function restoreBackup(app, backupPath) {
  await app.openBackup(backupPath);
  await app.pressButton('Restore this backup');
}

test.beforeEach(async ({ app, preview }) => {
  // `now` is later than the fixture's last write, which would otherwise raise the clock question.
  await preview.open({ scenario: 'demo', now: '2027-02-01T12:00:00-05:00' });
  await openBackupScreen(app);
});

test('a backup brings the dose history back after an erase', async ({ app }) => {
  const expectedCsv = await exportCsv(app, 'Dose history');
  const backupPath = await saveBackup(app);
  await eraseAllData(app);

  await app.pressButton('Restore from a backup');
  await restoreBackup(app, backupPath);

  await openBackupScreen(app);
  expect(await exportCsv(app, 'Dose history')).toBe(expectedCsv);
});

test('data restored from Settings survives a restart', async ({ app, page, preview }) => {
  await app.pressButton('Restore a backup');
  await restoreBackup(app, BACKUP_PATH);
  await app.pressButton('Replace my data');
  await page.getByRole('tab', { name: 'Today', selected: true }).waitFor();

  await preview.restart();

  await app.openTab('settings');
  await expect(page.getByRole('button', { name: 'Zoë O’Neil' })).toBeVisible();
});
