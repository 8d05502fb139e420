import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../../test/support/controls';
import { enterNewMedicine } from '../../../../test/support/enterNewMedicine';
import { startAppWithProfile } from '../../../../test/support/renderApp';
import { listMedicineRecords } from '../../../features/medicines/medicineRepository';
import { listSupplies } from '../../../features/medicines/supply/supplyRepository';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await enterNewMedicine(app);
});

async function chooseKind(title) {
  await pressControl('radio', 'More');
  await pressControl('radio', title);
}

async function saveFromSection() {
  await pressButton('Done');
  await pressButton('Save medicine');
}

it.each([
  ['Cycle', 'Days off', '4', { kind: 'cycle', onDayCount: 21, offDayCount: 4 }],
  ['Monthly', 'Day of the month', '31', { kind: 'monthly', intervalMonths: 1, dayOfMonth: 31 }],
  [
    'As needed',
    'Minimum gap between doses',
    '4,5',
    { kind: 'asNeeded', minGapMinutes: 270, maxDosesPer24Hours: null },
  ],
  [
    'Amount for each weekday',
    'Sunday',
    '250',
    { kind: 'weekdayAmounts', amounts: expect.arrayContaining([{ weekday: 7, doseAmount: 250 }]) },
  ],
])('saves the schedule "%s"', async (title, label, text, expectedRepeat) => {
  await chooseKind(title);
  await fillField(label, text);

  await saveFromSection();

  expect(listMedicineRecords(app.database)[0].schedule.repeat).toEqual(expectedRepeat);
});

it('saves an amount for each time', async () => {
  await pressControl('radio', 'Twice');
  await pressButton(/^Amount for each time/);
  await pressControl('switch', 'Different amounts');
  await fillField('8:00 PM', '250');

  await saveFromSection();

  expect(listMedicineRecords(app.database)[0].schedule.doseTimes).toMatchObject([
    { localTime: '08:00', doseAmount: 500 },
    { localTime: '20:00', doseAmount: 250 },
  ]);
});

it('starts tracking a supply', async () => {
  await pressButton(/^Supply/);
  await pressControl('switch', 'Track supply');
  await fillField('How many do you have now?', '60');
  await fillField('How many does a dose of 500 mg use?', '0.5');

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
