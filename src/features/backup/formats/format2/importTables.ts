import type { BackupTable } from '../BackupTable';
import { isInstant, isNonEmptyText, isText } from '../valueChecks';

export const IMPORT_TABLES: readonly BackupTable[] = [
  {
    name: 'reading_imports',
    columns: { id: isNonEmptyText, fileName: isText, importedAt: isInstant },
  },
];
