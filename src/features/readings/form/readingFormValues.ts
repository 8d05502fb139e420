import type { Localization } from '../../../shared/i18n/localization';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { MINUTE_MS } from '../../../shared/time/durations';
import { addDays } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import { type LocalDateTime, toInstant, toLocalDateTime } from '../../../shared/time/timeZone';
import { formatFieldNumber } from '../formatReading';
import { listFields, type ReadingKind } from '../kinds/readingKind';
import {
  createReadingTime,
  type Reading,
  type ReadingContext,
  VALUE_COLUMNS,
  type ValueColumn,
} from '../reading';
import { countSleepMinutes, findSleepStart } from '../sleep';
import type { ReadingEditorData } from './readEditorData';

const DEFAULT_SLEEP_START_TIME: LocalTime = '23:00';
const DEFAULT_SLEEP_END_TIME: LocalTime = '07:00';
const EMPTY_TEXTS = { value1: '', value2: '', value3: '' };

/** The form of one reading. Sleep has no texts: its value results from a start and an end. */
export interface ReadingFormValues extends Record<ValueColumn, string> {
  context: ReadingContext | null;
  /** For sleep, its end. `null` stands for the moment of saving. */
  dateTime: LocalDateTime | null;
  sleepStartTime: LocalTime;
  note: string;
}

/** The end of the latest sleep from `startTime` to `endTime` of which at least half has passed. */
function getDefaultSleepEnd(
  startTime: LocalTime,
  endTime: LocalTime,
  { nowMs, timeZone, today }: CurrentTime,
): LocalDateTime {
  const end = { localDate: today, localTime: endTime };
  const endMs = toInstant(end, timeZone);
  if (endMs <= nowMs) {
    return end;
  }
  const durationMs = countSleepMinutes(startTime, createReadingTime(endMs, timeZone)) * MINUTE_MS;
  return endMs - nowMs <= durationMs / 2
    ? toLocalDateTime(nowMs, timeZone)
    : { ...end, localDate: addDays(today, -1) };
}

/** The context starts as that of the latest reading, and sleep with the times of the last night. */
export function createNewFormValues(
  kind: ReadingKind,
  {
    latestReadings,
    latestMainSleep,
  }: Pick<ReadingEditorData, 'latestReadings' | 'latestMainSleep'>,
  time: CurrentTime,
): ReadingFormValues {
  const sleepStart = latestMainSleep && findSleepStart(latestMainSleep);
  const sleepStartTime = sleepStart?.localTime ?? DEFAULT_SLEEP_START_TIME;
  const sleepEndTime = latestMainSleep?.localTime ?? DEFAULT_SLEEP_END_TIME;
  return {
    ...EMPTY_TEXTS,
    context: latestReadings[kind.id]?.context ?? kind.contexts[0] ?? null,
    dateTime: kind.type === 'sleep' ? getDefaultSleepEnd(sleepStartTime, sleepEndTime, time) : null,
    sleepStartTime,
    note: '',
  };
}

export function createEditFormValues(
  kind: ReadingKind,
  reading: Reading,
  localization: Localization,
): ReadingFormValues {
  const { context, localDate, localTime, note } = reading;
  const values: ReadingFormValues = {
    ...EMPTY_TEXTS,
    context,
    dateTime: { localDate, localTime },
    sleepStartTime: findSleepStart(reading)?.localTime ?? DEFAULT_SLEEP_START_TIME,
    note,
  };
  for (const field of listFields(kind)) {
    const storedValue = reading[field.column];
    if (storedValue !== null) {
      values[field.column] = formatFieldNumber(field, storedValue, localization);
    }
  }
  return values;
}

/** For a new reading's form that the user has changed: whether discarding it would lose anything. */
export function hasUnsavedInput(kind: ReadingKind, changedValues: ReadingFormValues): boolean {
  const texts = [...VALUE_COLUMNS.map(column => changedValues[column]), changedValues.note];
  return kind.type === 'sleep' || texts.some(text => text.trim() !== '');
}
