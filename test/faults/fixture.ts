import cloneDeep from 'lodash/cloneDeep';
import once from 'lodash/once';
import initSqlJs from 'sql.js';

import { TEST_PASSWORD } from '../../dev/scenarios/testPassword';
import { enableLock } from '../../src/commands/lock/changeLockMode';
import { saveProfile } from '../../src/commands/profile/saveProfile';
import { insertReading } from '../../src/features/readings/readingRepository';
import { buildReading } from '../builders/buildReading';
import { createFakeServicesFromState } from '../fakes/createFakeServices';
import { createFastCrypto } from '../fakes/CryptoProvider';
import { createFakeDatabaseDriver, type DatabaseFiles } from '../fakes/DatabaseDriver';
import { createDeviceState, type DeviceState } from '../fakes/DeviceState';
import { addMedicine, getDose } from '../support/doses';
import { TestApp } from '../support/TestApp';

export const STORED_READING = buildReading();

/** A short course, since each dose adds calls to fail. */
export const SHORT_COURSE = {
  times: ['08:00'],
  endDate: '2027-02-03',
  supply: { remainingUnits: 30, refillLeadDays: 7 },
};

export const NEW_PROFILE = {
  name: 'Sam',
  birthDate: null,
  allergies: '',
  photo: { kind: 'picked', jpegBase64: '/9j/BBBB' },
};

function startApp(state: DeviceState, databaseFiles: DatabaseFiles): Promise<TestApp> {
  return TestApp.startWithServices({
    ...createFakeServicesFromState(state),
    crypto: createFastCrypto(),
    databaseDriver: createFakeDatabaseDriver(databaseFiles),
  });
}

/** Ends on 02-02 at 08:00 with a missed, a due and an upcoming dose, and data in every other store. */
const getDeviceSnapshot = once(async () => {
  // Only Android runs the delivery handler in the background.
  const state = createDeviceState({ platform: 'android' });
  const connection = new (await initSqlJs()).Database();
  const app = await startApp(state, new Map([[0, connection]]));
  await app.services.flagStore.setFlag('hasRequestedNotificationPermission');
  await saveProfile(app.context, {
    name: 'Alex',
    birthDate: null,
    allergies: '',
    photo: { kind: 'picked', jpegBase64: '/9j/AAAA' },
  });
  await enableLock(app.context, {
    lockMode: 'biometric',
    password: TEST_PASSWORD,
    hidesMedicineNames: false,
  });
  await addMedicine(app, SHORT_COURSE);
  insertReading(app.database, STORED_READING);
  await app.advanceTo('02-02 08:00');
  return { state, databaseBytes: connection.export() };
});

export const getDueDose = app => getDose(app, '02-02 08:00');
export const getMedicineId = app => getDueDose(app).medicineId;

/** Calls `run` with an app on a new copy of the fixture device. */
export async function runOnFixtureDevice<Result>(
  run: (app: TestApp) => Promise<Result>,
): Promise<Result> {
  const { state, databaseBytes } = await getDeviceSnapshot();
  const databaseFiles = new Map([[0, new (await initSqlJs()).Database(databaseBytes.slice())]]);
  const app = await startApp(cloneDeep(state), databaseFiles);
  app.services.fileStore.writeTemporaryFile('doses.csv', 'Metformin');
  const result = await run(app);
  // sql.js frees a database's memory only when it is closed.
  databaseFiles.forEach(connection => connection.close());
  return result;
}
