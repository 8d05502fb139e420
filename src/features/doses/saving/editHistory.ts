import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { v4 as createUuid } from 'uuid';

import { listWhile } from '../../../shared/collections/iterables';
import { addDays, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import type { LocalDateTime } from '../../../shared/time/timeZone';
import { changeRegimen } from '../../medicines/regimen/changeRegimen';
import {
  addPause,
  endEarlierVersions,
  removePause,
  replaceVersion,
} from '../../medicines/regimen/historyEdits';
import type { Pause, RegimenHistory, RegimenVersion } from '../../medicines/regimen/regimen';
import {
  findPauseOnDate,
  getVersionOnDate,
  iterateDoses,
} from '../../medicines/regimen/regimenHistory';
import { hasCourseEnded } from '../../medicines/schedule/courseEnd';
import type { ScheduleContext } from '../../medicines/schedule/courseStart';
import { resolveSchedule } from '../../medicines/schedule/resolveSchedule';
import { SCHEDULE_RULE_FIELDS } from '../../medicines/schedule/schedule';
import { losesDoseAtMidnight } from './editDates';
import type { EditContext } from './readEditContext';

export interface HistoryEdit {
  /** The first date of a change that starts now: yesterday while a dose of it can be pending. */
  nowDate: LocalDate;
  /** When the change, the pause or the resumption starts. Only a pause can precede `nowDate`. */
  startDate: LocalDate;
  /** The first date after a new pause, or `null` if that has no end. */
  resumeDate: LocalDate | null;
  firstDose: LocalDateTime | null;
}

export interface EditedHistory {
  history: RegimenHistory;
  /** The pause that the edit adds or ends, or after which the edited course has to continue. */
  pause: Pause | null;
  /** The date from which the draft's regimen applies. */
  changeDate: LocalDate;
}

function createPause(context: EditContext, edit: HistoryEdit): Pause | null {
  const { medicine, intent, hasTakenDose, time } = context;
  const createNewPause = (resumeDate: LocalDate | null): Pause => ({
    id: createUuid(),
    startDate: edit.startDate,
    endDate: resumeDate && addDays(resumeDate, -1),
    savedAt: time.nowMs,
  });
  const currentPause = findPauseOnDate(medicine, time.today);
  if (intent.kind === 'resume' && currentPause !== null) {
    return { ...currentPause, endDate: addDays(edit.startDate, -1), savedAt: time.nowMs };
  }
  if (intent.kind === 'postpone' && hasTakenDose) {
    return createNewPause(intent.pickedStartDate);
  }
  return intent.kind === 'pause' ? createNewPause(edit.resumeDate) : null;
}

/** The first pause that ends after `edit` starts, unless a later `schedule.startDate` follows it. */
function findInterruptingPause(
  { medicine, intent, time }: EditContext,
  edit: HistoryEdit,
): Pause | null {
  const firstDate = [addDays(edit.startDate, -1), intent.baseVersion.effectiveDate].reduce(
    getLaterDate,
    time.today,
  );
  const pause = medicine.pauses.find(({ endDate }) => endDate !== null && endDate >= firstDate);
  if (!pause?.endDate || (intent.kind !== 'change' && intent.kind !== 'end')) {
    return null;
  }
  const { schedule } = getVersionOnDate(medicine, addDays(pause.endDate, 1));
  return schedule.startDate <= pause.endDate ? pause : null;
}

function findLastDoseDate(context: EditContext, changeDate: LocalDate): LocalDate | null {
  const { medicine, lastTakenDate, canBeTaken, time } = context;
  const doses = listWhile(iterateDoses(medicine, time.today), dose => dose.localDate < changeDate);
  return doses.filter(canBeTaken).at(-1)?.localDate ?? lastTakenDate;
}

/** `planResumption` counts the paused doses at the frequency of `version`, so it needs `version`. */
function changesPausedCount(
  { medicine, draft, intent, time }: EditContext,
  { effectiveDate, schedule }: RegimenVersion,
): boolean {
  const isPausedCount =
    schedule.countStart !== null &&
    effectiveDate < time.today &&
    findPauseOnDate(medicine, time.today) !== null;
  const keepsFrequency =
    isEqual(draft.schedule.days, schedule.days) &&
    draft.schedule.doseTimes.length === schedule.doseTimes.length;
  return isPausedCount && intent.pickedStartDate === null && !keepsFrequency;
}

function canCorrectVersion(context: EditContext): boolean {
  const { medicine, isVersionUsed, time } = context;
  return (
    !isVersionUsed &&
    !changesPausedCount(context, getVersionOnDate(medicine, time.today)) &&
    !losesDoseAtMidnight(context, addDays(time.today, -1))
  );
}

function findReplacedVersion(
  history: RegimenHistory,
  context: EditContext,
  changeDate: LocalDate,
): RegimenVersion | null {
  const { intent, time } = context;
  if (intent.replacesBaseVersion) {
    return history.versions.find(({ id }) => id === intent.baseVersion.id) ?? null;
  }
  const version = getVersionOnDate(history, changeDate);

  const isCorrection =
    changeDate <= time.today ? canCorrectVersion(context) : version.effectiveDate >= changeDate;
  return isCorrection || version.effectiveDate > changeDate ? version : null;
}

/** Keeps the version in force from ending before a planned change that has a later end. */
function extendUntilChange(
  history: RegimenHistory,
  changeDate: LocalDate,
  today: LocalDate,
): RegimenHistory {
  const endDate = addDays(changeDate, -1);
  const version = getVersionOnDate(history, endDate);
  if (hasCourseEnded(version.schedule, today) || !hasCourseEnded(version.schedule, endDate)) {
    return history;
  }
  const schedule = { ...version.schedule, endDate, courseLength: null, countStart: null };
  return replaceVersion(history, version, [{ ...version, schedule }]);
}

/** What the draft's start date and first dose time stand for in a change from `changeDate` on. */
function getDraftStart(
  { draft, intent, time }: EditContext,
  changeDate: LocalDate,
): Pick<ScheduleContext, 'pickedStartDate' | 'pickedAnchorDate' | 'firstDose'> {
  // A `changeDate` from the sheet overrides an `intent.pickedStartDate` of today or later.
  const followsChangeDate =
    intent.dateBounds !== null &&
    intent.kind !== 'pause' &&
    (intent.pickedStartDate ?? '') >= time.today;
  const pickedDate = followsChangeDate ? changeDate : intent.pickedStartDate;
  const localDate = pickedDate ?? getLaterDate(changeDate, time.today);
  const localTime = draft.schedule.firstDoseTime;
  if (intent.movesDoseDay) {
    const firstDose = { localDate, localTime: localTime ?? START_OF_DAY };
    return { pickedStartDate: null, pickedAnchorDate: pickedDate, firstDose };
  }
  return { pickedStartDate: pickedDate, firstDose: localTime ? { localDate, localTime } : null };
}

function applyDraftRegimen(
  history: RegimenHistory,
  context: EditContext,
  { firstDose }: HistoryEdit,
  { changeDate, pause }: Omit<EditedHistory, 'history'>,
): RegimenHistory {
  const { draft, intent, doseTimes, canBeTaken, time } = context;
  const { baseVersion } = intent;
  // With a new `changeDate`, a planned version counts its days as when it was first planned.
  const isMoved = intent.replacesBaseVersion && changeDate !== baseVersion.effectiveDate;
  const previousVersion = isMoved
    ? getVersionOnDate(history, addDays(baseVersion.effectiveDate, -1))
    : baseVersion;
  const draftStart = getDraftStart(context, changeDate);

  const change = {
    rules: { ...draft, schedule: { ...draft.schedule, doseTimes } },
    baseVersion,
    replacedVersion: findReplacedVersion(history, context, changeDate),
    pauseId: intent.kind === 'postpone' ? (pause?.id ?? null) : null,
    previous: previousVersion.schedule,
    ...draftStart,
    changeDate,
    lastDoseDate: findLastDoseDate(context, changeDate),
    firstDose: firstDose ?? draftStart.firstDose,
    canBeTaken,
  };
  const changedHistory = changeRegimen(history, change, time);
  return intent.hasEndEdit
    ? extendUntilChange(changedHistory, changeDate, time.today)
    : changedHistory;
}

/** Writes the draft's end and supply unit into the existing version. */
function amendVersion(history: RegimenHistory, context: EditContext): RegimenHistory {
  const { draft, intent, canBeTaken, time } = context;
  const changeDate = getLaterDate(time.today, intent.baseVersion.effectiveDate);
  const version = getVersionOnDate(history, changeDate);
  if (!intent.hasEndEdit && draft.amountPerSupplyUnit === intent.baseVersion.amountPerSupplyUnit) {
    return history;
  }
  const end = pick(
    intent.hasEndEdit ? draft.schedule : version.schedule,
    'endDate',
    'courseLength',
  );
  const { countStart } = resolveSchedule(
    { ...pick(version.schedule, SCHEDULE_RULE_FIELDS), ...end },
    {
      previous: version.schedule,
      pickedStartDate: null,
      changeDate,
      lastDoseDate: null,
      firstDose: version.firstDose,
      canBeTaken,
    },
  );
  const schedule = { ...version.schedule, ...end, countStart };
  return replaceVersion(history, version, [
    { ...version, amountPerSupplyUnit: draft.amountPerSupplyUnit, schedule },
  ]);
}

/** Applies the draft to the medicine's versions and pauses. */
export function editHistory(context: EditContext, edit: HistoryEdit): EditedHistory {
  const { medicine, draft, intent, time } = context;
  let history: RegimenHistory = pick(medicine, 'versions', 'pauses');

  const addedPause = createPause(context, edit) ?? findInterruptingPause(context, edit);
  if (addedPause !== null) {
    // `removePause` also drops an earlier answer to how the course continues after `addedPause`.
    history = addPause(removePause(history, addedPause, time.today), addedPause, time.today);
  }
  // `addPause` extends `addedPause` over the pauses that it overlaps, and omits an empty one.
  const pause = history.pauses.find(({ id }) => id === addedPause?.id) ?? addedPause;

  const changeDate =
    intent.kind === 'postpone' && pause?.endDate
      ? addDays(pause.endDate, 1)
      : getLaterDate(edit.startDate, edit.nowDate);
  history = intent.changesRegimen
    ? applyDraftRegimen(history, context, edit, { changeDate, pause })
    : amendVersion(history, context);

  const { endDate } = draft.schedule;
  if (intent.hasEndEdit && endDate !== null) {
    history = endEarlierVersions(history, getVersionOnDate(history, changeDate), endDate);
  }

  return { history, pause, changeDate };
}
