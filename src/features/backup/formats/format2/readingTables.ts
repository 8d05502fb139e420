import type { SqlRow } from '../../../../shared/platform/DatabaseDriver';
import { createReadingKind } from '../../../readings/kinds/createReadingKind';
import {
  BUILT_IN_KIND_IDS,
  listFields,
  type ReadingKind,
  type ReadingKindType,
  USER_KIND_TYPES,
} from '../../../readings/kinds/readingKind';
import { READING_CONTEXTS, VALUE_COLUMNS, type ValueColumn } from '../../../readings/reading';
import { reminderSchema } from '../../../readings/reminders/reminderRepository';
import { STORED_UNITS } from '../../../settings/units';
import type { BackupTable } from '../BackupTable';
import {
  allowNull,
  createEnumCheck,
  createIntegerCheck,
  createJsonCheck,
  createNumberCheck,
  isFlag,
  isInstant,
  isLocalDate,
  isLocalTime,
  isNonEmptyText,
  isNonNegative,
  isPositiveInteger,
  isText,
  isTimeZone,
  type ValueCheck,
} from '../valueChecks';

const isContext = allowNull(createEnumCheck(READING_CONTEXTS));

function createValueCheck(kind: ReadingKind, column: ValueColumn): ValueCheck {
  const field = listFields(kind).find(candidate => candidate.column === column);
  if (field === undefined) {
    return value => value === null;
  }
  const isInRange = (field.isInteger ? createIntegerCheck : createNumberCheck)(
    field.min,
    field.max,
  );
  return kind.optionalFields.includes(field) ? allowNull(isInRange) : isInRange;
}

function createReadingCheck(type: ReadingKindType): (row: SqlRow) => boolean {
  const kind = createReadingKind(
    { id: type, type, name: '', unit: '', isEnabled: 1 },
    STORED_UNITS,
  );
  const checks = VALUE_COLUMNS.map(column => ({ column, isValid: createValueCheck(kind, column) }));
  const hasContext = kind.contexts.length > 0;
  return row =>
    hasContext === (row.context !== null) &&
    checks.every(({ column, isValid }) => isValid(row[column]));
}

const BUILT_IN_READING_CHECKS = Object.fromEntries(
  BUILT_IN_KIND_IDS.map(kindId => [kindId, createReadingCheck(kindId)]),
);
// A row's `kindId` does not distinguish `symptom` from `custom`, whose limits are the wider ones.
const isUserKindReading = createReadingCheck('custom');

export const READING_TABLES: readonly BackupTable[] = [
  {
    name: 'reading_kinds',
    columns: {
      id: isNonEmptyText,
      type: createEnumCheck([...BUILT_IN_KIND_IDS, ...USER_KIND_TYPES]),
      name: isText,
      unit: isText,
      isEnabled: isFlag,
      wasEverEnabled: isFlag,
      position: isPositiveInteger,
    },
  },
  {
    name: 'target_ranges',
    columns: {
      kindId: isNonEmptyText,
      valueColumn: createEnumCheck(VALUE_COLUMNS),
      context: isContext,
      minValue: allowNull(isNonNegative),
      maxValue: allowNull(isNonNegative),
    },
  },
  {
    name: 'reading_reminders',
    columns: {
      id: isNonEmptyText,
      kindId: isNonEmptyText,
      times: createJsonCheck(reminderSchema.extract('times')),
      weekdays: createJsonCheck(reminderSchema.extract('weekdays')),
      endDate: allowNull(isLocalDate),
    },
  },
  {
    name: 'readings',
    isRowConsistent: row => (BUILT_IN_READING_CHECKS[String(row.kindId)] ?? isUserKindReading)(row),
    columns: {
      id: isNonEmptyText,
      kindId: isNonEmptyText,
      measuredAt: isInstant,
      timeZone: isTimeZone,
      localDate: isLocalDate,
      localTime: isLocalTime,
      value1: isNonNegative,
      value2: allowNull(isNonNegative),
      value3: allowNull(isNonNegative),
      context: isContext,
      note: isText,
      importId: allowNull(isNonEmptyText),
    },
  },
];
