export const MIN_PASSPHRASE_LENGTH = 8;

export interface PassphraseForm {
  passphrase: string;
  confirmation: string;
}

interface PassphraseFormErrors {
  passphrase?: 'tooShort';
  confirmation?: 'mismatch';
}

/** Removes what a masked field hides: outer spaces, and how the keyboard composes accents. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.trim().normalize('NFC');
}

export function validatePassphraseForm(form: PassphraseForm): PassphraseFormErrors {
  const passphrase = normalizePassphrase(form.passphrase);
  if ([...passphrase].length < MIN_PASSPHRASE_LENGTH) {
    return { passphrase: 'tooShort' };
  }
  return passphrase === normalizePassphrase(form.confirmation) ? {} : { confirmation: 'mismatch' };
}
