import mapValues from 'lodash/mapValues';

import { createTrendGeometry } from '../../src/features/insights/charts/trendGeometry';
import { readTrend } from '../../src/features/insights/trend';
import { getRangeEndingOn } from '../../src/shared/time/localDate';
import { buildLocalization } from '../builders/buildLocalization';
import { buildReadingKind } from '../builders/buildReading';
import { insertReadings } from '../support/readings';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start({ now: '2027-03-15T12:00:00-04:00' });
});

function readRecentTrend(kindId, dayCount, filter = {}) {
  return readTrend(app.database, {
    kind: buildReadingKind(kindId),
    range: getRangeEndingOn('2027-03-15', dayCount),
    ...filter,
  });
}

function createGeometry(kindId, dayCount, settings = {}) {
  return createTrendGeometry(
    readRecentTrend(kindId, dayCount, { kind: buildReadingKind(kindId, settings) }),
    [],
    { width: 334, height: 190 },
    buildLocalization(settings),
  );
}

function insertOnDates(dates, overrides = {}) {
  insertReadings(app, ...dates.map(date => ({ ...overrides, localDate: `2027-${date}` })));
}

it('covers 03-09 through 03-15 for 7 days on 03-15', () => {
  insertOnDates(['03-08', '03-09', '03-15', '03-16']);

  const { readings } = readRecentTrend('bp', 7);

  expect(readings.map(reading => reading.localDate)).toEqual(['2027-03-09', '2027-03-15']);
});

it('restricts the sugar statistics to one context', () => {
  insertReadings(
    app,
    { kindId: 'sugar', value1: 100 },
    { kindId: 'sugar', value1: 111 },
    { kindId: 'sugar', value1: 190, context: 'after_meal' },
  );

  const { statistics } = readRecentTrend('sugar', 90, { context: 'fasting' });

  expect(mapValues(statistics, 'value1')).toEqual({
    count: 2,
    average: 105.5,
    min: 100,
    max: 111,
  });
});

describe('three equal weights, 72 days then 1 day apart', () => {
  beforeEach(() => insertOnDates(['01-01', '03-14', '03-15'], { kindId: 'weight', value1: 80 }));

  it('are spaced by their times', () => {
    const [first, second, third] = createGeometry('weight', 90).lines[0].points;

    expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(72 / 73, 3);
  });

  it('are drawn as points in the middle of the plot', () => {
    expect(createGeometry('weight', 90)).toMatchObject({
      pointRadius: 4.2,
      lines: [{ points: [{ y: 87 }, { y: 87 }, { y: 87 }] }],
    });
  });
});

it('draws two blood pressures without pulse as 2 lines of 2 points', () => {
  insertOnDates(['03-14', '03-15']);

  expect(createGeometry('bp', 7).lines.map(line => line.points.length)).toEqual([2, 2]);
});

it.each([
  [{ kindId: 'bp', value1: 141, value2: 79 }, {}, '60 80 100 120 140 160'],
  [{ kindId: 'oxygen', value1: 100 }, {}, '98 99 100'],
  [{ kindId: 'weight', value1: 80 }, { language: 'de' }, '79 79,5 80 80,5 81'],
  [{ kindId: 'sugar', value1: 108 }, { glucoseUnit: 'mmol_l' }, '4.5 5 5.5 6 6.5 7'],
])('labels %j with settings %j as %s', (reading, settings, expectedLabels) => {
  insertOnDates(['03-14', '03-15'], reading);

  const { valueLabels } = createGeometry(reading.kindId, 7, settings);

  expect(valueLabels.map(label => label.text).join(' ')).toBe(expectedLabels);
});
