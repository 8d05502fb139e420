import { useQuery } from '@tanstack/react-query';

import type { ScopedQueryKey } from '../../shared/database/queryCache';
import { useServices } from '../../shared/platform/PlatformServices';

const QUERY_KEY: ScopedQueryKey = ['settings', 'hasRequestedNotificationPermission'];

/** True while the flag is loading, since only a restore at first launch leaves it unset. */
export function useHasRequestedPermission(): boolean {
  const { flagStore } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => flagStore.getFlag('hasRequestedNotificationPermission'),
  });
  return query.data ?? true;
}
