import { AxeBuilder } from '@axe-core/playwright';

import { SCREEN_FLOWS } from './screens';
import { runFlow } from './screens/ScreenFlow';
import { expect, test } from './support/fixtures';

const VARIANT = { language: 'en', launchOptions: { scenario: 'everyStatus' } } as const;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#app')
    .options({ resultTypes: ['violations'] })
    // The default mode opens another page for each analysis, to merge the results of frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

for (const flow of SCREEN_FLOWS) {
  test(`${flow.name} has no serious accessibility violation`, async ({ page }) => {
    test.slow();
    const violations = [];

    await runFlow(page, flow, VARIANT, async stateName => {
      const descriptions = await listSeriousViolations(page);
      violations.push(...descriptions.map(description => `${stateName}: ${description}`));
    });

    expect(violations).toEqual([]);
  });
}
