import {
  getDayOfMonth,
  getLaterDate,
  type LocalDate,
  type Weekday,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import {
  DETAIL_FIELDS,
  type Medicine,
  type MedicineAppearance,
  type MedicineDraft,
  type SupplyDraft,
} from '../medicine';
import type { RegimenVersion } from '../regimen/regimen';
import type {
  AmountRule,
  CourseLength,
  DayRule,
  DoseTimeDraft,
  ScheduleDraft,
} from '../schedule/schedule';
import { getRegimenSupplyUnit, getSupplyUnit, isSameSupplyUnit } from '../supply/supplyUnits';

/** Typed text, or a stored number that the user has not edited and that is therefore not parsed. */
export type NumberInput = string | number;

export type RepeatKind = DayRule['kind'];
export type AmountKind = AmountRule['kind'];

export const DAYS_PER_STEP_UNIT = { days: 1, weeks: 7 };
export const DEFAULT_REFILL_LEAD_DAYS = 7;

export interface DoseTimeInput {
  id: DoseTimeDraft['id'];
  localTime: LocalTime;
  doseAmount: NumberInput;
}

export interface SavedMedicine extends Medicine {
  /** The version on which the editor was opened. */
  version: RegimenVersion;
  /**
   * `medicine` edits the version in force. `plannedChange` replaces a planned `version`, and
   * `newChange` plans one after the last `version`.
   */
  editScope: 'medicine' | 'plannedChange' | 'newChange';
  supply: SupplyDraft | null;
}

/** The fields that the editor and a draft hold in the same form. */
export const SHARED_FIELDS = [...DETAIL_FIELDS, 'strength', 'doseUnit', 'isActive'] as const;

/** Holds the fields of every kind of rule, so that switching between kinds loses no input. */
export interface EditorValues
  extends
    Pick<MedicineDraft, (typeof SHARED_FIELDS)[number]>,
    Pick<ScheduleDraft, 'startDate' | 'firstDoseTime' | 'endDate'> {
  /** Until it is true, `doseUnit` follows `form` and `strength`. */
  isUnitPicked: boolean;
  doseTimes: DoseTimeInput[];

  repeatKind: RepeatKind;
  weekdays: Weekday[];
  intervalDays: NumberInput;
  intervalWeeks: NumberInput;
  intervalMonths: NumberInput;
  dayOfMonth: NumberInput;
  onDayCount: NumberInput;
  offDayCount: NumberInput;
  minGapHours: NumberInput;
  maxDosesPer24Hours: NumberInput;

  amountKind: AmountKind;
  doseAmount: NumberInput;
  /** Seven amounts, Monday first. 0 is a day without a dose. */
  weekdayAmounts: NumberInput[];
  /** Each `duration` is in `stepUnit`. */
  steps: { doseAmount: NumberInput; duration: NumberInput }[];
  stepUnit: keyof typeof DAYS_PER_STEP_UNIT;
  isLastStepEndless: boolean;

  /** The unit of `courseCount`, or `null` if the course is not counted. */
  courseUnit: CourseLength['unit'] | null;
  courseCount: NumberInput;

  isSupplyTracked: boolean;
  remainingUnits: NumberInput;
  /** Whether a supply that could be counted in `doseUnit` is counted in packages instead. */
  isCountedInPackages: boolean;
  amountPerSupplyUnit: NumberInput;
  refillLeadDays: NumberInput;
}

export type EditorChanges = Partial<EditorValues>;

export function isBlankInput(input: NumberInput): boolean {
  return String(input).trim() === '';
}

export function isStoredNumber(input: NumberInput): input is number {
  return typeof input === 'number';
}

export function hasDoseTimes({ repeatKind }: EditorValues): boolean {
  return repeatKind !== 'asNeeded';
}

/** The count of `saved` is invalid once the supply is counted in another item, such as pens. */
export function needsSupplyCount(values: EditorValues, saved: SavedMedicine | null): boolean {
  return (
    !saved?.supply ||
    !isSameSupplyUnit(getSupplyUnit(values), getRegimenSupplyUnit(saved.form, saved.version))
  );
}

/** The start date to display. A cycle or a taper that replaces another schedule begins today. */
export function getStartDate(
  { startDate, repeatKind, amountKind }: EditorValues,
  saved: SavedMedicine | null,
  today: LocalDate,
): LocalDate {
  if (startDate !== null || saved === null) {
    return startDate ?? today;
  }
  const { schedule, effectiveDate } = saved.version;
  const newStartDate = getLaterDate(effectiveDate, today);
  if (amountKind === 'steps') {
    return schedule.stepsStart?.localDate ?? newStartDate;
  }
  if (repeatKind === 'cycle') {
    return (schedule.days.kind === 'cycle' ? schedule.anchorDate : null) ?? newStartDate;
  }
  return schedule.startDate;
}

export function createBlankValues(
  { shape, color }: Pick<MedicineAppearance, 'shape' | 'color'>,
  today: LocalDate,
): EditorValues {
  return {
    name: '',
    strength: '',
    form: 'tablet',
    shape,
    color,
    pillShape: null,
    primaryColor: null,
    secondaryColor: null,
    notes: '',
    purpose: '',
    reminderStyle: 'standard',
    isActive: true,
    doseUnit: 'mg',
    isUnitPicked: false,
    doseTimes: [{ id: null, localTime: '08:00', doseAmount: '' }],
    startDate: null,
    firstDoseTime: null,
    endDate: null,
    repeatKind: 'daily',
    weekdays: [],
    intervalDays: 2,
    intervalWeeks: 1,
    intervalMonths: 1,
    dayOfMonth: getDayOfMonth(today),
    onDayCount: 21,
    offDayCount: 7,
    minGapHours: '',
    maxDosesPer24Hours: '',
    amountKind: 'fixed',
    doseAmount: '',
    weekdayAmounts: WEEKDAYS.map(() => ''),
    steps: [
      { doseAmount: '', duration: '' },
      { doseAmount: '', duration: '' },
    ],
    stepUnit: 'days',
    isLastStepEndless: false,
    courseUnit: null,
    courseCount: '',
    isSupplyTracked: false,
    remainingUnits: '',
    isCountedInPackages: false,
    amountPerSupplyUnit: '',
    refillLeadDays: DEFAULT_REFILL_LEAD_DAYS,
  };
}
