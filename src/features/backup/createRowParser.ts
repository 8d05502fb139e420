import memoize from 'lodash/memoize';

import type { SqlRow, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { LocalDate } from '../../shared/time/localDate';
import type { BackupTable } from './backupTables';
import { InvalidPayloadError } from './InvalidPayloadError';

/** Throws `InvalidPayloadError`. */
type RowParser = (table: BackupTable, values: unknown) => SqlRow;

const listColumns = memoize((table: BackupTable) =>
  Object.entries(table.columns).map(([name, isValid]) => ({ name, isValid })),
);

function parseValues(table: BackupTable, values: unknown): SqlRow {
  const columns = listColumns(table);
  if (!Array.isArray(values) || values.length !== columns.length) {
    throw new InvalidPayloadError(`value count in ${table.name}`);
  }
  const row: SqlRow = {};
  columns.forEach(({ name, isValid }, index) => {
    if (!isValid(values[index])) {
      throw new InvalidPayloadError(`${table.name}.${name}`);
    }
    row[name] = values[index] as SqlValue;
  });
  return row;
}

/** The parser remembers the keys of earlier rows, so create one for each payload. */
export function createRowParser(today: LocalDate): RowParser {
  const getKeys: (tableName: string) => Set<unknown> = memoize(() => new Set<unknown>());

  function addUniqueKeys(table: BackupTable, row: SqlRow): void {
    const keys = getKeys(table.name);
    for (const key of table.listUniqueKeys?.(row) ?? [row.id]) {
      if (keys.has(key)) {
        throw new InvalidPayloadError(`duplicate in ${table.name}`);
      }
      keys.add(key);
    }
  }

  return (table, values) => {
    const { name, medicineIdColumn, isRowConsistent } = table;
    const row = parseValues(table, values);
    if (isRowConsistent && !isRowConsistent(row, today)) {
      throw new InvalidPayloadError(`combination of values in ${name}`);
    }
    if (medicineIdColumn && !getKeys('medicines').has(row[medicineIdColumn])) {
      throw new InvalidPayloadError(`${name}.${medicineIdColumn}`);
    }
    addUniqueKeys(table, row);
    return row;
  };
}
