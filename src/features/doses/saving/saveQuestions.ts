import max from 'lodash/max';

import { findFirst, listWhile } from '../../../shared/collections/iterables';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import type { Pause } from '../../medicines/regimen/regimen';
import {
  getVersionOnDate,
  iterateDoses,
  type RegimenDose,
} from '../../medicines/regimen/regimenHistory';
import { findStepPosition } from '../../medicines/schedule/scheduledDoses';
import type { DoseSnapshot } from '../doseEvent';
import { findUsualGapMs, isTooClose } from '../doseGap';
import { getDoseIdentity, type StoredDoses } from '../scheduling/planDoseEvents';
import {
  type FirstDoseQuestion,
  iteratePendingDoses,
  type SaveResult,
  type StepOption,
} from './savePlan';

export function findFirstDoseFrom(result: SaveResult, date: LocalDate): DoseSnapshot | null {
  return findFirst(iteratePendingDoses(result), dose => dose.localDate >= date);
}

/** The last dose that would still be pending on a date before `date`. */
export function findLastDoseBefore(result: SaveResult, date: LocalDate): DoseSnapshot | null {
  return listWhile(iteratePendingDoses(result), dose => dose.localDate < date).at(-1) ?? null;
}

export function findFirstDoseQuestion(
  result: SaveResult,
  { lastTakenEvent }: StoredDoses,
  changeDate: LocalDate,
): FirstDoseQuestion | null {
  const { medicine, time } = result;
  const first = findFirstDoseFrom(result, changeDate);
  const previousDoseAt = max([
    lastTakenEvent?.actedAt,
    findLastDoseBefore(result, changeDate)?.scheduledAt,
  ]);
  if (first === null || previousDoseAt === undefined) {
    return null;
  }
  const following = findFirst(
    iteratePendingDoses(result),
    dose => dose.scheduledAt > first.scheduledAt,
  );
  const gapMs = Math.max(first.scheduledAt, time.nowMs) - previousDoseAt;
  const usualGapMs = findUsualGapMs(medicine, first, time.timeZone);
  return following !== null && usualGapMs !== null && isTooClose(gapMs, usualGapMs)
    ? { gapMs, usualGapMs, first, following }
    : null;
}

/** The first dose that `pause` leaves out. Returns `null` if it has no end. */
export function findFirstPausedDose(
  { medicine, events }: SaveResult,
  { deletedKeys }: StoredDoses,
  { startDate, endDate }: Pause,
): RegimenDose | null {
  if (endDate === null) {
    return null;
  }
  const keptIdentities = new Set([...events, ...deletedKeys].map(getDoseIdentity));
  const dose = findFirst(
    iterateDoses({ versions: medicine.versions, pauses: [] }, startDate),
    candidate => candidate.localDate > endDate || !keptIdentities.has(getDoseIdentity(candidate)),
  );
  return dose !== null && dose.localDate <= endDate ? dose : null;
}

/** Returns `null` unless `pause` ends and has interrupted the taper that applies at its end. */
export function findStepOptions(
  result: SaveResult,
  stored: StoredDoses,
  pause: Pause,
): StepOption[] | null {
  const pausedDose = findFirstPausedDose(result, stored, pause);
  if (pausedDose === null || pause.endDate === null) {
    return null;
  }
  const { schedule } = getVersionOnDate(result.medicine, addDays(pause.endDate, 1));
  const { amounts, stepsStart } = schedule;
  if (amounts.kind !== 'steps' || stepsStart === null || stepsStart.localDate > pause.endDate) {
    return null;
  }
  const position = findStepPosition(schedule, pausedDose);
  return amounts.steps.map((step, index) => {
    const isInterrupted = index === position?.stepIndex;
    const elapsedDayCount = isInterrupted ? position.elapsedDayCount : 0;
    const dayCount = step.dayCount === null ? null : step.dayCount - elapsedDayCount;
    return { steps: [{ ...step, dayCount }, ...amounts.steps.slice(index + 1)], isInterrupted };
  });
}
