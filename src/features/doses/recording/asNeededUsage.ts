import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { selectRow } from '../../../shared/database/rows';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, toEpochMinute } from '../../../shared/time/durations';
import { getRangeEndingOn, type LocalDate } from '../../../shared/time/localDate';
import { type LocalDateTime, toLocalDateTime } from '../../../shared/time/timeZone';
import type { Dose } from '../../medicines/dose';
import type { Medicine } from '../../medicines/medicine';
import type { RegimenVersion } from '../../medicines/regimen/regimen';
import { getVersionOnDate, isInUseOnDate } from '../../medicines/regimen/regimenHistory';
import { getLargestDose } from '../../medicines/schedule/doseRange';
import type { AsNeededRule } from '../../medicines/schedule/schedule';
import { getTakenDose } from '../doseEvent';
import { findLastTakenEvent, listTakenEvents, type TakenDoseEvent } from '../doseEventRepository';

/** The period of `usedDayCount`, which ends today. */
export const USAGE_DAY_COUNT = 30;

export interface AsNeededUsage {
  medicine: Medicine;
  strength: string;
  usualDose: Dose;
  limits: AsNeededRule;
  /** The amount taken in the last 24 hours, in usual doses. */
  doseCount: number;
  /** In the current zone, like `gapEnd`, so that it can be compared with the phone's clock. */
  lastTaken: LocalDateTime | null;
  /** `null` unless the user's minimum gap is still running. */
  gapEnd: LocalDateTime | null;
  usedDayCount: number;
}

export type LimitViolation =
  | { kind: 'maximum'; doseCount: number; maxDoseCount: number }
  | { kind: 'gap'; gapMinutes: number; minGapMinutes: number };

interface CountedDose {
  /** Limits are compared in whole minutes, the precision in which the user sees times. */
  epochMinute: number;
  /** In usual doses. */
  doseCount: number;
}

/** An amount in another unit or strength than that of `version` counts as one dose. */
function countDose(intake: LimitedIntake, version: RegimenVersion): CountedDose {
  const isComparable = intake.doseUnit === version.doseUnit && intake.strength === version.strength;
  return {
    epochMinute: toEpochMinute(intake.takenAt),
    doseCount: isComparable ? intake.doseAmount / getLargestDose(version).doseAmount : 1,
  };
}

function countEvent(event: TakenDoseEvent, version: RegimenVersion): CountedDose {
  return countDose({ ...event, ...getTakenDose(event), takenAt: event.actedAt }, version);
}

/** The window of 24 hours includes `endMinute` and excludes its start. */
function isInWindow({ epochMinute }: CountedDose, endMinute: number): boolean {
  return epochMinute > endMinute - MINUTES_PER_DAY && epochMinute <= endMinute;
}

function countInWindow(doses: CountedDose[], endMinute: number): number {
  const dosesInWindow = doses.filter(dose => isInWindow(dose, endMinute));
  return round(sumBy(dosesInWindow, 'doseCount'), 2);
}

function countUsedDays(database: Database, medicineId: string, today: LocalDate): number {
  const { startDate, endDate } = getRangeEndingOn(today, USAGE_DAY_COUNT);
  return selectRow<{ dayCount: number }>(
    database,
    `SELECT count(DISTINCT localDate) AS dayCount FROM dose_events
     WHERE medicineId = ? AND resolution = 'taken' AND localDate BETWEEN ? AND ?`,
    [medicineId, startDate, endDate],
  ).dayCount;
}

/** Returns `null` unless `medicine` is taken as needed and is in use today. */
export function findAsNeededUsage(
  database: Database,
  medicine: Medicine,
  { nowMs, timeZone, today }: CurrentTime,
): AsNeededUsage | null {
  const version = getVersionOnDate(medicine, today);
  const limits = version.schedule.days;
  if (limits.kind !== 'asNeeded' || !isInUseOnDate(medicine, today)) {
    return null;
  }

  const recentDoses = listTakenEvents(database, medicine.id, nowMs - DAY_MS, nowMs).map(event =>
    countEvent(event, version),
  );
  const lastEvent = findLastTakenEvent(database, medicine.id);
  const gapEndMs =
    lastEvent &&
    limits.minGapMinutes &&
    (toEpochMinute(lastEvent.actedAt) + limits.minGapMinutes) * MINUTE_MS;
  return {
    medicine,
    strength: version.strength,
    usualDose: getLargestDose(version),
    limits,
    doseCount: countInWindow(recentDoses, toEpochMinute(nowMs)),
    lastTaken: lastEvent && toLocalDateTime(lastEvent.actedAt, timeZone),
    gapEnd: gapEndMs && gapEndMs > nowMs ? toLocalDateTime(gapEndMs, timeZone) : null,
    usedDayCount: countUsedDays(database, medicine.id, today),
  };
}

export interface LimitedIntake extends Dose {
  /** The event that this intake replaces, or `null` for a further dose. */
  id: string | null;
  strength: string;
  takenAt: number;
}

/** The limits that `intake` would exceed. It can lie in the past, so later doses count too. */
export function listLimitViolations(
  database: Database,
  medicineId: string,
  version: RegimenVersion,
  intake: LimitedIntake,
): LimitViolation[] {
  const limits = version.schedule.days;
  if (limits.kind !== 'asNeeded') {
    return [];
  }

  const { maxDosesPer24Hours: maxDoseCount, minGapMinutes } = limits;
  const { takenAt } = intake;
  const rangeMs = Math.max(MINUTES_PER_DAY, minGapMinutes ?? 0) * MINUTE_MS;
  const otherDoses = listTakenEvents(database, medicineId, takenAt - rangeMs, takenAt + rangeMs)
    .filter(event => event.id !== intake.id)
    .map(event => countEvent(event, version));
  const newDose = countDose(intake, version);
  const allDoses = [...otherDoses, newDose];
  const doseCount = Math.max(
    ...allDoses
      .filter(({ epochMinute }) => isInWindow(newDose, epochMinute))
      .map(({ epochMinute }) => countInWindow(allDoses, epochMinute)),
  );
  const gapMinutes = Math.min(
    ...otherDoses.map(({ epochMinute }) => Math.abs(epochMinute - newDose.epochMinute)),
  );

  const violations: LimitViolation[] = [];
  if (maxDoseCount !== null && doseCount > maxDoseCount) {
    violations.push({ kind: 'maximum', doseCount, maxDoseCount });
  }
  if (minGapMinutes !== null && gapMinutes < minGapMinutes) {
    violations.push({ kind: 'gap', gapMinutes, minGapMinutes });
  }
  return violations;
}
