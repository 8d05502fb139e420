import type { Localization } from '../../../shared/i18n/localization';
import { type ReadingStatistics, STATISTIC_NAMES } from '../../insights/trend';
import { CATEGORY_DEFINITIONS, FIELD_DEFINITIONS } from '../../readings/categories';
import { formatFieldNumbers, type ReadingLocalization } from '../../readings/formatReading';
import type { ReadingField } from '../../readings/reading';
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
  if ('sugarContext' in subset) {
    return t(`readings:sugarContext.${subset.sugarContext}`);
  }
  const { name, startTime, endTime } = subset.dayPart;
  return t(`report:statistics.${name}`, {
    start: formatter.formatTime(startTime),
    end: formatter.formatTime(endTime),
  });
}

function renderLabel(name: string, field: ReadingField, { t, units }: ReadingLocalization): Html {
  const unit = t(`readings:unit.${FIELD_DEFINITIONS[field].getUnit(units)}`);
  return html`<strong>${name}</strong>, ${unit}`;
}

function listRows(
  { category, statistics, subsets }: ReportTrend,
  localization: ReadingLocalization,
): StatisticsRow[] {
  const { t } = localization;
  const { fields, optionalFields } = CATEGORY_DEFINITIONS[category];
  return [
    {
      label: renderLabel(t(`readings:category.${category}`), fields[0], localization),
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
      label: renderLabel(t(`readings:field.${field}`), field, localization),
      fields: [field],
      statistics,
    })),
  ];
}

export function renderStatistics(trends: ReportTrend[], localization: ReadingLocalization): Html {
  const { t, formatter } = localization;
  if (trends.length === 0) {
    return html`<p>${t('report:statistics.none')}</p>`;
  }
  const rows = trends
    .flatMap(trend => listRows(trend, localization))
    .flatMap(({ label, fields, statistics, className }) => {
      const count = statistics.count[fields[0]];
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
