import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../../src/shared/platform/PhotoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  /** Applies to one `pickPhoto` call. A call without a result is cancelled. */
  setNextResult: (result: PhotoPickResult) => void;
  requestedSources: PhotoSource[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const requestedSources: PhotoSource[] = [];
  let nextResult: PhotoPickResult = { status: 'cancelled' };

  return {
    requestedSources,
    async pickPhoto(source) {
      const result = nextResult;
      nextResult = { status: 'cancelled' };
      requestedSources.push(source);
      return result;
    },
    setNextResult(result) {
      nextResult = result;
    },
  };
}
