import findLast from 'lodash/findLast';
import { v4 as createUuid } from 'uuid';

import { findFirst, listWhile } from '../../../shared/collections/iterables';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import { isBefore, type LocalDateTime } from '../../../shared/time/timeZone';
import { getResumeDate } from '../../medicines/regimen/historyEdits';
import type { Pause, RegimenHistory, RegimenVersion } from '../../medicines/regimen/regimen';
import {
  findLastCountedDate,
  getVersionOnDate,
  iterateDoses,
  type RegimenDose,
} from '../../medicines/regimen/regimenHistory';
import { findEndOfCount } from '../../medicines/schedule/courseEnd';
import {
  getFirstCourseDose,
  getNewCourseStart,
  isBeforeCourse,
} from '../../medicines/schedule/courseStart';
import { listDoseKeysBetween } from '../../medicines/schedule/doseDays';
import type {
  AmountRule,
  CountStart,
  CourseStart,
  Schedule,
  TaperStep,
} from '../../medicines/schedule/schedule';
import { findStepPosition, type StepPosition } from '../../medicines/schedule/scheduledDoses';
import { getDoseStatus } from '../doseStatus';
import type { ResumeOption, SaveResult } from '../saving/savePlan';
import {
  createAvailableDoseTest,
  getDoseIdentity,
  type StoredDoses,
} from '../scheduling/planDoseEvents';

/** A medicine as it would be after a save, with a pause of it that has an end. */
interface BoundedPause extends SaveResult {
  stored: StoredDoses;
  pause: Pause;
  resumeDate: LocalDate;
}

/** Returns `null` unless `pause` has an end. */
function findBoundedPause(
  result: SaveResult,
  stored: StoredDoses,
  pause: Pause,
): BoundedPause | null {
  const resumeDate = getResumeDate(pause);
  return resumeDate === null ? null : { ...result, stored, pause, resumeDate };
}

/** Yields the doses that the pause leaves out, also those whose time was past at the resumption. */
function* iteratePausedDoses(boundedPause: BoundedPause): Generator<RegimenDose, void> {
  const { medicine, events, stored, pause, resumeDate, time } = boundedPause;
  const keptIdentities = new Set([...events, ...stored.deletedKeys].map(getDoseIdentity));
  for (const dose of iterateDoses({ versions: medicine.versions, pauses: [] }, pause.startDate)) {
    if (dose.localDate >= resumeDate && dose.localDate > time.today) {
      return;
    }
    if (!keptIdentities.has(getDoseIdentity(dose))) {
      yield dose;
    }
  }
}

/**
 * The last version up to `version` whose `countStart` counts no dose of `pause`. One that starts
 * during `pause` can have added paused doses to its `elapsedDoseCount`.
 */
function getInterruptedVersion(
  { medicine, pause }: BoundedPause,
  version: RegimenVersion,
): RegimenVersion {
  const { versions } = medicine;
  const beginsCount = (
    { effectiveDate, pauseId, schedule }: RegimenVersion,
    index: number,
  ): boolean => {
    const previous = versions[index - 1]?.schedule;
    const continuesPrevious =
      pauseId === null && previous?.countStart && previous.startDate === schedule.startDate;
    return effectiveDate < pause.startDate || !continuesPrevious;
  };
  return findLast(versions, beginsCount, versions.indexOf(version)) ?? version;
}

/** The doses that the counted course of `version` has left if none of the paused ones counts. */
function countRemainingDoses(boundedPause: BoundedPause, version: RegimenVersion): number {
  const { events, stored, pause, time } = boundedPause;
  const { schedule: oldSchedule, firstDose } = getInterruptedVersion(boundedPause, version);
  const schedule = { ...oldSchedule, courseLength: version.schedule.courseLength };
  const { countStart } = schedule;
  const courseEnd = findEndOfCount(schedule);
  if (countStart === null || courseEnd === null) {
    return 0;
  }
  const isCounted = (dose: LocalDateTime): boolean =>
    dose.localDate >= pause.startDate &&
    !isBeforeCourse(dose, countStart) &&
    !isBefore(dose, firstDose ?? dose);
  const courseDoses = listDoseKeysBetween(schedule, getFirstCourseDose(countStart), courseEnd);
  const elapsedEvents = events.filter(event => getDoseStatus(event, time.nowMs) !== 'pending');
  const elapsedDoses = [...elapsedEvents, ...stored.deletedKeys];
  return courseDoses.filter(isCounted).length - elapsedDoses.filter(isCounted).length;
}

/** The `countStart` with which `schedule` has `doseCount` doses left from `start` on. */
function getResumedCountStart(
  schedule: Schedule,
  start: CourseStart,
  doseCount: number,
): CountStart | null {
  const { courseLength } = schedule;
  if (courseLength === null) {
    return null;
  }
  if (courseLength.unit === 'doses') {
    return { ...start, elapsedDoseCount: Math.max(courseLength.count - doseCount, 0) };
  }
  const end = findEndOfCount({
    ...schedule,
    courseLength: { unit: 'doses', count: doseCount },
    countStart: start,
  });
  return (
    end && { localDate: addDays(end.localDate, -courseLength.count), localTime: end.localTime }
  );
}

/** One option for each step. The interrupted one lasts for its remaining days. */
function listStepOptions(
  version: RegimenVersion,
  steps: TaperStep[],
  position: StepPosition | null,
): ResumeOption[] {
  return steps.map(({ doseAmount, dayCount }, index) => {
    const isInterruptionPoint = index === position?.stepIndex;
    const elapsedDayCount = isInterruptionPoint ? position.elapsedDayCount : 0;
    const step = { doseAmount, dayCount: dayCount === null ? null : dayCount - elapsedDayCount };
    const amounts: AmountRule = { kind: 'steps', steps: [step, ...steps.slice(index + 1)] };
    const schedule = { ...version.schedule, amounts };
    return { kind: 'step', step, version: { ...version, schedule }, isInterruptionPoint };
  });
}

/** `history` is the result of choosing `version`. */
function createCountOption(
  history: RegimenHistory,
  version: RegimenVersion,
  start: CourseStart,
  isInterruptionPoint: boolean,
): ResumeOption {
  const endDate = findLastCountedDate(history, version.schedule) ?? start.localDate;
  // `iterateDoses` would stop at a pause without an `endDate`.
  const pauses = history.pauses.filter(pause => pause.endDate !== null);
  const doses = listWhile(
    iterateDoses({ ...history, pauses }, start.localDate),
    dose => dose.localDate <= endDate,
  ).filter(dose => !isBefore(dose, start));
  const lastDate = doses.at(-1)?.localDate ?? null;
  return { kind: 'count', doseCount: doses.length, lastDate, version, isInterruptionPoint };
}

/**
 * Returns `null` unless `pause` has interrupted the steps or the count that apply at its end.
 * `applyVersion` returns the history that results from an option's version.
 */
export function findResumeOptions(
  result: SaveResult,
  stored: StoredDoses,
  pause: Pause,
  applyVersion: (version: RegimenVersion) => RegimenHistory,
): ResumeOption[] | null {
  const boundedPause = findBoundedPause(result, stored, pause);
  if (boundedPause === null) {
    return null;
  }
  const { medicine, resumeDate, time } = boundedPause;
  const baseVersion = getVersionOnDate(medicine, resumeDate);
  const { schedule, firstDose } = baseVersion;
  const { amounts, stepsStart, endDate } = schedule;
  const canContinue =
    (stepsStart ?? schedule.countStart) !== null && (endDate ?? resumeDate) >= resumeDate;
  const pausedDose = canContinue ? findFirst(iteratePausedDoses(boundedPause)) : null;
  if (pausedDose === null) {
    return null;
  }
  const canBeTaken = createAvailableDoseTest(stored, time);
  const start = getNewCourseStart(schedule, resumeDate, {
    changeDate: resumeDate,
    firstDose,
    canBeTaken,
  });
  const doseCount = countRemainingDoses(boundedPause, baseVersion);
  const losesDoses =
    doseCount > listDoseKeysBetween(schedule, start, findEndOfCount(schedule) ?? start).length;
  const countStart = losesDoses
    ? getResumedCountStart(schedule, start, doseCount)
    : schedule.countStart;
  // `firstDose` keeps a second pause from `resumeDate` on from counting a paused dose again.
  const startsAfterPausedDose = findFirst(
    iteratePausedDoses(boundedPause),
    dose => dose.localDate >= resumeDate,
  );
  const createVersion = (changes: Partial<Schedule>): RegimenVersion => ({
    ...baseVersion,
    schedule: { ...schedule, ...changes },
    id: createUuid(),
    effectiveDate: resumeDate,
    savedAt: time.nowMs,
    firstDose: startsAfterPausedDose ? getFirstCourseDose(start) : firstDose,
    pauseId: pause.id,
  });

  if (amounts.kind === 'steps' && stepsStart !== null && stepsStart.localDate < resumeDate) {
    const version = createVersion({ stepsStart: start, countStart });
    return listStepOptions(version, amounts.steps, findStepPosition(schedule, pausedDose));
  }
  if (!losesDoses) {
    return null;
  }
  const extendedVersion = createVersion({ countStart });
  const unchangedVersion = { ...createVersion({}), firstDose };
  return [
    createCountOption(applyVersion(extendedVersion), extendedVersion, start, true),
    createCountOption(applyVersion(unchangedVersion), unchangedVersion, start, false),
  ];
}

/** Whether `pause` has an end, and a dose that it leaves out on one of its dates. */
export function hasPausedDose(result: SaveResult, stored: StoredDoses, pause: Pause): boolean {
  const boundedPause = findBoundedPause(result, stored, pause);
  const dose = boundedPause && findFirst(iteratePausedDoses(boundedPause));
  return dose !== null && dose.localDate <= (pause.endDate ?? '');
}
