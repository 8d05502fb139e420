import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

const PASSPHRASE = 'café on the corner';

function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function openBackupScreen(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Backup and export');
}

/** Returns the path of the downloaded file. */
async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return (await downloadPromise).path();
}

async function exportCsv(page, rowName) {
  await clickButton(page, rowName);
  return readFile(await downloadFile(page, 'Save file'), 'utf8');
}

async function saveBackup(page) {
  await clickButton(page, 'Create backup');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Repeat passphrase').fill(PASSPHRASE);
  const backupPath = await downloadFile(page, 'Save backup');
  await page.getByRole('heading', { name: 'Backup and export' }).waitFor();
  return backupPath;
}

async function eraseAllData(page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await clickButton(page, 'Erase all data');
  await page.getByText('Erase all data?').waitFor();
  await clickButton(page, 'Erase all data');
  await clickButton(page, 'Erase everything');
}

async function restoreBackup(page, backupPath) {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  await (await chooserPromise).setFiles(backupPath);
  await page.getByLabel('Passphrase').fill(PASSPHRASE);
  await clickButton(page, 'Open backup');
  await clickButton(page, 'Restore this backup');
}

test.beforeEach(async ({ page, preview }) => {
  await preview.open({ scenario: 'demo' });
  await openBackupScreen(page);
});

test('a backup brings the dose history back after an erase', async ({ page }) => {
  const expectedCsv = await exportCsv(page, 'Dose history');
  const backupPath = await saveBackup(page);
  await eraseAllData(page);

  await clickButton(page, 'Restore from a backup');
  await restoreBackup(page, backupPath);

  await openBackupScreen(page);
  expect(await exportCsv(page, 'Dose history')).toBe(expectedCsv);
});

test('data restored from Settings survives a restart', async ({ page, preview }) => {
  await clickButton(page, 'Restore a backup');
  await restoreBackup(page, 'test/backup/fixtures/format-1.doselight');
  await clickButton(page, 'Replace my data');
  await page.getByRole('tab', { name: 'Today', selected: true }).waitFor();

  await preview.restart();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Zoë O’Neil' })).toBeVisible();
});

test('the dose history downloads as CSV', async ({ page }) => {
  const csv = await exportCsv(page, 'Dose history');

  expect(csv).toMatch(/^2027-01-31,Metformin,\d+,mg,Scheduled,\w+,2027-01-31T08:00:00-05:00,/m);
});

test('the readings download as CSV', async ({ page }) => {
  const csv = await exportCsv(page, 'Readings');

  expect(csv).toMatch(/^2027-01-\d\d,2027-01-\d\dT[\d:]+-05:00,Blood pressure,\d+,\d+,/m);
});
