import type { CurrentTime } from '../../../shared/time/currentTime';
import { HOUR_MS } from '../../../shared/time/durations';
import { addDays } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import { toInstant } from '../../../shared/time/timeZone';
import type { TakenDoseEvent } from '../doseEventRepository';

const MAX_DISTANCE_MS = 6 * HOUR_MS;

function isNear(instantMs: number, referenceMs: number): boolean {
  return Math.abs(instantMs - referenceMs) <= MAX_DISTANCE_MS;
}

/**
 * A time picker returns no date. Chooses the occurrence of `localTime` that is near the due time,
 * or else a past one near the recorded time, or else the one on the dose's own date. The result can
 * be in the future, so that a mistyped time is refused instead of being moved back by a day.
 */
export function resolveTakenAt(
  dose: Pick<TakenDoseEvent, 'localDate' | 'scheduledAt' | 'actedAt'>,
  localTime: LocalTime,
  time: CurrentTime,
): number {
  function getOccurrence(dayOffset: number): number {
    return toInstant({ localDate: addDays(dose.localDate, dayOffset), localTime }, time.timeZone);
  }

  const occurrences = [-1, 0, 1].map(getOccurrence);
  return (
    occurrences.find(instantMs => isNear(instantMs, dose.scheduledAt)) ??
    occurrences.find(instantMs => instantMs <= time.nowMs && isNear(instantMs, dose.actedAt)) ??
    getOccurrence(0)
  );
}
