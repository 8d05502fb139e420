import type { Database, DatabaseDriver } from '../platform/DatabaseDriver';
import { INITIAL_SCHEMA } from './migrations/initialSchema';
import { selectRow } from './rows';
import { runInTransaction } from './runInTransaction';

/** The migration at index N upgrades `PRAGMA user_version` from N to N + 1. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

function migrateDatabase(database: Database): void {
  const { user_version: schemaVersion } = selectRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion);
  }
  MIGRATIONS.slice(schemaVersion).forEach((statements, index) => {
    runInTransaction(database, () => {
      statements.forEach(statement => database.execute(statement));
      database.execute(`PRAGMA user_version = ${schemaVersion + index + 1}`);
    });
  });
}

export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  const database = await driver.open();
  database.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, so that deleted health data cannot be recovered from the file.
  database.execute('PRAGMA secure_delete = ON');
  // Keeps temporary tables and statement journals, which hold health data, out of files.
  database.execute('PRAGMA temp_store = MEMORY');
  migrateDatabase(database);
  return database;
}

/** Drops every table and view, then creates a new install's schema. Call it inside a transaction. */
export function resetDatabase(database: Database): void {
  // Allows a parent table to be dropped before its children.
  database.execute('PRAGMA defer_foreign_keys = ON');
  const schemaObjects = database.execute<{ type: string; name: string }>(
    `SELECT type, name FROM sqlite_schema
       WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*'`,
  );
  schemaObjects.forEach(({ type, name }) => database.execute(`DROP ${type} ${name}`));
  MIGRATIONS.flat().forEach(statement => database.execute(statement));
}
