import max from 'lodash/max';
import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export interface ModelClock {
  nowMs: number;
  timeZone: string;
  today: string;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function countDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Both bounds are inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const length = countDays(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

export function getDate(instantMs: number, timeZone: string): string {
  return moment.tz(instantMs, timeZone).format('YYYY-MM-DD');
}

export function getTime(instantMs: number, timeZone: string): string {
  return moment.tz(instantMs, timeZone).format('HH:mm');
}

/** moment-timezone moves a nonexistent time forward, and uses the first of a repeated time. */
export function getInstant(date: string, time: string, timeZone: string): number {
  const [year, month, ...rest] = `${date}-${time}`.split(/[-:]/).map(Number);
  return moment.tz([year, month - 1, ...rest], timeZone).valueOf();
}

/** `YYYY-MM-DD HH:mm`, which sorts chronologically. */
export function formatDateTime(dateTime: { localDate: string; localTime: string }): string {
  return `${dateTime.localDate} ${dateTime.localTime}`;
}

export function formatNow({ nowMs, timeZone, today }: ModelClock): string {
  return `${today} ${getTime(nowMs, timeZone)}`;
}

/** Accepts dates and the results of `formatDateTime`. */
export function getLatest(...dateTimes: (string | null | undefined)[]): string {
  return max(dateTimes) ?? '';
}
