import { dismissTravelNotices } from '../../src/commands/doses/refreshDoseEvents';
import { readTodayOverview } from '../../src/features/doses/today/todayOverview';
import {
  addMedicine,
  describePendingDoses,
  describeToday,
  editMedicine,
  getDose,
  listAllDoses,
  startOn,
  takeDose,
  takeDoseOnTime,
} from '../support/doses';
import { listDelivered, listPending, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function listScheduledInstants() {
  return listAllDoses(app).map(dose => new Date(dose.scheduledAt).toISOString());
}

async function getNextTriggerInstant() {
  const [event] = await listPending(app, 'dose');
  return new Date(event.triggerAt).toISOString();
}

it.each([
  ['2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('generates one event for %s %s, in a DST change', async (date, localTime, expectedInstant) => {
  await addMedicine(app, { times: [localTime], startDate: date, endDate: date });

  expect(listScheduledInstants()).toEqual([expectedInstant]);
});

it('keeps the wall-clock time of an interval across a DST change', async () => {
  app.setClock('03-12 07:00');

  await addMedicine(app, {
    times: ['08:00'],
    startDate: '2027-03-12',
    days: { kind: 'interval', intervalDays: 2 },
  });

  expect(listScheduledInstants().slice(0, 2)).toEqual([
    '2027-03-12T13:00:00.000Z',
    '2027-03-14T12:00:00.000Z',
  ]);
});

describe('a taken dose whose time comes again in a zone to the west', () => {
  beforeEach(async () => {
    app.services.clock.setTimeZone('Europe/London');
    app.setClock('06-10 08:00');
    await addMedicine(app, { times: ['08:00'] });
    await takeDose(app, '06-10 08:00');
    app.services.clock.setTime('2027-06-10T14:00:00Z');
    app.services.clock.setTimeZone('America/Los_Angeles');
    await app.open();
  });

  it('is not repeated', () => {
    expect(describeToday(app)).toEqual(['08:00 taken']);
  });

  it('has no notification until the next day', async () => {
    expect(await getNextTriggerInstant()).toBe('2027-06-11T15:00:00.000Z');
  });
});

describe('opening in Los Angeles at 19:30 with the 20:00 dose unresolved', () => {
  let doseEventId;

  beforeEach(async () => {
    await addMedicine(app, { times: ['20:00'] });
    doseEventId = getDose(app, '02-01 20:00').id;
    app.services.clock.setTimeZone('America/Los_Angeles');
    await app.openAt('02-01 19:30');
  });

  it('makes the same event pending again', () => {
    expect(getDose(app, '02-01 20:00')).toMatchObject({ id: doseEventId, status: 'pending' });
  });

  it('moves its notification to 20:00 there', async () => {
    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 20:00');
  });

  it('clears the notification that was displayed too early', async () => {
    expect(await listDelivered(app)).toEqual([]);
  });
});

describe('opening in Tokyo after the 08:00 dose has passed there', () => {
  beforeEach(async () => {
    app.setClock('02-10 11:00');
    await addMedicine(app, { times: ['08:00'] });
    app.services.clock.setTimeZone('Asia/Tokyo');
    await app.openAt('02-11 15:30');
  });

  it('keeps the dose as a changeable missed one', () => {
    expect(getDose(app, '02-11 08:00')).toMatchObject({ status: 'missed', isChangeable: true });
  });

  it('schedules the next dose in the new zone', async () => {
    expect(await getNextTriggerInstant()).toBe('2027-02-11T23:00:00.000Z');
  });

  it('displays the notification that the dose never had', async () => {
    expect(await listDelivered(app)).toMatchObject([{ body: 'Due Thu, Feb 11 at 8:00 AM' }]);
  });
});

it("applies an edit to yesterday's dose that a clock change has made future again", async () => {
  const medicineId = await addMedicine(app, { times: ['20:00'] });
  app.services.clock.setTimeZone('Asia/Tokyo');
  await app.openAt('02-02 20:00');
  await app.openAt('02-02 08:00');

  await editMedicine(app, medicineId, { times: ['20:00'], doseAmount: 250 });

  expect((await listPending(app, 'dose'))[0].title).toBe('Metformin 250 mg');
});

describe('after a change in Tokyo on 02-02, in Los Angeles on 02-01', () => {
  async function changeAndTravel(overrides, changes, choices) {
    app.services.clock.setTimeZone('Asia/Tokyo');
    app.setClock('02-01 07:00');
    const id = await addMedicine(app, overrides);
    await takeDoseOnTime(app, '02-02 08:00');
    await editMedicine(app, id, changes, choices);
    app.services.clock.setTimeZone('America/Los_Angeles');
    await app.openAt('02-01 18:00');
  }

  it.each([
    [{ doseAmount: 250 }, ['02-01 20:00 250']],
    [{ times: ['08:00', '21:00'] }, ['02-01 21:00 500']],
    [{ isActive: false }, []],
  ])('applies the change %j to the dose that is due again', async (changes, expectedDoses) => {
    await changeAndTravel({}, changes);

    expect(describePendingDoses(app, 1)).toEqual(expectedDoses);
  });

  it('keeps the old amount until a change that had not started', async () => {
    await changeAndTravel({}, { doseAmount: 250 }, startOn('02-03'));

    expect(describePendingDoses(app, 1)).toEqual(['02-01 20:00 500']);
  });

  it('adds no dose to a date that had none', async () => {
    const buildWeekly = (weekday, localTime) => ({
      days: { kind: 'weekdays', weekdays: [weekday] },
      times: [localTime],
    });

    await changeAndTravel(buildWeekly(2, '08:00'), buildWeekly(1, '20:00'));

    expect(describePendingDoses(app, 1)).toEqual(['02-08 20:00 500']);
  });
});

it('uses the offset in the name of a zone that has no IANA data', async () => {
  app.services.clock.setTimeZone('GMT+05:30');

  await addMedicine(app, { times: ['20:00'] });

  expect(await getNextTriggerInstant()).toBe('2027-02-01T14:30:00.000Z');
});

describe('the travel notice after a 21:00 dose was taken in New York', () => {
  async function openInTimeZone(timeZone) {
    app.services.clock.setTimeZone(timeZone);
    await app.openAt('02-11 15:30');
  }

  beforeEach(async () => {
    app.setClock('02-10 21:00');
    await addMedicine(app, { times: ['21:00'] });
    await takeDose(app, '02-10 21:00');
  });

  it('gives the time from the last dose to the next', async () => {
    await openInTimeZone('Asia/Tokyo');

    expect(readTodayOverview(app.database, app.time).travelNotices).toMatchObject([
      { medicineName: 'Metformin', gapMinutes: 600 },
    ]);
  });

  it('is absent in a zone with the same offset', async () => {
    await openInTimeZone('America/Toronto');

    expect(readTodayOverview(app.database, app.time).travelNotices).toEqual([]);
  });

  it('ends when the next dose is taken', async () => {
    await openInTimeZone('Asia/Tokyo');

    await takeDose(app, '02-11 21:00');

    expect(readTodayOverview(app.database, app.time).travelNotices).toEqual([]);
  });

  it('ends when dismissed', async () => {
    await openInTimeZone('Asia/Tokyo');

    await dismissTravelNotices(app.context);

    expect(readTodayOverview(app.database, app.time).travelNotices).toEqual([]);
  });
});
