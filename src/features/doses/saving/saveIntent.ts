import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { addDays, clampDate, type LocalDate } from '../../../shared/time/localDate';
import type { Medicine, MedicineDraft } from '../../medicines/medicine';
import type { Pause, RegimenRules, RegimenVersion } from '../../medicines/regimen/regimen';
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

/** How a draft differs from the version on which it is based. */
interface DraftEdits {
  baseVersion: RegimenVersion;
  replacesBaseVersion: boolean;
  /** False if the draft changes at most the end and the supply unit, which need no version. */
  changesRegimen: boolean;
  /** Whether the strength, unit, amounts, days or times differ. */
  hasDoseEdit: boolean;
  hasEndEdit: boolean;
  pickedStartDate: LocalDate | null;
  /** If true, `pickedStartDate` only gives an interval another day, and its course continues. */
  movesDoseDay: boolean;
}

export interface SaveIntent extends DraftEdits {
  kind: SaveKind;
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

function compareDraft(
  medicine: Medicine,
  draft: MedicineDraft,
  hasTakenDose: boolean,
  today: LocalDate,
): DraftEdits {
  const baseVersion =
    medicine.versions.find(({ id }) => id === draft.baseVersionId) ??
    getVersionOnDate(medicine, today);
  const isBasePlanned = listPlannedVersions(medicine, today).includes(baseVersion);
  const replacesBaseVersion = isBasePlanned && draft.replacesBaseVersion;
  const { startDate, endDate } = draft.schedule;
  const hasDoseEdit = !isEqual(listDoseValues(draft), listDoseValues(baseVersion));
  const hasEndEdit = !isEqual(listEndValues(draft), listEndValues(baseVersion));
  const hasStartEdit =
    startDate !== null && (hasDoseEdit || startDate !== getCourseStartDate(baseVersion.schedule));
  const restartsCourse =
    hasEndEdit && hasCourseEnded(baseVersion.schedule, today) && (endDate ?? today) >= today;
  const isUnderWay = hasTakenDose && !isBasePlanned && isInUseOnDate(medicine, today);
  return {
    baseVersion,
    replacesBaseVersion,
    changesRegimen: hasDoseEdit || hasStartEdit || restartsCourse || replacesBaseVersion,
    hasDoseEdit,
    hasEndEdit,
    pickedStartDate: hasStartEdit ? startDate : null,
    movesDoseDay:
      isUnderWay && hasStartEdit && !hasEndEdit && isDoseDayMove(baseVersion, draft, today),
  };
}

/** Whether the count of `version` began during `pause`, which is still running `today`. */
function beginsDuringPause({ schedule }: RegimenVersion, pause: Pause, today: LocalDate): boolean {
  return (
    (schedule.countStart?.localDate ?? '') >= pause.startDate &&
    getCourseStartDate(schedule) <= today
  );
}

/** Classifies the edit in `draft`. `hasTakenDose` covers the whole history of `medicine`. */
export function getSaveIntent(
  medicine: Medicine,
  draft: MedicineDraft,
  hasTakenDose: boolean,
  today: LocalDate,
): SaveIntent {
  const edits = compareDraft(medicine, draft, hasTakenDose, today);
  const { baseVersion, hasDoseEdit, pickedStartDate } = edits;
  const intent: SaveIntent = { ...edits, kind: 'immediate', defaultDate: today, dateBounds: null };
  const futureStartDate = pickedStartDate && pickedStartDate > today ? pickedStartDate : null;

  const pause = findPauseOnDate(medicine, today);
  if ((pause === null || draft.extendsPause) && !draft.isActive) {
    return { ...intent, kind: 'pause', dateBounds: {} };
  }
  if (pause !== null && draft.isActive) {
    const beginsCourse = !hasTakenDose && beginsDuringPause(baseVersion, pause, today);
    return {
      ...intent,
      ...(beginsCourse && { changesRegimen: true, pickedStartDate: pickedStartDate ?? today }),
      kind: 'resume',
      defaultDate: futureStartDate ?? today,
      dateBounds: { minimumDate: today },
    };
  }

  const plannedVersions = listPlannedVersions(medicine, today);
  const isBasePlanned = plannedVersions.includes(baseVersion);
  if (medicine.versions[0].effectiveDate > today && !isBasePlanned) {
    return intent;
  }
  if (edits.movesDoseDay && !hasDoseEdit) {
    return { ...intent, kind: 'change' };
  }
  if (futureStartDate !== null && !isBasePlanned) {
    if (!hasTakenDose) {
      return { ...intent, kind: 'postpone' };
    }
    if (!hasDoseEdit && isInUseOnDate(medicine, today)) {
      return { ...intent, kind: 'postpone', changesRegimen: countsFromStart(baseVersion) };
    }
  }
  if (!edits.changesRegimen) {
    return edits.hasEndEdit ? { ...intent, kind: 'end' } : intent;
  }
  const dateBounds = getChangeDateBounds(plannedVersions, baseVersion, draft, today);
  const preferredDate = futureStartDate ?? (isBasePlanned ? baseVersion.effectiveDate : today);
  const defaultDate = clampDate(preferredDate, dateBounds?.minimumDate, dateBounds?.maximumDate);
  return { ...intent, kind: 'change', defaultDate, dateBounds };
}
