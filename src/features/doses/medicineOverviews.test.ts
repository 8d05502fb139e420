import { addMedicine, takeDose } from '../../../test/support/doses';
import { TestApp } from '../../../test/support/TestApp';
import { listMedicineOverviews, readOverviewList } from './medicineOverviews';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function getOverview() {
  return listMedicineOverviews(app.database, app.time)[0];
}

it.each([
  [{ isActive: false }, '02-01 07:00', 'paused'],
  [{ startDate: '2027-06-01' }, '02-01 07:00', 'active'],
  [{ endDate: '2027-02-01' }, '02-01 23:00', 'active'],
  [{ endDate: '2027-02-01' }, '02-02 00:10', 'finished'],
  [{ endDate: '2027-02-01', times: ['23:30'] }, '02-02 00:10', 'active'],
])('lists %j at %s as %s', async (overrides, dateTime, expectedStatus) => {
  await addMedicine(app, overrides);

  await app.openAt(dateTime);

  expect(getOverview().status).toBe(expectedStatus);
});

it.each([
  ['02-01 09:59', '08:00'],
  ['02-01 10:00', '20:00'],
])('at %s gives the dose of %s as the next', async (dateTime, expectedTime) => {
  await addMedicine(app);

  app.setClock(dateTime);

  expect(getOverview().nextDose.localTime).toBe(expectedTime);
});

it('gives a next dose that is 30 days away', async () => {
  await addMedicine(app, { days: { kind: 'interval', intervalDays: 30 }, times: ['08:00'] });

  await takeDose(app, '02-01 08:00');

  expect(getOverview().nextDose.localDate).toBe('2027-03-03');
});

it('reads only the four latest finished medicines for a collapsed list', async () => {
  for (const day of [11, 12, 13, 14, 15, 16]) {
    await addMedicine(app, { name: `${day}`, endDate: `2027-02-${day}` });
  }
  await app.openAt('03-01 07:00');

  const { overviews } = readOverviewList(app.database, app.time, false);

  expect(overviews.map(({ medicine }) => medicine.name)).toEqual(['13', '14', '15', '16']);
});
