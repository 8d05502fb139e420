import { buildLocalization } from '../../../test/builders/buildLocalization';
import { parseDoseAmount } from './parseAmountText';

it.each([
  ['500mg', 'mg', 'en', 500],
  ['2.5 ML ', 'ml', 'en', 2.5],
  ['50 μg', 'mcg', 'en', 50],
  ['1 1/2 tablets', 'tablet', 'en', 1.5],
  ['½ Tablette', 'tablet', 'de', 0.5],
  ['1000 I.E.', 'iu', 'de', 1000],
  ['5 капель', 'drop', 'ru', 5],
])('parses "%s" as an amount of %s in %s', (text, doseUnit, language, expectedValue) => {
  const localization = buildLocalization({ language, region: 'US' });

  expect(parseDoseAmount(text, doseUnit, localization)).toEqual({ value: expectedValue });
});

it.each([
  ['500 mg', 'tablet', 'The unit here is “tablets”. Enter the amount in that unit'],
  ['1 g', 'mg', 'The unit here is “mg”. Enter the amount in that unit'],
  ['1,000 mg', 'mg', 'This could be read in two ways. Type 1000 or 1'],
  ['0 mg', 'mg', 'Enter more than 0'],
  ['mg', 'mg', 'Enter a number'],
])('refuses "%s" as an amount of %s', (text, doseUnit, expectedError) => {
  expect(parseDoseAmount(text, doseUnit, buildLocalization()).error).toBe(expectedError);
});
