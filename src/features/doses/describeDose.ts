import compact from 'lodash/compact';

import type { Localization } from '../../shared/i18n/localization';
import { joinNumbersToUnits, preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { MINUTE_MS } from '../../shared/time/durations';
import type { LocalDate } from '../../shared/time/localDate';
import type { LocalDateTime } from '../../shared/time/timeZone';
import { formatDose } from '../medicines/formatDose';
import { formatMedicineName } from '../medicines/medicineNames';
import type { DoseEvent } from './doseEvent';
import type { DoseGap } from './doseGap';
import type { ChangedDose, DoseListItem } from './doseListItems';
import { findTakenDateTime } from './recording/takenTime';
import { formatGap } from './saving/describeSavePlan';

/** "Metformin 500 mg, Lisinopril": each name with its strength, if it has one. */
export function formatMedicineNames(doses: DoseEvent[]): string {
  return doses
    .map(({ medicineName, strength }) => formatMedicineName({ name: medicineName, strength }))
    .join(', ');
}

/** The values of `{{day}}` and `{{time}}` in the middle of a sentence. */
export function formatDayAndTime(
  { localDate, localTime }: LocalDateTime,
  today: LocalDate,
  { formatter }: Localization,
): { day: string; time: string } {
  return {
    day: formatter.formatInlineRelativeDate(localDate, today),
    time: formatter.formatTime(localTime),
  };
}

export function formatGapMinutes(minuteCount: number, localization: Localization): string {
  return preventLineBreaks(formatGap(minuteCount * MINUTE_MS, localization));
}

/** The values of `{{gap}}` and `{{usualGap}}`. */
export function formatDoseGap(
  { gapMinutes, usualGapMinutes }: DoseGap,
  localization: Localization,
): { gap: string; usualGap: string } {
  return {
    gap: formatGapMinutes(gapMinutes, localization),
    usualGap: formatGapMinutes(usualGapMinutes, localization),
  };
}

export function describeChangedDose(changedDose: ChangedDose, localization: Localization): string {
  const dose = preventLineBreaks(formatDose(changedDose, localization));
  const { newStrength } = changedDose;
  return newStrength === undefined
    ? localization.t('doses:changedDose', { dose })
    : localization.t('doses:changedStrength', { dose, strength: joinNumbersToUnits(newStrength) });
}

export function describeSnooze(
  { snoozeTime }: DoseListItem,
  { t, formatter }: Localization,
): string | null {
  return snoozeTime && t('doses:record.snoozed', { time: formatter.formatTime(snoozeTime) });
}

/** "at 8:06 AM", with the day if that isn't the dose's. `null` unless a scheduled dose is taken. */
export function describeTakenTime(
  dose: DoseEvent,
  today: LocalDate,
  localization: Localization,
): string | null {
  const taken = findTakenDateTime(dose);
  if (taken === null || dose.kind !== 'scheduled') {
    return null;
  }
  return localization.t(
    taken.localDate === dose.localDate ? 'doses:record.atTime' : 'doses:dayAndTime',
    formatDayAndTime(taken, today, localization),
  );
}

/** What the user has recorded besides the status and its time. */
export function listRecordLines(dose: DoseListItem, localization: Localization): string[] {
  const { t } = localization;
  const { kind, note, resolution, skipReason, takenAmount } = dose;
  return compact([
    kind !== 'scheduled' && t(`doses:kind.${kind}`),
    takenAmount !== null &&
      t('doses:record.scheduledAmount', { dose: formatDose(dose, localization) }),
    skipReason && t(`doses:skipReason.${skipReason}`),
    resolution && note,
    describeSnooze(dose, localization),
  ]);
}
