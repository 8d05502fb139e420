import differenceBy from 'lodash/differenceBy';

import { findFirst } from '../../../shared/collections/iterables';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import type { LocalDate } from '../../../shared/time/localDate';
import { getMinuteOfDay, START_OF_DAY } from '../../../shared/time/localTime';
import { isBefore, toInstant } from '../../../shared/time/timeZone';
import { toRegimenVersions } from '../../medicines/regimen/historyEdits';
import type { RegimenHistory } from '../../medicines/regimen/regimen';
import {
  findPauseOnDate,
  iterateDoses,
  listDosesOnDate,
} from '../../medicines/regimen/regimenHistory';
import { listScheduledDoses } from '../../medicines/schedule/scheduledDoses';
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

/**
 * Travel can make `today` precede `savedDate`, that of the medicine's last save. The versions and
 * pauses that had started by then start today, so that no dose is asked for as it was before them.
 */
export function keepChangesInForce(
  history: RegimenHistory,
  savedDate: LocalDate,
  today: LocalDate,
): RegimenHistory {
  if (findPauseOnDate(history, today) !== null || history.versions[0].effectiveDate > today) {
    return history;
  }
  const isPostdated = (date: LocalDate): boolean => today < date && date <= savedDate;
  const versions = history.versions.map(version => {
    const { effectiveDate, schedule, firstDose } = version;
    if (!isPostdated(effectiveDate)) {
      return version;
    }
    // A dose that `today` didn't have could directly follow one that was taken on `savedDate`.
    const addedDoses = differenceBy(
      listScheduledDoses(schedule, today),
      listDosesOnDate(history, today),
      'doseTimeId',
    );
    const ownStart =
      addedDoses.length > 0 ? { localDate: effectiveDate, localTime: START_OF_DAY } : null;
    return { ...version, effectiveDate: today, firstDose: firstDose ?? ownStart };
  });
  const [pause] = history.pauses.filter(({ startDate }) => isPostdated(startDate));
  return {
    versions: toRegimenVersions(versions),
    pauses: history.pauses.map(other => (other === pause ? { ...other, startDate: today } : other)),
  };
}
