import omitBy from 'lodash/omitBy';
import { v4 as createUuid } from 'uuid';

import type { Database } from '../../../shared/platform/DatabaseDriver';
import { createReadingKind } from '../../readings/kinds/createReadingKind';
import { listReadingKinds, type UserKind } from '../../readings/kinds/kindRepository';
import type { ReadingKind } from '../../readings/kinds/readingKind';
import { getSettings } from '../../settings/settingsRepository';
import type { ImportFile } from '../file/readImportFile';
import type { Column, Table } from '../file/table';
import type { ImportChoices } from '../plan/importPlan';
import { findRoleKindId } from './columnRole';
import { detectRoles } from './detectRoles';
import { type AssignedColumn, type ColumnGroup, groupColumns } from './groupColumns';
import { describeNewKind, findUserKind } from './userKinds';

export interface AssignedTable extends Table {
  /** Without those that are empty throughout. */
  columns: AssignedColumn[];
  groups: ColumnGroup[];
}

interface Assignment {
  tables: AssignedTable[];
  /** The stored kinds, then those of `newKinds`. */
  kinds: ReadingKind[];
  newKinds: UserKind[];
}

/** Gives each column the role that the user chose, or else the one that its header and cells suggest. */
export function assignColumns(
  database: Database,
  file: ImportFile,
  choices: ImportChoices,
  profileName: string,
): Assignment {
  const storedKinds = listReadingKinds(database);
  const kinds = [...storedKinds];
  const newKinds: UserKind[] = [];

  function addKind(column: Column): ReadingKind {
    const userKind = { ...describeNewKind(column, kinds), id: createUuid() };
    const kind = createReadingKind({ ...userKind, isEnabled: 1 }, getSettings(database));
    newKinds.push(userKind);
    kinds.push(kind);
    return kind;
  }

  const tables = file.tables.map(table => {
    const hasChosenDate = table.columns.some(({ id }) => choices.roles[id] === 'date');
    const detectedRoles = omitBy(
      detectRoles(table, file.fileName, storedKinds, profileName),
      role => hasChosenDate && role === 'date',
    );
    const roles = { ...detectedRoles, ...choices.roles };
    const filledColumns = table.columns.filter(({ samples }) => samples.length > 0);
    const columns = filledColumns.map((column): AssignedColumn => {
      const role = roles[column.id] ?? 'ignored';
      const kind =
        role === 'newKind'
          ? (findUserKind(column, kinds) ?? addKind(column))
          : kinds.find(({ id }) => id === findRoleKindId(role));
      return { ...column, role, kind: kind ?? null };
    });
    return { ...table, columns, groups: groupColumns(columns) };
  });
  return { tables, kinds, newKinds };
}
