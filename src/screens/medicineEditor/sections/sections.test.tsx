import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../../test/support/controls';
import { enterNewMedicine } from '../../../../test/support/enterNewMedicine';
import { startAppWithProfile } from '../../../../test/support/TestApp';
import { listMedicines } from '../../../features/medicines/medicineRepository';
import { listSupplies } from '../../../features/medicines/supply/supplyRepository';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await enterNewMedicine(app);
});

function getSavedSchedule() {
  return listMedicines(app.database, app.time.today)[0].versions[0].schedule;
}

async function chooseKind(title) {
  await pressControl('radio', 'More');
  await pressControl('radio', title);
}

async function saveFromSection() {
  await pressButton('Done');
  await pressButton('Save medicine');
}

it.each([
  ['Weekly', 'Every how many weeks?', '12', { kind: 'weekly', intervalWeeks: 12 }],
  ['Cycle', 'Days off', '4', { kind: 'cycle', onDayCount: 21, offDayCount: 4 }],
  ['Monthly', 'Day of the month', '31', { kind: 'monthly', intervalMonths: 1, dayOfMonth: 31 }],
  [
    'As needed',
    'Minimum gap between doses',
    '4,5',
    { kind: 'asNeeded', minGapMinutes: 270, maxDosesPer24Hours: null },
  ],
])('saves the schedule "%s"', async (title, label, text, expectedDays) => {
  await chooseKind(title);
  await fillField(label, text);

  await saveFromSection();

  expect(getSavedSchedule().days).toEqual(expectedDays);
});

it('steps a weekly dose up to a last step without end', async () => {
  await chooseKind('Weekly');
  await pressButton('Done');
  await chooseKind('Taper');
  await fillField('Step 1 duration', '4');
  await fillField('Step 2 dose', '1000');
  await pressControl('switch', 'Stay on the last step');

  await saveFromSection();

  expect(getSavedSchedule()).toMatchObject({
    days: { kind: 'weekly', intervalWeeks: 1 },
    amounts: {
      steps: [
        { doseAmount: 500, dayCount: 28 },
        { doseAmount: 1000, dayCount: null },
      ],
    },
  });
});

it('returns to one amount when the taper is removed', async () => {
  await chooseKind('Taper');
  await pressButton('Back');

  await pressButton('Remove Taper');

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('500');
});

it('saves an amount for each weekday', async () => {
  await chooseKind('Amount for each weekday');
  await fillField('Sunday', '250');

  await saveFromSection();

  expect(getSavedSchedule().amounts.weekdayAmounts).toContainEqual({ weekday: 7, doseAmount: 250 });
});

it('saves an amount for each time', async () => {
  await pressControl('radio', 'Twice');
  await pressButton(/^Amount for each time/);
  await pressControl('switch', 'Different amounts');
  await fillField('8:00 PM', '250');

  await saveFromSection();

  expect(getSavedSchedule().doseTimes).toMatchObject([
    { localTime: '08:00', doseAmount: 500 },
    { localTime: '20:00', doseAmount: 250 },
  ]);
});

it('starts tracking a supply', async () => {
  await pressButton(/^Supply/);
  await pressControl('switch', 'Track supply');
  await fillField('How many do you have now?', '60');
  await fillField('How much does one tablet hold?', '1000');

  await saveFromSection();

  expect(listSupplies(app.database)).toMatchObject([{ remainingUnits: 60, refillLeadDays: 7 }]);
});

describe('a section with an invalid field', () => {
  beforeEach(async () => {
    await chooseKind('Monthly');
    await fillField('Day of the month', '32');
  });

  it('stays open after Done', async () => {
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter at most 31');
  });

  it('shows its error on its summary row after Save', async () => {
    await pressButton('Back');

    await pressButton('Save medicine');

    expect(screen.getByRole('alert')).toHaveTextContent('Needs a correction: Enter at most 31');
  });
});
