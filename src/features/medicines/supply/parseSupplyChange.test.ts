import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { parseSupplyChange } from './parseSupplyChange';

it.each([
  ['refill', '28,5', { units: 28.5 }],
  ['correction', '0', { units: 0 }],
  ['refill', '0', { units: null, error: 'Enter more than 0' }],
  ['correction', '-3', { units: null, error: 'Enter a number without a minus sign' }],
])('parses a %s of %j as %j', (kind, unitsText, expected) => {
  expect(parseSupplyChange({ kind, unitsText }, buildLocalization())).toEqual(expected);
});
