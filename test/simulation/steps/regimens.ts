import fc from 'fast-check';
import uniqBy from 'lodash/uniqBy';

import type {
  DoseTimeDraft,
  RepeatRule,
  Schedule,
} from '../../../src/features/medicines/schedule/schedule';
import { addDays } from '../model/calendar';

// Ratios of these amounts are exact in binary, so supply counts can be compared without a tolerance.
export const amountArbitrary = fc.constantFrom(500, 250, 125);

// Few times, so that edits and medicines collide. DST skips or repeats the last four in some zone.
export const timeArbitrary = fc.constantFrom(
  '08:00',
  '09:00',
  '14:05',
  '20:00',
  '23:30',
  '00:00',
  '01:30',
  '02:30',
);

export const doseTimesArbitrary = fc.uniqueArray(
  fc.record({ localTime: timeArbitrary, doseAmount: fc.option(amountArbitrary, { freq: 2 }) }),
  { minLength: 1, maxLength: 4, selector: time => time.localTime },
);

const dayCountArbitrary = fc.integer({ min: 1, max: 28 });
const weekdayArbitrary = fc.constantFrom(1, 2, 3, 4, 5, 6, 7);

export const repeatArbitrary: fc.Arbitrary<RepeatRule> = fc.oneof(
  { weight: 7, arbitrary: fc.record({ kind: fc.constant('daily') }) },
  fc.record({
    kind: fc.constant('weekdays'),
    weekdays: fc.uniqueArray(weekdayArbitrary, { minLength: 1 }),
  }),
  fc.record({ kind: fc.constant('interval'), intervalDays: fc.integer({ min: 2, max: 30 }) }),
  fc.record({
    kind: fc.constant('weekdayAmounts'),
    amounts: fc.uniqueArray(fc.record({ weekday: weekdayArbitrary, doseAmount: amountArbitrary }), {
      minLength: 1,
      selector: amount => amount.weekday,
    }),
  }),
  fc.record({
    kind: fc.constant('cycle'),
    onDayCount: dayCountArbitrary,
    offDayCount: dayCountArbitrary,
  }),
  fc.record({
    kind: fc.constant('taper'),
    steps: fc.array(fc.record({ doseAmount: amountArbitrary, dayCount: dayCountArbitrary }), {
      minLength: 2,
      maxLength: 4,
    }),
  }),
  fc.record({ kind: fc.constant('monthly'), dayOfMonth: fc.constantFrom(1, 15, 29, 30, 31) }),
  fc.constant({ kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: null }),
);

interface Course {
  /** Relative to today. */
  startDayOffset: number;
  dayCount: number | null;
}

export const courseArbitrary: fc.Arbitrary<Course> = fc.record({
  startDayOffset: fc.oneof(fc.constant(0), fc.integer({ min: -60, max: 60 })),
  dayCount: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, dayCountArbitrary),
});

export function getCourseDates({ startDayOffset, dayCount }: Course, today: string) {
  const startDate = addDays(today, startDayOffset);
  return { startDate, endDate: dayCount === null ? null : addDays(startDate, dayCount - 1) };
}

/** Resolves the combinations of independently generated fields that the editor refuses. */
export function normalizeSchedule(schedule: Schedule<DoseTimeDraft>): Schedule<DoseTimeDraft> {
  const { kind } = schedule.repeat;
  const hasAmountByDate = kind === 'taper' || kind === 'weekdayAmounts';
  const doseTimes = uniqBy(schedule.doseTimes, 'localTime').map(time =>
    hasAmountByDate ? { ...time, doseAmount: null } : time,
  );
  if (doseTimes.length === 0) {
    doseTimes.push({ localTime: '08:00', doseAmount: null });
  }
  return {
    ...schedule,
    doseTimes: kind === 'asNeeded' ? [] : doseTimes,
    endDate: kind === 'taper' ? null : schedule.endDate,
  };
}
