import { v4 as createUuid } from 'uuid';

import type { DraftPhoto } from '../../features/profile/profileDraft';
import type { FileStore } from '../../shared/platform/stores';
import type { CommandContext } from '../CommandContext';
import { deleteUnusedFiles } from './deleteUnusedFiles';

/** Returns the file name. A new one keeps the previous photo intact, and bypasses the image cache. */
async function storePhoto(fileStore: FileStore, photo: DraftPhoto): Promise<string> {
  if (photo.kind === 'stored') {
    return photo.fileName;
  }
  const fileName = `${createUuid()}.jpg`;
  await fileStore.writePhoto(fileName, photo.jpegBase64);
  return fileName;
}

/**
 * Stores `photo`, and calls `saveRows` to make the profile reference it. Then deletes the file that
 * is unreferenced: the previous photo, or the new one if `saveRows` rejected.
 */
export async function replacePhoto(
  context: CommandContext,
  photo: DraftPhoto | null,
  saveRows: (photoFileName: string | null) => Promise<void>,
): Promise<void> {
  try {
    await saveRows(photo && (await storePhoto(context.services.fileStore, photo)));
  } finally {
    await deleteUnusedFiles(context);
  }
}
