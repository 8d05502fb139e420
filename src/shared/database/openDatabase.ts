import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import type { ProgressListener } from '../async/progress';
import type { Database, DatabaseDriver } from '../platform/DatabaseDriver';
import type { CurrentTime } from '../time/currentTime';
import { migrateDatabase } from './migrations/migrateDatabase';
import { selectRow } from './rows';
import { runInTransaction } from './runInTransaction';

/** "DOSE" in ASCII. A replacement file receives it in the transaction that completes it. */
const APPLICATION_ID = 0x444f5345;

export interface Replacement {
  /** Brings the empty file to the current schema, with foreign keys off. The old file stays in use. */
  prepareFile: (newDatabase: Database) => Promise<void> | void;
  /** Runs in the transaction whose commit switches to the new file. */
  completeFile: (newDatabase: Database) => void;
}

/** Runs its statements on the current file, so a reference to it outlives a replacement. */
export interface AppDatabase extends Database {
  /** Switches to a new file. After a rejection or a kill, the old file is current and unchanged. */
  replaceFile: (replacement: Replacement) => Promise<void>;
  /** Deletes the replaced files and the incomplete replacements. */
  deleteUnusedFiles: () => Promise<void>;
}

/** Returns the connection with foreign keys off, as a migration needs it. */
async function openFile(driver: DatabaseDriver, fileNumber: number): Promise<Database> {
  const database = await driver.open(fileNumber);
  database.execute('PRAGMA foreign_keys = OFF');
  // Overwrites deleted rows, so that deleted health data cannot be recovered from the file.
  database.execute('PRAGMA secure_delete = ON');
  // Keeps temporary tables and statement journals, which hold health data, out of files.
  database.execute('PRAGMA temp_store = MEMORY');
  return database;
}

function isCompleteReplacement(database: Database): boolean {
  const row = selectRow<{ application_id: number }>(database, 'PRAGMA application_id');
  return row.application_id === APPLICATION_ID;
}

/** A second file exists only if a process ended during a replacement. */
async function findCurrentFileNumber(driver: DatabaseDriver): Promise<number> {
  const [oldNumber = 0, newNumber] = sortBy(await driver.listFileNumbers());
  const isReplaced = newNumber !== undefined && isCompleteReplacement(await driver.open(newNumber));
  return isReplaced ? newNumber : oldNumber;
}

/** Opens the current file and migrates it. `onProgress` is called only during a migration. */
export async function openDatabase(
  driver: DatabaseDriver,
  time: CurrentTime,
  onProgress: ProgressListener,
): Promise<AppDatabase> {
  let fileNumber = await findCurrentFileNumber(driver);
  let database = await openFile(driver, fileNumber);
  let fileQueue = Promise.resolve();
  await migrateDatabase(database, time, onProgress);
  database.execute('PRAGMA foreign_keys = ON');

  function enqueueTask(runTask: () => Promise<void>): Promise<void> {
    const result = fileQueue.then(runTask);
    fileQueue = result.catch(noop);
    return result;
  }

  async function replaceFile({ prepareFile, completeFile }: Replacement): Promise<void> {
    await driver.deleteFilesExcept(fileNumber);
    const newDatabase = await openFile(driver, fileNumber + 1);
    await prepareFile(newDatabase);
    newDatabase.execute('PRAGMA foreign_keys = ON');
    runInTransaction(newDatabase, () => {
      completeFile(newDatabase);
      newDatabase.execute(`PRAGMA application_id = ${APPLICATION_ID}`);
    });
    database = newDatabase;
    fileNumber += 1;
  }

  return {
    execute: (sql, parameters) => database.execute(sql, parameters),
    replaceFile: replacement => enqueueTask(() => replaceFile(replacement)),
    deleteUnusedFiles: () => enqueueTask(() => driver.deleteFilesExcept(fileNumber)),
  };
}
