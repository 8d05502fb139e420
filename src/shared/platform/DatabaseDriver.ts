export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface Database {
  /** Runs exactly one statement synchronously, with positional parameters. */
  execute<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Row[];
}

export interface DatabaseDriver {
  /** Returns the process's single connection, and creates the database file if it is missing. */
  open(): Promise<Database>;
}
