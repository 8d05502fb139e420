import { deleteDoseEvent } from '../../src/commands/doses/deleteDoseHistory';
import { logDose } from '../../src/commands/doses/logDose';
import { recordDoses } from '../../src/commands/doses/recordDoses';
import { addRefill, correctSupplyCount } from '../../src/commands/medicines/changeSupplyCount';
import { listSupplyForecasts } from '../../src/features/doses/supply/supplyForecast';
import { findSupply } from '../../src/features/medicines/supply/supplyRepository';
import { addMedicine, editMedicine, getDose, resolveDose, takeDose } from '../support/doses';
import { listDelivered, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

const supply = { remainingUnits: 79, refillLeadDays: 7 };

let app;
let medicineId;

beforeEach(async () => {
  app = await TestApp.start();
  medicineId = await addMedicine(app, { supply });
});

function getRemainingUnits() {
  return findSupply(app.database, medicineId)?.remainingUnits;
}

function getRunOutDate() {
  return listSupplyForecasts(app.database, app.time)[0].runOutDate;
}

describe('the count', () => {
  it('changes only when a dose becomes or stops being taken', async () => {
    const doseEventId = getDose(app, '02-01 08:00').id;
    const counts = [];

    for (const change of [
      { resolution: 'taken' },
      { resolution: 'taken', actedAt: app.parseTime('02-01 06:50') },
      { resolution: 'skipped' },
      { resolution: 'taken' },
      { resolution: 'taken' },
    ]) {
      await recordDoses(app.context, [{ doseEventId, ...change }]);
      counts.push(getRemainingUnits());
    }

    expect(counts).toEqual([78, 78, 79, 78, 78]);
  });

  it('falls by half a unit for half a dose', async () => {
    await logDose(app.context, { medicineId, doseAmount: 250 });

    expect(getRemainingUnits()).toBe(78.5);
  });

  it('is unchanged by deleting history', async () => {
    app.setClock('02-01 08:00');
    await takeDose(app, '02-01 08:00');

    await app.openAt('02-03 07:00');
    await deleteDoseEvent(app.context, getDose(app, '02-01 08:00').id);

    expect(getRemainingUnits()).toBe(78);
  });

  it('is not overwritten by an editor that was opened before a dose', async () => {
    await takeDose(app, '02-01 08:00');

    await editMedicine(app, medicineId, { supply });

    expect(getRemainingUnits()).toBe(78);
  });

  it('gets back only what a dose removed from a nearly empty supply', async () => {
    await correctSupplyCount(app.context, medicineId, 0.5);
    await takeDose(app, '02-01 08:00');

    await resolveDose(app, '02-01 08:00', null);

    expect(getRemainingUnits()).toBe(0.5);
  });

  it('rises by a refill', async () => {
    await addRefill(app.context, medicineId, 60);

    expect(getRemainingUnits()).toBe(139);
  });
});

describe('the run-out date', () => {
  it('is the date of the first dose that is not covered', () => {
    expect(getRunOutDate()).toBe('2027-03-12');
  });

  it('is unchanged by a dose that is taken as scheduled', async () => {
    await correctSupplyCount(app.context, medicineId, 4);

    await takeDose(app, '02-01 08:00');

    expect(getRunOutDate()).toBe('2027-02-03');
  });

  it('follows the days of the schedule', async () => {
    await editMedicine(app, medicineId, { supply, days: { kind: 'weekdays', weekdays: [1] } });

    await correctSupplyCount(app.context, medicineId, 4);

    expect(getRunOutDate()).toBe('2027-02-15');
  });

  it('is absent when the supply covers the course', async () => {
    await editMedicine(app, medicineId, { supply, endDate: '2027-02-20' });

    expect(getRunOutDate()).toBeNull();
  });
});

describe('the refill notification', () => {
  it.each([
    [7, '03-05 09:00'],
    [3, '03-09 09:00'],
  ])('comes %i days before the run-out date', async (refillLeadDays, expectedTime) => {
    await editMedicine(app, medicineId, { supply: { ...supply, refillLeadDays } });

    expect(await listPendingTimes(app, 'refill')).toEqual([expectedTime]);
  });

  describe('for a supply that is already low', () => {
    beforeEach(() => correctSupplyCount(app.context, medicineId, 4));

    it('comes at the next 09:00', async () => {
      expect(await listPendingTimes(app, 'refill')).toEqual(['02-01 09:00']);
    });

    it('comes only once', async () => {
      await app.openAt('02-01 09:30');

      expect(await listPendingTimes(app, 'refill')).toEqual([]);
    });

    it('is planned again after a refill', async () => {
      await app.openAt('02-01 09:30');

      await addRefill(app.context, medicineId, 36);

      expect(await listPendingTimes(app, 'refill')).toEqual(['02-14 09:00']);
    });

    it('is cleared by a refill', async () => {
      await takeDose(app, '02-01 08:00');
      await app.openAt('02-01 09:30');

      await addRefill(app.context, medicineId, 36);

      expect(await listDelivered(app)).toEqual([]);
    });

    it('comes after a pause during which it was due', async () => {
      await editMedicine(app, medicineId, { supply, isActive: false });
      await app.openAt('02-05 12:00');

      await editMedicine(app, medicineId, { supply });

      expect(await listPendingTimes(app, 'refill')).toEqual(['02-06 09:00']);
    });
  });
});
