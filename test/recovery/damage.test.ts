import noop from 'lodash/noop';

import { TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import { restoreBackup } from '../../src/commands/backup/restoreBackup';
import { eraseAllData } from '../../src/commands/erase/eraseAllData';
import { unlockWithPassword } from '../../src/commands/lock/unlockApp';
import { saveProfile } from '../../src/commands/profile/saveProfile';
import { getLockState } from '../../src/features/lock/lockState';
import { findProfile } from '../../src/features/profile/profileRepository';
import { decryptFile, readAllData, readFormat1File } from '../support/backup';
import { damageDatabase, readDatabaseFile, writeDatabaseFile } from '../support/databaseFile';
import { addMedicine, describeToday } from '../support/doses';
import { failAttempt, startLockedApp } from '../support/lock';
import { getLastDelivered, listPendingTimes, pressLastDelivered } from '../support/notifications';
import { startAppWithProfile, TestApp } from '../support/TestApp';

const DAMAGED_PARTS = [
  ['the header', undefined],
  ['lock_state', 'lock_state'],
  ['settings', 'settings'],
  ['profile', 'profile'],
  ['medicines', 'medicines'],
  ['dose_events', 'dose_events'],
];

let backup;

beforeAll(async () => {
  backup = await decryptFile(await TestApp.start(), readFormat1File());
});

async function startAppWithMedicine() {
  const app = await startAppWithProfile();
  await addMedicine(app);
  return app;
}

async function getStatusAfterOpen(app) {
  await app.open();
  // Lets the deferred check of the damage finish.
  await new Promise(setImmediate);
  return app.context.store.getState().databaseStatus.status;
}

describe.each(DAMAGED_PARTS)('with damage in %s', (_, table) => {
  let app;
  let status;

  beforeEach(async () => {
    app = await startAppWithMedicine();
    await damageDatabase(app, table);
    status = await getStatusAfterOpen(app);
  });

  it('reports the damage', () => {
    expect(status).toBe('damaged');
  });

  it('keeps the pending notifications', async () => {
    expect(await listPendingTimes(app, 'dose')).toContain('02-01 08:00');
  });

  it('restores a backup', async () => {
    await restoreBackup(app.context, backup, noop);
    await app.restartProcess();

    expect(findProfile(app.database).name).toBe('Zoë O’Neil');
  });

  it('erases to a new install', async () => {
    await eraseAllData(app.context);
    await app.restartProcess();

    expect(await readAllData(app)).toEqual(await readAllData(await TestApp.start()));
  });

  it('leaves only the new file after an erase', async () => {
    await eraseAllData(app.context);

    expect(await app.services.databaseDriver.listFileIds()).toEqual([1]);
  });
});

it('reports a truncated file as damaged', async () => {
  const app = await startAppWithMedicine();
  await writeDatabaseFile(app.services, readDatabaseFile(app.services).slice(0, 10_000));

  await app.restartProcess();

  expect(await getStatusAfterOpen(app)).toBe('damaged');
});

it.each(['disk I/O error', 'database or disk is full'])(
  'does not report "%s" as damage',
  async message => {
    const app = await startAppWithMedicine();
    jest.spyOn(await app.services.databaseDriver.open(0), 'execute').mockImplementation(() => {
      throw new Error(message);
    });

    expect(await getStatusAfterOpen(app)).toBe('intact');
  },
);

it('records Taken on a notification while only the readings are damaged', async () => {
  const app = await startAppWithMedicine();
  await damageDatabase(app, 'readings');
  await app.advanceTo('02-01 08:00');

  await pressLastDelivered(app, 'taken');

  expect(describeToday(app)).toEqual(['08:00 taken', '20:00 pending']);
});

describe('with an unreadable file', () => {
  it('says that Taken on a notification was not saved', async () => {
    const app = await startAppWithMedicine();
    await damageDatabase(app);
    await app.advanceTo('02-01 08:00');

    await pressLastDelivered(app, 'taken');

    expect((await getLastDelivered(app)).title).toBe('That wasn’t saved');
  });

  it('keeps the photo until the user decides', async () => {
    const app = await TestApp.start();
    const photo = { kind: 'picked', jpegBase64: '/9j/AAAA' };
    await saveProfile(app.context, { name: 'Sam', photo, birthDate: null, allergies: '' });

    await damageDatabase(app);

    expect(app.services.fileStore.listPhotos()).toHaveLength(1);
  });

  it('keeps the damaged file after a failed restore', async () => {
    const app = await startAppWithMedicine();
    await damageDatabase(app);
    jest.spyOn(app.services.fileStore, 'writePhoto').mockRejectedValue(new Error('ENOSPC'));

    await restoreBackup(app.context, backup, noop).catch(noop);

    expect(await app.services.databaseDriver.listFileIds()).toEqual([0, 'recovery']);
  });

  it('keeps the lock on after a restore', async () => {
    const app = await startLockedApp('biometric');
    await damageDatabase(app);

    await restoreBackup(app.context, backup, noop);
    await app.restartProcess();

    expect(getLockState(app.database).lockMode).toBe('password');
  });

  it('keeps the backoff through a restart', async () => {
    const app = await startLockedApp();
    await damageDatabase(app);
    await failAttempt(app, 5);

    await app.restartProcess();

    expect(await unlockWithPassword(app.context, TEST_PASSWORD)).toBe('blocked');
  });

  it('refuses to start when the keychain cannot tell whether the lock is on', async () => {
    const app = await startAppWithProfile();
    jest.spyOn(app.services.keychain, 'readPasswordRecord').mockRejectedValue(new Error('EIO'));

    await expect(damageDatabase(app)).rejects.toThrow('EIO');
  });
});
