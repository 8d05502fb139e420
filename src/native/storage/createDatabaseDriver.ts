import { open } from 'react-native-nitro-sqlite';

import { cacheUntilRejected } from '../../shared/async/cacheUntilRejected';
import type { Database, DatabaseDriver, SqlValue } from '../../shared/platform/DatabaseDriver';
import { createDataDirectory, DATA_DIRECTORY_NAME } from './dataDirectory';

const DATABASE_FILE_NAME = 'doselight.sqlite';

async function openConnection(): Promise<Database> {
  await createDataDirectory();
  const connection = open({ name: DATABASE_FILE_NAME, location: DATA_DIRECTORY_NAME });
  return {
    execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
      // The `results` getter would convert every row from C++ a second time.
      return connection.execute(sql, [...parameters]).rows._array as Row[];
    },
  };
}

export function createDatabaseDriver(): DatabaseDriver {
  // nitro-sqlite throws when a name is opened twice.
  return { open: cacheUntilRejected(openConnection) };
}
