import { DAY_MS } from './durations';

/** A calendar date without a zone, as ASCII `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

export const MAX_DATE: LocalDate = '9999-12-31';

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** ISO 8601 numbering: 1 is Monday in every locale. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type Weekday = (typeof WEEKDAYS)[number];

// Calendar arithmetic runs in UTC, where every day has 24 hours. It avoids moment objects, which
// cost 15 to 20 times as much on Hermes.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative if `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Ignores the day of the month. Negative if `toDate` is in an earlier month than `fromDate`. */
export function countMonthsBetween(fromDate: LocalDate, toDate: LocalDate): number {
  const getMonthIndex = (date: LocalDate): number =>
    12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));
  return getMonthIndex(toDate) - getMonthIndex(fromDate);
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** Counts both bounds. */
export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** `orderedWeekdays` starts with the first day of the week. */
export function getWeekRange(date: LocalDate, orderedWeekdays: Weekday[]): DateRange {
  const startDate = addDays(date, -orderedWeekdays.indexOf(getWeekday(date)));
  return { startDate, endDate: addDays(startDate, orderedWeekdays.length - 1) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const startDate = addDays(date, 1 - getDayOfMonth(date));
  const dateInNextMonth = addDays(startDate, 31);
  return { startDate, endDate: addDays(dateInNextMonth, -getDayOfMonth(dateInNextMonth)) };
}

export function getWeekday(date: LocalDate): Weekday {
  const sundayBasedIndex = new Date(date).getUTCDay();
  return (sundayBasedIndex === 0 ? 7 : sundayBasedIndex) as Weekday;
}

export function getDayOfMonth(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

export function isLastDayOfMonth(date: LocalDate): boolean {
  return getDayOfMonth(addDays(date, 1)) === 1;
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

/** An omitted bound does not apply. */
export function clampDate(
  date: LocalDate,
  minimumDate?: LocalDate,
  maximumDate?: LocalDate,
): LocalDate {
  const lowerBoundedDate = getLaterDate(date, minimumDate ?? date);
  return getEarlierDate(lowerBoundedDate, maximumDate ?? lowerBoundedDate);
}
