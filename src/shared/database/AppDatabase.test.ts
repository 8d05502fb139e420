import noop from 'lodash/noop';
import initSqlJs from 'sql.js';

import { createFakeDatabaseDriver } from '../../../test/fakes/DatabaseDriver';
import { createAppDatabase } from './AppDatabase';

let driver;
let database;

async function startProcess() {
  const appDatabase = createAppDatabase(driver, noop);
  await appDatabase.openCurrentFile(noop);
  return appDatabase;
}

function writeLabel(connection, label) {
  connection.execute('CREATE TABLE file AS SELECT ? AS label', [label]);
}

function readLabel(connection) {
  return connection.execute('SELECT label FROM file')[0].label;
}

function replaceFile(label, completeFile = noop) {
  return database.replaceFile({
    prepareFile: connection => writeLabel(connection, label),
    completeFile,
  });
}

beforeEach(async () => {
  driver = createFakeDatabaseDriver();
  database = await startProcess();
  writeLabel(database, 'old');
});

it('opens the new file after a kill that precedes the deletion of the old one', async () => {
  await replaceFile('new');

  expect(readLabel(await startProcess())).toBe('new');
});

it('opens the old file after a kill that precedes the last commit', async () => {
  await replaceFile('new', connection => connection.execute('invalid')).catch(noop);

  expect(readLabel(await startProcess())).toBe('old');
});

it('opens the old file beside an unreadable replacement', async () => {
  const sqlJs = await initSqlJs();
  driver.files.set(1, new sqlJs.Database(new Uint8Array(4096).fill(0xff)));

  expect(readLabel(await startProcess())).toBe('old');
});

it('starts from an empty file after a failed replacement', async () => {
  await replaceFile('failed', connection => connection.execute('invalid')).catch(noop);

  await replaceFile('new');

  expect(readLabel(database)).toBe('new');
});

it('applies two concurrent replacements in order', async () => {
  await Promise.all([replaceFile('first'), replaceFile('second')]);

  expect(readLabel(await startProcess())).toBe('second');
});

it('keeps a replacement in progress out of a clean-up', async () => {
  await Promise.all([replaceFile('new'), database.deleteUnusedFiles()]);

  expect(await driver.listFileIds()).toEqual([1]);
});
