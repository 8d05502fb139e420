import { insertRow, selectRow, SINGLE_ROW_ID, updateRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { DateRange } from '../../shared/time/localDate';
import type { Reading, ReadingCategory } from './reading';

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

export function findLatestReading(database: Database, category: ReadingCategory): Reading | null {
  const [reading] = database.execute<Reading>(
    'SELECT * FROM readings WHERE category = ? ORDER BY localDate DESC, measuredAt DESC LIMIT 1',
    [category],
  );
  return reading ?? null;
}

/** Returns the readings of every category in chronological order. */
export function listReadings(database: Database, range: DateRange): Reading[] {
  return database.execute<Reading>(
    'SELECT * FROM readings WHERE localDate BETWEEN ? AND ? ORDER BY localDate, measuredAt',
    [range.startDate, range.endDate],
  );
}

export function getLastReadingCategory(database: Database): ReadingCategory {
  const sql = 'SELECT lastReadingCategory AS category FROM settings';
  return selectRow<Pick<Reading, 'category'>>(database, sql).category;
}

export function setLastReadingCategory(database: Database, category: ReadingCategory): void {
  updateRow(database, 'settings', { id: SINGLE_ROW_ID, lastReadingCategory: category });
}
