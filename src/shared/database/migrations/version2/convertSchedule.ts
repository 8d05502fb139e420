type Repeat =
  | { kind: 'daily' | 'weekdays' | 'interval' | 'cycle' | 'monthly' | 'asNeeded' }
  | { kind: 'weekdayAmounts'; amounts: { weekday: number; doseAmount: number }[] }
  | { kind: 'taper'; steps: { doseAmount: number; dayCount: number }[] };

/** The JSON in `medicines.schedule` of schema 1. */
export interface Version1Schedule {
  repeat: Repeat;
  doseTimes: { id: string; localTime: string; doseAmount: number | null }[];
  startDate: string;
  endDate: string | null;
}

/** The amounts in effect. `doseAmount` applied wherever the schedule had none of its own. */
export function listVersion1Amounts(
  { repeat, doseTimes }: Version1Schedule,
  doseAmount: number,
): number[] {
  switch (repeat.kind) {
    case 'asNeeded':
      return [doseAmount];
    case 'weekdayAmounts':
      return repeat.amounts.map(entry => entry.doseAmount);
    case 'taper':
      return repeat.steps.map(step => step.doseAmount);
    default:
      return doseTimes.map(doseTime => doseTime.doseAmount ?? doseAmount);
  }
}

function convertDays(repeat: Repeat): object {
  if (repeat.kind === 'weekdayAmounts' || repeat.kind === 'taper') {
    return { kind: 'daily' };
  }
  return repeat.kind === 'monthly' ? { ...repeat, intervalMonths: 1 } : repeat;
}

function convertAmounts(repeat: Repeat, hasTimeAmounts: boolean, doseAmount: number): object {
  switch (repeat.kind) {
    case 'weekdayAmounts':
      return { kind: 'byWeekday', weekdayAmounts: repeat.amounts };
    case 'taper':
      return { kind: 'steps', steps: repeat.steps };
    default:
      return hasTimeAmounts ? { kind: 'byTime' } : { kind: 'fixed', doseAmount };
  }
}

/** Returns the JSON of `regimen_versions.schedule`, which gives the same doses. */
export function convertSchedule(schedule: Version1Schedule, doseAmount: number): string {
  const { repeat, doseTimes, startDate, endDate } = schedule;
  const hasTimeAmounts = doseTimes.some(doseTime => doseTime.doseAmount !== null);
  return JSON.stringify({
    days: convertDays(repeat),
    amounts: convertAmounts(repeat, hasTimeAmounts, doseAmount),
    doseTimes: doseTimes.map(doseTime => ({
      ...doseTime,
      doseAmount: hasTimeAmounts ? (doseTime.doseAmount ?? doseAmount) : null,
    })),
    startDate,
    endDate,
    courseLength: null,
    anchorDate: ['interval', 'cycle', 'monthly'].includes(repeat.kind) ? startDate : null,
    stepsStart: repeat.kind === 'taper' ? { localDate: startDate, localTime: '00:00' } : null,
    countStart: null,
  });
}
