import { createPlaceholders } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { BACKUP_TABLES, type BackupTable, type RowBatch } from './backupTables';

// A transaction cannot span a yield to the UI. A restore therefore fills temporary tables batch by
// batch, and then copies them in one transaction. They are in memory, and end with the process.

function getStagingName(table: BackupTable): string {
  return `temp.staged_${table.name}`;
}

function getColumnList(table: BackupTable): string {
  return Object.keys(table.columns).join(', ');
}

export function dropStagingTables(database: Database): void {
  BACKUP_TABLES.forEach(table => database.execute(`DROP TABLE IF EXISTS ${getStagingName(table)}`));
}

export function createStagingTables(database: Database): void {
  dropStagingTables(database);
  for (const table of BACKUP_TABLES) {
    database.execute(`CREATE TABLE ${getStagingName(table)} (${getColumnList(table)})`);
  }
}

export function stageBatch(database: Database, { table, rows }: RowBatch): void {
  const rowSql = `(${createPlaceholders(Object.keys(table.columns).length)})`;
  database.execute(
    `INSERT INTO ${getStagingName(table)} VALUES ${rows.map(() => rowSql).join(', ')}`,
    rows.flat(),
  );
}

/** Call it inside a transaction. */
export function replaceWithStagedRows(database: Database): void {
  // Building an index once is much faster than updating it for each deleted and inserted row.
  const indexes = database.execute<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL ORDER BY rowid",
  );
  indexes.forEach(index => database.execute(`DROP INDEX ${index.name}`));
  // Children first, so that no deletion cascades.
  [...BACKUP_TABLES].reverse().forEach(table => database.execute(`DELETE FROM ${table.name}`));
  for (const table of BACKUP_TABLES) {
    database.execute(
      `INSERT INTO ${table.name} (${getColumnList(table)})
       SELECT * FROM ${getStagingName(table)} ORDER BY rowid`,
    );
  }
  indexes.forEach(index => database.execute(index.sql));
}
