import sumBy from 'lodash/sumBy';

import type { Database } from '../../platform/DatabaseDriver';
import type { CurrentTime } from '../../time/currentTime';

/**
 * Runs inside a transaction with foreign keys off, and yields its progress, from 0 to 1, between
 * batches. A released migration never changes, so it imports no rule or constant of the features.
 */
export type Migration = (database: Database, time: CurrentTime) => Generator<number, void>;

/** Runs `steps` in order. Each has a share of the progress by its weight, which defaults to 1. */
export function combineMigrations(
  steps: readonly Migration[],
  weights: ReadonlyMap<Migration, number> = new Map(),
): Migration {
  const getWeight = (step: Migration): number => weights.get(step) ?? 1;
  const totalWeight = sumBy(steps, getWeight);

  return function* runSteps(database, time) {
    let completedWeight = 0;
    for (const runStep of steps) {
      for (const progress of runStep(database, time)) {
        yield (completedWeight + progress * getWeight(runStep)) / totalWeight;
      }
      completedWeight += getWeight(runStep);
    }
  };
}
