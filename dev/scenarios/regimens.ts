import type { LocalTime } from '../../src/shared/time/localTime';
import type { MedicineOverrides } from '../../test/builders/buildMedicineDraft';

export interface SampleMedicine extends MedicineOverrides {
  /** Defaults to the start of the scenario's history. */
  startDayOffset?: number;
  /** A later save. Each offset counts days from today. */
  edit?: { dayOffset: number; changes: MedicineOverrides };
  /** The doses of an as-needed medicine. */
  loggedDoses?: { dayOffset: number; localTime: LocalTime }[];
}

export const LISINOPRIL_CHANGE_DAY_OFFSET = -20;

export const DEMO_MEDICINES: SampleMedicine[] = [
  {
    name: 'Metformin',
    supply: { remainingUnits: 60, refillLeadDays: 7 },
  },
  {
    name: 'Lisinopril',
    shape: 'square',
    color: 'orange',
    doseAmount: 5,
    times: ['08:00'],
    edit: { dayOffset: LISINOPRIL_CHANGE_DAY_OFFSET, changes: { doseAmount: 10 } },
  },
  {
    name: 'Prednisone',
    shape: 'hexagon',
    color: 'magenta',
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
    timeAmounts: { '13:00': 8, '19:00': 12 },
  },
  {
    name: 'Paracetamol',
    form: 'capsule',
    shape: 'circle',
    color: 'yellow',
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
  { name: 'Metformin' },
  { name: 'Carvedilol', doseAmount: 12.5, shape: 'square', color: 'orange' },
  { name: 'Apixaban', doseAmount: 5, shape: 'hexagon', color: 'red' },
  { name: 'Gabapentin', doseAmount: 300, form: 'capsule', shape: 'circle', color: 'yellow' },
  { name: 'Hydralazine', doseAmount: 25, shape: 'triangle', color: 'green' },
  {
    name: 'Ipratropium',
    doseAmount: 2,
    doseUnit: 'puff',
    form: 'inhaler',
    shape: 'diamond',
    color: 'teal',
  },
  { name: 'Levodopa', doseAmount: 100, shape: 'square', color: 'indigo' },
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

export const TWELVE_DOSE_MEDICINES: SampleMedicine[] = COMMON_MEDICINES.slice(0, 6).map(
  (medicine, index) => ({
    ...medicine,
    supply: index < 2 ? { remainingUnits: 360, refillLeadDays: 7 } : null,
  }),
);
