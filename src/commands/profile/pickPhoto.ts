import type { PhotoPickResult, PhotoSource } from '../../shared/platform/PhotoPicker';
import type { CommandContext } from '../CommandContext';

/** Never rejects: an image that cannot be decoded is `unavailable`, since a retry would fail too. */
export async function pickPhoto(
  { services }: CommandContext,
  source: PhotoSource,
): Promise<PhotoPickResult> {
  try {
    return await services.photoPicker.pickPhoto(source);
  } catch (error) {
    services.logger.logError('pickPhoto', error);
    return { status: 'unavailable' };
  }
}
