import { type ProgressListener, reportProgress } from '../../shared/async/progress';
import {
  assertForeignKeys,
  createSchema,
  migrateDatabase,
  SCHEMA_VERSION,
} from '../../shared/database/migrations/migrateDatabase';
import { createPlaceholders } from '../../shared/database/rows';
import { runInAsyncTransaction } from '../../shared/database/runInTransaction';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { getBackupTables } from './formats/backupFormats';
import type { Backup, RowBatch } from './parsePayload';

/** The share of the progress that inserting the rows takes when a migration follows it. */
const INSERT_SHARE_BEFORE_MIGRATION = 0.5;

function insertBatch(database: Database, { table, rows }: RowBatch): void {
  const columns = Object.keys(table.columns);
  const rowSql = `(${createPlaceholders(columns.length)})`;
  database.execute(
    `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES ${rows.map(() => rowSql).join(', ')}`,
    rows.flat(),
  );
}

/** Writes the rows into the empty `database` at the backup's own schema, then migrates it. */
export async function writeBackupRows(
  database: Database,
  { formatVersion, batches }: Backup,
  time: CurrentTime,
  onProgress: ProgressListener,
): Promise<void> {
  const insertShare = formatVersion === SCHEMA_VERSION ? 1 : INSERT_SHARE_BEFORE_MIGRATION;
  createSchema(database, time, formatVersion);
  await runInAsyncTransaction(database, async () => {
    // Removes the rows that a new install starts with.
    getBackupTables(formatVersion).forEach(({ name }) => database.execute(`DELETE FROM ${name}`));
    for (const [index, batch] of batches.entries()) {
      insertBatch(database, batch);
      await reportProgress(onProgress, (insertShare * (index + 1)) / batches.length);
    }
    assertForeignKeys(database);
  });
  await migrateDatabase(database, time, progress =>
    onProgress(insertShare + (1 - insertShare) * progress),
  );
}
