import type { createFileSystemModule } from './createFileSystemModule';
import type { PlatformName } from './mockPlatform';

interface SaveOptions {
  sourceUris: [string];
  fileName: string;
}

export const CANCELLATION_ERROR = Object.assign(new Error('cancelled'), {
  code: 'OPERATION_CANCELED',
});

/** The document picker's native module. `savedDocuments` lists what the user would receive. */
export function createDocumentPickerModule(
  platform: PlatformName,
  fileSystem: ReturnType<typeof createFileSystemModule>,
) {
  const savedDocuments: { name?: string; base64: unknown }[] = [];
  const responses = [{ uri: 'content://target', name: null, error: null as string | null }];

  const presentSaveDialog = jest.fn(async ({ sourceUris, fileName }: SaveOptions) => {
    const sourcePath = decodeURI(new URL(sourceUris[0]).pathname);
    const name = platform === 'android' ? fileName : sourcePath.split('/').pop();
    savedDocuments.push({ name, base64: await fileSystem.readFile(sourcePath) });
    return responses;
  });

  return {
    savedDocuments,
    presentSaveDialog,
    saveDocument: presentSaveDialog,
    writeDocuments: platform === 'android' ? jest.fn(async () => responses) : presentSaveDialog,
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
  };
}
