import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';

import type { CurrentTime } from '../../../shared/time/currentTime';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import type { RegimenVersion } from '../../medicines/regimen/regimen';
import { getVersionOnDate, iterateDoses } from '../../medicines/regimen/regimenHistory';
import type { TaperStep } from '../../medicines/schedule/schedule';
import type { DoseSnapshot, ScheduledEvent } from '../doseEvent';
import type { TakenDoseEvent } from '../doseEventRepository';
import { getDoseStatus } from '../doseStatus';
import {
  createSnapshot,
  type DosePlan,
  getHorizonDate,
  planDoseEvents,
  type PlanScope,
  type StoredDoses,
} from '../scheduling/planDoseEvents';
import type { DateBounds, SaveKind } from './saveIntent';

/** The user's answers in the change sheet. `null` is a question that has no answer yet. */
export interface SaveChoices {
  /** Without an answer, the save starts on the draft's future start date, or else now. */
  start: 'now' | { localDate: LocalDate } | null;
  /** The first date after a new pause. Without one, the pause lasts until the user resumes. */
  resumeDate: LocalDate | null;
  firstDose: 'first' | 'following' | null;
  /** An index into the plan's `resumeOptions`. */
  resumeOptionIndex: number | null;
}

export const NO_CHOICES: SaveChoices = {
  start: null,
  resumeDate: null,
  firstDose: null,
  resumeOptionIndex: null,
};

/** A medicine and its events as they would be after a save. */
export interface SaveResult {
  medicine: Medicine;
  dosePlan: DosePlan;
  /** The events that the save looked at, after `dosePlan`, in chronological order. */
  events: ScheduledEvent[];
  time: CurrentTime;
}

/** The first new dose is too close to the dose before it, so the user chooses the first one. */
export interface FirstDoseQuestion {
  gapMs: number;
  usualGapMs: number;
  first: DoseSnapshot;
  following: DoseSnapshot;
}

interface BaseResumeOption {
  /** Follows the pause. It is not stored if it changes nothing. */
  version: RegimenVersion;
  /** Whether the course continues where the pause interrupted it. */
  isInterruptionPoint: boolean;
}

/** One way to continue a taper or a counted course after a pause. */
export type ResumeOption =
  | (BaseResumeOption & { kind: 'step'; step: TaperStep })
  /** `doseCount` doses follow the pause. With none, `lastDate` is `null`. */
  | (BaseResumeOption & { kind: 'count'; doseCount: number; lastDate: LocalDate | null });

export interface SavePlan extends SaveResult {
  kind: SaveKind;
  /** `null` for a new medicine. */
  previous: Medicine | null;
  /** When the change, the pause or the resumption starts; `null` for now. */
  startDate: LocalDate | null;
  dateBounds: DateBounds | null;
  /** The chosen first date after a new pause, unless it is no later than the pause's start. */
  resumeDate: LocalDate | null;
  /** The date from which the draft's regimen applies. */
  changeDate: LocalDate;
  lastTakenEvent: TakenDoseEvent | null;
  firstDoseQuestion: FirstDoseQuestion | null;
  /** `null` unless a pause with an end interrupts a taper or a counted course. */
  resumeOptions: ResumeOption[] | null;
  /** False while `firstDoseQuestion` or `resumeOptions` lacks its answer. */
  isComplete: boolean;
}

export function createSaveResult(
  medicine: Medicine,
  stored: StoredDoses,
  scope: PlanScope,
  time: CurrentTime,
): SaveResult {
  const dosePlan = planDoseEvents(medicine, stored, scope, time);
  const { inserts, updates, deletions } = dosePlan;
  const unchangedEvents = differenceBy(stored.events, updates, deletions, event => event.id);
  const events = sortBy([...unchangedEvents, ...updates, ...inserts], event => event.scheduledAt);
  return { medicine, dosePlan, events, time };
}

/** Yields the doses that would be pending after the save, endlessly if the medicine has no end. */
export function* iteratePendingDoses({
  medicine,
  events,
  time,
}: Omit<SaveResult, 'dosePlan'>): Generator<DoseSnapshot, void> {
  const horizonDate = getHorizonDate(time.today);
  yield* events.filter(
    event => getDoseStatus(event, time.nowMs) === 'pending' && event.localDate <= horizonDate,
  );
  for (const dose of iterateDoses(medicine, addDays(horizonDate, 1))) {
    yield createSnapshot(medicine, dose, time.timeZone);
  }
}

/** The doses whose time is still to come, for the first `dayCount` dates that have any. */
export function listUpcomingDoses(
  result: SaveResult,
  dayCount: number,
): { doses: DoseSnapshot[]; hasMoreDoses: boolean } {
  const doses: DoseSnapshot[] = [];
  const dates = new Set<LocalDate>();
  for (const dose of iteratePendingDoses(result)) {
    if (dose.scheduledAt > result.time.nowMs) {
      dates.add(dose.localDate);
      if (dates.size > dayCount) {
        return { doses, hasMoreDoses: true };
      }
      doses.push(dose);
    }
  }
  return { doses, hasMoreDoses: false };
}

/** The version that holds the draft's regimen. */
export function getSavedVersion({ medicine, changeDate }: SavePlan): RegimenVersion {
  return getVersionOnDate(medicine, changeDate);
}
