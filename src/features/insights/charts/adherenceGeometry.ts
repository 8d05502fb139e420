import chunk from 'lodash/chunk';

import type { Formatter } from '../../../shared/i18n/createFormatter';
import {
  countDaysBetween,
  type DateRange,
  listDates,
  WEEKDAYS,
} from '../../../shared/time/localDate';
import { getAdherencePercent, sumDoseCounts } from '../adherence';
import type { PeriodAdherence } from '../periodAdherence';
import { type ChartLabel, createDayLabels, TIME_AXIS_HEIGHT } from './timeAxis';

const MAX_DAILY_BAR_COUNT = 31;
const BAR_WIDTH_RATIO = 0.62;

interface AdherenceBar {
  /** The start edge. */
  x: number;
  /** `null` if no dose was due. */
  filledHeight: number | null;
}

interface AdherenceGeometry {
  bars: AdherenceBar[];
  barWidth: number;
  /** The height of 100%. */
  barHeight: number;
  dayLabels: ChartLabel[];
}

/** Longer periods get one bar a week, since daily bars would be too thin to read. */
export function hasWeeklyBars({ startDate, endDate }: DateRange): boolean {
  return countDaysBetween(startDate, endDate) >= MAX_DAILY_BAR_COUNT;
}

export function createAdherenceGeometry(
  { range, days }: PeriodAdherence,
  { width, height }: { width: number; height: number },
  formatter: Formatter,
): AdherenceGeometry {
  const axis = { range, startX: 0, endX: width, y: height - TIME_AXIS_HEIGHT };
  // Weeks count back from the last day, so that only the oldest can be incomplete.
  const dateGroups = chunk(
    listDates(range).reverse(),
    hasWeeklyBars(range) ? WEEKDAYS.length : 1,
  ).reverse();
  const slotWidth = width / dateGroups.length;
  const barWidth = BAR_WIDTH_RATIO * slotWidth;

  const bars = dateGroups.map((dates, index) => {
    const percent = getAdherencePercent(
      sumDoseCounts(days.filter(day => dates.includes(day.localDate))),
    );
    return {
      x: (index + 0.5) * slotWidth - barWidth / 2,
      filledHeight: percent === null ? null : (axis.y * percent) / 100,
    };
  });
  return { bars, barWidth, barHeight: axis.y, dayLabels: createDayLabels(axis, formatter) };
}
