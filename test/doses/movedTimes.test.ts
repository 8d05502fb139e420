import { getMedicine } from '../../src/features/medicines/medicineRepository';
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

describe.each([
  { kind: 'weekly', intervalWeeks: 1 },
  { kind: 'weekdays', weekdays: [1] },
  { kind: 'cycle', onDayCount: 1, offDayCount: 6 },
])('a pending 23:00 on the days %j that moves past midnight', days => {
  it.each(['02-01 19:00', '02-02 00:10'])('keeps that dose in a save at %s', async saveTime => {
    const id = await addMedicine(app, { days, times: ['23:00'] });
    await app.openAt(saveTime);

    await editMedicine(app, id, { days, doseTimes: moveDoseTimes(app, id, { '23:00': '00:30' }) });

    expect(describePendingDoses(app, 2)).toEqual(['02-01 23:00 500', '02-08 00:30 500']);
  });
});

describe('on Saturday 02-06, a weekly dose that was taken on Monday', () => {
  const WEEKLY = { times: ['08:00'], days: { kind: 'weekly', intervalWeeks: 1 } };
  const STEPS = [
    { doseAmount: 0.25, dayCount: 4 },
    { doseAmount: 0.5, dayCount: null },
  ];

  async function moveDay(course, changes) {
    const id = await addMedicine(app, { ...WEEKLY, ...course });
    await takeDoseOnTime(app, '02-01 08:00');
    await app.openAt('02-06 07:00');
    await editMedicine(app, id, { ...WEEKLY, ...course, ...changes });
    return id;
  }

  it.each(['02-06', '02-07', '02-11', '02-14'])(
    'continues its steps on the picked start %s',
    async day => {
      await moveDay({ steps: STEPS }, { startDate: `2027-${day}` });

      expect(describePendingDoses(app, 1)).toEqual([`${day} 08:00 0.5`]);
    },
  );

  it('continues its steps when its time moves with its day', async () => {
    await moveDay({ steps: STEPS }, { startDate: '2027-02-07', times: ['20:00'] });

    expect(describePendingDoses(app, 1)).toEqual(['02-07 20:00 0.5']);
  });

  it('keeps the total of its course on another day', async () => {
    await moveDay({ courseLength: { unit: 'doses', count: 3 } }, { startDate: '2027-02-11' });

    expect(describePendingDoses(app, 9)).toEqual(['02-11 08:00 500', '02-18 08:00 500']);
  });

  it.each([
    ['2027-02-11', 0],
    ['2027-02-18', 1],
  ])('with the picked start %s has %i pauses', async (startDate, expectedCount) => {
    const id = await moveDay({}, { startDate });

    expect(getMedicine(app.database, id).pauses).toHaveLength(expectedCount);
  });
});
