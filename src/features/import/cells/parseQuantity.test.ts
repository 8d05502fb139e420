import fc from 'fast-check';

import { isBlankCell, parseQuantity, splitPressure } from './parseQuantity';

const PARAMETERS = { seed: 20270201, numRuns: 500 };

const separators = fc.constantFrom('.', ',');
const decimalTexts = fc
  .tuple(fc.double({ min: 0.1, max: 999, noNaN: true }), fc.integer({ min: 0, max: 12 }))
  .map(([value, fractionDigits]) => value.toFixed(fractionDigits));

describe('parseQuantity', () => {
  it('reads any number with either decimal separator', () => {
    fc.assert(
      fc.property(decimalTexts, separators, (text, separator) => {
        expect(parseQuantity(text.replace('.', separator)).value).toBe(Number(text));
      }),
      PARAMETERS,
    );
  });

  it('reads any number in exponent notation', () => {
    fc.assert(
      fc.property(decimalTexts.map(Number), value => {
        expect(parseQuantity(value.toExponential().toUpperCase()).value).toBe(value);
      }),
      PARAMETERS,
    );
  });

  it.each([
    [' kg', 'kg'],
    ['LBS', 'lb'],
    ['\u00a0mmol/L', 'mmol_l'],
    [' мм рт. ст.', 'mmHg'],
    ['/min', 'bpm'],
    ['%', 'percent'],
    [' ℉', 'fahrenheit'],
  ])('reads any number followed by "%s"', (suffix, unit) => {
    fc.assert(
      fc.property(decimalTexts, text => {
        expect(parseQuantity(text + suffix)).toMatchObject({ value: Number(text), unit });
      }),
      PARAMETERS,
    );
  });

  it('gives both meanings of any three digits after a separator', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1000, max: 999_999 }), separators, (value, separator) => {
        const text = String(value).replace(/\d{3}$/, `${separator}$&`);

        expect(parseQuantity(text)).toMatchObject({ value: value / 1000, valueAsThousands: value });
      }),
      PARAMETERS,
    );
  });

  it.each([
    ['12 st 4 lb', 172, 'lb'],
    ['7h 30m', 450, 'minutes'],
    ['7:05', 425, 'minutes'],
    ['１２０', 120, null],
    ['٧٨٫٥', 78.5, null],
  ])('reads %s', (text, value, unit) => {
    expect(parseQuantity(text)).toEqual({ value, unit });
  });

  it.each([
    'HI',
    '>600',
    '-5',
    '1.2.3',
    '80-82',
    'about 80',
    '80 apples',
    '80 kg 5',
    '#DIV/0!',
    'Infinity',
  ])('refuses %s', text => {
    expect(parseQuantity(text)).toBeNull();
  });
});

it.each(['', '-', '--', '—', '-/-', 'null', 'N/A', 'NaN'])('takes "%s" for no value', text => {
  expect(isBlankCell(text)).toBe(true);
});

it.each(['120/80', '120 / 80', '120\\80', '120x80', '120 over 80'])(
  'splits the pressure %s',
  text => {
    expect(splitPressure(text)).toEqual(['120', '80']);
  },
);
