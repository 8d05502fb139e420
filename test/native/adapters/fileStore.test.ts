import type { FileStore } from '../../../src/shared/platform/stores';
import { createFileSystemModule } from '../mocks/createFileSystemModule';
import { loadAdapter, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

const JPEG_BASE64 = '/9j/2Q==';

describe.each(PLATFORMS)('file store on %s', platform => {
  function setUpFileStore(initialContents: Record<string, string | null> = {}) {
    const fileSystem = createFileSystemModule(initialContents);
    mockPlatform(platform, { RNFSManager: fileSystem });
    const fileStore: FileStore = loadAdapter('storage/fileStore').fileStore;
    return { fileStore, fileSystem };
  }

  it('reads a written photo', async () => {
    const { fileStore } = setUpFileStore();

    await fileStore.writePhoto('a.jpg', JPEG_BASE64);

    expect(await fileStore.readPhoto('a.jpg')).toBe(JPEG_BASE64);
  });

  it('reads null for a missing photo', async () => {
    const { fileStore } = setUpFileStore();

    expect(await fileStore.readPhoto('a.jpg')).toBeNull();
  });

  it('addresses a photo inside the data directory', () => {
    const { fileStore } = setUpFileStore();

    expect(fileStore.getPhotoUri('a.jpg')).toBe('file:///documents/data/photos/a.jpg');
  });

  it.each([
    ['b.jpg', ['b.jpg']],
    [null, []],
  ])('deletes every photo except %s', async (keptFileName, expectedNames) => {
    const { fileStore, fileSystem } = setUpFileStore();
    await fileStore.writePhoto('a.jpg', JPEG_BASE64);
    await fileStore.writePhoto('b.jpg', JPEG_BASE64);

    await fileStore.deletePhotosExcept(keptFileName);

    const entries = await fileSystem.readDir('/documents/data/photos');
    expect(entries.map(entry => entry.name)).toEqual(expectedNames);
  });

  it('deletes photos without an error before any was written', async () => {
    const { fileStore } = setUpFileStore();

    await expect(fileStore.deletePhotosExcept(null)).resolves.toBeUndefined();
  });

  it.each([
    ['/temporary/report.pdf', 'JVBERg=='],
    ['/temporary/app.doselight-Inbox', null],
    ['/caches/resized.jpg', JPEG_BASE64],
    ['/caches/0B6F4F0E-58C1-4B53-9A0B-0C6D2A6E9D11', null],
  ])('deletes the temporary entry %s', async (entryPath, contents) => {
    const { fileStore, fileSystem } = setUpFileStore({ [entryPath]: contents });

    await fileStore.deleteTemporaryFiles();

    expect(await fileSystem.exists(entryPath)).toBe(false);
  });

  it("keeps the system's cache directories", async () => {
    const { fileStore, fileSystem } = setUpFileStore({ '/caches/WebView': null });

    await fileStore.deleteTemporaryFiles();

    expect(await fileSystem.exists('/caches/WebView')).toBe(true);
  });
});
