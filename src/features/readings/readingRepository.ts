import { insertRow, selectRow, SINGLE_ROW_ID, updateRow } from '../../shared/database/rows';
import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { addDays, type DateRange, type LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import type { ListedReading, Reading } from './reading';

/** Selects `ListedReading` rows. A `WHERE` clause follows it. */
export const SELECT_LISTED_READINGS_SQL = `
  SELECT *,
    CASE kindId WHEN 'sleep' THEN (
      SELECT sum(other.value1) FROM readings AS other
      WHERE other.kindId = reading.kindId AND other.localDate = reading.localDate
    ) END AS dayTotal,
    CASE kindId WHEN 'weight' THEN (
      SELECT other.value1 FROM readings AS other
      WHERE other.kindId = reading.kindId
        AND (other.localDate, other.measuredAt, other.id)
          < (reading.localDate, reading.measuredAt, reading.id)
      ORDER BY other.localDate DESC, other.measuredAt DESC, other.id DESC LIMIT 1
    ) END AS previousValue
  FROM readings AS reading`;

export const NEWEST_FIRST_SQL = 'ORDER BY localDate DESC, measuredAt DESC, id DESC';

/** The local dates of one instant differ by at most this, between UTC+14 and UTC−12. */
const MAX_ZONE_DAY_DIFFERENCE = 2;

export function insertReading(database: Database, reading: Reading): void {
  insertRow(database, 'readings', reading);
}

export function updateReading(database: Database, reading: Reading): void {
  updateRow(database, 'readings', reading);
}

export function deleteReadingRow(database: Database, readingId: string): void {
  database.execute('DELETE FROM readings WHERE id = ?', [readingId]);
}

export function findReading(database: Database, readingId: string): Reading | null {
  return database.execute<Reading>('SELECT * FROM readings WHERE id = ?', [readingId])[0] ?? null;
}

/** A reading with a later `localDate` was saved while the clock was set into the future. */
export function getMaxReadingDate(today: LocalDate): LocalDate {
  return addDays(today, MAX_ZONE_DAY_DIFFERENCE);
}

/** Ignores the readings after `getMaxReadingDate(today)`. */
export function findLatestReading(
  database: Database,
  kindId: string,
  today: LocalDate,
): ListedReading | null {
  const [reading] = database.execute<ListedReading>(
    `${SELECT_LISTED_READINGS_SQL} WHERE kindId = ? AND localDate <= ? ${NEWEST_FIRST_SQL} LIMIT 1`,
    [kindId, getMaxReadingDate(today)],
  );
  return reading ?? null;
}

export function useLatestReading(kindId: string): ListedReading | null {
  const today = useToday();
  return useDatabaseValue(['readings', 'latest', kindId, today], database =>
    findLatestReading(database, kindId, today),
  );
}

export function hasReadingOfKind(database: Database, kindId: string): boolean {
  return database.execute('SELECT 1 FROM readings WHERE kindId = ? LIMIT 1', [kindId]).length > 0;
}

export function useHasReadingOfKind(kindId: string): boolean {
  return useDatabaseValue(['readings', 'exists', kindId], database =>
    hasReadingOfKind(database, kindId),
  );
}

/** Returns the readings of every kind in chronological order. */
export function listReadings(database: Database, range: DateRange): ListedReading[] {
  return database.execute<ListedReading>(
    `${SELECT_LISTED_READINGS_SQL} WHERE localDate BETWEEN ? AND ? ORDER BY localDate, measuredAt`,
    [range.startDate, range.endDate],
  );
}

export function getLastReadingKindId(database: Database): string {
  const sql = 'SELECT lastReadingKindId AS kindId FROM settings';
  return selectRow<Pick<Reading, 'kindId'>>(database, sql).kindId;
}

export function setLastReadingKindId(database: Database, kindId: string): void {
  updateRow(database, 'settings', { id: SINGLE_ROW_ID, lastReadingKindId: kindId });
}
