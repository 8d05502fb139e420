import { deleteDoseEvent } from '../../src/commands/doses/deleteDoseHistory';
import { recordDoses } from '../../src/commands/doses/recordDoses';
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
    await editMedicine(app, medicineId, { times: ['20:00'] });
    await editMedicine(app, medicineId, { times: ['09:00', '20:00'] });

    expect(describeToday(app)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('generates a time that is added to the existing ones', async () => {
    await editMedicine(app, medicineId, { times: ['08:00', '09:00', '20:00'] });

    expect(describeToday(app)).toEqual(['08:00 taken', '09:00 pending', '20:00 pending']);
  });
});

describe('moving the missed 08:00 dose to 14:05', () => {
  beforeEach(async () => {
    await app.openAt('02-01 14:00');
    await editMedicine(app, medicineId, { times: ['14:05', '20:00'] });
  });

  it('lists the dose at both times', () => {
    expect(describeToday(app)).toEqual(['08:00 missed', '14:05 pending', '20:00 pending']);
  });

  it.each(['08:00', '14:05'])('hides the other event when %s is taken', async localTime => {
    await takeDose(app, `02-01 ${localTime}`);

    expect(describeToday(app)).toEqual([`${localTime} taken`, '20:00 pending']);
  });

  it('cancels the notification of the hidden event', async () => {
    await takeDose(app, '02-01 08:00');

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 20:00');
  });

  it('shows the hidden event again on undo', async () => {
    const undoChanges = await takeDose(app, '02-01 08:00');

    await recordDoses(app.context, undoChanges);

    expect(describeToday(app)).toEqual(['08:00 missed', '14:05 pending', '20:00 pending']);
  });

  it('takes only one of the two events in a single write', async () => {
    const doses = [getDose(app, '02-01 08:00'), getDose(app, '02-01 14:05')];

    await recordDoses(
      app.context,
      doses.map(dose => ({ doseEventId: dose.id, resolution: 'taken' })),
    );

    expect(describeToday(app)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('leaves 14:05 pending when 08:00 is skipped', async () => {
    await resolveDose(app, '02-01 08:00', 'skipped');

    expect(describeToday(app)).toEqual(['08:00 skipped', '14:05 pending', '20:00 pending']);
  });

  it('keeps the coming event through a second move after 08:00 is skipped', async () => {
    await resolveDose(app, '02-01 08:00', 'skipped');

    await editMedicine(app, medicineId, { times: ['15:00', '20:00'] });

    expect(describeToday(app)).toEqual(['08:00 skipped', '15:00 pending', '20:00 pending']);
  });

  it('keeps the coming event through a second move after 08:00 is deleted', async () => {
    await deleteDoseEvent(app.context, getDose(app, '02-01 08:00').id);

    await editMedicine(app, medicineId, { times: ['15:00', '20:00'] });

    expect(describeToday(app)).toEqual(['15:00 pending', '20:00 pending']);
  });

  it('leaves one event when the time moves back to 08:00', async () => {
    await editMedicine(app, medicineId, { times: ['08:00', '20:00'] });

    expect(describeToday(app)).toEqual(['08:00 missed', '20:00 pending']);
  });
});

it('keeps a coming dose that an edit moves into the past', async () => {
  await app.openAt('02-01 19:00');

  await editMedicine(app, medicineId, { times: ['08:00', '18:00'] });

  expect(describeToday(app)).toEqual(['08:00 missed', '18:00 pending']);
});

it('keeps a coming dose at its old time when another dose of today has the new one', async () => {
  await app.openAt('02-01 12:00');
  await takeDose(app, '02-01 08:00');
  await editMedicine(app, medicineId, { times: ['06:00', '20:00'] });

  await editMedicine(app, medicineId, { times: ['06:00', '08:00'] });

  expect(describeToday(app)).toEqual(['08:00 taken', '20:00 pending']);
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

describe('changing the amount while the 08:00 dose is due', () => {
  beforeEach(async () => {
    await app.openAt('02-01 08:30');
    await editMedicine(app, medicineId, { doseAmount: 1000 });
  });

  it('keeps the amount of the due dose', () => {
    expect(getDose(app, '02-01 08:00').doseAmount).toBe(500);
  });

  it('reports the new amount on the due dose', () => {
    expect(getDose(app, '02-01 08:00').changedDose).toEqual({ doseAmount: 1000, doseUnit: 'mg' });
  });

  it('applies the amount to the coming dose', () => {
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

    it('lists only the coming dose today', () => {
      expect(describeToday(app)).toEqual(['20:00 pending']);
    });
  });
});

it('fills in unopened days by the old schedule before it applies an edit', async () => {
  app.setClock('03-03 07:00');

  await editMedicine(app, medicineId, { times: ['09:00'] });

  expect(listAllDoses(app).filter(dose => dose.status === 'missed')).toHaveLength(60);
});
