import keyBy from 'lodash/keyBy';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import { type Reading, READING_CATEGORIES, type ReadingCategory } from '../reading';
import { findLatestReading, findReading, getLastReadingCategory } from '../readingRepository';
import type { LatestReadings } from './readingFormValues';

export interface ReadingEditorData {
  /** `null` for a new reading. */
  original: Reading | null;
  lastCategory: ReadingCategory;
  latestReadings: LatestReadings;
}

export function readEditorData(database: Database, readingId?: string): ReadingEditorData {
  const latestReadings = READING_CATEGORIES.flatMap(
    category => findLatestReading(database, category) ?? [],
  );
  return {
    original: readingId === undefined ? null : findReading(database, readingId),
    lastCategory: getLastReadingCategory(database),
    latestReadings: keyBy(latestReadings, reading => reading.category),
  };
}
