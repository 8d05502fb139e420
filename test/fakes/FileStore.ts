import pickBy from 'lodash/pickBy';

import type { FileStore } from '../../src/shared/platform/stores';
import type { DeviceState } from './DeviceState';

export interface FakeFileStore extends FileStore {
  listPhotos: () => string[];
  writeTemporaryFile: (fileName: string, contents: string) => void;
  listTemporaryFiles: () => string[];
}

export function createFakeFileStore(state: DeviceState): FakeFileStore {
  return {
    async writePhoto(fileName, jpegBase64) {
      state.photos[fileName] = jpegBase64;
    },
    readPhoto: async fileName => state.photos[fileName] ?? null,
    getPhotoUri: fileName => `data:image/jpeg;base64,${state.photos[fileName] ?? ''}`,
    async deletePhotosExcept(keptFileName) {
      state.photos = pickBy(state.photos, (_jpegBase64, fileName) => fileName === keptFileName);
    },
    async deleteTemporaryFiles() {
      state.temporaryFiles = {};
    },
    listPhotos: () => Object.keys(state.photos),
    writeTemporaryFile(fileName, contents) {
      state.temporaryFiles[fileName] = contents;
    },
    listTemporaryFiles: () => Object.keys(state.temporaryFiles),
  };
}
