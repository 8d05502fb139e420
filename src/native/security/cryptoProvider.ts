import { getRandomValues, subtle } from 'react-native-quick-crypto';

import type { CryptoProvider } from '../../shared/platform/CryptoProvider';

export const cryptoProvider: CryptoProvider = {
  getRandomValues(array) {
    getRandomValues(array);
    return array;
  },
  subtle,
};
