import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { addDays, clampDate, type LocalDate } from '../../../shared/time/localDate';
import type { Medicine, MedicineDraft } from '../../medicines/medicine';
import type { RegimenRules, RegimenVersion } from '../../medicines/regimen/regimen';
import {
  findPauseOnDate,
  getVersionOnDate,
  isInUseOnDate,
  listPlannedVersions,
} from '../../medicines/regimen/regimenHistory';
import { getCourseStartDate, hasCourseEnded } from '../../medicines/schedule/courseEnd';
import { findDoseDay } from '../../medicines/schedule/doseDays';

/**
 * What a save does, as the user is told before it. `immediate` needs no confirmation: the medicine
 * is new or has not started, or its doses stay the same. `postpone` leaves out every dose before a
 * future start date.
 */
export type SaveKind = 'immediate' | 'change' | 'end' | 'postpone' | 'pause' | 'resume';

/** Both bounds are inclusive. An omitted one does not apply. */
export interface DateBounds {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export interface SaveIntent {
  kind: SaveKind;
  baseVersion: RegimenVersion;
  replacesBaseVersion: boolean;
  /** False if the draft changes at most the end and the supply unit, which need no version. */
  changesRegimen: boolean;
  hasEndEdit: boolean;
  pickedStartDate: LocalDate | null;
  /** If true, `pickedStartDate` only gives an interval another day, and its course continues. */
  movesDoseDay: boolean;
  /** When the save applies unless the user chooses otherwise. Today stands for now. */
  defaultDate: LocalDate;
  /** The dates that the user can choose instead, or `null` if there is no choice. */
  dateBounds: DateBounds | null;
}

function listDoseValues({ strength, doseUnit, schedule }: RegimenRules): unknown[] {
  const doseTimes = schedule.doseTimes.map(doseTime => pick(doseTime, 'localTime', 'doseAmount'));
  return [strength, doseUnit, schedule.days, schedule.amounts, sortBy(doseTimes, 'localTime')];
}

function listEndValues({ schedule }: RegimenRules): unknown[] {
  return [schedule.endDate, schedule.courseLength];
}

function countsFromStart({ schedule }: RegimenVersion): boolean {
  return Boolean(schedule.anchorDate ?? schedule.stepsStart ?? schedule.countStart);
}

/** Whether the draft's start date takes the place of an interval's next dose. */
function isDoseDayMove(
  { schedule }: RegimenVersion,
  draft: MedicineDraft,
  today: LocalDate,
): boolean {
  const { startDate, days, amounts } = draft.schedule;
  const isInterval = [days, schedule.days].every(
    ({ kind }) => kind === 'weekly' || kind === 'interval',
  );
  if (
    !isInterval ||
    startDate === null ||
    startDate < today ||
    !isEqual(amounts, schedule.amounts)
  ) {
    return false;
  }
  const nextDate = findDoseDay(schedule, addDays(today, 1), 1);
  const followingDate = nextDate && findDoseDay(schedule, addDays(nextDate, 1), 1);
  return followingDate !== null && startDate < followingDate;
}

/** A planned version stays between its neighbors, and no change starts after its own end. */
function getChangeDateBounds(
  plannedVersions: RegimenVersion[],
  baseVersion: RegimenVersion,
  draft: MedicineDraft,
  today: LocalDate,
): DateBounds | null {
  const index = plannedVersions.indexOf(baseVersion);
  const replacesBase = draft.replacesBaseVersion && index >= 0;
  const previousDate = plannedVersions[replacesBase ? index - 1 : index]?.effectiveDate;
  const nextDate = replacesBase ? plannedVersions[index + 1]?.effectiveDate : undefined;
  const minimumDate = previousDate ? addDays(previousDate, 1) : today;
  const endDate = draft.schedule.endDate ?? undefined;
  const maximumDate = nextDate ? clampDate(addDays(nextDate, -1), undefined, endDate) : endDate;
  return maximumDate && maximumDate < minimumDate ? null : { minimumDate, maximumDate };
}

/** Classifies the edit in `draft`. `hasTakenDose` covers the whole history of `medicine`. */
export function getSaveIntent(
  medicine: Medicine,
  draft: MedicineDraft,
  hasTakenDose: boolean,
  today: LocalDate,
): SaveIntent {
  const baseVersion =
    medicine.versions.find(({ id }) => id === draft.baseVersionId) ??
    getVersionOnDate(medicine, today);
  const plannedVersions = listPlannedVersions(medicine, today);
  const isBasePlanned = plannedVersions.includes(baseVersion);
  const replacesBaseVersion = isBasePlanned && draft.replacesBaseVersion;

  const hasDoseEdit = !isEqual(listDoseValues(draft), listDoseValues(baseVersion));
  const hasEndEdit = !isEqual(listEndValues(draft), listEndValues(baseVersion));
  const { startDate, endDate } = draft.schedule;
  const hasStartEdit = hasDoseEdit || startDate !== getCourseStartDate(baseVersion.schedule);
  const pickedStartDate = hasStartEdit ? startDate : null;
  const futureStartDate = pickedStartDate && pickedStartDate > today ? pickedStartDate : null;
  const restartsCourse =
    hasEndEdit && hasCourseEnded(baseVersion.schedule, today) && (endDate ?? today) >= today;
  const changesRegimen =
    hasDoseEdit || pickedStartDate !== null || restartsCourse || replacesBaseVersion;

  const isUnderWay = hasTakenDose && !isBasePlanned && isInUseOnDate(medicine, today);
  const movesDoseDay =
    isUnderWay && hasStartEdit && !hasEndEdit && isDoseDayMove(baseVersion, draft, today);
  const intent: SaveIntent = {
    kind: 'immediate',
    baseVersion,
    replacesBaseVersion,
    changesRegimen,
    hasEndEdit,
    pickedStartDate,
    movesDoseDay,
    defaultDate: today,
    dateBounds: null,
  };
  const pause = findPauseOnDate(medicine, today);
  if ((pause === null || draft.extendsPause) && !draft.isActive) {
    return { ...intent, kind: 'pause', dateBounds: {} };
  }
  if (pause !== null && draft.isActive) {
    const defaultDate = futureStartDate ?? today;
    // A course whose `countStart` lies within `pause` starts when it is resumed.
    const beginsCourse =
      !hasTakenDose &&
      (baseVersion.schedule.countStart?.localDate ?? '') >= pause.startDate &&
      getCourseStartDate(baseVersion.schedule) <= today;
    return {
      ...intent,
      ...(beginsCourse && { changesRegimen: true, pickedStartDate: pickedStartDate ?? today }),
      kind: 'resume',
      defaultDate,
      dateBounds: { minimumDate: today },
    };
  }
  if (medicine.versions[0].effectiveDate > today && !isBasePlanned) {
    return intent;
  }
  if (futureStartDate !== null && !isBasePlanned && !hasTakenDose) {
    return { ...intent, kind: 'postpone' };
  }
  if (movesDoseDay && !hasDoseEdit) {
    return { ...intent, kind: 'change' };
  }
  if (futureStartDate !== null && isUnderWay && !hasDoseEdit) {
    return { ...intent, kind: 'postpone', changesRegimen: countsFromStart(baseVersion) };
  }
  if (!changesRegimen) {
    return hasEndEdit ? { ...intent, kind: 'end' } : intent;
  }
  const dateBounds = getChangeDateBounds(plannedVersions, baseVersion, draft, today);
  const preferredDate = futureStartDate ?? (isBasePlanned ? baseVersion.effectiveDate : today);
  const defaultDate = clampDate(preferredDate, dateBounds?.minimumDate, dateBounds?.maximumDate);
  return { ...intent, kind: 'change', defaultDate, dateBounds };
}
