import compact from 'lodash/compact';

import type { Localization } from '../../../shared/i18n/localization';
import { READING_FLAGS, type ReadingSubset } from '../../insights/breakdown';
import type { ReadingStatistics } from '../../insights/readingStatistics';
import type { Trend } from '../../insights/trend';
import { describeFlags } from '../../readings/describeReading';
import {
  formatFieldNumbers,
  formatNameWithUnit,
  formatReading,
  formatReadingDetail,
  formatReadingTime,
} from '../../readings/formatReading';
import { formatLabel } from '../../readings/kinds/label';
import { getKind, type ReadingKind } from '../../readings/kinds/readingKind';
import type { ListedReading } from '../../readings/reading';
import { createTextSection, type PageContext, type Section } from '../document/pages';
import { type Cell, createTableSection } from '../document/table';
import type { ReportData } from './reportData';

const STATISTIC_NAMES = ['average', 'min', 'max'] as const;

function describeSubset(subset: ReadingSubset, { t, formatter }: Localization): string {
  if ('context' in subset) {
    return t(`readings:context.${subset.context}`);
  }
  const { name, startTime, endTime } = subset.dayPart;
  const times = t('readings:range', {
    start: formatter.formatTime(startTime),
    end: formatter.formatTime(endTime),
  });
  return `${t(`insights:dayPart.${name}`)} (${times})`;
}

/** "1 low · 41 normal · 16 high", after a note on daily totals. */
function describeSamples({ kind, flagCounts }: Trend, { t }: Localization): string {
  const shares = READING_FLAGS.map(
    flag => flagCounts?.[flag] && t(`insights:share.${flag}`, { sampleCount: flagCounts[flag] }),
  );
  return compact([kind.isDailyTotal && t('report:statistics.dailyTotals'), ...shares]).join(' · ');
}

function listStatisticsRows(trend: Trend, localization: Localization): Cell[][] {
  const { kind, statistics, subsets } = trend;
  const listFigures = (fields: ReadingKind['fields'], figures: ReadingStatistics): string[] => [
    localization.formatter.formatNumber(figures.count[fields[0].column] ?? 0),
    ...STATISTIC_NAMES.map(name => formatFieldNumbers(fields, figures[name], localization)),
  ];
  const kindCell: Cell = [
    { text: formatNameWithUnit(kind.name, kind.fields[0].unit, localization), style: 'strong' },
    { text: describeSamples(trend, localization), style: 'detail' },
  ];
  return [
    [kindCell, ...listFigures(kind.fields, statistics)],
    ...subsets.map((subset): Cell[] => [
      [{ text: describeSubset(subset, localization), style: 'indented' }],
      ...listFigures(kind.fields, subset.statistics),
    ]),
    ...kind.optionalFields
      .filter(({ column }) => statistics.average[column] !== null)
      .map((field): Cell[] => [
        [{ text: formatNameWithUnit(field.name, field.unit, localization), style: 'strong' }],
        ...listFigures([field], statistics),
      ]),
  ];
}

export function createStatisticsSection({ trends }: ReportData, context: PageContext): Section {
  const { t } = context;
  const heading = t('report:statistics.title');
  if (trends.length === 0) {
    return createTextSection(
      [{ text: heading, style: 'heading' }, { text: t('report:statistics.none') }],
      context,
    );
  }
  return createTableSection(
    {
      heading,
      className: 'numeric',
      columns: [
        { header: t('readings:categoryLabel'), widthPercent: 48 },
        { header: t('report:statistics.count'), widthPercent: 13 },
        ...STATISTIC_NAMES.map(name => ({
          header: t(`insights:statistic.${name}`),
          widthPercent: 13,
        })),
      ],
      rowGroups: trends.map(trend => listStatisticsRows(trend, context)),
    },
    context,
  );
}

function listReadingCells(
  kind: ReadingKind,
  reading: ListedReading,
  localization: Localization,
): Cell[] {
  return [
    localization.formatter.formatDate(reading.localDate, 'medium'),
    formatReadingTime(reading, localization),
    formatLabel(kind.name, localization),
    formatReading(kind, reading, localization),
    describeFlags(kind, reading, localization).map(({ flag, label }) => ({
      text: label,
      style: flag === 'normal' ? 'body' : 'strong',
    })),
    compact([formatReadingDetail(kind, reading, localization), reading.note]).join(' · '),
  ];
}

export function createReadingListSection(
  { kinds, tableReadings }: ReportData,
  context: PageContext,
): Section {
  const { t } = context;
  const section = createTableSection(
    {
      heading: t('report:table.title'),
      columns: [
        { header: t('report:table.date'), widthPercent: 19 },
        { header: t('report:table.time'), widthPercent: 13 },
        { header: t('report:table.category'), widthPercent: 18 },
        { header: t('report:table.value'), widthPercent: 16 },
        { header: t('report:table.flag'), widthPercent: 13 },
        { header: t('report:table.notes'), widthPercent: 21 },
      ],
      rowGroups: tableReadings.map(reading => [
        listReadingCells(getKind(kinds, reading.kindId), reading, context),
      ]),
    },
    context,
  );
  return { ...section, startsPage: true };
}
