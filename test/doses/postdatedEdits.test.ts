import { applyPostdatedEdits } from '../../src/commands/medicines/applyPostdatedEdits';
import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { listPostdatedMedicines } from '../../src/features/doses/scheduling/postdatedEdits';
import { addMedicine, describeToday, editMedicine } from '../support/doses';
import { listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;
let medicineId;

beforeEach(async () => {
  app = await TestApp.start();
  medicineId = await addMedicine(app);
});

describe('a resume under a clock that was a month ahead', () => {
  beforeEach(async () => {
    await editMedicine(app, medicineId, { isActive: false });
    await app.openAt('03-01 07:00');
    await editMedicine(app, medicineId);
    await app.openAt('02-01 07:10');
  });

  it('is reported after the clock is corrected', () => {
    expect(listPostdatedMedicines(app.database, app.time)).toMatchObject([{ name: 'Metformin' }]);
  });

  it('restarts the notifications today once applied', async () => {
    await applyPostdatedEdits(app.context);

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 08:00');
  });

  it('is no longer reported once applied', async () => {
    await applyPostdatedEdits(app.context);

    expect(listPostdatedMedicines(app.database, app.time)).toEqual([]);
  });
});

it.each([
  ['edit', () => editMedicine(app, medicineId, { times: ['09:00'] }), ['09:00 pending']],
  ['pause', () => editMedicine(app, medicineId, { isActive: false }), []],
  ['deletion', () => deleteMedicine(app.context, medicineId, { keepsHistory: true }), []],
])('applies a postdated %s from today', async (_, changeMedicine, expectedDoses) => {
  await app.openAt('03-01 07:00');
  await changeMedicine();
  await app.openAt('02-01 07:10');

  await applyPostdatedEdits(app.context);

  expect(describeToday(app)).toEqual(expectedDoses);
});

it('does not report a course that is planned for later', async () => {
  await addMedicine(app, { startDate: '2027-03-01', endDate: '2027-03-10' });

  expect(listPostdatedMedicines(app.database, app.time)).toEqual([]);
});

it('does not report an edit that travel has put one day ahead', async () => {
  await app.openAt('02-02 01:00');
  await editMedicine(app, medicineId, { doseAmount: 1000 });

  app.services.clock.setTimeZone('America/Los_Angeles');

  expect(listPostdatedMedicines(app.database, app.time)).toEqual([]);
});
