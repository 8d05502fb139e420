import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { readFile } from 'react-native-fs';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import {
  PHOTO_SIZE_PX,
  type PhotoPicker,
  type PhotoPickResult,
  type PhotoSource,
} from '../shared/platform/PhotoPicker';
import { runWithTemporaryFiles } from './storage/runWithTemporaryFiles';

const JPEG_QUALITY_PERCENT = 85;

async function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'library') {
    return launchImageLibrary({ mediaType: 'photo' });
  }
  // image-picker never reports a refused camera on iOS. Android's camera app needs no permission.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      return { errorCode: status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission' };
    }
  }
  return launchCamera({ mediaType: 'photo', cameraType: 'front' });
}

/** By default the resizer keeps the aspect ratio and drops all metadata, the location included. */
async function resizeToJpegBase64(uri: string): Promise<string> {
  const { path } = await ImageResizer.createResizedImage(
    uri,
    PHOTO_SIZE_PX,
    PHOTO_SIZE_PX,
    'JPEG',
    JPEG_QUALITY_PERCENT,
  );
  return readFile(path, 'base64');
}

async function toPickResult(response: ImagePickerResponse): Promise<PhotoPickResult> {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    return { status: response.errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  return { status: 'picked', jpegBase64: await resizeToJpegBase64(uri) };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: source => runWithTemporaryFiles(async () => toPickResult(await launchPicker(source))),
};
