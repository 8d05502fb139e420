import chunk from 'lodash/chunk';

import type { Database, SqlValue } from '../platform/DatabaseDriver';

/** Keeps a statement within SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_ROW_COUNT = 200;

type Columns<Row> = { [Column in keyof Row]: SqlValue };

export function createPlaceholders(valueCount: number): string {
  return Array<string>(valueCount).fill('?').join(', ');
}

/**
 * Every row must have the keys of the first. Those and `table` become SQL text, so they must never
 * come from user input.
 */
export function insertRows<Row extends Columns<Row>>(
  database: Database,
  table: string,
  rows: Row[],
): void {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  const rowSql = `(${createPlaceholders(columns.length)})`;
  for (const batch of chunk(rows, INSERT_BATCH_ROW_COUNT)) {
    database.execute(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowSql).join(', ')}`,
      batch.flatMap(row => columns.map((column): SqlValue => row[column])),
    );
  }
}

export function insertRow<Row extends Columns<Row>>(
  database: Database,
  table: string,
  row: Row,
): void {
  insertRows(database, table, [row]);
}

/** Updates the given columns of the row with that `id`. The caution of `insertRows` applies. */
export function updateRow<Row extends Columns<Row> & { id: SqlValue }>(
  database: Database,
  table: string,
  { id, ...changes }: Row,
): void {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  database.execute(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values<SqlValue>(changes),
    id,
  ]);
}

/** For a query that always has a result, such as an aggregate or a single-row table. */
export function selectRow<Row>(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Row {
  const [row] = database.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row, received none from: ${sql}`);
  }
  return row;
}

/** The `id` of the only row of `settings`, `lock_state` and `dose_state`. */
export const SINGLE_ROW_ID = 1;
