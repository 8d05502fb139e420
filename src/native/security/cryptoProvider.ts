import { getRandomValues, subtle as nativeSubtle } from 'react-native-quick-crypto';

import {
  AUTHENTICATION_ERROR_NAME,
  type CryptoProvider,
} from '../../shared/platform/CryptoProvider';

const subtle: CryptoProvider['subtle'] = nativeSubtle;

/** quick-crypto reports a failed authentication as a plain error from `HybridCipher::final`. */
function rethrowAsWebCryptoError(error: unknown): never {
  if (error instanceof Error && error.message.includes('Cipher final failed')) {
    error.name = AUTHENTICATION_ERROR_NAME;
  }
  throw error;
}

export const cryptoProvider: CryptoProvider = {
  getRandomValues(array) {
    getRandomValues(array);
    return array;
  },
  subtle: {
    importKey: (...parameters) => subtle.importKey(...parameters),
    deriveBits: (...parameters) => subtle.deriveBits(...parameters),
    encrypt: (...parameters) => subtle.encrypt(...parameters),
    decrypt: (...parameters) => subtle.decrypt(...parameters).catch(rethrowAsWebCryptoError),
  },
};
