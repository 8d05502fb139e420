import { screen } from '@testing-library/react-native';

import { pickValue, pressButton, pressControl } from '../../../test/support/controls';
import { addMedicine, describeToday, getDose, takeDose } from '../../../test/support/doses';
import { renderApp, startAppWithProfile } from '../../../test/support/renderApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await addMedicine(app, { times: ['23:30'] });
});

it('asks before a dose is taken more than 2 hours early', async () => {
  await renderApp(app);
  await pressButton('Metformin, 500 mg, 11:30 PM, Pending');

  await pressControl('radio', 'Taken');

  expect(
    await screen.findByText(
      'Metformin: not due until today, 11:30 PM. That is 16 h 30 min from now.',
    ),
  ).toBeOnTheScreen();
});

describe('for a dose that was taken after midnight', () => {
  beforeEach(async () => {
    app.setClock('02-02 00:10');
    await takeDose(app, '02-01 23:30');
    await renderApp(app);
    await pressButton('Metformin, 500 mg, 11:30 PM, Taken');
  });

  it.each([
    ['Skipped', '23:30 skipped'],
    ['Not recorded', '23:30 pending'],
  ])('changes the status to "%s"', async (statusLabel, expectedDose) => {
    await pressControl('radio', statusLabel);

    expect(describeToday(app)[0]).toBe(expectedDose);
  });

  it('dates a time before midnight to the day before', async () => {
    await pickValue('Taken at', '23:45');

    expect(app.formatTime(getDose(app, '02-01 23:30').actedAt)).toBe('02-01 23:45');
  });

  it('refuses a time that is still to come', async () => {
    await pickValue('Taken at', '00:20');

    expect(
      screen.getByText('That time is still to come. Choose an earlier one.'),
    ).toBeOnTheScreen();
  });

  it('says until when it can be changed', async () => {
    expect(
      await screen.findByText('You can change this until the end of today.'),
    ).toBeOnTheScreen();
  });
});
