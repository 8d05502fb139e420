import type { SaveResult } from '../../src/shared/platform/FileDialogs';
import { createFailureSwitch, type FailureControl } from './createFailureSwitch';

interface FakeSaveDialog<File> extends FailureControl {
  savedFiles: File[];
  saveFile: (file: File) => Promise<SaveResult>;
  cancelNextSave: () => void;
}

export function createFakeSaveDialog<File>(
  { failNextCall, throwPendingError } = createFailureSwitch(),
): FakeSaveDialog<File> {
  const savedFiles: File[] = [];
  let isNextSaveCancelled = false;

  return {
    savedFiles,
    failNextCall,
    async saveFile(file) {
      throwPendingError();
      if (isNextSaveCancelled) {
        isNextSaveCancelled = false;
        return 'cancelled';
      }
      savedFiles.push(file);
      return 'saved';
    },
    cancelNextSave() {
      isNextSaveCancelled = true;
    },
  };
}
