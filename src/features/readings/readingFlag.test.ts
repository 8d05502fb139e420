import { buildReadingLocalization } from '../../../test/builders/buildLocalization';
import { buildReading } from '../../../test/builders/buildReading';
import { describeThresholds } from './describeThresholds';
import { convertToStoredValue } from './displayUnits';
import { getReadingFlag } from './readingFlag';

it.each([
  [150, 55, 'high'],
  [85, 60, 'low'],
  [120, 59, 'low'],
  [120, 90, 'high'],
  [140, 80, 'high'],
  [139, 89, 'normal'],
  [90, 60, 'normal'],
])('flags a blood pressure of %i/%i as %s', (systolic, diastolic, expectedFlag) => {
  expect(getReadingFlag(buildReading({ systolic, diastolic }))).toBe(expectedFlag);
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
])('flags a %s sugar of %i mg/dL as %s', (sugarContext, sugarMgDl, expectedFlag) => {
  const reading = buildReading({ category: 'sugar', sugarContext, sugarMgDl });

  expect(getReadingFlag(reading)).toBe(expectedFlag);
});

it.each([
  ['random', 11.1, 'high'],
  ['after_meal', 2.2, 'low'],
])('flags a %s sugar of %d mmol/L as %s', (sugarContext, mmolPerLiter, expectedFlag) => {
  const sugarMgDl = convertToStoredValue(mmolPerLiter, 'mmol_l');

  const flag = getReadingFlag(buildReading({ category: 'sugar', sugarContext, sugarMgDl }));

  expect(flag).toBe(expectedFlag);
});

it.each([
  [{ category: 'oxygen', spo2: 91 }, 'low'],
  [{ category: 'oxygen', spo2: 92 }, 'normal'],
  [{ category: 'sleep', sleepMinutes: 330 }, 'low'],
  [{ category: 'sleep', sleepMinutes: 360 }, 'normal'],
  [{ category: 'sleep', sleepMinutes: 600 }, 'normal'],
  [{ category: 'sleep', sleepMinutes: 601 }, 'high'],
  [{ category: 'weight', weightKg: 300 }, 'normal'],
])('flags %j as %s', (overrides, expectedFlag) => {
  expect(getReadingFlag(buildReading(overrides))).toBe(expectedFlag);
});

it.each([
  ['fasting', 'low', 'Fasting: below 3.9 mmol/L'],
  ['fasting', 'high', 'Fasting: above 6.9 mmol/L'],
  ['random', 'high', 'Random: 11.1 mmol/L or more'],
])('describes the %s %s threshold in the chosen unit', (sugarContext, flag, expectedLine) => {
  const reading = buildReading({ category: 'sugar', sugarContext });
  const localization = buildReadingLocalization({ glucoseUnit: 'mmol_l' });

  expect(describeThresholds(reading, flag, localization)).toEqual([expectedLine]);
});
