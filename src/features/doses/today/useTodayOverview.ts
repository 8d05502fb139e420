import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { readTodayOverview, type TodayOverview } from './todayOverview';

export function useTodayOverview(highlightedIds: string[]): UseQueryResult<TodayOverview> {
  return useDatabaseQuery(['doses', 'today', highlightedIds], (database, time) =>
    readTodayOverview(database, time, highlightedIds),
  );
}
