import range from 'lodash/range';

const MAX_INTERVAL_COUNT = 5;
const STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100];
const LARGEST_STEP = 200;

function listMultiples(step: number, min: number, max: number): number[] {
  return range(Math.floor(min / step), Math.ceil(max / step) + 1).map(index => index * step);
}

/** Round, evenly spaced values that enclose `min` and `max`. Requires `min < max`. */
export function createValueTicks(min: number, max: number, isInteger: boolean): number[] {
  const step = STEPS.find(
    candidate =>
      (candidate >= 1 || !isInteger) &&
      listMultiples(candidate, min, max).length - 1 <= MAX_INTERVAL_COUNT,
  );
  return listMultiples(step ?? LARGEST_STEP, min, max);
}
