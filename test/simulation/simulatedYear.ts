import fc from 'fast-check';

import type { DeviceOptions, DevicePlatform } from '../fakes/DeviceState';
import { TestApp } from '../support/TestApp';
import { assertDoseInvariants } from './invariants/doseInvariants';
import { addDays, DAY_MS } from './model/calendar';
import { OPEN_STEP, runStep } from './runStep';
import { Simulation } from './Simulation';
import { CLOCK_STEPS } from './steps/clockSteps';
import { DEVICE_STEPS, timeZoneArbitrary } from './steps/deviceSteps';
import { DOSE_STEPS } from './steps/doseSteps';
import { addStep, MEDICINE_STEPS } from './steps/medicineSteps';
import type { Step } from './steps/step';

const REPORTED_LINE_COUNT = 25;

// Shortly before a DST change of the simulated zones, or before a leap day.
const startArbitrary = fc.constantFrom(
  '2027-03-13',
  '2027-03-27',
  '2027-04-02',
  '2027-09-04',
  '2027-11-06',
  '2028-02-27',
);

/** Checks recent and upcoming doses after each step, and the whole history at the end of the year. */
async function runSteps(simulation: Simulation, steps: Step[]): Promise<void> {
  const { nowMs, today } = simulation.clock;
  for (const step of steps) {
    await runStep(simulation, step);
  }
  await simulation.setClock(Math.max(simulation.clock.nowMs, nowMs + 365 * DAY_MS));
  await runStep(simulation, OPEN_STEP);
  const firstDate = addDays(today, -365);
  assertDoseInvariants(simulation, simulation.listEvents(firstDate), firstDate);
}

async function runYear(device: DeviceOptions, steps: Step[]): Promise<void> {
  const simulation = new Simulation(await TestApp.start(device));
  await runSteps(simulation, steps).catch(cause => {
    const lastLines = simulation.log.slice(-REPORTED_LINE_COUNT).join('\n');
    throw new Error(`${cause.message}\nLast steps:\n${lastLines}`, { cause });
  });
}

/** Each run of the property is at least one year on a new device. */
export function createYearProperty(platform: DevicePlatform, maxStepCount: number) {
  return fc.asyncProperty(
    fc.record({
      now: startArbitrary.map(date => `${date}T12:00:00Z`),
      timeZone: timeZoneArbitrary,
    }),
    addStep,
    fc.array(fc.oneof(...DEVICE_STEPS, ...CLOCK_STEPS, ...DOSE_STEPS, ...MEDICINE_STEPS), {
      maxLength: maxStepCount,
      size: 'max',
    }),
    (device, firstStep, steps) => runYear({ ...device, platform }, [firstStep, ...steps]),
  );
}
