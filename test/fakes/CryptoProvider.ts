import type { CryptoProvider } from '../../src/shared/platform/CryptoProvider';

/** WebCrypto with one PBKDF2 iteration, for tests that derive many keys but check none. */
export function createFastCrypto(): CryptoProvider {
  const subtle: CryptoProvider['subtle'] = crypto.subtle;
  return {
    getRandomValues: array => crypto.getRandomValues(array),
    subtle: {
      importKey: subtle.importKey.bind(subtle),
      encrypt: subtle.encrypt.bind(subtle),
      decrypt: subtle.decrypt.bind(subtle),
      deriveBits: (algorithm, key, bitLength) =>
        subtle.deriveBits({ ...algorithm, iterations: 1 }, key, bitLength),
    },
  };
}
