import type { BackupTable } from '../BackupTable';
import {
  allowNull,
  isInstant,
  isLocalDate,
  isLocalTime,
  isNonEmptyText,
  isNonNegative,
  isText,
} from '../valueChecks';

export const IMPORT_TABLES: readonly BackupTable[] = [
  {
    name: 'reading_imports',
    columns: { id: isNonEmptyText, fileName: isText, importedAt: isInstant },
  },
  {
    name: 'imported_originals',
    columns: {
      readingId: isNonEmptyText,
      importId: isNonEmptyText,
      kindId: isNonEmptyText,
      measuredAt: isInstant,
      localDate: isLocalDate,
      localTime: isLocalTime,
      value1: isNonNegative,
      value2: allowNull(isNonNegative),
      value3: allowNull(isNonNegative),
    },
  },
];
