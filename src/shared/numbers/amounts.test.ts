import { formatFraction, parseAmount } from './amounts';

it.each([
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  [' 3 / 4 ', 0.75],
  ['1⁄2', 0.5],
  ['½', 0.5],
  ['2¼', 2.25],
  ['1 ½', 1.5],
  ['١/٢', 0.5],
  ['2,5', 2.5],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseAmount(text, '.')).toEqual({ status: 'valid', value: expectedValue });
});

it.each(['49/51', '5/10', '11/2', '1/0', '1.5 1/2', '½½', '1/'])('refuses "%s"', text => {
  expect(parseAmount(text, '.')).toEqual({ status: 'malformed' });
});

it('refuses a negative fraction', () => {
  expect(parseAmount('-1/2', '.')).toEqual({ status: 'negative' });
});

it.each([
  [0.5, '½'],
  [1.5, '1½'],
  [1 + 1 / 3, '1⅓'],
  [2, null],
  [0.3, null],
  [0.333, null],
])('formats %d as %s', (value, expectedText) => {
  expect(formatFraction(value)).toBe(expectedText);
});
