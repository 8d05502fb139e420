import isEqual from 'lodash/isEqual';

import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import { changeRegimen, type RegimenChange } from '../../medicines/regimen/changeRegimen';
import { addPause, getResumeDate, toRegimenVersions } from '../../medicines/regimen/historyEdits';
import type { Pause, RegimenHistory, RegimenVersion } from '../../medicines/regimen/regimen';
import type { Schedule } from '../../medicines/schedule/schedule';

interface RedateContext extends Pick<RegimenChange, 'lastDoseDate' | 'canBeTaken'> {
  /** The latest date that the wrong clock showed during a save. */
  wrongDate: LocalDate;
  time: CurrentTime;
}

/** Returns `time.today` for a `date` after it and up to `wrongDate`. */
function clampPostdatedDate(date: LocalDate, { wrongDate, time }: RedateContext): LocalDate {
  return date > time.today && date <= wrongDate ? time.today : date;
}

function redatePause(pause: Pause, context: RedateContext): Pause {
  const { nowMs } = context.time;
  if (pause.savedAt <= nowMs) {
    return pause;
  }
  const resumeDate = getResumeDate(pause);
  const endDate = resumeDate && addDays(clampPostdatedDate(resumeDate, context), -1);
  return {
    ...pause,
    startDate: clampPostdatedDate(pause.startDate, context),
    endDate,
    savedAt: nowMs,
  };
}

/** Removes from `previous` the starts that `schedule` did not inherit, so that those begin anew. */
function omitReplacedStarts(previous: Schedule, schedule: Schedule): Schedule {
  const getStart = (field: 'stepsStart' | 'countStart'): Schedule[typeof field] =>
    isEqual(previous[field]?.localDate, schedule[field]?.localDate) ? previous[field] : null;
  return { ...previous, stepsStart: getStart('stepsStart'), countStart: getStart('countStart') };
}

/** Applies the change from `baseVersion` to `version` again, starting now. */
function replayVersion(
  history: RegimenHistory,
  version: RegimenVersion,
  baseVersion: RegimenVersion,
  context: RedateContext,
): RegimenHistory {
  const { lastDoseDate, canBeTaken, time } = context;
  const startDate = clampPostdatedDate(version.schedule.startDate, context);
  const hasOwnStartDate =
    version === baseVersion
      ? startDate !== version.schedule.startDate
      : version.schedule.startDate !== baseVersion.schedule.startDate;
  const change = {
    rules: version,
    baseVersion,
    replacedVersion: history.versions.find(({ id }) => id === version.id) ?? null,
    pauseId: null,
    previous: omitReplacedStarts(baseVersion.schedule, version.schedule),
    pickedStartDate: hasOwnStartDate ? startDate : null,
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
    version.savedAt > nowMs && version.effectiveDate <= context.wrongDate;
  const isKept = (version: RegimenVersion, index: number): boolean =>
    index === 0 || version.effectiveDate <= today || !isPostdated(version);

  const keptVersions = versions
    .filter(isKept)
    .map(version =>
      isPostdated(version)
        ? { ...version, effectiveDate: clampPostdatedDate(version.effectiveDate, context) }
        : version,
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
