import { buildReadingKind } from '../../../../test/builders/buildReading';
import { hasCompletedNumber, splitPressureText } from './pressureInput';

const [systolic, diastolic] = buildReadingKind('bp').fields;
const FIELDS = { systolic, diastolic };

it.each(['120/80', ' 120 / 80 ', '١٢٠/٨٠'])('fills both pressures from a pasted %j', text => {
  expect(splitPressureText('value1', text)).toEqual({ value1: '120', value2: '80' });
});

it.each(['120/80/65', '120/80 65'])('fills the pulse from a pasted %j', text => {
  expect(splitPressureText('value1', text).value3).toBe('65');
});

it.each([
  ['value2', '/8'],
  ['value3', ' 8'],
])('drops the separator at the start of %s %j', (column, text) => {
  expect(splitPressureText(column, text)).toEqual({ [column]: '8' });
});

it.each([
  ['systolic', '1', '12', false],
  ['systolic', '12', '126', true],
  ['systolic', '١٢', '١٢٦', true],
  ['systolic', '9', '95', true],
  ['systolic', '30', '300', false],
  ['systolic', '165', '65', false],
  ['systolic', '65', '165', false],
  ['diastolic', '1', '10', false],
  ['diastolic', '8', '81', true],
])(
  'tells whether changing %s from "%s" to "%s" completes it',
  (name, previousText, text, expectedResult) => {
    expect(hasCompletedNumber(FIELDS[name], previousText, text)).toBe(expectedResult);
  },
);
