import type { Localization } from '../../../shared/i18n/localization';
import type { CurrentTime } from '../../../shared/time/currentTime';
import type { DoseEvent } from '../doseEvent';
import { isTooEarlyToTake } from '../doseStatus';
import { formatMedicineNames } from '../formatMedicineNames';
import { countMinutesUntilDue } from '../today/nextDose';
import type { LimitViolation } from './asNeededUsage';

/** The texts of a question that is asked before a dose is recorded. */
export interface DoseWarning {
  title: string;
  message: string;
  confirmLabel: string;
}

/** `doses` are due at the same time. */
export function findEarlyWarning(
  doses: DoseEvent[],
  time: CurrentTime,
  { t, formatter }: Localization,
): DoseWarning | null {
  const earlyDose = doses.find(dose => isTooEarlyToTake(dose, time.nowMs));
  if (earlyDose === undefined) {
    return null;
  }
  return {
    title: t('doses:earlyWarning.title'),
    message: t('doses:earlyWarning.message', {
      names: formatMedicineNames(doses),
      day: formatter.formatInlineRelativeDate(earlyDose.localDate, time.today),
      time: formatter.formatTime(earlyDose.localTime),
      duration: formatter.formatDuration(countMinutesUntilDue(earlyDose, time.nowMs)),
    }),
    confirmLabel: t('doses:earlyWarning.confirm'),
  };
}

function describeLimitViolation(violation: LimitViolation, { t, formatter }: Localization): string {
  if (violation.kind === 'maximum') {
    return t('doses:limitWarning.maximum', {
      count: violation.doseCount,
      maximum: violation.maxDoseCount,
    });
  }
  const minimum = formatter.formatDuration(violation.minGapMinutes);
  return violation.gapMinutes === 0
    ? t('doses:limitWarning.sameTime', { minimum })
    : t('doses:limitWarning.gap', { gap: formatter.formatDuration(violation.gapMinutes), minimum });
}

export function findLimitWarning(
  medicineName: string,
  violations: LimitViolation[],
  localization: Localization,
): DoseWarning | null {
  if (violations.length === 0) {
    return null;
  }
  const { t } = localization;
  return {
    title: t('doses:limitWarning.title', { name: medicineName }),
    message: violations
      .map(violation => describeLimitViolation(violation, localization))
      .join('\n\n'),
    confirmLabel: t('doses:limitWarning.confirm'),
  };
}
