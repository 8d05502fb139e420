import type { Database } from '../../../platform/DatabaseDriver';

/** Adds the list of imported files. `readings.importId` refers to it. */
export function* migrateImports(database: Database): Generator<number, void> {
  database.execute(`CREATE TABLE reading_imports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt INTEGER NOT NULL
  ) STRICT`);
  // An imported reading as its file had it, for each one that was edited or deleted since.
  database.execute(`CREATE TABLE imported_originals (
    readingId TEXT PRIMARY KEY,
    importId TEXT NOT NULL REFERENCES reading_imports (id) ON DELETE CASCADE,
    kindId TEXT NOT NULL REFERENCES reading_kinds (id) ON DELETE CASCADE,
    measuredAt INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    value1 REAL NOT NULL,
    value2 REAL,
    value3 REAL
  ) STRICT`);
  database.execute(
    'CREATE INDEX imported_originals_by_date ON imported_originals (kindId, localDate)',
  );
  yield 1;
}
