import attempt from 'lodash/attempt';

import type { Database } from '../platform/DatabaseDriver';

function rollBackTransaction(database: Database): void {
  // After an error such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK throws.
  attempt(() => database.execute('ROLLBACK'));
}

/** `write` must be synchronous, so that no other statement can run inside the transaction. */
export function runInTransaction<Result>(database: Database, write: () => Result): Result {
  try {
    database.execute('BEGIN IMMEDIATE');
    const result = write();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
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

/**
 * Checks the foreign keys only at the end, since rebuilding a table with them on deletes the rows
 * that reference it. The transaction spans the yields of `write`, so nothing else may use `database`.
 */
export async function runInSchemaTransaction(
  database: Database,
  write: () => Promise<void> | void,
): Promise<void> {
  database.execute('PRAGMA foreign_keys = OFF');
  try {
    database.execute('BEGIN IMMEDIATE');
    await write();
    assertForeignKeys(database);
    database.execute('COMMIT');
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  } finally {
    database.execute('PRAGMA foreign_keys = ON');
  }
}
