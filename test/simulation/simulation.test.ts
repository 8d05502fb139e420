import fc from 'fast-check';

import { createYearProperty } from './simulatedYear';

// `npm test` simulates a few years. `npm run simulate` simulates 100, or as many as in:
//   SIMULATION_YEARS=1000 SIMULATION_MAX_STEPS=40 SIMULATION_SEED=7 npm run simulate
const YEAR_COUNT = Number(process.env.SIMULATION_YEARS ?? 6);
// The number of steps in a year is uniformly distributed up to this count.
const MAX_STEP_COUNT = Number(process.env.SIMULATION_MAX_STEPS ?? 150);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = YEAR_COUNT * 30_000;

it.each([
  ['ios', SEED],
  ['android', -SEED],
] as const)(
  'keeps every invariant through random years on %s with seed %i',
  async (platform, seed) => {
    await fc.assert(createYearProperty(platform, MAX_STEP_COUNT), {
      seed,
      numRuns: Math.ceil(YEAR_COUNT / 2),
      unbiased: true,
      includeErrorInReport: true,
      // Shrinking a year takes many minutes, so a failure prints its last steps instead.
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
