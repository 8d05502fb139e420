import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { memoizeText } from '../../shared/i18n/memoizeText';
import { isolateDirection } from '../../shared/text/invisibleCharacters';
import { type LocalDateTime, toLocalDateTime } from '../../shared/time/timeZone';
import { describeChangedDose, formatDoseGap } from '../doses/describeDose';
import { findTooCloseGap } from '../doses/doseGap';
import { findChangedDose } from '../doses/doseListItems';
import { formatDose } from '../medicines/formatDose';
import { formatMedicineName } from '../medicines/medicineNames';
import { formatDateAndTime, formatReadingTitle } from './notificationContent';
import type { PlanInput } from './planInput';
import type { NotificationContent } from './plannedNotification';
import type { DoseGroup, DoseSeries, UnresolvedDose } from './unresolvedDoses';

const SEPARATOR = ' · ';

const lineBySeries = new WeakMap<DoseSeries, string>();

/** "Metformin 500 mg" or, with a strength, "Metformin 500 mg · 2 tablets". */
const formatDoseName = memoizeText<UnresolvedDose>(
  (dose, localization) => {
    const name = formatMedicineName({ name: dose.medicineName, strength: dose.strength });
    return [name, formatDose(dose, localization)].join(dose.strength === '' ? ' ' : SEPARATOR);
  },
  dose => `${dose.medicineName}\n${dose.strength}\n${dose.doseAmount} ${dose.doseUnit}`,
);

const formatCountTitle = memoizeText<number>(
  (count, { t }) => t('notifications:dose.countTitle', { count }),
  String,
);

const formatDueLine = memoizeText<LocalDateTime>(
  (dose, localization) =>
    localization.t('notifications:dose.due', formatDateAndTime(dose, localization)),
  ({ localDate, localTime }) => `${localDate} ${localTime}`,
);

export function isInsistentDose(dose: UnresolvedDose, { medicinesById }: PlanInput): boolean {
  return medicinesById[dose.medicineId]?.reminderStyle === 'insistent';
}

/** States the gap up to `triggerAt`, which stays true for as long as the notification is displayed. */
function describeShortGap(
  dose: UnresolvedDose,
  triggerAt: number,
  { shortGaps, localization, time }: PlanInput,
): string | null {
  const shortGap = shortGaps.get(dose);
  if (shortGap === undefined) {
    return null;
  }
  const { lastTakenAt, usualGapMs } = shortGap;
  if (lastTakenAt >= triggerAt) {
    const takenTime = formatDateAndTime(toLocalDateTime(lastTakenAt, time.timeZone), localization);
    return localization.t('notifications:dose.lastTakenAt', takenTime);
  }
  const gap = findTooCloseGap(lastTakenAt, triggerAt, usualGapMs);
  return gap && localization.t('notifications:dose.shortGap', formatDoseGap(gap, localization));
}

function listDoseDetails(dose: UnresolvedDose, triggerAt: number, input: PlanInput): string[] {
  const medicine = input.medicinesById[dose.medicineId];
  // A missed dose keeps its old `doseAmount`, and can be snoozed after the amount has changed.
  const changedDose = medicine && dose.snoozedUntil !== null && findChangedDose(dose, medicine);
  return compact([
    describeShortGap(dose, triggerAt, input),
    changedDose && describeChangedDose(changedDose, input.localization),
    medicine?.notes && isolateDirection(medicine.notes.replace(/\s*\n\s*/g, SEPARATOR)),
  ]);
}

function createDoseLine(dose: UnresolvedDose, triggerAt: number, input: PlanInput): string {
  const details = listDoseDetails(dose, triggerAt, input);
  return [formatDoseName(dose, input.localization), ...details].join(SEPARATOR);
}

/**
 * Without a snooze or a short gap, the line depends only on `dose.series` and the
 * `ScheduleSnapshot`. No series outlives its snapshot, so the series can key the cache.
 */
function getDoseLine(dose: UnresolvedDose, triggerAt: number, input: PlanInput): string {
  if (dose.snoozedUntil !== null || input.shortGaps.has(dose)) {
    return createDoseLine(dose, triggerAt, input);
  }
  const line = lineBySeries.get(dose.series) ?? createDoseLine(dose, triggerAt, input);
  lineBySeries.set(dose.series, line);
  return line;
}

function listDoseLines(doses: DoseGroup, triggerAt: number, input: PlanInput): string[] {
  if (input.settings.hidesMedicineNames) {
    return uniq(compact(doses.map(dose => describeShortGap(dose, triggerAt, input))));
  }
  if (doses.length === 1) {
    return listDoseDetails(doses[0], triggerAt, input);
  }
  return doses.map(dose => getDoseLine(dose, triggerAt, input));
}

export function createDoseContent(
  doses: DoseGroup,
  triggerAt: number,
  input: PlanInput,
): NotificationContent {
  const { localization, permissions, readingOccurrences, settings } = input;
  const [firstDose] = doses;
  const readingLines = readingOccurrences
    .filter(occurrence => occurrence.scheduledAt === firstDose.scheduledAt)
    .map(occurrence => formatReadingTitle(occurrence, input));
  return {
    title:
      doses.length === 1 && !settings.hidesMedicineNames
        ? formatDoseName(firstDose, localization)
        : formatCountTitle(doses.length, localization),
    body: [
      ...listDoseLines(doses, triggerAt, input),
      ...uniq(readingLines),
      formatDueLine(firstDose, localization),
    ].join('\n'),
    doseEventIds: doses.map(dose => dose.id),
    subjectIds: [],
    isInsistent:
      permissions.isInsistentChannelAllowed !== false &&
      doses.some(dose => isInsistentDose(dose, input)),
  };
}
