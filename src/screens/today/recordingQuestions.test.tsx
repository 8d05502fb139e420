import { act, screen } from '@testing-library/react-native';

import { confirmPicker, pressButton } from '../../../test/support/controls';
import { addMedicine, describeToday, getDose, takeDoseOnTime } from '../../../test/support/doses';
import { listDoseRowLabels } from '../../../test/support/doseScreens';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';

let app;

function getTakenTime(dueTime, medicineName) {
  return app.formatTime(getDose(app, dueTime, medicineName).actedAt);
}

beforeEach(async () => {
  app = await startAppWithProfile();
  await addMedicine(app);
});

describe('after Taken on the missed 08:00 dose at 18:30', () => {
  beforeEach(async () => {
    app.setClock('02-01 18:30');
    await renderApp(app);
    await pressButton('Taken: Metformin, 8:00 AM');
  });

  it.each([
    ['On time', '02-01 08:00'],
    ['Just now', '02-01 18:30'],
  ])('records the answer "%s" as %s', async (answer, expectedTime) => {
    await pressButton(answer);

    expect(getTakenTime('02-01 08:00')).toBe(expectedTime);
  });

  it('records another time', async () => {
    await pressButton('Another time');

    await confirmPicker('Taken at', '11:15');

    expect(getTakenTime('02-01 08:00')).toBe('02-01 11:15');
  });

  it('says on the 20:00 row that it is too close to a dose taken just now', async () => {
    await pressButton('Just now');

    expect(screen.getByText('Due 1 h 30 min after the last dose (usually 12 h)')).toBeOnTheScreen();
  });

  it('asks before the 20:00 dose follows a dose taken just now', async () => {
    await pressButton('Just now');
    await act(async () => app.setClock('02-01 18:35'));

    await pressButton('Taken: Metformin, 8:00 PM');

    expect(
      await screen.findByText('Metformin: this is 5 min apart from another dose (usually 12 h).'),
    ).toBeOnTheScreen();
  });
});

it('asks only once when a whole missed group was taken', async () => {
  await addMedicine(app, { name: 'Lisinopril', times: ['08:00'] });
  app.setClock('02-01 12:00');
  await renderApp(app);
  await pressButton('Take all due today, 8:00 AM');

  await pressButton('On time');

  expect(describeToday(app)).toEqual(['08:00 taken', '08:00 taken', '20:00 pending']);
});

it('needs one confirmation for an early dose that is also too close', async () => {
  await takeDoseOnTime(app, '02-01 08:00');
  await renderApp(app);
  await pressButton('Taken: Metformin, 8:00 PM');

  await pressButton('Mark as taken');

  expect(describeToday(app)).toEqual(['08:00 taken', '20:00 taken']);
});

describe('after Skip on a dose 12 hours ahead', () => {
  it.each([
    ['Cancel', 'pending'],
    ['Mark as skipped', 'skipped'],
  ])('the answer "%s" leaves it %s', async (answer, expectedStatus) => {
    app.setClock('02-01 08:00');
    await renderApp(app);
    await pressButton('Skip: Metformin, 8:00 PM');

    await pressButton(answer);

    expect(getDose(app, '02-01 20:00').status).toBe(expectedStatus);
  });
});

describe('at 07:10, after the 20:00 dose was left unanswered', () => {
  beforeEach(async () => {
    await takeDoseOnTime(app, '02-01 08:00');
    app.setClock('02-02 07:10');
    await renderApp(app);
    await pressButton('From yesterday, 1 missed');
  });

  it('lists it under "From yesterday"', () => {
    expect(listDoseRowLabels()[0]).toBe('Metformin, 500 mg, 8:00 PM, Missed');
  });

  it('keeps it listed once it is recorded as taken on time', async () => {
    await pressButton('Taken: Metformin, yesterday, 8:00 PM');

    await pressButton('On time');

    expect(listDoseRowLabels()[0]).toBe('Metformin, 500 mg, 8:00 PM, Taken');
  });
});
