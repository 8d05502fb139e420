import type { Database } from '../../platform/DatabaseDriver';
import type { CurrentTime } from '../../time/currentTime';

/**
 * Runs inside a transaction with foreign keys off, and yields its progress, from 0 to 1, between
 * batches. A released migration never changes, so it imports no rule or constant of the features.
 */
export type Migration = (database: Database, time: CurrentTime) => Generator<number, void>;

/** Runs `steps` in order, each with an equal share of the progress. */
export function combineMigrations(steps: readonly Migration[]): Migration {
  return function* runSteps(database, time) {
    for (const [index, runStep] of steps.entries()) {
      for (const progress of runStep(database, time)) {
        yield (index + progress) / steps.length;
      }
    }
  };
}
