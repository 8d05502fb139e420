import type { Page } from '@playwright/test';

import { type StateKind, waitForLayout } from '../screens/ScreenFlow';

/** A toast is captured at the phone's own height, which shows what it covers. */
const MAX_ADDED_HEIGHTS: Record<StateKind, number> = {
  screen: Infinity,
  sheet: Infinity,
  list: 1000,
  toast: 0,
};

/** The height that is scrolled out of view in the top sheet or, without one, on the screen. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const topSheet = [...document.querySelectorAll('#app [role=dialog]')].at(-1);
    const overflows = [...document.querySelectorAll('#app div')]
      .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .filter(element => !element.closest('[aria-hidden=true], [inert]'))
      .filter(element => !topSheet || topSheet.contains(element))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Extends the viewport for the screenshot, since `fullPage` ignores nested scroll views. */
export async function saveScreenshot(page: Page, kind: StateKind, path: string): Promise<void> {
  const viewport = page.viewportSize();
  const addedHeight = Math.min(await measureOverflow(page), MAX_ADDED_HEIGHTS[kind]);
  if (viewport === null || addedHeight === 0) {
    await page.screenshot({ path });
    return;
  }
  await page.setViewportSize({ ...viewport, height: viewport.height + addedHeight });
  await waitForLayout(page);
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
  await waitForLayout(page);
}
