import Papa from 'papaparse';

import { BATCH_ROW_COUNT, type ProgressListener } from '../../../shared/async/progress';
import { selectRow } from '../../../shared/database/rows';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import type { DateRange } from '../../../shared/time/localDate';
import { countRows, encodeSnapshot, type TextChunk } from '../snapshot';

const LINE_ENDING = '\r\n';

// Papa's default pattern misses a formula that has several lines.
const FORMULA_PATTERN = /^\s*[=+\-@]/;

export interface CsvSource {
  /** Its index on `localDate` divides the export into batches. */
  table: 'dose_events' | 'readings';
  headers: string[];
  listRows: (range: DateRange) => SqlValue[][];
}

/** A spreadsheet whose language has a decimal comma expects semicolons between the cells. */
function formatRows(rows: SqlValue[][], decimalSeparator: string): string {
  if (rows.length === 0) {
    return '';
  }
  const cells = rows.map(row =>
    row.map(value =>
      typeof value === 'number' ? String(value).replace('.', decimalSeparator) : value,
    ),
  );
  const text = Papa.unparse(cells, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
  });
  return text + LINE_ENDING;
}

/** Yields ranges of whole days, each with about `BATCH_ROW_COUNT` rows. */
function* iterateDateRanges(database: Database, table: string): Generator<DateRange, void> {
  let previousEndDate = '';
  while (true) {
    const range = selectRow<DateRange | { endDate: null }>(
      database,
      `SELECT min(localDate) AS startDate, max(localDate) AS endDate FROM (
         SELECT localDate FROM ${table} WHERE localDate > ? ORDER BY localDate LIMIT ?
       )`,
      [previousEndDate, BATCH_ROW_COUNT],
    );
    if (range.endDate === null) {
      return;
    }
    yield range;
    previousEndDate = range.endDate;
  }
}

export function writeCsv(
  database: Database,
  source: CsvSource,
  decimalSeparator: string,
  onProgress: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  function* iterateChunks(): Generator<TextChunk, void> {
    const totalRowCount = countRows(database, source.table);
    let rowCount = 0;
    yield {
      text: Papa.BYTE_ORDER_MARK + formatRows([source.headers], decimalSeparator),
      progress: 0,
    };
    for (const range of iterateDateRanges(database, source.table)) {
      const rows = source.listRows(range);
      rowCount += rows.length;
      yield { text: formatRows(rows, decimalSeparator), progress: rowCount / totalRowCount };
    }
  }

  return encodeSnapshot(database, iterateChunks, onProgress);
}
