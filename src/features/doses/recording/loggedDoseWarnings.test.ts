import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { addMedicine, getDose, takeDoseOnTime } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { logDose } from '../../../commands/doses/recordDoses';
import {
  findAmountEditWarning,
  findLoggedDoseWarning,
  findTimeEditWarning,
} from './loggedDoseWarnings';

let app;

function findMessage(findWarning, ...parameters) {
  const context = { database: app.database, time: app.time, localization: buildLocalization() };
  return findWarning(context, ...parameters)?.message.replace(/\s+/g, ' ') ?? null;
}

beforeEach(async () => {
  app = await TestApp.start();
});

describe('for an extra dose', () => {
  it.each([
    ['02-01 08:10', 'Metformin: this is 10 min apart from another dose (usually 12 h).'],
    ['02-01 14:00', 'Metformin: this is 6 h apart from another dose (usually 12 h).'],
    ['02-01 14:01', null],
  ])('measures the gap from 08:00 to %s', async (now, expectedMessage) => {
    const medicineId = await addMedicine(app);
    await takeDoseOnTime(app, '02-01 08:00');
    app.setClock(now);

    expect(findMessage(findLoggedDoseWarning, { medicineId, doseAmount: 500 })).toBe(
      expectedMessage,
    );
  });

  it('warns three days after a weekly dose', async () => {
    const days = { kind: 'weekdays', weekdays: [1] };
    const medicineId = await addMedicine(app, { name: 'Methotrexate', times: ['08:00'], days });
    await takeDoseOnTime(app, '02-01 08:00');
    app.setClock('02-04 08:00');

    expect(findMessage(findLoggedDoseWarning, { medicineId, doseAmount: 500 })).toBe(
      'Methotrexate: this is 3 days apart from another dose (usually 7 days).',
    );
  });

  it('does not compare an edited time with the earlier time of the same dose', async () => {
    const medicineId = await addMedicine(app);
    await logDose(app.context, { medicineId, doseAmount: 500 });

    const takenAt = app.parseTime('02-01 06:45');

    expect(findMessage(findTimeEditWarning, getDose(app, '02-01 07:00'), takenAt)).toBeNull();
  });
});

describe('for the later of two as-needed doses', () => {
  let dose;

  beforeEach(async () => {
    const days = { kind: 'asNeeded', minGapMinutes: 240, maxDosesPer24Hours: 2 };
    const medicineId = await addMedicine(app, { days });
    await logDose(app.context, { medicineId, doseAmount: 500 });
    app.setClock('02-01 12:00');
    await logDose(app.context, { medicineId, doseAmount: 500 });
    dose = getDose(app, '02-01 12:00');
  });

  it('checks the gap of an edited time', () => {
    expect(findMessage(findTimeEditWarning, dose, app.parseTime('02-01 09:00'))).toBe(
      'This dose is 2 h apart from another. The minimum gap you set is 4 h.',
    );
  });

  it('does not compare the dose with its own earlier time', () => {
    expect(findMessage(findTimeEditWarning, dose, app.parseTime('02-01 11:30'))).toBeNull();
  });

  it('checks the maximum for a raised amount', () => {
    expect(findMessage(findAmountEditWarning, dose, 750)).toBe(
      'This makes 2.5 doses in 24 hours. The maximum you set is 2.',
    );
  });

  it('accepts a lowered amount that still exceeds the maximum', () => {
    expect(findMessage(findAmountEditWarning, { ...dose, doseAmount: 7500 }, 750)).toBeNull();
  });
});
