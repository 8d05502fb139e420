import type { CurrentTime } from '../../shared/time/currentTime';
import { HOUR_MS } from '../../shared/time/durations';
import { addDays } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localTime';
import { toInstant } from '../../shared/time/timeZone';
import type { TakenDoseEvent } from './doseEventRepository';

const MAX_DISTANCE_MS = 6 * HOUR_MS;

/**
 * A time picker returns no date. Chooses the past occurrence of `localTime` that is near the due
 * time, or else near the recorded time, or else the occurrence on the dose's own date.
 */
export function resolveTakenAt(
  dose: Pick<TakenDoseEvent, 'localDate' | 'scheduledAt' | 'actedAt'>,
  localTime: LocalTime,
  time: CurrentTime,
): number {
  function getOccurrence(dayOffset: number): number {
    return toInstant({ localDate: addDays(dose.localDate, dayOffset), localTime }, time.timeZone);
  }

  function findPastOccurrenceNear(referenceMs: number): number | undefined {
    return [-1, 0, 1]
      .map(getOccurrence)
      .find(instant => instant <= time.nowMs && Math.abs(instant - referenceMs) <= MAX_DISTANCE_MS);
  }

  return (
    findPastOccurrenceNear(dose.scheduledAt) ??
    findPastOccurrenceNear(dose.actedAt) ??
    getOccurrence(0)
  );
}
