import fc from 'fast-check';
import xor from 'lodash/xor';

import { getDoseStatus } from '../../../src/features/doses/doseStatus';
import { assertNoViolations } from '../invariants/assertNoViolations';
import { DAY_MS, formatDateTime, MINUTE_MS } from '../model/calendar';
import { OPEN_STEP, runStep } from '../runStep';
import type { Simulation } from '../Simulation';
import { confirmClockIfAsked } from './confirmClockIfAsked';
import { DOSE_STEPS } from './doseSteps';
import { MEDICINE_STEPS } from './medicineSteps';
import { defineStep } from './step';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

// A snooze or a follow-up that fires under the wrong clock frees a slot for a distant dose.
const COMPARED_NOTIFICATION_COUNT = 30;

const errorMinutesArbitrary = fc.oneof(
  fc.integer({ min: -12 * 60, max: 12 * 60 }),
  fc.integer({ min: -3, max: 3 }).map(dayCount => dayCount * MINUTES_PER_DAY),
  fc.integer({ min: -60, max: 60 }).map(dayCount => dayCount * MINUTES_PER_DAY),
);

async function changeClock(simulation: Simulation, nowMs: number): Promise<void> {
  await simulation.setClock(nowMs);
  await simulation.scheduler.broadcastTimeChange();
}

/** One line for each event, as a list shows it, and for each of the nearest dose notifications. */
async function describeState(simulation: Simulation): Promise<string[]> {
  const { nowMs } = simulation.clock;
  const pending = simulation.areNotificationsAllowed
    ? await simulation.scheduler.listPending()
    : [];
  return [
    ...simulation
      .listEvents('0001-01-01')
      .map(
        event =>
          `${event.medicineName} ${formatDateTime(event)} ${event.doseAmount} ${getDoseStatus(event, nowMs)} ${event.id}`,
      ),
    ...pending
      .filter(({ kind }) => kind === 'dose')
      .slice(0, COMPARED_NOTIFICATION_COUNT)
      .map(({ triggerAt, title, body }) => `${triggerAt} ${title} ${body}`),
  ];
}

const clockRoundTripStep = defineStep(
  'clockRoundTrip',
  {
    errorMinutes: fc.oneof(
      { weight: 3, arbitrary: errorMinutesArbitrary },
      fc.constantFrom(-27, -1, 2, 72).map(yearCount => yearCount * 365 * MINUTES_PER_DAY),
    ),
  },
  async (simulation, { errorMinutes }) => {
    await runStep(simulation, OPEN_STEP);
    const { nowMs } = simulation.clock;
    const previousState = await describeState(simulation);

    for (const instantMs of [nowMs + errorMinutes * MINUTE_MS, nowMs]) {
      await changeClock(simulation, instantMs);
      await simulation.openApp();
    }

    assertNoViolations(
      'setting the clock anywhere and back changes nothing',
      xor(previousState, await describeState(simulation)).sort(),
    );
  },
);

/** The user acts under a wrong clock, corrects it, and says "Yes" whenever the app asks. */
const useWrongClockStep = defineStep(
  'useWrongClock',
  {
    errorMinutes: errorMinutesArbitrary,
    steps: fc.array(fc.oneof(...DOSE_STEPS, ...MEDICINE_STEPS), { minLength: 1, maxLength: 3 }),
  },
  async (simulation, { errorMinutes, steps }) => {
    await changeClock(simulation, simulation.clock.nowMs + errorMinutes * MINUTE_MS);
    for (const step of [OPEN_STEP, ...steps]) {
      await runStep(simulation, step);
    }
    await changeClock(simulation, simulation.clock.nowMs - errorMinutes * MINUTE_MS);
    await runStep(simulation, OPEN_STEP);
    await confirmClockIfAsked(simulation);
  },
);

export const CLOCK_STEPS = [
  { weight: 2, arbitrary: clockRoundTripStep },
  { weight: 2, arbitrary: useWrongClockStep },
];
