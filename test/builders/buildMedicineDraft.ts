import { isCountedUnit } from '../../src/features/medicines/dose';
import type { MedicineDraft } from '../../src/features/medicines/medicine';
import type {
  AmountRule,
  ScheduleDraft,
  TaperStep,
  WeekdayAmount,
} from '../../src/features/medicines/schedule/schedule';
import type { LocalTime } from '../../src/shared/time/localTime';

/** Shorthands for a schedule's `amounts` and `doseTimes`. */
interface ScheduleShorthands {
  doseAmount: number;
  steps: TaperStep[];
  weekdayAmounts: WeekdayAmount[];
  /** Times without ids, as if the user had removed all times and added these. */
  times: LocalTime[];
  /** Like `times`, each with its own amount. */
  timeAmounts: Record<LocalTime, number>;
}

export type MedicineOverrides = Partial<
  Omit<MedicineDraft, 'schedule'> & Omit<ScheduleDraft, 'amounts'> & ScheduleShorthands
>;

/** Defaults to Metformin 500 mg, daily at 08:00 and 20:00 from today. */
export function buildMedicineDraft({
  days = { kind: 'daily' },
  doseAmount = 500,
  steps,
  weekdayAmounts,
  timeAmounts,
  times = days.kind === 'asNeeded' ? [] : Object.keys(timeAmounts ?? { '08:00': 0, '20:00': 0 }),
  doseTimes = times.map(localTime => ({
    id: null,
    localTime,
    doseAmount: timeAmounts?.[localTime] ?? null,
  })),
  startDate = null,
  firstDoseTime = null,
  endDate = null,
  courseLength = null,
  ...overrides
}: MedicineOverrides = {}): MedicineDraft {
  const hasTimeAmounts = doseTimes.some(doseTime => doseTime.doseAmount !== null);
  const amounts: AmountRule =
    (steps && { kind: 'steps', steps }) ??
    (weekdayAmounts && { kind: 'byWeekday', weekdayAmounts }) ??
    (hasTimeAmounts ? { kind: 'byTime' } : { kind: 'fixed', doseAmount });
  return {
    id: null,
    baseVersionId: null,
    replacesBaseVersion: false,
    name: 'Metformin',
    form: 'tablet',
    shape: 'scallop',
    color: 'blue',
    pillShape: null,
    primaryColor: null,
    secondaryColor: null,
    notes: '',
    purpose: '',
    reminderStyle: 'standard',
    strength: '',
    doseUnit: 'mg',
    amountPerSupplyUnit:
      overrides.supply && !isCountedUnit(overrides.doseUnit ?? 'mg') ? doseAmount : null,
    isActive: true,
    schedule: { days, amounts, doseTimes, startDate, firstDoseTime, endDate, courseLength },
    supply: null,
    replacesSupplyCount: false,
    ...overrides,
  };
}
