import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../../shared/platform/Keychain';

const SERVICE = 'app.doselight.password';
const ACCOUNT = 'passwordRecord';

export const keychain: Keychain = {
  async readPasswordRecord() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writePasswordRecord(record) {
    await setGenericPassword(ACCOUNT, record, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deletePasswordRecord() {
    await resetGenericPassword({ service: SERVICE });
  },
};
