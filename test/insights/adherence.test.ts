import range from 'lodash/range';

import { logDose } from '../../src/commands/doses/recordDoses';
import { getAdherencePercent, sumDoseCounts } from '../../src/features/insights/adherence';
import { readPeriodAdherence } from '../../src/features/insights/periodAdherence';
import { getRangeEndingOn } from '../../src/shared/time/localDate';
import { addMedicine, editMedicine, takeDose } from '../support/doses';
import { TestApp } from '../support/TestApp';

const NO_DOSES = { taken: 0, skipped: 0, missed: 0, pending: 0 };

it.each([
  [{}, null],
  [{ pending: 2 }, null],
  [{ taken: 249, missed: 1 }, 99],
  [{ taken: 1, missed: 249 }, 1],
  [{ taken: 2, skipped: 1 }, 67],
  [{ taken: 1, pending: 1 }, 100],
  [{ missed: 3 }, 0],
])('gives %j an adherence of %s', (counts, expectedPercent) => {
  expect(getAdherencePercent({ ...NO_DOSES, ...counts })).toBe(expectedPercent);
});

describe('over a week', () => {
  let app;
  const readWeek = () =>
    readPeriodAdherence(app.database, app.time, getRangeEndingOn(app.time.today, 7));

  beforeEach(async () => {
    app = await TestApp.start();
  });

  it('weights each dose equally, not each day', async () => {
    await addMedicine(app, { times: ['08:00'] });
    await takeDose(app, '02-01 08:00');
    await addMedicine(app, {
      name: 'Eye drops',
      startDate: '2027-02-02',
      times: range(10, 18).map(hour => `${hour}:00`),
    });

    await app.openAt('02-02 23:00');

    expect(getAdherencePercent(sumDoseCounts(readWeek().days))).toBe(10);
  });

  it.each([
    ['02-01 09:59', { missed: 0, pending: 2 }],
    ['02-01 10:00', { missed: 1, pending: 1 }],
  ])('at %s counts the unresolved doses as %j', async (dateTime, expectedCounts) => {
    await addMedicine(app);

    app.setClock(dateTime);

    expect(sumDoseCounts(readWeek().days)).toMatchObject(expectedCounts);
  });

  it('leaves out doses logged outside the schedule', async () => {
    const medicineId = await addMedicine(app);

    await logDose(app.context, { medicineId, doseAmount: 500 });

    expect(sumDoseCounts(readWeek().days).taken).toBe(0);
  });

  it('leaves out a missed dose that was taken at its new time', async () => {
    const medicineId = await addMedicine(app, { times: ['08:00'] });
    await app.openAt('02-01 14:00');
    await editMedicine(app, medicineId, { times: ['14:05'] });

    await takeDose(app, '02-01 14:05');

    expect(sumDoseCounts(readWeek().days)).toEqual({ ...NO_DOSES, taken: 1 });
  });

  it('sorts a medicine with an accented name by its base letter', async () => {
    await addMedicine(app, { name: 'Zinc' });
    await addMedicine(app, { name: 'Ácido fólico' });
    app.setClock('02-01 12:00');

    expect(readWeek().medicines.map(({ medicine }) => medicine.name)).toEqual([
      'Ácido fólico',
      'Zinc',
    ]);
  });

  it('gives each medicine with a due dose its own percentage', async () => {
    await addMedicine(app);
    await addMedicine(app, { name: 'Aspirin' });
    await addMedicine(app, { name: 'Statin', times: ['23:30'] });
    await takeDose(app, '02-01 08:00', 'Metformin');

    await app.openAt('02-01 23:00');

    expect(readWeek().medicines.map(({ medicine, percent }) => [medicine.name, percent])).toEqual([
      ['Aspirin', 0],
      ['Metformin', 50],
    ]);
  });
});
