import type { Logger } from '../shared/platform/PlatformServices';

/** Omits an error's other properties, and any other thrown value, which may hold user data. */
function describeError(error: unknown): string {
  return error instanceof Error ? `${error.name}: ${error.message}` : `thrown ${typeof error}`;
}

export const logger: Logger = {
  logError(operation, error) {
    console.error(`${operation} failed: ${describeError(error)}`);
  },
};
