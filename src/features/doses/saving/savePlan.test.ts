import { buildMedicineDraft } from '../../../../test/builders/buildMedicineDraft';
import { addMedicine, listAllDoses, takeDose } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { listMedicineOverviews } from '../medicineOverviews';
import { planMedicineSave } from './medicineSave';
import { listUpcomingDoses, NO_CHOICES } from './savePlan';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function previewDoses(overrides, dayCount) {
  const plan = planMedicineSave(app.database, buildMedicineDraft(overrides), NO_CHOICES, app.time);
  return listUpcomingDoses(plan, dayCount);
}

function describePreview(overrides, dayCount) {
  const { doses } = previewDoses(overrides, dayCount);
  return doses.map(dose => `${dose.localDate.slice(5)} ${dose.localTime} ${dose.doseAmount}`);
}

it('leaves out a time that has passed', () => {
  app.setClock('02-01 14:00');

  expect(describePreview({}, 1)).toEqual(['02-01 20:00 500']);
});

it('leaves out a dose that was already taken at its old time', async () => {
  const id = await addMedicine(app);
  app.setClock('02-01 08:30');
  await takeDose(app, '02-01 08:00');

  expect(describePreview({ id, times: ['09:00', '21:00'] }, 1)).toEqual(['02-01 21:00 500']);
});

it('lists the doses of a medicine that is being resumed', async () => {
  const id = await addMedicine(app, { isActive: false });

  expect(describePreview({ id }, 1)).toEqual(['02-01 08:00 500', '02-01 20:00 500']);
});

it('continues an edit beyond the generated events', async () => {
  const id = await addMedicine(app);
  const days = { kind: 'interval', intervalDays: 14 };

  expect(describePreview({ id, days, times: ['08:00'], doseAmount: 250 }, 3)).toEqual([
    '02-01 08:00 250',
    '02-15 08:00 250',
    '03-01 08:00 250',
  ]);
});

it.each([
  ['2027-02-02', false],
  ['2027-02-03', true],
])('sets hasMoreDoses after two days of a course ending %s to %s', (endDate, expected) => {
  const preview = previewDoses({ endDate }, 2);

  expect(preview.hasMoreDoses).toBe(expected);
});

it('leaves the stored data unchanged', async () => {
  const supply = { remainingUnits: 30, refillLeadDays: 7 };
  const id = await addMedicine(app, { supply });
  const readData = () => [listAllDoses(app), listMedicineOverviews(app.database, app.time)];
  const dataBefore = readData();

  describePreview({ id, times: ['12:00'], doseAmount: 250 }, 1);

  expect(readData()).toEqual(dataBefore);
});
