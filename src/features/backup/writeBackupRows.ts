import chunk from 'lodash/chunk';

import { type ProgressListener, reportProgress, scaleProgress } from '../../shared/async/progress';
import {
  createSchema,
  SCHEMA_VERSION,
  upgradeSchema,
} from '../../shared/database/migrations/migrateDatabase';
import { createPlaceholders } from '../../shared/database/rows';
import { assertForeignKeys, runInSchemaTransaction } from '../../shared/database/runInTransaction';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../shared/time/currentTime';
import { getBackupTables } from './formats/backupFormats';
import type { Backup, RowBatch } from './parsePayload';

/** The share of the progress that inserting the rows takes when a migration follows it. */
const INSERT_SHARE_BEFORE_MIGRATION = 0.5;
/** Half of a file's batch, whose insert would be the longest task of a restore. */
const INSERT_ROW_COUNT = 500;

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
  const insertBatches = batches.flatMap(batch =>
    chunk(batch.rows, INSERT_ROW_COUNT).map(rows => ({ ...batch, rows })),
  );
  await runInSchemaTransaction(database, async () => {
    createSchema(database, time, formatVersion);
    // Deletes the default rows that the migrations insert, such as that of `settings`.
    getBackupTables(formatVersion).forEach(({ name }) => database.execute(`DELETE FROM ${name}`));
    for (const [index, batch] of insertBatches.entries()) {
      insertBatch(database, batch);
      await reportProgress(onProgress, (insertShare * (index + 1)) / insertBatches.length);
    }
    if (formatVersion < SCHEMA_VERSION) {
      // A migration's joins would drop a row that references nothing, instead of failing on it.
      assertForeignKeys(database);
    }
    await upgradeSchema(database, time, formatVersion, scaleProgress(onProgress, insertShare, 1));
  });
  await reportProgress(onProgress, 1);
}
