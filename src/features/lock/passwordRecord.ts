import isEqual from 'lodash/isEqual';

import { createPbkdf2Parameters, deriveKeyBytes } from '../../shared/crypto/pbkdf2';
import type { CryptoProvider } from '../../shared/platform/CryptoProvider';
import type { Keychain } from '../../shared/platform/stores';
import { listInvalidPasswordFields, PASSWORD_LENGTH } from './passwordSchema';

/** Kept in the keychain as JSON. `salt` and `hash` are byte values. */
interface PasswordRecord {
  algorithm: 'PBKDF2-HMAC-SHA256';
  iterationCount: number;
  salt: number[];
  hash: number[];
}

export async function createPasswordRecord(
  crypto: CryptoProvider,
  password: string,
): Promise<PasswordRecord> {
  if (listInvalidPasswordFields({ newPassword: password }).length > 0) {
    throw new RangeError(
      `password must have ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters`,
    );
  }
  const parameters = createPbkdf2Parameters(crypto);
  return {
    algorithm: 'PBKDF2-HMAC-SHA256',
    iterationCount: parameters.iterationCount,
    salt: Array.from(parameters.salt),
    hash: Array.from(await deriveKeyBytes(crypto, password, parameters)),
  };
}

export async function isPasswordCorrect(
  crypto: CryptoProvider,
  password: string,
  { iterationCount, salt, hash }: PasswordRecord,
): Promise<boolean> {
  const parameters = { iterationCount, salt: Uint8Array.from(salt) };
  return isEqual(Array.from(await deriveKeyBytes(crypto, password, parameters)), hash);
}

/** Rejects if the keychain fails or holds no record. */
export async function loadPasswordRecord(keychain: Keychain): Promise<PasswordRecord> {
  const recordJson = await keychain.readPasswordRecord();
  if (recordJson === null) {
    throw new Error('Expected a password record in the keychain, received null');
  }
  return JSON.parse(recordJson) as PasswordRecord;
}

export function storePasswordRecord(keychain: Keychain, record: PasswordRecord): Promise<void> {
  return keychain.writePasswordRecord(JSON.stringify(record));
}
