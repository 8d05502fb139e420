import isEqual from 'lodash/isEqual';

import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { getResumeDate, removePause, replaceVersion } from '../../medicines/regimen/historyEdits';
import type { Pause, RegimenVersion } from '../../medicines/regimen/regimen';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { getFirstChangeableDate } from '../doseStatus';
import { createSaveResult, type SavePlan, type SaveResult } from '../saving/savePlan';
import type { StoredDoses } from '../scheduling/planDoseEvents';
import { findResumeOptions } from './resumeOptions';

/** A medicine and its doses before an edit. */
interface StoredMedicine {
  previous: Medicine;
  stored: StoredDoses;
  time: CurrentTime;
}

interface Resumption extends Pick<SavePlan, 'resumeOptions' | 'isComplete'> {
  /** Until the user has chosen, the course continues where `pause` interrupted it. */
  medicine: Medicine;
}

function insertVersion(medicine: Medicine, version: RegimenVersion): Medicine {
  const baseVersion = getVersionOnDate(medicine, version.effectiveDate);
  return { ...medicine, ...replaceVersion(medicine, baseVersion, [baseVersion, version]) };
}

/** Continues the course where `pause` interrupts it. Returns `medicine` itself if it already does. */
function continueAfterPause(
  medicine: Medicine,
  pause: Pause,
  { stored, time }: StoredMedicine,
): Medicine {
  const resumeDate = getResumeDate(pause);
  if (resumeDate === null) {
    return medicine;
  }
  const unanswered = { ...medicine, versions: removePause(medicine, pause, time.today).versions };
  const scope = { startDate: getFirstChangeableDate(time.today) };
  const result = createSaveResult(unanswered, stored, scope, time);
  const applyVersion = (version: RegimenVersion): Medicine => insertVersion(unanswered, version);
  const options = findResumeOptions(result, stored, pause, applyVersion);
  const option = options?.find(({ isInterruptionPoint }) => isInterruptionPoint);
  const continued = option ? applyVersion(option.version) : unanswered;
  const isUnchanged = isEqual(
    getVersionOnDate(continued, resumeDate).schedule,
    getVersionOnDate(medicine, resumeDate).schedule,
  );
  return isUnchanged ? medicine : continued;
}

/**
 * An edit moves the point at which each pause after `editedDate` interrupts the course. The course
 * continues from the new point, unless the user had chosen another option for that pause.
 */
export function replanLaterResumptions(
  medicine: Medicine,
  editedDate: LocalDate,
  source: StoredMedicine,
): Medicine {
  const { previous } = source;
  return medicine.pauses
    .filter(pause => pause.startDate > editedDate && pause.startDate > source.time.today)
    .filter(pause => continueAfterPause(previous, pause, source) === previous)
    .reduce((result, pause) => continueAfterPause(result, pause, source), medicine);
}

/** Continues a taper or a counted course after `pause` with the option at `optionIndex`. */
export function planResumption(
  result: SaveResult,
  pause: Pause | null,
  optionIndex: number | null,
  source: StoredMedicine,
): Resumption {
  function applyVersion(version?: RegimenVersion): Medicine {
    const medicine = version ? insertVersion(result.medicine, version) : result.medicine;
    return replanLaterResumptions(medicine, pause?.startDate ?? source.time.today, source);
  }

  const resumeOptions = pause && findResumeOptions(result, source.stored, pause, applyVersion);
  const chosenOption = resumeOptions?.find((_, index) => index === optionIndex);
  const option = chosenOption ?? resumeOptions?.find(other => other.isInterruptionPoint);
  return {
    medicine: applyVersion(option?.version),
    resumeOptions,
    isComplete: resumeOptions === null || chosenOption !== undefined,
  };
}
