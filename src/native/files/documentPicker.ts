import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';

import type { SaveResult } from '../../shared/platform/FileDialogs';

/** The picker reports a cancelled dialog as a rejection. */
export function catchCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Android suggests `fileName`, and iOS the last segment of `sourcePath`. */
export async function showSaveDialog(
  sourcePath: string,
  fileName: string,
  mimeType: string,
): Promise<SaveResult> {
  const responses = await saveDocuments({
    sourceUris: [encodeURI(`file://${sourcePath}`)],
    fileName,
    mimeType,
    copy: true,
  }).catch(catchCancellation);
  if (responses === null) {
    return 'cancelled';
  }
  if (responses[0].error) {
    throw new Error('saveDocuments resolved with an error');
  }
  return 'saved';
}
