import { logDose, recordDoses } from '../../src/commands/doses/recordDoses';
import { addMedicine, describeHistory, getDose } from '../support/doses';
import { TestApp } from '../support/TestApp';

let app;
let medicineId;

beforeEach(async () => {
  app = await TestApp.start();
  medicineId = await addMedicine(app, {
    times: ['08:00'],
    days: { kind: 'weekdays', weekdays: [1] },
  });
  await app.openAt('02-03 10:00');
});

it("leaves Monday's dose missed when a late dose is logged on Wednesday", async () => {
  await logDose(app.context, {
    medicineId,
    doseAmount: 500,
    takenAt: app.parseTime('02-03 09:15'),
  });

  expect(describeHistory(app)).toEqual(['02-03 09:15 taken', '02-01 08:00 missed']);
});

it('stores the amount that was actually taken', async () => {
  await logDose(app.context, { medicineId, doseAmount: 250 });

  expect(getDose(app, '02-03 10:00')).toMatchObject({ kind: 'extra', doseAmount: 250 });
});

it('records two doses in the same minute', async () => {
  await logDose(app.context, { medicineId, doseAmount: 500 });
  await logDose(app.context, { medicineId, doseAmount: 500 });

  expect(describeHistory(app, { status: 'taken' })).toHaveLength(2);
});

it('removes a logged dose on undo', async () => {
  const undoChanges = await logDose(app.context, {
    medicineId,
    doseAmount: 500,
    takenAt: app.parseTime('01-20 09:00'),
  });

  await recordDoses(app.context, undoChanges);

  expect(describeHistory(app)).toEqual(['02-01 08:00 missed']);
});

it('moves a logged dose when its time is corrected', async () => {
  const [{ doseEventId }] = await logDose(app.context, { medicineId, doseAmount: 500 });

  await recordDoses(app.context, [
    { doseEventId, resolution: 'taken', actedAt: app.parseTime('02-02 23:00') },
  ]);

  expect(describeHistory(app, { status: 'taken' })).toEqual(['02-02 23:00 taken']);
});

it('refuses a dose in the future', async () => {
  const write = logDose(app.context, {
    medicineId,
    doseAmount: 500,
    takenAt: app.parseTime('02-03 10:01'),
  });

  await expect(write).rejects.toMatchObject({ reason: 'futureTime' });
});
