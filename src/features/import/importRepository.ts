import type { UseQueryResult } from '@tanstack/react-query';

import { insertRow, insertRows } from '../../shared/database/rows';
import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { type LocalDateTime, toLocalDateTime } from '../../shared/time/timeZone';
import type { Reading } from '../readings/reading';

interface ImportRow {
  id: string;
  fileName: string;
  importedAt: number;
}

export interface PastImport extends ImportRow, LocalDateTime {
  /** Of those that the user has not deleted since. */
  readingCount: number;
}

interface PastImportList {
  pastImports: PastImport[];
  hasMore: boolean;
}

export const INITIAL_IMPORT_COUNT = 5;

/** Readings wait in a temporary table, so that one statement can add them all. */
export function createStagingTable(database: Database): void {
  dropStagingTable(database);
  database.execute('CREATE TEMP TABLE staged_readings AS SELECT * FROM readings LIMIT 0');
}

export function dropStagingTable(database: Database): void {
  database.execute('DROP TABLE IF EXISTS temp.staged_readings');
}

export function stageReadings(database: Database, readings: Reading[]): void {
  insertRows(database, 'staged_readings', readings);
}

/** Does nothing if `row.id` is already stored. */
export function insertStagedImport(database: Database, row: ImportRow): void {
  if (database.execute('SELECT 1 FROM reading_imports WHERE id = ?', [row.id]).length === 0) {
    insertRow(database, 'reading_imports', row);
    database.execute('INSERT INTO readings SELECT * FROM staged_readings');
  }
}

/**
 * Call before an edit or a deletion, so that a later import of the file still recognizes the
 * reading's row. Does nothing for a reading that was typed, or whose original is already stored.
 */
export function insertImportedOriginal(database: Database, readingId: string): void {
  database.execute(
    `INSERT OR IGNORE INTO imported_originals
     SELECT id, importId, kindId, measuredAt, localDate, localTime, value1, value2, value3
     FROM readings WHERE id = ? AND importId IN (SELECT id FROM reading_imports)`,
    [readingId],
  );
}

/** Also deletes the import's `imported_originals`, so that all its rows are new again. */
export function deleteImport(database: Database, importId: string): void {
  database.execute('DELETE FROM readings WHERE importId = ?', [importId]);
  database.execute('DELETE FROM reading_imports WHERE id = ?', [importId]);
}

/** The newest `maxCount` imports, newest first. */
export function readPastImports(
  database: Database,
  { timeZone }: CurrentTime,
  maxCount = INITIAL_IMPORT_COUNT,
): PastImportList {
  const rows = database.execute<ImportRow & Pick<PastImport, 'readingCount'>>(
    `SELECT *, (SELECT count(*) FROM readings WHERE importId = reading_imports.id) AS readingCount
     FROM reading_imports
     WHERE id IN (SELECT id FROM reading_imports ORDER BY importedAt DESC, rowid DESC LIMIT ?)
     ORDER BY importedAt DESC, rowid DESC`,
    [maxCount + 1],
  );
  return {
    pastImports: rows
      .slice(0, maxCount)
      .map(row => ({ ...row, ...toLocalDateTime(row.importedAt, timeZone) })),
    hasMore: rows.length > maxCount,
  };
}

export function usePastImports(maxCount: number): UseQueryResult<PastImportList> {
  return useDatabaseQuery(['readings', 'pastImports', maxCount], (database, time) =>
    readPastImports(database, time, maxCount),
  );
}
