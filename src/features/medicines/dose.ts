/** The units in which a supply is counted too, so that a dose uses its own amount of the supply. */
const COUNTED_UNITS = ['ml', 'pill', 'drop', 'puff', 'unit'] as const;

export const DOSE_UNITS = ['mg', 'mcg', 'g', 'ml', 'iu', 'pill', 'drop', 'puff', 'unit'] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];

export interface Dose {
  doseAmount: number;
  doseUnit: DoseUnit;
}

export function isCountedUnit(doseUnit: DoseUnit): boolean {
  return COUNTED_UNITS.some(countedUnit => countedUnit === doseUnit);
}
