import { DEMO_MEDICINES, type SampleMedicine } from './regimens';

const LONG_NAME_LENGTH = 60;
const LONG_NAME_SUFFIX = ' hydrochloride Aurobindo prolonged-release 20270108';

/** The demo plus a cyclic, a paused and a finished medicine. */
export const EVERY_STATUS_MEDICINES: SampleMedicine[] = [
  ...DEMO_MEDICINES,
  {
    name: 'Estradiol',
    shape: 'triangle',
    color: 'red',
    pillShape: 'diamond',
    primaryColor: 'lilac',
    doseAmount: 2,
    times: ['22:00'],
    days: { kind: 'cycle', onDayCount: 21, offDayCount: 7 },
    startDayOffset: -4,
  },
  {
    name: 'Omeprazole',
    form: 'capsule',
    shape: 'square',
    color: 'indigo',
    strength: '20 mg',
    doseAmount: 1,
    doseUnit: 'capsule',
    times: ['08:00'],
    edits: [{ dayOffset: -40, changes: { isActive: false } }],
  },
  {
    name: 'Amoxicillin',
    form: 'liquid',
    shape: 'hexagon',
    color: 'green',
    strength: '250 mg/5 ml',
    doseAmount: 5,
    doseUnit: 'ml',
    steps: [10, 5].map(doseAmount => ({ doseAmount, dayCount: 3 })),
    startDayOffset: -60,
  },
];

/** Each name has the maximum length, and starts with the name that it replaces. */
export const LONG_NAME_MEDICINES: SampleMedicine[] = EVERY_STATUS_MEDICINES.map(medicine => ({
  ...medicine,
  name: medicine.name?.padEnd(LONG_NAME_LENGTH, LONG_NAME_SUFFIX),
}));

export const LONG_PROFILE_NAME = 'Alexandra-Katharina Wolfeschlegelstein-Bergerdorff von Hohen';
