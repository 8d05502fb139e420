import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildReadingReminder } from '../../../../test/builders/buildReading';
import { describeReminder, validateReminder } from './reminderForm';

const MONDAY = '2027-02-01';
const localization = buildLocalization({ uses24HourClock: true });

it.each([
  [{ endDate: MONDAY }, []],
  [{ weekdays: [7] }, []],
  [{ times: ['08:00', '08:00'] }, ['times']],
  [{ weekdays: [] }, ['weekdays']],
  [{ endDate: '2027-01-20' }, ['endDate']],
  [{ weekdays: [5], endDate: '2027-02-04' }, ['endDate']],
])('finds in %j the invalid fields %j', (overrides, expectedFields) => {
  const errors = validateReminder(buildReadingReminder(overrides), MONDAY, localization);

  expect(Object.keys(errors)).toEqual(expectedFields);
});

it.each([
  [{ times: ['08:00', '20:00'] }, '08:00, 20:00 · Every day'],
  [{ weekdays: [1, 7], endDate: '2027-02-08' }, '08:00 · Sun, Mon · until Feb 8'],
  [{ endDate: '2027-01-31' }, 'Ended yesterday'],
])('describes %j as "%s"', (overrides, expectedText) => {
  expect(describeReminder(buildReadingReminder(overrides), MONDAY, localization)).toBe(
    expectedText,
  );
});
