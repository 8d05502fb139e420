import { act, screen } from '@testing-library/react-native';

import { deleteRow, fillField, pressButton } from '../../../test/support/controls';
import {
  addMedicine,
  describeHistory,
  editMedicine,
  getDose,
  startOn,
  takeDose,
} from '../../../test/support/doses';
import { renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';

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

async function searchFor(text) {
  await pressButton('Search');
  await fillField('Search', text);
}

it('groups the medicines by status', () => {
  expect(listHeadings()).toEqual(['Medicines', 'Active', 'Paused', 'Finished']);
});

describe('with six finished medicines', () => {
  const listCourseDays = () =>
    screen
      .getAllByText(/^Course \d/)
      .map(element => Number(String(element.props.children).match(/\d+/)));

  beforeEach(async () => {
    for (const day of [11, 12, 13, 14, 15]) {
      await act(() => addMedicine(app, { name: `Course ${day}`, endDate: `2027-02-${day}` }));
    }
    await act(() => app.openAt('03-01 07:00'));
  });

  it('counts all of them', () => {
    expect(screen.getByText('6 medicines')).toBeOnTheScreen();
  });

  it('shows the three that ended last', () => {
    expect(listCourseDays()).toEqual([15, 14, 13]);
  });

  it('appends the others on request', async () => {
    await pressButton('Show all medicines');

    expect(listCourseDays()).toEqual([15, 14, 13, 12, 11]);
  });

  it('shows every match of a search', async () => {
    await searchFor('course');

    expect(listCourseDays()).toEqual([15, 14, 13, 12, 11]);
  });
});

it('shows when a medicine is next due', () => {
  expect(screen.getByRole('button', { name: /^Metformin/ })).toHaveTextContent(/Today8:00 PM$/);
});

it('finds a name typed without its accent', async () => {
  await searchFor('LEVO');

  expect(listHeadings()).toEqual(['Medicines', 'Paused']);
});

it('shows every medicine again when the search is closed', async () => {
  await searchFor('LEVO');

  await pressButton('Close search');

  expect(listHeadings()).toEqual(['Medicines', 'Active', 'Paused', 'Finished']);
});

it.each([
  [{}, 'Tablet · 500 mg, twice a day'],
  [{ strength: '81 mg', doseAmount: 1, doseUnit: 'tablet' }, ' 81 mg1 tablet, twice a day'],
  [{ form: 'inhaler', doseAmount: 2, doseUnit: 'puff' }, 'Inhaler · 2 puffs, twice a day'],
])('names the form of %j once', async (overrides, expectedText) => {
  await act(() => addMedicine(app, { name: 'Other', ...overrides }));

  expect(screen.getByRole('button', { name: /^Other/ })).toHaveTextContent(
    `Other${expectedText}Today8:00 AM`,
  );
});

it.each([
  [{ doseAmount: 850 }, startOn('02-08'), 'Changes on Feb 8'],
  [{ isActive: false }, startOn('02-08'), 'Pauses on Feb 8'],
  [{ isActive: false }, { resumeDate: '2027-02-08' }, 'Resumes on Feb 8'],
])('after the edit %j with %j says "%s"', async (overrides, choices, expectedText) => {
  const { medicineId } = getDose(app, '02-01 08:00');

  await act(() => editMedicine(app, medicineId, overrides, choices));

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([5, 40])('counts what is left of a course of %i doses', async count => {
  await act(() => addMedicine(app, { name: 'Cefalexin', courseLength: { unit: 'doses', count } }));

  await act(() => takeDose(app, '02-01 08:00', 'Cefalexin'));

  expect(screen.getByRole('progressbar', { name: 'Course' })).toHaveAccessibilityValue({
    text: `${count - 1} doses left`,
  });
});

it('says when no name matches', async () => {
  await searchFor('aspirin');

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
