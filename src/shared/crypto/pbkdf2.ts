import type { CryptoProvider } from '../platform/CryptoProvider';
import { encodeUtf8 } from '../text/bytes';

// OWASP's recommendation for PBKDF2-HMAC-SHA256.
const ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;
const KEY_BIT_COUNT = 256;

export interface Pbkdf2Parameters {
  salt: Uint8Array<ArrayBuffer>;
  iterationCount: number;
}

/** Has a new random salt. Store the parameters with whatever the derived key protects. */
export function createPbkdf2Parameters(crypto: CryptoProvider): Pbkdf2Parameters {
  return {
    salt: crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT)),
    iterationCount: ITERATION_COUNT,
  };
}

/** Returns 32 bytes of PBKDF2-HMAC-SHA256 over the UTF-8 of `password` in Unicode form NFC. */
export async function deriveKeyBytes(
  { subtle }: CryptoProvider,
  password: string,
  { salt, iterationCount }: Pbkdf2Parameters,
): Promise<Uint8Array<ArrayBuffer>> {
  // Keyboards differ in whether they type an accented letter as one code point or two.
  const passwordBytes = encodeUtf8(password.normalize('NFC'));
  const baseKey = await subtle.importKey('raw', passwordBytes, { name: 'PBKDF2' }, false, [
    'deriveBits',
  ]);
  const keyBuffer = await subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount },
    baseKey,
    KEY_BIT_COUNT,
  );
  return new Uint8Array(keyBuffer);
}
