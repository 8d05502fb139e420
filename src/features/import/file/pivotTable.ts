import { LANGUAGES } from '../../../shared/i18n/languages';
import { getI18n, type Localization } from '../../../shared/i18n/localization';
import { BUILT_IN_KIND_IDS } from '../../readings/kinds/readingKind';
import { parseLabel } from '../cells/parseLabel';
import { isBlankCell } from '../cells/parseQuantity';
import { parseTimestamp } from '../cells/parseTimestamp';
import type { Subject } from '../cells/vocabulary';
import {
  type Column,
  createColumn,
  getCell,
  listPossibleNames,
  matchesMostSamples,
  removeFormulaEscape,
  type Row,
  type Table,
} from './table';

/** The column that receives the values of one kind in one unit. */
interface PivotColumn {
  index: number;
  name: string;
  unit: string;
  isPressurePart: boolean;
}

/** With more than this, the column holds free text and not the names of kinds. */
const MAX_PIVOT_COLUMN_COUNT = 100;

/** Returns the translator of the language in which Doselight wrote the table, if it did. */
function findOwnExportTranslator({ columns }: Table): Localization['t'] | undefined {
  const headers = columns.map(({ header }) => header.toLowerCase());
  return LANGUAGES.map(language => getI18n(language).t).find(t =>
    [t('backup:csv.header.measuredAt'), t('backup:csv.header.sugarContext')].every(header =>
      headers.includes(header.toLowerCase()),
    ),
  );
}

function findUserKind({ name, unit }: PivotColumn, t: Localization['t']): Column['userKind'] {
  if (BUILT_IN_KIND_IDS.some(kindId => t(`readings:kind.${kindId}`) === name)) {
    return undefined;
  }
  return unit === t('readings:unit.score')
    ? { type: 'symptom', name, unit: '' }
    : { type: 'custom', name, unit };
}

/** "Name" can head the names of kinds as well as those of people. */
function isKindNameColumn(column: Column): boolean {
  return (
    column.meaning.isPerson &&
    matchesMostSamples(column, cell => parseLabel(cell).subjects.length > 0)
  );
}

/**
 * Turns "Type, Value, Unit" into one column for each type and unit, so that such a table is read
 * like any other. A systolic and a diastolic row with the same time and person become one row.
 */
export function pivotTable(table: Table): Table {
  const ownExportTranslator = findOwnExportTranslator(table);
  const unchangedTable = { ...table, isOwnExport: ownExportTranslator !== undefined };
  const findColumn = (subject: Subject): Column | undefined =>
    table.columns.find(
      ({ meaning: { subjects } }) =>
        subjects.includes(subject) && subjects.every(other => [subject, 'value'].includes(other)),
    );
  const nameColumn = findColumn('kindName') ?? table.columns.find(isKindNameColumn);
  const valueColumn = findColumn('value');
  const unitColumn = findColumn('unit');
  if (!valueColumn || !(nameColumn ?? unitColumn)) {
    return unchangedTable;
  }

  const keptColumns = table.columns.filter(
    column => ![nameColumn, valueColumn, unitColumn].includes(column),
  );
  const keyColumns = keptColumns.filter(
    column =>
      column.meaning.isPerson ||
      listPossibleNames(column, table.rows).length > 0 ||
      matchesMostSamples(column, cell => parseTimestamp(cell) !== null),
  );
  const pivotColumns = new Map<string, PivotColumn>();
  const unpairedPressureRows = new Map<string, Row>();

  const valueHeader = valueColumn.header;

  function getPivotColumn(row: Row): PivotColumn {
    const name = removeFormulaEscape(getCell(row, nameColumn)) || valueHeader;
    const unit = removeFormulaEscape(getCell(row, unitColumn));
    const key = `${name}\n${unit}`;
    const pivotColumn = pivotColumns.get(key) ?? {
      index: table.columns.length + pivotColumns.size,
      name,
      unit,
      isPressurePart: parseLabel(name).subjects.some(
        subject => subject === 'systolic' || subject === 'diastolic',
      ),
    };
    pivotColumns.set(key, pivotColumn);
    return pivotColumn;
  }

  /** Returns the earlier row with the other part of the pressure, or else stores `row`. */
  function pairPressureRow(row: Row, index: number): Row {
    const key = keyColumns.map(column => getCell(row, column)).join();
    const earlierRow = unpairedPressureRows.get(key);
    if (earlierRow && earlierRow.cells[index] === undefined) {
      unpairedPressureRows.delete(key);
      return earlierRow;
    }
    unpairedPressureRows.set(key, row);
    return row;
  }

  const rows = table.rows.flatMap(sourceRow => {
    const value = getCell(sourceRow, valueColumn);
    if (isBlankCell(value) || sourceRow.hasExtraCells) {
      return sourceRow;
    }
    const row = { ...sourceRow, cells: [...sourceRow.cells] };
    const { index, isPressurePart } = getPivotColumn(row);
    const targetRow = isPressurePart ? pairPressureRow(row, index) : row;
    targetRow.cells[index] = value;
    return targetRow === row ? row : [];
  });
  if (pivotColumns.size > MAX_PIVOT_COLUMN_COUNT) {
    return unchangedTable;
  }

  const addedColumns = [...pivotColumns.values()].map(pivotColumn => {
    const { index, name, unit } = pivotColumn;
    return {
      ...createColumn(rows, index, unit ? `${name} (${unit})` : name, valueHeader),
      userKind: ownExportTranslator && findUserKind(pivotColumn, ownExportTranslator),
    };
  });
  return { ...unchangedTable, columns: [...keptColumns, ...addedColumns], rows };
}
