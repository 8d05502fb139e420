// A tap can open a sheet, show a toast, reorder a list or replace the screen. A touch that follows
// at once was aimed at the earlier layout, so it must not press a control that has taken its place.

const GUARD_DURATION_MS = 400;
/** In points. Covers a finger's drift in a double tap, but not the 48 between adjacent controls. */
const DOUBLE_TAP_RADIUS = 32;
/** In points: half a touch target. After a smaller shift, a touch hits the control it aimed at. */
const MAX_CONTROL_SHIFT = 24;

export interface Point {
  x: number;
  y: number;
}

export interface Control {
  actionKey: string | undefined;
  getPosition: () => Point;
}

interface Tap {
  control: Control;
  point: Point;
  /** The position of each mounted control before the tap's handler ran. */
  controlPositions: Map<Control, Point>;
  isRepeatable: boolean;
}

const mountedControls = new Set<Control>();
let lastTap: Tap | null = null;
let timerId: ReturnType<typeof setTimeout> | undefined;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function restartTimer(): void {
  clearTimeout(timerId);
  timerId = setTimeout(() => {
    timerId = undefined;
  }, GUARD_DURATION_MS);
}

export function isTouchGuardActive(): boolean {
  return timerId !== undefined;
}

/** Returns the function that unregisters `control`. */
export function registerControl(control: Control): () => void {
  mountedControls.add(control);
  // A sheet or screen can mount several frames after the tap, and still gets `GUARD_DURATION_MS`.
  if (isTouchGuardActive()) {
    restartTimer();
  }
  return () => void mountedControls.delete(control);
}

/**
 * Runs `onPress` for a tap at `point`, and activates the guard. A handler that returns a promise
 * is a write: a double tap does not repeat it, and the guard is activated again when it settles.
 */
export function runGuardedTap(control: Control, point: Point, onPress: () => unknown): void {
  const controlPositions = new Map(
    [...mountedControls].map(mounted => [mounted, mounted.getPosition()]),
  );
  const result = onPress();
  const isAsync = result instanceof Promise;
  lastTap = { control, point, controlPositions, isRepeatable: !isAsync };
  restartTimer();
  if (isAsync) {
    result.then(restartTimer, restartTimer);
  }
}

export function shouldIgnoreTouch(control: Control, point: Point): boolean {
  if (lastTap === null || !isTouchGuardActive()) {
    return false;
  }
  if (control === lastTap.control) {
    return !lastTap.isRepeatable;
  }
  const previousPosition = lastTap.controlPositions.get(control);
  if (previousPosition === undefined) {
    return true;
  }
  const hasMoved = getDistance(previousPosition, control.getPosition()) > MAX_CONTROL_SHIFT;
  const wasCovered = getDistance(lastTap.point, point) < DOUBLE_TAP_RADIUS;
  return hasMoved || wasCovered;
}
