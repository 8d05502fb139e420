import { eraseAllData } from '../../src/commands/erase/eraseAllData';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { FLAG_NAMES } from '../../src/shared/platform/stores';
import { addMedicine, describeToday } from '../support/doses';
import { startLockedApp } from '../support/lock';
import { listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;
let newInstallData;

async function readStoredData({ database, services }) {
  const tables = database.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return {
    schema: database.execute('SELECT sql FROM sqlite_schema ORDER BY name'),
    rowsByTable: Object.fromEntries(
      tables.map(({ name }) => [name, database.execute(`SELECT * FROM ${name}`)]),
    ),
    photos: services.fileStore.listPhotos(),
    temporaryFiles: services.fileStore.listTemporaryFiles(),
    passwordRecord: await services.keychain.readPasswordRecord(),
    hasBiometricToken: (await services.biometrics.authenticate()) === 'success',
    flags: await Promise.all(FLAG_NAMES.map(services.flagStore.getFlag)),
    pending: await services.reminderScheduler.listPending(),
    delivered: await services.reminderScheduler.listDelivered(),
  };
}

/** Suspends the next call of a method. Resolves, once it is called, to the function that resumes it. */
function suspendNextCall(service, methodName) {
  const runMethod = service[methodName];
  return new Promise(reportSuspended => {
    jest.spyOn(service, methodName).mockImplementationOnce(async (...callArguments) => {
      await new Promise(reportSuspended);
      return runMethod(...callArguments);
    });
  });
}

beforeAll(async () => {
  newInstallData = await readStoredData(await TestApp.start());
});

beforeEach(async () => {
  app = await startLockedApp('biometric');
  await addMedicine(app);
  await saveSettings(app.context, { theme: 'dark' });
  await app.advanceTo('02-01 08:00');
  await app.services.fileStore.writePhoto('profile.jpg', 'AAAA');
  app.services.fileStore.writeTemporaryFile('doses.csv', 'Metformin');
});

it('leaves the device as a new install', async () => {
  await eraseAllData(app.context);

  expect(await readStoredData(app)).toEqual(newInstallData);
});

it('erases a table that no code names', async () => {
  app.database.execute('CREATE TABLE attachments (medicineId TEXT REFERENCES medicines (id))');
  app.database.execute('INSERT INTO attachments SELECT id FROM medicines');

  await eraseAllData(app.context);

  expect(await readStoredData(app)).toEqual(newInstallData);
});

it('leaves no notification of a sync that was in progress', async () => {
  const suspension = suspendNextCall(app.services.reminderScheduler, 'schedule');
  const savePromise = addMedicine(app, { name: 'Lisinopril', times: ['12:00'] });
  const resumeSync = await suspension;

  const erasePromise = eraseAllData(app.context);
  // A timer lets the erase run as far as it can before the sync continues.
  setTimeout(resumeSync);
  await Promise.all([savePromise, erasePromise]);

  expect(await app.services.reminderScheduler.listPending()).toEqual([]);
});

it('keeps data that is entered after an erase', async () => {
  await eraseAllData(app.context);
  await addMedicine(app);

  await app.restartProcess();

  expect(describeToday(app)).toEqual(['08:00 pending', '20:00 pending']);
});

it('refuses to start when the state of an unfinished erase cannot be read', async () => {
  jest.spyOn(app.services.reminderScheduler, 'cancelAll').mockRejectedValueOnce(new Error('EIO'));
  await eraseAllData(app.context);

  app.database.execute('ALTER TABLE lock_state RENAME TO unreadable');

  await expect(app.restartProcess()).rejects.toThrow('no such table: lock_state');
});

describe('when the flags cannot be read', () => {
  let getFlag;

  beforeEach(() => {
    getFlag = jest.spyOn(app.services.flagStore, 'getFlag').mockRejectedValue(new Error('EIO'));
  });

  it('keeps data that is entered at the launch after an interrupted erase', async () => {
    jest.spyOn(app.services.reminderScheduler, 'cancelAll').mockRejectedValueOnce(new Error('EIO'));
    await eraseAllData(app.context);
    await app.restartProcess();
    await addMedicine(app);
    getFlag.mockRestore();

    await app.restartProcess();

    expect(describeToday(app)).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('schedules the reminders at a launch', async () => {
    await app.services.reminderScheduler.cancelAll();

    await app.restartProcess();
    await app.open();

    expect(await listPendingTimes(app, 'dose')).toContain('02-01 20:00');
  });
});
