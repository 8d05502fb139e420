import mapValues from 'lodash/mapValues';

import type { SqlRow } from '../../../../shared/platform/DatabaseDriver';
import { CATEGORY_DEFINITIONS, FIELD_DEFINITIONS } from '../../../readings/categories';
import {
  READING_CATEGORIES,
  READING_FIELDS,
  type ReadingCategory,
  SUGAR_CONTEXTS,
} from '../../../readings/reading';
import type { BackupTable } from '../BackupTable';
import {
  allowNull,
  createEnumCheck,
  createIntegerCheck,
  createNumberCheck,
  isInstant,
  isLocalDate,
  isLocalTime,
  isNonEmptyText,
  isText,
  isTimeZone,
} from '../valueChecks';

function isReadingConsistent(row: SqlRow): boolean {
  const { fields, optionalFields } = CATEGORY_DEFINITIONS[row.category as ReadingCategory];
  return (
    (row.category === 'sugar') === (row.sugarContext !== null) &&
    READING_FIELDS.every(
      field => optionalFields.includes(field) || fields.includes(field) === (row[field] !== null),
    )
  );
}

export const READING_TABLES: readonly BackupTable[] = [
  {
    name: 'readings',
    isRowConsistent: isReadingConsistent,
    columns: {
      id: isNonEmptyText,
      category: createEnumCheck(READING_CATEGORIES),
      measuredAt: isInstant,
      timeZone: isTimeZone,
      localDate: isLocalDate,
      localTime: isLocalTime,
      ...mapValues(FIELD_DEFINITIONS, ({ min, max, isInteger }) =>
        allowNull(isInteger ? createIntegerCheck(min, max) : createNumberCheck(min, max)),
      ),
      sugarContext: allowNull(createEnumCheck(SUGAR_CONTEXTS)),
      note: isText,
    },
  },
];
