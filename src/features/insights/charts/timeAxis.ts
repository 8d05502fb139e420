import round from 'lodash/round';

import type { Formatter } from '../../../shared/i18n/createFormatter';
import { DAY_MS, MINUTE_MS } from '../../../shared/time/durations';
import {
  countDays,
  countDaysBetween,
  type DateRange,
  getDayOfMonth,
  getWeekday,
  listDates,
  type LocalDate,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import { getMinuteOfDay, type LocalTime } from '../../../shared/time/localTime';
import { type ChartFrame, type ChartLabel, estimateLabelWidth, getBaselineY } from './chartFrame';

const LABEL_ROW_HEIGHT_EM = 2;
const MIN_LABEL_GAP = 7;
const MAX_DAY_COUNT_WITH_DAY_LABELS = 120;
const MAX_DAY_COUNT_WITHOUT_YEARS = 366;
const MIDDLE_DAY_OF_MONTH = 15;
const MIN_DAYS_PER_MONTH = 28;

/** Maps the start of `range` to `startX`, and the end of its last day to `endX`. */
export interface TimeAxis {
  range: DateRange;
  startX: number;
  endX: number;
  y: number;
  fontSize: number;
}

/** The dates that can have a label, at least `minDayGap` apart. */
interface LabelScale {
  dates: LocalDate[];
  minDayGap: number;
  formatText: (date: LocalDate) => string;
}

/** An axis over the whole width of `frame`, with room for its labels below it. */
export function createTimeAxis(
  range: DateRange,
  { width, height, fontSize }: ChartFrame,
): TimeAxis {
  return { range, startX: 0, endX: width, y: height - LABEL_ROW_HEIGHT_EM * fontSize, fontSize };
}

export function getDayWidth(axis: TimeAxis): number {
  return (axis.endX - axis.startX) / countDays(axis.range);
}

export function getTimeX(axis: TimeAxis, date: LocalDate, time: LocalTime = '12:00'): number {
  const dayOffset =
    countDaysBetween(axis.range.startDate, date) + (getMinuteOfDay(time) * MINUTE_MS) / DAY_MS;
  return round(axis.startX + dayOffset * getDayWidth(axis), 1);
}

function selectLabelScale(range: DateRange, formatter: Formatter): LabelScale {
  const dates = listDates(range);
  if (dates.length > MAX_DAY_COUNT_WITH_DAY_LABELS) {
    const style = dates.length > MAX_DAY_COUNT_WITHOUT_YEARS ? 'shortMonthYear' : 'shortMonth';
    return {
      dates: dates.filter(date => getDayOfMonth(date) === MIDDLE_DAY_OF_MONTH),
      minDayGap: MIN_DAYS_PER_MONTH,
      formatText: date => formatter.formatDate(date, style),
    };
  }
  return {
    dates,
    minDayGap: 1,
    formatText: date =>
      dates.length <= WEEKDAYS.length
        ? formatter.formatWeekday(getWeekday(date), 'short')
        : formatter.formatDate(date, 'shortMonthDay'),
  };
}

/** Centered, evenly spaced labels that neither overlap nor leave the chart. */
export function createTimeLabels(axis: TimeAxis, formatter: Formatter): ChartLabel[] {
  const { fontSize } = axis;
  const { dates, minDayGap, formatText } = selectLabelScale(axis.range, formatter);
  const y = getBaselineY(axis.y + 0.65 * LABEL_ROW_HEIGHT_EM * fontSize, fontSize);
  const getWidth = ({ text }: ChartLabel): number => estimateLabelWidth(text, fontSize);
  const labels = dates
    .map(date => ({ x: getTimeX(axis, date), y, text: formatText(date) }))
    .filter(label => label.x >= getWidth(label) / 2 && label.x + getWidth(label) / 2 <= axis.endX);
  const maxWidth = Math.max(0, ...labels.map(getWidth));
  const step = Math.ceil((maxWidth + MIN_LABEL_GAP) / (minDayGap * getDayWidth(axis)));
  return labels.filter((_, index) => (labels.length - 1 - index) % step === 0);
}
