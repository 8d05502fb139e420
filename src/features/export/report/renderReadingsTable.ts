import compact from 'lodash/compact';

import { type Localization } from '../../../shared/i18n/localization';
import {
  formatReading,
  formatReadingDetail,
  formatReadingTime,
} from '../../readings/formatReading';
import { formatLabel } from '../../readings/kinds/label';
import { getKind, type ReadingKind } from '../../readings/kinds/readingKind';
import type { ListedReading } from '../../readings/reading';
import { getReadingFlag } from '../../readings/readingFlag';
import { type Html, html } from './html';
import { renderRow, renderTable } from './renderTable';

const COLUMN_NAMES = ['date', 'time', 'category', 'value', 'flag', 'notes'] as const;

function renderReadingRow(
  kind: ReadingKind,
  reading: ListedReading,
  localization: Localization,
): Html {
  const { t, formatter } = localization;
  const flag = getReadingFlag(kind, reading);
  const flagName = flag === null ? '' : t(`readings:flag.${flag}`);
  return renderRow([
    formatter.formatDate(reading.localDate, 'medium'),
    formatReadingTime(reading, localization),
    formatLabel(kind.name, localization),
    formatReading(kind, reading, localization),
    flag === 'normal' ? flagName : html`<strong>${flagName}</strong>`,
    compact([formatReadingDetail(kind, reading, localization), reading.note]).join(' · '),
  ]);
}

export function renderReadingsTable(
  kinds: ReadingKind[],
  readings: ListedReading[],
  localization: Localization,
): Html {
  const { t } = localization;
  const headers = COLUMN_NAMES.map(name => t(`report:table.${name}`));
  const rows = readings.map(reading =>
    renderReadingRow(getKind(kinds, reading.kindId), reading, localization),
  );
  return html`<section class="new-page">
    <h2>${t('report:table.title')}</h2>
    ${renderTable('readings', headers, rows)}
  </section>`;
}
