import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import { type ReadingFilter, readTrend, type Trend } from './trend';

export function useTrend(filter: ReadingFilter): UseQueryResult<Trend> {
  return useDatabaseQuery(['readings', 'trend', filter], database => readTrend(database, filter));
}
