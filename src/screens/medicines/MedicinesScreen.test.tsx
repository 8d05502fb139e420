import { screen } from '@testing-library/react-native';

import { deleteRow, fillField, pressButton } from '../../../test/support/controls';
import { addMedicine, describeHistory, takeDose } from '../../../test/support/doses';
import { renderTab, startAppWithProfile } from '../../../test/support/renderApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await addMedicine(app);
  await addMedicine(app, { name: 'Lévothyroxine', isActive: false });
  await addMedicine(app, { name: 'Amoxicillin', startDate: '2027-01-01', endDate: '2027-01-07' });
  await takeDose(app, '02-01 08:00');
  await renderTab(app, 'Medicines');
});

function listHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

it('groups the medicines by status', () => {
  expect(listHeadings()).toEqual(['Medicines', 'Active', 'Paused', 'Finished']);
});

it('shows when a medicine is next due', () => {
  expect(screen.getByRole('button', { name: /^Metformin/ })).toHaveTextContent(/Today8:00 PM$/);
});

it('finds a name typed without its accent', async () => {
  await fillField('Search', 'LEVO');

  expect(listHeadings()).toEqual(['Medicines', 'Paused']);
});

it('says when no name matches', async () => {
  await fillField('Search', 'aspirin');

  expect(listHeadings()).toEqual(['Medicines', 'No medicine matches “aspirin”']);
});

it.each([
  ['Delete, keep history', ['02-01 08:00 taken']],
  ['Delete medicine and history', []],
])('after "%s" leaves the history %j', async (answer, expectedHistory) => {
  await deleteRow(/^Metformin/);

  await pressButton(answer);

  expect(describeHistory(app)).toEqual(expectedHistory);
});

it.each(['Delete, keep history', 'Delete medicine and history'])(
  'removes the medicine from the list after "%s"',
  async answer => {
    await deleteRow(/^Metformin/);
    await pressButton(answer);

    expect(listHeadings()).not.toContain('Active');
  },
);
