import { DocumentDirectoryPath, mkdir } from 'react-native-fs';

/** The subdirectory of the documents directory that holds the database and the photos. */
export const DATA_DIRECTORY_NAME = 'data';

export const DATA_DIRECTORY_PATH = `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;

/**
 * Idempotent. Excludes the directory from iCloud backups; Android's manifest does the same there.
 * The default file protection is kept, so that a notification action can write on a locked phone.
 */
export function createDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
}
