import { readDayDoses } from '../../src/features/insights/dayDoses';
import { getMedicine, getMedicineForEdit } from '../../src/features/medicines/medicineRepository';
import { listDosesOnDate } from '../../src/features/medicines/regimen/regimenHistory';
import { addMedicine, editMedicine, startOn } from '../support/doses';
import { TestApp } from '../support/TestApp';

let app;
let medicineId;

function listAmounts(medicine) {
  return medicine.versions.map(version => version.schedule.amounts.doseAmount);
}

async function editOn(monthAndDay, changes, choices) {
  await app.openAt(`${monthAndDay} 07:00`);
  await editMedicine(app, medicineId, changes, choices);
}

// 100 mg from 02-01, 200 mg from 02-03, 300 mg from 02-05 and 400 mg from 02-07.
beforeEach(async () => {
  app = await TestApp.start();
  medicineId = await addMedicine(app, { doseAmount: 100 });
  await editOn('02-03', { doseAmount: 200 });
  await editOn('02-05', { doseAmount: 300 });
  await editOn('02-07', { doseAmount: 400 });
});

it('reads only the last two versions for an edit of today', () => {
  expect(listAmounts(getMedicineForEdit(app.database, medicineId, '2027-02-10'))).toEqual([
    300, 400,
  ]);
});

it('stores a new version after those that the edit did not read', async () => {
  await editOn('02-10', { doseAmount: 500 });

  expect(listAmounts(getMedicine(app.database, medicineId))).toEqual([100, 200, 300, 400, 500]);
});

it('ends the first version on an end date that lies within it', async () => {
  await editOn('02-10', { doseAmount: 400, endDate: '2027-02-01' });

  expect(listDosesOnDate(getMedicine(app.database, medicineId), '2027-02-02')).toEqual([]);
});

it('merges a pause in the past with an earlier one that it overlaps', async () => {
  const pause = { doseAmount: 400, isActive: false };
  await editOn('02-10', pause, { ...startOn('02-02'), resumeDate: '2027-02-04' });

  await editOn('02-11', pause, { ...startOn('02-03'), resumeDate: '2027-02-06' });

  expect(getMedicine(app.database, medicineId).pauses).toMatchObject([
    { startDate: '2027-02-02', endDate: '2027-02-05' },
  ]);
});

it('marks a dose as new whose amount changed weeks earlier, during a pause', async () => {
  await editOn('02-10', { doseAmount: 400, isActive: false });
  await editOn('02-12', { doseAmount: 500, isActive: false });
  await editOn('03-05', { doseAmount: 500 });

  const { doses } = readDayDoses(app.database, app.time, '2027-03-05');

  expect(doses.map(dose => dose.marker)).toEqual(['new', 'new']);
});
