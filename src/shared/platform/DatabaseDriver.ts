export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface Database {
  /** Runs exactly one statement synchronously, with positional parameters. */
  execute<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Row[];
}

/** The files are numbered from 0. A restore or an erase replaces the current one with the next. */
export interface DatabaseDriver {
  listFileNumbers(): Promise<number[]>;
  /** Returns the process's single connection to the file, and creates the file if it is missing. */
  open(fileNumber: number): Promise<Database>;
  /** Closes and deletes the other files, with their journals. They need not be readable. */
  deleteFilesExcept(keptFileNumber: number): Promise<void>;
}
