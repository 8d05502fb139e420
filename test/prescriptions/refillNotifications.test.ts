import { addRefill, correctSupplyCount } from '../../src/commands/medicines/changeSupplyCount';
import { getSupply } from '../../src/features/medicines/supply/supplyRepository';
import { restoreFile, saveBackupFile } from '../support/backup';
import { addMedicine, editMedicine, resolveDose, takeDose } from '../support/doses';
import { listDelivered, listPendingTimes } from '../support/notifications';
import { startAppWithProfile, TestApp } from '../support/TestApp';

const supply = { remainingUnits: 79, refillLeadDays: 7 };

let app;
let medicineId;

beforeEach(async () => {
  app = await startAppWithProfile();
  medicineId = await addMedicine(app, { supply });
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

describe('after the refill notification for 15 tablets was delivered', () => {
  beforeEach(async () => {
    await correctSupplyCount(app.context, medicineId, 15);
    await app.openAt('02-01 09:30');
  });

  it('a shorter lead time brings a new one', async () => {
    await editMedicine(app, medicineId, { supply: { ...supply, refillLeadDays: 3 } });

    expect(await listPendingTimes(app, 'refill')).toEqual(['02-05 09:00']);
  });

  it('a smaller dose brings a new one', async () => {
    await editMedicine(app, medicineId, { supply, doseAmount: 250, amountPerSupplyUnit: 500 });

    expect(await listPendingTimes(app, 'refill')).toEqual(['02-09 09:00']);
  });

  it('a skipped dose brings no new one', async () => {
    await resolveDose(app, '02-01 08:00', 'skipped');

    expect(await listPendingTimes(app, 'refill')).toEqual([]);
  });

  it.each(['01-01 07:00', '06-01 07:00'])(
    'setting the clock to %s and back brings no new one',
    async wrongTime => {
      await app.openAt(wrongTime);

      await app.openAt('02-01 09:35');

      expect(await listPendingTimes(app, 'refill')).toEqual([]);
    },
  );
});

describe('a backup that is restored after its refill notification was due', () => {
  beforeEach(async () => {
    await correctSupplyCount(app.context, medicineId, 15);
    const backupFile = await saveBackupFile(app);
    app = await TestApp.start();
    app.setClock('02-04 12:00');
    await restoreFile(app, backupFile);
  });

  it('has that notification at the next 09:00', async () => {
    expect(await listPendingTimes(app, 'refill')).toEqual(['02-05 09:00']);
  });

  it('needs a recount', () => {
    expect(getSupply(app.database, medicineId).needsRecount).toBe(1);
  });

  it('needs no recount after the count is entered', async () => {
    await correctSupplyCount(app.context, medicineId, 9);

    expect(getSupply(app.database, medicineId).needsRecount).toBe(0);
  });
});
