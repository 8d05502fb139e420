import {
  addMedicine,
  describeToday,
  editMedicine,
  getDose,
  listAllDoses,
  resolveDose,
  takeDose,
} from '../support/doses';
import { listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;
let medicineId;

beforeEach(async () => {
  app = await TestApp.start();
  medicineId = await addMedicine(app);
});

describe('after the 08:00 dose was taken', () => {
  beforeEach(async () => {
    app.setClock('02-01 08:30');
    await takeDose(app, '02-01 08:00');
  });

  it('does not ask for it again when its time moves to 09:00', async () => {
    await editMedicine(app, medicineId, { times: ['09:00', '21:00'] });

    expect(describeToday(app)).toEqual(['08:00 taken', '21:00 pending']);
  });

  it('does not ask for it again when its time is replaced over two saves', async () => {
    await editMedicine(app, medicineId, { times: ['20:00'] }, { firstDose: 'first' });
    await editMedicine(app, medicineId, { times: ['09:00', '20:00'] });

    expect(describeToday(app)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('generates a time that is added to the existing ones', async () => {
    await editMedicine(
      app,
      medicineId,
      { times: ['08:00', '09:00', '20:00'] },
      { firstDose: 'first' },
    );

    expect(describeToday(app)).toEqual(['08:00 taken', '09:00 pending', '20:00 pending']);
  });
});

describe('moving the missed 08:00 dose to 14:05', () => {
  beforeEach(async () => {
    await app.openAt('02-01 14:00');
    await editMedicine(app, medicineId, { times: ['14:05', '20:00'] });
  });

  it('lists the dose at its new time alone', () => {
    expect(describeToday(app)).toEqual(['14:05 pending', '20:00 pending']);
  });

  it('notifies at the new time', async () => {
    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 14:05');
  });

  it('leaves one event when the time moves back to 08:00', async () => {
    await editMedicine(app, medicineId, { times: ['08:00', '20:00'] });

    expect(describeToday(app)).toEqual(['08:00 earlier', '20:00 pending']);
  });
});

it('keeps an upcoming dose that an edit moves into the past', async () => {
  await app.openAt('02-01 19:00');

  await editMedicine(app, medicineId, { times: ['08:00', '18:00'] });

  expect(describeToday(app)).toEqual(['08:00 missed', '18:00 pending']);
});

it('lists a dose as earlier when an edit moves it more than 2 hours into the past', async () => {
  await app.openAt('02-01 19:00');

  await editMedicine(app, medicineId, { times: ['08:00', '16:00'] });

  expect(describeToday(app)).toEqual(['08:00 missed', '16:00 earlier']);
});

it('generates nothing more today when a taken evening dose becomes two doses', async () => {
  await editMedicine(app, medicineId, { times: ['20:00'] });
  await app.openAt('02-01 20:30');
  await takeDose(app, '02-01 20:00');

  await editMedicine(app, medicineId, { times: ['08:00', '21:00'] });

  expect(describeToday(app)).toEqual(['20:00 taken']);
});

describe('saving again after the 20:00 dose was taken early', () => {
  beforeEach(async () => {
    await app.openAt('02-01 19:30');
    await takeDose(app, '02-01 20:00');
    await editMedicine(app, medicineId);
  });

  it('does not regenerate the dose', () => {
    expect(describeToday(app)).toEqual(['08:00 missed', '20:00 taken']);
  });

  it('schedules no notification for the dose', async () => {
    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-02 08:00');
  });
});

it('does not ask for a skipped dose again when its time moves', async () => {
  await resolveDose(app, '02-01 08:00', 'skipped');

  await editMedicine(app, medicineId, { times: ['09:00', '20:00'] });

  expect(describeToday(app)).toEqual(['08:00 skipped', '20:00 pending']);
});

it('keeps the id of an event that still matches the schedule', async () => {
  const { id } = getDose(app, '02-01 20:00');

  await editMedicine(app, medicineId, { times: ['09:00', '20:00'] });

  expect(getDose(app, '02-01 20:00').id).toBe(id);
});

describe('changing the amount after the 08:00 dose was missed', () => {
  beforeEach(async () => {
    await app.openAt('02-01 10:30');
    await editMedicine(app, medicineId, { doseAmount: 1000 });
  });

  it('keeps the amount of the missed dose', () => {
    expect(getDose(app, '02-01 08:00').doseAmount).toBe(500);
  });

  it('reports the new amount on the missed dose', () => {
    expect(getDose(app, '02-01 08:00').changedDose).toEqual({ doseAmount: 1000, doseUnit: 'mg' });
  });

  it('applies the amount to the upcoming dose', () => {
    expect(getDose(app, '02-01 20:00')).toMatchObject({ doseAmount: 1000, changedDose: null });
  });
});

describe('pausing at 12:00', () => {
  beforeEach(async () => {
    await app.openAt('02-01 12:00');
    await takeDose(app, '02-01 08:00');
    await editMedicine(app, medicineId, { isActive: false });
  });

  it('cancels every notification', async () => {
    expect(await app.services.reminderScheduler.listPending()).toEqual([]);
  });

  describe('then resuming four days later', () => {
    beforeEach(async () => {
      await app.openAt('02-05 12:00');
      await editMedicine(app, medicineId);
    });

    it('counts no dose of the pause as missed', () => {
      expect(listAllDoses(app).filter(dose => dose.status === 'missed')).toEqual([]);
    });

    it('lists only the upcoming dose today', () => {
      expect(describeToday(app)).toEqual(['20:00 pending']);
    });
  });
});

it('fills in unopened days by the old schedule before it applies an edit', async () => {
  app.setClock('03-03 07:00');

  await editMedicine(app, medicineId, { times: ['09:00'] });

  expect(listAllDoses(app).filter(dose => dose.status === 'missed')).toHaveLength(60);
});
