import initSqlJs from 'sql.js';

import { selectRow } from '../../src/shared/database/rows';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFakeDatabaseDriver } from '../fakes/DatabaseDriver';
import type { TestApp } from './TestApp';

const PAGE_SIZE_BYTES = 4096;

/** Takes effect at the next process start. */
export async function writeDatabaseFile(services: FakeServices, bytes: Uint8Array): Promise<void> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(new Uint8Array(bytes));
  services.databaseDriver = createFakeDatabaseDriver(new Map([[0, connection]]));
}

export function readDatabaseFile({ databaseDriver }: FakeServices): Uint8Array {
  const [connection] = databaseDriver.files.values();
  if (!connection) {
    throw new Error('databaseDriver has no file');
  }
  return connection.export();
}

/** Overwrites the root page of `table`, or else the page that holds the file's header. */
export async function overwritePage(services: FakeServices, table?: string): Promise<void> {
  const database = await services.databaseDriver.open(0);
  const sql = 'SELECT rootpage FROM sqlite_schema WHERE name = ?';
  const pageNumber = table ? selectRow<{ rootpage: number }>(database, sql, [table]).rootpage : 1;
  const bytes = readDatabaseFile(services);
  bytes.fill(0xff, (pageNumber - 1) * PAGE_SIZE_BYTES, pageNumber * PAGE_SIZE_BYTES);
  await writeDatabaseFile(services, bytes);
}

export async function damageDatabase(app: TestApp, table?: string): Promise<void> {
  await overwritePage(app.services, table);
  await app.restartProcess();
}
