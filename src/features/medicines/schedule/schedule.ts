import type { LocalDate, Weekday } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import type { LocalDateTime } from '../../../shared/time/timeZone';

export interface DoseTimeDraft {
  /** `null` for a time that the user has added. A time that the user changes keeps its id. */
  id: string | null;
  localTime: LocalTime;
  /** `null` unless the schedule's amounts are `byTime`. */
  doseAmount: number | null;
}

export interface DoseTime extends DoseTimeDraft {
  /** Identifies "this dose of the day" across versions. */
  id: string;
}

export interface CycleRule {
  kind: 'cycle';
  onDayCount: number;
  offDayCount: number;
}

/** Both limits are the user's own, and only ever cause a warning. */
export interface AsNeededRule {
  kind: 'asNeeded';
  minGapMinutes: number | null;
  maxDosesPer24Hours: number | null;
}

/** Which days have doses. */
export type DayRule =
  | { kind: 'daily' }
  | { kind: 'weekdays'; weekdays: Weekday[] }
  | { kind: 'interval'; intervalDays: number }
  | { kind: 'weekly'; intervalWeeks: number }
  /** A month that is too short for `dayOfMonth` uses its last day. */
  | { kind: 'monthly'; intervalMonths: number; dayOfMonth: number }
  | CycleRule
  | AsNeededRule;

export interface WeekdayAmount {
  weekday: Weekday;
  doseAmount: number;
}

export interface TaperStep {
  doseAmount: number;
  /** Calendar days. `null` on a last step that continues without end. */
  dayCount: number | null;
}

/** Which amount each dose has. */
export type AmountRule =
  | { kind: 'fixed'; doseAmount: number }
  /** Each of the schedule's `doseTimes` has its own amount. */
  | { kind: 'byTime' }
  /** A weekday that is not listed has no dose. */
  | { kind: 'byWeekday'; weekdayAmounts: WeekdayAmount[] }
  | { kind: 'steps'; steps: TaperStep[] };

export interface CourseLength {
  unit: 'days' | 'doses';
  count: number;
}

/** From when the days and doses of a course count. */
export interface CourseStart extends LocalDateTime {
  /**
   * The time of the course's first dose, if it precedes `localTime`. That dose stands in for a later
   * one of `localDate`, which was recorded before the course began.
   */
  firstDoseTime?: LocalTime;
}

export interface CountStart extends CourseStart {
  /** The doses of `courseLength` before this start. A change of frequency or a pause sets it. */
  elapsedDoseCount?: number;
}

/** The part of a schedule that the user enters. `days` and `amounts` combine freely. */
export interface ScheduleRules<Time extends DoseTimeDraft = DoseTimeDraft> {
  days: DayRule;
  amounts: AmountRule;
  /** Empty for `asNeeded`. In chronological order once saved. */
  doseTimes: Time[];
  /** Inclusive. The course ends at the earliest of `endDate`, `courseLength` and the last step. */
  endDate: LocalDate | null;
  courseLength: CourseLength | null;
}

export const SCHEDULE_RULE_FIELDS = [
  'days',
  'amounts',
  'doseTimes',
  'endDate',
  'courseLength',
] as const satisfies (keyof ScheduleRules)[];

export interface ScheduleDraft extends ScheduleRules {
  /** `null` unless the user has picked it. A picked date becomes day 1 of everything that counts. */
  startDate: LocalDate | null;
  /** The first day has no dose before this time. */
  firstDoseTime: LocalTime | null;
}

/** The rules together with the dates from which they count, which `resolveSchedule` sets. */
export interface Schedule extends ScheduleRules<DoseTime> {
  startDate: LocalDate;
  /** Day 1 of an interval or a cycle; `null` for the other kinds of `days`. */
  anchorDate: LocalDate | null;
  /** When the first step begins; `null` without steps. Each later step begins at the same time of day. */
  stepsStart: CourseStart | null;
  /** From when `courseLength` counts; `null` without one. */
  countStart: CountStart | null;
}
