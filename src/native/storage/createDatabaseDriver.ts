import { readDir, unlink } from 'react-native-fs';
import { type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import type { Database, DatabaseDriver, SqlValue } from '../../shared/platform/DatabaseDriver';
import { createDataDirectory, DATA_DIRECTORY_NAME, DATA_DIRECTORY_PATH } from './dataDirectory';

const FILE_NAME_PATTERN = /^doselight(?:-(\d+))?\.sqlite(-journal|-wal|-shm)?$/;

interface DatabaseFile {
  path: string;
  fileNumber: number;
  isJournal: boolean;
}

function getFileName(fileNumber: number): string {
  return fileNumber === 0 ? 'doselight.sqlite' : `doselight-${fileNumber}.sqlite`;
}

async function listDatabaseFiles(): Promise<DatabaseFile[]> {
  await createDataDirectory();
  const entries = await readDir(DATA_DIRECTORY_PATH);
  return entries.flatMap(({ name, path }) => {
    const match = FILE_NAME_PATTERN.exec(name);
    return match ? { path, fileNumber: Number(match[1] ?? 0), isJournal: Boolean(match[2]) } : [];
  });
}

type Connection = Database & Pick<NitroSQLiteConnection, 'close'>;

function openConnection(fileNumber: number): Connection {
  const connection = open({ name: getFileName(fileNumber), location: DATA_DIRECTORY_NAME });
  return {
    execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
      // The `results` getter would convert every row from C++ a second time.
      return connection.execute(sql, [...parameters]).rows._array as Row[];
    },
    close: () => connection.close(),
  };
}

export function createDatabaseDriver(): DatabaseDriver {
  // nitro-sqlite throws when a name is opened twice.
  const connections = new Map<number, Connection>();

  return {
    async listFileNumbers() {
      const files = await listDatabaseFiles();
      return files.filter(file => !file.isJournal).map(file => file.fileNumber);
    },
    async open(fileNumber) {
      await createDataDirectory();
      const connection = connections.get(fileNumber) ?? openConnection(fileNumber);
      connections.set(fileNumber, connection);
      return connection;
    },
    async deleteFilesExcept(keptFileNumber) {
      for (const { path, fileNumber } of await listDatabaseFiles()) {
        if (fileNumber !== keptFileNumber) {
          connections.get(fileNumber)?.close();
          connections.delete(fileNumber);
          await unlink(path);
        }
      }
    },
  };
}
