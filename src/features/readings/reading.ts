import { type LocalDateTime, toLocalDateTime } from '../../shared/time/timeZone';

export const VALUE_COLUMNS = ['value1', 'value2', 'value3'] as const;
export const READING_CONTEXTS = ['fasting', 'before_meal', 'after_meal', 'random'] as const;
export const MAX_NOTE_LENGTH = 200;

export type ValueColumn = (typeof VALUE_COLUMNS)[number];
export type ReadingContext = (typeof READING_CONTEXTS)[number];

/** Unrounded, in the stored units. The kind's fields name the columns; the rest are `null`. */
export type ReadingValues = Record<ValueColumn, number | null>;

export const EMPTY_READING_VALUES: ReadingValues = { value1: null, value2: null, value3: null };

/** The local date and time are those of `measuredAt` in `timeZone`, and do not follow travel. */
export interface ReadingTime extends LocalDateTime {
  /** For sleep, its end. */
  measuredAt: number;
  timeZone: string;
}

export interface Reading extends ReadingValues, ReadingTime {
  id: string;
  kindId: string;
  /** One of the kind's `contexts`, or `null` if it has none. */
  context: ReadingContext | null;
  note: string;
  /** `null` for a reading that was entered in the editor. */
  importId: string | null;
}

/** A reading with the figures that depend on other readings of its kind. */
export interface ListedReading extends Reading {
  /** For sleep, the minutes of all sleep that ended on `localDate`. Otherwise `null`. */
  dayTotal: number | null;
  /** For weight, `value1` of the preceding reading, if there is one. Otherwise `null`. */
  previousValue: number | null;
}

/** The input of `saveReading`. An `id` of `null` creates a reading. */
export type ReadingDraft = Omit<Reading, 'id'> & { id: string | null };

export function createReadingTime(measuredAt: number, timeZone: string): ReadingTime {
  return { measuredAt, timeZone, ...toLocalDateTime(measuredAt, timeZone) };
}
