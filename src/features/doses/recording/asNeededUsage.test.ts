import { addMedicine } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { logDose } from '../../../commands/doses/recordDoses';
import { getMedicine } from '../../medicines/medicineRepository';
import { readTodayOverview } from '../today/todayOverview';
import { listLimitViolations } from './asNeededUsage';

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

describe('findAsNeededUsage', () => {
  it.each([
    ['02-02 02:00', 4],
    ['02-02 09:59', 4],
    ['02-02 10:00', 3],
    ['02-02 22:00', 0],
  ])('counts the doses of the 24 hours before %s', async (now, expectedCount) => {
    await addTakenMedicine(FOUR_TIMES);
    app.setClock(now);

    const [usage] = readTodayOverview(app.database, app.time).asNeededUsage;

    expect(usage.doseCount).toBe(expectedCount);
  });

  it.each([
    ['02-02 00:59', { localDate: '2027-02-02', localTime: '01:00' }],
    ['02-02 01:00', null],
  ])('gives the end of the gap at %s as %j', async (now, expectedGapEnd) => {
    await addTakenMedicine(FOUR_TIMES);
    app.setClock(now);

    const [usage] = readTodayOverview(app.database, app.time).asNeededUsage;

    expect(usage.gapEnd).toEqual(expectedGapEnd);
  });

  it.each([
    ['03-02 12:00', 2],
    ['03-03 12:00', 1],
  ])('counts the days of use among the 30 up to %s', async (now, expectedDayCount) => {
    await addTakenMedicine([...FOUR_TIMES, '02-20 09:00']);
    app.setClock(now);

    const [usage] = readTodayOverview(app.database, app.time).asNeededUsage;

    expect(usage.usedDayCount).toBe(expectedDayCount);
  });

  it('sorts an accented name by its base letter', async () => {
    await addMedicine(app, { name: 'Zolpidem', days: REPEAT });
    await addMedicine(app, { name: 'Ésoméprazole', days: REPEAT });

    const usages = readTodayOverview(app.database, app.time).asNeededUsage;

    expect(usages.map(({ medicine }) => medicine.name)).toEqual(['Ésoméprazole', 'Zolpidem']);
  });

  it('gives the last time of a dose taken weeks ago', async () => {
    await addTakenMedicine(FOUR_TIMES);
    app.setClock('03-01 12:00');

    const [usage] = readTodayOverview(app.database, app.time).asNeededUsage;

    expect(usage.lastTaken).toEqual({ localDate: '2027-02-01', localTime: '22:00' });
  });

  it.each([
    ['scheduled', {}],
    ['paused', { days: REPEAT, isActive: false }],
    ['not started', { days: REPEAT, startDate: '2027-02-02' }],
  ])('leaves out a medicine that is %s', async (_, overrides) => {
    await addMedicine(app, overrides);

    expect(readTodayOverview(app.database, app.time).asNeededUsage).toEqual([]);
  });
});

describe('listLimitViolations', () => {
  function listViolations({ id, versions: [version] }, takenAt, doseAmount = 500) {
    const intake = { id: null, takenAt, doseAmount, doseUnit: 'mg', strength: '' };
    return listLimitViolations(app.database, id, version, intake);
  }

  it('counts five times the usual amount as five doses', async () => {
    const medicine = await addTakenMedicine([]);

    const violations = listViolations(medicine, app.time.nowMs, 2500);

    expect(violations).toEqual([{ kind: 'maximum', doseCount: 5, maxDoseCount: 4 }]);
  });

  it.each(['02-02 02:00', '02-01 06:00'])(
    'reports a fifth dose within 24 hours at %s',
    async takenTime => {
      const medicine = await addTakenMedicine(FOUR_TIMES);

      const violations = listViolations(medicine, app.parseTime(takenTime));

      expect(violations).toEqual([{ kind: 'maximum', doseCount: 5, maxDoseCount: 4 }]);
    },
  );

  it.each(['02-01 12:59', '02-01 07:01'])(
    'reports a short gap to the dose at %s',
    async takenTime => {
      const medicine = await addTakenMedicine(['02-01 10:00']);

      const violations = listViolations(medicine, app.parseTime(takenTime));

      expect(violations).toEqual([{ kind: 'gap', gapMinutes: 179, minGapMinutes: 180 }]);
    },
  );

  it('accepts a dose exactly at both limits', async () => {
    const medicine = await addTakenMedicine(FOUR_TIMES.slice(0, 3));

    const violations = listViolations(medicine, app.parseTime('02-01 21:00'));

    expect(violations).toEqual([]);
  });

  it('accepts any dose of a medicine without limits', async () => {
    const medicine = await addTakenMedicine(FOUR_TIMES, {
      kind: 'asNeeded',
      minGapMinutes: null,
      maxDosesPer24Hours: null,
    });

    expect(listViolations(medicine, app.time.nowMs)).toEqual([]);
  });
});
