import { QueryClient } from '@tanstack/react-query';

/**
 * The first element of every query key, by which writes invalidate queries. `doses` covers
 * medicines too, and is also invalidated each minute, since a dose's status follows the clock.
 */
const QUERY_SCOPES = ['doses', 'readings', 'profile', 'settings', 'lock'] as const;

export type QueryScope = (typeof QUERY_SCOPES)[number];

export type ScopedQueryKey = readonly [QueryScope, ...unknown[]];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });
}

export async function invalidateScope(queryClient: QueryClient, scope: QueryScope): Promise<void> {
  // An invalidated inactive query would give stale data to the first render of its next screen.
  queryClient.removeQueries({ queryKey: [scope], type: 'inactive' });
  // Invalidation reuses a query's first read while it is in flight, although it predates the write.
  await queryClient.cancelQueries({ queryKey: [scope] });
  await queryClient.invalidateQueries({ queryKey: [scope] });
}

export async function invalidateAllScopes(queryClient: QueryClient): Promise<void> {
  await Promise.all(QUERY_SCOPES.map(scope => invalidateScope(queryClient, scope)));
}
