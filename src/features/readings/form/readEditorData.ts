import keyBy from 'lodash/keyBy';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../../shared/time/localDate';
import { listReadingKinds } from '../kinds/kindRepository';
import type { ReadingKind } from '../kinds/readingKind';
import type { Reading } from '../reading';
import { findLatestReading, findReading, getLastReadingKindId } from '../readingRepository';
import { findLatestMainSleep } from '../sleep';

export interface ReadingEditorData {
  /** `null` for a new reading. */
  original: Reading | null;
  kinds: ReadingKind[];
  lastKindId: string;
  /** By `kindId`, for each enabled kind that has a reading. */
  latestReadings: Record<string, Reading>;
  latestMainSleep: Reading | null;
}

export function readEditorData(
  database: Database,
  today: LocalDate,
  readingId?: string,
): ReadingEditorData {
  const kinds = listReadingKinds(database);
  const latestReadings = kinds
    .filter(kind => kind.isEnabled)
    .flatMap(kind => findLatestReading(database, kind.id, today) ?? []);
  return {
    original: readingId === undefined ? null : findReading(database, readingId),
    kinds,
    lastKindId: getLastReadingKindId(database),
    latestReadings: keyBy(latestReadings, reading => reading.kindId),
    latestMainSleep: findLatestMainSleep(database),
  };
}
