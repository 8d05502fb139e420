import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { getRegimenDoseRange } from '../../src/features/medicines/regimen/describeRegimenChange';
import { listMedicineChanges } from '../../src/features/medicines/regimen/medicineChanges';
import { addMedicine, editMedicine } from '../support/doses';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function describeChanges() {
  const changes = listMedicineChanges(app.database, {
    startDate: '2027-01-01',
    endDate: '2027-12-31',
  });
  return changes.map(
    change =>
      `${change.localDate.slice(5)} ${change.kind} ${getRegimenDoseRange(change.version).maxDoseAmount}`,
  );
}

describe('on the fifth day of a medicine', () => {
  let medicineId;

  beforeEach(async () => {
    medicineId = await addMedicine(app);
    app.setClock('02-05 12:00');
  });

  it.each([
    ['a new amount', { doseAmount: 1000 }, '02-05 changed 1000'],
    ['a new frequency', { times: ['20:00'] }, '02-05 changed 500'],
    ['a pause', { isActive: false }, '02-05 paused 500'],
    ['an end date', { endDate: '2027-02-20' }, '02-20 stopped 500'],
  ])('records %s', async (_, overrides, expectedChange) => {
    await editMedicine(app, medicineId, overrides);

    expect(describeChanges()).toEqual(['02-01 started 500', expectedChange]);
  });

  it.each([{ notes: 'With food' }, { times: ['09:00', '20:00'] }])(
    'records nothing for the edit %j',
    async overrides => {
      await editMedicine(app, medicineId, overrides);

      expect(describeChanges()).toEqual(['02-01 started 500']);
    },
  );

  it('records the end of a pause', async () => {
    await editMedicine(app, medicineId, { isActive: false });
    app.setClock('02-09 12:00');

    await editMedicine(app, medicineId);

    expect(describeChanges().at(-1)).toBe('02-09 resumed 500');
  });

  it('replaces the planned end by the date of a deletion', async () => {
    await editMedicine(app, medicineId, { endDate: '2027-02-20' });

    await deleteMedicine(app.context, medicineId, { keepsHistory: true });

    expect(describeChanges()).toEqual(['02-01 started 500', '02-05 stopped 500']);
  });
});

it('moves the start of a course that is edited before it begins', async () => {
  const medicineId = await addMedicine(app, { startDate: '2027-02-10' });

  await editMedicine(app, medicineId, { startDate: '2027-02-12', doseAmount: 850 });

  expect(describeChanges()).toEqual(['02-12 started 850']);
});
