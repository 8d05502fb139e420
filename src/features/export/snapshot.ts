import { type ProgressListener, reportProgress } from '../../shared/async/progress';
import { selectRow } from '../../shared/database/rows';
import type { Database } from '../../shared/platform/DatabaseDriver';
import { concatenateBytes, encodeUtf8 } from '../../shared/text/bytes';

const MAX_ATTEMPT_COUNT = 10;

export interface TextChunk {
  text: string;
  /** The share of all rows that this chunk and the earlier ones cover. */
  progress: number;
}

/** `table` becomes SQL text. */
export function countRows(database: Database, table: string): number {
  return selectRow<{ count: number }>(database, `SELECT count(*) AS count FROM ${table}`).count;
}

function countChanges(database: Database): number {
  return selectRow<{ count: number }>(database, 'SELECT total_changes() AS count').count;
}

/** Returns `null` if a row was written between two chunks. */
async function encodeUnlessChanged(
  database: Database,
  chunks: Iterable<TextChunk>,
  onProgress: ProgressListener,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const initialChangeCount = countChanges(database);
  const parts: Uint8Array[] = [];
  for (const { text, progress } of chunks) {
    parts.push(encodeUtf8(text));
    await reportProgress(onProgress, progress);
    if (countChanges(database) !== initialChangeCount) {
      return null;
    }
  }
  return concatenateBytes(parts);
}

/**
 * Returns the chunks as UTF-8, all read from one state of the database. A transaction cannot span
 * the yields, since notification actions write through the same connection, so a write restarts
 * the reading instead.
 */
export async function encodeSnapshot(
  database: Database,
  iterateChunks: () => Iterable<TextChunk>,
  onProgress: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const bytes = await encodeUnlessChanged(database, iterateChunks(), onProgress);
    if (bytes !== null) {
      return bytes;
    }
  }
  throw new Error(`The database changed during each of ${MAX_ATTEMPT_COUNT} snapshot attempts`);
}
