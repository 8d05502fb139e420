import round from 'lodash/round';

import type { Localization } from '../../../shared/i18n/localization';
import { WEEKDAYS } from '../../../shared/time/localDate';
import type { ReadingField } from '../../readings/kinds/readingKind';
import type { ReadingValues } from '../../readings/reading';
import type { ChangeDay } from '../changeDays';
import type { ReadingStatistics } from '../readingStatistics';
import type { Trend } from '../trend';
import { type ChangeMarker, createChangeMarkers, getMarkerRowHeight } from './changeMarkers';
import {
  type ChartFrame,
  type ChartLabel,
  estimateLabelWidth,
  getBaselineY,
  type Point,
} from './chartFrame';
import { createTimeAxis, createTimeLabels, getDayWidth, getTimeX, type TimeAxis } from './timeAxis';
import {
  createValueAxis,
  getDisplayValue,
  getNormalRange,
  listBounds,
  type ValueAxis,
} from './valueAxis';

const VALUE_LABEL_GAP = 8;
/** Room for a point at the very end of the last day. */
const END_PADDING = 7;
const MAX_SPARSE_POINT_COUNT = 16;
const MAX_MARKED_POINT_COUNT = 31;
const SPREAD_WIDTH_RATIO = 0.65;
const MAX_SPREAD_WIDTH = 8;

export interface TrendLine {
  field: ReadingField;
  /** One for each point of the trend. */
  points: Point[];
  path: string;
  /** A bar from each average's minimum to its maximum. `null` if each point is one sample. */
  spreadPath: string | null;
  /** `null` if the field has no thresholds. */
  normalBand: { areaPath: string; boundsPath: string } | null;
}

/** All that a renderer needs, in SVG coordinates. */
export interface TrendGeometry {
  axis: TimeAxis;
  /** Anchored at their end. */
  valueLabels: ChartLabel[];
  /** Anchored at their middle. */
  timeLabels: ChartLabel[];
  gridPath: string;
  lines: TrendLine[];
  lineWidth: number;
  spreadWidth: number;
  /** 0 if there are too many points to draw. */
  pointRadius: number;
  markers: ChangeMarker[];
}

function createPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function createHorizontalLines(ys: number[], axis: TimeAxis): string {
  return ys.map(y => `M${axis.startX} ${y}H${axis.endX}`).join('');
}

function getLineStyle({
  points,
  resolution,
}: Trend): Pick<TrendGeometry, 'lineWidth' | 'pointRadius'> {
  if (resolution === 'sample' && points.length <= MAX_SPARSE_POINT_COUNT) {
    return { lineWidth: 2.4, pointRadius: 4.2 };
  }
  return { lineWidth: 2, pointRadius: points.length <= MAX_MARKED_POINT_COUNT ? 2.4 : 0 };
}

/** A single reading lies at its time, and a total or an average in the middle of its days. */
function getPointX(point: ReadingStatistics, { kind, resolution }: Trend, axis: TimeAxis): number {
  return resolution === 'sample' && !kind.isDailyTotal
    ? getTimeX(axis, point.startDate, point.localTime)
    : round((getTimeX(axis, point.startDate) + getTimeX(axis, point.endDate)) / 2, 1);
}

function createNormalBand(
  trend: Trend,
  field: ReadingField,
  axis: TimeAxis,
  { min, max, getY }: ValueAxis,
): TrendLine['normalBand'] {
  const normalRange = getNormalRange(trend, field);
  const bounds = listBounds(normalRange);
  if (bounds.length === 0) {
    return null;
  }
  const { low = min, high = max } = normalRange;
  return {
    areaPath: `M${axis.startX} ${getY(high)}H${axis.endX}V${getY(low)}H${axis.startX}Z`,
    boundsPath: createHorizontalLines(bounds.map(getY), axis),
  };
}

function createLine(
  trend: Trend,
  field: ReadingField,
  axis: TimeAxis,
  valueAxis: ValueAxis,
): TrendLine {
  const getY = (values: ReadingValues): number => valueAxis.getY(getDisplayValue(values, field));
  const points = trend.points.map(point => ({
    x: getPointX(point, trend, axis),
    y: getY(point.average),
  }));
  const spreadBars = trend.points
    .filter(point => point.sampleCount > 1)
    .map(point => `M${getPointX(point, trend, axis)} ${getY(point.min)}V${getY(point.max)}`);
  return {
    field,
    points,
    path: createPath(points),
    spreadPath: spreadBars.length > 0 ? spreadBars.join('') : null,
    normalBand: createNormalBand(trend, field, axis, valueAxis),
  };
}

export function createTrendGeometry(
  trend: Trend,
  changeDays: ChangeDay[],
  frame: ChartFrame,
  localization: Localization,
): TrendGeometry {
  const { formatter } = localization;
  const { fontSize } = frame;
  const fullAxis = createTimeAxis(trend.range, frame);
  const topY = changeDays.length > 0 ? getMarkerRowHeight(fontSize) : fontSize;
  const valueAxis = createValueAxis(trend, { topY, bottomY: fullAxis.y, fontSize });
  const ticks = valueAxis.labelValues.map(value => ({
    y: valueAxis.getY(value),
    text: formatter.formatNumber(value),
  }));
  const labelEndX = Math.ceil(
    Math.max(...ticks.map(({ text }) => estimateLabelWidth(text, fontSize))),
  );
  const axis = {
    ...fullAxis,
    startX: labelEndX + VALUE_LABEL_GAP,
    endX: frame.width - END_PADDING,
  };
  const daysPerPoint = trend.resolution === 'week' ? WEEKDAYS.length : 1;

  return {
    axis,
    valueLabels: ticks.map(({ y, text }) => ({ x: labelEndX, y: getBaselineY(y, fontSize), text })),
    timeLabels: createTimeLabels(axis, formatter),
    gridPath: createHorizontalLines(
      ticks.map(({ y }) => y),
      axis,
    ),
    lines: trend.kind.fields.map(field => createLine(trend, field, axis, valueAxis)),
    ...getLineStyle(trend),
    spreadWidth: Math.min(MAX_SPREAD_WIDTH, SPREAD_WIDTH_RATIO * daysPerPoint * getDayWidth(axis)),
    markers: createChangeMarkers(changeDays, axis, localization),
  };
}

/** The index of the point that is horizontally nearest to `x`. */
export function findNearestIndex({ lines }: TrendGeometry, x: number): number {
  const distances = (lines[0]?.points ?? []).map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
