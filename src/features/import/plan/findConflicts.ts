import memoize from 'lodash/memoize';

import {
  forEachInBatches,
  type ProgressListener,
  scaleProgress,
} from '../../../shared/async/progress';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { MINUTE_MS, MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import { getMinuteOfDay, type LocalTime } from '../../../shared/time/localTime';
import { getKind, listFields, type ReadingKind } from '../../readings/kinds/readingKind';
import {
  convertToDisplayValue,
  type ReadingUnit,
  roundToDisplayValue,
} from '../../readings/kinds/readingUnits';
import { type Reading, type ReadingValues, VALUE_COLUMNS } from '../../readings/reading';
import { hasSleepOverlap, type SleepPeriod } from '../../readings/sleep';
import type { FileReading } from './importPlan';

type Conflict = 'duplicate' | 'deleted' | 'sleepOverlap';
/** A reading, or the original of an imported one, which has the same `id`. */
interface StoredReading extends ReadingValues, Pick<Reading, 'id' | 'measuredAt' | 'localTime'> {
  status: 'current' | 'edited' | 'deleted';
}

/** The readings of one kind on one date. An oximeter can have one for each second. */
interface Day {
  readings: StoredReading[];
  /** Each reading is listed under its epoch minute and under its local time. */
  readingsByMinute: Map<number | LocalTime, StoredReading[]>;
  /** What a sleep must not overlap: the current readings, and the sleeps that the file adds. */
  sleeps: SleepPeriod[];
}

/** A date, then those before and after it, on which the same instant can lie in another zone. */
type NearbyDays = [Day, Day, Day];

/** How far from its default time a reading marked "morning" or "evening" can have been taken. */
const DAY_PART_TOLERANCE_MINUTES = 4 * MINUTES_PER_HOUR;

function getEpochMinute({ measuredAt }: StoredReading | FileReading): number {
  return Math.floor(measuredAt / MINUTE_MS);
}

function readDay(database: Database, kindId: string, date: LocalDate): Day {
  const readings = database.execute<StoredReading>(
    `SELECT id, measuredAt, localTime, value1, value2, value3, 'current' AS status
     FROM readings WHERE kindId = ? AND localDate = ?
     UNION ALL
     SELECT readingId, measuredAt, localTime, value1, value2, value3,
       iif(EXISTS (SELECT 1 FROM readings WHERE id = readingId), 'edited', 'deleted')
     FROM imported_originals WHERE kindId = ? AND localDate = ?`,
    [kindId, date, kindId, date],
  );
  const readingsByMinute: Day['readingsByMinute'] = new Map();
  for (const reading of readings) {
    for (const minute of [getEpochMinute(reading), reading.localTime]) {
      readingsByMinute.set(minute, (readingsByMinute.get(minute) ?? []).concat(reading));
    }
  }
  const sleeps = kindId === 'sleep' ? readings.filter(({ status }) => status === 'current') : [];
  return { readings, readingsByMinute, sleeps };
}

/** The result reads each day once, and only the days that it is asked for. */
function createDayReader(database: Database, kindId: string): (date: LocalDate) => NearbyDays {
  const getDay = memoize((date: LocalDate) => readDay(database, kindId, date));
  return memoize((date): NearbyDays => [
    getDay(date),
    getDay(addDays(date, -1)),
    getDay(addDays(date, 1)),
  ]);
}

/** After travel, a file without zones keeps its wall clock, and one with epoch times its instants. */
function listAtSameMinute(reading: FileReading, days: NearbyDays): StoredReading[] {
  return [
    ...(days[0].readingsByMinute.get(reading.localTime) ?? []),
    ...days.flatMap(day => day.readingsByMinute.get(getEpochMinute(reading)) ?? []),
  ];
}

/** For a row without a time, these are the readings of its day, or of its part of the day. */
function listAtSameTime(reading: FileReading, days: NearbyDays): StoredReading[] {
  const { defaultTimeName, localTime } = reading;
  if (defaultTimeName === undefined) {
    return listAtSameMinute(reading, days);
  }
  return days[0].readings.filter(
    stored =>
      defaultTimeName === 'noTime' ||
      defaultTimeName === 'sleepEnd' ||
      Math.abs(getMinuteOfDay(stored.localTime) - getMinuteOfDay(localTime)) <
        DAY_PART_TOLERANCE_MINUTES,
  );
}

function isRoundedFrom(value: number, exactValue: number, unit: ReadingUnit): boolean {
  return convertToDisplayValue(value, unit) === roundToDisplayValue(exactValue, unit);
}

/** Ignores a pulse that either reading lacks, and the rounding or conversion of an export. */
function hasEquivalentValues(
  reading: FileReading,
  stored: StoredReading,
  kind: ReadingKind,
): boolean {
  return listFields(kind).every(({ column, supportedUnits }) => {
    const [value, storedValue] = [reading[column], stored[column]];
    return (
      value === null ||
      storedValue === null ||
      value === storedValue ||
      supportedUnits.some(
        unit => isRoundedFrom(value, storedValue, unit) || isRoundedFrom(storedValue, value, unit),
      )
    );
  });
}

/**
 * Finds the readings that the database has, or had until the user deleted them. Each stored one
 * accounts for at most one row, so equal rows of a file are all kept. No two sleeps may overlap.
 */
export async function findConflicts(
  database: Database,
  readings: FileReading[],
  kinds: ReadingKind[],
  onProgress: ProgressListener,
): Promise<Map<FileReading, Conflict>> {
  const conflicts = new Map<FileReading, Conflict>();
  const matchedIds = new Set<string>();
  const getDayReader = memoize((kindId: string) => createDayReader(database, kindId));
  const getDays = ({ kindId, localDate }: FileReading): NearbyDays =>
    getDayReader(kindId)(localDate);

  function markDuplicate(
    reading: FileReading,
    candidates: StoredReading[],
    isMatch: (stored: StoredReading) => boolean,
  ): void {
    const match = candidates.find(stored => !matchedIds.has(stored.id) && isMatch(stored));
    if (match) {
      matchedIds.add(match.id);
      conflicts.set(reading, match.status === 'deleted' ? 'deleted' : 'duplicate');
    }
  }

  function markOverlap(sleep: FileReading, days: NearbyDays): void {
    if (days.some(day => day.sleeps.some(other => hasSleepOverlap(sleep, other)))) {
      conflicts.set(sleep, 'sleepOverlap');
    } else {
      days[0].sleeps.push(sleep);
    }
  }

  // Equal `VALUE_COLUMNS` match first, so that a similar new reading cannot claim that stored one.
  await forEachInBatches(readings, scaleProgress(onProgress, 0, 0.5), reading =>
    markDuplicate(reading, listAtSameMinute(reading, getDays(reading)), stored =>
      VALUE_COLUMNS.every(column => reading[column] === stored[column]),
    ),
  );
  const otherReadings = readings.filter(reading => !conflicts.has(reading));
  await forEachInBatches(otherReadings, scaleProgress(onProgress, 0.5, 1), reading => {
    const days = getDays(reading);
    markDuplicate(reading, listAtSameTime(reading, days), stored =>
      hasEquivalentValues(reading, stored, getKind(kinds, reading.kindId)),
    );
    if (reading.kindId === 'sleep' && !conflicts.has(reading)) {
      markOverlap(reading, days);
    }
  });
  return conflicts;
}
