import {
  addMedicine,
  describeHistory,
  describePendingDoses,
  editMedicine,
  formatDueTime,
  listAllDoses,
  moveDoseTimes,
  resolveDose,
  takeDoseOnTime,
} from '../support/doses';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

it('keeps each amount with its dose when two times move in one save', async () => {
  const insulin = { name: 'Insulin', doseUnit: 'unit' };
  const id = await addMedicine(app, {
    ...insulin,
    timeAmounts: { '08:00': 18, '12:00': 6, '18:00': 10 },
  });
  await takeDoseOnTime(app, '02-01 08:00');

  const doseTimes = moveDoseTimes(app, id, { '08:00': '10:30', '12:00': '14:00' });
  await editMedicine(app, id, { ...insulin, doseTimes });

  expect(describePendingDoses(app, 3)).toEqual([
    '02-01 14:00 6',
    '02-01 18:00 10',
    '02-02 10:30 18',
  ]);
});

it('has one event for a due dose that moves to later today', async () => {
  const id = await addMedicine(app, { times: ['08:00'] });
  await app.openAt('02-01 08:20');
  await editMedicine(app, id, { times: ['11:00'] });

  await resolveDose(app, '02-01 11:00', 'skipped');
  await app.openAt('02-01 15:00');

  expect(describeHistory(app)).toEqual(['02-01 11:00 skipped']);
});

describe('a time that moves across midnight', () => {
  it('gives one dose tonight from 23:00 to 00:00', async () => {
    const id = await addMedicine(app, { times: ['23:00'] });
    await app.openAt('02-01 19:00');

    await editMedicine(app, id, { doseTimes: moveDoseTimes(app, id, { '23:00': '00:00' }) });

    expect(listAllDoses(app).slice(0, 2).map(formatDueTime)).toEqual([
      '02-02 00:00',
      '02-03 00:00',
    ]);
  });

  it('gives one dose tonight from a taken 00:00 to 23:00', async () => {
    const id = await addMedicine(app, { times: ['00:00'] });
    await takeDoseOnTime(app, '02-02 00:00');
    await app.openAt('02-02 19:00');

    await editMedicine(app, id, { doseTimes: moveDoseTimes(app, id, { '00:00': '23:00' }) });

    expect(describePendingDoses(app, 2)).toEqual(['02-02 23:00 500', '02-03 23:00 500']);
  });
});
