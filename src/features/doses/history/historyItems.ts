import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';

import type { ScopedQueryKey } from '../../../shared/database/queryCache';
import { useDatabase } from '../../../shared/database/useDatabaseQuery';
import { useServices } from '../../../shared/platform/PlatformServices';
import { readCurrentTime } from '../../../shared/time/currentTime';
import type { LocalDate } from '../../../shared/time/localDate';
import type { DoseListItem } from '../doseListItems';
import { type DoseProgress, getDoseProgress } from '../doseProgress';
import { type HistoryFilter, type HistoryPage, listHistoryPage } from './doseHistory';

export interface HistoryDayItem extends DoseProgress {
  type: 'day';
  localDate: LocalDate;
  doseCount: number;
  /** The listed doses that are unresolved and can still be changed. */
  takeableDoses: DoseListItem[];
}

export interface HistoryDoseItem {
  type: 'dose';
  dose: DoseListItem;
  isFirst: boolean;
  isLast: boolean;
}

export type HistoryItem = HistoryDayItem | HistoryDoseItem;

/** Keeps the order of `doses`, and puts a header item before each day. */
export function createHistoryItems(doses: DoseListItem[]): HistoryItem[] {
  const dosesByDate = groupBy(doses, dose => dose.localDate);
  return Object.entries(dosesByDate).flatMap(([localDate, dayDoses]): HistoryItem[] => [
    {
      type: 'day',
      localDate,
      doseCount: dayDoses.length,
      takeableDoses: dayDoses.filter(dose => dose.isChangeable && dose.resolution === null),
      ...getDoseProgress(dayDoses),
    },
    ...dayDoses.map((dose, index): HistoryDoseItem => ({
      type: 'dose',
      dose,
      isFirst: index === 0,
      isLast: index === dayDoses.length - 1,
    })),
  ]);
}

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
