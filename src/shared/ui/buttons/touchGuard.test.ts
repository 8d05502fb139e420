import { registerControl, runGuardedTap, shouldIgnoreTouch } from './touchGuard';

jest.useFakeTimers();

function mountControl(y) {
  const control = { x: 100, y, getPosition: () => ({ x: control.x, y: control.y }) };
  registerControl(control);
  return control;
}

function tapControl(control, onPress = jest.fn()) {
  runGuardedTap(control, control.getPosition(), onPress);
}

function isIgnored(control) {
  return shouldIgnoreTouch(control, control.getPosition());
}

afterEach(() => jest.runAllTimers());

describe('a control that appears after a tap', () => {
  it.each([
    [399, true],
    [400, false],
  ])('after %i ms, ignores a touch: %s', (elapsedMs, expected) => {
    tapControl(mountControl(100));
    jest.advanceTimersByTime(150);
    const control = mountControl(500);

    jest.advanceTimersByTime(elapsedMs);

    expect(isIgnored(control)).toBe(expected);
  });

  it('ignores a touch when a slow write has just finished', async () => {
    tapControl(mountControl(100), () => new Promise(resolve => setTimeout(resolve, 2000)));

    await jest.advanceTimersByTimeAsync(2000);

    expect(isIgnored(mountControl(500))).toBe(true);
  });
});

describe('a control that was mounted before a tap on another', () => {
  it('accepts a touch beside the tapped control', () => {
    const control = mountControl(148);

    tapControl(mountControl(100));

    expect(isIgnored(control)).toBe(false);
  });

  it.each([
    [24, false],
    [25, true],
  ])('after a shift of %i points, ignores a touch: %s', (shift, expected) => {
    const control = mountControl(300);
    tapControl(mountControl(100));

    control.y -= shift;

    expect(isIgnored(control)).toBe(expected);
  });

  it('ignores a touch where the tapped control covered it', () => {
    const control = mountControl(110);

    tapControl(mountControl(100));

    expect(isIgnored(control)).toBe(true);
  });
});

describe('the tapped control', () => {
  it('accepts a second touch if its handler is synchronous', () => {
    const control = mountControl(100);

    tapControl(control);

    expect(isIgnored(control)).toBe(false);
  });

  it('ignores a second touch after the promise of its handler has resolved', async () => {
    const control = mountControl(100);
    tapControl(control, () => Promise.resolve());

    await jest.advanceTimersByTimeAsync(200);

    expect(isIgnored(control)).toBe(true);
  });
});
