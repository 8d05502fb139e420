import { splitTypedText } from './splitTypedText';

it.each(['120/80', ' 120 / 80 '])('fills both pressures from a pasted %j', text => {
  expect(splitTypedText('systolic', text)).toEqual({ systolic: '120', diastolic: '80' });
});

it.each([
  ['diastolic', '/8'],
  ['pulse', ' 8'],
])('drops the separator at the start of %s %j', (field, text) => {
  expect(splitTypedText(field, text)).toEqual({ [field]: '8' });
});

it('keeps a slash in another category for validation to refuse', () => {
  expect(splitTypedText('weightKg', '78/5')).toEqual({ weightKg: '78/5' });
});
