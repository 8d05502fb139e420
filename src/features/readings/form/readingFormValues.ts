import type { CurrentTime } from '../../../shared/time/currentTime';
import type { LocalTime } from '../../../shared/time/localTime';
import { type LocalDateTime, toLocalDateTime } from '../../../shared/time/timeZone';
import { listCategoryFields } from '../categories';
import { formatFieldNumber, type ReadingLocalization } from '../formatReading';
import {
  type Reading,
  READING_CATEGORIES,
  type ReadingCategory,
  type ReadingField,
  type SugarContext,
} from '../reading';
import { findSleepStart } from '../sleep';

const DEFAULT_SLEEP_START_TIME: LocalTime = '23:00';
const DEFAULT_SLEEP_END_TIME: LocalTime = '07:00';

/** The fields that the user types. `sleepMinutes` results from a start and an end. */
export type TypedField = Exclude<ReadingField, 'sleepMinutes'>;

export interface ReadingFormValues extends Record<TypedField, string> {
  category: ReadingCategory;
  sugarContext: SugarContext;
  /** `null` stands for the moment of saving. Sleep uses `sleepEnd` instead. */
  dateTime: LocalDateTime | null;
  sleepStartTime: LocalTime;
  sleepEnd: LocalDateTime;
  note: string;
}

export type LatestReadings = Partial<Record<ReadingCategory, Reading>>;

export function listTypedFields(category: ReadingCategory): TypedField[] {
  return listCategoryFields(category).filter(field => field !== 'sleepMinutes');
}

/** The sugar context and the sleep times start as those of the latest such readings. */
export function createNewFormValues(
  category: ReadingCategory,
  { sugar, sleep }: LatestReadings,
  { nowMs, timeZone }: CurrentTime,
): ReadingFormValues {
  const now = toLocalDateTime(nowMs, timeZone);
  const sleepEndTime = sleep?.localTime ?? DEFAULT_SLEEP_END_TIME;
  return {
    category,
    systolic: '',
    diastolic: '',
    pulse: '',
    sugarMgDl: '',
    spo2: '',
    weightKg: '',
    sugarContext: sugar?.sugarContext ?? 'fasting',
    dateTime: null,
    sleepStartTime: (sleep && findSleepStart(sleep))?.localTime ?? DEFAULT_SLEEP_START_TIME,
    sleepEnd: sleepEndTime < now.localTime ? { ...now, localTime: sleepEndTime } : now,
    note: '',
  };
}

export function createEditFormValues(
  reading: Reading,
  time: CurrentTime,
  localization: ReadingLocalization,
): ReadingFormValues {
  const { category, localDate, localTime } = reading;
  const values = createNewFormValues(category, { [category]: reading }, time);
  for (const field of listTypedFields(category)) {
    const storedValue = reading[field];
    values[field] = storedValue === null ? '' : formatFieldNumber(field, storedValue, localization);
  }
  const dateTime = { localDate, localTime };
  return { ...values, dateTime, sleepEnd: dateTime, note: reading.note };
}

/** The form for a number that was typed under another category, or `null` if there is none. */
export function findUnsavedValues(savedValues: ReadingFormValues): ReadingFormValues | null {
  const values = { ...savedValues, note: '' };
  for (const field of listTypedFields(savedValues.category)) {
    values[field] = '';
  }
  const category = READING_CATEGORIES.find(name =>
    listTypedFields(name).some(field => values[field].trim() !== ''),
  );
  return category ? { ...values, category } : null;
}
