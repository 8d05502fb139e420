import type { UseQueryResult } from '@tanstack/react-query';

import { selectRow } from '../../shared/database/rows';
import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { addDays, getRangeEndingOn, type LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { listReadingKinds } from '../readings/kinds/kindRepository';
import { selectEnabledKind } from '../readings/kinds/readingKind';
import type { ListedReading, ReadingContext } from '../readings/reading';
import { listReadings } from '../readings/readingRepository';
import { type Period, readDefaultPeriod, readLatestDate } from './period';
import { findStatistics, type ReadingFilter, type ReadingStatistics } from './readingStatistics';
import { findTrend, type Trend } from './trend';

/** What the user has chosen. An omitted field has a default that depends on the readings. */
export interface TrendSelection {
  kindId?: string;
  context?: ReadingContext | null;
  period?: Period;
}

export interface PeriodReadings extends ReadingFilter {
  period: Period;
  latestDate: LocalDate;
  trend: Trend | null;
  /** Of the period of the same length that precedes `range`. */
  previousStatistics: ReadingStatistics | null;
  /** Of `kind`, before `range`. */
  hasEarlierReading: boolean;
  /** Of any kind and date. */
  hasAnyReading: boolean;
}

export function readPeriodReadings(
  database: Database,
  time: CurrentTime,
  selection: TrendSelection,
): PeriodReadings {
  const kind = selectEnabledKind(listReadingKinds(database), selection.kindId);
  const context = kind.contexts.find(candidate => candidate === selection.context) ?? null;
  const latestDate = readLatestDate(database, time);
  const period = selection.period ?? readDefaultPeriod(database, kind.id, latestDate);
  const range = getRangeEndingOn(period.endDate ?? latestDate, period.dayCount);
  const previousRange = getRangeEndingOn(addDays(range.startDate, -1), period.dayCount);
  const existence = selectRow<{ hasEarlierReading: number; hasAnyReading: number }>(
    database,
    `SELECT EXISTS (SELECT 1 FROM readings WHERE kindId = ? AND localDate < ?) AS hasEarlierReading,
       EXISTS (SELECT 1 FROM readings WHERE localDate <= ?) AS hasAnyReading`,
    [kind.id, range.startDate, latestDate],
  );
  return {
    kind,
    context,
    range,
    period,
    latestDate,
    trend: findTrend(database, { kind, context, range }),
    previousStatistics: findStatistics(database, { kind, context, range: previousRange }),
    hasEarlierReading: Boolean(existence.hasEarlierReading),
    hasAnyReading: Boolean(existence.hasAnyReading),
  };
}

export function usePeriodReadings(selection: TrendSelection): UseQueryResult<PeriodReadings> {
  return useDatabaseQuery(['readings', 'period', selection, useToday()], (database, time) =>
    readPeriodReadings(database, time, selection),
  );
}

export function useDayReadings(date: LocalDate): UseQueryResult<ListedReading[]> {
  return useDatabaseQuery(['readings', 'day', date], database =>
    listReadings(database, getRangeEndingOn(date, 1)),
  );
}
