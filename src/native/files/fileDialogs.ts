import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { appendFile, CachesDirectoryPath, read, stat, writeFile } from 'react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { FileDialogs, OpenResult } from '../../shared/platform/FileDialogs';
import { runWithTemporaryFiles } from '../storage/runWithTemporaryFiles';
import { catchCancellation, showSaveDialog } from './documentPicker';

// react-native-fs transfers base64 strings, and a whole file in one could exhaust Android's heap.
const CHUNK_BYTE_COUNT = 1024 * 1024;
const LOCAL_COPY_NAME = 'document';

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await writeFile(path, '', 'base64');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await appendFile(path, fromByteArray(chunk), 'base64');
  }
}

async function readBytes(path: string, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    bytes.set(toByteArray(await read(path, CHUNK_BYTE_COUNT, offset, 'base64')), offset);
  }
  return bytes;
}

/** Returns the path of the copy. Android's `content://` streams support neither size nor seeking. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // `copyError` can quote the file name, which is user data.
    throw new Error('keepLocalCopy resolved with the status error');
  }
  return decodeURI(copy.localUri);
}

async function pickAndReadFile(maxByteCount: number): Promise<OpenResult> {
  const responses = await pick().catch(catchCancellation);
  if (responses === null) {
    return { status: 'cancelled' };
  }
  const [{ uri, name, size: reportedSize }] = responses;
  const fileName = name ?? LOCAL_COPY_NAME;
  if (reportedSize !== null && reportedSize > maxByteCount) {
    return { status: 'tooLarge' };
  }
  // Android's keepLocalCopy fails for an empty file.
  if (reportedSize === 0) {
    return { status: 'opened', file: { fileName, bytes: new Uint8Array() } };
  }
  const path = await copyToCache(uri);
  // A cloud provider may report no size.
  const { size } = await stat(path);
  return size > maxByteCount
    ? { status: 'tooLarge' }
    : { status: 'opened', file: { fileName, bytes: await readBytes(path, size) } };
}

export const fileDialogs: FileDialogs = {
  saveFile: ({ fileName, mimeType, bytes }) =>
    runWithTemporaryFiles(async () => {
      const path = `${CachesDirectoryPath}/${fileName}`;
      await writeBytes(path, bytes);
      return showSaveDialog(path, fileName, mimeType);
    }),

  openFile: maxByteCount => runWithTemporaryFiles(() => pickAndReadFile(maxByteCount)),
};
