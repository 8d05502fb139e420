import type { Locator } from '@playwright/test';

import { getCenter } from './tapInSequence';

interface SwipeDistance {
  deltaX?: number;
  deltaY?: number;
}

const MOVE_EVENT_COUNT = 12;

/** Drags from the element's center with trusted touch events. Distances are in CSS pixels. */
export async function swipeElement(
  locator: Locator,
  { deltaX = 0, deltaY = 0 }: SwipeDistance,
): Promise<void> {
  // A trial action scrolls to the element, and waits until it is stable and not covered.
  await locator.hover({ trial: true });
  const { x: startX, y: startY } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());

  for (let eventIndex = 0; eventIndex <= MOVE_EVENT_COUNT; eventIndex += 1) {
    const progress = eventIndex / MOVE_EVENT_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: eventIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX + deltaX * progress, y: startY + deltaY * progress }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
