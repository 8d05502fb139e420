import { randomBytes } from 'node:crypto';

import type { FileDialogs } from '../../../src/shared/platform/FileDialogs';
import {
  CANCELLATION_ERROR,
  createDocumentPickerModule,
} from '../mocks/createDocumentPickerModule';
import { createFileSystemModule, QuickBase64 } from '../mocks/createFileSystemModule';
import { loadAdapter, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

const MULTI_CHUNK_BYTES = randomBytes(2_200_000);
const CSV_FILE = { fileName: 'a b.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2, 3) };
const COPY_PATH = '/caches/document';

describe.each(PLATFORMS)('file dialogs on %s', platform => {
  function setUpDialogs(
    pickedBytes = Buffer.of(1, 2, 3),
    size: number | null = pickedBytes.length,
  ) {
    const fileSystem = createFileSystemModule();
    const picker = createDocumentPickerModule(platform, fileSystem);
    picker.pick.mockResolvedValue([{ uri: 'content://source', name: 'a.doselight', size }]);
    picker.keepLocalCopy.mockImplementation(async () => {
      await fileSystem.writeFile(COPY_PATH, pickedBytes.toString('base64'));
      const hasFailed = platform === 'android' && pickedBytes.length === 0;
      return [{ status: hasFailed ? 'error' : 'success', localUri: `file://${COPY_PATH}` }];
    });
    mockPlatform(platform, { QuickBase64, RNDocumentPicker: picker, RNFSManager: fileSystem });
    const fileDialogs: FileDialogs = loadAdapter('files/fileDialogs').fileDialogs;
    return { fileDialogs, fileSystem, picker };
  }

  it('saves a file under its name', async () => {
    const { fileDialogs, picker } = setUpDialogs();

    await fileDialogs.saveFile(CSV_FILE);

    expect(picker.savedDocuments).toEqual([{ name: 'a b.csv', base64: 'AQID' }]);
  });

  it('saves every byte of a file of several chunks', async () => {
    const { fileDialogs, picker } = setUpDialogs();

    await fileDialogs.saveFile({ ...CSV_FILE, bytes: new Uint8Array(MULTI_CHUNK_BYTES) });

    expect(picker.savedDocuments[0]?.base64).toBe(MULTI_CHUNK_BYTES.toString('base64'));
  });

  it('rejects a save that resolves with an error', async () => {
    const { fileDialogs, picker } = setUpDialogs();
    picker.writeDocuments.mockResolvedValue([{ uri: '', name: null, error: 'No data was copied' }]);

    await expect(fileDialogs.saveFile(CSV_FILE)).rejects.toThrow('saveDocuments');
  });

  it.each([
    ['successful', () => Promise.resolve([{ uri: '', name: null, error: null }])],
    ['cancelled', () => Promise.reject(CANCELLATION_ERROR)],
    ['failed', () => Promise.reject(new Error('ENOSPC'))],
  ])('leaves no temporary file after a %s save', async (_, presentSaveDialog) => {
    const { fileDialogs, fileSystem, picker } = setUpDialogs();
    picker.presentSaveDialog.mockImplementation(presentSaveDialog);

    await Promise.allSettled([fileDialogs.saveFile(CSV_FILE)]);

    expect(await fileSystem.readDir('/caches')).toEqual([]);
  });

  it.each([[[1, 2, 3]], [[]]])('opens a file with the bytes %j', async byteValues => {
    const { fileDialogs } = setUpDialogs(Buffer.from(byteValues));

    expect(await fileDialogs.openFile(3)).toEqual({
      status: 'opened',
      file: { fileName: 'a.doselight', bytes: new Uint8Array(byteValues) },
    });
  });

  it('reads every byte of a file of several chunks', async () => {
    const { fileDialogs } = setUpDialogs(MULTI_CHUNK_BYTES);

    const result = await fileDialogs.openFile(Infinity);

    expect(result.status === 'opened' && MULTI_CHUNK_BYTES.equals(result.file.bytes)).toBe(true);
  });

  it.each([3, null])('refuses a file over the limit whose reported size is %p', async size => {
    const { fileDialogs, fileSystem } = setUpDialogs(Buffer.of(1, 2, 3), size);
    jest.spyOn(fileSystem, 'read').mockRejectedValue(new Error('The file must not be read'));

    expect(await fileDialogs.openFile(2)).toEqual({ status: 'tooLarge' });
  });

  it('rejects a copy that resolves with an error', async () => {
    const { fileDialogs, picker } = setUpDialogs();
    picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

    await expect(fileDialogs.openFile(3)).rejects.toThrow('keepLocalCopy');
  });

  it('leaves no copy of an opened file', async () => {
    const { fileDialogs, fileSystem } = setUpDialogs();

    await fileDialogs.openFile(3);

    expect(await fileSystem.readDir('/caches')).toEqual([]);
  });
});
