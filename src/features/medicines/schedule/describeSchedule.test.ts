import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildMedicineDraft } from '../../../../test/builders/buildMedicineDraft';
import { describeDaysAndTimes, describeSchedule } from './describeSchedule';

const localization = buildLocalization();

it.each([
  [{ days: { kind: 'daily' } }, 'Every day: 500 mg at 8:00 AM'],
  [{ days: { kind: 'weekdays', weekdays: [5, 1] } }, 'Mon, Fri: 500 mg at 8:00 AM'],
  [{ days: { kind: 'interval', intervalDays: 3 } }, 'Every 3 days: 500 mg at 8:00 AM'],
  [
    { days: { kind: 'monthly', intervalMonths: 1, dayOfMonth: 31 } },
    'Day 31 of each month: 500 mg at 8:00 AM',
  ],
  [{ days: { kind: 'weekly', intervalWeeks: 12 } }, 'Every 12 weeks: 500 mg at 8:00 AM'],
  [
    { days: { kind: 'cycle', onDayCount: 21, offDayCount: 1 } },
    '21 days on, 1 day off: 500 mg at 8:00 AM',
  ],
  [
    {
      weekdayAmounts: [5, 2.5, 5].map((doseAmount, index) => ({ weekday: index + 1, doseAmount })),
    },
    'Mon, Wed: 5 mg at 8:00 AM; Tue: 2.5 mg at 8:00 AM',
  ],
  [
    { steps: [40, 30, 20].map(doseAmount => ({ doseAmount, dayCount: 3 })) },
    'Every day at 8:00 AM: 40 mg for 3 days, then 30 mg for 3 days, then 20 mg for 3 days',
  ],
  [
    {
      days: { kind: 'cycle', onDayCount: 21, offDayCount: 7 },
      steps: [{ doseAmount: 40, dayCount: 28 }],
    },
    'At 8:00 AM (21 days on, 7 days off): 40 mg for 28 days',
  ],
])('describes %j', (overrides, expectedText) => {
  const draft = buildMedicineDraft({ ...overrides, times: ['08:00'] });

  expect(describeSchedule(draft, localization)).toBe(expectedText);
});

it('states the amount of each time', () => {
  const draft = buildMedicineDraft({
    doseUnit: 'unit',
    timeAmounts: { '07:00': 18, '13:00': 18, '19:00': 12 },
  });

  expect(describeSchedule(draft, localization)).toBe(
    'Every day: 18 units at 7:00 AM and 1:00 PM, 12 units at 7:00 PM',
  );
});

it.each([
  [null, null, '500 mg as needed'],
  [240, 4, '500 mg as needed, at least 4 h apart, at most 4 doses in 24 h'],
])('states the as-needed limits %s, %s', (minGapMinutes, maxDosesPer24Hours, expectedText) => {
  const draft = buildMedicineDraft({
    days: { kind: 'asNeeded', minGapMinutes, maxDosesPer24Hours },
  });

  expect(describeSchedule(draft, localization)).toBe(expectedText);
});

it.each([
  [{ kind: 'daily' }, 'Every day at 10:00 PM'],
  [{ kind: 'weekdays', weekdays: [1, 4] }, 'Mon, Thu at 10:00 PM'],
  [{ kind: 'interval', intervalDays: 3 }, 'Every 3 days at 10:00 PM'],
  [{ kind: 'weekly', intervalWeeks: 1 }, 'Every week at 10:00 PM'],
  [{ kind: 'cycle', onDayCount: 21, offDayCount: 7 }, 'At 10:00 PM (21 days on, 7 days off)'],
])('describes the days %j as "%s"', (days, expectedText) => {
  const { schedule } = buildMedicineDraft({ days, times: ['22:00'] });

  const text = describeDaysAndTimes(schedule, localization);

  expect(text).toBe(expectedText);
});
