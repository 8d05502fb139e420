import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '../../shared/database/DatabaseContext';
import type { ScopedQueryKey } from '../../shared/database/queryCache';
import type { Reading, ReadingCategory } from './reading';
import { listReadingPage, type ReadingPage } from './readingPages';

export function useReadingPages(
  category: ReadingCategory | null,
): UseInfiniteQueryResult<InfiniteData<ReadingPage>> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['readings', 'pages', category] satisfies ScopedQueryKey,
    queryFn: ({ pageParam }) => listReadingPage(database, category, pageParam),
    initialPageParam: null as Reading | null,
    getNextPageParam: page => page.nextCursor,
  });
}
