import noop from 'lodash/noop';
import once from 'lodash/once';

import { restoreBackup } from '../../src/commands/backup/restoreBackup';
import { parsePayload } from '../../src/features/backup/parsePayload';
import { writePayload } from '../../src/features/backup/writePayload';
import { SCHEMA_VERSION } from '../../src/shared/database/migrations/migrateDatabase';
import {
  addMedicine,
  describeHistory,
  describePendingDoses,
  describeToday,
  editMedicine,
  getDose,
  listAllDoses,
  resolveDose,
  takeDose,
} from '../support/doses';
import { listPendingTimes, pressLastDelivered } from '../support/notifications';
import { startAppWithProfile, TestApp } from '../support/TestApp';

let app;
let medicineId;
let backup;

/** Skips the encryption, whose key derivation is slow. */
async function createPlainBackup() {
  const manifest = { createdAt: app.time.nowMs, photoJpegBase64: null };
  const payload = await writePayload(app.database, manifest, noop);
  return parsePayload(app.services, payload.buffer, SCHEMA_VERSION, noop);
}

beforeEach(async () => {
  app = await startAppWithProfile();
  medicineId = await addMedicine(app);
  await app.openAt('02-01 12:00');
  backup = await createPlainBackup();
});

it('keeps the first dose of a taper that began before a skipped dose', async () => {
  await app.openAt('02-02 07:00');
  await resolveDose(app, '02-02 20:00', 'skipped');
  await editMedicine(app, medicineId, { steps: [{ doseAmount: 40, dayCount: 1 }] });

  await restoreBackup(app.context, await createPlainBackup(), noop);

  expect(describePendingDoses(app, 3)).toEqual(['02-02 08:00 40', '02-03 08:00 40']);
});

it('keeps the total of a counted course whose frequency changed', async () => {
  const course = { name: 'Cefalexin', courseLength: { unit: 'doses', count: 10 } };
  const courseId = await addMedicine(app, course);
  await app.openAt('02-03 07:00');
  await editMedicine(app, courseId, { ...course, times: ['08:00'] });

  await restoreBackup(app.context, await createPlainBackup(), noop);
  await editMedicine(app, courseId, { ...course, times: ['09:00'] });

  expect(listAllDoses(app).filter(dose => dose.medicineId === courseId)).toHaveLength(10);
});

describe('a restore five days after the backup', () => {
  const EXPECTED_HISTORY = ['02-05 20:00 missed', '02-05 08:00 missed', '02-01 08:00 missed'];
  let newApp;

  beforeEach(async () => {
    newApp = await TestApp.start({ now: '2027-02-06T07:00:00-05:00' });
    await restoreBackup(newApp.context, backup, noop);
  });

  it('leaves out the unknown days before yesterday', () => {
    expect(describeHistory(newApp)).toEqual(EXPECTED_HISTORY);
  });

  it('does not fill them in after a zone change', async () => {
    newApp.services.clock.setTimeZone('America/Los_Angeles');

    await newApp.open();

    expect(describeHistory(newApp)).toEqual(EXPECTED_HISTORY);
  });

  it('schedules the next dose', async () => {
    expect((await listPendingTimes(newApp, 'dose'))[0]).toBe('02-06 08:00');
  });
});

describe.each(['2000-01-01T12:00:00Z', '2099-01-01T12:00:00Z'])(
  'a backup that was saved with the clock at %s',
  wrongTime => {
    it('restores the doses of the true date', async () => {
      app.services.clock.setTime(wrongTime);
      await app.open();
      const newApp = await TestApp.start({ now: '2027-02-01T12:00:00-05:00' });

      await restoreBackup(newApp.context, await createPlainBackup(), noop);

      expect(describeToday(newApp)).toEqual(['08:00 missed', '20:00 pending']);
    });

    it('restores a missed dose that precedes the last record', async () => {
      await app.openAt('02-01 20:00');
      await takeDose(app, '02-01 20:00');
      app.services.clock.setTime(wrongTime);
      await app.open();
      const newApp = await TestApp.start({ now: '2027-02-06T07:00:00-05:00' });

      await restoreBackup(newApp.context, await createPlainBackup(), noop);

      expect(describeHistory(newApp)).toEqual([
        '02-05 20:00 missed',
        '02-05 08:00 missed',
        '02-01 20:00 taken',
        '02-01 08:00 missed',
      ]);
    });
  },
);

it('does not ask again for a dose that was taken on this phone today', async () => {
  await app.openAt('02-06 08:02');
  await takeDose(app, '02-06 08:00');
  app.setClock('02-06 08:30');

  await restoreBackup(app.context, backup, noop);

  expect(getDose(app, '02-06 08:00')).toMatchObject({
    status: 'taken',
    actedAt: app.parseTime('02-06 08:02'),
    takenAmount: null,
  });
});

describe('a notification action during a restore', () => {
  async function restoreWithAction(type) {
    const pressButton = once(() => pressLastDelivered(app, type));
    await restoreBackup(app.context, backup, pressButton);
    await pressButton();
  }

  it('keeps Taken', async () => {
    await app.advanceTo('02-01 20:00');

    await restoreWithAction('taken');

    expect(describeToday(app)).toEqual(['08:00 missed', '20:00 taken']);
  });

  it('keeps Snooze', async () => {
    await app.advanceTo('02-01 20:00');

    await restoreWithAction('snooze');

    expect(await listPendingTimes(app, 'snooze')).toEqual(['02-01 20:10']);
  });

  it('keeps Taken as an extra dose if the backup lacks its time', async () => {
    await editMedicine(app, medicineId, { times: ['08:00', '14:00', '20:00'] });
    await app.advanceTo('02-01 14:00');

    await restoreWithAction('taken');

    expect(getDose(app, '02-01 14:00')).toMatchObject({ kind: 'extra', status: 'taken' });
  });
});

it('does not keep a dose that was taken before yesterday', async () => {
  await takeDose(app, '02-01 08:00');
  await app.openAt('02-03 07:00');

  await restoreBackup(app.context, backup, noop);

  expect(getDose(app, '02-01 08:00').status).toBe('missed');
});
