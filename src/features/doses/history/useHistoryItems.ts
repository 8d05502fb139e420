import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '../../../shared/database/DatabaseContext';
import type { ScopedQueryKey } from '../../../shared/database/queryCache';
import { useServices } from '../../../shared/platform/ServicesContext';
import { readCurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import { type HistoryFilter, type HistoryPage, listHistoryPage } from './doseHistory';
import { createHistoryItems, type HistoryItem } from './historyItems';

function selectItems({ pages }: InfiniteData<HistoryPage>): HistoryItem[] {
  return createHistoryItems(pages.flatMap(page => page.doses));
}

export function useHistoryItems(filter: HistoryFilter): UseInfiniteQueryResult<HistoryItem[]> {
  const database = useDatabase();
  const { clock } = useServices();

  return useInfiniteQuery({
    queryKey: ['doses', 'history', filter] satisfies ScopedQueryKey,
    queryFn: ({ pageParam }) =>
      listHistoryPage(database, filter, pageParam, readCurrentTime(clock)),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: page => page.nextBeforeDate,
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}
