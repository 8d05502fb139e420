import fc from 'fast-check';
import range from 'lodash/range';

import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildReadingKind } from '../../../../test/builders/buildReading';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { formatFieldNumber } from '../formatReading';
import { parseFieldText } from './parseFieldText';

const ALTERNATIVE_UNITS = {
  glucoseUnit: 'mmol_l',
  weightUnit: 'lb',
  temperatureUnit: 'fahrenheit',
  hba1cUnit: 'mmol_mol',
};
const localization = buildLocalization();

function getField(kindType) {
  return buildReadingKind(kindType, ALTERNATIVE_UNITS).fields[0];
}

it.each([
  ['12,8', 'de'],
  ['12.8', 'de'],
  ['12,8', 'en'],
  ['12.8', 'en'],
  ['١٢٫٨', 'en'],
])('stores %s mmol/L typed in %s as 230.6048 mg/dL', (text, language) => {
  const result = parseFieldText(getField('sugar'), text, buildLocalization({ language }));

  expect(result.value).toBeCloseTo(230.6048, 10);
});

it.each([
  ['temperature', '98.6', 37],
  ['hba1c', '53', 7],
  ['symptom', '0', 0],
  ['custom', '0.005', 0.005],
])('converts %s "%s" to the stored value %d', (kindType, text, expectedValue) => {
  expect(parseFieldText(getField(kindType), text, localization).value).toBeCloseTo(
    expectedValue,
    3,
  );
});

it.each([
  ['weight', '176 lb', '176'],
  ['oxygen', '97%', '97'],
  ['sugar', '5,6 mmol/l', '5.6'],
])('reads %s "%s" like "%s"', (kindType, text, plainText) => {
  const field = getField(kindType);

  expect(parseFieldText(field, text, localization)).toEqual(
    parseFieldText(field, plainText, localization),
  );
});

it('refuses a number with another unit than that of its field', () => {
  expect(parseFieldText(getField('weight'), '80 kg', localization).value).toBeNull();
});

describe.each([
  ['sugar', 11, 333, 20, 600],
  ['weight', 441, 6614, 20, 300],
  ['temperature', 860, 1130, 30, 45],
])(
  '%s from %i to %i tenths of the alternative unit',
  (kindType, minTenths, maxTenths, min, max) => {
    const field = getField(kindType);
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
      const property = fc.property(
        fc.double({ min, max, noNaN: true }),
        fc.constantFrom(...field.supportedUnits).map(unit => ({ ...field, unit })),
        fc.constantFrom(...LANGUAGES).map(language => buildLocalization({ language })),
        (storedValue, anyField, anyLocalization) => {
          const shownText = formatFieldNumber(anyField, storedValue, anyLocalization);

          const { value } = parseFieldText(anyField, shownText, anyLocalization);

          expect(formatFieldNumber(anyField, value, anyLocalization)).toBe(shownText);
        },
      );

      fc.assert(property, { seed: 1, numRuns: 300 });
    });
  },
);

it.each([
  ['oxygen', '69', 'Values from 70 to 100 % can be recorded'],
  ['sugar', '108', 'Values from 1.1 to 33.3 mmol/L can be recorded'],
  ['weight', '661.5', 'Values from 44.1 to 661.4 lb can be recorded'],
  ['temperature', '37', 'Values from 86 to 113 °F can be recorded'],
  ['inr', '25', 'Values from 0.5 to 15 can be recorded'],
  ['symptom', '11', 'Values from 0 to 10 can be recorded'],
  ['bp', '120.5', 'Enter a whole number'],
  ['oxygen', '97x', 'Enter a whole number'],
  ['bp', '', 'Enter a number'],
  ['weight', '78.400', 'This could be read in two ways. Type 78400 or 78.4'],
])('refuses %s "%s" with the cause', (kindType, text, error) => {
  expect(parseFieldText(getField(kindType), text, localization)).toEqual({ value: null, error });
});
