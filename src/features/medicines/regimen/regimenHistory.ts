import findLast from 'lodash/findLast';

import {
  addDays,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
  MAX_DATE,
} from '../../../shared/time/localDate';
import { isBefore } from '../../../shared/time/timeZone';
import { getLastDate, hasCourseEnded, isWithinCourse } from '../schedule/courseEnd';
import { findDoseDay } from '../schedule/doseDays';
import type { Schedule } from '../schedule/schedule';
import { listScheduledDoses, type ScheduledDose } from '../schedule/scheduledDoses';
import type { Pause, RegimenHistory, RegimenVersion } from './regimen';

export interface RegimenDose extends ScheduledDose {
  version: RegimenVersion;
}

/** The version in force on `date`. Before the medicine's start, it is the first version. */
export function getVersionOnDate({ versions }: RegimenHistory, date: LocalDate): RegimenVersion {
  return findLast(versions, version => version.effectiveDate <= date) ?? versions[0];
}

export function getLastVersion({ versions }: RegimenHistory): RegimenVersion {
  return versions.at(-1) ?? versions[0];
}

/** The versions that follow the one in force on `today`. */
export function listPlannedVersions(history: RegimenHistory, today: LocalDate): RegimenVersion[] {
  return history.versions.slice(1).filter(version => version.effectiveDate > today);
}

export function findPauseOnDate({ pauses }: RegimenHistory, date: LocalDate): Pause | null {
  return pauses.find(pause => pause.startDate <= date && date <= (pause.endDate ?? date)) ?? null;
}

/** Whether the medicine has started, has not ended and is not paused on `date`. */
export function isInUseOnDate(history: RegimenHistory, date: LocalDate): boolean {
  const { effectiveDate, schedule } = getVersionOnDate(history, date);
  return (
    effectiveDate <= date &&
    isWithinCourse(schedule, date) &&
    findPauseOnDate(history, date) === null
  );
}

/** The one definition of which doses a medicine has on a date. */
export function listDosesOnDate(history: RegimenHistory, date: LocalDate): RegimenDose[] {
  const version = getVersionOnDate(history, date);
  if (date < version.effectiveDate || findPauseOnDate(history, date) !== null) {
    return [];
  }
  const { firstDose, schedule } = version;
  return listScheduledDoses(schedule, date)
    .filter(dose => firstDose === null || !isBefore(dose, firstDose))
    .map(dose => ({ version, ...dose }));
}

/** Yields the doses from `fromDate` on, endlessly if the medicine has no end. */
export function* iterateDoses(
  history: RegimenHistory,
  fromDate: LocalDate,
): Generator<RegimenDose, void> {
  const openPause = history.pauses.find(pause => pause.endDate === null);
  for (const [index, { effectiveDate, schedule }] of history.versions.entries()) {
    const stopDate = getEarlierDate(
      history.versions[index + 1]?.effectiveDate ?? MAX_DATE,
      openPause?.startDate ?? MAX_DATE,
    );

    let date = findDoseDay(schedule, getLaterDate(fromDate, effectiveDate), 1);
    while (date !== null && date < stopDate && !hasCourseEnded(schedule, date)) {
      yield* listDosesOnDate(history, date);
      date = findDoseDay(schedule, addDays(date, 1), 1);
    }
  }
}

/**
 * Like `getLastDate`, except that steps or a count which run out during a pause don't end the
 * course if it continues afterwards, or if the user has yet to say whether it does.
 */
export function getLastDateWithPauses(
  history: RegimenHistory,
  schedule = getLastVersion(history).schedule,
): LocalDate | null {
  const lastDate = getLastDate(schedule);
  const pause = lastDate === null ? null : findPauseOnDate(history, lastDate);
  const canContinue =
    pause !== null &&
    (pause.endDate === null || history.versions.some(({ pauseId }) => pauseId === pause.id));
  return canContinue ? schedule.endDate : lastDate;
}

/** The last date of the counted course of `schedule`, which versions with its `startDate` continue. */
export function findLastCountedDate(history: RegimenHistory, schedule: Schedule): LocalDate | null {
  const lastVersion = findLast(
    history.versions,
    ({ schedule: { startDate, courseLength } }) =>
      startDate === schedule.startDate && courseLength !== null,
  );
  return getLastDate(lastVersion?.schedule ?? schedule);
}

/** The pause in which the medicine ends, so that no dose follows it. */
export function findFinalPause(history: RegimenHistory): Pause | null {
  const lastDate = getLastDateWithPauses(history);
  return lastDate === null ? null : findPauseOnDate(history, lastDate);
}

/** The date on which the medicine resumes by itself after `pause`, or `null` if it doesn't. */
export function findActualResumeDate(history: RegimenHistory, pause: Pause): LocalDate | null {
  return pause.endDate === null || pause === findFinalPause(history)
    ? null
    : addDays(pause.endDate, 1);
}

/** Whether the course of the last version ended before `date`. */
export function isFinishedOnDate(history: RegimenHistory, date: LocalDate): boolean {
  return (getLastDateWithPauses(history) ?? date) < date;
}
