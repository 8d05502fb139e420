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

/** Only for a connection that nothing else uses, since the transaction spans the yields of `write`. */
export async function runInAsyncTransaction(
  database: Database,
  write: () => Promise<void>,
): Promise<void> {
  try {
    database.execute('BEGIN IMMEDIATE');
    await write();
    database.execute('COMMIT');
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}
