import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';

import type { Formatter } from '../../../shared/i18n/createFormatter';
import { countDays, type DateRange, listDates, WEEKDAYS } from '../../../shared/time/localDate';
import { getAdherencePercent, sumDoseCounts } from '../adherence';
import type { PeriodAdherence } from '../periodAdherence';
import type { ChartFrame, ChartLabel } from './chartFrame';
import { createTimeAxis, createTimeLabels } from './timeAxis';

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
  timeLabels: ChartLabel[];
}

/** Longer periods get one bar a week, since daily bars would be too thin to read. */
export function hasWeeklyBars(range: DateRange): boolean {
  return countDays(range) > MAX_DAILY_BAR_COUNT;
}

export function createAdherenceGeometry(
  { range, days }: PeriodAdherence,
  frame: ChartFrame,
  formatter: Formatter,
): AdherenceGeometry {
  const axis = createTimeAxis(range, frame);
  const daysByDate = keyBy(days, day => day.localDate);
  // Weeks count back from `range.endDate`, so that only the oldest can be incomplete.
  const dateGroups = chunk(
    listDates(range).reverse(),
    hasWeeklyBars(range) ? WEEKDAYS.length : 1,
  ).reverse();
  const slotWidth = frame.width / dateGroups.length;
  const barWidth = BAR_WIDTH_RATIO * slotWidth;

  const bars = dateGroups.map((dates, index) => {
    const percent = getAdherencePercent(
      sumDoseCounts(dates.flatMap(date => daysByDate[date] ?? [])),
    );
    return {
      x: (index + 0.5) * slotWidth - barWidth / 2,
      filledHeight: percent === null ? null : (axis.y * percent) / 100,
    };
  });
  return { bars, barWidth, barHeight: axis.y, timeLabels: createTimeLabels(axis, formatter) };
}
