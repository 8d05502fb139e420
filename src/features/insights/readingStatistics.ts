import mapValues from 'lodash/mapValues';
import round from 'lodash/round';

import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DateRange } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localTime';
import { listFields, type ReadingKind } from '../readings/kinds/readingKind';
import { EMPTY_READING_VALUES, type ReadingContext, type ReadingValues } from '../readings/reading';

export interface ReadingFilter {
  kind: ReadingKind;
  range: DateRange;
  /** Without it, every context matches. */
  context?: ReadingContext | null;
}

/**
 * A sample is one reading or, for a kind with `isDailyTotal`, the sum of one day's readings.
 * `startDate` and `endDate` are those of the first and the last sample.
 */
interface SampleGroup extends DateRange {
  /** The earliest time of day, which for a single reading is its time. */
  localTime: LocalTime;
  sampleCount: number;
  readingCount: number;
}

/** Each field is aggregated on its own, so the two pressures of `min` can be of two readings. */
export interface ReadingStatistics extends SampleGroup {
  /** Below `sampleCount` for an optional field that some readings lack. */
  count: ReadingValues;
  average: ReadingValues;
  min: ReadingValues;
  max: ReadingValues;
}

const SQL_FUNCTIONS = { count: 'count', average: 'avg', min: 'min', max: 'max' };
const CUSTOM_AVERAGE_DIGIT_COUNT = 4;

type StatisticsRow<Key> = SampleGroup & { groupKey: Key } & Record<`${string}_${string}`, number>;

function createSamplesSql({ kind, context }: ReadingFilter): string {
  const source = `readings WHERE kindId = ? AND localDate BETWEEN ? AND ?
    ${context ? 'AND context = ?' : ''}`;
  return kind.isDailyTotal
    ? `SELECT localDate AS id, localDate, max(localTime) AS localTime, count(*) AS readingCount,
         max(measuredAt) AS measuredAt, sum(value1) AS value1
       FROM ${source} GROUP BY localDate`
    : `SELECT *, 1 AS readingCount FROM ${source}`;
}

/** A custom unit shows every typed decimal, which would give 7427.714 as an average of steps. */
function roundCustomAverage(average: number): number {
  const integerDigitCount = String(Math.trunc(average)).length;
  return round(average, Math.max(0, CUSTOM_AVERAGE_DIGIT_COUNT - integerDigitCount));
}

function parseStatisticsRow(row: StatisticsRow<unknown>, kind: ReadingKind): ReadingStatistics {
  const { startDate, endDate, localTime, sampleCount, readingCount } = row;
  const { count, average, min, max } = mapValues(SQL_FUNCTIONS, name =>
    mapValues(EMPTY_READING_VALUES, (_, column) => row[`${name}_${column}`] ?? null),
  );
  if (kind.type === 'custom' && average.value1 !== null && min.value1 !== max.value1) {
    average.value1 = roundCustomAverage(average.value1);
  }
  return { startDate, endDate, localTime, sampleCount, readingCount, count, average, min, max };
}

/**
 * The statistics for each value of `groupKeySql`, an SQL expression over a sample's columns, in
 * chronological order. `groupKeySql` must never come from user input.
 */
export function listGroupStatistics<Key>(
  database: Database,
  filter: ReadingFilter,
  groupKeySql: string,
): (ReadingStatistics & { groupKey: Key })[] {
  const { kind, range, context } = filter;
  const aggregates = listFields(kind).flatMap(({ column }) =>
    Object.values(SQL_FUNCTIONS).map(name => `${name}(${column}) AS ${name}_${column}`),
  );
  const rows = database.execute<StatisticsRow<Key>>(
    `SELECT ${groupKeySql} AS groupKey, min(localDate) AS startDate, max(localDate) AS endDate,
       min(localTime) AS localTime, count(*) AS sampleCount, sum(readingCount) AS readingCount,
       ${aggregates.join(', ')}
     FROM (${createSamplesSql(filter)})
     GROUP BY groupKey ORDER BY startDate, localTime, min(measuredAt)`,
    [kind.id, range.startDate, range.endDate, ...(context ? [context] : [])],
  );
  return rows.map(row => ({ groupKey: row.groupKey, ...parseStatisticsRow(row, kind) }));
}

/** Returns `null` if no reading matches `filter`. */
export function findStatistics(
  database: Database,
  filter: ReadingFilter,
): ReadingStatistics | null {
  return listGroupStatistics(database, filter, 'NULL')[0] ?? null;
}
