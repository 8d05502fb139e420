import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import type { Localization } from '../../shared/i18n/localization';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { addDays, countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localTime';
import { useToday } from '../../shared/time/useClock';
import { describeFlags, type FlagDescription } from './describeReading';
import { formatChange } from './formatReading';
import { listReadingKinds } from './kinds/kindRepository';
import type { ReadingKind } from './kinds/readingKind';
import type { ListedReading } from './reading';
import { findLatestReading, NEWEST_FIRST_SQL } from './readingRepository';

const TREND_POINT_COUNT = 10;
const CHANGE_PERIOD_DAY_COUNT = 7;
const LATEST_NIGHT_END_TIME: LocalTime = '12:00';

interface DatedValue {
  localDate: LocalDate;
  value: number;
}

export interface ReadingTile {
  kind: ReadingKind;
  /** For a kind with `isDailyTotal`, its `value1` is the day's total. */
  latest: ListedReading;
  /** The latest values of the first field, or daily totals, oldest first. */
  trendValues: number[];
  /** For weight, the value with which the latest is compared. */
  baseline: DatedValue | null;
}

function listTrendValues(database: Database, kind: ReadingKind, endDate: LocalDate): number[] {
  const source = 'readings WHERE kindId = ? AND localDate <= ?';
  const sql = kind.isDailyTotal
    ? `SELECT sum(value1) AS value FROM ${source} GROUP BY localDate ORDER BY localDate DESC`
    : `SELECT value1 AS value FROM ${source} ${NEWEST_FIRST_SQL}`;
  return database
    .execute<{ value: number }>(`${sql} LIMIT ${TREND_POINT_COUNT}`, [kind.id, endDate])
    .map(row => row.value)
    .reverse();
}

/** The first reading of the 7 days before that of `latest`, or else the last one before those. */
function findBaseline(database: Database, { kindId, localDate }: ListedReading): DatedValue | null {
  const sql = 'SELECT localDate, value1 AS value FROM readings WHERE kindId = ? AND localDate < ?';
  const [firstOfPeriod] = database.execute<DatedValue>(
    `${sql} AND localDate >= ? ORDER BY localDate, measuredAt LIMIT 1`,
    [kindId, localDate, addDays(localDate, -CHANGE_PERIOD_DAY_COUNT)],
  );
  return (
    firstOfPeriod ??
    database.execute<DatedValue>(`${sql} ${NEWEST_FIRST_SQL} LIMIT 1`, [kindId, localDate])[0] ??
    null
  );
}

/** One tile for each enabled kind that has a reading. */
export function listReadingTiles(database: Database, today: LocalDate): ReadingTile[] {
  return listReadingKinds(database).flatMap(kind => {
    const latest = kind.isEnabled ? findLatestReading(database, kind.id, today) : null;
    if (latest === null) {
      return [];
    }
    return {
      kind,
      latest: kind.isDailyTotal ? { ...latest, value1: latest.dayTotal } : latest,
      trendValues: listTrendValues(database, kind, latest.localDate),
      baseline: kind.type === 'weight' ? findBaseline(database, latest) : null,
    };
  });
}

export function useReadingTiles(): ReadingTile[] {
  const today = useToday();
  return useDatabaseValue(['readings', 'tiles', today], database =>
    listReadingTiles(database, today),
  );
}

/** The line under a tile's value, such as "Today · −0.6 in 7 days", and the flags that follow it. */
export function describeTile(
  { kind, latest, baseline }: ReadingTile,
  today: LocalDate,
  localization: Localization,
): { caption: string; flags: FlagDescription[] } {
  const { t, formatter } = localization;
  const { localDate, localTime, value1 } = latest;
  const flags = describeFlags(kind, latest, localization).filter(({ flag }) => flag !== 'normal');
  const day = formatter.formatRelativeDate(localDate, today);

  if (baseline !== null && value1 !== null) {
    const change = t('readings:tile.change', {
      change: formatChange(kind.fields[0], baseline.value, value1, localization),
      count: countDaysBetween(baseline.localDate, localDate),
    });
    return { caption: `${day} · ${change}`, flags };
  }
  if (kind.type === 'sleep') {
    const isLastNight = localDate === today && localTime <= LATEST_NIGHT_END_TIME;
    return { caption: isLastNight ? t('readings:tile.lastNight') : day, flags };
  }
  const dayAndTime = t('common:labelWithValue', {
    label: day,
    value: formatter.formatTime(localTime),
  });
  return { caption: flags.length > 0 || localDate !== today ? day : dayAndTime, flags };
}
