import { v4 as createUuid } from 'uuid';

import {
  type DraftPhoto,
  findNameError,
  type ProfileDraft,
} from '../../features/profile/profileDraft';
import { findProfile, replaceProfile } from '../../features/profile/profileRepository';
import type { FileStore } from '../../shared/platform/FileStore';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

/** Returns the file name. A new one keeps the previous photo intact, and bypasses the image cache. */
async function storePhoto(fileStore: FileStore, photo: DraftPhoto): Promise<string> {
  if (photo.kind === 'stored') {
    return photo.fileName;
  }
  const fileName = `${createUuid()}.jpg`;
  await fileStore.writePhoto(fileName, photo.jpegBase64);
  return fileName;
}

/** Never rejects: the profile is consistent either way, and the next save deletes what is left. */
async function deleteUnreferencedPhotos({ database, services }: CommandContext): Promise<void> {
  try {
    await services.fileStore.deletePhotosExcept(findProfile(database)?.photoFileName ?? null);
  } catch (error) {
    services.logger.logError('deleteUnreferencedPhotos', error);
  }
}

/** Creates or updates the profile. The previous photo is deleted only after the row is saved. */
export async function saveProfile(context: CommandContext, draft: ProfileDraft): Promise<void> {
  const nameError = findNameError(draft.name);
  if (nameError !== null) {
    throw new RangeError(`draft.name is invalid: ${nameError}`);
  }
  try {
    const photoFileName =
      draft.photo && (await storePhoto(context.services.fileStore, draft.photo));
    await runWrite(context, ['profile'], (database, time) => {
      const { id, createdAt } = findProfile(database) ?? {
        id: createUuid(),
        createdAt: time.nowMs,
      };
      replaceProfile(database, { id, name: draft.name.trim(), photoFileName, createdAt });
    });
  } finally {
    await deleteUnreferencedPhotos(context);
  }
}
