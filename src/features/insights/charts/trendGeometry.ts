import round from 'lodash/round';

import type { Localization } from '../../../shared/i18n/localization';
import type { MedicineChange } from '../../medicines/regimen/medicineChanges';
import type { ReadingField } from '../../readings/kinds/readingKind';
import { convertToDisplayValue } from '../../readings/kinds/readingUnits';
import type { Trend } from '../trend';
import { type ChangeMarker, createChangeMarkers, MARKER_RADIUS } from './changeMarkers';
import {
  type ChartLabel,
  createDayLabels,
  estimateLabelWidth,
  getBaselineY,
  getTimeX,
  type Point,
  TIME_AXIS_HEIGHT,
  type TimeAxis,
} from './timeAxis';
import { createValueTicks } from './valueTicks';

const VALUE_LABEL_GAP = 8;
const TOP_PADDING = 10;
/** Room for a point at the very end of the last day. */
const END_PADDING = 7;
const MAX_SPARSE_POINT_COUNT = 16;
const MAX_MARKED_POINT_COUNT = 45;

interface TrendLine {
  field: ReadingField;
  /** One for each reading. */
  points: Point[];
  path: string;
}

/** All that a renderer needs, in SVG coordinates. */
export interface TrendGeometry {
  axis: TimeAxis;
  /** Anchored at their end. */
  valueLabels: ChartLabel[];
  /** Anchored at their middle. */
  dayLabels: ChartLabel[];
  gridPath: string;
  lines: TrendLine[];
  /** Between two lines, or under a single one. */
  areaPath: string;
  lineWidth: number;
  /** 0 if there are too many points to draw. */
  pointRadius: number;
  markers: ChangeMarker[];
}

function createPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function getLineStyle(pointCount: number): Pick<TrendGeometry, 'lineWidth' | 'pointRadius'> {
  if (pointCount <= MAX_SPARSE_POINT_COUNT) {
    return { lineWidth: 2.4, pointRadius: 4.2 };
  }
  return pointCount <= MAX_MARKED_POINT_COUNT
    ? { lineWidth: 1.8, pointRadius: 2.6 }
    : { lineWidth: 1.5, pointRadius: 0 };
}

function createTrendTicks({ kind: { fields }, statistics }: Trend): number[] {
  const { unit } = fields[0];
  const { minChartSpan, fractionDigits } = unit;
  const extremes = fields
    .flatMap(({ column }) => [statistics.min[column], statistics.max[column]])
    .filter(value => value !== null);
  const min = convertToDisplayValue(Math.min(...extremes), unit);
  const max = convertToDisplayValue(Math.max(...extremes), unit);
  const padding = Math.max(0, minChartSpan - (max - min)) / 2;
  const upperLimit = convertToDisplayValue(fields[0].max, unit);
  return createValueTicks(
    Math.max(0, min - padding),
    Math.min(upperLimit, max + padding),
    fractionDigits === 0,
  );
}

function createAreaPath([upperLine, lowerLine]: TrendLine[], axis: TimeAxis): string {
  const upperPoints = upperLine?.points ?? [];
  const lowerPoints = lowerLine?.points ?? upperPoints.map(({ x }) => ({ x, y: axis.y }));
  return `${createPath([...upperPoints, ...[...lowerPoints].reverse()])}Z`;
}

/** `trend` must have a reading. */
export function createTrendGeometry(
  trend: Trend,
  changes: MedicineChange[],
  { width, height }: { width: number; height: number },
  { formatter }: Localization,
): TrendGeometry {
  const { unit } = trend.kind.fields[0];
  const ticks = createTrendTicks(trend);
  const labelEndX = Math.max(
    ...ticks.map(tick => estimateLabelWidth(formatter.formatNumber(tick))),
  );
  const axis: TimeAxis = {
    range: trend.range,
    startX: labelEndX + VALUE_LABEL_GAP,
    endX: width - END_PADDING,
    y: height - TIME_AXIS_HEIGHT,
  };
  const topY = TOP_PADDING + (changes.length > 0 ? 2 * MARKER_RADIUS : 0);
  const minTick = Math.min(...ticks);
  const heightPerUnit = (axis.y - topY) / (Math.max(...ticks) - minTick);
  const getY = (value: number): number => round(axis.y - (value - minTick) * heightPerUnit, 1);

  const lines = trend.kind.fields.map(field => {
    const points = trend.readings.flatMap(({ localDate, localTime, [field.column]: value }) =>
      value === null
        ? []
        : { x: getTimeX(axis, localDate, localTime), y: getY(convertToDisplayValue(value, unit)) },
    );
    return { field, points, path: createPath(points) };
  });

  return {
    axis,
    valueLabels: ticks.map(tick => ({
      x: labelEndX,
      y: getBaselineY(getY(tick)),
      text: formatter.formatNumber(tick),
    })),
    dayLabels: createDayLabels(axis, formatter),
    gridPath: ticks.map(tick => `M${axis.startX} ${getY(tick)}H${axis.endX}`).join(''),
    lines,
    areaPath: createAreaPath(lines, axis),
    ...getLineStyle(trend.readings.length),
    markers: createChangeMarkers(changes, axis),
  };
}

/** The index of the reading that is horizontally nearest to `x`. */
export function findNearestIndex({ lines }: TrendGeometry, x: number): number {
  const distances = (lines[0]?.points ?? []).map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
