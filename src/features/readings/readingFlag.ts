import { CATEGORY_DEFINITIONS, type Thresholds } from './categories';
import type { Reading } from './reading';

export type ReadingFlag = 'low' | 'normal' | 'high';

export function listThresholds({ category, sugarContext }: Reading): Thresholds[] {
  return CATEGORY_DEFINITIONS[category].thresholds.filter(
    thresholds => (thresholds.sugarContext ?? null) === sugarContext,
  );
}

function getValueFlag(value: number, thresholds: Thresholds): ReadingFlag {
  const { lowBelow, highAbove = Infinity, highFrom = Infinity } = thresholds;
  // 11.1 mmol/L is 199.98 mg/dL, and stands for the threshold of 200.
  const wholeValue = Math.round(value);
  if (wholeValue > highAbove || wholeValue >= highFrom) {
    return 'high';
  }
  return wholeValue < lowBelow ? 'low' : 'normal';
}

/** Any one field decides, and high takes precedence over low. */
export function getReadingFlag(reading: Reading): ReadingFlag {
  const flags = listThresholds(reading).map(thresholds => {
    const value = reading[thresholds.field];
    return value === null ? 'normal' : getValueFlag(value, thresholds);
  });
  if (flags.includes('high')) {
    return 'high';
  }
  return flags.includes('low') ? 'low' : 'normal';
}
