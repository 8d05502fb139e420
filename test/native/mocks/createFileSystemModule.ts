import path from 'node:path';

const FILE_TYPE = 0;
const DIRECTORY_TYPE = 1;

/** react-native-fs's native module over `contentsByPath`, in which `null` marks a directory. */
export function createFileSystemModule(initialContents: Record<string, string | null> = {}) {
  const contentsByPath = new Map(
    Object.entries({ '/documents': null, '/caches': null, '/temporary': null, ...initialContents }),
  ) as Map<string, string | null>;

  function assertExists(entryPath: string): void {
    if (!contentsByPath.has(entryPath)) {
      throw new Error(`ENOENT: ${entryPath}`);
    }
  }

  function getBytes(filePath: string): Buffer {
    assertExists(filePath);
    return Buffer.from(contentsByPath.get(filePath) ?? '', 'base64');
  }

  return {
    contentsByPath,
    RNFSDocumentDirectoryPath: '/documents',
    RNFSCachesDirectoryPath: '/caches',
    RNFSTemporaryDirectoryPath: '/temporary',
    RNFSFileTypeRegular: FILE_TYPE,
    RNFSFileTypeDirectory: DIRECTORY_TYPE,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    exists: async (entryPath: string) => contentsByPath.has(entryPath),
    mkdir: jest.fn(async (directoryPath: string) => void contentsByPath.set(directoryPath, null)),
    async readDir(directoryPath: string) {
      assertExists(directoryPath);
      return [...contentsByPath]
        .filter(([entryPath]) => path.dirname(entryPath) === directoryPath)
        .map(([entryPath, contents]) => ({
          path: entryPath,
          name: path.basename(entryPath),
          type: contents === null ? DIRECTORY_TYPE : FILE_TYPE,
        }));
    },
    async readFile(filePath: string) {
      assertExists(filePath);
      return contentsByPath.get(filePath);
    },
    async writeFile(filePath: string, base64: string) {
      assertExists(path.dirname(filePath));
      contentsByPath.set(filePath, base64);
    },
    async appendFile(filePath: string, base64: string) {
      const bytes = Buffer.concat([getBytes(filePath), Buffer.from(base64, 'base64')]);
      contentsByPath.set(filePath, bytes.toString('base64'));
    },
    read: async (filePath: string, length: number, position: number) =>
      getBytes(filePath).toString('base64', position, position + length),
    stat: async (filePath: string) => ({ size: getBytes(filePath).length }),
    async unlink(entryPath: string) {
      assertExists(entryPath);
      contentsByPath.delete(entryPath);
    },
  };
}

/** react-native-quick-base64's native module, which encodes the bytes of a file. */
export const QuickBase64 = {
  base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer: (base64: string) => new Uint8Array(Buffer.from(base64, 'base64')).buffer,
};
