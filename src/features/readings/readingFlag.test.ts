import { buildLocalization } from '../../../test/builders/buildLocalization';
import { buildReading, buildReadingKind } from '../../../test/builders/buildReading';
import { describeFlags } from './describeReading';
import { describeThresholds } from './describeThresholds';
import { formatReading } from './formatReading';
import { convertToStoredValue, READING_UNITS } from './kinds/readingUnits';
import { getReadingFlag } from './readingFlag';

const localization = buildLocalization();

function getFlag(kindId, values, kindOverrides) {
  return getReadingFlag(
    buildReadingKind(kindId, kindOverrides),
    buildReading({ kindId, ...values }),
  );
}

it.each([
  [150, 55, 'high'],
  [85, 60, 'low'],
  [120, 59, 'low'],
  [120, 90, 'high'],
  [140, 80, 'high'],
  [139, 89, 'normal'],
  [90, 60, 'normal'],
])('flags a blood pressure of %i/%i as %s', (value1, value2, expectedFlag) => {
  expect(getFlag('bp', { value1, value2 })).toBe(expectedFlag);
});

it.each([
  [120, 190, ['Pulse high']],
  [120, 101, ['Pulse high']],
  [120, 100, ['Normal']],
  [120, 50, ['Normal']],
  [120, 49, ['Pulse low']],
  [150, 45, ['High', 'Pulse low']],
])('marks %i/80 with pulse %i as %j', (value1, value3, expectedLabels) => {
  const flags = describeFlags(
    buildReadingKind('bp'),
    buildReading({ value1, value3 }),
    localization,
  );

  expect(flags.map(({ label }) => label)).toEqual(expectedLabels);
});

it.each([
  ['fasting', 69, 'low'],
  ['fasting', 70, 'normal'],
  ['fasting', 125, 'normal'],
  ['fasting', 126, 'high'],
  ['before_meal', 130, 'normal'],
  ['before_meal', 131, 'high'],
  ['after_meal', 179, 'normal'],
  ['after_meal', 180, 'high'],
  ['random', 45, 'low'],
  ['random', 199, 'normal'],
  ['random', 400, 'high'],
])('flags a %s sugar of %i mg/dL as %s', (context, value1, expectedFlag) => {
  expect(getFlag('sugar', { context, value1 })).toBe(expectedFlag);
});

it.each([
  ['fasting', 3.84, '3.8 mmol/L low'],
  ['fasting', 3.85, '3.9 mmol/L normal'],
  ['fasting', 6.94, '6.9 mmol/L normal'],
  ['fasting', 6.95, '7.0 mmol/L high'],
  ['fasting', 7, '7.0 mmol/L high'],
  ['random', 11.05, '11.1 mmol/L high'],
  ['random', 11.1, '11.1 mmol/L high'],
  ['after_meal', 2.2, '2.2 mmol/L low'],
])(
  'flags a %s sugar of %d mmol/L by the number shown: %s',
  (context, mmolPerLiter, expectedText) => {
    const kind = buildReadingKind('sugar', { glucoseUnit: 'mmol_l' });
    const value1 = convertToStoredValue(mmolPerLiter, READING_UNITS.mmol_l);
    const reading = buildReading({ kindId: 'sugar', context, value1 });

    const text = `${formatReading(kind, reading, localization)} ${getReadingFlag(kind, reading)}`;

    expect(text).toBe(expectedText);
  },
);

it.each([
  ['oxygen', { value1: 91 }, 'low'],
  ['oxygen', { value1: 92 }, 'normal'],
  ['sleep', { dayTotal: 359 }, 'low'],
  ['sleep', { dayTotal: 360 }, 'normal'],
  ['sleep', { dayTotal: 600 }, 'normal'],
  ['sleep', { dayTotal: 601 }, 'high'],
  ['weight', { value1: 300 }, 'normal'],
  ['pulse', { value1: 101 }, 'high'],
  ['temperature', { value1: 41 }, null],
  ['symptom', { value1: 10 }, null],
])('flags %s %j as %s', (kindId, values, expectedFlag) => {
  expect(getFlag(kindId, values)).toBe(expectedFlag);
});

it.each([
  [1.9, 'low'],
  [2, 'normal'],
  [3, 'normal'],
  [3.1, 'high'],
])('flags an INR of %d as %s for a target of 2 to 3', (value1, expectedFlag) => {
  const targetRanges = [{ valueColumn: 'value1', context: null, minValue: 2, maxValue: 3 }];

  expect(getFlag('inr', { value1 }, { targetRanges })).toBe(expectedFlag);
});

it.each([
  ['fasting', 'low', 'Fasting: below 3.9 mmol/L'],
  ['fasting', 'high', 'Fasting: above 6.9 mmol/L'],
  ['random', 'high', 'Random: 11.1 mmol/L or more'],
])('describes the %s %s threshold in the chosen unit', (context, flag, expectedLine) => {
  const kind = buildReadingKind('sugar', { glucoseUnit: 'mmol_l' });
  const reading = buildReading({ kindId: 'sugar', context });

  expect(describeThresholds(kind, reading, flag, localization)).toEqual([expectedLine]);
});
