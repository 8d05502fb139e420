import type { Localization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import {
  type DateRange,
  getRangeEndingOn,
  isSameYear,
  type LocalDate,
} from '../../shared/time/localDate';
import { formatFieldNumbers, formatKindValues, formatReading } from '../readings/formatReading';
import { formatLabel } from '../readings/kinds/label';
import type { ReadingKind } from '../readings/kinds/readingKind';
import { type Period, YEAR_DAY_COUNT } from './period';
import type { ReadingStatistics } from './readingStatistics';
import { findShadedContext, type Trend } from './trend';

/** "Dec 23 – Jan 21", with the years if `style` is `medium`. A range of one day gives that date. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  style: 'shortMonthDay' | 'medium',
  { t, formatter }: Localization,
): string {
  const formatBound = (date: LocalDate): string =>
    preventLineBreaks(formatter.formatDate(date, style));
  return startDate === endDate
    ? formatBound(startDate)
    : t('readings:range', { start: formatBound(startDate), end: formatBound(endDate) });
}

/** The period's dates, with their years if those are not obvious from `latestDate`. */
export function formatPeriod(
  period: Period,
  latestDate: LocalDate,
  localization: Localization,
): string {
  const range = getRangeEndingOn(period.endDate ?? latestDate, period.dayCount);
  const hasYears = period.dayCount === YEAR_DAY_COUNT || !isSameYear(range.endDate, latestDate);
  return formatDateRange(range, hasYears ? 'medium' : 'shortMonthDay', localization);
}

/** "26 readings", or "14 logged days" for a kind with daily totals. */
export function formatSampleCount(kind: ReadingKind, count: number, { t }: Localization): string {
  return t(kind.isDailyTotal ? 'insights:loggedDayCount' : 'insights:readingCount', { count });
}

/** The text alternative of a chart. */
export function describeTrend({ kind, statistics }: Trend, localization: Localization): string {
  return localization.t('insights:trend.summary', {
    kind: formatLabel(kind.name, localization),
    samples: formatSampleCount(kind, statistics.sampleCount, localization),
    average: formatKindValues(kind, statistics.average, localization),
    min: formatKindValues(kind, statistics.min, localization),
    max: formatKindValues(kind, statistics.max, localization),
  });
}

/** "41 of 58 readings were normal", or `null` for a kind without flags. */
export function describeNormalShare(
  { kind, flagCounts, statistics }: Trend,
  { t }: Localization,
): string | null {
  const key = kind.isDailyTotal ? 'insights:share.normalDays' : 'insights:share.normalReadings';
  return flagCounts && t(key, { normalCount: flagCounts.normal, count: statistics.sampleCount });
}

/** What a point stands for, or `null` if each is one reading. */
export function describeResolution(trend: Trend, { t }: Localization): string | null {
  const { kind, resolution, points, statistics } = trend;
  if (resolution === 'sample' || points.length === statistics.sampleCount) {
    return kind.isDailyTotal ? t('insights:trend.resolution.dailyTotal') : null;
  }
  return t(`insights:trend.resolution.${resolution}`);
}

/** "Shaded: normal", with the context whose thresholds are shaded. */
export function describeShading(trend: Trend, { t }: Localization): string {
  const context = findShadedContext(trend);
  const text = t(
    trend.kind.hasTargetRange ? 'insights:trend.shadedTarget' : 'insights:trend.shadedNormal',
  );
  return context === null ? text : `${text} (${t(`readings:context.${context}`)})`;
}

/** "Jan 26, 7:15 AM · 129/84 mmHg". An average has a second line with its count and range. */
export function describePoint(
  kind: ReadingKind,
  point: ReadingStatistics,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const dates = formatDateRange(point, 'shortMonthDay', localization);
  const value = preventLineBreaks(formatReading(kind, point.average, localization));
  if (point.sampleCount > 1) {
    const spread = t('insights:trend.pointSpread', {
      samples: formatSampleCount(kind, point.sampleCount, localization),
      min: formatFieldNumbers(kind.fields, point.min, localization),
      max: formatFieldNumbers(kind.fields, point.max, localization),
    });
    return `${dates} · ${value}\n${spread}`;
  }
  return kind.isDailyTotal
    ? `${dates} · ${value}`
    : `${dates}, ${formatter.formatTime(point.localTime)} · ${value}`;
}
