import type { SaveResult } from '../../src/shared/platform/FileDialogs';

interface FakeSaveDialog<File> {
  savedFiles: File[];
  saveFile: (file: File) => Promise<SaveResult>;
  cancelNextSave: () => void;
}

export function createFakeSaveDialog<File>(): FakeSaveDialog<File> {
  const savedFiles: File[] = [];
  let isNextSaveCancelled = false;

  return {
    savedFiles,
    async saveFile(file) {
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
