import { type ProgressListener, reportProgress } from '../../async/progress';
import type { Database } from '../../platform/DatabaseDriver';
import type { CurrentTime } from '../../time/currentTime';
import { MigrationError, NewerSchemaError } from '../databaseErrors';
import { selectRow } from '../rows';
import { runInSchemaTransaction } from '../runInTransaction';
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

export function getSchemaVersion(database: Database): number {
  return selectRow<{ user_version: number }>(database, 'PRAGMA user_version').user_version;
}

/** Brings an empty file to `schemaVersion`. Call it inside `runInSchemaTransaction`. */
export function createSchema(
  database: Database,
  time: CurrentTime,
  schemaVersion = SCHEMA_VERSION,
): void {
  const runMigrations = combineMigrations(MIGRATIONS.slice(0, schemaVersion));
  // There are no rows, so the generator is consumed without a yield to the UI.
  Array.from(runMigrations(database, time));
  database.execute(`PRAGMA user_version = ${schemaVersion}`);
}

/** Applies the migrations that follow `schemaVersion`. Call it inside `runInSchemaTransaction`. */
export async function upgradeSchema(
  database: Database,
  time: CurrentTime,
  schemaVersion: number,
  onProgress: ProgressListener,
): Promise<void> {
  const runMigrations = combineMigrations(MIGRATIONS.slice(schemaVersion));
  for (const progress of runMigrations(database, time)) {
    await reportProgress(onProgress, progress);
  }
  database.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}

/** Applies every pending migration or none. `onProgress` is called only for an existing schema. */
export async function migrateDatabase(
  database: Database,
  time: CurrentTime,
  onProgress: ProgressListener,
): Promise<void> {
  const schemaVersion = getSchemaVersion(database);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(schemaVersion, SCHEMA_VERSION);
  }
  if (schemaVersion === 0) {
    await runInSchemaTransaction(database, () => createSchema(database, time));
  } else if (schemaVersion < SCHEMA_VERSION) {
    await runInSchemaTransaction(database, () =>
      upgradeSchema(database, time, schemaVersion, onProgress),
    ).catch((error: unknown) => {
      throw new MigrationError(schemaVersion, error);
    });
  }
}
