import { findFirst } from '../../../shared/collections/iterables';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import { getMinuteOfDay } from '../../../shared/time/localTime';
import { isBefore, toInstant } from '../../../shared/time/timeZone';
import type { RegimenHistory } from '../../medicines/regimen/regimen';
import { iterateDoses } from '../../medicines/regimen/regimenHistory';
import type { DoseSnapshot } from '../doseEvent';
import { findUsualGapMs, isTooClose } from '../doseGap';
import { getMissedCutoffMs } from '../doseStatus';

/** Whether the dose's date is today or later, in the current zone or in that of its `scheduledAt`. */
function isDatedTodayOrLater(dose: DoseSnapshot, { nowMs, today }: CurrentTime): boolean {
  const endOfDateMs = dose.scheduledAt - getMinuteOfDay(dose.localTime) * MINUTE_MS + DAY_MS;
  return dose.localDate >= today || endOfDateMs > nowMs;
}

function isTooCloseToTakeNow(
  dose: DoseSnapshot,
  history: RegimenHistory,
  lastTakenAt: number | null,
  { nowMs, timeZone }: CurrentTime,
): boolean {
  const usualGapMs = findUsualGapMs(history, dose, timeZone);
  if (lastTakenAt !== null && isTooClose(nowMs - lastTakenAt, usualGapMs)) {
    return true;
  }
  const nextDose = findFirst(iterateDoses(history, dose.localDate), other => isBefore(dose, other));
  return (
    nextDose !== null &&
    isTooClose(
      toInstant(nextDose, timeZone) - nowMs,
      findUsualGapMs(history, { ...nextDose, versionId: nextDose.version.id }, timeZone),
    )
  );
}

/** Gives an unresolved dose the instant that its wall-clock time has in the current zone. */
export function moveToCurrentZone(
  dose: DoseSnapshot,
  history: RegimenHistory,
  lastTakenAt: number | null,
  time: CurrentTime,
): DoseSnapshot {
  const scheduledAt = toInstant(dose, time.timeZone);
  if (scheduledAt === dose.scheduledAt || !isDatedTodayOrLater(dose, time)) {
    return dose;
  }
  if (scheduledAt > time.nowMs) {
    return { ...dose, scheduledAt, isEarlier: 0, snoozedUntil: null };
  }
  // Unless `wasPending`, the dose was already notified in the previous zone, so it stays missed.
  const wasPending = dose.scheduledAt > getMissedCutoffMs(time.nowMs);
  const becomesEarlier = wasPending && isTooCloseToTakeNow(dose, history, lastTakenAt, time);
  return { ...dose, scheduledAt, isEarlier: becomesEarlier ? 1 : dose.isEarlier };
}
