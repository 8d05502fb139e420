import minBy from 'lodash/minBy';

import { findFirst } from '../../../shared/collections/iterables';
import type { Localization } from '../../../shared/i18n/localization';
import { isBefore, toLocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import { formatMedicineName } from '../../medicines/medicineNames';
import { getMedicine } from '../../medicines/medicineRepository';
import type { RegimenVersion } from '../../medicines/regimen/regimen';
import { getVersionOnDate, iterateDoses } from '../../medicines/regimen/regimenHistory';
import type { DoseEvent } from '../doseEvent';
import { listTakenEvents } from '../doseEventRepository';
import { findTooCloseGap, findUsualGapMs } from '../doseGap';
import { type LimitedIntake, type LimitViolation, listLimitViolations } from './asNeededUsage';
import type { LoggedDose } from './doseResolution';
import {
  describeShortGap,
  type DoseWarning,
  findIntakeWarning,
  getTakenAt,
  type WarningContext,
} from './doseWarnings';

function describeLimitViolation(violation: LimitViolation, { t, formatter }: Localization): string {
  if (violation.kind === 'maximum') {
    return t('doses:limitWarning.maximum', {
      count: violation.doseCount,
      amount: formatter.formatNumber(violation.doseCount),
      maximum: violation.maxDoseCount,
    });
  }
  const minimum = formatter.formatDuration(violation.minGapMinutes);
  return violation.gapMinutes === 0
    ? t('doses:limitWarning.sameTime', { minimum })
    : t('doses:limitWarning.gap', { gap: formatter.formatDuration(violation.gapMinutes), minimum });
}

/** A dose outside the schedule that is about to be logged or corrected. */
interface LoggedIntake extends LimitedIntake {
  medicine: Medicine;
  /** The version of the date of `takenAt`. */
  version: RegimenVersion;
}

/** `editedEvent` is the stored dose that `loggedDose` corrects. */
function readLoggedIntake(
  { database, time }: WarningContext,
  loggedDose: LoggedDose,
  editedEvent?: DoseEvent,
): LoggedIntake {
  const { medicineId, doseAmount } = loggedDose;
  const takenAt = getTakenAt(loggedDose.takenAt, time);
  const { localDate } = toLocalDateTime(takenAt, time.timeZone);
  const medicine = getMedicine(database, medicineId, localDate);
  const version = getVersionOnDate(medicine, localDate);
  const { doseUnit, strength } = editedEvent ?? version;
  return {
    id: editedEvent?.id ?? null,
    medicine,
    version,
    doseAmount,
    doseUnit,
    strength,
    takenAt,
  };
}

function findLimitWarning(
  { database, localization }: WarningContext,
  intake: LoggedIntake,
): DoseWarning | null {
  const { medicine, version, strength } = intake;
  const violations = listLimitViolations(database, medicine.id, version, intake);
  if (violations.length === 0) {
    return null;
  }

  const { t } = localization;
  return {
    title: t('doses:limitWarning.title', {
      name: formatMedicineName({ name: medicine.name, strength }),
    }),
    message: violations
      .map(violation => describeLimitViolation(violation, localization))
      .join('\n\n'),
    confirmLabel: t('doses:limitWarning.confirm'),
  };
}

/** An extra dose has no usual gap, so it is measured by that of the next scheduled dose. */
function findExtraDoseWarning(
  { database, time: { timeZone }, localization }: WarningContext,
  { id, medicine, strength, takenAt }: LoggedIntake,
): DoseWarning | null {
  const taken = toLocalDateTime(takenAt, timeZone);
  const nextDose = findFirst(iterateDoses(medicine, taken.localDate), dose =>
    isBefore(taken, dose),
  );
  const usualGapMs =
    nextDose && findUsualGapMs(medicine, { ...nextDose, versionId: nextDose.version.id }, timeZone);
  if (usualGapMs === null) {
    return null;
  }
  const gaps = listTakenEvents(database, medicine.id, takenAt - usualGapMs, takenAt + usualGapMs)
    .filter(other => other.id !== id)
    .flatMap(other => findTooCloseGap(other.actedAt, takenAt, usualGapMs) ?? []);
  const gap = minBy(gaps, 'gapMinutes');
  if (gap === undefined) {
    return null;
  }
  const name = formatMedicineName({ name: medicine.name, strength });
  return {
    title: localization.t('doses:gapWarning.title'),
    message: describeShortGap(name, gap, localization),
    confirmLabel: localization.t('doses:limitWarning.confirm'),
  };
}

/** The question before a dose is logged, or before `editedEvent` is moved to another time. */
export function findLoggedDoseWarning(
  context: WarningContext,
  loggedDose: LoggedDose,
  editedEvent?: DoseEvent,
): DoseWarning | null {
  const intake = readLoggedIntake(context, loggedDose, editedEvent);
  return intake.version.schedule.days.kind === 'asNeeded'
    ? findLimitWarning(context, intake)
    : findExtraDoseWarning(context, intake);
}

/** The question before the time of a taken dose is changed. */
export function findTimeEditWarning(
  context: WarningContext,
  event: DoseEvent,
  takenAt: number,
): DoseWarning | null {
  const { medicineId, doseAmount } = event;
  return event.kind === 'scheduled'
    ? findIntakeWarning(context, [{ event, takenAt }])
    : findLoggedDoseWarning(context, { medicineId, doseAmount, takenAt }, event);
}

/** The question before the amount of a taken dose is raised. */
export function findAmountEditWarning(
  context: WarningContext,
  event: DoseEvent,
  doseAmount: number,
): DoseWarning | null {
  if (event.kind !== 'asNeeded' || doseAmount <= event.doseAmount) {
    return null;
  }
  const loggedDose = { medicineId: event.medicineId, doseAmount, takenAt: event.scheduledAt };
  return findLimitWarning(context, readLoggedIntake(context, loggedDose, event));
}
