import { expect, test } from './support/fixtures';
import { AMBIGUOUS_LINES, chooseImportFile, DIARY_LINES } from './support/importFiles';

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

test('imports with the answers to its questions', async ({ app, page }) => {
  await chooseImportFile(app, AMBIGUOUS_LINES);

  await app.selectOption('Month first');
  await app.selectOption('lb');
  await app.pressButton('Import 2 readings');

  await expect(page.getByRole('heading', { name: 'May 4, 2026' })).toBeVisible();
  await expect(page.getByRole('button', { name: /176\.0 lb/ })).toBeAttached();
});

test('imports a file without headers once its columns are assigned', async ({ app, page }) => {
  await chooseImportFile(app, ['14/12/2026,142,88']);

  await app.pressRow('Column 2');
  await app.selectOption('Systolic');
  await app.pressRow('Column 3');
  await app.selectOption('Diastolic');
  await app.pressButton('Import 1 reading');

  await expect(page.getByRole('button', { name: /142\/88 mmHg/ }).first()).toBeVisible();
});

test('imports a file that takes many batches', async ({ app, page }) => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `${1_780_000_000 + index * 900},66`);
  await chooseImportFile(app, ['Timestamp,Pulse', ...rows]);

  await app.pressButton('Import 20000 readings');

  await app.waitForText('20000 readings imported');
  await expect(page.getByRole('button', { name: /66 bpm/ }).first()).toBeVisible();
});

test('undoes an import from its toast', async ({ app }) => {
  await chooseImportFile(app, DIARY_LINES);
  await app.pressButton('Import 3 readings');

  await app.pressButton('Undo');

  await expect(app.getButton('Import readings')).toBeVisible();
});
