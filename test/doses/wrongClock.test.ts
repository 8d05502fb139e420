import {
  deleteDoseEvent,
  deleteDoseEventsBefore,
} from '../../src/commands/doses/deleteDoseHistory';
import { confirmClock } from '../../src/commands/doses/refreshDoseEvents';
import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { findClockQuestion } from '../../src/features/doses/clock/clockQuestion';
import {
  addMedicine,
  describeHistory,
  describePendingDoses,
  editMedicine,
  getDose,
  listAllDoses,
  startOn,
  takeDose,
  takeDoseOnTime,
} from '../support/doses';
import { listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;
let medicineId;

beforeEach(async () => {
  app = await TestApp.start();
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

describe('after a write under a clock that was a month ahead', () => {
  async function writeAndCorrectClock(write, correctedTime = '02-05 07:10') {
    await app.openAt('03-05 08:00');
    await write();
    await app.openAt(correctedTime);
  }

  async function writeAndConfirmClock(write, correctedTime) {
    await writeAndCorrectClock(write, correctedTime);
    await confirmClock(app.context);
  }

  const takeWrongDose = () => takeDose(app, '03-05 08:00');
  const deleteHistory = () => deleteDoseEventsBefore(app.context, '2027-03-01');

  it('asks whether the clock is right', async () => {
    await writeAndCorrectClock(takeWrongDose);

    expect(hasClockQuestion()).toBe(true);
  });

  it('keeps the notifications before the answer', async () => {
    await writeAndCorrectClock(takeWrongDose);

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-05 08:00');
  });

  it('keeps the notifications of deleted dates before the answer', async () => {
    await writeAndCorrectClock(deleteHistory);

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-05 08:00');
  });

  it('extends the notifications of deleted dates while there is no answer', async () => {
    await writeAndCorrectClock(deleteHistory);

    await app.openAt('02-25 07:00');

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-25 08:00');
  });

  it("does not ask again for today's deleted record before the answer", async () => {
    await takeDoseOnTime(app, '02-05 08:00');

    await writeAndCorrectClock(deleteHistory, '02-05 08:30');

    expect(describePendingDoses(app, 1)).toEqual(['02-05 20:00 500']);
  });

  it('stops asking after Yes', async () => {
    await writeAndConfirmClock(takeWrongDose);

    expect(hasClockQuestion()).toBe(false);
  });

  it.each([
    [
      'a new medicine',
      () => addMedicine(app, { times: ['09:00'] }),
      ['08:00 pending', '09:00 pending', '20:00 pending'],
    ],
    ['an edit', () => editMedicine(app, medicineId, { times: ['09:00'] }), ['09:00 pending']],
    ['a pause', () => editMedicine(app, medicineId, { isActive: false }), []],
    ['a deletion', () => deleteMedicine(app.context, medicineId, { keepsHistory: true }), []],
    ['deleted history', deleteHistory, ['08:00 pending', '20:00 pending']],
  ])('applies %s from now after Yes', async (_, write, expectedDoses) => {
    await writeAndConfirmClock(write);

    const doses = listAllDoses(app).filter(dose => dose.localDate === '2027-02-05');
    expect(doses.map(dose => `${dose.localTime} ${dose.status}`)).toEqual(expectedDoses);
  });

  it('resumes now after Yes', async () => {
    await editMedicine(app, medicineId, { isActive: false });

    await writeAndConfirmClock(() => editMedicine(app, medicineId));

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-05 08:00');
  });

  it('starts a taper with its first step after Yes', async () => {
    const steps = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 1 }));

    await writeAndConfirmClock(() => editMedicine(app, medicineId, { times: ['08:00'], steps }));

    expect(describePendingDoses(app, 9)).toEqual(['02-05 08:00 40', '02-06 08:00 20']);
  });

  it('keeps the date of a change that was planned under the right clock', async () => {
    await editMedicine(app, medicineId, { doseAmount: 850 }, startOn('02-08'));

    await writeAndConfirmClock(takeWrongDose);

    expect(getDose(app, '02-07 08:00').doseAmount).toBe(500);
  });

  it("does not ask again for today's taken dose after the history was deleted", async () => {
    await takeDoseOnTime(app, '02-05 08:00');

    await writeAndConfirmClock(deleteHistory, '02-05 08:30');

    expect(describePendingDoses(app, 1)).toEqual(['02-05 20:00 500']);
  });

  it("resolves today's due dose with the later record", async () => {
    await writeAndConfirmClock(takeWrongDose, '02-05 08:30');

    expect(describeHistory(app)[0]).toBe('02-05 08:00 taken');
  });

  it('makes the later record an extra dose if none is due', async () => {
    await writeAndConfirmClock(takeWrongDose);

    expect(getDose(app, '02-05 07:10').kind).toBe('extra');
  });

  it('asks for the later dose again when its date comes', async () => {
    await writeAndConfirmClock(takeWrongDose);

    await app.openAt('03-05 07:00');

    expect(getDose(app, '03-05 08:00').status).toBe('pending');
  });
});
