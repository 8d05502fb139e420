import type { Database } from '../../shared/platform/DatabaseDriver';
import type { ReadingKind } from '../readings/kinds/readingKind';
import type { ReadingContext } from '../readings/reading';
import { createFlagSql, type ReadingFlag } from '../readings/readingFlag';
import {
  listGroupStatistics,
  type ReadingFilter,
  type ReadingStatistics,
} from './readingStatistics';

export const READING_FLAGS: ReadingFlag[] = ['low', 'normal', 'high'];

// Each `endTime` is exclusive.
const MORNING = { name: 'morning', startTime: '04:00', endTime: '12:00' } as const;
const AFTERNOON = { name: 'afternoon', startTime: '12:00', endTime: '17:00' } as const;
const EVENING = { name: 'evening', startTime: '17:00', endTime: '04:00' } as const;
const DAY_PARTS = [MORNING, AFTERNOON, EVENING];

const DAY_PART_SQL = `CASE
  WHEN localTime < '${EVENING.endTime}' OR localTime >= '${EVENING.startTime}' THEN 'evening'
  WHEN localTime < '${MORNING.endTime}' THEN 'morning'
  ELSE 'afternoon' END`;

export type FlagCounts = Record<ReadingFlag, number>;

/** The statistics of a part of a kind's readings. */
export type ReadingSubset = { statistics: ReadingStatistics } & (
  { dayPart: (typeof DAY_PARTS)[number] } | { context: ReadingContext }
);

function hasFlagBounds({ thresholds }: ReadingKind): boolean {
  return thresholds.some(
    ({ lowBelow, highAbove, highFrom }) => (lowBelow ?? highAbove ?? highFrom) !== undefined,
  );
}

/** Counts samples. Returns `null` for a kind that can be neither low nor high. */
export function countFlags(database: Database, filter: ReadingFilter): FlagCounts | null {
  if (!hasFlagBounds(filter.kind)) {
    return null;
  }
  const groups = listGroupStatistics<ReadingFlag>(database, filter, createFlagSql(filter.kind));
  const getCount = (flag: ReadingFlag): number =>
    groups.find(({ groupKey }) => groupKey === flag)?.sampleCount ?? 0;
  return { low: getCount('low'), normal: getCount('normal'), high: getCount('high') };
}

function listContextSubsets(database: Database, filter: ReadingFilter): ReadingSubset[] {
  const groups = listGroupStatistics(database, filter, 'context');
  return filter.kind.contexts.flatMap(context => {
    const statistics = groups.find(({ groupKey }) => groupKey === context);
    return statistics ? { context, statistics } : [];
  });
}

function listDayPartSubsets(database: Database, filter: ReadingFilter): ReadingSubset[] {
  const groups = listGroupStatistics(database, filter, DAY_PART_SQL);
  return DAY_PARTS.flatMap(dayPart => {
    const statistics = groups.find(({ groupKey }) => groupKey === dayPart.name);
    return statistics ? { dayPart, statistics } : [];
  });
}

/** The subsets that have a reading: by context if the kind has any, and otherwise by day part. */
export function listSubsets(database: Database, filter: ReadingFilter): ReadingSubset[] {
  const { kind } = filter;
  if (kind.isDailyTotal) {
    return [];
  }
  if (kind.contexts.length > 0) {
    return listContextSubsets(database, filter);
  }
  const subsets = listDayPartSubsets(database, filter);
  // A single subset repeats the overall figures. For `bp`, its time of day still matters.
  return subsets.length > 1 || kind.type === 'bp' ? subsets : [];
}
