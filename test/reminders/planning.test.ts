import { SCENARIOS, seedDatabase } from '../../dev/scenarios/seedScenario';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { addMedicine } from '../support/doses';
import { listDelivered, listPending, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

describe('content', () => {
  it('names a single dose in the title', async () => {
    await addMedicine(app);

    const [event] = await listPending(app, 'dose');

    expect(event).toMatchObject({ title: 'Metformin 500 mg', body: 'Due Mon, Feb 1 at 8:00 AM' });
  });

  it('lists the doses of one instant in one notification', async () => {
    await addMedicine(app);
    await addMedicine(app, { name: 'Vitamin D3', doseAmount: 2, doseUnit: 'drop' });

    const [event] = await listPending(app, 'dose');

    expect(event).toMatchObject({
      title: '2 doses to take',
      body: 'Metformin 500 mg\nVitamin D3 2 drops\nDue Mon, Feb 1 at 8:00 AM',
    });
  });

  it.each(['<b>A & B</b>', "'); DROP TABLE medicines; --", '{{count}} $t(units:day.today)'])(
    'keeps the name %s literal',
    async name => {
      await addMedicine(app, {
        name,
        supply: { remainingUnits: 30, refillLeadDays: 7 },
      });

      expect((await listPending(app, 'dose'))[0].title).toBe(`${name} 500 mg`);
      expect((await listPending(app, 'refill'))[0].title).toBe(`Time to refill ${name}`);
    },
  );

  it('keeps the amount after a right-to-left name', async () => {
    await addMedicine(app, { name: 'أملوديبين', doseAmount: 5 });

    expect((await listPending(app, 'dose'))[0].title).toBe('\u2068أملوديبين\u2069 5 mg');
  });

  it('names no medicine once hidesMedicineNames is on', async () => {
    await addMedicine(app, { supply: { remainingUnits: 4, refillLeadDays: 7 } });
    await app.advanceTo('02-01 09:30');

    await saveSettings(app.context, { hidesMedicineNames: true });

    const events = [await app.services.reminderScheduler.listPending(), await listDelivered(app)];
    expect(JSON.stringify(events)).not.toContain('Metformin');
  });
});

describe('the renewal notification', () => {
  it('is due at the first dose beyond the horizon', async () => {
    await addMedicine(app);

    expect(await listPendingTimes(app, 'renewal')).toEqual(['02-16 08:00']);
  });

  it('is not postponed by a later notification of another medicine', async () => {
    await addMedicine(app);
    await addMedicine(app, { times: ['06:00'], days: { kind: 'interval', intervalDays: 30 } });

    expect((await listPendingTimes(app, 'dose')).at(-1)).toBe('03-03 06:00');
    expect(await listPendingTimes(app, 'renewal')).toEqual(['02-16 08:00']);
  });

  it('is absent when every remaining dose has a notification', async () => {
    await addMedicine(app, { endDate: '2027-02-10' });

    expect(await listPendingTimes(app, 'renewal')).toEqual([]);
  });

  it('is cleared when the app is opened', async () => {
    await addMedicine(app);

    await app.openAt('02-20 12:00');

    expect(await listDelivered(app)).toEqual([]);
  });
});

describe('nine medicines four times a day', () => {
  beforeEach(() => seedDatabase(app.context, { ...SCENARIOS.polypharmacy, historyDayCount: 0 }));

  it('has notifications for 15 days', async () => {
    const times = await listPendingTimes(app, 'dose');

    expect(times).toHaveLength(60);
    expect(times.at(-1)).toBe('02-15 20:00');
  });

  describe('with a fifth dose time', () => {
    beforeEach(async () => {
      await addMedicine(app, { times: ['22:00'] });
    });

    it('ends the dose notifications at the 60th', async () => {
      expect((await listPendingTimes(app, 'dose')).at(-1)).toBe('02-12 22:00');
    });

    it('has its renewal at the first dose without a notification', async () => {
      expect(await listPendingTimes(app, 'renewal')).toEqual(['02-13 08:00']);
    });
  });

  describe('with follow-ups and a distant refill', () => {
    beforeEach(async () => {
      await saveSettings(app.context, { followUpCount: 3 });
      await addMedicine(app, {
        supply: { remainingUnits: 120, refillLeadDays: 7 },
      });
    });

    it('omits the farthest dose notifications to stay within 64', async () => {
      expect(await listPending(app, 'dose')).toHaveLength(53);
    });

    it('has its renewal at the first omitted dose', async () => {
      expect(await listPendingTimes(app, 'renewal')).toEqual(['02-14 12:00']);
    });

    it('keeps the slot of the refill notification', async () => {
      expect(await listPendingTimes(app, 'refill')).toEqual(['03-26 09:00']);
    });
  });
});
