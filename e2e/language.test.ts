import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, preview }) => {
  await preview.open({ scenario: 'demo' });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Language' }).tap();
});

test('translates the tabs without a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Русский' }).tap();

  await expect(page.getByRole('tab')).toHaveText([
    'Сегодня',
    'Лекарства',
    'Здоровье',
    'Динамика',
    'Настройки',
  ]);
});

test('translates a screen that was mounted before the change', async ({ page }) => {
  await page.getByRole('radio', { name: 'Español' }).tap();

  await page.getByRole('tab', { name: 'Hoy' }).tap();

  await expect(page.getByText(/^Próxima dosis/)).toBeVisible();
});
