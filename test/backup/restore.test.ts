import noop from 'lodash/noop';

import { restoreBackup } from '../../src/commands/backup/restoreBackup';
import { saveProfile } from '../../src/commands/profile/saveProfile';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { getLockState, updateLockState } from '../../src/features/lock/lockState';
import { listMedicineRecords } from '../../src/features/medicines/medicineRepository';
import { getSettings } from '../../src/features/settings/settingsRepository';
import { decryptFile, readFormat1File, restoreFile, saveBackupFile } from '../support/backup';
import { addMedicine, describeToday } from '../support/doses';
import { listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let backup;

beforeAll(async () => {
  backup = await decryptFile(await TestApp.start(), readFormat1File());
});

/** A week after the backup, so that the restore also generates events. */
async function startAppWithOtherData() {
  const app = await TestApp.start({ now: '2027-02-08T07:00:00-05:00' });
  await saveProfile(app.context, {
    name: 'Sam',
    birthDate: null,
    allergies: '',
    photo: { kind: 'picked', jpegBase64: '/9j/AAAA' },
  });
  await addMedicine(app, { name: 'Aspirin', times: ['13:00'] });
  return app;
}

describe('restoreBackup', () => {
  it('exposes only the old rows between batches', async () => {
    const app = await startAppWithOtherData();
    const observedNames = new Set();

    await restoreBackup(app.context, backup, () => {
      observedNames.add(
        listMedicineRecords(app.database)
          .map(({ name }) => name)
          .join(),
      );
    });

    expect([...observedNames]).toEqual(['Aspirin']);
  });

  it('deletes the old database file', async () => {
    const app = await startAppWithOtherData();

    await restoreBackup(app.context, backup, noop);

    expect(await app.services.databaseDriver.listFileIds()).toEqual([1]);
  });

  it("keeps the phone's lock", async () => {
    const app = await startAppWithOtherData();
    updateLockState(app.database, { lockMode: 'biometric', failedAttempts: 2 });

    await restoreBackup(app.context, backup, noop);

    expect(getLockState(app.database)).toMatchObject({ lockMode: 'biometric', failedAttempts: 2 });
  });

  it('keeps medicine names hidden when the backup shows them', async () => {
    const app = await startAppWithOtherData();
    const file = await saveBackupFile(app);
    await saveSettings(app.context, { hidesMedicineNames: true });

    await restoreFile(app, file);

    expect(getSettings(app.database).hidesMedicineNames).toBe(true);
  });

  it('replaces the old notifications with those of the backup', async () => {
    const app = await startAppWithOtherData();

    await restoreBackup(app.context, backup, noop);

    const pendingTimes = await listPendingTimes(app, 'dose');
    expect(pendingTimes.slice(0, 3)).toEqual(['02-08 08:00', '02-08 20:00', '02-09 08:00']);
  });

  it("generates today's events from a backup of months ago", async () => {
    const app = await TestApp.start({ now: '2027-06-10T12:00:00-04:00' });

    await restoreBackup(app.context, backup, noop);

    expect(describeToday(app)).toEqual(['08:00 missed', '08:00 missed', '20:00 pending']);
  });

  it('moves the coming doses to the current zone', async () => {
    const app = await TestApp.start({ now: '2027-02-03T12:00:00+09:00', timeZone: 'Asia/Tokyo' });

    await restoreBackup(app.context, backup, noop);

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-03 20:00');
  });

  it('requests the notification permission at first launch', async () => {
    const app = await TestApp.start({
      now: '2027-02-08T07:00:00-05:00',
      notificationPermission: 'undetermined',
    });

    await restoreBackup(app.context, backup, noop);

    expect(await listPendingTimes(app, 'dose')).toContain('02-08 08:00');
  });
});

describe('a start after a killed process', () => {
  it('deletes temporary files', async () => {
    const app = await TestApp.start();
    app.services.fileStore.writeTemporaryFile('readings.csv', '120,80');

    await app.restartProcess();

    expect(app.services.fileStore.listTemporaryFiles()).toEqual([]);
  });

  it('deletes only the photo of the unfinished restore', async () => {
    const app = await startAppWithOtherData();
    const expectedPhotos = app.services.fileStore.listPhotos();
    await app.services.fileStore.writePhoto('restored.jpg', '/9j/2Q==');

    await app.restartProcess();

    expect(app.services.fileStore.listPhotos()).toEqual(expectedPhotos);
  });
});
