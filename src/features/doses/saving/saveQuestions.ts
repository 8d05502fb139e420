import max from 'lodash/max';

import { findFirst, listWhile } from '../../../shared/collections/iterables';
import type { LocalDate } from '../../../shared/time/localDate';
import type { DoseSnapshot } from '../doseEvent';
import { findUsualGapMs, isTooClose } from '../doseGap';
import type { StoredDoses } from '../scheduling/planDoseEvents';
import { type FirstDoseQuestion, iteratePendingDoses, type SaveResult } from './savePlan';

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
