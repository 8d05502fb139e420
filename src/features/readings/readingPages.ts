import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { Reading, ReadingCategory } from './reading';

const PAGE_SIZE = 50;

export interface ReadingPage {
  /** Newest first. */
  readings: Reading[];
  /** The `cursor` of the next page, or `null` on the last page. */
  nextCursor: Reading | null;
}

/** Lists the readings older than `cursor`. A `category` of `null` matches every category. */
export function listReadingPage(
  database: Database,
  category: ReadingCategory | null,
  cursor: Reading | null,
): ReadingPage {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  if (category !== null) {
    conditions.push('category = ?');
    parameters.push(category);
  }
  if (cursor !== null) {
    conditions.push('(localDate, measuredAt, id) < (?, ?, ?)');
    parameters.push(cursor.localDate, cursor.measuredAt, cursor.id);
  }
  const readings = database.execute<Reading>(
    `SELECT * FROM readings WHERE ${conditions.join(' AND ')}
     ORDER BY localDate DESC, measuredAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return { readings, nextCursor: readings[PAGE_SIZE - 1] ?? null };
}
