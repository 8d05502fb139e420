import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { memoizeText } from '../../shared/i18n/memoizeText';
import { formatMedicineName } from '../../shared/text/formatMedicineName';
import { isolateDirection } from '../../shared/text/isolateDirection';
import { MINUTE_MS } from '../../shared/time/durations';
import { type LocalDateTime, toLocalDateTime } from '../../shared/time/timeZone';
import { isTooClose } from '../doses/doseGap';
import { findChangedDose } from '../doses/doseListItems';
import { formatDose } from '../medicines/formatDose';
import { formatDateAndTime, formatReadingTitle } from './notificationContent';
import type { PlanInput } from './planInput';
import type { NotificationContent } from './plannedNotification';
import type { UnresolvedDose } from './unresolvedDoses';

/** Doses with the same `scheduledAt`, which share one notification. */
export type NotificationDoses = [UnresolvedDose, ...UnresolvedDose[]];

const SEPARATOR = ' · ';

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

export function hasDoses(doses: UnresolvedDose[]): doses is NotificationDoses {
  return doses.length > 0;
}

export function isInsistentDose(dose: UnresolvedDose, { medicinesById }: PlanInput): boolean {
  return medicinesById[dose.medicineId]?.reminderStyle === 'insistent';
}

/** States the gap up to `triggerAt`, which stays true for as long as the notification is displayed. */
function describeShortGap(
  dose: UnresolvedDose,
  triggerAt: number,
  { shortGapsByDoseId, localization, time }: PlanInput,
): string | null {
  const gap = shortGapsByDoseId.get(dose.id);
  if (!gap || !isTooClose(Math.max(time.nowMs, triggerAt) - gap.lastTakenAt, gap.usualGapMs)) {
    return null;
  }
  const { t, formatter } = localization;
  if (gap.lastTakenAt > triggerAt - MINUTE_MS) {
    const takenTime = toLocalDateTime(gap.lastTakenAt, time.timeZone);
    return t('notifications:dose.lastTakenAt', formatDateAndTime(takenTime, localization));
  }
  return t('notifications:dose.shortGap', {
    gap: formatter.formatDuration(Math.round((triggerAt - gap.lastTakenAt) / MINUTE_MS)),
    usualGap: formatter.formatDuration(gap.usualGapMs / MINUTE_MS),
  });
}

/** A missed dose keeps its old amount, and can be snoozed after the amount has changed. */
function describeChangedDose(
  dose: UnresolvedDose,
  { medicinesById, localization }: PlanInput,
): string | null {
  const medicine = medicinesById[dose.medicineId];
  const changedDose = medicine && dose.snoozedUntil !== null && findChangedDose(dose, medicine);
  return changedDose
    ? localization.t('doses:changedDose', { dose: formatDose(changedDose, localization) })
    : null;
}

function listDoseDetails(dose: UnresolvedDose, triggerAt: number, input: PlanInput): string[] {
  const notes = input.medicinesById[dose.medicineId]?.notes;
  return compact([
    describeShortGap(dose, triggerAt, input),
    describeChangedDose(dose, input),
    notes && isolateDirection(notes.replace(/\s*\n\s*/g, SEPARATOR)),
  ]);
}

function listDoseLines(doses: NotificationDoses, triggerAt: number, input: PlanInput): string[] {
  if (input.settings.hidesMedicineNames) {
    return uniq(compact(doses.map(dose => describeShortGap(dose, triggerAt, input))));
  }
  if (doses.length === 1) {
    return listDoseDetails(doses[0], triggerAt, input);
  }
  return doses.map(dose =>
    [formatDoseName(dose, input.localization), ...listDoseDetails(dose, triggerAt, input)].join(
      SEPARATOR,
    ),
  );
}

export function createDoseContent(
  doses: NotificationDoses,
  triggerAt: number,
  input: PlanInput,
): NotificationContent {
  const { localization, readingOccurrences, settings } = input;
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
    isInsistent: doses.some(dose => isInsistentDose(dose, input)),
  };
}
