import findLast from 'lodash/findLast';

import { countMinutesBetween, MINUTE_MS } from '../../shared/time/durations';
import { addDays } from '../../shared/time/localDate';
import { type LocalDateTime, toInstant } from '../../shared/time/timeZone';
import type { RegimenHistory, RegimenVersion } from '../medicines/regimen/regimen';
import { getVersionOnDate } from '../medicines/regimen/regimenHistory';
import { type DosePattern, findDoseDay } from '../medicines/schedule/doseDays';
import type { DoseSnapshot } from './doseEvent';

type VersionedDose = Pick<DoseSnapshot, 'versionId' | 'localDate' | 'localTime'>;

/** The version that asked for the dose, which on the day of a change can be the earlier one. */
export function getDoseVersion(history: RegimenHistory, dose: VersionedDose): RegimenVersion {
  const version = history.versions.find(({ id }) => id === dose.versionId);
  return version ?? getVersionOnDate(history, dose.localDate);
}

function findPreviousDose(pattern: DosePattern, dose: LocalDateTime): LocalDateTime | null {
  const earlierTime = findLast(pattern.doseTimes, ({ localTime }) => localTime < dose.localTime);
  if (earlierTime) {
    return { localDate: dose.localDate, localTime: earlierTime.localTime };
  }
  const localDate = findDoseDay(pattern, addDays(dose.localDate, -1), -1);
  const localTime = pattern.doseTimes.at(-1)?.localTime;
  return localDate && localTime ? { localDate, localTime } : null;
}

/**
 * The time since the dose before it under its own version, as if that version had always applied
 * in `timeZone`. Returns `null` for an as-needed medicine.
 */
export function findUsualGapMs(
  history: RegimenHistory,
  dose: VersionedDose,
  timeZone: string,
): number | null {
  const previousDose = findPreviousDose(getDoseVersion(history, dose).schedule, dose);
  return previousDose && toInstant(dose, timeZone) - toInstant(previousDose, timeZone);
}

/** `gapMs` lies between two doses, and `usualGapMs` is that of the later one. */
export function isTooClose(gapMs: number, usualGapMs: number | null): boolean {
  return usualGapMs !== null && gapMs <= usualGapMs / 2;
}

export interface DoseGap {
  gapMinutes: number;
  usualGapMinutes: number;
}

/** The gap between two doses, in either order. Returns `null` unless they are too close. */
export function findTooCloseGap(
  firstMs: number,
  secondMs: number,
  usualGapMs: number | null,
): DoseGap | null {
  const gapMinutes = Math.abs(countMinutesBetween(firstMs, secondMs));
  return usualGapMs !== null && isTooClose(gapMinutes * MINUTE_MS, usualGapMs)
    ? { gapMinutes, usualGapMinutes: usualGapMs / MINUTE_MS }
    : null;
}
