import { readFileSync } from 'node:fs';
import path from 'node:path';

import noop from 'lodash/noop';
import omit from 'lodash/omit';

import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { createBackup } from '../../src/commands/backup/createBackup';
import { decryptBackup } from '../../src/commands/backup/decryptBackup';
import { restoreBackup } from '../../src/commands/backup/restoreBackup';
import type { Backup } from '../../src/features/backup/parsePayload';
import { findProfile } from '../../src/features/profile/profileRepository';
import type { SqlRow } from '../../src/shared/platform/DatabaseDriver';
import type { FileContents, OutputFile } from '../../src/shared/platform/FileDialogs';
import type { TestApp } from './TestApp';

interface SchemaColumn {
  table: string;
  column: string;
  defaultSql: string | null;
}

interface StoredData {
  schema: SqlRow[];
  rows: Record<string, SqlRow[]>;
  photo: string | null;
  photoFileCount: number;
}

/** Holds the data of `startAppWithEveryField`, saved on 2027-02-01 at 09:05 in New York. */
export function readFormat1File(): FileContents {
  const fileName = 'format-1.doselight';
  const bytes = new Uint8Array(readFileSync(path.join(__dirname, '../backup/fixtures', fileName)));
  return { fileName, bytes };
}

export function getLastSavedFile(app: TestApp): OutputFile {
  const file = app.services.fileDialogs.savedFiles.at(-1);
  if (!file) {
    throw new Error('No file was saved');
  }
  return file;
}

export async function saveBackupFile(app: TestApp): Promise<FileContents> {
  await createBackup(app.context, TEST_PASSPHRASE, noop);
  return getLastSavedFile(app);
}

export async function decryptFile(app: TestApp, file: FileContents): Promise<Backup> {
  const result = await decryptBackup(app.context, file, TEST_PASSPHRASE, noop);
  if (result.status !== 'decrypted') {
    throw new Error(`decryptBackup returned the status ${result.status}`);
  }
  return result.backup;
}

export async function restoreFile(app: TestApp, file: FileContents): Promise<void> {
  await restoreBackup(app.context, await decryptFile(app, file), noop);
}

export function listSchemaColumns(app: TestApp): SchemaColumn[] {
  return app.database.execute<SchemaColumn>(
    `SELECT item.name AS "table", info.name AS "column", info.dflt_value AS defaultSql
     FROM sqlite_schema AS item, pragma_table_info(item.name) AS info WHERE item.type = 'table'`,
  );
}

/** The schema and every row, with the photo's contents in place of its random file name. */
export async function readAllData(app: TestApp): Promise<StoredData> {
  const { fileStore } = app.services;
  const tables = app.database.execute<{ table: string }>(
    `SELECT name AS "table" FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowEntries = tables.map(({ table }) => {
    const rows = app.database.execute(`SELECT * FROM ${table} ORDER BY rowid`);
    // A restore sets these columns itself.
    return [
      table,
      rows.map(row => omit(row, 'photoFileName', 'fillFromDate', 'lastWriteAt')),
    ] as const;
  });
  const photoFileName = findProfile(app.database)?.photoFileName;
  return {
    schema: app.database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name'),
    rows: Object.fromEntries(rowEntries),
    photo: photoFileName ? await fileStore.readPhoto(photoFileName) : null,
    photoFileCount: fileStore.listPhotos().length,
  };
}
