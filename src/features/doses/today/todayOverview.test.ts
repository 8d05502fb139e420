import { addMedicine, editMedicine, resolveDose, takeDose } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { logDose } from '../../../commands/doses/logDose';
import { deleteMedicine } from '../../../commands/medicines/deleteMedicine';
import { readTodayOverview } from './todayOverview';

let app;

function readOverview() {
  return readTodayOverview(app.database, app.time);
}

beforeEach(async () => {
  app = await TestApp.start();
});

it('groups the doses by due time', async () => {
  await addMedicine(app);
  await addMedicine(app, { name: 'Lisinopril', times: ['08:00'] });

  expect(readOverview().groups).toMatchObject([
    { localTime: '08:00', doses: [{ medicineName: 'Lisinopril' }, { medicineName: 'Metformin' }] },
    { localTime: '20:00', doses: [{ medicineName: 'Metformin' }] },
  ]);
});

describe('progress', () => {
  it('leaves out a logged dose', async () => {
    const medicineId = await addMedicine(app);

    await logDose(app.context, { medicineId, doseAmount: 500 });

    expect(readOverview().progress).toEqual({ takenCount: 0, scheduledCount: 2 });
  });

  it('leaves out a dose from yesterday', async () => {
    await addMedicine(app, { times: ['23:30'] });
    await app.openAt('02-02 00:10');

    await takeDose(app, '02-01 23:30');

    expect(readOverview().progress).toEqual({ takenCount: 0, scheduledCount: 1 });
  });
});

describe('nextDose', () => {
  it.each([
    ['02-01 07:42', { localTime: '08:00', minutesUntilDue: 18 }],
    ['02-01 09:59', { localTime: '08:00', minutesUntilDue: 0 }],
    ['02-01 10:00', { localTime: '20:00', minutesUntilDue: 600 }],
    ['02-01 22:00', { localDate: '2027-02-02', localTime: '08:00' }],
  ])('is the earliest pending dose at %s', async (now, expectedDose) => {
    await addMedicine(app);

    app.setClock(now);

    expect(readOverview().nextDose).toMatchObject(expectedDose);
  });

  it('leaves out a resolved dose of the same time', async () => {
    await addMedicine(app);
    await addMedicine(app, { name: 'Lisinopril' });

    await resolveDose(app, '02-01 08:00', 'skipped', 'Lisinopril');

    expect(readOverview().nextDose.doses).toMatchObject([{ medicineName: 'Metformin' }]);
  });

  it('skips the due dose of a deleted medicine', async () => {
    const medicineId = await addMedicine(app);
    await addMedicine(app, { name: 'Lisinopril', times: ['12:00'] });
    app.setClock('02-01 08:05');

    await deleteMedicine(app.context, medicineId, { keepsHistory: true });

    expect(readOverview().nextDose.localTime).toBe('12:00');
  });

  it('leaves out a paused medicine of the same time', async () => {
    const medicineId = await addMedicine(app);
    await addMedicine(app, { name: 'Lisinopril' });
    app.setClock('02-01 08:05');

    await editMedicine(app, medicineId, { isActive: false });

    expect(readOverview().nextDose.doses).toMatchObject([{ medicineName: 'Lisinopril' }]);
  });

  it('can be weeks away', async () => {
    await addMedicine(app, { times: ['08:00'], days: { kind: 'interval', intervalDays: 30 } });

    await takeDose(app, '02-01 08:00');

    expect(readOverview().nextDose.localDate).toBe('2027-03-03');
  });

  it.each([
    ['02-01 22:29', false],
    ['02-01 22:30', true],
  ])('offers tomorrow’s 00:30 dose at %s: %s', async (now, expectedCanBeTaken) => {
    await addMedicine(app, { times: ['00:30'] });

    app.setClock(now);

    expect(readOverview().nextDose.canBeTaken).toBe(expectedCanBeTaken);
  });
});

describe('outcome', () => {
  it.each([
    ['taken', { kind: 'allTaken' }],
    ['skipped', { kind: 'someSkipped' }],
    [null, { kind: 'missed', missedCount: 1 }],
  ])('follows a morning dose whose resolution is %s', async (resolution, expectedOutcome) => {
    await addMedicine(app);
    app.setClock('02-01 20:00');

    await resolveDose(app, '02-01 08:00', resolution);
    await takeDose(app, '02-01 20:00');

    expect(readOverview().outcome).toEqual(expectedOutcome);
  });

  it('is null while a dose is pending', async () => {
    await addMedicine(app);

    await takeDose(app, '02-01 08:00');

    expect(readOverview().outcome).toBeNull();
  });

  it('is null on a day without doses', async () => {
    await addMedicine(app, { startDate: '2027-02-02' });

    expect(readOverview().outcome).toBeNull();
  });
});
