import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../../src/shared/platform/PhotoPicker';
import { createFailureSwitch, type FailureControl } from './createFailureSwitch';

export interface FakePhotoPicker extends PhotoPicker, FailureControl {
  /** Applies to one `pickPhoto` call. A call without a result is cancelled. */
  setNextResult: (result: PhotoPickResult) => void;
  requestedSources: PhotoSource[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const { failNextCall, throwPendingError } = createFailureSwitch();
  const requestedSources: PhotoSource[] = [];
  let nextResult: PhotoPickResult = { status: 'cancelled' };

  return {
    requestedSources,
    failNextCall,
    async pickPhoto(source) {
      throwPendingError();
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
