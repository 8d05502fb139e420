import unionBy from 'lodash/unionBy';

import { assertNoViolations } from './invariants/assertNoViolations';
import { assertDoseInvariants } from './invariants/doseInvariants';
import { assertNotificationInvariants } from './invariants/notificationInvariants';
import { addDays, formatNow } from './model/calendar';
import { trackTravel } from './model/trackSave';
import { RECENT_DAY_COUNT, type Simulation } from './Simulation';
import type { Step } from './steps/step';

export const OPEN_STEP: Step = { description: 'open', run: simulation => simulation.openApp() };

/** Runs `step` and then, if the app has run, checks the doses since the previous check. */
export async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const { app, scheduler, clock } = simulation;
  simulation.log.push(`${formatNow(clock)} ${clock.timeZone}: ${step.description}`);

  await step.run(simulation);

  const { previouslyPending } = simulation;
  const pending = await scheduler.listPending();
  const delivered = await scheduler.listDelivered();
  simulation.previouslyPending = pending;
  simulation.notificationHistory = unionBy(
    [...delivered].reverse(),
    simulation.notificationHistory,
    'id',
  );
  assertNoViolations('no error is logged', app.services.logger.entries);
  if (simulation.hasAppRun) {
    const { lastCheck } = simulation;
    const { today, timeZone } = simulation.clock;
    const fromDate = addDays(today < lastCheck.today ? today : lastCheck.today, -RECENT_DAY_COUNT);
    if (timeZone !== lastCheck.timeZone) {
      simulation.zoneChangeDate = today;
      trackTravel(simulation);
    }
    simulation.lastCheck = simulation.clock;
    const events = simulation.listEvents(fromDate);
    assertDoseInvariants(simulation, events, fromDate);
    assertNotificationInvariants(simulation, events, { pending, delivered, previouslyPending });
  }
}

/** A step in the app starts with this, since the user has to open the app first. */
export async function ensureAppHasRun(simulation: Simulation): Promise<void> {
  if (!simulation.hasAppRun) {
    await runStep(simulation, OPEN_STEP);
  }
}
