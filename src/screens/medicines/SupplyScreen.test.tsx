import { act, screen } from '@testing-library/react-native';

import { restoreFile, saveBackupFile } from '../../../test/support/backup';
import { fillField, pressButton, pressControl } from '../../../test/support/controls';
import { addMedicine } from '../../../test/support/doses';
import { renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { logDose } from '../../commands/doses/recordDoses';

let app;
let medicineId;

beforeEach(async () => {
  app = await startAppWithProfile();
  medicineId = await addMedicine(app, { supply: { remainingUnits: 10, refillLeadDays: 7 } });
  await renderTab(app, 'Medicines');
});

it('shows a notice with the run-out date', () => {
  expect(screen.getByText('10 left. Runs out Feb 6.')).toBeVisible();
});

it('adds a refill from the notice', async () => {
  await pressButton('Add refill: Metformin');
  await fillField('How many did you add?', '60');

  await pressButton('Save refill');

  expect(screen.getByRole('progressbar', { name: 'Supply' })).toHaveAccessibilityValue({
    text: '70 left · 35 days',
  });
});

describe('a refill after 3 tablets more than were counted', () => {
  beforeEach(async () => {
    await act(() => logDose(app.context, { medicineId, doseAmount: 13 * 500 }));
    await pressButton('Add refill: Metformin');
  });

  it('shows the resulting count before it is saved', async () => {
    await fillField('How many did you add?', '30');

    expect(screen.getByText('You will have 27.')).toBeVisible();
  });

  it('asks for the real count if nothing would be left', async () => {
    await fillField('How many did you add?', '3');

    await pressButton('Save refill');

    expect(screen.getByLabelText('How many do you have now?')).toHaveDisplayValue('');
  });
});

it('leads from the notice after a restore to the count', async () => {
  const backupFile = await act(() => saveBackupFile(app));
  await act(async () => app.setClock('02-04 12:00'));
  await act(() => restoreFile(app, backupFile));

  await pressButton('Enter count: Metformin');

  expect(screen.getByLabelText('How many do you have now?')).toBeVisible();
});

it('keeps a count that was corrected while the editor was open', async () => {
  await pressButton(/^Metformin/);
  await pressButton(/^Supply/);
  await pressButton(/^Add refill or correct count/);
  await pressControl('radio', 'Correct count');
  await fillField('How many do you have now?', '4');
  await pressButton('Save count');
  await pressButton('Done');

  await pressButton('Save medicine');

  expect(screen.getByRole('progressbar', { name: 'Refill soon' })).toHaveAccessibilityValue({
    text: '4 left · 2 days',
  });
});

it('asks what a changed dose uses', async () => {
  await pressButton(/^Metformin/);

  await fillField('Dose', '1000');

  expect(
    screen.getByText('A dose of 1000 mg uses 2 from your supply. Is that right?'),
  ).toBeVisible();
});
