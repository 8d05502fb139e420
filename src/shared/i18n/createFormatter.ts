import type { i18n as I18n } from 'i18next';
import memoize from 'lodash/memoize';
import upperFirst from 'lodash/upperFirst';
import moment from 'moment';

import { MINUTES_PER_HOUR } from '../time/durations';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  isSameYear,
  type LocalDate,
  type Weekday,
  WEEKDAYS,
} from '../time/localDate';
import type { LocalTime } from '../time/localTime';
import { getDateLocale, getFirstWeekday } from './dateLocales';
import type { Language } from './languages';

export interface FormatterLocale {
  language: Language;
  region: string;
  uses24HourClock: boolean;
}

type DateStyle =
  | 'long' // January 8, 2027
  | 'medium' // Jan 8, 2027
  | 'monthDay' // January 8
  | 'shortMonthDay' // Jan 8
  | 'weekdayMonthDay' // Friday, January 8
  | 'shortWeekdayMonthDay' // Fri, Jan 8
  | 'shortWeekday' // Fri
  | 'shortMonth' // Jan
  | 'shortMonthYear' // Jan 2027
  | 'monthYear'; // January 2027

type WeekdayStyle = 'long' | 'short' | 'narrow';

export interface Formatter {
  language: Language;
  /** BCP 47 tag of the chosen language and the device's region. */
  localeTag: string;
  decimalSeparator: string;
  /** All seven weekdays, starting with the region's first. */
  orderedWeekdays: Weekday[];
  /** Shows exactly `fractionDigits` decimals if given, and otherwise never rounds. No grouping. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `percent` is a whole number from 0 to 100. */
  formatPercent: (percent: number) => string;
  formatTime: (time: LocalTime) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Like `formatDate`, for the middle of a sentence: "lun. 8 févr.". */
  formatInlineDate: (date: LocalDate, style: DateStyle) => string;
  /** "Jan 8", with its year if that differs from today's. */
  formatShortDate: (date: LocalDate, today: LocalDate) => string;
  /** "Today", "Tomorrow", "Yesterday", or else as `formatShortDate`. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** Like `formatRelativeDate`, for the middle of a sentence. */
  formatInlineRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** What `formatRelativeDate` omits: the date beside "Today", or the weekday beside a date. */
  formatDateDetail: (date: LocalDate, today: LocalDate) => string;
  formatWeekday: (weekday: Weekday, style: WeekdayStyle) => string;
  /** "Mon, Wed, Fri", starting with the region's first weekday. */
  formatWeekdays: (weekdays: readonly Weekday[]) => string;
  /** "18 min", "10 h" or "5 h 40 min". */
  formatDuration: (minuteCount: number) => string;
}

const MAX_FRACTION_DIGITS = 12;
const REFERENCE_SUNDAY: LocalDate = '2023-12-31';
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function createFormatter(i18n: I18n, locale: FormatterLocale): Formatter {
  const { language, region, uses24HourClock } = locale;
  const t = i18n.getFixedT(language, 'units');
  const localeTag = `${language}-${region}`;
  const firstWeekday = getFirstWeekday(region);
  const orderedWeekdays = [
    ...WEEKDAYS.slice(firstWeekday - 1),
    ...WEEKDAYS.slice(0, firstWeekday - 1),
  ];
  const { momentLocale, weekdaySeparator, ...patterns } = getDateLocale(language, region);
  const datePatterns: Record<DateStyle, string> = {
    ...patterns,
    shortWeekday: 'ddd',
    shortMonth: 'MMM',
    shortMonthYear: 'MMM YYYY',
    weekdayMonthDay: `dddd${weekdaySeparator}${patterns.monthDay}`,
    shortWeekdayMonthDay: `ddd${weekdaySeparator}${patterns.shortMonthDay}`,
  };

  const percentFormat = new Intl.NumberFormat(localeTag, { style: 'percent' });
  const getNumberFormat = memoize(
    (fractionDigits?: number) =>
      new Intl.NumberFormat(localeTag, {
        useGrouping: false,
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? MAX_FRACTION_DIGITS,
      }),
  );

  // A moment call costs over 0.1 ms on Hermes, and lists repeat the same few dates and times.
  const formatIsoText = memoize(
    (isoText: string, pattern: string) => moment.utc(isoText).locale(momentLocale).format(pattern),
    (isoText, pattern) => `${isoText} ${pattern}`,
  );

  function formatNumber(value: number, fractionDigits?: number): string {
    return getNumberFormat(fractionDigits).format(value);
  }

  function formatInlineDate(date: LocalDate, style: DateStyle): string {
    return formatIsoText(date, datePatterns[style]);
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return upperFirst(formatInlineDate(date, style));
  }

  function formatShortDate(date: LocalDate, today: LocalDate): string {
    return formatDate(date, isSameYear(date, today) ? 'shortMonthDay' : 'medium');
  }

  function formatDay(date: LocalDate, today: LocalDate, keyPrefix: 'day' | 'inlineDay'): string {
    const relativeDayKey = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    return relativeDayKey ? t(`${keyPrefix}.${relativeDayKey}`) : formatShortDate(date, today);
  }

  function formatWeekday(weekday: Weekday, style: WeekdayStyle): string {
    const pattern = style === 'short' ? 'ddd' : 'dddd';
    const name = upperFirst(formatIsoText(addDays(REFERENCE_SUNDAY, weekday), pattern));
    return style === 'narrow' ? name.charAt(0) : name;
  }

  function formatDuration(minuteCount: number): string {
    const wholeMinutes = Math.round(minuteCount);
    const hours = Math.floor(wholeMinutes / MINUTES_PER_HOUR);
    const minutes = wholeMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('duration.minutes', { minutes });
    }
    return minutes === 0
      ? t('duration.hours', { hours })
      : t('duration.hoursAndMinutes', { hours, minutes });
  }

  return {
    language,
    localeTag,
    decimalSeparator: formatNumber(1.5).charAt(1),
    orderedWeekdays,
    formatNumber,
    formatPercent: percent => percentFormat.format(percent / 100),
    formatTime: time =>
      formatIsoText(`${REFERENCE_SUNDAY}T${time}`, uses24HourClock ? 'HH:mm' : 'h:mm A'),
    formatDate,
    formatInlineDate,
    formatShortDate,
    formatRelativeDate: (date, today) => formatDay(date, today, 'day'),
    formatInlineRelativeDate: (date, today) => formatDay(date, today, 'inlineDay'),
    formatDateDetail: (date, today) =>
      RELATIVE_DAY_KEYS.has(countDaysBetween(today, date))
        ? formatDate(date, 'monthDay')
        : formatWeekday(getWeekday(date), 'long'),
    formatWeekday,
    formatWeekdays: weekdays =>
      orderedWeekdays
        .filter(weekday => weekdays.includes(weekday))
        .map(weekday => formatWeekday(weekday, 'short'))
        .join(', '),
    formatDuration,
  };
}
