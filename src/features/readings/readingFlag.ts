import type { ReadingField, ReadingKind, Thresholds } from './kinds/readingKind';
import {
  convertToStoredValue,
  EXACT_FRACTION_DIGITS,
  roundToDisplayValue,
} from './kinds/readingUnits';
import type { ListedReading, Reading, ReadingContext, ReadingValues } from './reading';

export type ReadingFlag = 'low' | 'normal' | 'high';

type FlaggedValues = ReadingValues & Pick<Reading, 'context'>;

/** In the stored unit, and infinite on an open side. */
interface FlagBounds {
  lowBelow: number;
  highFrom: number;
}

/** Matches the rounding of `convertToDisplayValue`, so that 6.95 is flagged as the 7.0 it shows as. */
const CONVERSION_TOLERANCE = 10 ** -EXACT_FRACTION_DIGITS / 2;

export function findThresholds(
  kind: Pick<ReadingKind, 'thresholds'>,
  field: ReadingField,
  context: ReadingContext | null,
): Thresholds | undefined {
  return kind.thresholds.find(
    thresholds => thresholds.column === field.column && thresholds.context === context,
  );
}

/** The stored values at which the number as shown crosses a threshold as shown. */
function getFlagBounds({ isInteger, unit }: ReadingField, thresholds: Thresholds): FlagBounds {
  const { lowBelow, highAbove, highFrom } = thresholds;

  /** The lower (-1) or upper (1) end of the stored values that are shown like `threshold`. */
  function getRoundingBoundary(threshold: number, direction: -1 | 1): number {
    const shownThreshold = roundToDisplayValue(threshold, unit);
    if (isInteger) {
      // Sleep is displayed to the minute, although `shownThreshold` is in hours.
      return convertToStoredValue(shownThreshold, unit) + direction / 2;
    }
    const offset = (direction * 10 ** -unit.fractionDigits) / 2 - CONVERSION_TOLERANCE;
    return convertToStoredValue(shownThreshold + offset, unit);
  }

  return {
    lowBelow: lowBelow === undefined ? -Infinity : getRoundingBoundary(lowBelow, -1),
    highFrom: Math.min(
      highAbove === undefined ? Infinity : getRoundingBoundary(highAbove, 1),
      highFrom === undefined ? Infinity : getRoundingBoundary(highFrom, -1),
    ),
  };
}

/** Returns `null` if the field has no value or no thresholds. */
export function getFieldFlag(
  kind: ReadingKind,
  field: ReadingField,
  values: FlaggedValues,
): ReadingFlag | null {
  const value = values[field.column];
  const thresholds = findThresholds(kind, field, values.context);
  if (value === null || thresholds === undefined) {
    return null;
  }
  const { lowBelow, highFrom } = getFlagBounds(field, thresholds);
  if (value >= highFrom) {
    return 'high';
  }
  return value < lowBelow ? 'low' : 'normal';
}

/**
 * Any one required field decides, and high takes precedence over low. Sleep is flagged by its
 * day's total. Returns `null` for a kind without thresholds.
 */
export function getReadingFlag(
  kind: ReadingKind,
  reading: FlaggedValues & Pick<ListedReading, 'dayTotal'>,
): ReadingFlag | null {
  const values = kind.isDailyTotal ? { ...reading, value1: reading.dayTotal } : reading;
  const flags = kind.fields.map(field => getFieldFlag(kind, field, values));
  return (['high', 'low', 'normal'] as const).find(flag => flags.includes(flag)) ?? null;
}

/**
 * `getReadingFlag` as an SQL expression over the value columns and, if the kind has contexts,
 * `context`. For a kind with `isDailyTotal`, `value1` must be the day's sum.
 */
export function createFlagSql(kind: ReadingKind): string {
  const rules = kind.fields.flatMap(field =>
    kind.thresholds
      .filter(({ column }) => column === field.column)
      .map(thresholds => ({ ...thresholds, ...getFlagBounds(field, thresholds) })),
  );

  function createCondition(boundName: keyof FlagBounds, operator: '<' | '>='): string {
    const comparisons = rules
      .filter(rule => Number.isFinite(rule[boundName]))
      .map(({ column, context, [boundName]: bound }) => {
        const comparison = `${column} ${operator} ${bound}`;
        return context === null ? comparison : `(context = '${context}' AND ${comparison})`;
      });
    return comparisons.join(' OR ') || 'FALSE';
  }

  return rules.length === 0
    ? 'NULL'
    : `CASE WHEN ${createCondition('highFrom', '>=')} THEN 'high'
         WHEN ${createCondition('lowBelow', '<')} THEN 'low' ELSE 'normal' END`;
}
