import { v4 as createUuid } from 'uuid';

import {
  createReadingTime,
  EMPTY_READING_VALUES,
  type Reading,
  type ReadingCategory,
} from '../../src/features/readings/reading';
import { toInstant } from '../../src/shared/time/timeZone';

const DEFAULT_VALUES: Record<ReadingCategory, Partial<Reading>> = {
  bp: { systolic: 120, diastolic: 80 },
  sugar: { sugarMgDl: 100, sugarContext: 'fasting' },
  oxygen: { spo2: 97 },
  weight: { weightKg: 78.4 },
  sleep: { sleepMinutes: 450 },
};

export type ReadingOverrides = Partial<Omit<Reading, 'measuredAt'>>;

/** Defaults to a blood pressure of 120/80, on 2027-02-01 at 06:30 in New York. */
export function buildReading({
  category = 'bp',
  localDate = '2027-02-01',
  localTime = '06:30',
  timeZone = 'America/New_York',
  ...overrides
}: ReadingOverrides = {}): Reading {
  return {
    id: createUuid(),
    category,
    ...createReadingTime(toInstant({ localDate, localTime }, timeZone), timeZone),
    ...EMPTY_READING_VALUES,
    sugarContext: null,
    note: '',
    ...DEFAULT_VALUES[category],
    ...overrides,
  };
}
