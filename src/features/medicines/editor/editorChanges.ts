import sortBy from 'lodash/sortBy';

import { getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import type { DoseUnit } from '../medicine';
import type { Schedule } from '../schedule/schedule';
import {
  type DoseTimeInput,
  type EditorValues,
  hasVaryingAmounts,
  type NumberInput,
  type RepeatKind,
  type SavedMedicine,
} from './editorValues';

export const TIME_PRESETS = {
  once: ['08:00'],
  twice: ['08:00', '20:00'],
  threeTimes: ['08:00', '14:00', '20:00'],
  fourTimes: ['08:00', '12:00', '16:00', '20:00'],
} satisfies Record<string, LocalTime[]>;

export type TimePreset = keyof typeof TIME_PRESETS;

/** The dose units in which a supply is usually counted too. */
const COUNTABLE_UNITS: DoseUnit[] = ['ml', 'pill', 'drop', 'puff', 'unit'];

type EditorChanges = Partial<EditorValues>;

/** Keeps the user's own times if their count already matches, and guesses no amount. */
export function applyTimePreset({ doseTimes }: EditorValues, preset: TimePreset): EditorChanges {
  const presetTimes = TIME_PRESETS[preset];
  if (presetTimes.length === doseTimes.length) {
    return {};
  }
  return {
    doseTimes: presetTimes.map(localTime => ({
      localTime,
      doseAmount: doseTimes.find(doseTime => doseTime.localTime === localTime)?.doseAmount ?? '',
    })),
  };
}

/** An `index` past the end adds a time. A moved time keeps its amount. */
export function setDoseTime(
  values: EditorValues,
  index: number,
  localTime: LocalTime,
): EditorChanges {
  const doseTimes: DoseTimeInput[] = [...values.doseTimes];
  doseTimes[index] = { localTime, doseAmount: doseTimes[index]?.doseAmount ?? '' };
  return { doseTimes: sortBy(doseTimes, doseTime => doseTime.localTime) };
}

function fillBlankAmount(amount: NumberInput, values: EditorValues): NumberInput {
  return amount === '' ? values.doseAmount : amount;
}

export function setHasTimeAmounts(values: EditorValues, hasTimeAmounts: boolean): EditorChanges {
  const doseTimes = values.doseTimes.map(({ localTime, doseAmount }) => ({
    localTime,
    doseAmount: fillBlankAmount(doseAmount, values),
  }));
  return { hasTimeAmounts, doseTimes };
}

/** A kind with amounts of its own starts from the dose that was already entered. */
function prefillAmounts(values: EditorValues, repeatKind: RepeatKind): EditorChanges {
  if (repeatKind === 'weekdayAmounts') {
    return { weekdayAmounts: values.weekdayAmounts.map(amount => fillBlankAmount(amount, values)) };
  }
  if (repeatKind === 'taper') {
    const steps = values.steps.map((step, index) =>
      index === 0 ? { ...step, doseAmount: fillBlankAmount(step.doseAmount, values) } : step,
    );
    return { steps };
  }
  return {};
}

/**
 * A cycle or a taper that replaces another schedule begins today. Counted from the old start date,
 * it would skip its first days or already be over.
 */
function getDefaultStartDate(
  { startDate, repeat }: Schedule,
  repeatKind: RepeatKind,
  today: LocalDate,
): LocalDate {
  const countsDays = repeatKind === 'cycle' || repeatKind === 'taper';
  return countsDays && repeatKind !== repeat.kind ? getLaterDate(startDate, today) : startDate;
}

/** Keeps a start date that the user has picked. */
export function selectRepeatKind(
  values: EditorValues,
  repeatKind: RepeatKind,
  saved: SavedMedicine | null,
  today: LocalDate,
): EditorChanges {
  const changes = { repeatKind, ...prefillAmounts(values, repeatKind) };
  const hasDefaultStartDate =
    saved !== null &&
    values.startDate === getDefaultStartDate(saved.schedule, values.repeatKind, today);
  return hasDefaultStartDate
    ? { ...changes, startDate: getDefaultStartDate(saved.schedule, repeatKind, today) }
    : changes;
}

/** The steps of a taper usually last equally long, so the new one copies the last day count. */
export function addTaperStep({ steps }: EditorValues): EditorChanges {
  const dayCount = steps[steps.length - 1]?.dayCount ?? '';
  return { steps: [...steps, { doseAmount: '', dayCount }] };
}

function suggestUnitsPerDose(values: EditorValues): NumberInput {
  if (hasVaryingAmounts(values)) {
    return '';
  }
  return COUNTABLE_UNITS.includes(values.doseUnit) ? values.doseAmount : 1;
}

export function setIsSupplyTracked(values: EditorValues, isSupplyTracked: boolean): EditorChanges {
  const unitsPerDose =
    values.unitsPerDose === '' ? suggestUnitsPerDose(values) : values.unitsPerDose;
  return { isSupplyTracked, unitsPerDose };
}
