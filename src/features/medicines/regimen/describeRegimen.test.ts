import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildMedicineDraft } from '../../../../test/builders/buildMedicineDraft';
import { describeDaysAndTimes } from './describeRegimen';

it.each([
  [{ kind: 'daily' }, 'Every day at 10:00 PM'],
  [{ kind: 'weekdays', weekdays: [1, 4] }, 'Mon, Thu at 10:00 PM'],
  [{ kind: 'interval', intervalDays: 3 }, 'Every 3 days at 10:00 PM'],
  [{ kind: 'weekly', intervalWeeks: 1 }, 'Every week at 10:00 PM'],
  [{ kind: 'cycle', onDayCount: 21, offDayCount: 7 }, 'At 10:00 PM (21 days on, 7 days off)'],
])('describes the days %j as "%s"', (days, expectedText) => {
  const { schedule } = buildMedicineDraft({ days, times: ['22:00'] });

  const text = describeDaysAndTimes(schedule, buildLocalization());

  expect(text).toBe(expectedText);
});
