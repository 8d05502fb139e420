import kebabCase from 'lodash/kebabCase';

import { SCREEN_FLOWS } from '../screens';
import { runFlow, type Variant } from '../screens/ScreenFlow';
import { test } from '../support/fixtures';
import { saveScreenshot } from './saveScreenshot';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };
const WORST_CASE = { scenario: 'longNames', textScale: 2 } as const;

const VARIANTS: Record<string, Variant & typeof REGULAR_PHONE> = {
  light: { ...REGULAR_PHONE, language: 'en', launchOptions: { scenario: 'everyStatus' } },
  dark: {
    ...REGULAR_PHONE,
    language: 'en',
    launchOptions: { scenario: 'everyStatus', colorScheme: 'dark' },
  },
  german: { ...SMALL_PHONE, language: 'de', launchOptions: { ...WORST_CASE, locale: 'de-DE' } },
  russian: { ...SMALL_PHONE, language: 'ru', launchOptions: { ...WORST_CASE, locale: 'ru-RU' } },
};

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ viewport: variant.viewport });

    for (const flow of SCREEN_FLOWS) {
      test(flow.name, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
        let stateCount = 0;

        await runFlow(page, flow, variant, async (stateName, kind) => {
          stateCount += 1;
          const stateNumber = String(stateCount).padStart(2, '0');
          const fileName = kebabCase(`${flow.name} ${stateNumber} ${stateName}`);
          await saveScreenshot(page, kind, `screenshots/${variantName}/${fileName}.png`);
        });
      });
    }
  });
}
