import type { LocalDate, Weekday } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';

export interface DoseTimeDraft {
  localTime: LocalTime;
  /** `null` uses the amount of the day. */
  doseAmount: number | null;
}

export interface DoseTime extends DoseTimeDraft {
  /** Identifies "this dose of the day" across edits of its time. */
  id: string;
}

export interface WeekdayAmount {
  weekday: Weekday;
  doseAmount: number;
}

export interface TaperStep {
  doseAmount: number;
  dayCount: number;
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

export type RepeatRule =
  | { kind: 'daily' }
  | { kind: 'weekdays'; weekdays: Weekday[] }
  | { kind: 'interval'; intervalDays: number }
  /** A weekday that is not listed has no dose. */
  | { kind: 'weekdayAmounts'; amounts: WeekdayAmount[] }
  | CycleRule
  | { kind: 'taper'; steps: TaperStep[] }
  /** A month that is too short for `dayOfMonth` uses its last day. */
  | { kind: 'monthly'; dayOfMonth: number }
  | AsNeededRule;

export interface Schedule<Time extends DoseTimeDraft = DoseTime> {
  repeat: RepeatRule;
  /** Empty for `asNeeded`. In chronological order once saved. */
  doseTimes: Time[];
  /** Day 1 of an interval, a cycle or a taper. */
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate | null;
}

/** The part of a saved medicine or of a draft that determines its doses. */
export interface Regimen<Time extends DoseTimeDraft = DoseTimeDraft> {
  doseAmount: number;
  schedule: Schedule<Time>;
}
