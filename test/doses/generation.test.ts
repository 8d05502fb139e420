import { findNextDoseEvent } from '../../src/features/doses/doseEventRepository';
import {
  addMedicine,
  describeToday,
  editMedicine,
  formatDueTime,
  listAllDoses,
  takeDose,
} from '../support/doses';
import { listDelivered, listPending, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

describe('adding a twice-daily medicine at 07:00', () => {
  beforeEach(() => addMedicine(app));

  it('lists two pending events today', () => {
    expect(describeToday(app)).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('gives each event exactly one notification', async () => {
    const notifications = await listPending(app, 'dose');

    expect(notifications.map(event => event.doseEventIds)).toEqual(
      listAllDoses(app).map(dose => [dose.id]),
    );
  });

  it('schedules notifications through today + 14 days', async () => {
    const times = await listPendingTimes(app, 'dose');

    expect(times).toHaveLength(30);
    expect(times.at(-1)).toBe('02-15 20:00');
  });
});

describe('adding a twice-daily medicine at 14:00', () => {
  beforeEach(async () => {
    app.setClock('02-01 14:00');
    await addMedicine(app);
  });

  it('lists the morning dose as earlier', () => {
    expect(describeToday(app)).toEqual(['08:00 earlier', '20:00 pending']);
  });

  it('lets the morning dose be taken', async () => {
    await takeDose(app, '02-01 08:00');

    expect(describeToday(app)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('creates no notification for the morning dose', async () => {
    expect(await listDelivered(app)).toEqual([]);
    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 20:00');
  });
});

it('counts an interval from a past start date without generating past events', async () => {
  await addMedicine(app, {
    startDate: '2027-01-01',
    days: { kind: 'interval', intervalDays: 3 },
  });

  expect(listAllDoses(app)[0].localDate).toBe('2027-02-03');
});

it('generates events on the end date', async () => {
  await addMedicine(app, { times: ['08:00'], endDate: '2027-02-02' });

  expect(listAllDoses(app).map(formatDueTime)).toEqual(['02-01 08:00', '02-02 08:00']);
});

it('generates no event for a medicine that is added as paused', async () => {
  await addMedicine(app, { isActive: false });

  expect(listAllDoses(app)).toEqual([]);
});

it('generates the first day of a course that starts beyond the horizon', async () => {
  await addMedicine(app, { startDate: '2027-06-01' });

  expect(await listPendingTimes(app, 'dose')).toEqual(['06-01 08:00', '06-01 20:00']);
});

describe('editing a course that starts beyond the horizon', () => {
  let medicineId;

  beforeEach(async () => {
    medicineId = await addMedicine(app, { startDate: '2027-06-01', times: ['20:00'] });
  });

  it('generates the new first day when the start moves earlier', async () => {
    await editMedicine(app, medicineId, { startDate: '2027-04-01', times: ['20:00'] });

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('04-01 20:00');
  });

  it('generates a time that is added to the first day', async () => {
    await editMedicine(app, medicineId, { startDate: '2027-06-01', times: ['08:00', '20:00'] });

    expect(await listPendingTimes(app, 'dose')).toEqual(['06-01 08:00', '06-01 20:00']);
  });
});

describe('taking the only generated dose of a 30-day interval', () => {
  let medicineId;

  beforeEach(async () => {
    medicineId = await addMedicine(app, {
      times: ['08:00'],
      days: { kind: 'interval', intervalDays: 30 },
    });
    await takeDose(app, '02-01 08:00');
  });

  it('generates the next event beyond the horizon', () => {
    const event = findNextDoseEvent(app.database, medicineId, app.time.nowMs, app.time.today);

    expect(event?.localDate).toBe('2027-03-03');
  });

  it('schedules the notification of the next event', async () => {
    expect(await listPendingTimes(app, 'dose')).toEqual(['03-03 08:00']);
  });

  it('does not duplicate that event when the horizon reaches it', async () => {
    await app.openAt('02-25 12:00');

    expect(listAllDoses(app).map(formatDueTime)).toEqual(['02-01 08:00', '03-03 08:00']);
  });
});

it('fills in the days on which the app stayed closed', async () => {
  await addMedicine(app);

  await app.openAt('03-03 12:00');

  expect(listAllDoses(app).filter(dose => dose.status === 'missed')).toHaveLength(61);
  expect(describeToday(app)).toEqual(['08:00 missed', '20:00 pending']);
});
