import { createPbkdf2Parameters, deriveKeyBytes } from './pbkdf2';

const PARAMETERS = { salt: Uint8Array.from(Buffer.from('salt')), iterationCount: 1 };

it('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  const keyBytes = await deriveKeyBytes(crypto, 'passwd', PARAMETERS);

  expect(Buffer.from(keyBytes).toString('hex')).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

it('derives the same key from a decomposed accent as from a composed one', async () => {
  const composedKey = await deriveKeyBytes(crypto, 'caf\u00e9', PARAMETERS);

  const decomposedKey = await deriveKeyBytes(crypto, 'cafe\u0301', PARAMETERS);

  expect(decomposedKey).toEqual(composedKey);
});

it('creates a different salt on each call', () => {
  expect(createPbkdf2Parameters(crypto).salt).not.toEqual(createPbkdf2Parameters(crypto).salt);
});
