import isEqual from 'lodash/isEqual';

import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, getEarlierDate, type LocalDate } from '../../../shared/time/localDate';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { changeRegimen, type RegimenChange } from '../../medicines/regimen/changeRegimen';
import { addPause, getResumeDate, toRegimenVersions } from '../../medicines/regimen/historyEdits';
import type { Pause, RegimenHistory, RegimenVersion } from '../../medicines/regimen/regimen';
import { CLOCK_TOLERANCE_MS } from '../scheduling/doseState';

interface RedateContext extends Pick<RegimenChange, 'lastDoseDate' | 'canBeTaken'> {
  /** The latest date that the wrong clock showed during a save. */
  wrongDate: LocalDate;
  time: CurrentTime;
}

/**
 * The last date that the clock which showed `savedAt` can have reached. If `savedAt` is today or
 * within `CLOCK_TOLERANCE_MS`, then `wrongDate` is from another, later error.
 */
function getLastWrongDate(savedAt: number, { wrongDate, time }: RedateContext): LocalDate {
  if (savedAt <= time.nowMs) {
    return time.today;
  }
  const savedDate = toLocalDateTime(savedAt, time.timeZone).localDate;
  const wasFarAhead = savedDate > time.today && savedAt - time.nowMs > CLOCK_TOLERANCE_MS;
  return wasFarAhead ? wrongDate : savedDate;
}

/** Returns today for a `date` that took effect under the wrong clock that showed `savedAt`. */
function clampPostdatedDate(date: LocalDate, savedAt: number, context: RedateContext): LocalDate {
  return date <= getLastWrongDate(savedAt, context)
    ? getEarlierDate(date, context.time.today)
    : date;
}

function redatePause(pause: Pause, context: RedateContext): Pause {
  const { nowMs } = context.time;
  if (pause.savedAt <= nowMs) {
    return pause;
  }
  const resumeDate = getResumeDate(pause);
  const endDate = resumeDate && addDays(clampPostdatedDate(resumeDate, pause.savedAt, context), -1);
  return {
    ...pause,
    startDate: clampPostdatedDate(pause.startDate, pause.savedAt, context),
    endDate,
    savedAt: nowMs,
  };
}

/** Applies the change from `baseVersion` to `version` again, starting now. */
function replayVersion(
  history: RegimenHistory,
  version: RegimenVersion,
  baseVersion: RegimenVersion,
  context: RedateContext,
): RegimenHistory {
  const { lastDoseDate, canBeTaken, time } = context;
  const startDate = clampPostdatedDate(version.schedule.startDate, version.savedAt, context);
  const hasOwnStartDate =
    version === baseVersion
      ? startDate !== version.schedule.startDate
      : version.schedule.startDate !== baseVersion.schedule.startDate;
  const { days, anchorDate } = version.schedule;
  const movesDoseDay =
    !hasOwnStartDate &&
    isEqual(days, baseVersion.schedule.days) &&
    anchorDate !== baseVersion.schedule.anchorDate;
  // No version may precede `history.versions[0]`, so one that has not started is corrected.
  const [firstVersion] = history.versions;
  const unstartedVersion = firstVersion.effectiveDate > time.today ? firstVersion : null;
  const change = {
    rules: version,
    baseVersion,
    replacedVersion: history.versions.find(({ id }) => id === version.id) ?? unstartedVersion,
    pauseId: null,
    // A version with a `pauseId` holds the rest of a course, which has not begun yet.
    previous: (version.pauseId === null ? baseVersion : version).schedule,
    pickedStartDate: hasOwnStartDate ? startDate : null,
    pickedAnchorDate: movesDoseDay ? anchorDate : null,
    changeDate: time.today,
    lastDoseDate,
    firstDose: null,
    canBeTaken,
  };
  return changeRegimen(history, change, time);
}

/** Makes the versions and pauses that took effect under a clock that was ahead start now. */
export function redateHistory(
  { versions, pauses }: RegimenHistory,
  context: RedateContext,
): RegimenHistory {
  const { nowMs, today } = context.time;
  const isPostdated = (version: RegimenVersion): boolean =>
    version.savedAt > nowMs && version.effectiveDate <= getLastWrongDate(version.savedAt, context);
  const isKept = (version: RegimenVersion, index: number): boolean =>
    index === 0 || version.effectiveDate <= today || !isPostdated(version);

  const keptVersions = versions
    .filter(isKept)
    .map(version =>
      isPostdated(version)
        ? { ...version, effectiveDate: getEarlierDate(version.effectiveDate, today) }
        : { ...version, savedAt: Math.min(version.savedAt, nowMs) },
    );
  let history: RegimenHistory = { versions: toRegimenVersions(keptVersions), pauses: [] };
  for (const [index, version] of versions.entries()) {
    if (isPostdated(version)) {
      const baseVersion = isKept(version, index) ? version : (versions[index - 1] ?? version);
      history = replayVersion(history, version, baseVersion, context);
    }
  }
  for (const pause of pauses) {
    history = addPause(history, redatePause(pause, context), today);
  }
  return history;
}
