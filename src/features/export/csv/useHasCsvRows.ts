import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { type CsvKind, hasCsvRows } from './csvAvailability';

export function useHasCsvRows(kind: CsvKind): UseQueryResult<boolean> {
  return useDatabaseQuery([kind, 'hasCsvRows'], (database, time) =>
    hasCsvRows(database, kind, time),
  );
}
