import { v4 as createUuid } from 'uuid';

import {
  createReadingKind,
  type ReadingKindRow,
  type TargetRange,
} from '../../src/features/readings/kinds/createReadingKind';
import type { ReadingKind, ReadingKindType } from '../../src/features/readings/kinds/readingKind';
import {
  createReadingTime,
  EMPTY_READING_VALUES,
  type Reading,
} from '../../src/features/readings/reading';
import { type ReadingReminder } from '../../src/features/readings/reminders/reminderRepository';
import { STORED_UNITS, type UnitSettings } from '../../src/features/settings/units';
import { WEEKDAYS } from '../../src/shared/time/localDate';
import { toInstant } from '../../src/shared/time/timeZone';

const DEFAULT_VALUES: Record<string, Partial<Reading>> = {
  bp: { value1: 120, value2: 80 },
  sugar: { value1: 100, context: 'fasting' },
  oxygen: { value1: 97 },
  weight: { value1: 78.4 },
  sleep: { value1: 450 },
};

export type ReadingOverrides = Partial<Omit<Reading, 'measuredAt'>>;

/** Defaults to a blood pressure of 120/80, on 2027-02-01 at 06:30 in New York. */
export function buildReading({
  kindId = 'bp',
  localDate = '2027-02-01',
  localTime = '06:30',
  timeZone = 'America/New_York',
  ...overrides
}: ReadingOverrides = {}): Reading {
  return {
    id: createUuid(),
    kindId,
    ...createReadingTime(toInstant({ localDate, localTime }, timeZone), timeZone),
    ...EMPTY_READING_VALUES,
    context: null,
    note: '',
    importId: null,
    ...DEFAULT_VALUES[kindId],
    ...overrides,
  };
}

interface KindOverrides extends Partial<UnitSettings & Pick<ReadingKindRow, 'name' | 'unit'>> {
  targetRanges?: TargetRange[];
}

/** Defaults to the stored units and the default thresholds. */
export function buildReadingKind(
  type: ReadingKindType,
  { name = '', unit = '', targetRanges, ...units }: KindOverrides = {},
): ReadingKind {
  const row = { id: type, type, name, unit, isEnabled: 1 };
  return createReadingKind(row, { ...STORED_UNITS, ...units }, targetRanges);
}

/** Defaults to blood pressure, daily at 08:00. */
export function buildReadingReminder(overrides: Partial<ReadingReminder> = {}): ReadingReminder {
  return {
    id: createUuid(),
    kindId: 'bp',
    times: ['08:00'],
    weekdays: [...WEEKDAYS],
    endDate: null,
    ...overrides,
  };
}
