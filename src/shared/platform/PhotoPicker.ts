export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' | 'unavailable' };

export const PHOTO_SIZE_PX = 512;

export interface PhotoPicker {
  /** Returns a JPEG without metadata that fits `PHOTO_SIZE_PX`, and leaves no temporary file. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
