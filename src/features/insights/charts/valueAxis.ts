import clamp from 'lodash/clamp';
import range from 'lodash/range';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { ReadingField } from '../../readings/kinds/readingKind';
import {
  convertToDisplayValue,
  EXACT_FRACTION_DIGITS,
  roundToDisplayValue,
} from '../../readings/kinds/readingUnits';
import type { ReadingValues } from '../../readings/reading';
import { findThresholds } from '../../readings/readingFlag';
import { findShadedContext, type Trend } from '../trend';

// Every value in this file is in the display unit.

const MAX_INTERVAL_COUNT = 6;
const STEP_FACTORS = [1, 2, 5, 10];
const LARGEST_STEP_FACTOR = 20;
const MIN_LABEL_DISTANCE_EM = 1.6;

/** An omitted bound leaves that side open. */
interface NormalRange {
  low?: number;
  high?: number;
}

export interface ValueAxis {
  min: number;
  max: number;
  getY: (value: number) => number;
  /** The bounds of the normal ranges, and the round values that have room between them. */
  labelValues: number[];
}

export function getDisplayValue(values: ReadingValues, { column, unit }: ReadingField): number {
  return convertToDisplayValue(values[column] ?? 0, unit);
}

export function getNormalRange(trend: Trend, field: ReadingField): NormalRange {
  const thresholds = findThresholds(trend.kind, field, findShadedContext(trend));
  const convertBound = (bound?: number): number | undefined =>
    bound === undefined ? undefined : roundToDisplayValue(bound, field.unit);
  return {
    low: convertBound(thresholds?.lowBelow),
    high: convertBound(thresholds?.highFrom ?? thresholds?.highAbove),
  };
}

export function listBounds({ low, high }: NormalRange): number[] {
  return [low, high].filter(bound => bound !== undefined);
}

function listMultiples(step: number, min: number, max: number): number[] {
  const getStepCount = (value: number): number => round(value / step, EXACT_FRACTION_DIGITS);
  return range(Math.floor(getStepCount(min)), Math.ceil(getStepCount(max)) + 1).map(stepCount =>
    round(stepCount * step, EXACT_FRACTION_DIGITS),
  );
}

/** Round, evenly spaced values, at least `minStep` apart, that enclose `min < max`. */
function createTicks(min: number, max: number, minStep: number): number[] {
  const exponent = Math.floor(Math.log10((max - min) / MAX_INTERVAL_COUNT));
  const magnitude = Math.max(10 ** exponent, minStep);
  const factor = STEP_FACTORS.find(
    candidate => listMultiples(candidate * magnitude, min, max).length <= MAX_INTERVAL_COUNT + 1,
  );
  return listMultiples((factor ?? LARGEST_STEP_FACTOR) * magnitude, min, max);
}

/** Ticks that enclose `values` and span at least the unit's `minChartSpan`. */
function createFieldTicks(values: number[], { unit, max: storedLimit }: ReadingField): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max(max - min, unit.minChartSpan);
  const limit = Math.max(max, convertToDisplayValue(storedLimit, unit));
  const start = clamp((min + max - span) / 2, 0, limit - span);
  return createTicks(start, start + span, 10 ** -unit.fractionDigits);
}

/** Maps the values of `trend`, and the bounds of its normal ranges, into `topY` to `bottomY`. */
export function createValueAxis(
  trend: Trend,
  { topY, bottomY, fontSize }: { topY: number; bottomY: number; fontSize: number },
): ValueAxis {
  const { kind, statistics } = trend;
  const bounds = uniq(kind.fields.flatMap(field => listBounds(getNormalRange(trend, field))));
  const extremes = kind.fields.flatMap(field =>
    [statistics.min, statistics.max].map(values => getDisplayValue(values, field)),
  );
  const ticks = createFieldTicks([...bounds, ...extremes], kind.fields[0]);
  const min = Math.min(...ticks);
  const max = Math.max(...ticks);
  const getY = (value: number): number =>
    round(bottomY - ((value - min) / (max - min)) * (bottomY - topY), 1);

  const labelValues: number[] = [];
  for (const value of [...bounds, ...ticks]) {
    const distances = labelValues.map(other => Math.abs(getY(other) - getY(value)));
    if (Math.min(...distances) >= MIN_LABEL_DISTANCE_EM * fontSize) {
      labelValues.push(value);
    }
  }
  return { min, max, getY, labelValues: sortBy(labelValues) };
}
