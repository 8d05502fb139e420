import toLower from 'lodash/toLower';
import uniqBy from 'lodash/uniqBy';

import type { UserKind } from '../../readings/kinds/kindRepository';
import { canBeNameHeader, canBeNames, findHeaderName } from '../cells/findPersonName';
import { type LabelMeaning, parseLabel } from '../cells/parseLabel';
import { isBlankCell } from '../cells/parseQuantity';
import { hasDate, parseTimestamp } from '../cells/parseTimestamp';

export interface Row {
  /** As a spreadsheet numbers it: from 1, with empty rows counted. */
  number: number;
  /** Trimmed. */
  cells: string[];
  /** True if a cell lies beyond the headers, as when `74,6` has no quotes between commas. */
  hasExtraCells?: boolean;
  /** The names in the nearest profile lines and title above the row. */
  personName?: string;
}

export interface Column {
  /** Unique within the file. */
  id: string;
  index: number;
  header: string;
  meaning: LabelMeaning;
  /** The meaning of a header above `header` that spans several columns, such as "Morning". */
  groupMeaning: LabelMeaning;
  /** The words of those two headers that can be a name. */
  personName?: string;
  /** Cells that are not blank, from all parts of the table. */
  samples: string[];
  /** Set where Doselight's own export names a kind that the user defined. */
  userKind?: Omit<UserKind, 'id'>;
}

export interface Table {
  /** The nearest line of text above the header, or an empty string. */
  title: string;
  columns: Column[];
  rows: Row[];
  /** True for Doselight's own readings CSV, whose numbers never have a thousands separator. */
  isOwnExport: boolean;
}

const MAX_SAMPLE_COUNT = 40;
const MAX_HOUSEHOLD_SIZE = 8;

export function getCell(row: Row, column: Pick<Column, 'index'> | undefined): string {
  return column === undefined ? '' : (row.cells[column.index] ?? '');
}

/** Exports put an apostrophe before text that a spreadsheet would take for a formula. */
export function removeFormulaEscape(cell: string): string {
  return cell.replace(/^'(?=\s*[=+\-@])/, '');
}

/** Takes the first filled cell of each of `MAX_SAMPLE_COUNT` equal parts of `rows`. */
function listSamples(rows: Row[], index: number): string[] {
  const partLength = Math.ceil(rows.length / MAX_SAMPLE_COUNT);
  const samples: string[] = [];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const cell = rows[rowIndex]?.cells[index];
    if (cell && !isBlankCell(cell)) {
      samples.push(cell);
      rowIndex += partLength - 1 - (rowIndex % partLength);
    }
  }
  return samples;
}

export function createColumn(rows: Row[], index: number, header: string, groupHeader = ''): Column {
  return {
    id: `${rows[0]?.number}:${index}`,
    index,
    header,
    meaning: parseLabel(header),
    groupMeaning: parseLabel(groupHeader),
    personName: findHeaderName(`${groupHeader} ${header}`),
    samples: listSamples(rows, index),
  };
}

/** True if at least half of the samples pass, so that a typo or a totals row changes nothing. */
export function matchesMostSamples(
  { samples }: Column,
  isMatch: (cell: string) => boolean,
): boolean {
  return samples.length > 0 && samples.filter(isMatch).length * 2 >= samples.length;
}

export function hasDates(column: Column): boolean {
  return matchesMostSamples(column, cell => hasDate(parseTimestamp(cell)));
}

/** The distinct `cells` that are not blank, whatever their case. */
function listLabels(cells: string[]): string[] {
  return uniqBy([...new Set(cells)], toLower).filter(cell => !isBlankCell(cell));
}

/** Empty unless `column` has an unknown header, and gives most of `rows` one of a few labels. */
export function listPossibleNames(column: Column, rows: Row[]): string[] {
  if (!canBeNameHeader(column.header) || listLabels(column.samples).length > MAX_HOUSEHOLD_SIZE) {
    return [];
  }
  // Where two people take turns, `column.samples` can all be one's.
  const cells = rows.map(row => getCell(row, column));
  const labels = listLabels(cells);
  const hasFewLabels = labels.length > 1 && labels.length <= MAX_HOUSEHOLD_SIZE;
  const countFilledCells = (): number => cells.filter(cell => !isBlankCell(cell)).length;
  return hasFewLabels && canBeNames(labels) && countFilledCells() * 2 > rows.length ? labels : [];
}
