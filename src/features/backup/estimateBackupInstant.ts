import { selectRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { DAY_MS } from '../../shared/time/durations';

/**
 * When the backup in `database` was saved. If `createdAt` precedes its last record or is more than
 * a day after `nowMs`, it was saved under a wrong clock, and that record is the better estimate.
 */
export function estimateBackupInstant(
  database: Database,
  createdAt: number,
  nowMs: number,
): number {
  const { lastActedAt } = selectRow<{ lastActedAt: number | null }>(
    database,
    'SELECT max(actedAt) AS lastActedAt FROM dose_events WHERE actedAt <= ?',
    [nowMs],
  );
  if (lastActedAt === null) {
    return createdAt;
  }
  return createdAt < lastActedAt || createdAt > nowMs + DAY_MS ? lastActedAt : createdAt;
}
