import { screen } from '@testing-library/react-native';

import { addMedicine } from '../../../test/support/doses';
import { fillField, openMedicines, pressControl } from '../../../test/support/medicineScreens';
import { startAppWithProfile } from '../../../test/support/renderApp';

beforeEach(async () => {
  const app = await startAppWithProfile();
  await addMedicine(app, { supply: { remainingUnits: 10, unitsPerDose: 1, refillLeadDays: 7 } });
  await openMedicines(app);
});

it('shows a notice with the run-out date', () => {
  expect(screen.getByText('10 left. Runs out Feb 6.')).toBeVisible();
});

it('adds a refill from the notice', async () => {
  await pressControl('Add refill: Metformin');
  await fillField('How many did you add?', '60');

  await pressControl('Save refill');

  expect(screen.getByRole('progressbar', { name: 'Supply' })).toHaveAccessibilityValue({
    text: '70 left · 35 days',
  });
});

it('keeps a count that was corrected while the editor was open', async () => {
  await pressControl(/^Metformin/);
  await pressControl(/^Supply/);
  await pressControl(/^Add refill or correct count/);
  await pressControl('Correct count', 'radio');
  await fillField('How many do you have now?', '4');
  await pressControl('Save count');
  await pressControl('Done');

  await pressControl('Save medicine');

  expect(screen.getByRole('progressbar', { name: 'Refill soon' })).toHaveAccessibilityValue({
    text: '4 left · 2 days',
  });
});

it('asks what a changed dose uses', async () => {
  await pressControl(/^Metformin/);

  await fillField('Dose', '1000');

  expect(screen.getByText(/Does a dose of 1000 mg still use 1 from your supply/)).toBeVisible();
});
