import type { SqlRow } from '../../../shared/platform/DatabaseDriver';
import type { ValueCheck } from './valueChecks';

/** Unique keys, foreign keys and CHECK constraints need no check here: the schema enforces them. */
export interface BackupTable {
  name: string;
  /** In the order of the file. A check must accept every value that the app can store. */
  columns: Record<string, ValueCheck>;
  hasSingleRow?: boolean;
  /** Receives a row whose values have passed their own checks. */
  isRowConsistent?: (row: SqlRow) => boolean;
}
