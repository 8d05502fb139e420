import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import type { Database } from '../platform/DatabaseDriver';
import { useServices } from '../platform/PlatformServices';
import { useRequiredContext } from '../react/useRequiredContext';
import { type CurrentTime, readCurrentTime } from '../time/currentTime';
import type { ScopedQueryKey } from './queryCache';

/**
 * `queryKey` must hold every value that `readData` closes over. After a change of key the previous
 * result stays for a frame, so that the layout does not collapse. While `isSubscribed` is false,
 * a write does not cause a read.
 */
export function useDatabaseQuery<Data>(
  queryKey: ScopedQueryKey,
  readData: (database: Database, time: CurrentTime) => Data,
  isSubscribed = true,
): UseQueryResult<Data> {
  const database = useDatabase();
  const { clock } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => readData(database, readCurrentTime(clock)),
    placeholderData: keepPreviousData,
    subscribed: isSubscribed,
  });
}

/** Reads during the first render, for a single row that a component cannot render without. */
export function useDatabaseValue<Data>(
  queryKey: ScopedQueryKey,
  readData: (database: Database) => Data,
): Data {
  const database = useDatabase();
  const queryFn = (): Data => readData(database);
  return useQuery({ queryKey, queryFn, initialData: queryFn }).data as Data;
}

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
