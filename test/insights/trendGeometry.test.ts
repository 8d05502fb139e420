import fc from 'fast-check';

import { createTrendGeometry } from '../../src/features/insights/charts/trendGeometry';
import { describeShading } from '../../src/features/insights/describeTrend';
import { findTrend } from '../../src/features/insights/trend';
import { BUILT_IN_KIND_IDS, USER_KIND_TYPES } from '../../src/features/readings/kinds/readingKind';
import { getRangeEndingOn } from '../../src/shared/time/localDate';
import { buildLocalization } from '../builders/buildLocalization';
import { buildReadingKind } from '../builders/buildReading';
import { insertReadings } from '../support/readings';
import { TestApp } from '../support/TestApp';

/** Its plot reaches from `y` 10 to 210. */
const FRAME = { width: 334, height: 230, fontSize: 10 };

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

/** Replaces the stored readings. Every kind uses the id `bp`, which exists in a new database. */
function createTrend(kind, readings) {
  app.database.execute('DELETE FROM readings');
  insertReadings(
    app,
    ...readings.map(reading => ({ context: kind.contexts[0] ?? null, ...reading })),
  );
  return findTrend(app.database, {
    kind: { ...kind, id: 'bp' },
    range: getRangeEndingOn('2027-03-15', 90),
  });
}

function createGeometry(kind, readings, language = 'en') {
  return createTrendGeometry(
    createTrend(kind, readings),
    [],
    FRAME,
    buildLocalization({ language }),
  );
}

describe('three equal weights, 72 days then 1 day apart', () => {
  const readings = ['2027-01-01', '2027-03-14', '2027-03-15'].map(localDate => ({
    localDate,
    value1: 80,
  }));

  it('are spaced by their times', () => {
    const [first, second, third] = createGeometry(buildReadingKind('weight'), readings).lines[0]
      .points;

    expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(72 / 73, 3);
  });

  it('are drawn as points in the middle of the plot', () => {
    expect(createGeometry(buildReadingKind('weight'), readings)).toMatchObject({
      pointRadius: 4.2,
      lines: [{ points: [{ y: 110 }, { y: 110 }, { y: 110 }] }],
    });
  });
});

it('draws two blood pressures without pulse as 2 lines of 2 points', () => {
  const { lines } = createGeometry(buildReadingKind('bp'), [{}, {}]);

  expect(lines.map(line => line.points.length)).toEqual([2, 2]);
});

it.each([
  ['bp', 141, {}, '60 80 90 100 120 140 160'],
  ['oxygen', 100, {}, '92 94 96 98 100'],
  ['sugar', 108, { glucoseUnit: 'mmol_l' }, '3 3.9 5 6 6.9'],
  ['temperature', 37, { temperatureUnit: 'fahrenheit' }, '96 97 98 99 100 101'],
  ['symptom', 0, {}, '0 1 2 3 4'],
  ['custom', 0.25, {}, '0.2 0.22 0.24 0.26 0.28 0.3'],
])('labels a %s of %d with the units %j as %s', (type, value1, units, expectedLabels) => {
  const { valueLabels } = createGeometry(buildReadingKind(type, units), [{ value1 }]);

  expect(valueLabels.map(label => label.text).join(' ')).toBe(expectedLabels);
});

it("labels values with the language's decimal separator", () => {
  const { valueLabels } = createGeometry(buildReadingKind('weight'), [{ value1: 80 }], 'de');

  expect(valueLabels.map(label => label.text).join(' ')).toBe('79 79,5 80 80,5 81');
});

it.each([...BUILT_IN_KIND_IDS, ...USER_KIND_TYPES])(
  'keeps any two values of %s in the plot',
  type => {
    const kind = buildReadingKind(type);
    const { min, max } = kind.fields[0];
    const anyValue = fc.double({ min, max, noNaN: true });
    const property = fc.property(anyValue, anyValue, (first, second) => {
      const { lines } = createGeometry(kind, [
        { value1: first },
        { value1: second, localDate: '2027-03-01' },
      ]);

      expect(lines[0].points.filter(({ y }) => y >= 10 && y <= 210)).toHaveLength(2);
    });

    fc.assert(property, { seed: 1, numRuns: 25 });
  },
);

describe('the shaded range', () => {
  it("is the user's target range", () => {
    const targetRanges = [{ valueColumn: 'value1', context: null, minValue: 2, maxValue: 3 }];

    const { lines } = createGeometry(buildReadingKind('inr', { targetRanges }), [
      { value1: 1 },
      { value1: 5 },
    ]);

    expect(lines[0].normalBand.areaPath).toBe('M15 110H327V160H15Z');
  });

  it('is absent for a kind without thresholds', () => {
    expect(createGeometry(buildReadingKind('inr'), [{ value1: 1 }]).lines[0].normalBand).toBeNull();
  });

  it('is that of the most frequent sugar context', () => {
    const trend = createTrend(buildReadingKind('sugar'), [
      {},
      { context: 'random' },
      { context: 'random' },
    ]);

    expect(describeShading(trend, buildLocalization())).toBe('Shaded: normal (Random)');
  });
});
