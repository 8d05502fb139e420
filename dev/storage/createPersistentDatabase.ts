import { delMany, get, keys, set } from 'idb-keyval';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import type { DatabaseDriver } from '../../src/shared/platform/DatabaseDriver';
import { createFakeDatabaseDriver, type DatabaseFiles } from '../../test/fakes/DatabaseDriver';
import { applyFilePatch, createFilePatch, type FilePatch, findChangedOffsets } from './filePatch';

/**
 * Only localStorage can be written while a page unloads, and it holds about 5 MB. So the database
 * file is stored in two parts: a snapshot in IndexedDB, and a small patch against that snapshot.
 */
export interface DatabaseRecord {
  /** `null` stands for an empty file. */
  snapshotId: string | null;
  patch: FilePatch;
  /** The recovery file, if there is one, as a patch against an empty file. */
  recoveryPatch?: FilePatch;
}

export interface PersistentDatabase {
  driver: DatabaseDriver;
  /** The number of rows written since the last `createRecord` or `compactPatch` call. */
  countChangedRows: () => number;
  /**
   * True during a migration or an import. `createRecord` and `compactPatch` would discard the
   * transaction of the first and the temporary table of the second.
   */
  hasUnfinishedWrite: () => boolean;
  /** Synchronous, so that it can run during `pagehide`. */
  createRecord: () => DatabaseRecord;
  /** Writes a new snapshot if the patch has become too large for localStorage. */
  compactPatch: () => Promise<void>;
  deleteUnusedSnapshots: () => Promise<void>;
}

const EMPTY_FILE = new Uint8Array();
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
  const snapshot = snapshotId === null ? EMPTY_FILE : await get<Uint8Array>(snapshotId);
  if (!snapshot) {
    throw new Error(`IndexedDB has no database snapshot with the id ${snapshotId}`);
  }
  return snapshot;
}

async function writeSnapshot(file: Uint8Array): Promise<string> {
  const snapshotId = crypto.randomUUID();
  await set(snapshotId, file);
  return snapshotId;
}

function exportPatch(connection: SqlJsConnection, base: Uint8Array): FilePatch {
  const file = exportFile(connection);
  return createFilePatch(file, findChangedOffsets(base, file));
}

/** `file` need not be a valid database. */
export async function storeDatabaseFile(file: Uint8Array): Promise<DatabaseRecord> {
  return { snapshotId: await writeSnapshot(file), patch: createFilePatch(file, []) };
}

export async function createPersistentDatabase(
  record?: DatabaseRecord,
): Promise<PersistentDatabase> {
  let snapshotId = record?.snapshotId ?? null;
  let snapshot = await readSnapshot(snapshotId);
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const files: DatabaseFiles = new Map([
    [0, new sqlJs.Database(record && applyFilePatch(snapshot, record.patch))],
  ]);
  if (record?.recoveryPatch) {
    files.set('recovery', new sqlJs.Database(applyFilePatch(EMPTY_FILE, record.recoveryPatch)));
  }

  // Only the oldest data file is stored, so a replacement lasts once its predecessor is deleted.
  function getConnection(): SqlJsConnection {
    const [connection] = files.values();
    if (!connection) {
      throw new Error('The app has deleted every database file');
    }
    return connection;
  }

  return {
    driver: createFakeDatabaseDriver(files),
    countChangedRows() {
      // Even this statement fails on a damaged file.
      const rowCount = attempt(selectNumber, getConnection(), 'SELECT total_changes()');
      return isError(rowCount) ? 0 : rowCount;
    },
    hasUnfinishedWrite: () =>
      // sql.js does not expose sqlite3_get_autocommit.
      isError(attempt(() => getConnection().run('BEGIN; ROLLBACK'))) ||
      attempt(selectNumber, getConnection(), 'SELECT count(*) > 0 FROM temp.sqlite_schema') === 1,
    createRecord() {
      const recoveryConnection = files.get('recovery');
      return {
        snapshotId,
        patch: exportPatch(getConnection(), snapshot),
        recoveryPatch: recoveryConnection && exportPatch(recoveryConnection, EMPTY_FILE),
      };
    },
    async compactPatch() {
      const file = exportFile(getConnection());
      if (findChangedOffsets(snapshot, file).length > MAX_PATCH_PAGE_COUNT) {
        snapshotId = await writeSnapshot(file);
        snapshot = file;
      }
    },
    async deleteUnusedSnapshots() {
      const storedIds = await keys();
      await delMany(storedIds.filter(id => id !== snapshotId));
    },
  };
}
