import round from 'lodash/round';

import { MINUTES_PER_HOUR } from '../../shared/time/durations';
import type { Settings } from '../settings/settings';

export type UnitSettings = Pick<Settings, 'glucoseUnit' | 'weightUnit'>;

interface DisplayUnit {
  /** The stored value that equals 1 of this unit. */
  storedValuePerUnit: number;
  fractionDigits: number;
  /** The narrowest value axis, in this unit. It keeps a small difference from filling a chart. */
  minChartSpan: number;
}

const MG_DL_PER_MMOL_L = 18.016;
const POUNDS_PER_KILOGRAM = 2.20462;

export const DISPLAY_UNITS = {
  mmHg: { storedValuePerUnit: 1, fractionDigits: 0, minChartSpan: 20 },
  bpm: { storedValuePerUnit: 1, fractionDigits: 0, minChartSpan: 20 },
  mg_dl: { storedValuePerUnit: 1, fractionDigits: 0, minChartSpan: 30 },
  mmol_l: { storedValuePerUnit: MG_DL_PER_MMOL_L, fractionDigits: 1, minChartSpan: 2 },
  percent: { storedValuePerUnit: 1, fractionDigits: 0, minChartSpan: 4 },
  kg: { storedValuePerUnit: 1, fractionDigits: 1, minChartSpan: 2 },
  lb: { storedValuePerUnit: 1 / POUNDS_PER_KILOGRAM, fractionDigits: 1, minChartSpan: 4 },
  hours: { storedValuePerUnit: MINUTES_PER_HOUR, fractionDigits: 1, minChartSpan: 2 },
} satisfies Record<string, DisplayUnit>;

export type DisplayUnitName = keyof typeof DISPLAY_UNITS;

export function convertToStoredValue(displayValue: number, unit: DisplayUnitName): number {
  return displayValue * DISPLAY_UNITS[unit].storedValuePerUnit;
}

export function convertToDisplayValue(storedValue: number, unit: DisplayUnitName): number {
  return storedValue / DISPLAY_UNITS[unit].storedValuePerUnit;
}

/** The number that the user sees for `storedValue`. */
export function roundToDisplayValue(storedValue: number, unit: DisplayUnitName): number {
  return round(convertToDisplayValue(storedValue, unit), DISPLAY_UNITS[unit].fractionDigits);
}
