import { findProfile } from '../../features/profile/profileRepository';
import type { CommandContext } from '../CommandContext';
import { runBestEffort } from '../runBestEffort';

/**
 * Deletes temporary files, unused database files and every photo that the profile does not
 * reference. Never rejects: it runs again at each process start, which also covers a killed process.
 */
export function deleteUnusedFiles(context: CommandContext): Promise<void> {
  const { fileStore } = context.services;
  return runBestEffort(context, 'deleteUnusedFiles', () =>
    Promise.all([
      fileStore.deletePhotosExcept(findProfile(context.database)?.photoFileName ?? null),
      fileStore.deleteTemporaryFiles(),
      context.database.deleteUnusedFiles(),
    ]),
  );
}
