import type { ImagePickerResponse } from 'react-native-image-picker';

import type { PhotoPicker } from '../../../src/shared/platform/PhotoPicker';
import { createFileSystemModule } from '../mocks/createFileSystemModule';
import { loadAdapter, mockPlatform, type PlatformName, PLATFORMS } from '../mocks/mockPlatform';

const PICKED_RESPONSE = { assets: [{ uri: 'file:///temporary/original.heic' }] };

function setUpPicker(platform: PlatformName, response: ImagePickerResponse = PICKED_RESPONSE) {
  const fileSystem = createFileSystemModule({
    '/temporary/original.heic': 'b3JpZ2luYWw=',
    '/caches/resized.jpg': '/9j/2Q==',
  });
  const launchPicker = jest.fn((_options, respond) => respond(response));
  const createResizedImage = jest.fn().mockResolvedValue({ path: '/caches/resized.jpg' });
  const requestPermission = jest.fn().mockResolvedValue('granted');
  mockPlatform(platform, {
    ImagePicker: { launchCamera: launchPicker, launchImageLibrary: launchPicker },
    ImageResizer: { createResizedImage },
    RNFSManager: fileSystem,
    RNPermissions: { request: requestPermission },
  });
  const picker: PhotoPicker = loadAdapter('photoPicker').photoPicker;
  return { picker, fileSystem, createResizedImage, requestPermission };
}

describe.each(PLATFORMS)('photo picker on %s', platform => {
  it.each(['library', 'camera'] as const)('returns the resized photo from the %s', async source => {
    const { picker } = setUpPicker(platform);

    expect(await picker.pickPhoto(source)).toEqual({ status: 'picked', jpegBase64: '/9j/2Q==' });
  });

  it('resizes to a 512 px JPEG without metadata', async () => {
    const { picker, createResizedImage } = setUpPicker(platform);

    await picker.pickPhoto('library');

    const [, width, height, format, ...otherArguments] = createResizedImage.mock.lastCall;
    expect({ width, height, format, keepMeta: otherArguments.at(-1) }).toEqual({
      width: 512,
      height: 512,
      format: 'JPEG',
      keepMeta: false,
    });
  });

  it('leaves no temporary file', async () => {
    const { picker, fileSystem } = setUpPicker(platform);

    await picker.pickPhoto('library');

    expect([...fileSystem.contentsByPath.keys()]).toEqual(['/documents', '/caches', '/temporary']);
  });

  it('returns the photo although a temporary file cannot be deleted', async () => {
    const { picker, fileSystem } = setUpPicker(platform);
    jest.spyOn(fileSystem, 'unlink').mockRejectedValue(new Error('EIO'));
    jest.spyOn(console, 'error').mockImplementation();

    expect(await picker.pickPhoto('camera')).toEqual({ status: 'picked', jpegBase64: '/9j/2Q==' });
  });

  it('deletes the original when resizing fails', async () => {
    const { picker, fileSystem, createResizedImage } = setUpPicker(platform);
    createResizedImage.mockRejectedValue(new Error('Unsupported image'));

    await expect(picker.pickPhoto('library')).rejects.toThrow('Unsupported image');

    expect(await fileSystem.exists('/temporary/original.heic')).toBe(false);
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ] as const)('maps the response %j to %s', async (response, expectedStatus) => {
    const { picker } = setUpPicker(platform, response);

    expect(await picker.pickPhoto('camera')).toEqual({ status: expectedStatus });
  });
});

describe('camera permission', () => {
  it.each([
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('maps the iOS status %s to %s', async (permissionStatus, expectedStatus) => {
    const { picker, requestPermission } = setUpPicker('ios');
    requestPermission.mockResolvedValue(permissionStatus);

    expect(await picker.pickPhoto('camera')).toEqual({ status: expectedStatus });
  });

  it.each([
    ['camera', 'android'],
    ['library', 'ios'],
  ] as const)('is not requested for the %s on %s', async (source, platform) => {
    const { picker, requestPermission } = setUpPicker(platform);

    await picker.pickPhoto(source);

    expect(requestPermission).not.toHaveBeenCalled();
  });
});
