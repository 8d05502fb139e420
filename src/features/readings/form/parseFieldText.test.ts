import fc from 'fast-check';
import range from 'lodash/range';

import { buildReadingLocalization } from '../../../../test/builders/buildLocalization';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '../../settings/settings';
import { formatFieldNumber } from '../formatReading';
import { isCompleteNumber, parseFieldText } from './parseFieldText';

const UNITS = { glucoseUnit: 'mmol_l', weightUnit: 'lb' };
const localization = buildReadingLocalization(UNITS);

it.each([
  ['12,8', 'de'],
  ['12.8', 'de'],
  ['12,8', 'en'],
  ['12.8', 'en'],
])('stores %s mmol/L typed in %s as 230.6048 mg/dL', (text, language) => {
  const result = parseFieldText(
    'sugarMgDl',
    text,
    buildReadingLocalization({ ...UNITS, language }),
  );

  expect(result.value).toBeCloseTo(230.6048, 10);
});

describe.each([
  ['sugarMgDl', 11, 333, 20, 600],
  ['weightKg', 441, 6614, 20, 300],
])('%s from %i to %i tenths of the alternative unit', (field, minTenths, maxTenths, min, max) => {
  const texts = range(minTenths, maxTenths + 1).map(tenths => (tenths / 10).toFixed(1));
  const parseText = text => parseFieldText(field, text, localization).value;

  it('stores every value within the limits', () => {
    expect(texts.map(parseText).filter(value => value < min || value > max)).toEqual([]);
  });

  it('shows every value as typed', () => {
    const shownTexts = texts.map(text => formatFieldNumber(field, parseText(text), localization));

    expect(shownTexts).toEqual(texts);
  });

  it('shows any stored value as a text that survives being typed again', () => {
    const settings = fc.record({
      language: fc.constantFrom(...LANGUAGES),
      glucoseUnit: fc.constantFrom(...GLUCOSE_UNITS),
      weightUnit: fc.constantFrom(...WEIGHT_UNITS),
    });
    const property = fc.property(
      fc.double({ min, max, noNaN: true }),
      settings.map(buildReadingLocalization),
      (storedValue, anyLocalization) => {
        const shownText = formatFieldNumber(field, storedValue, anyLocalization);

        const { value } = parseFieldText(field, shownText, anyLocalization);

        expect(formatFieldNumber(field, value, anyLocalization)).toBe(shownText);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

it.each([
  ['spo2', '69', 'Values from 70 to 100 % can be recorded'],
  ['sugarMgDl', '108', 'Values from 1.1 to 33.3 mmol/L can be recorded'],
  ['weightKg', '661.5', 'Values from 44.1 to 661.4 lb can be recorded'],
  ['systolic', '120.5', 'Enter a whole number'],
  ['spo2', '97%', 'Enter a whole number'],
  ['systolic', '', 'Enter a number'],
  ['weightKg', '78.400', 'This could be read in two ways. Type 78400 or 78.4'],
])('refuses %s "%s" with the cause', (field, text, error) => {
  expect(parseFieldText(field, text, localization)).toEqual({ value: null, error });
});

it.each([
  ['systolic', '12', false],
  ['systolic', '126', true],
  ['systolic', '95', true],
  ['systolic', '300', false],
  ['diastolic', '10', false],
  ['diastolic', '81', true],
])('tells whether %s "%s" is complete', (field, text, expectedResult) => {
  expect(isCompleteNumber(field, text)).toBe(expectedResult);
});
