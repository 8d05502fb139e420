import type { FileDialogs } from '../../src/shared/platform/FileDialogs';
import { chooseFile } from './chooseFile';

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
