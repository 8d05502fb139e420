import { screen } from '@testing-library/react-native';

import {
  deleteRow,
  pickValue,
  pressButton,
  pressControl,
  selectOption,
} from '../../../test/support/controls';
import {
  addMedicine,
  describeHistory,
  describeToday,
  failDoseWrites,
  getDose,
  listAllDoses,
  takeDose,
} from '../../../test/support/doses';
import { listDoseRowLabels, renderHistory } from '../../../test/support/doseScreens';
import { listPendingTimes } from '../../../test/support/notifications';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { logDose } from '../../commands/doses/recordDoses';
import { deleteMedicine } from '../../commands/medicines/deleteMedicine';
import { findSupply } from '../../features/medicines/supply/supplyRepository';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

it('explains an empty history', async () => {
  await renderHistory(app);

  expect(screen.getByText('Your doses will appear here once they are due')).toBeOnTheScreen();
});

it('leaves a logged dose out of a day’s summary', async () => {
  const medicineId = await addMedicine(app);
  app.setClock('02-01 12:00');
  await logDose(app.context, { medicineId, doseAmount: 500 });

  await renderHistory(app);

  expect(screen.getAllByText('February 1 · 0 of 1 taken')[0]).toBeOnTheScreen();
});

it('filters by a deleted medicine', async () => {
  await addMedicine(app);
  const medicineId = await addMedicine(app, { name: 'Lisinopril' });
  app.setClock('02-01 12:00');
  await deleteMedicine(app.context, medicineId, { keepsHistory: true });
  await renderHistory(app);

  await selectOption('Medicine, All medicines', 'Lisinopril (deleted)');

  expect(listDoseRowLabels()).toEqual(['Lisinopril, 500 mg, 8:00 AM, Missed']);
});

describe('with a dose taken yesterday after one missed the day before', () => {
  beforeEach(async () => {
    await addMedicine(app, { times: ['08:00'] });
    app.setClock('02-03 07:00');
    await takeDose(app, '02-02 08:00');
    await renderHistory(app);
  });

  it('says when no dose matches the status filter', async () => {
    await selectOption('Status, Any status', 'Skipped');

    expect(screen.getByText('No doses match these filters')).toBeOnTheScreen();
  });

  it('changes yesterday’s dose', async () => {
    await pressButton('Metformin, 500 mg, 8:00 AM, Taken, today, 7:00 AM');

    await pressControl('radio', 'Skipped');

    expect(describeHistory(app)).toEqual(['02-02 08:00 skipped', '02-01 08:00 missed']);
  });

  it('gives the reason why the older dose cannot be changed', async () => {
    await pressButton('Metformin, 500 mg, 8:00 AM, Missed');

    expect(
      await screen.findByText('A dose can be changed only until the end of the following day.'),
    ).toBeOnTheScreen();
  });

  it('deletes a dose from its sheet after a confirmation', async () => {
    await pressButton('Metformin, 500 mg, 8:00 AM, Missed');
    await pressButton('Delete this dose');

    await pressButton('Delete');

    expect(describeHistory(app)).toEqual(['02-02 08:00 taken']);
  });

  describe('after choosing to delete all before yesterday', () => {
    beforeEach(async () => {
      await pressButton('Delete all before date');
      await pickValue('Delete before', '2027-02-02');
    });

    it('deletes the counted doses once confirmed', async () => {
      await pressButton('Delete 1 dose');

      expect(listDoseRowLabels()).toEqual(['Metformin, 500 mg, 8:00 AM, Taken']);
    });

    it('shows an error when the write fails', async () => {
      failDoseWrites(app, 'DELETE');

      await pressButton('Delete 1 dose');

      expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    });
  });
});

it('shows when a dose was taken', async () => {
  await addMedicine(app);
  app.setClock('02-01 08:06');
  await takeDose(app, '02-01 08:00');

  await renderHistory(app);

  expect(screen.getByText(/Taken at 8:06 AM$/)).toBeOnTheScreen();
});

describe('after two days without any record', () => {
  beforeEach(async () => {
    await addMedicine(app);
    app.setClock('02-03 07:00');
    await renderHistory(app);
  });

  it('takes all of yesterday’s doses, each at its own time', async () => {
    await pressButton('Take all due yesterday');

    await pressButton('On time');

    const takenDoses = listAllDoses(app).filter(dose => dose.status === 'taken');
    expect(takenDoses.map(dose => app.formatTime(dose.actedAt))).toEqual([
      '02-02 08:00',
      '02-02 20:00',
    ]);
  });

  it('offers no "Take all" for doses that cannot be changed', () => {
    expect(screen.queryByRole('button', { name: 'Take all due Feb 1' })).toBeNull();
  });
});

describe.each([
  ['at 18:30 by mistake', '02-01 18:30', ['20:00 pending'], '02-01 20:00'],
  ['on time', '02-01 20:00', [], '02-02 20:00'],
])('after deleting the 20:00 dose, taken %s', (_, takenTime, expectedDoses, expectedTime) => {
  let medicineId;
  let takenDose;

  beforeEach(async () => {
    const supply = { remainingUnits: 30, refillLeadDays: 7 };
    medicineId = await addMedicine(app, { times: ['20:00'], supply });
    app.setClock(takenTime);
    await takeDose(app, '02-01 20:00');
    takenDose = getDose(app, '02-01 20:00');
    await renderHistory(app);
    await deleteRow(/^Metformin, 500 mg, 8:00 PM, Taken/);
  });

  it(`leaves ${expectedDoses.length} doses on Today`, () => {
    expect(describeToday(app)).toEqual(expectedDoses);
  });

  it(`has the next notification at ${expectedTime}`, async () => {
    expect((await listPendingTimes(app, 'dose'))[0]).toBe(expectedTime);
  });

  it('returns the dose to the supply', () => {
    expect(findSupply(app.database, medicineId).remainingUnits).toBe(30);
  });

  it('restores the record on Undo', async () => {
    await pressButton('Undo');

    expect(getDose(app, '02-01 20:00')).toEqual(takenDose);
  });

  it('restores the supply on Undo', async () => {
    await pressButton('Undo');

    expect(findSupply(app.database, medicineId).remainingUnits).toBe(29);
  });
});
