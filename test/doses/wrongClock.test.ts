import {
  deleteDoseEvent,
  deleteDoseEventsBefore,
} from '../../src/commands/doses/deleteDoseHistory';
import { snoozeDoseUntil } from '../../src/commands/doses/recordDoses';
import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { findClockQuestion } from '../../src/features/doses/clock/clockQuestion';
import { restoreFile, saveBackupFile } from '../support/backup';
import {
  addMedicine,
  editMedicine,
  getDose,
  listAllDoses,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { listPendingTimes, pressLastDelivered } from '../support/notifications';
import { startAppWithProfile } from '../support/TestApp';

let app;
let medicineId;

beforeEach(async () => {
  app = await startAppWithProfile();
  medicineId = await addMedicine(app);
  await takeDoseOnTime(app, '02-03 08:00');
  await app.openAt('02-05 07:00');
});

async function openOn(date) {
  app.services.clock.setTime(`${date}T17:00:00Z`);
  await app.open();
}

async function readObservableState() {
  return { doses: listAllDoses(app), notifications: await listPendingTimes(app, 'dose') };
}

function hasClockQuestion() {
  return findClockQuestion(app.database, app.time) !== null;
}

it.each([
  [['2099-06-01']],
  [['2000-01-01']],
  [['2027-02-04']],
  [['2027-03-20']],
  [['2099-06-01', '2000-01-01', '2050-01-01']],
])('is unchanged after opening on %j', async dates => {
  const expectedState = await readObservableState();

  for (const date of dates) {
    await openOn(date);
  }
  await app.openAt('02-05 07:00');

  expect(await readObservableState()).toEqual(expectedState);
});

it('keeps the doses from another zone after opening in 2000', async () => {
  await addMedicine(app, { name: 'Aspirin', times: ['04:00'] });
  await app.openAt('02-10 07:00');
  app.services.clock.setTimeZone('Europe/London');
  await app.openAt('02-10 13:00');
  const expectedState = await readObservableState();

  await openOn('2000-01-01');
  await app.openAt('02-10 13:00');

  expect(await readObservableState()).toEqual(expectedState);
});

it('adds no dose of a planned change beyond the horizon after opening yesterday', async () => {
  const days = { kind: 'monthly', intervalMonths: 1, dayOfMonth: 25 };
  await editMedicine(app, medicineId, { days }, { ...startOn('02-10'), firstDose: 'first' });
  const expectedState = await readObservableState();

  await openOn('2027-02-04');
  await app.openAt('02-05 07:00');

  expect(await readObservableState()).toEqual(expectedState);
});

it.each([[['2027-02-04']], [['2027-02-02', '2027-02-04']], [['2000-01-01']]])(
  'keeps deleted history deleted after opening on %j',
  async dates => {
    await deleteDoseEventsBefore(app.context, '2027-02-05');
    const expectedState = await readObservableState();

    for (const date of dates) {
      await openOn(date);
    }
    await app.openAt('02-05 07:00');

    expect(await readObservableState()).toEqual(expectedState);
  },
);

it('extends the notifications of a medicine that was changed in 2099 while there is no answer', async () => {
  await openOn('2099-06-01');
  await editMedicine(app, medicineId, { doseAmount: 850 });
  await app.openAt('02-05 07:00');

  await app.openAt('02-25 07:00');

  expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-25 08:00');
});

it('adds no dose to the days that a restore left out after opening on one of them', async () => {
  const file = await saveBackupFile(app);
  await openOn('2029-06-01');
  await restoreFile(app, file);
  const expectedState = await readObservableState();

  await openOn('2027-09-01');
  await openOn('2029-06-01');

  expect(await readObservableState()).toEqual(expectedState);
});

it('restores a backup that was saved on a deleted date', async () => {
  await deleteDoseEventsBefore(app.context, '2027-02-05');
  const expectedState = await readObservableState();
  await openOn('2027-02-02');
  const file = await saveBackupFile(app);
  await app.openAt('02-05 07:00');

  await restoreFile(app, file);

  expect(await readObservableState()).toEqual(expectedState);
});

it('adds no dose to a backdated medicine after opening before its creation', async () => {
  await addMedicine(app, { name: 'Aspirin', startDate: '2020-01-01' });
  const expectedState = await readObservableState();

  await openOn('2024-01-01');
  await app.openAt('02-05 07:00');

  expect(await readObservableState()).toEqual(expectedState);
});

it.each([
  ['its notification', () => pressLastDelivered(app, 'snooze')],
  ['its sheet', () => snoozeDoseUntil(app.context, getDose(app, '03-05 08:00').id, '08:10')],
])('keeps the snooze of a dose from %s after opening a month earlier', async (_, setSnooze) => {
  await app.openAt('03-05 07:00');
  await app.advanceTo('03-05 08:00');
  await setSnooze();

  await openOn('2027-02-05');
  await app.openAt('03-05 08:05');

  expect(await listPendingTimes(app, 'snooze')).toEqual(['03-05 08:10']);
});

it('fills in at most 366 closed days', async () => {
  await openOn('2099-06-01');

  expect(listAllDoses(app).find(dose => dose.localDate > '2028').localDate).toBe('2098-05-31');
});

it('fills in the days that passed while the clock was in 2099', async () => {
  await openOn('2099-06-01');

  await app.openAt('03-10 07:00');

  expect(getDose(app, '03-01 08:00').status).toBe('missed');
});

it.each([
  ['02-03 06:00', false],
  ['02-03 05:59', true],
])('at %s, after a record at 08:00, sets the question to %s', async (now, expected) => {
  await app.openAt(now);

  expect(hasClockQuestion()).toBe(expected);
});

describe('with the clock in 2000', () => {
  beforeEach(() => openOn('2000-01-01'));

  it.each([
    ['an edit', () => editMedicine(app, medicineId, { doseAmount: 850 })],
    ['a pause', () => editMedicine(app, medicineId, { isActive: false })],
    ['a new medicine', () => addMedicine(app)],
    ['a deletion', () => deleteMedicine(app.context, medicineId, { keepsHistory: true })],
    ['deleting a dose', () => deleteDoseEvent(app.context, getDose(app, '02-03 08:00').id)],
  ])('refuses %s', async (_, write) => {
    await expect(write()).rejects.toMatchObject({ reason: 'clockUnconfirmed' });
  });

  it('stops asking once the clock is corrected', async () => {
    await app.openAt('02-05 07:10');

    expect(hasClockQuestion()).toBe(false);
  });
});
