import type { DatabaseDriver } from '../../../src/shared/platform/DatabaseDriver';
import { createFileSystemModule } from '../mocks/createFileSystemModule';
import { loadAdapter, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

describe.each(PLATFORMS)('database driver on %s', platform => {
  function setUpDriver() {
    const fileSystem = createFileSystemModule();
    const sqlite = { open: jest.fn(), execute: jest.fn(() => ({ results: [{ rowCount: 2 }] })) };
    mockPlatform(platform, { RNFSManager: fileSystem });
    jest.doMock('react-native-nitro-modules', () => ({
      NitroModules: { createHybridObject: () => sqlite },
    }));
    const driver: DatabaseDriver = loadAdapter(
      'storage/createDatabaseDriver',
    ).createDatabaseDriver();
    return { driver, fileSystem, sqlite };
  }

  it('opens the file in a directory that is excluded from backups', async () => {
    const { driver, fileSystem, sqlite } = setUpDriver();

    await driver.open(0);

    expect(sqlite.open).toHaveBeenCalledWith('doselight.sqlite', 'data');
    expect(fileSystem.mkdir.mock.calls).toEqual([
      ['/documents/data', { NSURLIsExcludedFromBackupKey: true }],
    ]);
  });

  it('returns one connection to concurrent callers', async () => {
    const { driver } = setUpDriver();

    const [firstDatabase, secondDatabase] = await Promise.all([driver.open(0), driver.open(0)]);

    expect(secondDatabase).toBe(firstDatabase);
  });

  it('returns the same connection to a later caller', async () => {
    const { driver } = setUpDriver();
    const firstDatabase = await driver.open(0);

    expect(await driver.open(0)).toBe(firstDatabase);
  });

  it('opens again after a failure', async () => {
    const { driver, sqlite } = setUpDriver();
    sqlite.open.mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await expect(driver.open(0)).rejects.toThrow('disk I/O error');

    await driver.open(0);

    expect(sqlite.open).toHaveBeenCalledTimes(2);
  });

  it('passes positional parameters', async () => {
    const { driver, sqlite } = setUpDriver();
    const database = await driver.open(0);

    database.execute('SELECT ?, ?', ['text', null]);

    expect(sqlite.execute).toHaveBeenCalledWith('doselight.sqlite', 'SELECT ?, ?', ['text', null]);
  });

  it('returns rows synchronously', async () => {
    const database = await setUpDriver().driver.open(0);

    expect(database.execute('SELECT 2 AS rowCount')).toEqual([{ rowCount: 2 }]);
  });
});
