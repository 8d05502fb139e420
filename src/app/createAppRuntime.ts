import type { CommandContext } from '../commands/CommandContext';
import type { PlatformServices } from '../shared/platform/PlatformServices';
import { registerNotificationHandlers } from './registerNotificationHandlers';
import { startCommandContext } from './startCommandContext';

/** The part of the app that runs with or without a React tree. */
export interface AppRuntime {
  services: PlatformServices;
  /** Opens the database on the first call. After a rejection, the next call tries again. */
  getContext: () => Promise<CommandContext>;
}

/** Call once in each process, before any UI, so that a background action finds its handler. */
export function createAppRuntime(services: PlatformServices): AppRuntime {
  let contextPromise: Promise<CommandContext> | null = null;

  function getContext(): Promise<CommandContext> {
    contextPromise ??= startCommandContext(services).catch((error: unknown) => {
      contextPromise = null;
      throw error;
    });
    return contextPromise;
  }

  registerNotificationHandlers(services, getContext);
  return { services, getContext };
}
