import { readDir, unlink } from 'react-native-fs';
import { type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import type {
  Database,
  DatabaseDriver,
  DatabaseFileId,
  SqlValue,
} from '../../shared/platform/DatabaseDriver';
import { createDataDirectory, DATA_DIRECTORY_NAME, DATA_DIRECTORY_PATH } from './dataDirectory';

const FILE_NAME_PATTERN = /^doselight(?:-(\d+|recovery))?\.sqlite(-journal|-wal|-shm)?$/;

interface DatabaseFile {
  path: string;
  fileId: DatabaseFileId;
  isJournal: boolean;
}

function getFileName(fileId: DatabaseFileId): string {
  return fileId === 0 ? 'doselight.sqlite' : `doselight-${fileId}.sqlite`;
}

function parseFileId(text = '0'): DatabaseFileId {
  return text === 'recovery' ? text : Number(text);
}

async function listDatabaseFiles(): Promise<DatabaseFile[]> {
  await createDataDirectory();
  const entries = await readDir(DATA_DIRECTORY_PATH);
  return entries.flatMap(({ name, path }) => {
    const match = FILE_NAME_PATTERN.exec(name);
    return match ? { path, fileId: parseFileId(match[1]), isJournal: Boolean(match[2]) } : [];
  });
}

type Connection = Database & Pick<NitroSQLiteConnection, 'close'>;

function openConnection(fileId: DatabaseFileId): Connection {
  const connection = open({ name: getFileName(fileId), location: DATA_DIRECTORY_NAME });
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
  const connections = new Map<DatabaseFileId, Connection>();

  return {
    async listFileIds() {
      const files = await listDatabaseFiles();
      return files.filter(file => !file.isJournal).map(file => file.fileId);
    },
    async open(fileId) {
      await createDataDirectory();
      const connection = connections.get(fileId) ?? openConnection(fileId);
      connections.set(fileId, connection);
      return connection;
    },
    async deleteFilesExcept(keptFileIds) {
      for (const { path, fileId } of await listDatabaseFiles()) {
        if (!keptFileIds.includes(fileId)) {
          connections.get(fileId)?.close();
          connections.delete(fileId);
          await unlink(path);
        }
      }
    },
  };
}
