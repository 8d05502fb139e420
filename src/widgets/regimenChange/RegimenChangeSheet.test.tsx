import { screen } from '@testing-library/react-native';

import {
  confirmPicker,
  fillField,
  pressButton,
  pressControl,
} from '../../../test/support/controls';
import {
  addMedicine,
  describePendingDoses,
  editMedicine,
  startOn,
  takeDoseOnTime,
} from '../../../test/support/doses';
import { renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function openEditor() {
  await renderTab(app, 'Medicines');
  await pressButton(/^Metformin/);
}

describe('saving a new amount on Thursday', () => {
  beforeEach(async () => {
    await addMedicine(app, { times: ['08:00'] });
    await takeDoseOnTime(app, '02-04 08:00');
    await openEditor();
    await fillField('Dose', '850');
    await pressButton('Save medicine');
  });

  it('names the last dose taken', async () => {
    expect(await screen.findByText('Last taken: today, 8:00 AM (500 mg).')).toBeOnTheScreen();
  });

  it('changes nothing when the user keeps editing', async () => {
    await pressButton('Keep editing');

    expect(describePendingDoses(app, 1)).toEqual(['02-05 08:00 500']);
  });

  describe('from Monday', () => {
    beforeEach(async () => {
      await pressControl('radio', 'Pick a date');
      await confirmPicker('When does this change start?', '2027-02-08');
    });

    it('names the first new dose', async () => {
      expect(
        await screen.findByText('First new dose: Mon, Feb 8, 8:00 AM (850 mg).'),
      ).toBeOnTheScreen();
    });

    it('starts the change on that date', async () => {
      await pressButton('Save change');

      expect(describePendingDoses(app, 4).slice(2)).toEqual(['02-07 08:00 500', '02-08 08:00 850']);
    });
  });
});

describe('moving a weekly dose, taken on Monday, to Tuesday', () => {
  beforeEach(async () => {
    await addMedicine(app, { times: ['08:00'], days: { kind: 'weekdays', weekdays: [1] } });
    await takeDoseOnTime(app, '02-01 08:00');
    await openEditor();
    await pressControl('checkbox', 'Tuesday');
    await pressControl('checkbox', 'Monday');
    await pressButton('Save medicine');
  });

  it('cannot be saved before a first dose is chosen', async () => {
    expect(await screen.findByRole('button', { name: 'Choose one above' })).toBeDisabled();
  });

  it('starts with the chosen dose', async () => {
    await pressControl('radio', /^Tue, Feb 9/);
    await pressButton('Save change');

    expect(describePendingDoses(app, 1)).toEqual(['02-09 08:00 500']);
  });
});

it('names the end of the planned pause that its question is about', async () => {
  const course = { courseLength: { unit: 'doses', count: 8 } };
  const choices = { ...startOn('02-03'), resumeDate: '2027-02-08', resumeOptionIndex: 0 };
  const id = await addMedicine(app, course);
  await editMedicine(app, id, { ...course, isActive: false }, choices);
  await openEditor();

  await fillField('Dose', '850');
  await pressButton('Save medicine');

  expect(await screen.findByText('First day after the pause: Mon, Feb 8')).toBeOnTheScreen();
});
