import type { FileContents, FileDialogs, OutputFile } from '../../src/shared/platform/FileDialogs';
import { createFakeSaveDialog } from './createFakeSaveDialog';

export interface FakeFileDialogs extends FileDialogs {
  savedFiles: OutputFile[];
  cancelNextSave: () => void;
  /** Applies to one `openFile` call. A call without a file is cancelled. */
  setNextFile: (file: FileContents) => void;
}

export function createFakeFileDialogs(): FakeFileDialogs {
  const saveDialog = createFakeSaveDialog<OutputFile>();
  let nextFile: FileContents | null = null;

  return {
    ...saveDialog,
    async openFile(maxByteCount) {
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
