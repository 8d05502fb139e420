import isNumber from 'lodash/isNumber';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import type { Database, DatabaseDriver, DatabaseFileId } from '../platform/DatabaseDriver';
import { isDamageError } from './databaseErrors';
import { selectRow } from './rows';
import { runInTransaction } from './runInTransaction';

/** "DOSE" in ASCII. A replacement file receives it in the transaction that completes it. */
const APPLICATION_ID = 0x444f5345;

/** Runs before the switch to a file. If it fails, the previous file stays in use. */
type PrepareFile = (connection: Database) => Promise<void> | void;

interface Replacement {
  /** Receives an empty file. */
  prepareFile: PrepareFile;
  /** Runs in the transaction whose commit makes the new file current. */
  completeFile: (connection: Database) => void;
}

/** Runs its statements on the file in use, so a reference to it outlives a switch of files. */
export interface AppDatabase extends Database {
  openCurrentFile: (prepareFile: PrepareFile) => Promise<void>;
  /** Uses the recovery file in place of a current file that is unreadable, which stays as it is. */
  openRecoveryFile: (prepareFile: PrepareFile) => Promise<void>;
  /** Makes a new file current. After a rejection or a kill, the old file is current and unchanged. */
  replaceFile: (replacement: Replacement) => Promise<void>;
  /** Deletes the files that are neither current nor in use. */
  deleteUnusedFiles: () => Promise<void>;
}

async function openFile(driver: DatabaseDriver, fileId: DatabaseFileId): Promise<Database> {
  const connection = await driver.open(fileId);
  connection.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, so that deleted health data cannot be recovered from the file.
  connection.execute('PRAGMA secure_delete = ON');
  // Keeps temporary tables and statement journals, which hold health data, out of files.
  connection.execute('PRAGMA temp_store = MEMORY');
  return connection;
}

function isCompleteReplacement(connection: Database): boolean {
  try {
    const row = selectRow<{ application_id: number }>(connection, 'PRAGMA application_id');
    return row.application_id === APPLICATION_ID;
  } catch (error) {
    if (isDamageError(error)) {
      return false;
    }
    throw error;
  }
}

/** A second numbered file exists only if a replacement was interrupted. */
async function findCurrentFileNumber(driver: DatabaseDriver): Promise<number> {
  const [oldNumber = 0, newNumber] = sortBy((await driver.listFileIds()).filter(isNumber));
  const isReplaced = newNumber !== undefined && isCompleteReplacement(await driver.open(newNumber));
  return isReplaced ? newNumber : oldNumber;
}

/** Calls `onDamage` whenever `execute` is about to throw because the file is damaged. */
export function createAppDatabase(driver: DatabaseDriver, onDamage: () => void): AppDatabase {
  let currentFileNumber = 0;
  let fileInUse: { id: DatabaseFileId; connection: Database } | null = null;
  let fileTaskQueue = Promise.resolve();

  function getFileInUse(): NonNullable<typeof fileInUse> {
    if (fileInUse === null) {
      throw new Error('No database file is open');
    }
    return fileInUse;
  }

  function enqueueTask(runTask: () => Promise<void>): Promise<void> {
    const result = fileTaskQueue.then(runTask);
    fileTaskQueue = result.catch(noop);
    return result;
  }

  async function switchToFile(id: DatabaseFileId, prepareFile: PrepareFile): Promise<void> {
    const connection = await openFile(driver, id);
    await prepareFile(connection);
    fileInUse = { id, connection };
  }

  async function openCurrentFile(prepareFile: PrepareFile): Promise<void> {
    currentFileNumber = await findCurrentFileNumber(driver);
    await switchToFile(currentFileNumber, prepareFile);
  }

  function deleteUnusedFiles(): Promise<void> {
    return driver.deleteFilesExcept([currentFileNumber, getFileInUse().id]);
  }

  async function replaceFile({ prepareFile, completeFile }: Replacement): Promise<void> {
    const id = currentFileNumber + 1;
    await deleteUnusedFiles();
    const connection = await openFile(driver, id);
    await prepareFile(connection);
    // The rest is synchronous, so that no write reaches the old file after the commit.
    runInTransaction(connection, () => {
      completeFile(connection);
      connection.execute(`PRAGMA application_id = ${APPLICATION_ID}`);
    });
    currentFileNumber = id;
    fileInUse = { id, connection };
  }

  return {
    execute(sql, parameters) {
      try {
        return getFileInUse().connection.execute(sql, parameters);
      } catch (error) {
        if (isDamageError(error)) {
          onDamage();
        }
        throw error;
      }
    },
    openCurrentFile: prepareFile => enqueueTask(() => openCurrentFile(prepareFile)),
    openRecoveryFile: prepareFile => enqueueTask(() => switchToFile('recovery', prepareFile)),
    replaceFile: replacement => enqueueTask(() => replaceFile(replacement)),
    deleteUnusedFiles: () => enqueueTask(deleteUnusedFiles),
  };
}
