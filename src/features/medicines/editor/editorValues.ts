import pick from 'lodash/pick';
import round from 'lodash/round';

import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import {
  getDayOfMonth,
  type LocalDate,
  type Weekday,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import type { Medicine, MedicineAppearance, SupplyDraft } from '../medicine';
import type { RepeatRule } from '../schedule/schedule';

/** Typed text, or a stored number that the user has not edited and that is therefore not parsed. */
export type NumberInput = string | number;

export type RepeatKind = RepeatRule['kind'];

export interface DoseTimeInput {
  localTime: LocalTime;
  doseAmount: NumberInput;
}

export interface SavedMedicine extends Medicine {
  supply: SupplyDraft | null;
}

/** The fields that the editor and a draft hold in the same form. */
export const DETAIL_FIELDS = [
  'name',
  'form',
  'shape',
  'color',
  'doseUnit',
  'notes',
  'isActive',
] as const;

/** Holds the fields of every repeat kind, so that switching between kinds loses no input. */
export interface EditorValues extends Pick<Medicine, (typeof DETAIL_FIELDS)[number]> {
  doseAmount: NumberInput;
  doseTimes: DoseTimeInput[];
  hasTimeAmounts: boolean;
  startDate: LocalDate;
  endDate: LocalDate | null;
  repeatKind: RepeatKind;
  weekdays: Weekday[];
  intervalDays: NumberInput;
  /** Seven amounts, Monday first. 0 is a day without a dose. */
  weekdayAmounts: NumberInput[];
  onDayCount: NumberInput;
  offDayCount: NumberInput;
  steps: { doseAmount: NumberInput; dayCount: NumberInput }[];
  dayOfMonth: NumberInput;
  minGapHours: NumberInput;
  maxDosesPer24Hours: NumberInput;
  isSupplyTracked: boolean;
  remainingUnits: NumberInput;
  unitsPerDose: NumberInput;
  refillLeadDays: NumberInput;
}

export const DEFAULT_REFILL_LEAD_DAYS = 7;

// Two decimals of an hour convert back to the same whole minute.
const HOUR_FRACTION_DIGITS = 2;

export function hasDoseTimes({ repeatKind }: EditorValues): boolean {
  return repeatKind !== 'asNeeded';
}

function hasAmountsByDate({ repeatKind }: EditorValues): boolean {
  return repeatKind === 'taper' || repeatKind === 'weekdayAmounts';
}

export function allowsTimeAmounts(values: EditorValues): boolean {
  return hasDoseTimes(values) && !hasAmountsByDate(values);
}

export function usesTimeAmounts(values: EditorValues): boolean {
  return values.hasTimeAmounts && allowsTimeAmounts(values);
}

export function hasVaryingAmounts(values: EditorValues): boolean {
  return hasAmountsByDate(values) || usesTimeAmounts(values);
}

export function createBlankValues(
  { shape, color }: Pick<MedicineAppearance, 'shape' | 'color'>,
  today: LocalDate,
): EditorValues {
  return {
    name: '',
    form: 'tablet',
    shape,
    color,
    doseAmount: '',
    doseUnit: 'mg',
    notes: '',
    isActive: true,
    doseTimes: [{ localTime: '08:00', doseAmount: '' }],
    hasTimeAmounts: false,
    startDate: today,
    endDate: null,
    repeatKind: 'daily',
    weekdays: [],
    intervalDays: 2,
    weekdayAmounts: WEEKDAYS.map(() => ''),
    onDayCount: 21,
    offDayCount: 7,
    steps: [
      { doseAmount: '', dayCount: '' },
      { doseAmount: '', dayCount: '' },
    ],
    dayOfMonth: getDayOfMonth(today),
    minGapHours: '',
    maxDosesPer24Hours: '',
    isSupplyTracked: false,
    remainingUnits: '',
    unitsPerDose: '',
    refillLeadDays: DEFAULT_REFILL_LEAD_DAYS,
  };
}

function getRepeatValues(repeat: RepeatRule): Partial<EditorValues> {
  if (repeat.kind === 'weekdayAmounts') {
    const weekdayAmounts = WEEKDAYS.map(
      weekday => repeat.amounts.find(entry => entry.weekday === weekday)?.doseAmount ?? 0,
    );
    return { repeatKind: repeat.kind, weekdayAmounts };
  }
  if (repeat.kind === 'asNeeded') {
    const { minGapMinutes, maxDosesPer24Hours } = repeat;
    return {
      repeatKind: repeat.kind,
      minGapHours:
        minGapMinutes === null ? '' : round(minGapMinutes / MINUTES_PER_HOUR, HOUR_FRACTION_DIGITS),
      maxDosesPer24Hours: maxDosesPer24Hours ?? '',
    };
  }
  const { kind, ...fields } = repeat;
  return { repeatKind: kind, ...fields };
}

export function createSavedValues(medicine: SavedMedicine, today: LocalDate): EditorValues {
  const { doseAmount, schedule, supply } = medicine;
  const hasTimeAmounts = schedule.doseTimes.some(doseTime => doseTime.doseAmount !== null);
  const doseTimes = schedule.doseTimes.map(doseTime => ({
    localTime: doseTime.localTime,
    doseAmount: hasTimeAmounts ? (doseTime.doseAmount ?? doseAmount) : '',
  }));
  const blankValues = createBlankValues(medicine, today);
  const values = {
    ...blankValues,
    ...pick(medicine, DETAIL_FIELDS),
    ...getRepeatValues(schedule.repeat),
    ...pick(supply, 'remainingUnits', 'unitsPerDose', 'refillLeadDays'),
    doseAmount,
    doseTimes: doseTimes.length > 0 ? doseTimes : blankValues.doseTimes,
    hasTimeAmounts,
    startDate: schedule.startDate,
    endDate: schedule.endDate,
    isSupplyTracked: supply !== null,
  };
  // With varying amounts `doseAmount` is no prescribed dose, so a return to one dose asks for it.
  return hasVaryingAmounts(values) ? { ...values, doseAmount: '' } : values;
}
