import sortBy from 'lodash/sortBy';

import { getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import type { DoseUnit } from '../dose';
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
    doseTimes: presetTimes.map(
      localTime =>
        doseTimes.find(doseTime => doseTime.localTime === localTime) ?? {
          id: null,
          localTime,
          doseAmount: '',
        },
    ),
  };
}

/** An `index` past the end adds a time. A moved time keeps its id and its amount. */
export function setDoseTime(
  values: EditorValues,
  index: number,
  localTime: LocalTime,
): EditorChanges {
  const doseTimes: DoseTimeInput[] = [...values.doseTimes];
  doseTimes[index] = { id: null, doseAmount: '', ...doseTimes[index], localTime };
  return { doseTimes: sortBy(doseTimes, doseTime => doseTime.localTime) };
}

function fillBlankAmount(amount: NumberInput, values: EditorValues): NumberInput {
  return amount === '' ? values.doseAmount : amount;
}

export function setHasTimeAmounts(values: EditorValues, hasTimeAmounts: boolean): EditorChanges {
  const doseTimes = values.doseTimes.map(doseTime => ({
    ...doseTime,
    doseAmount: fillBlankAmount(doseTime.doseAmount, values),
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

/** The start date to display. A cycle or a taper that replaces another schedule begins today. */
export function getStartDate(
  { startDate, repeatKind }: EditorValues,
  saved: SavedMedicine | null,
  today: LocalDate,
): LocalDate {
  if (startDate !== null || saved === null) {
    return startDate ?? today;
  }
  const { schedule } = saved.version;
  const newStartDate = getLaterDate(schedule.startDate, today);
  if (repeatKind === 'taper') {
    return schedule.stepsStart?.localDate ?? newStartDate;
  }
  if (repeatKind === 'cycle') {
    return (schedule.days.kind === 'cycle' ? schedule.anchorDate : null) ?? newStartDate;
  }
  return schedule.startDate;
}

export function selectRepeatKind(values: EditorValues, repeatKind: RepeatKind): EditorChanges {
  return { repeatKind, ...prefillAmounts(values, repeatKind) };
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
