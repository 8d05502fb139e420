import { SCENARIOS, seedDatabase } from '../../dev/scenarios/seedScenario';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { addMedicine, editMedicine, takeDose } from '../support/doses';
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

  it('sorts an accented name among the others', async () => {
    await addMedicine(app, { name: 'Zinc' });
    await addMedicine(app, { name: 'Ésoméprazole' });

    const [notification] = await listPending(app, 'dose');

    expect(notification.body).toBe('Ésoméprazole 500 mg\nZinc 500 mg\nDue Mon, Feb 1 at 8:00 AM');
  });

  it('states the whole prescription of a single dose', async () => {
    await addMedicine(app, {
      strength: '500 mg',
      doseAmount: 2,
      doseUnit: 'pill',
      notes: 'With food',
    });

    expect((await listPending(app, 'dose'))[0]).toMatchObject({
      title: 'Metformin 500 mg · 2 pills',
      body: 'With food\nDue Mon, Feb 1 at 8:00 AM',
    });
  });

  it('states the strength in a refill', async () => {
    await addMedicine(app, {
      strength: '500 mg',
      supply: { remainingUnits: 30, refillLeadDays: 7 },
    });

    expect((await listPending(app, 'refill'))[0].title).toBe('Time to refill Metformin 500 mg');
  });

  it('keeps a note of several lines on the line of its dose', async () => {
    await addMedicine(app, { name: 'Aspirin', doseAmount: 75, notes: 'With food\nDo not crush' });
    await addMedicine(app);

    expect((await listPending(app, 'dose'))[0].body).toBe(
      'Aspirin 75 mg · With food · Do not crush\nMetformin 500 mg\nDue Mon, Feb 1 at 8:00 AM',
    );
  });

  it.each([
    [{ name: 'Glucophage' }, 'Glucophage 500 mg'],
    [{ doseAmount: 0.125 }, 'Metformin 0.125 mg'],
  ])('carries the edit %j into the most distant notification', async (changes, expectedTitle) => {
    await editMedicine(app, await addMedicine(app), changes);

    expect((await listPending(app, 'dose')).at(-1).title).toBe(expectedTitle);
  });

  it.each([
    ['02-01 13:59', 'Due Mon, Feb 1 at 8:00 PM'],
    [
      '02-01 14:00',
      'Last taken 6\u00a0h before this alert (usually 12\u00a0h)\nDue Mon, Feb 1 at 8:00 PM',
    ],
  ])(
    'says whether the 20:00 dose is too close to one taken at %s',
    async (takenTime, expectedBody) => {
      await addMedicine(app);
      await app.advanceTo(takenTime);

      await takeDose(app, '02-01 08:00');

      expect((await listPending(app, 'dose'))[0].body).toBe(expectedBody);
    },
  );

  it('says that another dose was taken since a notification was displayed', async () => {
    await addMedicine(app);
    await app.advanceTo('02-01 20:05');

    await takeDose(app, '02-01 20:00');

    expect(await listDelivered(app)).toMatchObject([
      { body: 'Another dose was taken Mon, Feb 1 at 8:05 PM\nDue Mon, Feb 1 at 8:00 AM' },
    ]);
  });

  it('states no strength or note once hidesMedicineNames is on', async () => {
    await addMedicine(app, { strength: '500 mg', notes: 'For diabetes' });

    await saveSettings(app.context, { hidesMedicineNames: true });

    expect((await listPending(app, 'dose'))[0]).toMatchObject({
      title: '1 dose to take',
      body: 'Due Mon, Feb 1 at 8:00 AM',
    });
  });

  it('keeps the amount after a right-to-left name', async () => {
    await addMedicine(app, { name: 'أملوديبين', doseAmount: 5 });

    expect((await listPending(app, 'dose'))[0].title).toBe('\u200e\u2068أملوديبين\u2069 5 mg');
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

    expect((await listPendingTimes(app, 'renewal'))[0]).toBe('02-16 08:00');
  });

  it('repeats twice in the following week', async () => {
    await addMedicine(app);

    expect((await listPendingTimes(app, 'renewal')).slice(1)).toEqual([
      '02-17 08:00',
      '02-23 08:00',
    ]);
  });

  it('does not claim a due dose when it repeats', async () => {
    await addMedicine(app);

    expect((await listPending(app, 'renewal'))[1].body).toBe(
      'Your reminders have run out. Open the app to set the next ones.',
    );
  });

  it('is not postponed by a later notification of another medicine', async () => {
    await addMedicine(app);
    await addMedicine(app, { times: ['06:00'], days: { kind: 'interval', intervalDays: 30 } });

    expect((await listPendingTimes(app, 'dose')).at(-1)).toBe('03-03 06:00');
    expect((await listPendingTimes(app, 'renewal'))[0]).toBe('02-16 08:00');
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

it('covers 3.6 days of twelve daily times with five follow-ups', async () => {
  await saveSettings(app.context, { followUpCount: 5 });
  await addMedicine(app, { times: ['08:00', '10:00', '12:00', '16:00', '18:00', '22:00'] });
  await addMedicine(app, { times: ['09:00', '11:00', '13:00', '17:00', '19:00', '21:00'] });

  expect((await listPendingTimes(app, 'dose')).at(-1)).toBe('02-04 22:00');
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
      expect((await listPendingTimes(app, 'renewal'))[0]).toBe('02-13 08:00');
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

it('fills every dose slot when the clock is set back after a flight west', async () => {
  const times = ['04:00', '08:00', '12:00', '16:00', '20:00'];
  app.services.clock.setTimeZone('Pacific/Kiritimati');
  const medicineId = await addMedicine(app, { times });
  await app.openAt('02-10 07:00');
  app.services.clock.setTimeZone('Pacific/Pago_Pago');
  await editMedicine(app, medicineId, { times, doseAmount: 750 });

  app.setClock('02-04 21:00');
  await app.open();

  expect(await listPending(app, 'dose')).toHaveLength(60);
});
