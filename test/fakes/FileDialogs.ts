import type { FileContents, FileDialogs, OutputFile } from '../../src/shared/platform/FileDialogs';
import { createFailureSwitch, type FailureControl } from './createFailureSwitch';
import { createFakeSaveDialog } from './createFakeSaveDialog';

export interface FakeFileDialogs extends FileDialogs, FailureControl {
  savedFiles: OutputFile[];
  cancelNextSave: () => void;
  /** Applies to one `openFile` call. A call without a file is cancelled. */
  setNextFile: (file: FileContents) => void;
}

export function createFakeFileDialogs(): FakeFileDialogs {
  const failureSwitch = createFailureSwitch();
  const saveDialog = createFakeSaveDialog<OutputFile>(failureSwitch);
  let nextFile: FileContents | null = null;

  return {
    ...saveDialog,
    async openFile(maxByteCount) {
      failureSwitch.throwPendingError();
      const file = nextFile;
      nextFile = null;
      if (file === null) {
        return { status: 'cancelled' };
      }
      return file.bytes.length > maxByteCount ? { status: 'tooLarge' } : { status: 'opened', file };
    },
    setNextFile(file) {
      nextFile = file;
    },
  };
}
