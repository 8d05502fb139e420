import { buildLocalization } from '../../../test/builders/buildLocalization';

function buildFormatter(localeTag, uses24HourClock = false) {
  const [language, region] = localeTag.split('-');
  return buildLocalization({ language, region, uses24HourClock }).formatter;
}

it.each([
  ['en-US', 'Friday, January 8'],
  ['en-GB', 'Friday, 8 January'],
  ['de-US', 'Freitag, 8. Januar'],
  ['es-ES', 'Viernes, 8 de enero'],
  ['ru-RU', 'Пятница, 8 января'],
])('formats a date in %s', (localeTag, expectedText) => {
  expect(buildFormatter(localeTag).formatDate('2027-01-08', 'weekdayMonthDay')).toBe(expectedText);
});

it.each([
  ['2027-02-01', 'weekdayMonthDay', 'Lundi 1er février'],
  ['2027-02-02', 'weekdayMonthDay', 'Mardi 2 février'],
  ['2027-02-01', 'shortWeekdayMonthDay', 'Lun. 1er févr.'],
  ['2027-02-01', 'long', '1er février 2027'],
  ['2027-02-21', 'medium', '21 févr. 2027'],
])('formats %s in the French style %s', (date, style, expectedText) => {
  expect(buildFormatter('fr-FR').formatDate(date, style)).toBe(expectedText);
});

it.each([
  ['en-US', 'Mon, Feb 8'],
  ['de-DE', 'Mo., 8. Feb.'],
  ['fr-FR', 'lun. 8 févr.'],
  ['ru-RU', 'пн, 8 февр.'],
])('capitalizes an inline weekday as %s does', (localeTag, expectedText) => {
  const { formatInlineDate } = buildFormatter(localeTag);

  expect(formatInlineDate('2027-02-08', 'shortWeekdayMonthDay')).toBe(expectedText);
});

it.each([
  [false, '8:05 PM'],
  [true, '20:05'],
])('formats a time with uses24HourClock %s', (uses24HourClock, expectedText) => {
  expect(buildFormatter('en-US', uses24HourClock).formatTime('20:05')).toBe(expectedText);
});

it.each([
  ['en-US', 7],
  ['en-DE', 1],
  ['en-EG', 6],
])('starts the week in %s on weekday %i', (localeTag, expectedWeekday) => {
  expect(buildFormatter(localeTag).orderedWeekdays[0]).toBe(expectedWeekday);
});

it.each([
  ['en-US', 0.0625, '0.0625'],
  ['de-DE', 50000.5, '50000,5'],
])('formats a number in %s without rounding or grouping', (localeTag, value, expectedText) => {
  expect(buildFormatter(localeTag).formatNumber(value)).toBe(expectedText);
});

it.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-10', 'Jan 10'],
  ['2026-12-30', 'Dec 30, 2026'],
])('describes %s relative to 2027-01-08', (date, expectedText) => {
  expect(buildFormatter('en-US').formatRelativeDate(date, '2027-01-08')).toBe(expectedText);
});

it.each([
  [18, '18 min'],
  [600, '10 h'],
  [340, '5 h 40 min'],
  [119.6, '2 h'],
])('formats a duration of %d minutes', (minuteCount, expectedText) => {
  expect(buildFormatter('en-US').formatDuration(minuteCount)).toBe(expectedText);
});
