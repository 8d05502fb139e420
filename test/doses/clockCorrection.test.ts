import { deleteDoseEventsBefore } from '../../src/commands/doses/deleteDoseHistory';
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

function hasClockQuestion() {
  return findClockQuestion(app.database, app.time) !== null;
}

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

  it("keeps today's dose that was missed before Yes", async () => {
    await writeAndCorrectClock(deleteHistory);
    await app.openAt('02-05 12:00');
    await confirmClock(app.context);

    await app.openAt('02-06 07:00');

    expect(describeHistory(app)).toEqual(['02-05 20:00 missed', '02-05 08:00 missed']);
  });

  it('keeps the dates before today deleted after Yes', async () => {
    await writeAndCorrectClock(deleteHistory);
    await app.openAt('02-07 07:00');

    await confirmClock(app.context);

    expect(describeHistory(app)).toEqual([]);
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

  it('keeps the edit of a medicine that has not started after Yes', async () => {
    const aspirin = { name: 'Aspirin', times: ['09:00'] };
    const id = await addMedicine(app, { ...aspirin, startDate: '2027-02-08' });
    await writeAndConfirmClock(() => editMedicine(app, id, { ...aspirin, doseAmount: 100 }));

    await app.openAt('02-20 07:00');

    expect(getDose(app, '02-25 09:00').doseAmount).toBe(100);
  });

  it('starts a taper with its first step after Yes', async () => {
    const steps = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 1 }));

    await writeAndConfirmClock(() => editMedicine(app, medicineId, { times: ['08:00'], steps }));

    expect(describePendingDoses(app, 9)).toEqual(['02-05 08:00 40', '02-06 08:00 20']);
  });

  it.each([
    ['the right clock', '02-05 07:00'],
    ['a clock 1 hour ahead', '02-05 08:10'],
    ['a clock 5 hours ahead', '02-05 12:10'],
  ])('keeps the date of a change that was planned under %s', async (_, planTime) => {
    await app.openAt(planTime);
    await editMedicine(app, medicineId, { doseAmount: 850 }, startOn('02-08'));

    await writeAndConfirmClock(takeWrongDose);

    expect(getDose(app, '02-07 08:00').doseAmount).toBe(500);
  });

  it('keeps the date of a change that was still planned after an earlier Yes', async () => {
    await app.openAt('02-10 08:00');
    await editMedicine(app, medicineId, { doseAmount: 850 }, startOn('02-15'));
    await app.openAt('02-05 07:05');
    await confirmClock(app.context);

    await writeAndConfirmClock(takeWrongDose);

    expect(getDose(app, '02-14 08:00').doseAmount).toBe(500);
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
