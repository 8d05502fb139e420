import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import {
  addDays,
  countDays,
  type DateRange,
  getEarlierDate,
  getRangeEndingOn,
  type LocalDate,
} from '../../shared/time/localDate';
import { findStatistics, type ReadingFilter, type ReadingStatistics } from './readingStatistics';

export const COMPARISON_DAY_COUNT = 14;
export const MIN_COMPARISON_SAMPLE_COUNT = 3;

export interface ComparisonWindow extends ReadingStatistics {
  /** Less than `COMPARISON_DAY_COUNT` after a recent change. */
  dayCount: number;
}

export type ChangeComparison = Record<'before' | 'after', ComparisonWindow>;

interface ComparisonFilter extends Omit<ReadingFilter, 'range'> {
  changeDate: LocalDate;
  latestDate: LocalDate;
}

/**
 * Neither window includes `changeDate`, whose readings can be from either side of the change.
 * Returns `null` unless each has `MIN_COMPARISON_SAMPLE_COUNT` samples.
 */
export function findChangeComparison(
  database: Database,
  { kind, context, changeDate, latestDate }: ComparisonFilter,
): ChangeComparison | null {
  function findWindow(range: DateRange): ComparisonWindow | null {
    const statistics = findStatistics(database, { kind, context, range });
    return statistics && statistics.sampleCount >= MIN_COMPARISON_SAMPLE_COUNT
      ? { ...statistics, dayCount: countDays(range) }
      : null;
  }

  const before = findWindow(getRangeEndingOn(addDays(changeDate, -1), COMPARISON_DAY_COUNT));
  const after = findWindow({
    startDate: addDays(changeDate, 1),
    endDate: getEarlierDate(addDays(changeDate, COMPARISON_DAY_COUNT), latestDate),
  });
  return before && after && { before, after };
}

export function useChangeComparison(
  filter: ComparisonFilter,
): UseQueryResult<ChangeComparison | null> {
  return useDatabaseQuery(['readings', 'comparison', filter], database =>
    findChangeComparison(database, filter),
  );
}
