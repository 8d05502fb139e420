import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { readFormat1File, restoreFile, saveBackupFile } from '../support/backup';
import { describeHistory, formatDueTime } from '../support/doses';
import { TestApp } from '../support/TestApp';
import format1View from './fixtures/format-1.expected.json';
import schema1View from './fixtures/schema-1.expected.json';
import { readAppView } from './readAppView';
import { createSchema1Device } from './schema1Device';

/** Version 1.0 left two events for several of its doses, and counted both. */
const MOVED_MEDICINE = 'Levothyroxine';
const DROPPED_DUE_TIMES = [
  '02-12 06:00',
  '02-15 11:00',
  '02-17 06:00',
  '02-22 06:00',
  '03-10 06:00',
];

async function openSchema1() {
  return TestApp.startWithServices(await createSchema1Device());
}

async function restoreFormat1() {
  const app = await TestApp.start({ now: format1View.now });
  await restoreFile(app, readFormat1File());
  return app;
}

async function restoreMigratedSchema1() {
  const app = await TestApp.start({ now: schema1View.now });
  await restoreFile(app, await saveBackupFile(await openSchema1()));
  return app;
}

function omitDroppedEvents(doses) {
  return doses.filter(
    dose =>
      dose.medicineName !== MOVED_MEDICINE || !DROPPED_DUE_TIMES.includes(formatDueTime(dose)),
  );
}

function omitMovedDoseCounts({ days, medicines }) {
  const dates = DROPPED_DUE_TIMES.map(dueTime => `2027-${dueTime.slice(0, 5)}`);
  return {
    days: days.filter(day => !dates.includes(day.localDate)),
    medicines: medicines.filter(medicine => medicine.name !== MOVED_MEDICINE),
  };
}

function convertReading(reading) {
  const { systolic, sugarMgDl, spo2, weightKg, sleepMinutes } = reading;
  return {
    ...pick(reading, 'id', 'measuredAt', 'timeZone', 'localDate', 'localTime', 'note'),
    kindId: reading.category,
    value1: systolic ?? sugarMgDl ?? spo2 ?? weightKg ?? sleepMinutes,
    value2: reading.diastolic,
    value3: reading.pulse,
    context: reading.sugarContext,
  };
}

function listTriggers({ pendingNotifications }) {
  return pendingNotifications.map(event => pick(event, 'triggerAt', 'doseEventIds'));
}

describe.each([
  ['the schema-1 database', openSchema1, schema1View],
  ['the format-1 backup', restoreFormat1, format1View],
  ['a backup of the migrated database', restoreMigratedSchema1, schema1View],
])('%s', (_, startApp, expectedView) => {
  let view;

  beforeAll(async () => {
    const app = await startApp();
    await app.open();
    view = await readAppView(app);
  });

  it.each(['history', 'today', 'upcoming'])('keeps the doses of %s', listName => {
    expect(view[listName]).toEqual(omitDroppedEvents(expectedView[listName]));
  });

  it('keeps the adherence', () => {
    expect(omitMovedDoseCounts(view.adherence)).toEqual(
      omitMovedDoseCounts(expectedView.adherence),
    );
  });

  it('keeps the overview of each medicine, with its supply', () => {
    expect(view.medicines).toEqual(expectedView.medicines);
  });

  it('keeps the medicine changes', () => {
    // Version 1.0 did not list a taper's steps.
    const changes = view.changes.filter(({ kind }) => kind !== 'stepped');

    expect(sortBy(changes, 'medicineName')).toEqual(sortBy(expectedView.changes, 'medicineName'));
  });

  it('keeps the readings', () => {
    expect(view.readings).toMatchObject(expectedView.readings.map(convertReading));
  });

  it('keeps the settings', () => {
    expect(view.settings).toMatchObject({
      ...expectedView.settings,
      lastBackupAt: expect.any(Number),
    });
  });

  it('keeps the pending notifications', () => {
    expect(listTriggers(view)).toEqual(listTriggers(expectedView));
  });
});

describe('a dose with two events', () => {
  let history;

  beforeAll(async () => {
    const { id: medicineId } = schema1View.medicines.find(({ name }) => name === MOVED_MEDICINE);
    history = describeHistory(await openSchema1(), { medicineId });
  });

  it.each([
    ['missed, taken', '02-08', ['02-08 11:00 taken']],
    ['taken, missed', '02-10', ['02-10 06:00 taken']],
    ['missed, skipped', '02-12', ['02-12 11:00 skipped']],
    ['skipped, missed', '02-15', ['02-15 06:00 skipped']],
    ['missed, missed', '02-17', ['02-17 11:00 missed']],
    ['skipped, taken', '02-19', ['02-19 11:00 taken']],
    ['skipped, skipped', '02-22', ['02-22 11:00 skipped']],
    ['missed, upcoming', '03-10', []],
  ])('keeps one of the statuses %s', (_, date, expectedRows) => {
    expect(history.filter(row => row.startsWith(date))).toEqual(expectedRows);
  });
});
