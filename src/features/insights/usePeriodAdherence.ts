import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { DateRange } from '../../shared/time/localDate';
import { type PeriodAdherence, readPeriodAdherence } from './periodAdherence';

export function usePeriodAdherence(range: DateRange): UseQueryResult<PeriodAdherence> {
  return useDatabaseQuery(['doses', 'periodAdherence', range], (database, time) =>
    readPeriodAdherence(database, time, range),
  );
}
