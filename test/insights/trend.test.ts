import times from 'lodash/times';

import { describePoint, describeResolution } from '../../src/features/insights/describeTrend';
import { shiftPeriod } from '../../src/features/insights/period';
import { readPeriodReadings } from '../../src/features/insights/periodReadings';
import { upsertUserKind } from '../../src/features/readings/kinds/kindRepository';
import { addDays } from '../../src/shared/time/localDate';
import { buildLocalization } from '../builders/buildLocalization';
import { insertReadings } from '../support/readings';
import { TestApp } from '../support/TestApp';

const TODAY = '2027-03-15';
const localization = buildLocalization();

let app;

beforeEach(async () => {
  app = await TestApp.start({ now: `${TODAY}T12:00:00-04:00` });
});

function readLastDays(kindId, dayCount, context = null) {
  return readPeriodReadings(app.database, app.time, {
    kindId,
    context,
    period: { dayCount, endDate: null },
  });
}

function insertDaysAgo(dayCounts, overrides = {}) {
  insertReadings(
    app,
    ...dayCounts.map(dayCount => ({ ...overrides, localDate: addDays(TODAY, -dayCount) })),
  );
}

it('covers 03-09 through 03-15 for 7 days on 03-15', () => {
  insertDaysAgo([7, 6, 0, -1]);

  const { points } = readLastDays('bp', 7).trend;

  expect(points.map(point => point.startDate)).toEqual(['2027-03-09', '2027-03-15']);
});

it('includes a reading dated tomorrow, after a flight west across midnight', () => {
  insertReadings(app, { localDate: '2027-03-16', localTime: '00:30', timeZone: 'Asia/Tokyo' });

  const { points } = readLastDays('bp', 7).trend;

  expect(points.map(point => point.startDate)).toEqual(['2027-03-16']);
});

it('orders the readings of one minute by measuredAt', () => {
  const minute = { localDate: TODAY, localTime: '08:00' };
  const startMs = Date.parse(`${TODAY}T08:00:00-04:00`);
  insertReadings(
    app,
    { ...minute, id: 'b', measuredAt: startMs, value1: 130 },
    { ...minute, id: 'a', measuredAt: startMs + 30_000, value1: 125 },
  );

  const { points } = readLastDays('bp', 7).trend;

  expect(points.map(point => point.average.value1)).toEqual([130, 125]);
});

it('averages the 7 days before a period of 7 days', () => {
  insertDaysAgo([6, 14], { value1: 200 });
  insertDaysAgo([7], { value1: 140 });
  insertDaysAgo([13], { value1: 130 });

  expect(readLastDays('bp', 7).previousStatistics.average.value1).toBe(135);
});

it('restricts the sugar statistics to one context', () => {
  insertReadings(
    app,
    { kindId: 'sugar', value1: 100 },
    { kindId: 'sugar', value1: 111 },
    { kindId: 'sugar', value1: 190, context: 'after_meal' },
  );

  expect(readLastDays('sugar', 90, 'fasting').trend.statistics).toMatchObject({
    sampleCount: 2,
    average: { value1: 105.5 },
    min: { value1: 100 },
    max: { value1: 111 },
  });
});

it("counts each sugar reading under its own context's thresholds", () => {
  insertReadings(
    app,
    { kindId: 'sugar', value1: 60 },
    { kindId: 'sugar', value1: 150 },
    { kindId: 'sugar', value1: 150, context: 'after_meal' },
  );

  expect(readLastDays('sugar', 90).trend.flagCounts).toEqual({ low: 1, normal: 1, high: 1 });
});

it.each([
  [[7000, 7001, 7001], 7001],
  [[90, 90.5, 90.5], 90.33],
  [[1234.5, 1234.5], 1234.5],
])("averages %j of the user's own kind as %d", (values, expectedAverage) => {
  upsertUserKind(app.database, { id: 'own', type: 'custom', name: 'Steps', unit: '' });
  insertReadings(app, ...values.map(value1 => ({ kindId: 'own', value1 })));

  expect(readLastDays('own', 90).trend.statistics.average.value1).toBe(expectedAverage);
});

it('counts no flags for a weight without a target range', () => {
  insertDaysAgo([0, 1], { kindId: 'weight' });

  expect(readLastDays('weight', 7).trend.flagCounts).toBeNull();
});

describe('sleep from 23:00 to 03:00, then from 03:30 to 07:30', () => {
  beforeEach(() => {
    insertDaysAgo([0], { kindId: 'sleep', value1: 240, localTime: '03:00' });
    insertDaysAgo([0], { kindId: 'sleep', value1: 240, localTime: '07:30' });
  });

  it('is one point of 8 hours', () => {
    expect(readLastDays('sleep', 7).trend.points).toMatchObject([{ average: { value1: 480 } }]);
  });

  it('averages 8 hours', () => {
    expect(readLastDays('sleep', 7).trend.statistics.average.value1).toBe(480);
  });

  it('is one normal day', () => {
    expect(readLastDays('sleep', 7).trend.flagCounts).toEqual({ low: 0, normal: 1, high: 0 });
  });
});

describe.each([
  { readingCount: 60, dayCount: 30, pointCount: 60, note: null },
  {
    readingCount: 61,
    dayCount: 30,
    pointCount: 30,
    note: 'Daily averages; bars show each day’s range',
  },
  {
    readingCount: 450,
    dayCount: 90,
    pointCount: 90,
    note: 'Daily averages; bars show each day’s range',
  },
  {
    readingCount: 450,
    dayCount: 365,
    pointCount: 53,
    note: 'Weekly averages; bars show each week’s range',
  },
])('$readingCount readings in $dayCount days', ({ readingCount, dayCount, pointCount, note }) => {
  beforeEach(() => insertDaysAgo(times(readingCount, index => index % dayCount)));

  it(`are ${pointCount} points`, () => {
    expect(readLastDays('bp', dayCount).trend.points).toHaveLength(pointCount);
  });

  it(`have the note ${note}`, () => {
    expect(describeResolution(readLastDays('bp', dayCount).trend, localization)).toBe(note);
  });
});

it("describes a week's point by its average with its range", () => {
  times(70, index => insertDaysAgo([index], { value1: 120 + index }));
  const { kind, trend } = readLastDays('bp', 365);

  const text = describePoint(kind, trend.points.at(-1), localization);

  expect(text.replace(/\s/g, ' ')).toBe(
    'Mar 9 – Mar 15 · 123/80 mmHg Average of 7 readings, 120/80 to 126/80',
  );
});

it.each([
  [[], { dayCount: 7, endDate: null }],
  [[0, 6, 50], { dayCount: 7, endDate: null }],
  [[0, 7], { dayCount: 30, endDate: null }],
  [[20, 110], { dayCount: 365, endDate: null }],
  [[20, 500], { dayCount: 30, endDate: null }],
  [[365, 400], { dayCount: 90, endDate: '2026-03-15' }],
])('opens readings from %j days ago on %j', (dayCounts, expectedPeriod) => {
  insertDaysAgo(dayCounts);

  expect(readPeriodReadings(app.database, app.time, {}).period).toEqual(expectedPeriod);
});

it.each([
  [null, -1, '2027-03-08'],
  ['2027-03-01', 1, '2027-03-08'],
  ['2027-03-08', 1, null],
  ['2027-03-12', 1, null],
])('shifts 7 days that end on %s by %i to end on %s', (endDate, direction, expectedEndDate) => {
  expect(shiftPeriod({ dayCount: 7, endDate }, direction, TODAY).endDate).toBe(expectedEndDate);
});
