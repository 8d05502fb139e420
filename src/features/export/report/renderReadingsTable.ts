import compact from 'lodash/compact';

import {
  formatReading,
  formatReadingDetail,
  formatReadingTime,
  type ReadingLocalization,
} from '../../readings/formatReading';
import type { Reading } from '../../readings/reading';
import { getReadingFlag } from '../../readings/readingFlag';
import { type Html, html } from './html';
import { renderRow, renderTable } from './renderTable';

const COLUMN_NAMES = ['date', 'time', 'category', 'value', 'flag', 'notes'] as const;

function renderReadingRow(reading: Reading, localization: ReadingLocalization): Html {
  const { t, formatter } = localization;
  const flag = getReadingFlag(reading);
  const flagName = t(`readings:flag.${flag}`);
  return renderRow([
    formatter.formatDate(reading.localDate, 'medium'),
    formatReadingTime(reading, localization),
    t(`readings:category.${reading.category}`),
    formatReading(reading, localization),
    flag === 'normal' ? flagName : html`<strong>${flagName}</strong>`,
    compact([formatReadingDetail(reading, localization), reading.note]).join(' · '),
  ]);
}

export function renderReadingsTable(readings: Reading[], localization: ReadingLocalization): Html {
  const { t } = localization;
  const headers = COLUMN_NAMES.map(name => t(`report:table.${name}`));
  const rows = readings.map(reading => renderReadingRow(reading, localization));
  return html`<section class="new-page">
    <h2>${t('report:table.title')}</h2>
    ${renderTable('readings', headers, rows)}
  </section>`;
}
