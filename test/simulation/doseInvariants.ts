import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import keyBy from 'lodash/keyBy';

import type { DoseEvent } from '../../src/features/doses/doseEvent';
import { listDoseEvents } from '../../src/features/doses/doseEventRepository';
import { getDoseStatus } from '../../src/features/doses/doseStatus';
import { findSupply } from '../../src/features/medicines/supply/supplyRepository';
import { assertNoViolations } from './assertNoViolations';
import { getStatus, type ModelDose } from './model/modelDose';
import type { MedicineDose, Simulation } from './Simulation';

function getModelKey({ medicine, dose }: MedicineDose): string {
  return dose.isLogged ? `${dose.eventId}` : formatKey(medicine.draft.id, dose);
}

function formatKey(medicineId: string, dose: Pick<ModelDose, 'localDate' | 'localTime'>): string {
  return `${dose.localDate} ${dose.localTime} ${medicineId}`;
}

/** Compares the events on or after `fromDate` with the model, which learns the ids of new ones. */
export function assertDoseInvariants(simulation: Simulation, fromDate: string): void {
  const { app, clock, medicines } = simulation;
  const events = listDoseEvents(app.database, { startDate: fromDate, endDate: '9999-12-31' });
  const keys = events.map(event =>
    event.kind === 'scheduled' ? formatKey(event.medicineId, event) : event.id,
  );
  const expectedByKey = keyBy(simulation.listVisibleDoses(fromDate), getModelKey);
  const deletedKeys = medicines.flatMap(medicine =>
    medicine.deletedDoses.map(dose => getModelKey({ medicine, dose })),
  );

  assertNoViolations('a deleted event stays deleted', intersection(keys, deletedKeys));
  assertNoViolations('no dose is lost', difference(Object.keys(expectedByKey), keys));
  assertNoViolations(
    'no dose is doubled',
    Object.entries(countBy(keys)).filter(([key, count]) => count > 1 || !expectedByKey[key]),
  );

  const pairs = events.map((event, index) => ({ event, dose: expectedByKey[keys[index]].dose }));
  for (const { event, dose } of pairs) {
    dose.eventId ??= event.id;
  }
  const listMismatches = (...fields: (keyof ModelDose & keyof DoseEvent)[]) =>
    pairs.filter(({ event, dose }) => fields.some(field => event[field] !== dose[field]));

  assertNoViolations(
    'no taken or skipped status changes by itself',
    listMismatches('resolution', 'actedAt'),
  );
  assertNoViolations('a dose has its prescribed amount', listMismatches('doseAmount'));
  assertNoViolations('a dose is due at its wall-clock time', listMismatches('scheduledAt'));
  assertNoViolations(
    'an event keeps its id',
    pairs.filter(({ event, dose }) => event.id !== dose.eventId),
  );
  assertNoViolations(
    'pending and missed follow the clock',
    pairs.filter(({ event, dose }) => getDoseStatus(event, clock.nowMs) !== getStatus(dose, clock)),
  );
  assertNoViolations(
    'the supply count matches',
    medicines
      .map(({ draft, remainingUnits }) => ({
        expected: remainingUnits,
        actual: findSupply(app.database, draft.id)?.remainingUnits ?? null,
      }))
      .filter(({ expected, actual }) => actual !== expected),
  );
}
