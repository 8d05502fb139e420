import fc from 'fast-check';
import unionBy from 'lodash/unionBy';

import type { DeviceOptions, DevicePlatform } from '../fakes/DeviceState';
import { TestApp } from '../support/TestApp';
import { assertNoViolations } from './assertNoViolations';
import { assertDoseInvariants } from './doseInvariants';
import { addDays, DAY_MS, getTime } from './model/calendar';
import { assertNotificationInvariants } from './notificationInvariants';
import { Simulation } from './Simulation';
import { DEVICE_STEPS, openApp, timeZoneArbitrary } from './steps/deviceSteps';
import { DOSE_STEPS } from './steps/doseSteps';
import { addStep, MEDICINE_STEPS } from './steps/medicineSteps';
import type { Step } from './steps/step';

const REPORTED_STEP_COUNT = 15;

// Shortly before a DST change of the simulated zones, or before a leap day.
const startArbitrary = fc.constantFrom(
  '2027-03-13',
  '2027-03-27',
  '2027-04-02',
  '2027-09-04',
  '2027-11-06',
  '2028-02-27',
);

async function runStep(simulation: Simulation, run: Step['run']): Promise<void> {
  const { app, scheduler } = simulation;
  const previouslyPending = await scheduler.listPending();
  simulation.hasAppRun = false;

  await run(simulation);

  const delivered = await scheduler.listDelivered();
  simulation.notificationHistory = unionBy(
    [...delivered].reverse(),
    simulation.notificationHistory,
    'id',
  );
  assertNoViolations('no error is logged', app.services.logger.entries);
  if (simulation.hasAppRun) {
    const pending = await scheduler.listPending();
    assertDoseInvariants(simulation, addDays(simulation.clock.today, -3));
    assertNotificationInvariants(simulation, { pending, delivered, previouslyPending });
  }
}

/** Checks recent and coming events after each step, and the whole history at the end of the year. */
async function runYear(device: DeviceOptions, steps: Step[]): Promise<void> {
  const simulation = new Simulation(await TestApp.start(device));
  const yearEndMs = simulation.clock.nowMs + 365 * DAY_MS;
  const stepLog: string[] = [];
  for (const step of steps) {
    const { nowMs, timeZone, today } = simulation.clock;
    stepLog.push(`${today} ${getTime(nowMs, timeZone)} ${timeZone}: ${step.description}`);
    await runStep(simulation, step.run).catch(cause => {
      const lastSteps = stepLog.slice(-REPORTED_STEP_COUNT).join('\n');
      throw new Error(`${cause.message}\nLast steps:\n${lastSteps}`, { cause });
    });
  }
  await simulation.setClock(Math.max(simulation.clock.nowMs, yearEndMs));
  await runStep(simulation, openApp);
  assertDoseInvariants(simulation, '0001-01-01');
}

/** Each run of the property is at least one year on a new device. */
export function createYearProperty(platform: DevicePlatform, maxStepCount: number) {
  return fc.asyncProperty(
    fc.record({
      now: startArbitrary.map(date => `${date}T12:00:00Z`),
      timeZone: timeZoneArbitrary,
    }),
    addStep,
    fc.array(fc.oneof(...DEVICE_STEPS, ...DOSE_STEPS, ...MEDICINE_STEPS), {
      maxLength: maxStepCount,
      size: 'max',
    }),
    (device, firstStep, steps) => runYear({ ...device, platform }, [firstStep, ...steps]),
  );
}
