import round from 'lodash/round';

import type readings from '../../../shared/i18n/locales/en/readings.json';
import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import type { Label } from './label';

export type UnitId = keyof typeof readings.unit | 'ratio';

/** A stored value is `storedValueAtZero + displayValue * storedValuePerUnit`. */
export interface ReadingUnit {
  id: UnitId | 'custom';
  label: Label;
  storedValuePerUnit: number;
  storedValueAtZero: number;
  /** A value is shown, and flagged, after rounding to this many decimals. */
  fractionDigits: number;
  /** True shows 6 as "6.0". */
  hasTrailingZeros: boolean;
  /** The narrowest value axis, in this unit. It keeps a small difference from filling a chart. */
  minChartSpan: number;
}

const MG_DL_PER_MMOL_L = 18.016;
const POUNDS_PER_KILOGRAM = 2.20462;
const FAHRENHEIT_PER_CELSIUS = 1.8;

/** Decimals beyond these hold only the floating-point error of a conversion. */
export const EXACT_FRACTION_DIGITS = 8;

const UNIT_DEFAULTS = {
  storedValuePerUnit: 1,
  storedValueAtZero: 0,
  fractionDigits: 0,
  hasTrailingZeros: true,
  minChartSpan: 2,
};

function createUnit(id: UnitId, overrides: Partial<typeof UNIT_DEFAULTS>): ReadingUnit {
  const label: Label = id === 'ratio' ? { text: '' } : { key: `unit.${id}` };
  return { id, label, ...UNIT_DEFAULTS, ...overrides };
}

export const READING_UNITS: Record<UnitId, ReadingUnit> = {
  mmHg: createUnit('mmHg', { minChartSpan: 20 }),
  bpm: createUnit('bpm', { minChartSpan: 20 }),
  mg_dl: createUnit('mg_dl', { minChartSpan: 30 }),
  mmol_l: createUnit('mmol_l', { storedValuePerUnit: MG_DL_PER_MMOL_L, fractionDigits: 1 }),
  percent: createUnit('percent', { minChartSpan: 4 }),
  kg: createUnit('kg', { fractionDigits: 1 }),
  lb: createUnit('lb', {
    storedValuePerUnit: 1 / POUNDS_PER_KILOGRAM,
    fractionDigits: 1,
    minChartSpan: 4,
  }),
  hours: createUnit('hours', { storedValuePerUnit: MINUTES_PER_HOUR, fractionDigits: 1 }),
  celsius: createUnit('celsius', { fractionDigits: 1 }),
  fahrenheit: createUnit('fahrenheit', {
    storedValuePerUnit: 1 / FAHRENHEIT_PER_CELSIUS,
    storedValueAtZero: -32 / FAHRENHEIT_PER_CELSIUS,
    fractionDigits: 1,
    minChartSpan: 4,
  }),
  ratio: createUnit('ratio', { fractionDigits: 1, minChartSpan: 1 }),
  hba1c_percent: createUnit('hba1c_percent', { fractionDigits: 1 }),
  // The master equation between the NGSP (%) and IFCC (mmol/mol) scales.
  mmol_mol: createUnit('mmol_mol', {
    storedValuePerUnit: 0.09148,
    storedValueAtZero: 2.152,
    minChartSpan: 20,
  }),
  l_min: createUnit('l_min', { minChartSpan: 100 }),
  score: createUnit('score', { fractionDigits: 1, hasTrailingZeros: false, minChartSpan: 4 }),
};

export function createCustomUnit(text: string): ReadingUnit {
  return {
    ...UNIT_DEFAULTS,
    id: 'custom',
    label: { text },
    fractionDigits: 3,
    hasTrailingZeros: false,
    minChartSpan: 0.1,
  };
}

export function convertToStoredValue(displayValue: number, unit: ReadingUnit): number {
  return unit.storedValueAtZero + displayValue * unit.storedValuePerUnit;
}

export function convertToDisplayValue(storedValue: number, unit: ReadingUnit): number {
  const displayValue = (storedValue - unit.storedValueAtZero) / unit.storedValuePerUnit;
  return Math.round(displayValue * 10 ** EXACT_FRACTION_DIGITS) / 10 ** EXACT_FRACTION_DIGITS;
}

/** The number that the user sees for `storedValue`. */
export function roundToDisplayValue(storedValue: number, unit: ReadingUnit): number {
  return round(convertToDisplayValue(storedValue, unit), unit.fractionDigits);
}
