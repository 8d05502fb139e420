import assert from 'node:assert/strict';

import fc from 'fast-check';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import {
  deleteDoseEvent,
  deleteDoseEventsBefore,
} from '../../../src/commands/doses/deleteDoseHistory';
import { logDose, recordDoses } from '../../../src/commands/doses/recordDoses';
import { handleNotificationAction } from '../../../src/commands/reminders/handleNotificationAction';
import type { DoseEvent, DoseResolution } from '../../../src/features/doses/doseEvent';
import { findDoseEvent } from '../../../src/features/doses/doseEventRepository';
import type {
  ReminderActionType,
  ReminderEvent,
} from '../../../src/shared/platform/ReminderScheduler';
import { addDays, MINUTE_MS, type ModelClock } from '../model/calendar';
import { ensureAppHasRun, runStep } from '../runStep';
import { getDoseKey, type Simulation } from '../Simulation';
import { confirmClockIfAsked } from './confirmClockIfAsked';
import { waitForNotificationStep } from './deviceSteps';
import { defineStep, indexArbitrary, selectItem } from './step';

function isChangeable(dose: DoseEvent, { today }: ModelClock): boolean {
  return dose.kind !== 'scheduled' || dose.localDate >= addDays(today, -1);
}

function trackResolution(
  simulation: Simulation,
  dose: DoseEvent,
  resolution: DoseResolution | null,
): void {
  if (resolution === null) {
    // The changes since the record now apply to the dose, and may remove it.
    simulation.allowRemoval(({ id }) => id === dose.id);
    simulation.trackMissedDoses(dose.medicineId);
  } else {
    simulation.trackRecord({ ...dose, resolution, actedAt: simulation.clock.nowMs });
  }
}

/** One of the doses through tomorrow that pass `isEligible`, most often the nearest to now. */
function selectDose(
  simulation: Simulation,
  index: number,
  isEligible: (dose: DoseEvent) => boolean,
): DoseEvent | undefined {
  const { nowMs, today } = simulation.clock;
  const doses = simulation
    .listEvents(addDays(today, -2))
    .filter(dose => dose.localDate <= addDays(today, 1) && isEligible(dose));
  const dose = selectItem(
    sortBy(doses, ({ scheduledAt }) => Math.abs(scheduledAt - nowMs), 'medicineName', 'kind'),
    index,
  );
  simulation.log.push(`  ${dose?.medicineName} ${dose?.localDate} ${dose?.localTime}`);
  return dose;
}

function defineRecordStep(name: string, resolution: DoseResolution | null) {
  return defineStep(name, { index: indexArbitrary }, async (simulation, { index }) => {
    await ensureAppHasRun(simulation);
    const dose = selectDose(
      simulation,
      index,
      other => other.resolution !== resolution && (other.kind === 'scheduled' || !resolution),
    );
    if (!dose) {
      return;
    }
    const result = recordDoses(simulation.app.context, [{ doseEventId: dose.id, resolution }]);
    if (isChangeable(dose, simulation.clock)) {
      await result;
      trackResolution(simulation, dose, resolution);
    } else {
      await assert.rejects(result, /doseNoLongerChangeable/);
    }
  });
}

const deleteDoseStep = defineStep(
  'deleteDose',
  { index: indexArbitrary },
  async (simulation, { index }) => {
    await confirmClockIfAsked(simulation);
    const { nowMs } = simulation.clock;
    const isDue = (dose: DoseEvent) => dose.scheduledAt <= nowMs || dose.kind !== 'scheduled';
    const dose = selectDose(simulation, index, other => other.resolution !== null || isDue(other));
    if (!dose) {
      return;
    }
    await deleteDoseEvent(simulation.app.context, dose.id);
    trackResolution(simulation, dose, null);
    if (isDue(dose)) {
      simulation.deletedDoses.set(getDoseKey(dose), dose);
    }
  },
);

const deleteHistoryStep = defineStep(
  'deleteHistory',
  { keptDayCount: fc.constantFrom(0, 1, 30) },
  async (simulation, { keptDayCount }) => {
    await confirmClockIfAsked(simulation);
    const beforeDate = addDays(simulation.clock.today, -keptDayCount);
    await deleteDoseEventsBefore(simulation.app.context, beforeDate);
    simulation.allowRemoval(dose => dose.localDate < beforeDate);
    if (beforeDate > simulation.deletedBeforeDate) {
      simulation.deletedBeforeDate = beforeDate;
    }
  },
);

const logStep = defineStep('logDose', { index: indexArbitrary }, async (simulation, { index }) => {
  await ensureAppHasRun(simulation);
  const { context, database } = simulation.app;
  const medicine = selectItem(simulation.editableMedicines, index);
  if (medicine) {
    const [{ doseEventId }] = await logDose(context, { medicineId: medicine.id, doseAmount: 7 });
    const dose = findDoseEvent(database, doseEventId);
    assert.ok(dose);
    trackResolution(simulation, { ...dose, doseAmount: 7 }, 'taken');
  }
});

function listChangeableDoses(simulation: Simulation, { doseEventIds }: ReminderEvent): DoseEvent[] {
  return compact(doseEventIds.map(id => findDoseEvent(simulation.app.database, id))).filter(
    dose => dose.resolution === null && isChangeable(dose, simulation.clock),
  );
}

function trackAction(simulation: Simulation, type: ReminderActionType, doses: DoseEvent[]) {
  const { clock, snoozes } = simulation;
  for (const dose of doses) {
    if (type === 'taken') {
      trackResolution(simulation, dose, 'taken');
    } else if (type === 'snooze') {
      const snoozedUntil = clock.nowMs + 10 * MINUTE_MS;
      snoozes.set(dose.id, { scheduledAt: dose.scheduledAt, snoozedUntil });
    }
  }
}

export async function pressNotification(
  simulation: Simulation,
  notification: ReminderEvent,
  type: ReminderActionType,
): Promise<void> {
  const doses = listChangeableDoses(simulation, notification);
  await simulation.scheduler.pressAction(notification.id, type);
  trackAction(simulation, type, doses);
}

const actionArbitraries = {
  index: indexArbitrary,
  type: fc.constantFrom<ReminderActionType>('taken', 'taken', 'snooze', 'snooze', 'open'),
};

const pressStep = defineStep('press', actionArbitraries, async (simulation, { index, type }) => {
  const delivered = await simulation.scheduler.listDelivered();
  const notification = selectItem(delivered.reverse(), index);
  if (notification) {
    const availableType = notification.doseEventIds.length > 0 ? type : 'open';
    await pressNotification(simulation, notification, availableType);
  }
});

const answerNextNotificationStep = defineStep(
  'answerNextNotification',
  { steps: fc.tuple(waitForNotificationStep, pressStep) },
  async (simulation, { steps }) => {
    for (const step of steps) {
      await runStep(simulation, step);
    }
  },
);

/** An action that arrives again, or after its notification was replaced or cancelled. */
const staleActionStep = defineStep(
  'staleAction',
  actionArbitraries,
  async (simulation, { index, type }) => {
    const notification = selectItem(simulation.notificationHistory, index);
    if (notification) {
      const action = { ...notification, type };
      const doses = listChangeableDoses(simulation, notification);
      await handleNotificationAction(simulation.app.context, action);
      simulation.hasAppRun = true;
      trackAction(simulation, type, doses);
    }
  },
);

export const DOSE_STEPS = [
  { weight: 8, arbitrary: defineRecordStep('take', 'taken') },
  { weight: 3, arbitrary: defineRecordStep('skip', 'skipped') },
  { weight: 5, arbitrary: defineRecordStep('undo', null) },
  { weight: 2, arbitrary: deleteDoseStep },
  { weight: 1, arbitrary: deleteHistoryStep },
  { weight: 1, arbitrary: logStep },
  { weight: 3, arbitrary: pressStep },
  { weight: 8, arbitrary: answerNextNotificationStep },
  { weight: 2, arbitrary: staleActionStep },
];
