import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import { type LocalDateTime, toLocalDateTime } from '../../../shared/time/timeZone';
import type { Medicine } from '../../medicines/medicine';
import { listMedicines } from '../../medicines/medicineRepository';
import { getVersionOnDate, isInUseOnDate } from '../../medicines/regimen/regimenHistory';
import { findLastTakenEvent } from '../doseEventRepository';

const WINDOW_MINUTES = DAY_MS / MINUTE_MS;
// The 24-hour window, a scheduled dose taken a day late, and the offset of any zone from UTC.
const SEARCH_DAY_COUNT = 3;

export interface AsNeededUsage {
  medicine: Medicine;
  /** The doses taken in the last 24 hours. */
  doseCount: number;
  maxDoseCount: number | null;
  /** In the current zone, so that it can be compared with the phone's clock. */
  lastTaken: LocalDateTime | null;
}

export type LimitViolation =
  | { kind: 'maximum'; doseCount: number; maxDoseCount: number }
  | { kind: 'gap'; gapMinutes: number; minGapMinutes: number };

/** Limits are compared in whole minutes, the precision in which the user sees times. */
function toEpochMinute(instantMs: number): number {
  return Math.floor(instantMs / MINUTE_MS);
}

/** Includes at least every dose taken within 24 hours of `instantMs`, as epoch minutes. */
function listTakenMinutesAround(
  database: Database,
  medicineId: string,
  instantMs: number,
): number[] {
  const { localDate } = toLocalDateTime(instantMs, 'UTC');
  return database
    .execute<{ actedAt: number }>(
      `SELECT actedAt FROM dose_events
       WHERE medicineId = ? AND resolution = 'taken' AND localDate BETWEEN ? AND ?`,
      [medicineId, addDays(localDate, -SEARCH_DAY_COUNT), addDays(localDate, SEARCH_DAY_COUNT)],
    )
    .map(({ actedAt }) => toEpochMinute(actedAt));
}

/** The window of 24 hours includes `endMinute` and excludes its start. */
function isInWindow(minute: number, endMinute: number): boolean {
  return minute > endMinute - WINDOW_MINUTES && minute <= endMinute;
}

function countInWindow(minutes: number[], endMinute: number): number {
  return minutes.filter(minute => isInWindow(minute, endMinute)).length;
}

export function listAsNeededUsage(database: Database, time: CurrentTime): AsNeededUsage[] {
  return listMedicines(database, time.today).flatMap(medicine => {
    const { days } = getVersionOnDate(medicine, time.today).schedule;
    if (days.kind !== 'asNeeded' || !isInUseOnDate(medicine, time.today)) {
      return [];
    }
    const takenMinutes = listTakenMinutesAround(database, medicine.id, time.nowMs);
    const lastEvent = findLastTakenEvent(database, medicine.id);
    return {
      medicine,
      doseCount: countInWindow(takenMinutes, toEpochMinute(time.nowMs)),
      maxDoseCount: days.maxDosesPer24Hours,
      lastTaken: lastEvent && toLocalDateTime(lastEvent.actedAt, time.timeZone),
    };
  });
}

/** The limits that a further dose would exceed. `takenAt` can be past, so later doses count too. */
export function listLimitViolations(
  database: Database,
  medicine: Medicine,
  takenAt: number,
  today: LocalDate,
): LimitViolation[] {
  const { days } = getVersionOnDate(medicine, today).schedule;
  if (days.kind !== 'asNeeded') {
    return [];
  }
  const { maxDosesPer24Hours: maxDoseCount, minGapMinutes } = days;
  const newMinute = toEpochMinute(takenAt);
  const takenMinutes = listTakenMinutesAround(database, medicine.id, takenAt);
  const allMinutes = [...takenMinutes, newMinute];
  const doseCount = Math.max(
    ...allMinutes
      .filter(endMinute => isInWindow(newMinute, endMinute))
      .map(endMinute => countInWindow(allMinutes, endMinute)),
  );
  const gapMinutes = Math.min(...takenMinutes.map(minute => Math.abs(minute - newMinute)));

  const violations: LimitViolation[] = [];
  if (maxDoseCount !== null && doseCount > maxDoseCount) {
    violations.push({ kind: 'maximum', doseCount, maxDoseCount });
  }
  if (minGapMinutes !== null && gapMinutes < minGapMinutes) {
    violations.push({ kind: 'gap', gapMinutes, minGapMinutes });
  }
  return violations;
}
