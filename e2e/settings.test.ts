import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';
const DARK_THEME_TEXT_COLOR = 'rgb(244, 243, 252)';

function getProfileButton(page) {
  return page.getByRole('button', { name: 'Profile, Alex Rivera' });
}

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
}

async function saveLibraryPhoto(page) {
  await getProfileButton(page).tap();
  await page.getByRole('button', { name: 'Add a photo' }).tap();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).tap();
  await (await fileChooserPromise).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await page.getByRole('button', { name: 'Save profile' }).tap();
  await getProfileButton(page).locator('img').waitFor();
}

test.beforeEach(async ({ page, preview }) => {
  await preview.open({ scenario: 'empty', colorScheme: 'light' });
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Rivera');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await openSettings(page);
});

test('turns dark on a light phone when Dark is chosen', async ({ page }) => {
  await page.getByRole('button', { name: 'Theme' }).tap();

  await page.getByRole('radio', { name: 'Dark' }).tap();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
});

test('keeps the picked photo after a restart', async ({ page, preview }) => {
  await saveLibraryPhoto(page);

  await preview.restart();
  await openSettings(page);

  await expect(getProfileButton(page).locator('img')).toHaveJSProperty('naturalWidth', 192);
});

test('shows the initials again after the photo is removed', async ({ page }) => {
  await saveLibraryPhoto(page);
  await getProfileButton(page).tap();
  await page.getByRole('button', { name: 'Change photo' }).tap();

  await page.getByRole('button', { name: 'Remove photo' }).tap();
  await page.getByRole('button', { name: 'Save profile' }).tap();

  await expect(getProfileButton(page).getByText('AR', { exact: true })).toBeVisible();
});
