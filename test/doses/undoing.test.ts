import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { addMedicine, describeToday, editMedicine, getDose, resolveDose } from '../support/doses';
import { listPending, listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

describe('undoing the skip of an upcoming 20:00 dose', () => {
  let app;
  let medicineId;

  beforeEach(async () => {
    app = await TestApp.start();
    medicineId = await addMedicine(app, { times: ['20:00'] });
    await resolveDose(app, '02-01 20:00', 'skipped');
  });

  it('announces the amount that was saved meanwhile', async () => {
    await editMedicine(app, medicineId, { times: ['20:00'], doseAmount: 250 });

    await resolveDose(app, '02-01 20:00', null);

    expect((await listPending(app, 'dose'))[0].title).toBe('Metformin 250 mg');
  });

  it('moves the dose to the time that was saved meanwhile', async () => {
    await editMedicine(app, medicineId, { times: ['21:00'] });

    await resolveDose(app, '02-01 20:00', null);

    expect(describeToday(app)).toEqual(['21:00 pending']);
  });

  it('schedules the dose in the zone that the device has moved to', async () => {
    app.services.clock.setTimeZone('America/Los_Angeles');
    await app.open();

    await resolveDose(app, '02-01 20:00', null);

    expect((await listPendingTimes(app, 'dose'))[0]).toBe('02-01 20:00');
  });

  it('makes the dose earlier if a zone change has put it too close to the next', async () => {
    app.services.clock.setTimeZone('Asia/Tokyo');
    await app.openAt('02-02 08:00');

    await resolveDose(app, '02-01 20:00', null);

    expect(getDose(app, '02-01 20:00').status).toBe('earlier');
  });

  it('does not ask for a medicine that was deleted meanwhile', async () => {
    await deleteMedicine(app.context, medicineId, { keepsHistory: true });

    await resolveDose(app, '02-01 20:00', null);

    expect(describeToday(app)).toEqual([]);
  });

  it('keeps the previous amount once the dose is missed', async () => {
    await app.openAt('02-01 22:30');
    await editMedicine(app, medicineId, { times: ['20:00'], doseAmount: 250 });

    await resolveDose(app, '02-01 20:00', null);

    expect(getDose(app, '02-01 20:00').doseAmount).toBe(500);
  });

  it('applies each change as if the dose had been unresolved then', async () => {
    await editMedicine(app, medicineId, { times: ['09:00'], doseAmount: 250 });
    await app.openAt('02-01 12:00');
    await editMedicine(app, medicineId, { times: ['09:00'], doseAmount: 125 });

    await resolveDose(app, '02-01 20:00', null);

    expect(getDose(app, '02-01 09:00')).toMatchObject({ status: 'missed', doseAmount: 250 });
  });
});
