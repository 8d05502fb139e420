import { delMany, get, keys, set } from 'idb-keyval';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import type { DatabaseDriver } from '../../src/shared/platform/DatabaseDriver';
import { createFakeDatabaseDriver } from '../../test/fakes/DatabaseDriver';
import { applyFilePatch, createFilePatch, type FilePatch, findChangedOffsets } from './filePatch';

/**
 * Only localStorage can be written while a page unloads, and it holds about 5 MB. So the database
 * file is stored in two parts: a snapshot in IndexedDB, and a small patch against that snapshot.
 */
export interface DatabaseRecord {
  /** `null` stands for an empty file. */
  snapshotId: string | null;
  patch: FilePatch;
}

export interface PersistentDatabase {
  driver: DatabaseDriver;
  /** The number of rows written since the last `createRecord` or `compactPatch` call. */
  countChangedRows: () => number;
  /** True during a migration. `createRecord` and `compactPatch` would roll its transaction back. */
  isInTransaction: () => boolean;
  /** Synchronous, so that it can run during `pagehide`. */
  createRecord: () => DatabaseRecord;
  /** Writes a new snapshot if the patch has become too large for localStorage. */
  compactPatch: () => Promise<void>;
  deleteUnusedSnapshots: () => Promise<void>;
}

const MAX_PATCH_PAGE_COUNT = 128;
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'temp_store'];

function selectNumber(connection: SqlJsConnection, sql: string): number {
  return Number(connection.exec(sql)[0]?.values[0]?.[0]);
}

/** sql.js reopens the connection to export it, which resets its pragmas and `total_changes()`. */
function exportFile(connection: SqlJsConnection): Uint8Array {
  const pragmaStatements = CONNECTION_PRAGMAS.map(
    name => `PRAGMA ${name} = ${selectNumber(connection, `PRAGMA ${name}`)}`,
  );
  const file = connection.export();
  pragmaStatements.forEach(statement => connection.run(statement));
  return file;
}

async function readSnapshot(snapshotId: string | null): Promise<Uint8Array> {
  const snapshot = snapshotId === null ? new Uint8Array() : await get<Uint8Array>(snapshotId);
  if (!snapshot) {
    throw new Error(`IndexedDB has no database snapshot with the id ${snapshotId}`);
  }
  return snapshot;
}

export async function createPersistentDatabase(
  record?: DatabaseRecord,
): Promise<PersistentDatabase> {
  let snapshotId = record?.snapshotId ?? null;
  let snapshot = await readSnapshot(snapshotId);
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const files = new Map([
    [0, new sqlJs.Database(record && applyFilePatch(snapshot, record.patch))],
  ]);

  // Only the oldest file is stored, so a replacement lasts once the app has deleted its predecessor.
  function getConnection(): SqlJsConnection {
    const [connection] = files.values();
    if (!connection) {
      throw new Error('The app has deleted every database file');
    }
    return connection;
  }

  return {
    driver: createFakeDatabaseDriver(files),
    countChangedRows: () => selectNumber(getConnection(), 'SELECT total_changes()'),
    // sql.js does not expose sqlite3_get_autocommit.
    isInTransaction: () => isError(attempt(() => getConnection().run('BEGIN; ROLLBACK'))),
    createRecord() {
      const file = exportFile(getConnection());
      return { snapshotId, patch: createFilePatch(file, findChangedOffsets(snapshot, file)) };
    },
    async compactPatch() {
      const file = exportFile(getConnection());
      if (findChangedOffsets(snapshot, file).length > MAX_PATCH_PAGE_COUNT) {
        const newSnapshotId = crypto.randomUUID();
        await set(newSnapshotId, file);
        snapshotId = newSnapshotId;
        snapshot = file;
      }
    },
    async deleteUnusedSnapshots() {
      const storedIds = await keys();
      await delMany(storedIds.filter(id => id !== snapshotId));
    },
  };
}
