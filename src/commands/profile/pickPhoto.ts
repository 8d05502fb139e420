import type { PhotoPickResult, PhotoSource } from '../../shared/platform/PhotoPicker';
import type { CommandContext } from '../CommandContext';

export function pickPhoto(context: CommandContext, source: PhotoSource): Promise<PhotoPickResult> {
  return context.services.photoPicker.pickPhoto(source);
}
