import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { type ProgressListener, reportProgress } from '../../../shared/async/progress';
import { parseQuantity } from '../cells/parseQuantity';
import { parseTimestamp } from '../cells/parseTimestamp';
import type { Row } from './table';

type RowsResult = { rows: Row[] } | { unclosedQuoteRowNumber: number };

const DELIMITERS = ['\t', ';', '|', ','] as const;
const PREVIEW_ROW_COUNT = 60;
const CHUNK_CHARACTER_COUNT = 64 * 1024;
const HIDDEN_CHARACTER_PATTERN = /[\0\u200b\u200e\u200f\ufeff]/g;

/**
 * Papa's own guess compares the lengths of the first ten rows, which titles and decimal commas
 * mislead. The right delimiter is the one that leaves the most whole dates, then whole numbers.
 */
function findDelimiter(text: string): string {
  const preview = text.slice(0, CHUNK_CHARACTER_COUNT);
  function scoreCell(cell: string): number {
    if (/[\t;|]/.test(cell)) {
      return -1;
    }
    return parseTimestamp(cell) === null ? Number(parseQuantity(cell) !== null) : 2;
  }
  const bestDelimiter = maxBy(DELIMITERS, delimiter => {
    const { data } = Papa.parse<string[]>(preview, { delimiter, preview: PREVIEW_ROW_COUNT });
    const cells = data.filter(rowCells => rowCells.length > 1).flat();
    return cells.length === 0 ? -Infinity : sumBy(cells, scoreCell);
  });
  return bestDelimiter ?? ',';
}

/** Papa takes a quotation mark for text unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.includes(`${delimiter} "`) ? text.replace(quotedCellPattern, '$1$2') : text;
}

/** Returns every row, empty ones included. Yields to the UI after each chunk of `fileText`. */
export function parseRows(fileText: string, onProgress: ProgressListener): Promise<RowsResult> {
  // Papa expects one kind of line end in a file.
  const text = fileText.replace(/\r\n?/g, '\n').replace(HIDDEN_CHARACTER_PATTERN, '');
  const delimiter = findDelimiter(text);
  const rows: Row[] = [];

  return new Promise((resolve, reject) => {
    function handleChunk(
      { data, errors, meta }: Papa.ParseResult<string[]>,
      parser: Papa.Parser,
    ): void {
      const firstIndex = rows.length;
      for (const cells of data) {
        rows.push({ number: rows.length + 1, cells: cells.map(cell => cell.trim()) });
      }
      // An unclosed quotation mark puts the following rows into a cell of `damagedRow`.
      const damagedRow = errors
        .map(error => rows[firstIndex + (error.row ?? 0)])
        .find(row => row?.cells.some(cell => cell.includes('\n')));
      parser.pause();
      if (damagedRow) {
        resolve({ unclosedQuoteRowNumber: damagedRow.number });
      } else {
        reportProgress(onProgress, meta.cursor / text.length)
          .then(() => parser.resume())
          .catch(reject);
      }
    }

    // Papa's types offer `chunk` for files alone, although it streams a string in the same way.
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk: handleChunk,
      complete: () => resolve({ rows }),
    };
    Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), config);
  });
}
