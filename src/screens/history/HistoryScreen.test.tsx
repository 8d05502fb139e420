import { screen } from '@testing-library/react-native';

import { pickValue, pressButton, pressControl, selectOption } from '../../../test/support/controls';
import {
  addMedicine,
  describeHistory,
  failDoseWrites,
  takeDose,
} from '../../../test/support/doses';
import { listDoseRowLabels, renderHistory } from '../../../test/support/doseScreens';
import { startAppWithProfile } from '../../../test/support/renderApp';
import { logDose } from '../../commands/doses/logDose';
import { deleteMedicine } from '../../commands/medicines/deleteMedicine';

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

  expect(screen.getByText('February 1 · 0 of 1 taken')).toBeOnTheScreen();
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

describe('with a dose missed two days ago, then one taken yesterday', () => {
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
    await pressButton('Metformin, 500 mg, 8:00 AM, Taken');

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
