/** Amounts of the active ingredient, which say nothing about how much of the supply a dose uses. */
export const SUBSTANCE_UNITS = ['mg', 'mcg', 'g', 'iu'] as const;

/** Offered for every form. */
export const GENERAL_UNITS = [...SUBSTANCE_UNITS, 'ml', 'pill', 'drop', 'puff', 'unit'] as const;

export const DOSE_UNITS = [
  ...GENERAL_UNITS,
  'tablet',
  'capsule',
  'patch',
  'spray',
  'application',
] as const;

export const PILL_UNITS = ['tablet', 'capsule', 'pill'] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];

export interface Dose {
  doseAmount: number;
  doseUnit: DoseUnit;
}

/** Whether a supply is counted in `doseUnit` too, so that a dose uses its own amount of it. */
export function isCountedUnit(doseUnit: DoseUnit): boolean {
  return !SUBSTANCE_UNITS.some(substanceUnit => substanceUnit === doseUnit);
}

export function isPillUnit(doseUnit: DoseUnit): boolean {
  return PILL_UNITS.some(pillUnit => pillUnit === doseUnit);
}
