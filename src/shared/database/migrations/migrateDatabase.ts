import { type ProgressListener, reportProgress } from '../../async/progress';
import type { Database } from '../../platform/DatabaseDriver';
import type { CurrentTime } from '../../time/currentTime';
import { selectRow } from '../rows';
import { runInAsyncTransaction, runInTransaction } from '../runInTransaction';
import { INITIAL_SCHEMA } from './initialSchema';
import { combineMigrations, type Migration } from './Migration';
import { migrateToVersion2 } from './version2/migrateToVersion2';

function* migrateToVersion1(database: Database): Generator<number, void> {
  INITIAL_SCHEMA.forEach(statement => database.execute(statement));
  yield 1;
}

/** The migration at index N upgrades `PRAGMA user_version` from N to N + 1. */
const MIGRATIONS: readonly Migration[] = [migrateToVersion1, migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

export function assertForeignKeys(database: Database): void {
  const [violation] = database.execute<{ table: string; parent: string }>(
    'PRAGMA foreign_key_check',
  );
  if (violation) {
    throw new Error(`A row of ${violation.table} references no row of ${violation.parent}`);
  }
}

/** Brings an empty file to `schemaVersion`. There are no rows, so it does not yield to the UI. */
export function createSchema(
  database: Database,
  time: CurrentTime,
  schemaVersion = SCHEMA_VERSION,
): void {
  const runMigrations = combineMigrations(MIGRATIONS.slice(0, schemaVersion));
  runInTransaction(database, () => {
    // Consuming the generator runs every step.
    Array.from(runMigrations(database, time));
    database.execute(`PRAGMA user_version = ${schemaVersion}`);
  });
}

/**
 * Applies every pending migration or none. Nothing else may use `database` meanwhile. Its foreign
 * keys must be off, since rebuilding a table would otherwise delete the rows that reference it.
 */
export async function migrateDatabase(
  database: Database,
  time: CurrentTime,
  onProgress: ProgressListener,
): Promise<void> {
  const { user_version: schemaVersion } = selectRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(schemaVersion);
  }
  if (schemaVersion === 0) {
    createSchema(database, time);
  } else if (schemaVersion < SCHEMA_VERSION) {
    const runMigrations = combineMigrations(MIGRATIONS.slice(schemaVersion));
    await runInAsyncTransaction(database, async () => {
      for (const progress of runMigrations(database, time)) {
        await reportProgress(onProgress, progress);
      }
      assertForeignKeys(database);
      database.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    });
  }
}
