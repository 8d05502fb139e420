import { selectRow } from '../../shared/database/rows';
import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { DateRange } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localTime';
import { listFields, type ReadingKind } from '../readings/kinds/readingKind';
import {
  EMPTY_READING_VALUES,
  type Reading,
  type ReadingContext,
  type ReadingValues,
} from '../readings/reading';

export const PERIOD_DAY_COUNTS = [7, 30, 90];
export const MIN_TREND_READING_COUNT = 2;

/** `endTime` is exclusive. A window that ends before it starts spans midnight. */
interface TimeWindow {
  startTime: LocalTime;
  endTime: LocalTime;
}

export interface ReadingFilter {
  kind: ReadingKind;
  range: DateRange;
  context?: ReadingContext | null;
  timeWindow?: TimeWindow;
}

export const STATISTIC_NAMES = ['average', 'min', 'max'] as const;

/** Each field is aggregated on its own, so the two pressures of `min` can be of two readings. */
export interface ReadingStatistics extends Record<(typeof STATISTIC_NAMES)[number], ReadingValues> {
  count: ReadingValues;
}

export interface Trend extends ReadingFilter {
  /** In order of local date and time. */
  readings: Reading[];
  statistics: ReadingStatistics;
}

function createCondition({
  kind,
  range,
  context,
  timeWindow,
}: ReadingFilter): [sql: string, parameters: SqlValue[]] {
  const conditions = ['kindId = ?', 'localDate BETWEEN ? AND ?'];
  const parameters = [kind.id, range.startDate, range.endDate];
  if (context) {
    conditions.push('context = ?');
    parameters.push(context);
  }
  if (timeWindow) {
    const { startTime, endTime } = timeWindow;
    conditions.push(`(localTime >= ? ${startTime < endTime ? 'AND' : 'OR'} localTime < ?)`);
    parameters.push(startTime, endTime);
  }
  return [conditions.join(' AND '), parameters];
}

export function readStatistics(database: Database, filter: ReadingFilter): ReadingStatistics {
  const [condition, parameters] = createCondition(filter);

  function aggregateFields(sqlFunction: string): ReadingValues {
    const columns = listFields(filter.kind).map(
      ({ column }) => `${sqlFunction}(${column}) AS ${column}`,
    );
    const sql = `SELECT ${columns.join(', ')} FROM readings WHERE ${condition}`;
    return {
      ...EMPTY_READING_VALUES,
      ...selectRow<Partial<ReadingValues>>(database, sql, parameters),
    };
  }

  return {
    count: aggregateFields('count'),
    average: aggregateFields('avg'),
    min: aggregateFields('min'),
    max: aggregateFields('max'),
  };
}

export function readTrend(database: Database, filter: ReadingFilter): Trend {
  const [condition, parameters] = createCondition(filter);
  const readings = database.execute<Reading>(
    `SELECT * FROM readings WHERE ${condition} ORDER BY localDate, localTime, measuredAt`,
    parameters,
  );
  return { ...filter, readings, statistics: readStatistics(database, filter) };
}
