import fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

describe.each(['.', ','])('with the decimal separator "%s"', separator => {
  it.each([
    ['500', 500],
    ['12,8', 12.8],
    ['12.8', 12.8],
    ['.5', 0.5],
    ['5.', 5],
    ['0,075', 0.075],
    ['0.250', 0.25],
    ['1.0625', 1.0625],
    [' 7\u00A0', 7],
    ['１２．５', 12.5],
    ['٧٨٫٥', 78.5],
    ['٧٨،٥', 78.5],
    ['۷۸٫۵', 78.5],
    ['७८.५', 78.5],
    ['๑๒๐', 120],
    ['𝟟𝟠', 78],
    ['٣٫١٢٥', 3.125],
    ['\u200F78.5\u200E', 78.5],
  ])('parses %j as %d', (text, value) => {
    expect(parseDecimal(text, separator)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['1.000', 1000, 1],
    ['1,000', 1000, 1],
    ['2.500', 2500, 2.5],
  ])('reports both readings of %s', (text, asThousands, asDecimal) => {
    expect(parseDecimal(text, separator)).toEqual({ status: 'ambiguous', asThousands, asDecimal });
  });

  it.each([
    [' ', 'empty'],
    ['-5', 'negative'],
    ['5abc', 'malformed'],
    ['1e3', 'malformed'],
    ['1 2', 'malformed'],
    ['1,000.5', 'malformed'],
    ['.', 'malformed'],
    ['5²', 'malformed'],
    ['١٬٢٥٥', 'malformed'],
  ])('reports %j as %s', (text, status) => {
    expect(parseDecimal(text, separator)).toEqual({ status });
  });

  it('accepts three decimals after that separator', () => {
    expect(parseDecimal(`3${separator}125`, separator)).toEqual({ status: 'valid', value: 3.125 });
  });

  it('parses any number of two decimals, whichever separator is typed', () => {
    const property = fc.property(
      fc.nat(99_999_999),
      fc.constantFrom('.', ','),
      (hundredths, typedSeparator) => {
        const value = hundredths / 100;

        const result = parseDecimal(value.toFixed(2).replace('.', typedSeparator), separator);

        expect(result).toEqual({ status: 'valid', value });
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it('never accepts a whole number of thousands as a decimal', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom('.', ','),
      (thousands, typedSeparator) => {
        expect(parseDecimal(`${thousands}${typedSeparator}000`, separator).status).toBe(
          'ambiguous',
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

it("reports three decimals after another locale's separator as ambiguous", () => {
  expect(parseDecimal('3,125', '.').status).toBe('ambiguous');
});
