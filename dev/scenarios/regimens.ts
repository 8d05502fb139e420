import range from 'lodash/range';

import type { LocalTime } from '../../src/shared/time/localTime';
import type { MedicineOverrides } from '../../test/builders/buildMedicineDraft';

/** A save `dayOffset` days from today. Its `changes` add to those of the earlier saves. */
interface SampleEdit {
  dayOffset: number;
  changes: MedicineOverrides;
}

export interface SampleMedicine extends MedicineOverrides {
  /** Defaults to the start of the scenario's history. */
  startDayOffset?: number;
  /** In chronological order. Those before the medicine's start are part of its first save. */
  edits?: SampleEdit[];
  /** The doses of an as-needed medicine. */
  loggedDoses?: { dayOffset: number; localTime: LocalTime }[];
}

export const LISINOPRIL_CHANGE_DAY_OFFSET = -20;

export const DEMO_MEDICINES: SampleMedicine[] = [
  {
    name: 'Metformin',
    strength: '500 mg',
    pillShape: 'oblong',
    doseAmount: 2,
    doseUnit: 'tablet',
    notes: 'With food',
    purpose: 'diabetes',
    supply: { remainingUnits: 120, refillLeadDays: 7 },
  },
  {
    name: 'Lisinopril',
    shape: 'square',
    color: 'orange',
    pillShape: 'round',
    primaryColor: 'pink',
    strength: '5 mg',
    doseAmount: 1,
    doseUnit: 'tablet',
    purpose: 'blood pressure',
    times: ['08:00'],
    edits: [{ dayOffset: LISINOPRIL_CHANGE_DAY_OFFSET, changes: { strength: '10 mg' } }],
  },
  {
    name: 'Prednisone',
    shape: 'hexagon',
    color: 'magenta',
    pillShape: 'oval',
    primaryColor: 'yellow',
    doseAmount: 40,
    notes: 'With food',
    times: ['13:00'],
    steps: [40, 30, 20, 10].map(doseAmount => ({ doseAmount, dayCount: 5 })),
    startDayOffset: -11,
  },
  {
    name: 'Insulin aspart',
    form: 'injection',
    shape: 'diamond',
    color: 'teal',
    doseAmount: 8,
    doseUnit: 'unit',
    purpose: 'diabetes',
    timeAmounts: { '13:00': 8, '19:00': 12 },
  },
  {
    name: 'Paracetamol',
    form: 'capsule',
    shape: 'circle',
    color: 'yellow',
    primaryColor: 'blue',
    strength: '500 mg',
    doseAmount: 1,
    doseUnit: 'capsule',
    purpose: 'pain',
    days: { kind: 'asNeeded', minGapMinutes: 240, maxDosesPer24Hours: 4 },
    loggedDoses: [
      { dayOffset: -26, localTime: '15:20' },
      { dayOffset: -13, localTime: '09:40' },
      { dayOffset: -13, localTime: '16:05' },
      { dayOffset: -12, localTime: '10:15' },
      { dayOffset: -2, localTime: '21:30' },
    ],
  },
];

const COMMON_MEDICINES: SampleMedicine[] = [
  { name: 'Metformin', pillShape: 'oblong', amountPerSupplyUnit: 500 },
  {
    name: 'Carvedilol',
    strength: '25 mg',
    doseAmount: 0.5,
    doseUnit: 'tablet',
    pillShape: 'oval',
    shape: 'square',
    color: 'orange',
  },
  { name: 'Apixaban', doseAmount: 5, primaryColor: 'pink', shape: 'hexagon', color: 'red' },
  { name: 'Gabapentin', doseAmount: 300, form: 'capsule', shape: 'circle', color: 'yellow' },
  { name: 'Hydralazine', doseAmount: 25, primaryColor: 'peach', shape: 'triangle', color: 'green' },
  {
    name: 'Ipratropium',
    doseAmount: 2,
    doseUnit: 'puff',
    form: 'inhaler',
    shape: 'diamond',
    color: 'teal',
  },
  {
    name: 'Levodopa',
    doseAmount: 100,
    pillShape: 'diamond',
    primaryColor: 'blue',
    shape: 'square',
    color: 'indigo',
  },
  {
    name: 'Pilocarpine',
    doseAmount: 1,
    doseUnit: 'drop',
    form: 'drops',
    shape: 'circle',
    color: 'magenta',
  },
  { name: 'Sucralfate', doseAmount: 10, doseUnit: 'ml', form: 'liquid', shape: 'hexagon' },
];

export const POLYPHARMACY_MEDICINES: SampleMedicine[] = COMMON_MEDICINES.map(medicine => ({
  ...medicine,
  times: ['08:00', '12:00', '16:00', '20:00'],
}));

export const FINISHED_MEDICINES: SampleMedicine[] = COMMON_MEDICINES.map((medicine, index) => ({
  ...medicine,
  courseLength: { unit: 'days', count: 7 },
  startDayOffset: -10 * (index + 1),
}));

/** Ten years with two changes of dose and a week's pause every 180 days, up to `lastDayOffset`. */
function listRecurringEdits(
  { doseAmount = 500 }: SampleMedicine,
  lastDayOffset: number,
): SampleEdit[] {
  return range(-19, 1).flatMap(cycleIndex => {
    const endDayOffset = lastDayOffset + 180 * cycleIndex;
    return [
      { dayOffset: endDayOffset - 90, changes: { doseAmount: 2 * doseAmount } },
      { dayOffset: endDayOffset - 45, changes: { isActive: false } },
      { dayOffset: endDayOffset - 38, changes: { isActive: true } },
      { dayOffset: endDayOffset, changes: { doseAmount } },
    ];
  });
}

export const TWELVE_DOSE_MEDICINES: SampleMedicine[] = COMMON_MEDICINES.slice(0, 6).map(
  (medicine, index) => ({
    ...medicine,
    supply: index < 2 ? { remainingUnits: 360, refillLeadDays: 7 } : null,
    edits: listRecurringEdits(medicine, -15 * (index + 1)),
  }),
);
