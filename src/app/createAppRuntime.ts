import type { CommandContext } from '../commands/CommandContext';
import type { ProgressListener } from '../shared/async/progress';
import type { Unsubscribe } from '../shared/platform/deviceSources';
import type { PlatformServices } from '../shared/platform/PlatformServices';
import { registerNotificationHandlers } from './registerNotificationHandlers';
import { startCommandContext } from './startCommandContext';

/** The part of the app that runs with or without a React tree. */
export interface AppRuntime {
  services: PlatformServices;
  /** Opens the database on the first call. After a rejection, the next call tries again. */
  getContext: () => Promise<CommandContext>;
  onMigrationProgress: (listener: ProgressListener) => Unsubscribe;
}

/** Every call of the result shares one call of `load`. After a rejection, the next one retries. */
export function cacheUntilRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | null = null;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}

/** Call once in each process, before any UI, so that a background action finds its handler. */
export function createAppRuntime(services: PlatformServices): AppRuntime {
  const progressListeners = new Set<ProgressListener>();
  const getContext = cacheUntilRejected(() =>
    startCommandContext(services, progress =>
      progressListeners.forEach(listener => listener(progress)),
    ),
  );
  registerNotificationHandlers(services, getContext);
  return {
    services,
    getContext,
    onMigrationProgress(listener) {
      progressListeners.add(listener);
      return () => progressListeners.delete(listener);
    },
  };
}
