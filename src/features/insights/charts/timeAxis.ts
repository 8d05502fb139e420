import round from 'lodash/round';

import type { DateStyle, Formatter } from '../../../shared/i18n/createFormatter';
import { typography } from '../../../shared/theme/typography';
import { DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getWeekday,
  type LocalDate,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import { getMinuteOfDay, type LocalTime } from '../../../shared/time/localTime';

export const AXIS_FONT = typography.caption;
export const TIME_AXIS_HEIGHT = 26;

// Pure code cannot measure text. This width is above the average of Latin and Cyrillic dates.
const CHARACTER_WIDTH = 0.64 * AXIS_FONT.fontSize;
const MIN_LABEL_GAP = 7;
const DAYS_PER_WEEK = WEEKDAYS.length;
const DAYS_PER_YEAR = 365;

export interface Point {
  x: number;
  y: number;
}

/** `y` is the baseline. */
export interface ChartLabel extends Point {
  text: string;
}

/** Maps the start of `range` to `startX`, and the end of its last day to `endX`. */
export interface TimeAxis {
  range: DateRange;
  startX: number;
  endX: number;
  y: number;
}

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

/** The baseline that centers digits vertically on `centerY`. */
export function getBaselineY(centerY: number): number {
  return centerY + 0.35 * AXIS_FONT.fontSize;
}

function countAxisDays({ range }: TimeAxis): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

function getDayWidth(axis: TimeAxis): number {
  return (axis.endX - axis.startX) / countAxisDays(axis);
}

export function getTimeX(axis: TimeAxis, date: LocalDate, time: LocalTime = '12:00'): number {
  const dayOffset =
    countDaysBetween(axis.range.startDate, date) + (getMinuteOfDay(time) * MINUTE_MS) / DAY_MS;
  return round(axis.startX + dayOffset * getDayWidth(axis), 1);
}

export function getAxisDateStyle(axis: TimeAxis): DateStyle {
  return countAxisDays(axis) > DAYS_PER_YEAR ? 'medium' : 'shortMonthDay';
}

function formatDayLabel(date: LocalDate, axis: TimeAxis, formatter: Formatter): string {
  return countAxisDays(axis) <= DAYS_PER_WEEK
    ? formatter.formatWeekday(getWeekday(date), 'short')
    : formatter.formatDate(date, getAxisDateStyle(axis));
}

/** Labels every `dayStep`th day, counting back from the last day whose label is not clipped. */
function listDayLabels(axis: TimeAxis, dayStep: number, formatter: Formatter): ChartLabel[] {
  const labels: ChartLabel[] = [];
  let date = axis.range.endDate;
  while (date >= axis.range.startDate) {
    const text = formatDayLabel(date, axis, formatter);
    const x = getTimeX(axis, date);
    const halfWidth = estimateLabelWidth(text) / 2;
    if (x >= halfWidth && x + halfWidth <= axis.endX) {
      labels.unshift({ x, y: getBaselineY(axis.y + 0.65 * TIME_AXIS_HEIGHT), text });
    }
    date = addDays(date, labels.length === 0 ? -1 : -dayStep);
  }
  return labels;
}

/** Centered labels that neither overlap nor leave the chart. Long steps are whole weeks. */
export function createDayLabels(axis: TimeAxis, formatter: Formatter): ChartLabel[] {
  const dayCount = countAxisDays(axis);
  // Weekly samples include a two-digit day of each month, and so the widest label.
  const samples = listDayLabels(axis, dayCount > 4 * DAYS_PER_WEEK ? DAYS_PER_WEEK : 1, formatter);
  const labelWidth = Math.max(0, ...samples.map(({ text }) => estimateLabelWidth(text)));
  const minDayStep = Math.ceil((labelWidth + MIN_LABEL_GAP) / getDayWidth(axis));
  const dayStep =
    minDayStep < DAYS_PER_WEEK / 2
      ? minDayStep
      : Math.ceil(minDayStep / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return listDayLabels(axis, dayStep, formatter);
}
