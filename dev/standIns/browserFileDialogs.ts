import type { FileDialogs } from '../../src/shared/platform/FileDialogs';

/** Opens the browser's file dialog. Resolves `null` if it is cancelled. */
export function chooseFile(acceptedTypes: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A download stands in for the save dialog. The browser does not report a cancelled one. */
export const browserFileDialogs: FileDialogs = {
  saveFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve('saved');
  },

  async openFile(maxByteCount) {
    const file = await chooseFile('*/*');
    if (file === null) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'opened', file: { fileName: file.name, bytes } };
  },
};
