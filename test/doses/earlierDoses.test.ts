import {
  countDosesByDay,
  getAdherencePercent,
  sumDoseCounts,
} from '../../src/features/insights/adherence';
import { addMedicine, describeHistory, describeToday, resolveDose } from '../support/doses';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

describe('adding Metformin at 22:30', () => {
  beforeEach(async () => {
    app.setClock('02-01 22:30');
    await addMedicine(app);
  });

  function countDoses() {
    const range = { startDate: '2027-02-01', endDate: '2027-02-01' };
    return sumDoseCounts(countDosesByDay(app.database, range, app.time.nowMs));
  }

  it('lists both doses as earlier', () => {
    expect(describeToday(app)).toEqual(['08:00 earlier', '20:00 earlier']);
  });

  it('gives no adherence', () => {
    expect(getAdherencePercent(countDoses())).toBeNull();
  });

  it.each([
    ['taken', ['02-01 20:00 taken']],
    ['skipped', []],
  ])('with a dose %s, gives the history %j', async (resolution, expectedHistory) => {
    await resolveDose(app, '02-01 20:00', resolution);

    expect(describeHistory(app)).toEqual(expectedHistory);
  });
});
