import type { Localization } from '../../../shared/i18n/localization';
import { type ReadingStatistics, STATISTIC_NAMES } from '../../insights/trend';
import { formatFieldNumbers } from '../../readings/formatReading';
import { formatLabel, type Label } from '../../readings/kinds/label';
import { type ReadingField } from '../../readings/kinds/readingKind';
import { type Html, html } from './html';
import { renderRow, renderTable } from './renderTable';
import type { ReadingSubset, ReportTrend } from './reportData';

interface StatisticsRow {
  label: Html | string;
  fields: [ReadingField, ...ReadingField[]];
  statistics: ReadingStatistics;
  className?: string;
}

function describeSubset(subset: ReadingSubset, { t, formatter }: Localization): string {
  if ('context' in subset) {
    return t(`readings:context.${subset.context}`);
  }
  const { name, startTime, endTime } = subset.dayPart;
  return t(`report:statistics.${name}`, {
    start: formatter.formatTime(startTime),
    end: formatter.formatTime(endTime),
  });
}

function renderLabel(name: Label, field: ReadingField, localization: Localization): Html {
  const unit = formatLabel(field.unit.label, localization);
  return html`<strong>${formatLabel(name, localization)}</strong>${unit && `, ${unit}`}`;
}

function listRows(
  { kind, statistics, subsets }: ReportTrend,
  localization: Localization,
): StatisticsRow[] {
  const { fields, optionalFields } = kind;
  return [
    {
      label: renderLabel(kind.name, fields[0], localization),
      fields,
      statistics,
    },
    ...subsets.map(subset => ({
      label: describeSubset(subset, localization),
      fields,
      statistics: subset.statistics,
      className: 'subset',
    })),
    ...optionalFields.map((field): StatisticsRow => ({
      label: renderLabel(field.name, field, localization),
      fields: [field],
      statistics,
    })),
  ];
}

export function renderStatistics(trends: ReportTrend[], localization: Localization): Html {
  const { t, formatter } = localization;
  if (trends.length === 0) {
    return html`<p>${t('report:statistics.none')}</p>`;
  }
  const rows = trends
    .flatMap(trend => listRows(trend, localization))
    .flatMap(({ label, fields, statistics, className }) => {
      const count = statistics.count[fields[0].column];
      const values = STATISTIC_NAMES.map(name =>
        formatFieldNumbers(fields, statistics[name], localization),
      );
      return count ? renderRow([label, formatter.formatNumber(count), ...values], className) : [];
    });
  const statisticHeaders = STATISTIC_NAMES.map(name => t(`insights:statistic.${name}`));
  return renderTable(
    'statistics',
    [t('readings:categoryLabel'), t('report:statistics.count'), ...statisticHeaders],
    rows,
  );
}
