import { findProfile } from '../../features/profile/profileRepository';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { PlatformServices } from '../../shared/platform/PlatformServices';

/**
 * Deletes temporary files and every photo that the profile does not reference. Never rejects: it
 * runs again at each process start, which also covers a process killed during an export.
 */
export async function deleteUnusedFiles(
  { fileStore, logger }: PlatformServices,
  database: Database,
): Promise<void> {
  try {
    await Promise.all([
      fileStore.deletePhotosExcept(findProfile(database)?.photoFileName ?? null),
      fileStore.deleteTemporaryFiles(),
    ]);
  } catch (error) {
    logger.logError('deleteUnusedFiles', error);
  }
}
