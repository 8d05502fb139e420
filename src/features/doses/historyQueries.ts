import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '../../shared/database/DatabaseContext';
import type { ScopedQueryKey } from '../../shared/database/queryCache';
import { useDatabaseValue } from '../../shared/database/useDatabaseQuery';
import { useServices } from '../../shared/platform/ServicesContext';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { LocalDate } from '../../shared/time/localDate';
import type { Medicine } from '../medicines/medicine';
import { listMedicinesWithHistory } from '../medicines/medicineRepository';
import { countEventsBefore } from './doseDeletion';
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

export function useHistoryMedicines(): Medicine[] {
  return useDatabaseValue(['doses', 'historyMedicines'], listMedicinesWithHistory);
}

/** `beforeDate` is exclusive. Returns 0 while it is `null`. */
export function useEventCountBefore(beforeDate: LocalDate | null): number {
  return useDatabaseValue(['doses', 'eventCountBefore', beforeDate], database =>
    beforeDate === null ? 0 : countEventsBefore(database, beforeDate),
  );
}
