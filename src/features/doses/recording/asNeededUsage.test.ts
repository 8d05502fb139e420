import { addMedicine } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { logDose } from '../../../commands/doses/logDose';
import { getMedicine } from '../../medicines/medicineRepository';
import { listAsNeededUsage, listLimitViolations } from './asNeededUsage';

const REPEAT = { kind: 'asNeeded', minGapMinutes: 180, maxDosesPer24Hours: 4 };
const FOUR_TIMES = ['02-01 10:00', '02-01 14:00', '02-01 18:00', '02-01 22:00'];

let app;

async function addTakenMedicine(takenTimes, days = REPEAT) {
  const medicineId = await addMedicine(app, { days });
  for (const takenTime of takenTimes) {
    app.setClock(takenTime);
    await logDose(app.context, { medicineId, doseAmount: 500 });
  }
  return getMedicine(app.database, medicineId);
}

beforeEach(async () => {
  app = await TestApp.start();
});

describe('listAsNeededUsage', () => {
  it.each([
    ['02-02 02:00', 4],
    ['02-02 09:59', 4],
    ['02-02 10:00', 3],
    ['02-02 22:00', 0],
  ])('counts the doses of the 24 hours before %s', async (now, expectedCount) => {
    await addTakenMedicine(FOUR_TIMES);
    app.setClock(now);

    const [usage] = listAsNeededUsage(app.database, app.time);

    expect(usage.doseCount).toBe(expectedCount);
  });

  it('sorts an accented name by its base letter', async () => {
    await addMedicine(app, { name: 'Zolpidem', days: REPEAT });
    await addMedicine(app, { name: 'Ésoméprazole', days: REPEAT });

    const usages = listAsNeededUsage(app.database, app.time);

    expect(usages.map(({ medicine }) => medicine.name)).toEqual(['Ésoméprazole', 'Zolpidem']);
  });

  it('gives the last time of a dose taken weeks ago', async () => {
    await addTakenMedicine(FOUR_TIMES);
    app.setClock('03-01 12:00');

    const [usage] = listAsNeededUsage(app.database, app.time);

    expect(usage.lastTaken).toEqual({ localDate: '2027-02-01', localTime: '22:00' });
  });

  it.each([
    ['scheduled', {}],
    ['paused', { days: REPEAT, isActive: false }],
    ['not started', { days: REPEAT, startDate: '2027-02-02' }],
  ])('leaves out a medicine that is %s', async (_, overrides) => {
    await addMedicine(app, overrides);

    expect(listAsNeededUsage(app.database, app.time)).toEqual([]);
  });
});

describe('listLimitViolations', () => {
  it.each(['02-02 02:00', '02-01 06:00'])(
    'reports a fifth dose within 24 hours at %s',
    async takenTime => {
      const medicine = await addTakenMedicine(FOUR_TIMES);

      const violations = listLimitViolations(
        app.database,
        medicine,
        app.parseTime(takenTime),
        app.time.today,
      );

      expect(violations).toEqual([{ kind: 'maximum', doseCount: 5, maxDoseCount: 4 }]);
    },
  );

  it.each(['02-01 12:59', '02-01 07:01'])(
    'reports a short gap to the dose at %s',
    async takenTime => {
      const medicine = await addTakenMedicine(['02-01 10:00']);

      const violations = listLimitViolations(
        app.database,
        medicine,
        app.parseTime(takenTime),
        app.time.today,
      );

      expect(violations).toEqual([{ kind: 'gap', gapMinutes: 179, minGapMinutes: 180 }]);
    },
  );

  it('accepts a dose exactly at both limits', async () => {
    const medicine = await addTakenMedicine(FOUR_TIMES.slice(0, 3));

    const violations = listLimitViolations(
      app.database,
      medicine,
      app.parseTime('02-01 21:00'),
      app.time.today,
    );

    expect(violations).toEqual([]);
  });

  it('accepts any dose of a medicine without limits', async () => {
    const medicine = await addTakenMedicine(FOUR_TIMES, {
      kind: 'asNeeded',
      minGapMinutes: null,
      maxDosesPer24Hours: null,
    });

    expect(listLimitViolations(app.database, medicine, app.time.nowMs, app.time.today)).toEqual([]);
  });
});
