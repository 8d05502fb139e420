import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  switch (query.status) {
    case 'pending':
      return <Skeleton />;
    case 'error':
      return <ErrorState onRetry={() => query.refetch()} />;
    case 'success':
      return children(query.data);
  }
}
