import clamp from 'lodash/clamp';
import round from 'lodash/round';

import type { LocalTime } from '../../src/shared/time/localTime';
import type { ReadingOverrides } from '../../test/builders/buildReading';
import { LISINOPRIL_CHANGE_DAY_OFFSET } from './regimens';

interface SampleDay {
  /** Days from today: 0 or negative. */
  dayOffset: number;
  /** Returns `mean` plus bell-shaped noise of at most `spread`. */
  addNoise: (mean: number, spread: number) => number;
}

/** A reading that the sample user takes regularly. */
export interface SampleReading {
  localTime: LocalTime;
  intervalDays: number;
  createValues: (day: SampleDay) => ReadingOverrides;
}

const PRESSURE_RESPONSE_DAY_COUNT = 10;

/** Falls over the days after Lisinopril's dose is raised. */
function createPressure({ dayOffset, addNoise }: SampleDay): ReadingOverrides {
  const response = clamp(
    (dayOffset - LISINOPRIL_CHANGE_DAY_OFFSET) / PRESSURE_RESPONSE_DAY_COUNT,
    0,
    1,
  );
  const systolic = addNoise(146 - 18 * response, 9);
  return {
    kindId: 'bp',
    value1: Math.round(systolic),
    value2: Math.round(addNoise(0.55 * systolic + 11, 4)),
    value3: Math.round(addNoise(70, 9)),
  };
}

function createFastingSugar({ addNoise }: SampleDay): ReadingOverrides {
  return { kindId: 'sugar', context: 'fasting', value1: Math.round(addNoise(116, 22)) };
}

function createSugarAfterMeal({ addNoise }: SampleDay): ReadingOverrides {
  const sugarMgDl = Math.round(addNoise(160, 40));
  return {
    kindId: 'sugar',
    context: 'after_meal',
    value1: sugarMgDl,
    note: sugarMgDl >= 175 ? 'Lunch at a restaurant' : '',
  };
}

function createOxygen({ addNoise }: SampleDay): ReadingOverrides {
  return { kindId: 'oxygen', value1: Math.round(addNoise(97, 2.4)) };
}

function createWeight({ dayOffset, addNoise }: SampleDay): ReadingOverrides {
  const seasonalWeightKg = 78.4 - 2 * Math.sin((2 * Math.PI * dayOffset) / 365);
  return { kindId: 'weight', value1: round(addNoise(seasonalWeightKg, 0.4), 1) };
}

function createSleep({ addNoise }: SampleDay): ReadingOverrides {
  return { kindId: 'sleep', value1: 5 * Math.round(addNoise(425, 110) / 5) };
}

export const DEMO_READINGS: SampleReading[] = [
  { localTime: '06:15', intervalDays: 1, createValues: createSleep },
  { localTime: '06:45', intervalDays: 3, createValues: createWeight },
  { localTime: '07:00', intervalDays: 1, createValues: createFastingSugar },
  { localTime: '07:15', intervalDays: 1, createValues: createPressure },
  { localTime: '14:45', intervalDays: 4, createValues: createSugarAfterMeal },
  { localTime: '20:30', intervalDays: 3, createValues: createPressure },
  { localTime: '21:00', intervalDays: 2, createValues: createOxygen },
];

export const FIVE_DAILY_READINGS: SampleReading[] = [
  { localTime: '06:15', createValues: createSleep },
  { localTime: '06:45', createValues: createWeight },
  { localTime: '07:00', createValues: createFastingSugar },
  { localTime: '07:15', createValues: createPressure },
  { localTime: '21:00', createValues: createOxygen },
].map(sample => ({ ...sample, intervalDays: 1 }));

export const SAMPLE_SYMPTOM_ID = 'sample-symptom';

export const ADDED_KIND_READINGS: SampleReading[] = [
  {
    localTime: '09:00',
    intervalDays: 2,
    createValues: ({ addNoise }) => ({ kindId: 'peakFlow', value1: round(addNoise(410, 70), -1) }),
  },
  {
    localTime: '19:00',
    intervalDays: 3,
    createValues: ({ addNoise }) => ({ kindId: SAMPLE_SYMPTOM_ID, value1: round(addNoise(3, 3)) }),
  },
];
