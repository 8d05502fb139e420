import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { Localization } from '../../../shared/i18n/localization';
import { preventLineBreaks } from '../../../shared/text/invisibleCharacters';
import type { LocalDate } from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import {
  type DoseCounts,
  getAdherencePercent,
  getDueCount,
  sumDoseCounts,
} from '../../insights/adherence';
import { getVersionStrength } from '../../insights/changeDays';
import { formatDateRange } from '../../insights/describeTrend';
import { describeLoggedTotal } from '../../insights/loggedDoses';
import { formatDose, formatDoseRange } from '../../medicines/formatDose';
import { formatMedicineName } from '../../medicines/medicineNames';
import type { AnyVersion } from '../../medicines/regimen/medicineChanges';
import { getLastDate } from '../../medicines/schedule/courseEnd';
import { describeSchedule } from '../../medicines/schedule/describeSchedule';
import { findStepPosition, listScheduledDoses } from '../../medicines/schedule/scheduledDoses';
import { createTextSection, type PageContext, type Section } from '../document/pages';
import { type Cell, createTableSection } from '../document/table';
import type { Paragraphs } from '../document/textBlock';
import type { RegimenSpan } from './regimenSpans';
import type { ReportData } from './reportData';
import type { ReportMedicine } from './reportMedicines';

/** A row cannot be split, so a medicine with more spans continues in further rows. */
const MAX_SPANS_PER_ROW = 4;

/** "On Feb 4, 2027: 20 mg, step 2 of 3", or `null` unless a taper runs on `localDate`. */
function describeTaperStep(
  version: AnyVersion,
  localDate: LocalDate,
  localization: Localization,
): string | null {
  const { schedule, doseUnit } = version;
  if (schedule?.amounts.kind !== 'steps') {
    return null;
  }
  const firstDose = listScheduledDoses(schedule, localDate)[0];
  const position = findStepPosition(schedule, firstDose ?? { localDate, localTime: START_OF_DAY });
  return (
    position &&
    localization.t('report:medicines.taperStep', {
      date: localization.formatter.formatDate(localDate, 'medium'),
      dose: formatDose({ doseAmount: position.step.doseAmount, doseUnit }, localization),
      step: position.stepIndex + 1,
      stepCount: schedule.amounts.steps.length,
    })
  );
}

/** "Dec 1, 2026 – Jan 1, 2027", or "Since Jan 2, 2027" with what ends that span. */
function describeSpanDates(
  { version, startDate, endDate }: RegimenSpan,
  { status, laterChange }: ReportMedicine,
  localization: Localization,
): string {
  if (endDate !== null) {
    return formatDateRange({ startDate, endDate }, 'medium', localization);
  }
  const { t, formatter } = localization;
  const formatDate = (date: LocalDate): string =>
    preventLineBreaks(formatter.formatDate(date, 'medium'));
  const lastDate = version.schedule === null ? version.endDate : getLastDate(version.schedule);
  const courseEnd =
    lastDate === null
      ? null
      : ({ kind: status === 'stopped' ? 'stopped' : 'ends', localDate: lastDate } as const);
  const end = laterChange ?? courseEnd;
  return compact([
    t('report:medicines.course.since', { date: formatDate(startDate) }),
    end && t(`report:medicines.course.${end.kind}`, { date: formatDate(end.localDate) }),
  ]).join(' · ');
}

function describeRegimen({ version, isPaused }: RegimenSpan, localization: Localization): string {
  const { t } = localization;
  if (isPaused) {
    return t('report:medicines.status.paused');
  }
  return version.schedule === null
    ? t('report:medicines.amountOnly', { dose: formatDoseRange(version, localization) })
    : describeSchedule(version, localization);
}

/** "91% · 268 of 295 taken", or `null` if no dose was due. */
function describeAdherence(counts: DoseCounts, { t, formatter }: Localization): string | null {
  const percent = getAdherencePercent(counts);
  const takenText = t('insights:dosesTaken', { taken: counts.taken, count: getDueCount(counts) });
  return percent === null ? null : `${formatter.formatPercent(percent)} · ${takenText}`;
}

/** "5 skipped · 22 not recorded". A missed dose may have been taken without being recorded. */
function describeUntakenDoses({ skipped, missed }: DoseCounts, { t }: Localization): string {
  return compact([
    skipped > 0 && t('report:adherence.skipped', { count: skipped }),
    missed > 0 && t('report:adherence.notRecorded', { count: missed }),
  ]).join(' · ');
}

function describeUse(
  { counts, skipReasons, loggedDoses }: ReportMedicine,
  localization: Localization,
): Paragraphs {
  const { t } = localization;
  const adherence = describeAdherence(counts, localization);
  if (adherence === null && loggedDoses.length === 0) {
    return [{ text: t('report:medicines.noDoses'), style: 'detail' }];
  }
  const reasons = skipReasons
    .map(({ skipReason, doseCount }) => `${t(`doses:skipReason.${skipReason}`)} (${doseCount})`)
    .join(', ');
  return [
    adherence !== null && { text: adherence },
    { text: describeUntakenDoses(counts, localization), style: 'detail' },
    reasons !== '' && { text: t('report:adherence.skipReasons', { reasons }), style: 'detail' },
    ...loggedDoses.flatMap((total): Paragraphs => [
      { text: t(`report:medicines.${total.kind}`, { count: total.doseCount }) },
      { text: describeLoggedTotal(total, localization), style: 'detail' },
    ]),
  ];
}

function listMedicineRows(
  entry: ReportMedicine,
  endDate: LocalDate,
  localization: Localization,
): Cell[][] {
  const { t } = localization;
  const { medicine, spans, status } = entry;
  // A `commonStrength` follows the name. Otherwise each span prints its own.
  const strengths = uniq(spans.map(span => getVersionStrength(span.version)));
  const commonStrength = strengths.length === 1 ? strengths.join() : '';
  const name = formatMedicineName({ name: medicine.name, strength: commonStrength });

  function describeSpan(span: RegimenSpan): Paragraphs {
    const strength = span.isPaused || commonStrength ? '' : getVersionStrength(span.version);
    const isCurrent = span.endDate === null && status === 'current';
    const step = isCurrent ? describeTaperStep(span.version, endDate, localization) : null;
    const regimenParts = compact([
      describeRegimen(span, localization),
      strength && t('report:medicines.strength', { strength }),
    ]);
    return [
      { text: describeSpanDates(span, entry, localization), style: 'detail' },
      { text: regimenParts.join(' · ') },
      step !== null && { text: step, style: 'strong' },
    ];
  }

  const form = medicine.form !== 'other' && t(`medicines:form.${medicine.form}`);
  const purpose = medicine.purpose && t('medicineOverview:purpose', { purpose: medicine.purpose });
  const [firstSpans = [], ...laterSpanGroups] = chunk(spans, MAX_SPANS_PER_ROW);
  return [
    [
      [
        { text: name, style: 'strong' },
        { text: compact([form, purpose, medicine.notes]).join(' · '), style: 'detail' },
        status !== 'current' && { text: t(`report:medicines.status.${status}`) },
      ],
      firstSpans.flatMap(describeSpan),
      describeUse(entry, localization),
    ],
    ...laterSpanGroups.map(group => [
      t('report:medicines.continued', { name }),
      group.flatMap(describeSpan),
    ]),
  ];
}

function createAdherenceSection(
  { medicines, doseDays }: ReportData,
  context: PageContext,
): Section | null {
  const { t } = context;
  const counts = sumDoseCounts(medicines.map(entry => entry.counts));
  const adherence = describeAdherence(counts, context);
  if (adherence === null) {
    return null;
  }
  return createTextSection(
    [
      { text: t('report:adherence.title'), style: 'heading' },
      { text: compact([adherence, describeUntakenDoses(counts, context)]).join(' · ') },
      { text: t('report:adherence.unrecordedDays', { ...doseDays }) },
    ],
    context,
  );
}

/** The overall adherence, then each medicine with its regimens and its use. */
export function createMedicineSections(data: ReportData, context: PageContext): Section[] {
  const { t } = context;
  const { medicines, range } = data;
  const heading = t('report:medicines.title');
  if (medicines.length === 0) {
    return [
      createTextSection(
        [{ text: heading, style: 'heading' }, { text: t('report:medicines.none') }],
        context,
      ),
    ];
  }
  const rows = medicines.flatMap(entry => listMedicineRows(entry, range.endDate, context));
  const table = createTableSection(
    {
      heading,
      columns: [
        { header: t('report:medicines.name'), widthPercent: 24 },
        { header: t('report:medicines.schedule'), widthPercent: 48 },
        { header: t('report:medicines.use'), widthPercent: 28 },
      ],
      rowGroups: rows.map(row => [row]),
    },
    context,
  );
  return compact([createAdherenceSection(data, context), table]);
}
