import { saveReadingReminder } from '../../src/commands/readings/changeReadingReminders';
import { runReadingWrite } from '../../src/commands/readings/runReadingWrite';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { insertReading } from '../../src/features/readings/readingRepository';
import { buildReading, buildReadingReminder } from '../builders/buildReading';
import { addMedicine, takeDose } from '../support/doses';
import { listDelivered, listPending, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function addReminder(times, overrides) {
  return saveReadingReminder(
    app.context,
    buildReadingReminder({ kindId: 'bp', times, ...overrides }),
  );
}

function logReadingNow() {
  return runReadingWrite(app.context, (database, { nowMs, today }) =>
    insertReading(database, {
      ...buildReading({ kindId: 'bp' }),
      measuredAt: nowMs,
      localDate: today,
    }),
  );
}

describe('a reading reminder', () => {
  beforeEach(() => addReminder(['09:00']));

  it('has a notification without buttons that names its kind', async () => {
    expect((await listPending(app, 'reading'))[0]).toMatchObject({
      triggerAt: app.parseTime('02-01 09:00'),
      title: 'Time to log: Blood pressure',
      body: 'Due Mon, Feb 1 at 9:00 AM',
      doseEventIds: [],
    });
  });

  it('omits the kind while names are hidden', async () => {
    await saveSettings(app.context, { hidesMedicineNames: true });

    expect((await listPending(app, 'reading'))[0].title).toBe('Time to log a reading');
  });

  it('loses its pending notification to a reading shortly before', async () => {
    await app.advanceTo('02-01 08:30');

    await logReadingNow();

    expect((await listPendingTimes(app, 'reading'))[0]).toBe('02-02 09:00');
  });

  it('stays displayed when the app is opened', async () => {
    await app.openAt('02-01 09:30');

    expect(await listDelivered(app)).toMatchObject([{ kind: 'reading' }]);
  });

  it('loses its displayed notification to a reading', async () => {
    await app.advanceTo('02-01 09:30');

    await logReadingNow();

    expect(await listDelivered(app)).toEqual([]);
  });

  it('has a renewal at its first time beyond the horizon', async () => {
    expect((await listPendingTimes(app, 'renewal'))[0]).toBe('02-16 09:00');
  });
});

it('plans no renewal for a reading reminder that ends', async () => {
  await addReminder(['09:00'], { endDate: '2027-02-07' });

  expect(await listPending(app, 'renewal')).toEqual([]);
});

it('puts the renewal at the first reading for which no slot is left', async () => {
  await addMedicine(app);

  await addReminder(['09:00', '12:00', '15:00']);

  expect(await listPendingTimes(app, 'renewal')).toEqual(['02-13 15:00']);
});

describe('a reading reminder at the time of a dose', () => {
  beforeEach(async () => {
    await addMedicine(app);
    await addReminder(['08:00']);
  });

  it('is a line in the dose notification', async () => {
    expect((await listPending(app, 'dose'))[0].body).toBe(
      'Time to log: Blood pressure\nDue Mon, Feb 1 at 8:00 AM',
    );
  });

  it('has a notification of its own only where the dose is already taken', async () => {
    await takeDose(app, '02-01 08:00');

    expect(await listPendingTimes(app, 'reading')).toEqual(['02-01 08:00']);
  });
});
