const MAX_CLICK_DISTANCE = 10;

/** A browser ends a mouse drag with a click, whereas a phone cancels the press of a swiped row. */
export function cancelClicksAfterDrags(appElement: HTMLElement): void {
  let start = { x: 0, y: 0 };

  function recordStart({ x, y }: PointerEvent): void {
    start = { x, y };
  }

  function cancelDraggedClick(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    if (!isFromKeyboard && Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  appElement.addEventListener('pointerdown', recordStart, { capture: true });
  appElement.addEventListener('click', cancelDraggedClick, { capture: true });
}
