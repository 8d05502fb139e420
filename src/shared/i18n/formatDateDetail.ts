import { countDaysBetween, getWeekday, type LocalDate } from '../time/localDate';
import type { Formatter } from './createFormatter';

/** What `formatRelativeDate` omits: the date beside "Today", or the weekday beside a date. */
export function formatDateDetail(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  return Math.abs(countDaysBetween(date, today)) <= 1
    ? formatter.formatDate(date, 'monthDay')
    : formatter.formatWeekday(getWeekday(date), 'long');
}
