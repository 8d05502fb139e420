import { recordDoses } from '../../src/commands/doses/recordDoses';
import { isTooEarlyToTake } from '../../src/features/doses/doseStatus';
import { listTodayEvents } from '../../src/features/doses/today/todayDoses';
import {
  addMedicine,
  describeHistory,
  describeToday,
  formatDueTime,
  getDose,
  listAllDoses,
  resolveDose,
  takeDose,
  takeDoseOnTime,
} from '../support/doses';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

describe('a twice-daily medicine', () => {
  beforeEach(() => addMedicine(app));

  it.each([
    ['02-01 09:59', 'pending'],
    ['02-01 10:00', 'missed'],
    ['02-01 10:01', 'missed'],
  ])('at %s shows the unresolved 08:00 dose as %s', async (now, expectedStatus) => {
    await app.openAt(now);

    expect(getDose(app, '02-01 08:00').status).toBe(expectedStatus);
  });

  it('makes a missed dose pending again when the clock is set back', async () => {
    await app.openAt('06-01 12:00');

    await app.openAt('02-01 08:30');

    expect(describeToday(app)).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('deletes no event when the clock is set back', async () => {
    await app.openAt('02-10 12:00');

    await app.openAt('01-01 12:00');

    expect(listAllDoses(app)).toHaveLength(48);
  });

  it('allows a change in the last second of the following day', async () => {
    app.services.clock.setTime('2027-02-02T23:59:59-05:00');

    await takeDose(app, '02-01 08:00');

    expect(getDose(app, '02-01 08:00').status).toBe('taken');
  });

  it('refuses a change after the following day', async () => {
    app.setClock('02-03 00:00');

    await expect(takeDose(app, '02-01 08:00')).rejects.toMatchObject({
      reason: 'doseNoLongerChangeable',
    });
  });

  it('applies no change of a write in which one is refused', async () => {
    app.setClock('02-03 08:00');
    const doses = [getDose(app, '02-03 08:00'), getDose(app, '02-01 08:00')];

    const write = recordDoses(
      app.context,
      doses.map(dose => ({ doseEventId: dose.id, resolution: 'taken' })),
    );

    await expect(write).rejects.toThrow('doseNoLongerChangeable');
    expect(describeToday(app)).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('refuses an actedAt in the future', async () => {
    const doseEventId = getDose(app, '02-01 08:00').id;

    const write = recordDoses(app.context, [
      { doseEventId, resolution: 'taken', actedAt: app.parseTime('02-01 07:01') },
    ]);

    await expect(write).rejects.toMatchObject({ reason: 'futureTime' });
  });

  it('restores the earlier actedAt on undo', async () => {
    app.setClock('02-01 08:05');
    await takeDose(app, '02-01 08:00');
    app.setClock('02-01 09:00');
    const undoChanges = await resolveDose(app, '02-01 08:00', 'skipped');

    await recordDoses(app.context, undoChanges);

    expect(getDose(app, '02-01 08:00')).toMatchObject({
      status: 'taken',
      actedAt: app.parseTime('02-01 08:05'),
    });
  });

  it.each([
    ['02-01 08:05', true],
    ['02-01 17:59', true],
    ['02-01 18:00', false],
  ])('at %s reports the 20:00 dose as too early: %s', (now, expected) => {
    expect(isTooEarlyToTake(getDose(app, '02-01 20:00'), app.parseTime(now))).toBe(expected);
  });

  it('lists only the unresolved doses of yesterday on Today', async () => {
    await takeDoseOnTime(app, '02-01 20:00');
    await app.openAt('02-02 07:00');

    const events = listTodayEvents(app.database, app.time);

    expect(events.map(formatDueTime)).toEqual(['02-01 08:00', '02-02 08:00', '02-02 20:00']);
  });

  it('lists a highlighted dose that was taken yesterday on Today', async () => {
    await takeDoseOnTime(app, '02-01 20:00');
    await app.openAt('02-02 07:00');

    const events = listTodayEvents(app.database, app.time, [getDose(app, '02-01 20:00').id]);

    expect(events.map(formatDueTime)).toContain('02-01 20:00');
  });
});

describe('an unresolved 23:30 dose at 00:10', () => {
  beforeEach(async () => {
    await addMedicine(app, { times: ['23:30'] });
    await app.openAt('02-02 00:10');
  });

  it('is listed on Today', () => {
    const doses = listTodayEvents(app.database, app.time);

    expect(doses.map(dose => dose.localDate)).toEqual(['2027-02-01', '2027-02-02']);
  });

  it('counts for its own date when taken', async () => {
    await takeDose(app, '02-01 23:30');

    expect(describeHistory(app)).toEqual(['02-01 23:30 taken']);
  });
});
