import memoize from 'lodash/memoize';
import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';

import type {
  Database,
  DatabaseDriver,
  DatabaseFileId,
  SqlValue,
} from '../../src/shared/platform/DatabaseDriver';

// The extension functions of sql.js, which the SQLite build on the phone lacks.
const UNAVAILABLE_FUNCTION_PATTERN = new RegExp(
  '\\b(a?(?:cos|sin|tan)h?|ata?n2|ceil|charindex|coth?|degrees|difference|exp|floor|leftstr|log|' +
    'log10|lower_quartile|median|mode|pad[clr]|pi|power|proper|radians|replicate|reverse|' +
    'rightstr|sqrt|square|stdev|strfilter|upper_quartile|variance)\\s*\\(',
  'i',
);

function assertAvailableFunctions(sql: string): void {
  const functionName = UNAVAILABLE_FUNCTION_PATTERN.exec(sql)?.[1];
  if (functionName) {
    throw new Error(`no such function: ${functionName}`);
  }
}

function assertBindable(parameters: readonly unknown[]): void {
  for (const [index, value] of parameters.entries()) {
    if (value !== null && typeof value !== 'string' && !Number.isFinite(value)) {
      throw new TypeError(
        `parameters[${index}] must be a string, a finite number or null, received ${typeof value}`,
      );
    }
  }
}

function createRow(columns: string[], values: unknown[]): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  columns.forEach((column, index) => {
    row[column] = values[index];
  });
  return row;
}

function createDatabase(connection: SqlJsConnection): Database {
  return {
    execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
      assertAvailableFunctions(sql);
      assertBindable(parameters);
      const statement = connection.prepare(sql);
      try {
        // The phone's driver silently ignores whatever follows the first statement.
        const remainingSql = sql.slice(statement.getSQL().length).trim();
        if (remainingSql !== '') {
          throw new Error(`sql must hold one statement, but continues with: ${remainingSql}`);
        }
        statement.bind([...parameters]);
        // getAsObject would decode the column names again for every row.
        const columns = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(createRow(columns, statement.get()) as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** The open connection of each file. */
export type DatabaseFiles = Map<DatabaseFileId, SqlJsConnection>;

export interface FakeDatabaseDriver extends DatabaseDriver {
  files: DatabaseFiles;
}

/** Real SQLite in memory. The driver mutates `files`, which outlive a restart of the app. */
export function createFakeDatabaseDriver(files: DatabaseFiles = new Map()): FakeDatabaseDriver {
  const getDatabase = memoize(createDatabase);
  return {
    files,
    listFileIds: async () => [...files.keys()],
    async open(fileId) {
      const sqlJs = await initSqlJs();
      const connection = files.get(fileId) ?? new sqlJs.Database();
      files.set(fileId, connection);
      return getDatabase(connection);
    },
    async deleteFilesExcept(keptFileIds) {
      for (const [fileId, connection] of files) {
        if (!keptFileIds.includes(fileId)) {
          connection.close();
          files.delete(fileId);
        }
      }
    },
  };
}
