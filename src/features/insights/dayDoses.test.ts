import { addMedicine, editMedicine, startOn } from '../../../test/support/doses';
import { TestApp } from '../../../test/support/TestApp';
import { listDailyDoseCounts, readDayDoses } from './dayDoses';

let app;

function listMarkers(monthAndDay) {
  const { doses, plannedDoses } = readDayDoses(app.database, app.time, `2027-${monthAndDay}`);
  return [...doses, ...plannedDoses].map(dose => dose.marker);
}

beforeEach(async () => {
  app = await TestApp.start();
});

it.each([
  ['02-07', [null, null]],
  ['02-08', ['new', 'new']],
  ['02-09', [null, null]],
])('marks %s as %j for a dose that changes on 02-08', async (date, expectedMarkers) => {
  const medicineId = await addMedicine(app);

  await editMedicine(app, medicineId, { doseAmount: 850 }, startOn('02-08'));

  expect(listMarkers(date)).toEqual(expectedMarkers);
});

it.each([
  ['02-01', [null]],
  ['02-21', ['new']],
  ['03-12', ['last']],
  ['03-13', []],
])('marks %s as %j in a taper of two 20-day steps', async (date, expectedMarkers) => {
  const steps = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 20 }));

  await addMedicine(app, { times: ['08:00'], steps });

  expect(listMarkers(date)).toEqual(expectedMarkers);
});

it('marks only the evening dose of the last day', async () => {
  await addMedicine(app, { endDate: '2027-02-03' });

  expect(listMarkers('02-03')).toEqual([null, 'last']);
});

it('does not mark an amount that alternates by weekday', async () => {
  const weekdayAmounts = [5, 7.5].map((doseAmount, index) => ({ weekday: index + 1, doseAmount }));

  await addMedicine(app, { times: ['08:00'], weekdayAmounts });

  expect(listMarkers('02-09')).toEqual([null]);
});

it('counts planned doses on both sides of the last stored event', async () => {
  await addMedicine(app, { endDate: '2027-02-16' });
  const range = { startDate: '2027-02-15', endDate: '2027-02-17' };

  const days = listDailyDoseCounts(app.database, range, app.time);

  expect(days.map(day => day.pending)).toEqual([2, 2, 0]);
});
