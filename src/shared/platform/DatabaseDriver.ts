export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface Database {
  /** Runs exactly one statement synchronously, with positional parameters. */
  execute<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Row[];
}

/**
 * The data files are numbered from 0: a restore or an erase replaces the current one with the next.
 * The recovery file holds the lock's state while the current one is unreadable.
 */
export type DatabaseFileId = number | 'recovery';

export interface DatabaseDriver {
  listFileIds(): Promise<DatabaseFileId[]>;
  /** Returns the process's single connection to the file, and creates the file if it is missing. */
  open(fileId: DatabaseFileId): Promise<Database>;
  /** Closes and deletes the other files, with their journals. They need not be readable. */
  deleteFilesExcept(keptFileIds: DatabaseFileId[]): Promise<void>;
}
