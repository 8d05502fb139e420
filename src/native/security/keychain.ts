import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../../shared/platform/stores';
import { logger } from '../logger';

const PRIMARY_SERVICE = 'app.doselight.password';
// An iOS write deletes the item and then adds it, and can fail in between. This service holds the
// previous record for the duration of a write.
const FALLBACK_SERVICE = 'app.doselight.previousPassword';
const ACCOUNT = 'passwordRecord';

async function readRecord(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeRecord(service: string, record: string): Promise<void> {
  await setGenericPassword(ACCOUNT, record, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export const keychain: Keychain = {
  async readPasswordRecord() {
    return (await readRecord(PRIMARY_SERVICE)) ?? readRecord(FALLBACK_SERVICE);
  },

  async writePasswordRecord(record) {
    const previousRecord = await readRecord(PRIMARY_SERVICE);
    if (previousRecord !== null) {
      await writeRecord(FALLBACK_SERVICE, previousRecord);
    }
    await writeRecord(PRIMARY_SERVICE, record);
    // The new record is in effect, so a failure here must not reject the write.
    await resetGenericPassword({ service: FALLBACK_SERVICE }).catch((error: unknown) =>
      logger.logError('deleteFallbackRecord', error),
    );
  },

  async deletePasswordRecord() {
    await resetGenericPassword({ service: FALLBACK_SERVICE });
    await resetGenericPassword({ service: PRIMARY_SERVICE });
  },
};
