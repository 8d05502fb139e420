import type { MedicineDraft } from '../../src/features/medicines/medicine';
import type { LocalTime } from '../../src/shared/time/localTime';

export type MedicineOverrides = Partial<Omit<MedicineDraft, 'schedule'>> &
  Partial<MedicineDraft['schedule']> & {
    /** Shorthand for `doseTimes` without amounts of their own. */
    times?: LocalTime[];
  };

/** Defaults to Metformin 500 mg, daily at 08:00 and 20:00 from 2027-02-01. */
export function buildMedicineDraft({
  repeat = { kind: 'daily' },
  times = repeat.kind === 'asNeeded' ? [] : ['08:00', '20:00'],
  doseTimes = times.map(localTime => ({ localTime, doseAmount: null })),
  startDate = '2027-02-01',
  endDate = null,
  ...overrides
}: MedicineOverrides = {}): MedicineDraft {
  return {
    id: null,
    name: 'Metformin',
    form: 'tablet',
    shape: 'scallop',
    color: 'blue',
    doseAmount: 500,
    doseUnit: 'mg',
    notes: '',
    isActive: true,
    schedule: { repeat, doseTimes, startDate, endDate },
    supply: null,
    ...overrides,
  };
}
