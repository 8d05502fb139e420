import type { Database } from '../../../platform/DatabaseDriver';

/** Adds the list of imported files. `readings.importId` refers to it. */
export function* migrateImports(database: Database): Generator<number, void> {
  database.execute(`CREATE TABLE reading_imports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt INTEGER NOT NULL
  ) STRICT`);
  yield 1;
}
