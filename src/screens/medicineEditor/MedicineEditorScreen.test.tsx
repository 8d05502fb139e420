import { act, fireEvent, screen } from '@testing-library/react-native';

import { addMedicine, takeDose } from '../../../test/support/doses';
import {
  enterNewMedicine,
  fillField,
  openMedicines,
  pickValue,
  pressControl,
} from '../../../test/support/medicineScreens';
import { listPendingTimes } from '../../../test/support/notifications';
import { startAppWithProfile } from '../../../test/support/renderApp';
import { listMedicines } from '../../features/medicines/medicineRepository';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

describe('a new medicine', () => {
  beforeEach(() => enterNewMedicine(app));

  it('is summarized with its first reminder', async () => {
    expect(
      await screen.findByText('First reminder today, 8:00 AM. Every day: 500 mg at 8:00 AM.'),
    ).toBeVisible();
  });

  it('is saved once after a double tap', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save medicine' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listMedicines(app.database)).toHaveLength(1);
  });

  it('is refused with an ambiguous dose', async () => {
    await fillField('Dose', '1.000');

    await pressControl('Save medicine');

    expect(screen.getByRole('alert')).toHaveTextContent(/Type 1000 or 1$/);
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('1.000');
    expect(listMedicines(app.database)).toEqual([]);
  });

  it('reports a repeated time before Save', async () => {
    await pressControl('Add a time');

    await pickValue('Dose time', '08:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/same time is listed twice/);
  });

  it('stores Monday as weekday 1 where the week starts on Sunday', async () => {
    await pressControl('Some days', 'radio');
    await pressControl('Sunday', 'checkbox');
    await pressControl('Monday', 'checkbox');

    await pressControl('Save medicine');

    expect(listMedicines(app.database)[0].schedule.repeat.weekdays).toEqual([1, 7]);
  });

  it('has its last reminder on its end date', async () => {
    await pressControl(/^Ends/);
    await pickValue('Ends', '2027-02-02');

    await pressControl('Save medicine');

    expect(await listPendingTimes(app, 'dose')).toEqual(['02-01 08:00', '02-02 08:00']);
  });

  it('is kept when the discard question is declined', async () => {
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Metformin');
  });

  it('is dropped when the discard question is confirmed', async () => {
    await pressControl('Back');

    await pressControl('Discard');

    expect(await screen.findByRole('heading', { name: 'Add your first medicine' })).toBeVisible();
  });

  describe('whose save fails', () => {
    beforeEach(async () => {
      app.database.execute('PRAGMA query_only = ON');
      await pressControl('Save medicine');
    });

    it('shows an error', () => {
      expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    });

    it('can be saved again without retyping', async () => {
      app.database.execute('PRAGMA query_only = OFF');

      await pressControl('Save medicine');

      expect(listMedicines(app.database)).toMatchObject([{ name: 'Metformin', doseAmount: 500 }]);
    });
  });
});

it('promises no reminder while notifications are refused', async () => {
  app.services.reminderPermissions.setStatus({ areNotificationsAllowed: false });

  await enterNewMedicine(app);

  expect(await screen.findByText(/but reminders are off/)).toBeVisible();
});

it('points out a name that is already in the list', async () => {
  await addMedicine(app, { name: 'METFORMIN' });

  await enterNewMedicine(app);

  expect(screen.getByText(/METFORMIN is already in your list/)).toBeVisible();
});

describe('a saved medicine whose morning dose is taken', () => {
  beforeEach(async () => {
    await addMedicine(app);
    await takeDose(app, '02-01 08:00');
    await openMedicines(app);
    await pressControl(/^Metformin/);
  });

  it('promises no reminder for that dose at a new time', async () => {
    await pressControl('Change 8:00 AM');

    await pickValue('Dose time', '09:00');

    expect(screen.getByText(/^Next reminder today, 8:00 PM. .* at 9:00 AM/)).toBeVisible();
  });

  it('has no reminders once it is paused', async () => {
    await pressControl('Active', 'switch');

    await pressControl('Save medicine');

    expect(await listPendingTimes(app, 'dose')).toEqual([]);
  });

  it('closes without a discard question after it is deleted', async () => {
    await fillField('Dose', '850');
    await pressControl('Delete medicine');

    await pressControl('Delete with history');

    expect(await screen.findByRole('heading', { name: 'Add your first medicine' })).toBeVisible();
  });
});
