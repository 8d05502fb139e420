import { subtle } from 'react-native-quick-crypto';

import { cryptoProvider } from '../../../src/native/security/cryptoProvider';

jest.mock('react-native-quick-crypto', () => ({ subtle: { decrypt: jest.fn() } }));

// The messages are those of quick-crypto's HybridCipher.cpp, with the prefix that Nitro adds.
it.each([
  ['Cipher.final(...): Cipher final failed: error:00000000:lib(0)::reason(0)', 'OperationError'],
  ['CipherFactory.createCipher(...): Failed to create cipher context', 'Error'],
])('gives the failure "%s" the name %s', async (message, expectedName) => {
  subtle.decrypt.mockRejectedValue(new Error(message));

  await expect(cryptoProvider.subtle.decrypt()).rejects.toHaveProperty('name', expectedName);
});
