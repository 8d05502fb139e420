import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickValue,
  pressButton,
  pressControl,
  selectOption,
} from '../../../../test/support/controls';
import { getDose } from '../../../../test/support/doses';
import { listPendingTimes } from '../../../../test/support/notifications';
import { renderTab } from '../../../../test/support/renderApp';
import { startAppWithProfile } from '../../../../test/support/TestApp';
import { getDrawing } from '../../../features/medicines/medicine';
import { listMedicines } from '../../../features/medicines/medicineRepository';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await renderTab(app, 'Medicines');
  await pressButton('Add medicine');
  await fillField('Name', 'Metformin');
});

function getSavedMedicine() {
  return listMedicines(app.database, app.time.today)[0];
}

it.each([
  ['½ tablet', 0.5],
  ['⅓ tablet', 1 / 3],
  ['1½ tablets', 1.5],
])('replaces a typed amount with the picked "%s"', async (optionName, expectedAmount) => {
  await fillField('Strength', '500 mg');
  await fillField('Dose', '1');

  await selectOption('Part of a tablet, Dose', optionName);
  await pressButton('Save medicine');

  expect(getDose(app, '02-01 08:00').doseAmount).toBe(expectedAmount);
});

it('offers no fractions of a dose in mg', () => {
  expect(screen.queryByRole('button', { name: /^Part of a tablet/ })).toBeNull();
});

it('saves "1 1/2 tablets of 500 mg, with food"', async () => {
  await fillField('Strength', '500 mg');
  await fillField('Dose', '1 1/2');
  await pressControl('checkbox', 'With food');

  await pressButton('Save medicine');

  expect(getSavedMedicine()).toMatchObject({
    notes: 'With food',
    versions: [
      { strength: '500 mg', doseUnit: 'tablet', schedule: { amounts: { doseAmount: 1.5 } } },
    ],
  });
});

describe('a dose of 1 that was typed before choosing Drops', () => {
  beforeEach(async () => {
    await fillField('Dose', '1');
    await pressControl('radio', 'Drops');
  });

  it('is refused until its unit is chosen', async () => {
    await pressButton('Save medicine');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the unit');
  });

  it.each([
    ['1 drop', 'drop'],
    ['1 mg', 'mg'],
  ])('is saved as "%s" once that is chosen', async (buttonName, expectedUnit) => {
    await pressButton(buttonName);

    await pressButton('Save medicine');

    expect(getSavedMedicine().versions[0].doseUnit).toBe(expectedUnit);
  });
});

describe('a dose of 500 tablets, after Save', () => {
  beforeEach(async () => {
    await fillField('Strength', '500 mg');
    await fillField('Dose', '500');
    await pressButton('Save medicine');
  });

  it('is not stored before the answer', () => {
    expect(getSavedMedicine()).toBeUndefined();
  });

  it('is stored once it is confirmed', async () => {
    await pressButton('Yes, 500 tablets');

    expect(getSavedMedicine().versions[0].doseUnit).toBe('tablet');
  });

  it('can be changed to mg', async () => {
    await pressButton('Change to 500 mg');

    expect(screen.getByText('500 mg, once a day.')).toBeVisible();
  });
});

describe('with a dose', () => {
  beforeEach(() => fillField('Dose', '500'));

  it('saves the chosen drawing', async () => {
    await pressButton('Shape and color');
    await pressControl('radio', 'Oval');
    await pressControl('radio', 'Peach');
    await pressButton('Done');

    await pressButton('Save medicine');

    expect(getDrawing(getSavedMedicine())).toMatchObject({ name: 'oval', primaryColor: 'peach' });
  });

  it('saves what the medicine is for', async () => {
    await fillField('What it’s for', 'diabetes ');

    await pressButton('Save medicine');

    expect(getSavedMedicine().purpose).toBe('diabetes');
  });
});

it('offers cream under Other', async () => {
  await pressControl('radio', 'Other');

  await pressControl('radio', 'Cream');

  expect(screen.getByRole('button', { name: 'Unit, applications' })).toBeVisible();
});

it.each([
  ['After a number of doses', 'How many doses in all?', '21'],
  ['After a number of days', 'How many days in all?', '7'],
])('schedules 21 doses every 8 hours from 14:00 with "%s"', async (endOption, label, count) => {
  await fillField('Dose', '500');
  await pressButton('Every few hours');
  await pickValue('First dose', '14:00');
  await pressButton('Use these times');
  await selectOption(/^Ends/, endOption);
  await fillField(label, count);

  await pressButton('Save medicine');

  const times = await listPendingTimes(app, 'dose');
  expect([times.length, times[0], times.at(-1)]).toEqual([21, '02-01 14:00', '02-08 06:00']);
});
