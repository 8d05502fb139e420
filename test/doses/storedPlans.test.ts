import sortBy from 'lodash/sortBy';

import {
  applyDosePlan,
  readStoredDoses,
} from '../../src/features/doses/scheduling/dosePlanRepository';
import { planDoseEvents } from '../../src/features/doses/scheduling/planDoseEvents';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import { addMedicine, editMedicine, startOn } from '../support/doses';
import { TestApp } from '../support/TestApp';

const TAPER_STEPS = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 3 }));

it.each([
  ['a dose that was never asked for', {}, null],
  ['the steps of a taper', { steps: TAPER_STEPS }, null],
  ['a planned strength', { strength: '5 mg' }, { strength: '10 mg' }],
  ['a planned time', {}, { times: ['09:00', '20:00'] }],
])('stores every field of the planned events, given %s', async (_, fields, plannedChange) => {
  const app = await TestApp.start({ now: '2027-03-08T12:00:00-05:00' });
  const { database, time } = app;
  const medicineId = await addMedicine(app, fields);
  if (plannedChange) {
    await editMedicine(app, medicineId, plannedChange, startOn('03-16'));
  }
  database.execute('DELETE FROM dose_events');
  const readStored = () => readStoredDoses(database, medicineId, time.today);
  const scope = { startDate: time.today, isNewMedicine: true };
  const plan = planDoseEvents(getMedicine(database, medicineId), readStored(), scope, time);

  applyDosePlan(database, plan);

  expect(plan.inserts).not.toEqual([]);
  expect(sortBy(readStored().events, 'id')).toMatchObject(sortBy(plan.inserts, 'id'));
});
