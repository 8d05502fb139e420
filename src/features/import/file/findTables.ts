import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { forEachInBatches, type ProgressListener } from '../../../shared/async/progress';
import { findProfileName, findTitleName } from '../cells/findPersonName';
import { parseLabel } from '../cells/parseLabel';
import { hasDate, parseTimestamp } from '../cells/parseTimestamp';
import { createColumn, getCell, type Row, type Table } from './table';

/** The rows under one header. `headers` is empty for rows that have none. */
interface Section {
  title: string;
  headers: string[];
  groupHeaders: string[];
  rows: Row[];
}

/** A number, `120/80`, a numeric date, or any text with a year. */
const VALUE_PATTERN = /^\d[\d.,/ -]*$|\d{4}/;

function countFilledCells(row: Row): number {
  return row.cells.filter(Boolean).length;
}

function countKnownHeaders(cells: string[]): number {
  return cells.map(parseLabel).filter(label => label.isFullyKnown && label.subjects.length > 0)
    .length;
}

function isDataRow({ cells }: Row): boolean {
  const valueCount = cells.filter(cell => VALUE_PATTERN.test(cell)).length;
  if (valueCount > 1 || cells.some(cell => hasDate(parseTimestamp(cell)))) {
    return true;
  }
  // A header row can have a `valueCount` of 1, such as an average beside the headers.
  return valueCount === 1 && countKnownHeaders(cells) < 2 && !findProfileName(cells);
}

/** `textRows` are the rows without values that lie between `previousRow` and `dataRow`. */
function findHeaderRow(textRows: Row[], dataRow: Row, previousRow?: Row): Row | undefined {
  const candidates = textRows.filter(row => countFilledCells(row) > 1).reverse();
  const row = maxBy(candidates, ({ cells }) => countKnownHeaders(cells));
  if (row === undefined || previousRow === undefined || countKnownHeaders(row.cells) > 1) {
    return row;
  }
  // A `row` of unknown words is a header only if it spans the table and `followsEmptyRow`.
  const followsEmptyRow = dataRow.number - previousRow.number > textRows.length + 1;
  return followsEmptyRow && countFilledCells(row) >= countFilledCells(dataRow) ? row : undefined;
}

/** A row of units below `headerRow` joins its headers, and a row above it names their groups. */
function createSection(textRows: Row[], headerRow: Row): Section {
  const upperRow = textRows.find(row => row.number === headerRow.number - 1);
  const lowerRow = textRows.find(row => row.number === headerRow.number + 1);
  const isTitleRow = (row: Row): boolean => countFilledCells(row) === 1 && row.cells[0] !== '';
  const upperCells = upperRow && !isTitleRow(upperRow) ? upperRow.cells : [];
  const lowerCells = lowerRow && !isTitleRow(lowerRow) ? lowerRow.cells : [];
  const titleRow = findLast(textRows, row => row.number < headerRow.number && isTitleRow(row));
  return {
    title: titleRow ? getCell(titleRow, { index: 0 }) : '',
    headers: headerRow.cells.map(
      (cell, index) => `${cell} ${lowerCells[index] ?? ''}`.trim() || (upperCells[index] ?? ''),
    ),
    groupHeaders: headerRow.cells.map(
      (_, index) => findLast(upperCells.slice(0, index + 1), Boolean) ?? '',
    ),
    rows: [],
  };
}

function createTable({ title, headers, groupHeaders, rows: sectionRows }: Section): Table {
  const longestRow = maxBy(sectionRows, row => row.cells.length);
  const columnCount = headers.length || (longestRow?.cells.length ?? 0);
  const rows = sectionRows.map(row =>
    row.cells.slice(columnCount).some(Boolean) ? { ...row, hasExtraCells: true } : row,
  );
  const columns = range(columnCount).map(index =>
    createColumn(rows, index, headers[index] ?? '', groupHeaders[index]),
  );
  return { title, columns, rows, isOwnExport: false };
}

/** Divides `rows` at their headers. Profile lines such as "Height, 180" also form a table. */
export async function findTables(rows: Row[], onProgress: ProgressListener): Promise<Table[]> {
  let section: Section = { title: '', headers: [], groupHeaders: [], rows: [] };
  const sections = [section];
  let textRows: Row[] = [];
  let profileName: string | undefined;
  let titleName: string | undefined;
  let inheritedTitleName: string | undefined;
  let personName: string | undefined;

  /** Rows of words inside a table stay in it, so that the review lists them as left out. */
  function keepRemarks(): void {
    if (section.rows.length > 0) {
      textRows.forEach(row => section.rows.push(row));
    }
  }

  function startSection(headerRow: Row): void {
    const nextSection = createSection(textRows, headerRow);
    titleName = findTitleName(nextSection.title) ?? inheritedTitleName;
    // Above unknown headers, `titleName` can be that table's subject, such as "Activities".
    if (countKnownHeaders(nextSection.headers) > 1) {
      inheritedTitleName = titleName;
    }
    // A header that repeats, as on each printed page, continues its table. Under a title that
    // names another subject, a header such as "Date, Value" has another meaning.
    const getSectionKey = ({ title, headers, groupHeaders }: Section): string =>
      JSON.stringify([parseLabel(title || section.title).subjects, headers, groupHeaders]);
    if (getSectionKey(nextSection) !== getSectionKey(section)) {
      section = nextSection;
      sections.push(section);
    }
  }

  await forEachInBatches(rows, onProgress, row => {
    if (!row.cells.some(Boolean)) {
      return;
    }
    if (!isDataRow(row)) {
      textRows.push(row);
      return;
    }
    if (textRows.length > 0) {
      const nameParts = textRows.flatMap(({ cells }) => findProfileName(cells) ?? []);
      profileName = nameParts.join(' ') || profileName;
      const headerRow = findHeaderRow(textRows, row, section.rows[section.rows.length - 1]);
      if (headerRow) {
        startSection(headerRow);
      } else {
        keepRemarks();
      }
      personName = compact([profileName, titleName]).join(', ') || undefined;
      textRows = [];
    }
    section.rows.push({ ...row, personName });
  });
  keepRemarks();

  return sections.filter(({ rows: sectionRows }) => sectionRows.length > 0).map(createTable);
}
