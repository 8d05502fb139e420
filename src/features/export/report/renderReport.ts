import type { Localization } from '../../../shared/i18n/localization';
import { MIN_TREND_READING_COUNT } from '../../insights/trend';
import { type Html, html } from './html';
import { renderChart } from './renderChart';
import { renderMedicines } from './renderMedicines';
import { renderReadingsTable } from './renderReadingsTable';
import { renderStatistics } from './renderStatistics';
import { renderDetail } from './renderTable';
import type { ReportData } from './reportData';
import { REPORT_STYLE } from './reportStyle';

function renderHeader(
  { profileName, range, today }: ReportData,
  { t, formatter }: Localization,
): Html {
  const period = t('readings:range', {
    start: formatter.formatDate(range.startDate, 'medium'),
    end: formatter.formatDate(range.endDate, 'medium'),
  });
  return html`<header>
    <div>
      ${renderDetail(t('report:heading'))}
      <h1>${profileName}</h1>
    </div>
    <div>
      <strong>${period}</strong>
      ${renderDetail(t('report:createdOn', { date: formatter.formatDate(today, 'medium') }))}
    </div>
  </header>`;
}

/** Returns a self-contained HTML document. */
export function renderReport(data: ReportData, localization: Localization): string {
  const { t, formatter } = localization;
  const { trends, changes, tableReadings } = data;
  const charts = trends
    .filter(trend => trend.readings.length >= MIN_TREND_READING_COUNT)
    .map(trend => renderChart(trend, changes, localization));

  return html`<!doctype html>
    <html lang="${formatter.localeTag}">
      <head>
        <meta charset="utf-8" />
        <title>${t('report:title')}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        ${renderHeader(data, localization)}
        <h2>${t('report:medicines.title')}</h2>
        ${renderMedicines(data.medicines, localization)}
        <h2>${t('report:statistics.title')}</h2>
        ${renderStatistics(trends, localization)}
        <p class="detail">${t('report:footnote')} ${t('readings:noAdvice')}</p>
        ${charts}
        ${tableReadings.length > 0 && renderReadingsTable(data.kinds, tableReadings, localization)}
      </body>
    </html>`.markup;
}
