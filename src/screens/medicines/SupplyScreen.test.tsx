import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../test/support/controls';
import { addMedicine } from '../../../test/support/doses';
import { renderTab, startAppWithProfile } from '../../../test/support/renderApp';

beforeEach(async () => {
  const app = await startAppWithProfile();
  await addMedicine(app, { supply: { remainingUnits: 10, refillLeadDays: 7 } });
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

  expect(screen.getByText(/Does a dose of 1000 mg still use 1 from your supply/)).toBeVisible();
});
