import { TAB_NAMES } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';
const DARK_BACKGROUND = 'rgb(18, 16, 43)';
const DARK_SURFACE = 'rgb(32, 29, 67)';

/** The color of the topmost opaque view at the start edge, just above the tab bar. */
function getScreenBackground(page) {
  return page.getByRole('tablist').evaluate(tabBar =>
    document
      .elementsFromPoint(1, tabBar.getBoundingClientRect().top - 2)
      .map(element => getComputedStyle(element).backgroundColor)
      .find(color => color.startsWith('rgb(')),
  );
}

function getProfileButton(app) {
  return app.getButton('Profile, Alex Rivera');
}

async function saveLibraryPhoto(app) {
  await getProfileButton(app).tap();
  await app.getButton('Add a photo').tap();
  await app.chooseFile('Choose from library', PHOTO_PATH);
  await app.getButton('Change photo').waitFor();
  await app.getButton('Save profile').tap();
  await getProfileButton(app).locator('img').waitFor();
}

test.beforeEach(async ({ app, preview }) => {
  await preview.open({ scenario: 'empty', colorScheme: 'light' });
  await app.completeOnboarding();
  await app.openTab('settings');
});

test('turns every tab dark on a light phone when Dark is chosen', async ({ app, page }) => {
  await app.pressRow('Theme');

  await app.selectOption('Dark');

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', DARK_SURFACE);
  for (const tabName of TAB_NAMES) {
    await app.openTab(tabName);
    await expect.poll(() => getScreenBackground(page)).toBe(DARK_BACKGROUND);
  }
});

test('keeps the picked photo after a restart', async ({ app, preview }) => {
  await saveLibraryPhoto(app);

  await preview.restart();
  await app.openTab('settings');

  await expect(getProfileButton(app).locator('img')).toHaveJSProperty('naturalWidth', 192);
});

test('shows the initials again after the photo is removed', async ({ app }) => {
  await saveLibraryPhoto(app);
  await getProfileButton(app).tap();
  await app.getButton('Change photo').tap();

  await app.getButton('Remove photo').tap();
  await app.getButton('Save profile').tap();

  await expect(getProfileButton(app).getByText('AR', { exact: true })).toBeVisible();
});
