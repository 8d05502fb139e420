import { type LocalDateTime, toLocalDateTime } from '../../shared/time/timeZone';

export const READING_CATEGORIES = ['bp', 'sugar', 'oxygen', 'weight', 'sleep'] as const;
export const SUGAR_CONTEXTS = ['fasting', 'before_meal', 'after_meal', 'random'] as const;
export const MAX_NOTE_LENGTH = 200;

export const EMPTY_READING_VALUES = {
  systolic: null,
  diastolic: null,
  pulse: null,
  sugarMgDl: null,
  spo2: null,
  weightKg: null,
  sleepMinutes: null,
};

export type ReadingCategory = (typeof READING_CATEGORIES)[number];
export type SugarContext = (typeof SUGAR_CONTEXTS)[number];
export type ReadingField = keyof typeof EMPTY_READING_VALUES;

export const READING_FIELDS = Object.keys(EMPTY_READING_VALUES) as ReadingField[];

/** Unrounded, in the stored units. The fields of other categories are `null`. */
export type ReadingValues = Record<ReadingField, number | null>;

/** The local date and time are those of `measuredAt` in `timeZone`, and do not follow travel. */
export interface ReadingTime extends LocalDateTime {
  /** For sleep, its end. */
  measuredAt: number;
  timeZone: string;
}

export interface Reading extends ReadingValues, ReadingTime {
  id: string;
  category: ReadingCategory;
  /** `null` unless `category` is `sugar`. */
  sugarContext: SugarContext | null;
  note: string;
}

/** The input of `saveReading`. An `id` of `null` creates a reading. */
export type ReadingDraft = Omit<Reading, 'id'> & { id: string | null };

export function createReadingTime(measuredAt: number, timeZone: string): ReadingTime {
  return { measuredAt, timeZone, ...toLocalDateTime(measuredAt, timeZone) };
}
