import type { DoseUnit } from '../medicine';
import type { Regimen } from './schedule';

/** The smallest and the largest single dose of a regimen. */
export interface DoseRange {
  minDoseAmount: number;
  maxDoseAmount: number;
  doseUnit: DoseUnit;
}

/** The amounts in effect, which include `doseAmount` only where the schedule has none of its own. */
export function listDoseAmounts({
  doseAmount,
  schedule: { repeat, doseTimes },
}: Regimen): number[] {
  if (repeat.kind === 'asNeeded') {
    return [doseAmount];
  }
  if (repeat.kind === 'taper') {
    return repeat.steps.map(step => step.doseAmount);
  }
  if (repeat.kind === 'weekdayAmounts') {
    return repeat.amounts.map(entry => entry.doseAmount);
  }
  return doseTimes.map(doseTime => doseTime.doseAmount ?? doseAmount);
}

export function getDoseRange(regimen: Regimen & { doseUnit: DoseUnit }): DoseRange {
  const amounts = listDoseAmounts(regimen);
  return {
    minDoseAmount: Math.min(...amounts),
    maxDoseAmount: Math.max(...amounts),
    doseUnit: regimen.doseUnit,
  };
}
