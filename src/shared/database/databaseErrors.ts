// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. nitro-sqlite reports no result code.
const DAMAGE_MESSAGE_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

/** False for a failure that leaves the data whole, such as a full disk or an I/O error. */
export function isDamageError(error: unknown): boolean {
  return DAMAGE_MESSAGE_PATTERN.test(String(error));
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, maxSchemaVersion: number) {
    super(`user_version must be at most ${maxSchemaVersion}, received ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** The message includes that of `cause`, so `isDamageError` recognizes damage that a migration met. */
export class MigrationError extends Error {
  constructor(schemaVersion: number, cause: unknown) {
    super(`The migration from user_version ${schemaVersion} failed: ${String(cause)}`);
    this.name = 'MigrationError';
  }
}
