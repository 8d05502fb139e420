import compact from 'lodash/compact';

import type { Localization } from '../../../shared/i18n/localization';
import type { LocalDate } from '../../../shared/time/localDate';
import { type DoseCounts, getAdherencePercent, getDueCount } from '../../insights/adherence';
import { describeDoseCounts } from '../../insights/describeDoseCounts';
import { formatDose } from '../../medicines/formatDose';
import type { MedicineChangeKind } from '../../medicines/regimen/medicineChanges';
import { getLastDate } from '../../medicines/schedule/courseEnd';
import { describeSchedule } from '../../medicines/schedule/describeSchedule';
import { type Html, html } from './html';
import { renderDetail, renderRow, renderTable } from './renderTable';
import type { LoggedDoseTotal, ReportMedicine } from './reportMedicines';

/** The dates that the schedule's description omits. */
function describeCourse(
  { version, status, latestChange }: ReportMedicine,
  { t, formatter }: Localization,
): string {
  // A course is recorded as stopped on its last day, when it is still being taken.
  const isLastDay = status === 'current' && latestChange?.kind === 'stopped';
  const lastDate = getLastDate(version.schedule);
  const describeDate = (kind: MedicineChangeKind | 'starts' | 'ends', date: LocalDate): string =>
    t(`report:medicines.course.${kind}`, { date: formatter.formatDate(date, 'medium') });

  return compact([
    latestChange && !isLastDay && describeDate(latestChange.kind, latestChange.localDate),
    status === 'upcoming' && describeDate('starts', version.schedule.startDate),
    status !== 'stopped' && lastDate && describeDate('ends', lastDate),
  ]).join(' · ');
}

function renderAdherence(counts: DoseCounts, percent: number, localization: Localization): Html {
  const { t, formatter } = localization;
  return html`<div>
      <strong>${formatter.formatPercent(percent)}</strong> ·
      ${t('insights:dosesTaken', { taken: counts.taken, count: getDueCount(counts) })}
    </div>
    ${renderDetail(describeDoseCounts(counts, ['skipped', 'missed'], localization))}`;
}

function renderLoggedDoses(total: LoggedDoseTotal, localization: Localization): Html {
  const { t } = localization;
  return html`<div>${t(`report:medicines.${total.kind}`, { count: total.doseCount })}</div>
    ${renderDetail(t('report:medicines.loggedTotal', { dose: formatDose(total, localization), count: total.dayCount }))}`;
}

function renderUse({ counts, loggedDoses }: ReportMedicine, localization: Localization): Html {
  const percent = getAdherencePercent(counts);
  if (percent === null && loggedDoses.length === 0) {
    return renderDetail(localization.t('report:medicines.noDoses'));
  }
  return html`${percent !== null && renderAdherence(counts, percent, localization)}
  ${loggedDoses.map(total => renderLoggedDoses(total, localization))}`;
}

function renderMedicineRow(entry: ReportMedicine, localization: Localization): Html {
  const { medicine, status } = entry;
  const statusDetail =
    status !== 'current' && renderDetail(localization.t(`report:medicines.status.${status}`));
  return renderRow([
    html`<strong>${medicine.name}</strong>${statusDetail}`,
    html`${describeSchedule(entry.version, localization)}
    ${renderDetail(describeCourse(entry, localization))}`,
    renderUse(entry, localization),
  ]);
}

export function renderMedicines(medicines: ReportMedicine[], localization: Localization): Html {
  const { t } = localization;
  if (medicines.length === 0) {
    return html`<p>${t('report:medicines.none')}</p>`;
  }
  return renderTable(
    'medicines',
    [t('report:medicines.name'), t('report:medicines.schedule'), t('report:medicines.use')],
    medicines.map(entry => renderMedicineRow(entry, localization)),
  );
}
