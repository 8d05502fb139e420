import { expect, test } from './support/fixtures';
import { chooseImportFile, DIARY_LINES } from './support/importFiles';

test.beforeEach(async ({ app, preview }) => {
  await preview.open({ scenario: 'empty', now: '2027-02-01T12:00:00-05:00' });
  await app.completeOnboarding();
  await app.openTab('health');
  await app.pressButton('Import readings');
});

test("imports a spreadsheet from Health's empty state", async ({ app, page }) => {
  await chooseImportFile(app, DIARY_LINES);

  await app.pressButton('Import 3 readings');

  await expect(page.getByRole('button', { name: /148\/92 mmHg.*7:20/ })).toBeAttached();
});

test('imports a file that takes many batches', async ({ app, page }) => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `${1_780_000_000 + index * 900},66`);
  await chooseImportFile(app, ['Timestamp,Pulse', ...rows]);

  await app.pressButton('Import 20000 readings');

  await app.waitForText('20000 readings imported');
  await expect(page.getByRole('button', { name: /66 bpm/ }).first()).toBeVisible();
});
