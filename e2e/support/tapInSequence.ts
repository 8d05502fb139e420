import { setTimeout } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

import type { Point } from '../../src/shared/ui/buttons/touchGuard';

const TOUCH_DURATION_MS = 60;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error('locator must match a visible element');
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/**
 * Taps where `first` and `second` are before the first tap, `intervalMs` apart. Unlike a locator's
 * action, the second tap waits for nothing and hits whatever is there by then.
 */
export async function tapInSequence(
  first: Locator,
  second: Locator,
  intervalMs: number,
): Promise<void> {
  const page = first.page();
  // A trial action scrolls to the element, and waits until it is stable and not covered.
  await first.hover({ trial: true });
  const firstPoint = await getCenter(first);
  const secondPoint = await getCenter(second);
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(delayMs: number, touchPoints: Point[]): Promise<void> {
    await setTimeout(delayMs);
    const type = touchPoints.length > 0 ? 'touchStart' : 'touchEnd';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await Promise.all([
    dispatchTouch(0, [firstPoint]),
    dispatchTouch(TOUCH_DURATION_MS, []),
    dispatchTouch(intervalMs, [secondPoint]),
    dispatchTouch(intervalMs + TOUCH_DURATION_MS, []),
  ]);
  await session.detach();
}
