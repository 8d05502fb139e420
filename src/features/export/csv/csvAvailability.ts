import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { IN_HISTORY_SQL } from '../../doses/doseStatus';

export type CsvKind = 'doses' | 'readings';

export function hasCsvRows(database: Database, kind: CsvKind, { nowMs }: CurrentTime): boolean {
  const rows =
    kind === 'doses'
      ? database.execute(`SELECT 1 FROM dose_events WHERE ${IN_HISTORY_SQL} LIMIT 1`, [nowMs])
      : database.execute('SELECT 1 FROM readings LIMIT 1');
  return rows.length > 0;
}

export function useHasCsvRows(kind: CsvKind): UseQueryResult<boolean> {
  return useDatabaseQuery([kind, 'hasCsvRows'], (database, time) =>
    hasCsvRows(database, kind, time),
  );
}
