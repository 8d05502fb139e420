import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { addMedicine, getDose, takeDoseOnTime } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { logDose } from '../../../commands/doses/logDose';
import { findEditWarning, findIntakeWarning } from './doseWarnings';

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
});

describe('findEditWarning for the later of two as-needed doses', () => {
  beforeEach(async () => {
    const days = { kind: 'asNeeded', minGapMinutes: 240, maxDosesPer24Hours: 4 };
    const medicineId = await addMedicine(app, { days });
    await logDose(app.context, { medicineId, doseAmount: 500 });
    app.setClock('02-01 12:00');
    await logDose(app.context, { medicineId, doseAmount: 500 });
  });

  function findEditMessage(changes) {
    return findEditWarning(createContext(), getDose(app, '02-01 12:00'), changes)?.message ?? null;
  }

  it('checks the gap of an edited time', () => {
    expect(findEditMessage({ takenAt: app.parseTime('02-01 09:00') })).toBe(
      'This dose is 2 h apart from another. The minimum gap you set is 4 h.',
    );
  });

  it('does not compare the dose with its own earlier time', () => {
    expect(findEditMessage({ takenAt: app.parseTime('02-01 11:30') })).toBeNull();
  });

  it('checks the maximum for an edited amount', () => {
    expect(findEditMessage({ doseAmount: 1750 })).toBe(
      'This makes 4.5 doses in 24 hours. The maximum you set is 4.',
    );
  });
});
