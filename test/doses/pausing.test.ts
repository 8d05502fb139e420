import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { cancelPlannedChange } from '../../src/commands/medicines/saveMedicine';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import {
  addMedicine,
  describeHistory,
  describePendingDoses,
  describeToday,
  editMedicine,
  getDose,
  listAllDoses,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { listPendingTimes, pressLastDelivered } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

describe('at 08:05, a medicine that is due at 08:00', () => {
  let id;

  beforeEach(async () => {
    id = await addMedicine(app);
    await app.openAt('02-01 08:05');
  });

  it('leaves Today when it is paused', async () => {
    await editMedicine(app, id, { isActive: false });

    expect(describeToday(app)).toEqual([]);
  });

  it('leaves Today when it is deleted', async () => {
    await deleteMedicine(app.context, id, { keepsHistory: true });

    expect(describeToday(app)).toEqual([]);
  });

  describe('resumed at 08:10', () => {
    beforeEach(async () => {
      await editMedicine(app, id, { isActive: false });
      app.setClock('02-01 08:10');
      await editMedicine(app, id);
    });

    it('has its 08:00 dose pending', () => {
      expect(describeToday(app)).toEqual(['08:00 pending', '20:00 pending']);
    });

    it('keeps no trace of the pause', () => {
      expect(getMedicine(app.database, id).pauses).toEqual([]);
    });
  });
});

it('keeps no trace of a pause overnight, between two doses', async () => {
  const id = await addMedicine(app);
  await takeDoseOnTime(app, '02-01 20:00');
  await editMedicine(app, id, { isActive: false });
  await app.openAt('02-02 07:00');

  await editMedicine(app, id);

  expect(getMedicine(app.database, id).pauses).toEqual([]);
});

describe('a pause from 02-03 until 02-06', () => {
  const paused = { times: ['08:00'], isActive: false };
  const choices = { ...startOn('02-03'), resumeDate: '2027-02-06' };
  let id;

  beforeEach(async () => {
    id = await addMedicine(app, { times: ['08:00'] });
  });

  it('has notifications on both sides when planned', async () => {
    await editMedicine(app, id, paused, choices);

    expect((await listPendingTimes(app, 'dose')).slice(1, 3)).toEqual([
      '02-02 08:00',
      '02-06 08:00',
    ]);
  });

  it('can be cancelled before it starts', async () => {
    await editMedicine(app, id, paused, choices);

    await cancelPlannedChange(app.context, id, getMedicine(app.database, id).pauses[0].id);

    expect(getDose(app, '02-03 08:00').status).toBe('pending');
  });

  it('is not ended by a version that starts during it', async () => {
    await editMedicine(app, id, paused, choices);

    await editMedicine(app, id, { times: ['08:00'], doseAmount: 850 }, startOn('02-04'));

    expect(describePendingDoses(app, 3).at(-1)).toBe('02-06 08:00 850');
  });

  it('removes its missed doses when it is entered afterwards', async () => {
    await app.openAt('02-06 12:00');

    await editMedicine(app, id, paused, choices);

    expect(describeHistory(app)).toEqual([
      '02-06 08:00 missed',
      '02-02 08:00 missed',
      '02-01 08:00 missed',
    ]);
  });
});

it('has the first notification after a pause that ends beyond the horizon', async () => {
  const id = await addMedicine(app, { times: ['08:00'] });

  await editMedicine(app, id, { times: ['08:00'], isActive: false }, { resumeDate: '2027-04-01' });

  expect(await listPendingTimes(app, 'dose')).toEqual(['04-01 08:00']);
});

it('does not shift a cycle by a pause', async () => {
  const cycle = { times: ['08:00'], days: { kind: 'cycle', onDayCount: 21, offDayCount: 7 } };
  const id = await addMedicine(app, cycle);

  await editMedicine(app, id, { ...cycle, isActive: false }, { resumeDate: '2027-02-05' });

  expect(getDose(app, '02-05 08:00').cyclePosition.dayNumber).toBe(5);
});

describe('resuming a taper that was paused after the first day of its second step', () => {
  const taper = {
    times: ['08:00'],
    steps: [40, 30, 20].map(doseAmount => ({ doseAmount, dayCount: 3 })),
  };
  let id;

  beforeEach(async () => {
    id = await addMedicine(app, taper);
    await takeDoseOnTime(app, '02-04 08:00');
    await editMedicine(app, id, { ...taper, isActive: false });
    await app.openAt('02-20 07:00');
  });

  it('needs the next step to be chosen', async () => {
    await expect(editMedicine(app, id, taper)).rejects.toMatchObject({ reason: 'choiceRequired' });
  });

  it.each([
    [1, [30, 30, 20, 20, 20]],
    [2, [20, 20, 20]],
  ])('continues from step index %i with %j', async (resumeOptionIndex, expectedAmounts) => {
    await editMedicine(app, id, taper, { resumeOptionIndex });

    const doses = listAllDoses(app).filter(dose => dose.status === 'pending');
    expect(doses.map(dose => dose.doseAmount)).toEqual(expectedAmounts);
  });

  it('does not repeat the steps on a resume date that was brought forward', async () => {
    await editMedicine(app, id, taper, { ...startOn('02-25'), resumeOptionIndex: 2 });

    await editMedicine(app, id, taper, { resumeOptionIndex: 2 });

    expect(describePendingDoses(app, 9).at(-1)).toBe('02-22 08:00 20');
  });
});

it('begins a counted course that was added as inactive when it is resumed', async () => {
  const course = { courseLength: { unit: 'doses', count: 2 } };
  const id = await addMedicine(app, { ...course, isActive: false });
  await app.openAt('02-10 12:00');

  await editMedicine(app, id, course);

  expect(describePendingDoses(app, 3)).toEqual(['02-10 20:00 500', '02-11 08:00 500']);
});

it("removes yesterday's pending dose in a pause that is saved with a new cycle", async () => {
  const regimen = { name: 'Aspirin', times: ['23:30'] };
  const days = { kind: 'cycle', onDayCount: 21, offDayCount: 7 };
  const aspirinId = await addMedicine(app, regimen);
  await app.openAt('02-03 00:10');

  await editMedicine(app, aspirinId, { ...regimen, days, isActive: false });

  expect(describePendingDoses(app, 9)).not.toContain('02-02 23:30 500');
});

describe('a pause after a missed dose was snoozed', () => {
  beforeEach(async () => {
    const id = await addMedicine(app);
    await app.advanceTo('02-01 11:00');
    await pressLastDelivered(app, 'snooze');
    await editMedicine(app, id, { isActive: false });
  });

  it('keeps that dose in History', () => {
    expect(describeHistory(app)).toEqual(['02-01 08:00 missed']);
  });

  it('cancels the snooze', async () => {
    expect(await listPendingTimes(app, 'snooze')).toEqual([]);
  });
});
