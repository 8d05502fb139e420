import { AppDriver } from './support/AppDriver';
import { expect, test as baseTest } from './support/fixtures';

const LAUNCH_OPTIONS = { locale: 'de-DE', textScale: 2 };
const FULLY_VISIBLE = { ratio: 0.99 };

// German has the longest texts.
const test = baseTest.extend({ app: ({ page }, runTest) => runTest(new AppDriver(page, 'de')) });

test.use({ viewport: { width: 320, height: 568 } });

test.describe('in Settings', () => {
  test.beforeEach(async ({ app, preview }) => {
    await preview.open({ ...LAUNCH_OPTIONS, scenario: 'demo' });
    await app.openTab('settings');
  });

  test.describe('a refused "Set a password" form', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.pressRow(app.t('lock:settings.title'));
      await page.getByRole('radio').nth(1).click();
      await app.pressButton(app.t('lock:setPassword.submit'));
    });

    test('scrolls to its first error', async ({ page }) => {
      await expect(page.getByRole('alert').first()).toBeInViewport(FULLY_VISIBLE);
    });

    test('scrolls back to an unchanged error', async ({ app, page }) => {
      await page.getByRole('switch').evaluate(element => element.scrollIntoView());

      await app.pressButton(app.t('lock:setPassword.submit'));

      await expect(page.getByRole('alert').first()).toBeInViewport(FULLY_VISIBLE);
    });
  });

  test('the Replace sheet opens with its buttons in view', async ({ app }) => {
    await app.pressRow(app.t('settings:backup.title'));
    await app.pressButton(app.t('backup:restore.title'));
    await app.openBackup();

    await app.pressButton(app.t('backup:restore.confirm'));

    await expect(app.getButton(app.t('common:cancel'))).toBeInViewport(FULLY_VISIBLE);
  });
});

test('the tab labels grow as far as they fit', async ({ page, preview }) => {
  await preview.open({ scenario: 'demo', textScale: 2 });

  await expect(page.getByRole('tab').getByText('Today')).toHaveCSS('font-size', /^1[34]/);
});

test("a touched point's value is in view together with its chart", async ({
  app,
  page,
  preview,
}) => {
  await preview.open({ ...LAUNCH_OPTIONS, scenario: 'demo' });
  await app.openTab('insights');
  await app.selectOption(app.t('insights:view.category'));
  const chart = page.getByRole('img', { name: app.t('readings:kind.bp') });
  await chart.evaluate(element => element.scrollIntoView());

  await chart.tap();

  await expect(page.getByText(/\d:\d\d\s·\s\d+\/\d+\smmHg$/)).toBeInViewport(FULLY_VISIBLE);
});

test.describe('on the lock screen', () => {
  test.beforeEach(({ preview }) => preview.open({ ...LAUNCH_OPTIONS, scenario: 'locked' }));

  test('the countdown is in view', async ({ app, page }) => {
    await app.failUnlockAttempts(5);

    await expect(page.getByRole('timer')).toBeInViewport(FULLY_VISIBLE);
  });

  test('the Erase sheet opens with its buttons in view', async ({ app }) => {
    await app.pressButton(app.t('lock:lockScreen.forgotPassword'));

    await expect(app.getButton(app.t('common:cancel'))).toBeInViewport(FULLY_VISIBLE);
  });
});
