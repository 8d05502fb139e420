import { logger } from '../logger';
import { fileStore } from './fileStore';

/** A failed deletion leaves the result of `operation` intact; the next start deletes again. */
export async function runWithTemporaryFiles<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } finally {
    await fileStore
      .deleteTemporaryFiles()
      .catch((error: unknown) => logger.logError('deleteTemporaryFiles', error));
  }
}
