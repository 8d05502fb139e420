import attempt from 'lodash/attempt';

import type { Database } from '../platform/DatabaseDriver';

/** `write` must be synchronous, so that no other statement can run inside the transaction. */
export function runInTransaction<Result>(database: Database, write: () => Result): Result {
  try {
    database.execute('BEGIN IMMEDIATE');
    const result = write();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    // After an error such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK throws.
    attempt(() => database.execute('ROLLBACK'));
    throw error;
  }
}
