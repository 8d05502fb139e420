import noop from 'lodash/noop';
import once from 'lodash/once';

import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { createBackup } from '../../src/commands/backup/createBackup';
import { encryptPayload } from '../../src/features/backup/backupFile';
import { listSupplies } from '../../src/features/medicines/supply/supplyRepository';
import { findProfile } from '../../src/features/profile/profileRepository';
import { getSettings, updateSettings } from '../../src/features/settings/settingsRepository';
import { getLastSavedFile, restoreFile, saveBackupFile } from '../support/backup';
import { addMedicine, takeDose } from '../support/doses';
import { startAppWithProfile } from '../support/TestApp';

describe('createBackup', () => {
  it('names the file after the local date', async () => {
    const app = await startAppWithProfile({ now: '2027-02-01T23:30:00-05:00' });

    const file = await saveBackupFile(app);

    expect(file.fileName).toBe('Doselight-2027-02-01.doselight');
  });

  it('writes no readable user data', async () => {
    const app = await startAppWithProfile();
    await addMedicine(app);

    const file = await saveBackupFile(app);

    expect(Buffer.from(file.bytes).toString('latin1')).not.toMatch(/Metformin|Alex Rivera/);
  });

  it('records the time of a saved backup', async () => {
    const app = await startAppWithProfile();

    await saveBackupFile(app);

    expect(getSettings(app.database).lastBackupAt).toBe(app.parseTime('02-01 07:00'));
  });

  it('records no time after a cancelled dialog', async () => {
    const app = await startAppWithProfile();
    app.services.fileDialogs.cancelNextSave();

    await createBackup(app.context, TEST_PASSPHRASE, noop);

    expect(getSettings(app.database).lastBackupAt).toBeNull();
  });

  it('saves a profile without its photo when that file is missing', async () => {
    const app = await startAppWithProfile();
    app.database.execute("UPDATE profile SET photoFileName = 'missing.jpg'");

    await restoreFile(app, await saveBackupFile(app));

    expect(findProfile(app.database)).toMatchObject({ name: 'Alex Rivera', photoFileName: null });
  });

  it('saves a profile without its photo when that file is empty', async () => {
    const app = await startAppWithProfile();
    await app.services.fileStore.writePhoto('empty.jpg', '');
    app.database.execute("UPDATE profile SET photoFileName = 'empty.jpg'");

    await restoreFile(app, await saveBackupFile(app));

    expect(findProfile(app.database).photoFileName).toBeNull();
  });

  it('saves no file with a value that a restore would refuse', async () => {
    const app = await startAppWithProfile();
    app.database.execute("UPDATE settings SET theme = 'sepia'");

    await expect(saveBackupFile(app)).rejects.toThrow('settings.theme');
  });

  it('saves no file that a restore would refuse as too large', async () => {
    const filePromise = encryptPayload(crypto, new Uint8Array(99_999_933), TEST_PASSPHRASE);

    await expect(filePromise).rejects.toMatchObject({ reason: 'backupTooLarge' });
  });

  it('rereads the supply when a dose is taken after that table was read', async () => {
    const app = await startAppWithProfile();
    await addMedicine(app, { supply: { remainingUnits: 30, refillLeadDays: 7 } });
    const takeDoseOnce = once(() => void takeDose(app, '02-01 08:00'));

    await createBackup(app.context, TEST_PASSPHRASE, progress => progress > 0.5 && takeDoseOnce());

    await restoreFile(app, getLastSavedFile(app));
    expect(listSupplies(app.database)).toMatchObject([{ remainingUnits: 29 }]);
  });

  it('rejects when the database changes during every attempt', async () => {
    const app = await startAppWithProfile();
    const writeRow = () => updateSettings(app.database, { theme: 'dark' });

    const backupPromise = createBackup(app.context, TEST_PASSPHRASE, writeRow);

    await expect(backupPromise).rejects.toThrow('The database changed during each of 10');
  });
});
