import pick from 'lodash/pick';
import round from 'lodash/round';

import { roundAmount } from '../../../shared/numbers/roundAmount';
import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import {
  getDayOfMonth,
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
import { findPauseOnDate } from '../regimen/regimenHistory';
import { getDoseRange } from '../schedule/doseRange';
import type { AmountRule, DayRule, DoseTimeDraft } from '../schedule/schedule';

/** Typed text, or a stored number that the user has not edited and that is therefore not parsed. */
export type NumberInput = string | number;

export type RepeatKind = Exclude<DayRule['kind'], 'weekly'> | 'weekdayAmounts' | 'taper';

export interface DoseTimeInput {
  id: DoseTimeDraft['id'];
  localTime: LocalTime;
  doseAmount: NumberInput;
}

export interface SavedMedicine extends Medicine {
  /** The version on which the editor was opened. */
  version: RegimenVersion;
  supply: SupplyDraft | null;
}

/** The fields that the editor and a draft hold in the same form. */
export const SHARED_FIELDS = [...DETAIL_FIELDS, 'strength', 'doseUnit', 'isActive'] as const;

/** Holds the fields of every repeat kind, so that switching between kinds loses no input. */
export interface EditorValues extends Pick<MedicineDraft, (typeof SHARED_FIELDS)[number]> {
  doseAmount: NumberInput;
  doseTimes: DoseTimeInput[];
  hasTimeAmounts: boolean;
  /** `null` until the user picks one. */
  startDate: LocalDate | null;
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
    pillShape: null,
    primaryColor: null,
    secondaryColor: null,
    purpose: '',
    doseAmount: '',
    doseUnit: 'mg',
    strength: '',
    notes: '',
    reminderStyle: 'standard',
    isActive: true,
    doseTimes: [{ id: null, localTime: '08:00', doseAmount: '' }],
    hasTimeAmounts: false,
    startDate: null,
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

function getDayValues(days: DayRule): Partial<EditorValues> {
  if (days.kind === 'asNeeded') {
    const { minGapMinutes, maxDosesPer24Hours } = days;
    return {
      repeatKind: days.kind,
      minGapHours:
        minGapMinutes === null ? '' : round(minGapMinutes / MINUTES_PER_HOUR, HOUR_FRACTION_DIGITS),
      maxDosesPer24Hours: maxDosesPer24Hours ?? '',
    };
  }
  if (days.kind === 'weekly') {
    return { repeatKind: 'interval', intervalDays: days.intervalWeeks * WEEKDAYS.length };
  }
  const { kind, ...fields } = days;
  return { repeatKind: kind, ...fields };
}

function getAmountValues(amounts: AmountRule): Partial<EditorValues> {
  switch (amounts.kind) {
    case 'fixed':
      return { doseAmount: amounts.doseAmount };
    case 'byTime':
      return { hasTimeAmounts: true };
    case 'byWeekday': {
      const weekdayAmounts = WEEKDAYS.map(
        weekday => amounts.weekdayAmounts.find(entry => entry.weekday === weekday)?.doseAmount ?? 0,
      );
      return { repeatKind: 'weekdayAmounts', weekdayAmounts };
    }
    case 'steps': {
      const steps = amounts.steps.map(step => ({ ...step, dayCount: step.dayCount ?? '' }));
      return { repeatKind: 'taper', steps };
    }
  }
}

export function getSavedUnitsPerDose({ version }: SavedMedicine): NumberInput {
  const { amountPerSupplyUnit } = version;
  return amountPerSupplyUnit === null
    ? ''
    : roundAmount(getDoseRange(version).maxDoseAmount / amountPerSupplyUnit);
}

export function createSavedValues(medicine: SavedMedicine, today: LocalDate): EditorValues {
  const { version, supply } = medicine;
  const { schedule } = version;
  const doseTimes = schedule.doseTimes.map(doseTime => ({
    ...doseTime,
    doseAmount: doseTime.doseAmount ?? '',
  }));
  const blankValues = createBlankValues(medicine, today);
  return {
    ...blankValues,
    ...pick(medicine, DETAIL_FIELDS),
    ...pick(version, 'strength', 'doseUnit'),
    ...getDayValues(schedule.days),
    ...getAmountValues(schedule.amounts),
    ...pick(supply, 'remainingUnits', 'refillLeadDays'),
    unitsPerDose: getSavedUnitsPerDose(medicine),
    doseTimes: doseTimes.length > 0 ? doseTimes : blankValues.doseTimes,
    endDate: schedule.endDate,
    isActive: findPauseOnDate(medicine, today) === null,
    isSupplyTracked: supply !== null,
  };
}
