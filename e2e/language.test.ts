import { AppDriver, TAB_NAMES } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const UNTRANSLATED_NAMES = /Doselight|CSV|PDF|HbA1c/g;

/** The Latin words in the texts and screen-reader labels of all mounted screens. */
async function listLatinWords(page) {
  const texts = await page
    .locator('#app *')
    .evaluateAll(elements =>
      elements.flatMap(element => [
        element.textContent,
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
      ]),
    );
  return [
    ...new Set(
      texts
        .join(' ')
        .replace(UNTRANSLATED_NAMES, '')
        .match(/[a-z]+/gi),
    ),
  ];
}

// The user's own texts are Cyrillic, and each tab is mounted before the language changes.
test.beforeEach(async ({ app, page, preview }) => {
  await preview.open();
  await app.completeOnboarding('Анна');
  await app.pressButton('Add medicine');
  await app.fillField('Name', 'Метформин');
  await app.fillField('Dose', '1');
  await app.pressButton('Save medicine');
  await app.openTab('health');
  await app.pressButton('Log reading');
  await page.getByLabel('Systolic, mmHg').pressSequentially('1187652');
  await app.pressButton('Save reading');
  for (const tabName of TAB_NAMES) {
    await app.openTab(tabName);
  }
});

test('leaves no English text on any tab after a switch to Russian', async ({ app, page }) => {
  await app.pressRow('Language');

  await app.selectOption('Русский');

  for (const tabName of TAB_NAMES) {
    await new AppDriver(page, 'ru').openTab(tabName);
    await expect.poll(() => listLatinWords(page)).toEqual([]);
  }
});
