import { validatePassphraseForm } from './passphraseForm';

describe('validatePassphraseForm', () => {
  it.each(['', 'seven77', '  seven77  ', '🔑🔑🔑🔑'])('refuses %j as too short', passphrase => {
    const errors = validatePassphraseForm({ passphrase, confirmation: passphrase });

    expect(errors).toEqual({ passphrase: 'tooShort' });
  });

  it('refuses a different confirmation', () => {
    const errors = validatePassphraseForm({ passphrase: 'café noir', confirmation: 'Café noir' });

    expect(errors).toEqual({ confirmation: 'mismatch' });
  });

  it.each(['café noir', 'cafe\u0301 noir', 'café noir '])(
    'accepts the confirmation %j',
    confirmation => {
      expect(validatePassphraseForm({ passphrase: 'café noir', confirmation })).toEqual({});
    },
  );
});
