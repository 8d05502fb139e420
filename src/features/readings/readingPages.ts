import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ScopedQueryKey } from '../../shared/database/queryCache';
import { useDatabase } from '../../shared/database/useDatabaseQuery';
import type { Database, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { ListedReading, Reading } from './reading';
import { NEWEST_FIRST_SQL, SELECT_LISTED_READINGS_SQL } from './readingRepository';

const PAGE_SIZE = 50;

export interface ReadingPage {
  /** Newest first. */
  readings: ListedReading[];
  /** The `cursor` of the next page, or `null` on the last page. */
  nextCursor: Reading | null;
}

/** Lists the readings older than `cursor`. A `kindId` of `null` matches every kind. */
export function listReadingPage(
  database: Database,
  kindId: string | null,
  cursor: Reading | null,
): ReadingPage {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  if (kindId !== null) {
    conditions.push('kindId = ?');
    parameters.push(kindId);
  }
  if (cursor !== null) {
    conditions.push('(localDate, measuredAt, id) < (?, ?, ?)');
    parameters.push(cursor.localDate, cursor.measuredAt, cursor.id);
  }
  const readings = database.execute<ListedReading>(
    `${SELECT_LISTED_READINGS_SQL} WHERE ${conditions.join(' AND ')}
     ${NEWEST_FIRST_SQL} LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return { readings, nextCursor: readings[PAGE_SIZE - 1] ?? null };
}

export function useReadingPages(
  kindId: string | null,
): UseInfiniteQueryResult<InfiniteData<ReadingPage>> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['readings', 'pages', kindId] satisfies ScopedQueryKey,
    queryFn: ({ pageParam }) => listReadingPage(database, kindId, pageParam),
    initialPageParam: null as Reading | null,
    getNextPageParam: page => page.nextCursor,
  });
}
