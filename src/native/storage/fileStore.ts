import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  type ReadDirItem,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from 'react-native-fs';

import type { FileStore } from '../../shared/platform/stores';
import { createDataDirectory, DATA_DIRECTORY_PATH } from './dataDirectory';

const PHOTO_DIRECTORY_PATH = `${DATA_DIRECTORY_PATH}/photos`;

// The document picker copies a file into a directory named by a UUID or, on iOS, `*-Inbox`. Other
// directories belong to the system and the web view, and may be in use or undeletable.
const PICKER_DIRECTORY_PATTERN = /^[\da-f-]{36}$|-Inbox$/i;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY_PATH}/${fileName}`;
}

function isTemporaryEntry(entry: ReadDirItem): boolean {
  return entry.isFile() || PICKER_DIRECTORY_PATTERN.test(entry.name);
}

async function deleteEntries(
  directoryPath: string,
  shouldDelete: (entry: ReadDirItem) => boolean,
): Promise<void> {
  if (await exists(directoryPath)) {
    const entries = await readDir(directoryPath);
    await Promise.all(entries.filter(shouldDelete).map(entry => unlink(entry.path)));
  }
}

export const fileStore: FileStore = {
  async writePhoto(fileName, jpegBase64) {
    await createDataDirectory();
    await mkdir(PHOTO_DIRECTORY_PATH);
    await writeFile(getPhotoPath(fileName), jpegBase64, 'base64');
  },

  async readPhoto(fileName) {
    const photoPath = getPhotoPath(fileName);
    return (await exists(photoPath)) ? readFile(photoPath, 'base64') : null;
  },

  getPhotoUri: fileName => `file://${getPhotoPath(fileName)}`,

  deletePhotosExcept: keptFileName =>
    deleteEntries(PHOTO_DIRECTORY_PATH, entry => entry.name !== keptFileName),

  async deleteTemporaryFiles() {
    // In sequence, because both paths name the same directory on Android.
    await deleteEntries(TemporaryDirectoryPath, isTemporaryEntry);
    await deleteEntries(CachesDirectoryPath, isTemporaryEntry);
  },
};
