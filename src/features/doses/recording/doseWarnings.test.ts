import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { addMedicine, getDose, takeDoseOnTime } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { logDose } from '../../../commands/doses/recordDoses';
import { findIntakeWarning } from './doseWarnings';

let app;

function createContext() {
  return { database: app.database, time: app.time, localization: buildLocalization() };
}

/** `takenTimes` maps each due time to the time at which that dose is to be recorded. */
function findMessage(takenTimes) {
  const intakes = Object.entries(takenTimes).map(([dueTime, takenTime]) => ({
    event: getDose(app, dueTime),
    takenAt: app.parseTime(takenTime),
  }));
  return findIntakeWarning(createContext(), intakes)?.message.replace(/\s+/g, ' ') ?? null;
}

beforeEach(async () => {
  app = await TestApp.start();
});

describe('findIntakeWarning', () => {
  it.each([
    ['02-01 14:00', 'Metformin: this is 6 h apart from another dose (usually 12 h).'],
    ['02-01 13:59', null],
  ])('compares a dose recorded for %s with a later one', async (takenTime, expectedMessage) => {
    await addMedicine(app);
    await takeDoseOnTime(app, '02-01 20:00');

    expect(findMessage({ '02-01 08:00': takenTime })).toBe(expectedMessage);
  });

  it('accepts a dose on time although the next one follows closely by schedule', async () => {
    await addMedicine(app, { times: ['08:00', '10:00'] });
    await takeDoseOnTime(app, '02-01 10:00');

    expect(findMessage({ '02-01 08:00': '02-01 08:00' })).toBeNull();
  });

  it('compares the doses of one "Take all" with each other', async () => {
    await addMedicine(app);
    app.setClock('02-01 23:00');

    expect(findMessage({ '02-01 08:00': '02-01 23:00', '02-01 20:00': '02-01 23:00' })).toBe(
      'Metformin: this is at the same time as another dose (usually 12 h apart).',
    );
  });

  it('counts an extra dose as the last one taken', async () => {
    const medicineId = await addMedicine(app);
    await logDose(app.context, { medicineId, doseAmount: 500 });
    app.setClock('02-01 08:00');

    expect(findMessage({ '02-01 08:00': '02-01 08:00' })).toBe(
      'Metformin: this is 1 h apart from another dose (usually 12 h).',
    );
  });

  it('ignores the doses of another medicine', async () => {
    await addMedicine(app, { times: ['08:30'] });
    await addMedicine(app, { name: 'Lisinopril' });
    await takeDoseOnTime(app, '02-01 08:00');

    expect(findMessage({ '02-01 08:30': '02-01 08:00' })).toBeNull();
  });

  it('gives each early dose of one "Take all" its own due time', async () => {
    await addMedicine(app, { times: ['13:00'] });
    await addMedicine(app, { name: 'Lisinopril', times: ['20:00'] });
    app.setClock('02-01 23:00');

    expect(findMessage({ '02-01 13:00': '02-01 09:00', '02-01 20:00': '02-01 09:00' })).toBe(
      'Metformin: that is 4 h before the due time (today, 1:00 PM). ' +
        'Lisinopril: that is 11 h before the due time (today, 8:00 PM).',
    );
  });
});
