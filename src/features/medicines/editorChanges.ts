import sortBy from 'lodash/sortBy';

import type { LocalTime } from '../../shared/time/localTime';
import type { DoseTimeInput, EditorValues, NumberInput, RepeatKind } from './editorValues';

export const TIME_PRESETS = {
  once: ['08:00'],
  twice: ['08:00', '20:00'],
  threeTimes: ['08:00', '14:00', '20:00'],
  fourTimes: ['08:00', '12:00', '16:00', '20:00'],
} satisfies Record<string, LocalTime[]>;

export type TimePreset = keyof typeof TIME_PRESETS;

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

export function enableTimeAmounts(values: EditorValues): EditorChanges {
  const doseTimes = values.doseTimes.map(({ localTime, doseAmount }) => ({
    localTime,
    doseAmount: fillBlankAmount(doseAmount, values),
  }));
  return { hasTimeAmounts: true, doseTimes };
}

/** A kind with amounts of its own starts from the dose that was already entered. */
export function selectRepeatKind(values: EditorValues, repeatKind: RepeatKind): EditorChanges {
  if (repeatKind === 'weekdayAmounts') {
    const weekdayAmounts = values.weekdayAmounts.map(amount => fillBlankAmount(amount, values));
    return { repeatKind, weekdayAmounts };
  }
  if (repeatKind === 'taper') {
    const steps = values.steps.map((step, index) =>
      index === 0 ? { ...step, doseAmount: fillBlankAmount(step.doseAmount, values) } : step,
    );
    return { repeatKind, steps };
  }
  return { repeatKind };
}

/** The steps of a taper usually last equally long, so the new one copies the last day count. */
export function addTaperStep({ steps }: EditorValues): EditorChanges {
  const dayCount = steps[steps.length - 1]?.dayCount ?? '';
  return { steps: [...steps, { doseAmount: '', dayCount }] };
}
