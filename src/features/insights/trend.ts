import maxBy from 'lodash/maxBy';

import type { Database } from '../../shared/platform/DatabaseDriver';
import { countDays, type DateRange, WEEKDAYS } from '../../shared/time/localDate';
import type { ReadingContext } from '../readings/reading';
import { countFlags, type FlagCounts, listSubsets, type ReadingSubset } from './breakdown';
import {
  findStatistics,
  listGroupStatistics,
  type ReadingFilter,
  type ReadingStatistics,
} from './readingStatistics';

export const MIN_CHART_READING_COUNT = 2;
const MAX_SAMPLE_POINT_COUNT = 60;
const MAX_DAILY_POINT_COUNT = 92;

/** What one point of a chart stands for. */
type Resolution = 'sample' | 'day' | 'week';

export interface Trend extends ReadingFilter {
  statistics: ReadingStatistics;
  resolution: Resolution;
  /** In chronological order. */
  points: ReadingStatistics[];
  flagCounts: FlagCounts | null;
  subsets: ReadingSubset[];
}

function selectResolution(sampleCount: number, range: DateRange): Resolution {
  if (sampleCount <= MAX_SAMPLE_POINT_COUNT) {
    return 'sample';
  }
  return countDays(range) <= MAX_DAILY_POINT_COUNT ? 'day' : 'week';
}

function createPointKeySql(resolution: Resolution, { range }: ReadingFilter): string {
  switch (resolution) {
    case 'sample':
      return 'id';
    case 'day':
      return 'localDate';
    case 'week':
      // Weeks count back from `range.endDate`, so that only the oldest can be incomplete.
      return `CAST(julianday('${range.endDate}') - julianday(localDate) AS INTEGER) / ${WEEKDAYS.length}`;
  }
}

/** Returns `null` if no reading matches `filter`. */
export function findTrend(database: Database, filter: ReadingFilter): Trend | null {
  const statistics = findStatistics(database, filter);
  if (statistics === null) {
    return null;
  }
  const resolution = selectResolution(statistics.sampleCount, filter.range);
  return {
    ...filter,
    statistics,
    resolution,
    points: listGroupStatistics(database, filter, createPointKeySql(resolution, filter)),
    flagCounts: countFlags(database, filter),
    subsets: listSubsets(database, filter),
  };
}

export function hasChart({ statistics }: Trend): boolean {
  return statistics.readingCount >= MIN_CHART_READING_COUNT;
}

/** Thresholds differ by context, and a chart shades those of the context with most readings. */
export function findShadedContext({ subsets }: Trend): ReadingContext | null {
  const largestSubset = maxBy(subsets, subset => subset.statistics.sampleCount);
  return largestSubset && 'context' in largestSubset ? largestSubset.context : null;
}
