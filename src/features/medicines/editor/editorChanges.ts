import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { WEEKDAYS } from '../../../shared/time/localDate';
import { fromMinuteOfDay, getMinuteOfDay, type LocalTime } from '../../../shared/time/localTime';
import {
  type AmountKind,
  DAYS_PER_STEP_UNIT,
  type DoseTimeInput,
  type EditorChanges,
  type EditorValues,
  hasDoseTimes,
  isBlankInput,
  isStoredNumber,
  type NumberInput,
  type RepeatKind,
} from './editorValues';

export const TIME_PRESETS = {
  once: ['08:00'],
  twice: ['08:00', '20:00'],
  threeTimes: ['08:00', '14:00', '20:00'],
  fourTimes: ['08:00', '12:00', '16:00', '20:00'],
} satisfies Record<string, LocalTime[]>;

export type TimePreset = keyof typeof TIME_PRESETS;

/** Each divides 24, so that every day has the same times. */
export const HOUR_INTERVALS = [3, 4, 6, 8, 12];

const FIRST_DOSE_STEP_MINUTES = 5;
const NOTE_SEPARATOR = '. ';

/** Each of `localTimes` that is in `doseTimes` keeps its id and amount. A new one has no amount. */
function replaceTimes({ doseTimes }: EditorValues, localTimes: LocalTime[]): DoseTimeInput[] {
  return localTimes.map(
    localTime =>
      doseTimes.find(doseTime => doseTime.localTime === localTime) ?? {
        id: null,
        localTime,
        doseAmount: '',
      },
  );
}

/** Keeps the user's own times if their count already matches. */
export function applyTimePreset(values: EditorValues, preset: TimePreset): EditorChanges {
  const presetTimes = TIME_PRESETS[preset];
  return presetTimes.length === values.doseTimes.length
    ? {}
    : { doseTimes: replaceTimes(values, presetTimes), firstDoseTime: null };
}

/** `currentTime` rounded up to 5 minutes, but not into the next day. */
export function getDefaultFirstDoseTime(currentTime: LocalTime): LocalTime {
  const minuteOfDay =
    Math.ceil(getMinuteOfDay(currentTime) / FIRST_DOSE_STEP_MINUTES) * FIRST_DOSE_STEP_MINUTES;
  return fromMinuteOfDay(Math.min(minuteOfDay, MINUTES_PER_DAY - FIRST_DOSE_STEP_MINUTES));
}

/** The times of the 24 hours from `firstDoseTime`, in the order in which they are taken. */
export function listIntervalTimes(intervalHours: number, firstDoseTime: LocalTime): LocalTime[] {
  return range(0, MINUTES_PER_DAY, intervalHours * MINUTES_PER_HOUR).map(offset =>
    fromMinuteOfDay((getMinuteOfDay(firstDoseTime) + offset) % MINUTES_PER_DAY),
  );
}

/** Returns `null` unless the times are evenly spaced by one of `HOUR_INTERVALS`. */
export function findHourInterval({ doseTimes }: EditorValues): number | null {
  const localTimes = doseTimes.map(doseTime => doseTime.localTime);
  const [firstTime] = localTimes;
  const matchesTimes = (intervalHours: number): boolean =>
    firstTime !== undefined && isEqual(listIntervalTimes(intervalHours, firstTime), localTimes);
  return HOUR_INTERVALS.find(matchesTimes) ?? null;
}

export function applyHourInterval(
  values: EditorValues,
  intervalHours: number,
  firstDoseTime: LocalTime,
): EditorChanges {
  const localTimes = listIntervalTimes(intervalHours, firstDoseTime).sort();
  return { doseTimes: replaceTimes(values, localTimes), firstDoseTime };
}

/** An `index` past the end adds a time. A moved time keeps its id and its amount. */
export function setDoseTime(
  values: EditorValues,
  index: number,
  localTime: LocalTime,
): EditorChanges {
  const doseTimes: DoseTimeInput[] = [...values.doseTimes];
  const isFirstDose = doseTimes[index]?.localTime === values.firstDoseTime;
  doseTimes[index] = { id: null, doseAmount: '', ...doseTimes[index], localTime };
  return {
    doseTimes: sortBy(doseTimes, doseTime => doseTime.localTime),
    firstDoseTime: isFirstDose ? localTime : values.firstDoseTime,
  };
}

/** Keeps `steps` unless `repeatKind` is `asNeeded`. Drops `byWeekday`, which has its own days. */
export function selectRepeatKind(values: EditorValues, repeatKind: RepeatKind): EditorChanges {
  if (repeatKind === 'asNeeded') {
    const courseUnit = values.courseUnit === 'doses' ? null : values.courseUnit;
    return { repeatKind, amountKind: 'fixed', firstDoseTime: null, courseUnit };
  }
  return values.amountKind === 'byWeekday' ? { repeatKind, amountKind: 'fixed' } : { repeatKind };
}

/** Whether `amountKind` can be chosen without changing the days that have doses. */
export function allowsAmountKind(values: EditorValues, amountKind: AmountKind): boolean {
  return amountKind === 'byWeekday'
    ? values.repeatKind === 'daily' || values.repeatKind === 'weekdays'
    : amountKind === 'fixed' || hasDoseTimes(values);
}

/** A kind with amounts of its own starts from the dose that was already entered. */
export function selectAmountKind(values: EditorValues, amountKind: AmountKind): EditorChanges {
  const { repeatKind, weekdays, steps } = values;
  const fillAmount = (amount: NumberInput = ''): NumberInput =>
    isBlankInput(amount) ? values.doseAmount : amount;

  switch (amountKind) {
    case 'fixed':
      return { amountKind };
    case 'byTime':
      return {
        amountKind,
        doseTimes: values.doseTimes.map(time => ({
          ...time,
          doseAmount: fillAmount(time.doseAmount),
        })),
      };
    case 'byWeekday': {
      const doseWeekdays = repeatKind === 'weekdays' && weekdays.length > 0 ? weekdays : WEEKDAYS;
      const weekdayAmounts = WEEKDAYS.map((weekday, index) =>
        doseWeekdays.includes(weekday) ? fillAmount(values.weekdayAmounts[index]) : 0,
      );
      return { amountKind, repeatKind: 'daily', weekdayAmounts };
    }
    case 'steps': {
      const startsInWeeks =
        repeatKind === 'weekly' && steps.every(step => isBlankInput(step.duration));
      return {
        amountKind,
        steps: steps.map((step, index) =>
          index === 0 ? { ...step, doseAmount: fillAmount(step.doseAmount) } : step,
        ),
        stepUnit: startsInWeeks ? 'weeks' : values.stepUnit,
      };
    }
  }
}

/**
 * A stored duration keeps its length, so that 1 week becomes 7 days. A typed one keeps its number,
 * and so do all if a stored one is no whole number of `stepUnit`.
 */
export function selectStepUnit(
  values: EditorValues,
  stepUnit: EditorValues['stepUnit'],
): EditorChanges {
  const convertDuration = (duration: number): number =>
    (duration * DAYS_PER_STEP_UNIT[values.stepUnit]) / DAYS_PER_STEP_UNIT[stepUnit];
  const storedDurations = values.steps.map(step => step.duration).filter(isStoredNumber);
  const isConvertible = storedDurations.map(convertDuration).every(Number.isInteger);
  const steps = values.steps.map(({ doseAmount, duration }) => ({
    doseAmount,
    duration:
      isConvertible && isStoredNumber(duration) ? convertDuration(duration) : String(duration),
  }));
  return { stepUnit, steps };
}

/** The steps of a taper usually last equally long, so the new one copies the last duration. */
export function addTaperStep({ steps }: EditorValues): EditorChanges {
  return { steps: [...steps, { doseAmount: '', duration: steps.at(-1)?.duration ?? '' }] };
}

function splitNotes(notes: string): string[] {
  return compact(notes.trim().replace(/\.$/, '').split(NOTE_SEPARATOR));
}

/** Matches a whole sentence, so that "Not with food" does not count as "With food". */
export function hasNoteSentence(notes: string, sentence: string): boolean {
  return splitNotes(notes).includes(sentence);
}

/** Removes `sentence` from `notes`, or else adds it in place of `oppositeSentence`. */
export function toggleNoteSentence(
  notes: string,
  sentence: string,
  oppositeSentence?: string,
): string {
  const otherSentences = splitNotes(notes).filter(other => other !== sentence);
  const sentences = hasNoteSentence(notes, sentence)
    ? otherSentences
    : [...otherSentences.filter(other => other !== oppositeSentence), sentence];
  return sentences.join(NOTE_SEPARATOR);
}
