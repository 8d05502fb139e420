import { listInvalidPasswordFields } from './passwordSchema';

it.each([
  ['4 characters', '1234'],
  ['32 characters', 'a'.repeat(32)],
  ['32 letters with decomposed accents', 'e\u0301'.repeat(32)],
  ['32 emoji', '🔑'.repeat(32)],
  ['spaces', ' my key '],
])('accepts a new password of %s', (_description, newPassword) => {
  expect(listInvalidPasswordFields({ newPassword, confirmation: newPassword })).toEqual([]);
});

it.each([
  ['0 characters', ''],
  ['3 characters', '123'],
  ['33 characters', 'a'.repeat(33)],
  ['2 letters with decomposed accents', 'e\u0301e\u0301'],
  ['2 emoji', '🔑🔑'],
])('rejects a new password of %s', (_description, newPassword) => {
  expect(listInvalidPasswordFields({ newPassword })).toEqual(['newPassword']);
});

it.each(['', 'Secret', 'secret '])('rejects %j as the confirmation of "secret"', confirmation => {
  const fieldNames = listInvalidPasswordFields({ newPassword: 'secret', confirmation });

  expect(fieldNames).toContain('confirmation');
});

it.each([
  ['caf\u00e9', 'cafe\u0301'],
  ['cafe\u0301', 'caf\u00e9'],
])('accepts a confirmation in another Unicode form, case %#', (newPassword, confirmation) => {
  expect(listInvalidPasswordFields({ newPassword, confirmation })).toEqual([]);
});

it('rejects an empty current password', () => {
  expect(listInvalidPasswordFields({ currentPassword: '' })).toEqual(['currentPassword']);
});
