import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';
const DARK_THEME_TEXT_COLOR = 'rgb(244, 243, 252)';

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

test('turns dark on a light phone when Dark is chosen', async ({ page }) => {
  await page.getByRole('button', { name: 'Theme' }).tap();

  await page.getByRole('radio', { name: 'Dark' }).tap();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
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
