import axe from 'axe-core';

import { SCREEN_FLOWS } from './screens';
import { runFlow } from './screens/ScreenFlow';
import { expect, test } from './support/fixtures';

const VARIANT = { language: 'en', launchOptions: { scenario: 'everyStatus' } } as const;

async function listSeriousViolations(page) {
  // Once for each page load, since loading axe takes longer than an analysis.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async () => (await window.axe.run('#app', { resultTypes: ['violations'] })).violations,
  );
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
