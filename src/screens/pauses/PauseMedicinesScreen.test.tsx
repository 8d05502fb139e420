import { screen } from '@testing-library/react-native';

import {
  confirmPicker,
  pickValue,
  pressButton,
  pressControl,
} from '../../../test/support/controls';
import {
  addMedicine,
  describePendingDoses,
  describeToday,
  editMedicine,
} from '../../../test/support/doses';
import { renderApp, renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';

const TAPER = {
  name: 'Prednisone',
  steps: [40, 20].map(doseAmount => ({ doseAmount, dayCount: 2 })),
};

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function addMedicines(count, overrides) {
  for (let index = 0; index < count; index += 1) {
    await addMedicine(app, { name: `Medicine ${index}`, times: ['08:00'], ...overrides });
  }
}

async function openPauseScreen() {
  await renderTab(app, 'Medicines');
  await pressButton('Pause several');
}

it('pauses eleven medicines until a date in 7 taps from Today', async () => {
  await addMedicines(11);
  await renderApp(app);

  await pressControl('tab', 'Medicines');
  await pressButton('Pause several');
  await pressButton('Select all');
  await pressButton(/^Resume on/);
  // Two taps: the day, then Done.
  await confirmPicker('Resume on', '2027-02-08');
  await pressButton('Pause 11 medicines');

  expect(await screen.findAllByText('Resumes on Feb 8')).toHaveLength(11);
});

it('resumes all paused medicines in 4 taps from Today', async () => {
  await addMedicines(3, { isActive: false });
  await renderApp(app);

  await pressControl('tab', 'Medicines');
  await pressButton('Resume medicines');
  await pressButton('Select all');
  await pressButton('Resume 3 medicines');

  expect(describeToday(app)).toEqual(['08:00 pending', '08:00 pending', '08:00 pending']);
});

it('leaves out a medicine that was deselected', async () => {
  await addMedicines(3);
  await openPauseScreen();
  await pressButton('Select all');

  await pressControl('checkbox', /^Medicine 1/);
  await pressButton('Pause 2 medicines');

  expect(describeToday(app)).toEqual(['08:00 pending']);
});

it('offers a paused medicine only if it would resume by itself', async () => {
  await addMedicine(app, { name: 'Aspirin', isActive: false });
  await editMedicine(
    app,
    await addMedicine(app),
    { isActive: false },
    { resumeDate: '2027-02-04' },
  );

  await openPauseScreen();

  expect(screen.getByRole('checkbox')).toHaveTextContent(/^Metformin/);
});

it('asks for a selection', async () => {
  await addMedicines(2);
  await openPauseScreen();

  await pressButton('Pause medicine');

  expect(screen.getByRole('alert')).toHaveTextContent('Select at least one medicine');
});

it('gives the number of doses that a start in the past removes', async () => {
  await addMedicines(2);
  await app.openAt('02-03 07:00');
  await openPauseScreen();
  await pressButton('Select all');

  await pressControl('radio', 'Pick a date');
  await confirmPicker('When does the pause start?', '2027-02-01');

  expect(await screen.findByText('4 doses that weren’t recorded will be removed.')).toBeVisible();
});

describe('with a taper', () => {
  beforeEach(async () => {
    await addMedicine(app, TAPER);
    await openPauseScreen();
  });

  it('needs no step without an end', async () => {
    await pressButton('Pause 1 medicine');

    expect(describePendingDoses(app, 1)).toEqual([]);
  });

  it('asks for the step once the pause has an end', async () => {
    await pickValue('Resume on', '2027-02-08');
    await screen.findByText('Prednisone: which step comes next?');

    await pressButton('Pause 1 medicine');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose how it continues');
  });

  it('saves the chosen step', async () => {
    await pickValue('Resume on', '2027-02-08');

    await pressControl('radio', '20 mg for 2 days');
    await pressButton('Pause 1 medicine');

    expect(describePendingDoses(app, 1)).toEqual(['02-08 08:00 20']);
  });
});
