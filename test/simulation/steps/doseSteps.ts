import assert from 'node:assert/strict';

import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import {
  deleteDoseEvent,
  deleteDoseEventsBefore,
} from '../../../src/commands/doses/deleteDoseHistory';
import { logDose } from '../../../src/commands/doses/logDose';
import { recordDoses } from '../../../src/commands/doses/recordDoses';
import { handleNotificationAction } from '../../../src/commands/reminders/handleNotificationAction';
import type { ReminderActionType } from '../../../src/shared/platform/ReminderScheduler';
import { addDays, getTime, MINUTE_MS } from '../model/calendar';
import { createDose, isChangeable, isComing, isSameDose, type ModelDose } from '../model/modelDose';
import type { MedicineDose, Simulation } from '../Simulation';
import { amountArbitrary } from './regimens';
import { defineStep, indexArbitrary, selectItem } from './step';

/** The step acts on one of the doses that pass `isEligible`, most often the nearest to now. */
function defineDoseStep(
  name: string,
  isEligible: (dose: ModelDose, clock: Simulation['clock']) => boolean,
  run: (simulation: Simulation, target: MedicineDose, doseEventId: string) => Promise<void>,
) {
  return defineStep(name, { index: indexArbitrary }, async (simulation, { index }) => {
    const { clock } = simulation;
    const candidates = sortBy(
      simulation
        .listVisibleDoses(addDays(clock.today, -2))
        .filter(({ dose }) => isEligible(dose, clock)),
      ({ dose }) => Math.abs(dose.scheduledAt - clock.nowMs),
    );
    const target = selectItem(candidates, index);
    if (target?.dose.eventId) {
      await run(simulation, target, target.dose.eventId);
    }
  });
}

function defineRecordStep(name: string, resolution: ModelDose['resolution']) {
  return defineDoseStep(
    name,
    dose => (resolution === null ? dose.resolution !== null : !dose.isLogged),
    async (simulation, { medicine, dose }, doseEventId) => {
      const result = recordDoses(simulation.app.context, [{ doseEventId, resolution }]);
      if (resolution === dose.resolution || isChangeable(dose, simulation.clock)) {
        await result;
        simulation.updateModel(() => medicine.setResolution(dose, resolution));
      } else {
        await assert.rejects(result, /doseNoLongerChangeable/);
      }
    },
  );
}

const deleteEventStep = defineDoseStep(
  'deleteEvent',
  (dose, clock) => !isComing(dose, clock),
  async (simulation, { medicine, dose }, doseEventId) => {
    await deleteDoseEvent(simulation.app.context, doseEventId);
    simulation.updateModel(() =>
      medicine.deleteDoses(other =>
        dose.resolution === 'taken' ? isSameDose(other, dose) : other === dose,
      ),
    );
  },
);

const deleteHistoryStep = defineStep(
  'deleteHistory',
  { keptDayCount: fc.constantFrom(0, 1, 30) },
  async (simulation, { keptDayCount }) => {
    const beforeDate = addDays(simulation.clock.today, -keptDayCount);
    await deleteDoseEventsBefore(simulation.app.context, beforeDate);
    simulation.updateModel(() => {
      for (const medicine of simulation.medicines) {
        medicine.deleteDoses(dose => dose.localDate < beforeDate);
      }
    });
  },
);

const logStep = defineStep(
  'logDose',
  { index: indexArbitrary, doseAmount: amountArbitrary },
  async (simulation, { index, doseAmount }) => {
    const { app, clock } = simulation;
    const medicine = selectItem(simulation.editableMedicines, index);
    if (medicine) {
      const [{ doseEventId }] = await logDose(app.context, {
        medicineId: medicine.draft.id,
        doseAmount,
      });
      const localTime = getTime(clock.nowMs, clock.timeZone);
      const dose = {
        ...createDose({ localDate: clock.today, localTime, doseAmount }, doseEventId, clock),
        eventId: doseEventId,
        isLogged: true,
        scheduledAt: clock.nowMs,
      };
      simulation.updateModel(() => {
        medicine.doses.push(dose);
        medicine.setResolution(dose, 'taken');
      });
    }
  },
);

function applyActionToModel(simulation: Simulation, type: ReminderActionType, eventIds: string[]) {
  const { nowMs, today } = simulation.clock;
  simulation.updateModel(() => {
    for (const eventId of eventIds) {
      const target = simulation
        .listVisibleDoses(addDays(today, -1))
        .find(({ dose }) => dose.eventId === eventId && !dose.resolution);
      if (target && type === 'taken') {
        target.medicine.setResolution(target.dose, 'taken');
      } else if (target && type === 'snooze') {
        target.dose.snoozedUntil = nowMs + 10 * MINUTE_MS;
      }
    }
  });
}

const actionArbitraries = {
  index: indexArbitrary,
  type: fc.constantFrom<ReminderActionType>('taken', 'snooze', 'open'),
};

const pressStep = defineStep('press', actionArbitraries, async (simulation, { index, type }) => {
  const delivered = await simulation.scheduler.listDelivered();
  const notification = selectItem(delivered.reverse(), index);
  if (notification) {
    const availableType = notification.doseEventIds.length > 0 ? type : 'open';
    await simulation.scheduler.pressAction(notification.id, availableType);
    applyActionToModel(simulation, availableType, notification.doseEventIds);
  }
});

/** An action that arrives again, or after its notification was replaced or cancelled. */
const staleActionStep = defineStep(
  'staleAction',
  actionArbitraries,
  async (simulation, { index, type }) => {
    const notification = selectItem(simulation.notificationHistory, index);
    if (notification) {
      const { id: notificationId, doseEventIds } = notification;
      await handleNotificationAction(simulation.app.context, {
        type,
        notificationId,
        doseEventIds,
      });
      applyActionToModel(simulation, type, doseEventIds);
    }
  },
);

export const DOSE_STEPS = [
  { weight: 7, arbitrary: defineRecordStep('take', 'taken') },
  { weight: 5, arbitrary: defineRecordStep('skip', 'skipped') },
  { weight: 4, arbitrary: defineRecordStep('undo', null) },
  { weight: 3, arbitrary: deleteEventStep },
  { weight: 1, arbitrary: deleteHistoryStep },
  { weight: 1, arbitrary: logStep },
  { weight: 9, arbitrary: pressStep },
  { weight: 4, arbitrary: staleActionStep },
];
