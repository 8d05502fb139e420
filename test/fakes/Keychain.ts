import type { Keychain } from '../../src/shared/platform/Keychain';
import type { DeviceState } from './DeviceState';

export interface FakeKeychain extends Keychain {
  /** The next write rejects. On iOS it has deleted the previous record by then. */
  failNextWrite: () => void;
}

export function createFakeKeychain(state: DeviceState): FakeKeychain {
  let shouldFailWrite = false;

  return {
    readPasswordRecord: async () => state.passwordRecord,
    async writePasswordRecord(record) {
      if (state.platform === 'ios') {
        state.passwordRecord = null;
      }
      if (shouldFailWrite) {
        shouldFailWrite = false;
        throw new Error('Simulated keychain write failure');
      }
      state.passwordRecord = record;
    },
    async deletePasswordRecord() {
      state.passwordRecord = null;
    },
    failNextWrite() {
      shouldFailWrite = true;
    },
  };
}
