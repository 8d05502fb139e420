import map from 'lodash/map';

import { addMedicine, editMedicine, takeDoseOnTime } from '../../../test/support/doses';
import { TestApp } from '../../../test/support/TestApp';
import { logDose } from '../../commands/doses/recordDoses';
import { listMedicines, listMedicinesIncludingEnded } from './medicineRepository';

const TAPER = { steps: [20, 10].map(doseAmount => ({ doseAmount, dayCount: 2 })) };

/** The last date of each is 2027-02-04. */
const COURSES = [
  ['an end date', { endDate: '2027-02-04' }],
  ['a number of days', { courseLength: { unit: 'days', count: 4 } }],
  ['a number of doses', { courseLength: { unit: 'doses', count: 8 } }],
  ['steps', TAPER],
];

let app;

function listNames(fromDate) {
  return map(listMedicines(app.database, fromDate), 'name');
}

beforeEach(async () => {
  app = await TestApp.start();
});

describe('listMedicines', () => {
  it.each(COURSES)('includes a course with %s on the day after its end', async (_, course) => {
    await addMedicine(app, course);

    expect(listNames('2027-02-05')).toEqual(['Metformin']);
  });

  it.each(COURSES)('omits a course with %s two days after its end', async (_, course) => {
    await addMedicine(app, course);

    expect(listNames('2027-02-06')).toEqual([]);
  });

  it('includes an ended course that has a later dose event', async () => {
    const medicineId = await addMedicine(app, { endDate: '2027-02-04' });
    await app.openAt('03-01 09:00');

    await logDose(app.context, { medicineId, doseAmount: 500 });

    expect(listNames('2027-03-01')).toEqual(['Metformin']);
  });

  it('includes a course whose end was removed', async () => {
    const medicineId = await addMedicine(app, { endDate: '2027-02-04' });
    await app.openAt('03-01 09:00');

    await editMedicine(app, medicineId, { endDate: null });

    expect(listNames('2027-06-01')).toEqual(['Metformin']);
  });

  it('includes a taper whose steps ran out during a pause', async () => {
    const medicineId = await addMedicine(app, TAPER);
    await takeDoseOnTime(app, '02-01 08:00');

    await editMedicine(app, medicineId, { ...TAPER, isActive: false });

    expect(listNames('2027-06-01')).toEqual(['Metformin']);
  });
});

describe('listMedicinesIncludingEnded', () => {
  it('includes a course that ended months ago', async () => {
    await addMedicine(app, { endDate: '2027-02-04' });

    expect(listMedicinesIncludingEnded(app.database, '2027-06-01')).toHaveLength(1);
  });
});
