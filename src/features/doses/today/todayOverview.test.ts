import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { seedDatabase } from '../../../../dev/scenarios/seedScenario';
import { addMedicine, editMedicine, resolveDose, takeDose } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { logDose } from '../../../commands/doses/recordDoses';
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

it('has medicines when the only course ended weeks ago', async () => {
  await addMedicine(app, { endDate: '2027-02-04' });

  await app.openAt('03-01 09:00');

  expect(readOverview().hasMedicines).toBe(true);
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
    ['02-01 07:42', { localTime: '08:00' }],
    ['02-01 09:59', { localTime: '08:00' }],
    ['02-01 10:00', { localTime: '20:00' }],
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
  ])('offers tomorrow’s 00:30 dose at %s: %s', async (now, expectedIsListed) => {
    await addMedicine(app, { times: ['00:30'] });

    app.setClock(now);

    expect(readOverview().nextDose.isListed).toBe(expectedIsListed);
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

describe('shortGap of the 20:00 dose, after the 08:00 dose was taken at 15:00', () => {
  it.each([
    ['02-01 16:00', { gapMinutes: 300, usualGapMinutes: 720, isDue: false }],
    ['02-01 21:00', { gapMinutes: 360, usualGapMinutes: 720, isDue: true }],
    ['02-01 21:01', null],
  ])('at %s is measured no earlier than the due time', async (now, expectedGap) => {
    await addMedicine(app);
    app.setClock('02-01 15:00');
    await takeDose(app, '02-01 08:00');

    app.setClock(now);

    expect(readOverview().groups[1].doses[0].shortGap).toEqual(expectedGap);
  });
});

it.each([1, 2, 8])(
  'reads at most 3 rows for each dose, with 30 medicines that have %i a day',
  async dailyDoseCount => {
    const times = range(dailyDoseCount).map(index => `${12 + index}:00`);
    const medicines = range(30).map(index => ({ name: `Medicine ${index}`, times }));
    app.setClock('02-01 12:00');
    await seedDatabase(app.context, { medicines, historyDayCount: 3 });
    const execute = jest.fn((sql, parameters) => app.database.execute(sql, parameters));

    const { groups } = readTodayOverview({ execute }, app.time);

    const readRowCount = sumBy(execute.mock.results, result => result.value.length);
    expect(readRowCount).toBeLessThanOrEqual(3 * sumBy(groups, group => group.doses.length));
  },
);
