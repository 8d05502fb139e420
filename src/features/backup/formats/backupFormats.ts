import type { BackupTable } from './BackupTable';
import { FORMAT_1_TABLES } from './format1/format1Tables';
import { DOSE_TABLES } from './format2/doseTables';
import { IMPORT_TABLES } from './format2/importTables';
import { PROFILE_TABLES } from './format2/profileTables';
import { READING_TABLES } from './format2/readingTables';

/** Format N holds the rows of schema N. A released format never changes. */
const TABLES_BY_VERSION: Record<number, readonly BackupTable[]> = {
  1: FORMAT_1_TABLES,
  2: [...PROFILE_TABLES, ...DOSE_TABLES, ...READING_TABLES, ...IMPORT_TABLES],
};

/** The only source of the table and column names in a restore's SQL. */
export function getBackupTables(formatVersion: number): readonly BackupTable[] {
  const tables = TABLES_BY_VERSION[formatVersion];
  if (!tables) {
    throw new RangeError(`formatVersion must be a known format, received ${formatVersion}`);
  }
  return tables;
}
