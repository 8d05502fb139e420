import memoize from 'lodash/memoize';

import type { SqlRow, SqlValue } from '../../../shared/platform/DatabaseDriver';
import type { BackupTable } from './BackupTable';

/** `subject` names a part of the payload. It must hold no text from the file, since it is logged. */
export class InvalidPayloadError extends Error {
  constructor(subject: string) {
    super(`The backup payload has an invalid ${subject}`);
    this.name = 'InvalidPayloadError';
  }
}

const listColumns = memoize((table: BackupTable) =>
  Object.entries(table.columns).map(([name, isValid]) => ({ name, isValid })),
);

/** `values` are in the order of `table.columns`. Throws `InvalidPayloadError`. */
export function parseRow(table: BackupTable, values: unknown): SqlRow {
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
  if (table.isRowConsistent && !table.isRowConsistent(row)) {
    throw new InvalidPayloadError(`combination of values in ${table.name}`);
  }
  return row;
}
