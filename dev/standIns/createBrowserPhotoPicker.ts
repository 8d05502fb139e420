import { PHOTO_SIZE_PX, type PhotoPicker } from '../../src/shared/platform/PhotoPicker';
import type { PreviewState } from '../device/PreviewState';
import { chooseFile } from './browserFileDialogs';

const JPEG_QUALITY = 0.8;
const JPEG_DATA_URL_PREFIX = 'data:image/jpeg;base64,';

async function resizeToJpegBase64(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_SIZE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).slice(JPEG_DATA_URL_PREFIX.length);
}

/** The file dialog stands in for both the photo library and the camera. */
export function createBrowserPhotoPicker(state: PreviewState): PhotoPicker {
  return {
    async pickPhoto() {
      if (!state.isPhotoAccessAllowed) {
        return { status: 'denied' };
      }
      const file = await chooseFile('image/*');
      return file
        ? { status: 'picked', jpegBase64: await resizeToJpegBase64(file) }
        : { status: 'cancelled' };
    },
  };
}
