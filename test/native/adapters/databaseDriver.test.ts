import type { DatabaseDriver } from '../../../src/shared/platform/DatabaseDriver';
import { createFileSystemModule } from '../mocks/createFileSystemModule';
import { loadAdapter, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

describe.each(PLATFORMS)('database driver on %s', platform => {
  function setUpDriver(fileNames = []) {
    const fileSystem = createFileSystemModule(
      Object.fromEntries(fileNames.map(name => [`/documents/data/${name}`, ''])),
    );
    const sqlite = {
      open: jest.fn(),
      close: jest.fn(),
      execute: jest.fn(() => ({ results: [{ rowCount: 2 }] })),
    };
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

  it('lists the database files without their journals', async () => {
    const { driver } = setUpDriver([
      'doselight.sqlite',
      'doselight-12.sqlite',
      'doselight-13.sqlite-journal',
      'doselight-recovery.sqlite',
      'photos',
    ]);

    expect(await driver.listFileIds()).toEqual([0, 12, 'recovery']);
  });

  it('deletes the other database files with their journals', async () => {
    const keptNames = ['doselight-1.sqlite', 'doselight-1.sqlite-journal', 'photos'];
    const { driver, fileSystem } = setUpDriver([
      ...keptNames,
      'doselight.sqlite',
      'doselight.sqlite-journal',
      'doselight-2.sqlite-journal',
    ]);

    await driver.deleteFilesExcept([1]);

    const entries = await fileSystem.readDir('/documents/data');
    expect(entries.map(entry => entry.name)).toEqual(keptNames);
  });

  it('closes only the connection of a deleted file', async () => {
    const { driver, sqlite } = setUpDriver(['doselight.sqlite', 'doselight-1.sqlite']);
    await Promise.all([driver.open(0), driver.open(1)]);

    await driver.deleteFilesExcept([0]);

    expect(sqlite.close.mock.calls).toEqual([['doselight-1.sqlite']]);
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
