import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { findChangeComparison } from '../../src/features/insights/changeComparison';
import { describeChangeDay, listChangeDays } from '../../src/features/insights/changeDays';
import { addDays, listDates } from '../../src/shared/time/localDate';
import { buildLocalization } from '../builders/buildLocalization';
import { buildReadingKind } from '../builders/buildReading';
import { createSchema1Device } from '../migration/schema1Device';
import { addMedicine, editMedicine } from '../support/doses';
import { insertReadings } from '../support/readings';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function listDays(startDate = '2027-02-02') {
  return listChangeDays(app.database, { startDate, endDate: app.time.today });
}

function describeMarkers(startDate?) {
  return listDays(startDate).map(day =>
    describeChangeDay(day, buildLocalization()).replace(/\s/g, ' '),
  );
}

describe('the markers of 25 mg once a day', () => {
  const REGIMEN = { name: 'Metoprolol', doseAmount: 25, times: ['08:00'] };
  let medicineId;

  beforeEach(async () => {
    medicineId = await addMedicine(app, REGIMEN);
    await app.openAt('02-03 07:00');
  });

  it.each([
    [{ times: ['09:00'] }, []],
    [{ times: ['08:00', '20:00'] }, ['Metoprolol once → twice a day']],
    [{ doseAmount: 50 }, ['Metoprolol 25 → 50 mg']],
    [{ doseAmount: 50, name: 'Betaloc 25' }, ['Betaloc 25: 25 → 50 mg']],
    [{ isActive: false }, ['Metoprolol paused']],
  ])('after the edit %j are %j', async (changes, expectedTexts) => {
    await editMedicine(app, medicineId, { ...REGIMEN, ...changes });

    expect(describeMarkers()).toEqual(expectedTexts);
  });

  it('omit a mistyped amount that is corrected on the same day', async () => {
    await editMedicine(app, medicineId, { ...REGIMEN, doseAmount: 500 });

    await editMedicine(app, medicineId, { ...REGIMEN, doseAmount: 50 });

    expect(describeMarkers()).toEqual(['Metoprolol 25 → 50 mg']);
  });

  it("name a started medicine's strength", async () => {
    await addMedicine(app, { strength: '500 mg', doseAmount: 2, doseUnit: 'tablet' });

    expect(describeMarkers()).toEqual(['Metformin 500 mg started, 2 tablets']);
  });

  it('state a changed strength once', async () => {
    await editMedicine(app, medicineId, { ...REGIMEN, strength: '25 mg' });
    await app.openAt('02-06 07:00');

    await editMedicine(app, medicineId, { ...REGIMEN, strength: '50 mg' });

    expect(describeMarkers()).toEqual(['Metoprolol 25 → 50 mg']);
  });

  it('give both amounts of a medicine that is resumed with another dose', async () => {
    await editMedicine(app, medicineId, { ...REGIMEN, isActive: false });
    await app.openAt('02-06 07:00');

    await editMedicine(app, medicineId, { ...REGIMEN, doseAmount: 50 });

    expect(describeMarkers()).toEqual(['Metoprolol paused', 'Metoprolol resumed, 25 → 50 mg']);
  });
});

describe('the markers of a taper', () => {
  const steps = [40, 20, 10].map(doseAmount => ({ doseAmount, dayCount: 3 }));
  const TAPER = { name: 'Prednisone', steps, times: ['08:00'] };
  let medicineId;

  beforeEach(async () => {
    medicineId = await addMedicine(app, TAPER);
    await app.openAt('02-03 07:00');
  });

  it('start with the amount of its first step', () => {
    expect(describeMarkers('2027-02-01')).toEqual(['Prednisone started, 40 mg']);
  });

  it('lie on the first day of each step', async () => {
    await app.openAt('02-08 07:00');

    expect(listDays().map(day => day.localDate)).toEqual(['2027-02-04', '2027-02-07']);
  });

  it.each([
    [{ times: ['09:00'] }, ['Prednisone 40 → 20 mg', 'Prednisone 20 → 10 mg']],
    [{ isActive: false }, ['Prednisone paused']],
  ])('after the edit %j are %j', async (changes, expectedTexts) => {
    await editMedicine(app, medicineId, { ...TAPER, ...changes });

    await app.openAt('02-08 07:00');

    expect(describeMarkers()).toEqual(expectedTexts);
  });

  it('end with its deletion', async () => {
    await deleteMedicine(app.context, medicineId, { keepsHistory: true });

    await app.openAt('02-08 07:00');

    expect(describeMarkers()).toEqual(['Prednisone stopped']);
  });
});

it('shows two edits that version 1.0 logged on one date as one change', async () => {
  app = await TestApp.startWithServices(await createSchema1Device());

  expect(describeMarkers('2027-03-09')[0]).toBe('Levothyroxine: schedule changed');
});

describe('the averages around a change', () => {
  const changeDate = '2027-01-10';

  function insertAtOffsets(dayOffsets, overrides) {
    insertReadings(
      app,
      ...dayOffsets.map(offset => ({ ...overrides, localDate: addDays(changeDate, offset) })),
    );
  }

  function compareReadings({ type = 'bp', latestDate = '2027-02-01' } = {}) {
    return findChangeComparison(app.database, {
      kind: buildReadingKind(type),
      changeDate,
      latestDate,
    });
  }

  it("cover 14 days on each side of the change's own", () => {
    insertAtOffsets([-14, -7, -1], { value1: 140 });
    insertAtOffsets([1, 7, 14], { value1: 130 });
    insertAtOffsets([-15, 0, 15], { value1: 200 });

    expect(compareReadings()).toMatchObject({
      before: { dayCount: 14, sampleCount: 3, average: { value1: 140 } },
      after: { dayCount: 14, sampleCount: 3, average: { value1: 130 } },
    });
  });

  it.each([[[-2, -1, 1, 2, 3]], [[-3, -2, -1, 1, 2]]])(
    'are absent with readings on days %j',
    dayOffsets => {
      insertAtOffsets(dayOffsets);

      expect(compareReadings()).toBeNull();
    },
  );

  it('count only the days that have passed since a recent change', () => {
    insertAtOffsets([-3, -2, -1, 1, 2, 3]);

    expect(compareReadings({ latestDate: '2027-01-15' }).after.dayCount).toBe(5);
  });

  it("use each day's total of sleep", () => {
    insertAtOffsets([-3, -2, -1, 1, 1, 2, 2, 3, 3], { kindId: 'sleep', value1: 240 });

    expect(compareReadings({ type: 'sleep' }).after.average.value1).toBe(480);
  });
});

it('gives a past range the markers that a longer range has on its dates', async () => {
  const medicineId = await addMedicine(app, { endDate: '2027-02-03' });
  await app.openAt('02-04 07:00');
  await editMedicine(app, medicineId, { doseAmount: 850, endDate: '2027-02-06' });
  await app.openAt('02-09 07:00');
  await editMedicine(app, medicineId, { doseAmount: 1000 });
  await addMedicine(app, { name: 'Aspirin' });
  const describeUntil = endDate =>
    listChangeDays(app.database, { startDate: '2027-02-01', endDate }).map(day => [
      day.localDate,
      describeChangeDay(day, buildLocalization()),
    ]);
  const endDates = listDates({ startDate: '2027-02-01', endDate: '2027-02-09' });
  const allMarkers = describeUntil('2027-03-01');

  expect(endDates.map(describeUntil)).toEqual(
    endDates.map(endDate => allMarkers.filter(([localDate]) => localDate <= endDate)),
  );
});
