import sumBy from 'lodash/sumBy';

import { BATCH_ROW_COUNT, type ProgressListener } from '../../shared/async/progress';
import { getSchemaVersion } from '../../shared/database/migrations/migrateDatabase';
import type { Database, SqlRow } from '../../shared/platform/DatabaseDriver';
import { countRows, encodeSnapshot, type TextChunk } from '../export/snapshot';
import { getBackupTables } from './formats/backupFormats';
import { parseRow } from './formats/parseRow';

/** The first line of a payload. */
export interface BackupManifest {
  createdAt: number;
  photoJpegBase64: string | null;
}

/** In rowid order, which a restore preserves. */
function* iterateRowBatches(
  database: Database,
  table: string,
  columns: string[],
): Generator<SqlRow[], void> {
  let lastRowId = 0;
  while (true) {
    const rows = database.execute<SqlRow & { rowId: number }>(
      `SELECT rowid AS rowId, ${columns.join(', ')} FROM ${table}
       WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_ROW_COUNT}`,
      [lastRowId],
    );
    const lastRow = rows.at(-1);
    if (lastRow === undefined) {
      return;
    }
    yield rows;
    lastRowId = lastRow.rowId;
  }
}

function* iterateLines(database: Database, manifest: BackupManifest): Generator<TextChunk, void> {
  const tables = getBackupTables(getSchemaVersion(database));
  const totalRowCount = sumBy(tables, table => countRows(database, table.name));
  let rowCount = 0;
  yield { text: `${JSON.stringify(manifest)}\n`, progress: 0 };

  for (const table of tables) {
    const columns = Object.keys(table.columns);
    for (const batch of iterateRowBatches(database, table.name, columns)) {
      const rows = batch.map(row => columns.map(column => row[column]));
      // `parseRow` throws on a row that a restore would reject, which fails the backup at once.
      rows.forEach(values => parseRow(table, values));
      rowCount += rows.length;
      yield {
        text: `${JSON.stringify({ table: table.name, columns, rows })}\n`,
        progress: rowCount / totalRowCount,
      };
    }
  }
}

/** Returns the plaintext of a backup, as JSON Lines. */
export function writePayload(
  database: Database,
  manifest: BackupManifest,
  onProgress: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  return encodeSnapshot(database, () => iterateLines(database, manifest), onProgress);
}
