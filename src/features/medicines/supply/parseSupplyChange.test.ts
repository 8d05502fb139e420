import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { parseSupplyChange } from './parseSupplyChange';

it.each([
  ['refill', '28,5', { value: 28.5 }],
  ['refill', '30 tablets', { value: 30 }],
  ['correction', '0', { value: 0 }],
  ['refill', '0', { value: null, error: 'Enter more than 0' }],
  ['correction', '-3', { value: null, error: 'Enter a number without a minus sign' }],
])('parses a %s of %j as %j', (kind, unitsText, expected) => {
  expect(parseSupplyChange({ kind, unitsText }, 'tablet', buildLocalization())).toEqual(expected);
});
