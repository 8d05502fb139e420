import once from 'lodash/once';

import { createAppRuntime } from '../../src/app/createAppRuntime';
import { getDoseState, isClockBehind } from '../../src/features/doses/scheduling/doseState';
import { describeHistory, editMedicine, getDose, startOn } from '../support/doses';
import { listDelivered, listPending, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';
import releasedView from './fixtures/schema-1.expected.json';
import { readAppView } from './readAppView';
import { createSchema1Device } from './schema1Device';

function getMedicineId(name) {
  return releasedView.medicines.find(medicine => medicine.name === name).id;
}

describe('a notification of version 1.0', () => {
  const snoozeId = releasedView.pendingNotifications[0].id;
  let services;

  beforeEach(async () => {
    services = await createSchema1Device();
    services.clock.setTime('2027-03-10T08:25:00-05:00');
    await services.reminderScheduler.deliverDue();
  });

  it('records a Taken that starts the migration', async () => {
    createAppRuntime(services);

    await services.reminderScheduler.pressAction(snoozeId, 'taken');

    const app = await TestApp.startWithServices(services);
    expect(getDose(app, '03-10 08:00', 'Prednisone').status).toBe('taken');
  });

  it('reports a Taken for the dropped event of a moved dose', async () => {
    createAppRuntime(services);

    await services.reminderScheduler.pressAction(
      releasedView.deliveredNotifications.at(-1).id,
      'taken',
    );

    expect((await listDelivered({ services })).map(event => event.kind)).toContain('staleAction');
  });

  it('records a Taken that arrives during the migration', async () => {
    const runtime = createAppRuntime(services);
    const pressTaken = once(() => services.reminderScheduler.pressAction(snoozeId, 'taken'));
    runtime.onMigrationProgress(progress => progress > 0.3 && pressTaken());

    await runtime.getContext();
    await pressTaken();

    const app = await TestApp.startWithServices(services);
    expect(getDose(app, '03-10 08:00', 'Prednisone').status).toBe('taken');
  });
});

describe('a change of dose from next Monday', () => {
  let app;
  let expectedTimes;

  beforeAll(async () => {
    app = await TestApp.startWithServices(await createSchema1Device());
    await app.open();
    expectedTimes = await listPendingTimes(app, 'dose');
    const changes = { doseAmount: 1000, times: ['08:00', '18:00'] };
    await editMedicine(app, getMedicineId('Metformin'), changes, startOn('03-15'));
  });

  it('keeps the time of every notification', async () => {
    expect(await listPendingTimes(app, 'dose')).toEqual(expectedTimes);
  });

  it.each([
    ['03-10 18:00', /Metformin 850\smg/],
    ['03-14 18:00', /Metformin 850\smg/],
    ['03-15 08:00', /Metformin 1,?000\smg/],
  ])('names the amount in force at %s', async (dueTime, expectedText) => {
    const events = await listPending(app, 'dose');

    const { title, body } = events.find(event => event.triggerAt === app.parseTime(dueTime));
    expect(`${title}\n${body}`).toMatch(expectedText);
  });
});

describe('an incomplete change log', () => {
  /** Gives Aspirin a state that version 1.0 can leave, with no event after 02-20. */
  async function migrateAspirin({ isActive, startDate, log }) {
    const services = await createSchema1Device();
    const database = await services.databaseDriver.open(0);
    const id = getMedicineId('Aspirin');
    database.execute(
      `UPDATE medicines SET isActive = ?, generatedThrough = '2027-03-06',
         schedule = json_set(schedule, '$.startDate', ?) WHERE id = ?`,
      [Number(isActive), `2027-${startDate}`, id],
    );
    database.execute("DELETE FROM dose_events WHERE medicineId = ? AND localDate > '2027-02-20'", [
      id,
    ]);
    database.execute('DELETE FROM medicine_changes WHERE medicineId = ?', [id]);
    for (const entry of log) {
      database.execute(
        "INSERT INTO medicine_changes VALUES (?, ?, ?, '2027-' || ?, 81, 81, 'mg')",
        [entry, id, ...entry.split(' ')],
      );
    }
    database.execute("UPDATE dose_refresh_state SET localDate = '2027-02-20'");
    const app = await TestApp.startWithServices(services);
    await app.open();
    const { changes, history } = await readAppView(app);
    const isAspirin = item => item.medicineName === 'Aspirin';
    return {
      log: changes.filter(isAspirin).map(({ kind, localDate }) => `${kind} ${localDate.slice(5)}`),
      lastDoseDate: history.find(isAspirin).localDate,
    };
  }

  describe.each([
    [
      'a finished course that was reopened as paused',
      { isActive: false, startDate: '02-01', log: ['started 02-01', 'stopped 02-20'] },
    ],
    [
      'a start date that was moved during a pause',
      { isActive: false, startDate: '03-01', log: ['started 02-01', 'paused 02-20'] },
    ],
    [
      'a pause that was ended with a future start',
      {
        isActive: true,
        startDate: '04-01',
        log: ['started 02-01', 'paused 02-20', 'started 04-01'],
      },
    ],
  ])('of %s', (_, state) => {
    let result;

    beforeAll(async () => {
      result = await migrateAspirin(state);
    });

    it('gives the same medicine changes', () => {
      expect(result.log).toEqual(state.log);
    });

    it('adds no missed dose', () => {
      expect(result.lastDoseDate).toBe('2027-02-20');
    });
  });
});

it.each([
  ['both taken events', '02-08', 'taken', ['02-08 11:00 taken', '02-08 06:00 taken']],
  ['the upcoming event, not the skipped one,', '03-10', 'skipped', []],
])('keeps %s of a moved dose', async (_, date, resolution, expectedRows) => {
  const services = await createSchema1Device();
  const database = await services.databaseDriver.open(0);
  const medicineId = getMedicineId('Levothyroxine');
  database.execute(
    `UPDATE dose_events SET resolution = ?, actedAt = scheduledAt, actedTimeZone = 'UTC'
     WHERE medicineId = ? AND localDate = ? AND localTime = '06:00'`,
    [resolution, medicineId, `2027-${date}`],
  );

  const history = describeHistory(await TestApp.startWithServices(services), { medicineId });

  expect(history.filter(row => row.startsWith(date))).toEqual(expectedRows);
});

it.each([
  ['2027-04-10', true],
  ['2027-03-11', false],
])('with an edit dated %s, raises the clock question: %p', async (editDate, isAsked) => {
  const services = await createSchema1Device();
  const database = await services.databaseDriver.open(0);
  database.execute("UPDATE medicine_changes SET localDate = ? WHERE localDate = '2027-03-02'", [
    editDate,
  ]);

  const app = await TestApp.startWithServices(services);

  expect(isClockBehind(getDoseState(app.database), app.time.nowMs)).toBe(isAsked);
});

it('drops the events that a clock set to 2099 left behind', async () => {
  const services = await createSchema1Device();
  const database = await services.databaseDriver.open(0);
  database.execute(
    "UPDATE dose_events SET localDate = '2099-03-24' WHERE localDate = '2027-03-24'",
  );

  const app = await TestApp.startWithServices(services);

  expect(app.database.execute("SELECT id FROM dose_events WHERE localDate > '2028'")).toEqual([]);
});
