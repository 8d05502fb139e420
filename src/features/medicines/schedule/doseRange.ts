import type { Dose, DoseUnit } from '../dose';
import type { RegimenRules } from '../regimen/regimen';
import type { ScheduleRules } from './schedule';

/** The smallest and the largest single dose of a regimen. */
export interface DoseRange {
  minDoseAmount: number;
  maxDoseAmount: number;
  doseUnit: DoseUnit;
}

export function listDoseAmounts({ amounts, doseTimes }: ScheduleRules): number[] {
  switch (amounts.kind) {
    case 'fixed':
      return [amounts.doseAmount];
    case 'byTime':
      return doseTimes.flatMap(doseTime => doseTime.doseAmount ?? []);
    case 'byWeekday':
      return amounts.weekdayAmounts.map(entry => entry.doseAmount);
    case 'steps':
      return amounts.steps.map(step => step.doseAmount);
  }
}

export function getDoseRange({ schedule, doseUnit }: RegimenRules): DoseRange {
  const amounts = listDoseAmounts(schedule);
  return { minDoseAmount: Math.min(...amounts), maxDoseAmount: Math.max(...amounts), doseUnit };
}

export function getLargestDose({ schedule, doseUnit }: RegimenRules): Dose {
  return { doseAmount: Math.max(...listDoseAmounts(schedule)), doseUnit };
}
