import sumBy from 'lodash/sumBy';

import { addMedicine, formatDueTime, getDose, listAllDoses } from '../support/doses';
import { listPending, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

it('treats weekday 1 as Monday in a region whose week starts on Sunday', async () => {
  await addMedicine(app, { times: ['08:00'], days: { kind: 'weekdays', weekdays: [1] } });

  expect(listAllDoses(app).map(formatDueTime)).toEqual([
    '02-01 08:00',
    '02-08 08:00',
    '02-15 08:00',
  ]);
});

it('names the amount of each time in its notification', async () => {
  await addMedicine(app, {
    name: 'Insulin',
    doseUnit: 'unit',
    timeAmounts: { '07:30': 18, '19:00': 12 },
  });

  const events = await listPending(app, 'dose');

  expect(events.slice(0, 2).map(event => event.title)).toEqual([
    'Insulin 18 units',
    'Insulin 12 units',
  ]);
});

it('gives each weekday its own amount', async () => {
  const amounts = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    weekday,
    doseAmount: [1, 3, 5].includes(weekday) ? 5 : 2.5,
  }));

  await addMedicine(app, { times: ['18:00'], weekdayAmounts: amounts });

  const firstWeek = listAllDoses(app).slice(0, 7);
  expect(firstWeek.map(dose => dose.doseAmount)).toEqual([5, 2.5, 5, 2.5, 5, 2.5, 2.5]);
});

describe('a cycle of 21 days on, 7 off', () => {
  beforeEach(() =>
    addMedicine(app, {
      times: ['08:00'],
      days: { kind: 'cycle', onDayCount: 21, offDayCount: 7 },
    }),
  );

  it('has no event during the break', async () => {
    await app.openAt('02-20 12:00');

    expect(listAllDoses(app).slice(20, 22).map(formatDueTime)).toEqual([
      '02-21 08:00',
      '03-01 08:00',
    ]);
  });

  it('has the notification of the next cycle pending during the break', async () => {
    await app.openAt('02-24 12:00');

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('03-01 08:00');
  });

  it('numbers the days of the cycle', () => {
    expect(getDose(app, '02-05 08:00').cyclePosition).toEqual({
      phase: 'on',
      dayNumber: 5,
      dayCount: 21,
    });
  });
});

describe('a taper of 40, 30, 20, 10 mg for 3 days each', () => {
  beforeEach(async () => {
    const steps = [40, 30, 20, 10].map(doseAmount => ({ doseAmount, dayCount: 3 }));
    await addMedicine(app, { times: ['08:00'], steps });
  });

  it('steps down on the fourth day', () => {
    expect(getDose(app, '02-04 08:00').doseAmount).toBe(30);
  });

  it('ends with its last step', () => {
    expect(listAllDoses(app).map(formatDueTime).at(-1)).toBe('02-12 08:00');
  });

  it('adds up to 300 mg', () => {
    expect(sumBy(listAllDoses(app), dose => dose.doseAmount)).toBe(300);
  });
});

it('moves a monthly dose on the 31st to the last day of a shorter month', async () => {
  await addMedicine(app, {
    times: ['08:00'],
    days: { kind: 'monthly', intervalMonths: 1, dayOfMonth: 31 },
  });

  await app.openAt('03-01 12:00');

  expect(listAllDoses(app).map(formatDueTime)).toEqual(['02-28 08:00', '03-31 08:00']);
});

it('schedules no notification for an as-needed medicine', async () => {
  await addMedicine(app, {
    days: { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: 4 },
  });

  expect(await app.services.reminderScheduler.listPending()).toEqual([]);
});
