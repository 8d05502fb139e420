import type { QueryClient } from '@tanstack/react-query';

import type { ScheduleSnapshot } from '../features/reminders/scheduleSnapshot';
import type { AppDatabase } from '../shared/database/AppDatabase';
import { createQueryClient } from '../shared/database/queryCache';
import type { PlatformServices } from '../shared/platform/PlatformServices';
import { type AppStore, createAppStore } from './store';

interface NotificationSyncState {
  /** Settles when every requested sync has finished. */
  queue: Promise<void>;
  /** The permissions, labels and zone under which this process last created every notification. */
  appliedConfiguration: string | null;
  /** `headless` from a notification event until the user opens the app; `null` before either. */
  processMode: 'headless' | 'opened' | null;
  /** The input of the last sync, which the sync after `runRecordWrite` reuses. */
  snapshot: ScheduleSnapshot | null;
}

/** One for each process, shared by the UI and the notification handlers. */
export interface CommandContext {
  services: PlatformServices;
  database: AppDatabase;
  queryClient: QueryClient;
  store: AppStore;
  notificationSync: NotificationSyncState;
}

export function createCommandContext(
  services: PlatformServices,
  database: AppDatabase,
): CommandContext {
  return {
    services,
    database,
    queryClient: createQueryClient(),
    store: createAppStore(),
    notificationSync: {
      queue: Promise.resolve(),
      appliedConfiguration: null,
      processMode: null,
      snapshot: null,
    },
  };
}
