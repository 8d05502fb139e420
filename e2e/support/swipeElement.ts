import type { Locator } from '@playwright/test';

import { SECOND_MS } from '../../src/shared/time/durations';
import { getCenter } from './tapInSequence';

interface SwipeDistance {
  deltaX?: number;
  deltaY?: number;
}

const MOVE_EVENT_COUNT = 12;
const EVENT_INTERVAL_MS = 16;

/** Drags from the element's center with trusted touch events. Distances are in CSS pixels. */
export async function swipeElement(
  locator: Locator,
  { deltaX = 0, deltaY = 0 }: SwipeDistance,
): Promise<void> {
  // A trial action scrolls to the element, and waits until it is stable and not covered.
  await locator.hover({ trial: true });
  const { x: startX, y: startY } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  const startMs = Date.now();

  // Gesture Handler fits a curve to the last events. With the uneven arrival times of a busy
  // machine as timestamps, the fitted velocity can point backward, which closes the row again.
  function getTimestampSeconds(eventIndex: number): number {
    return (startMs + eventIndex * EVENT_INTERVAL_MS) / SECOND_MS;
  }

  for (let eventIndex = 0; eventIndex <= MOVE_EVENT_COUNT; eventIndex += 1) {
    const progress = eventIndex / MOVE_EVENT_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: eventIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX + deltaX * progress, y: startY + deltaY * progress }],
      timestamp: getTimestampSeconds(eventIndex),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: getTimestampSeconds(MOVE_EVENT_COUNT + 1),
  });
  await session.detach();
}
