import type { Keychain } from '../../src/shared/platform/stores';
import type { DeviceState } from './DeviceState';

export function createFakeKeychain(state: DeviceState): Keychain {
  return {
    readPasswordRecord: async () => state.passwordRecord,
    async writePasswordRecord(record) {
      state.passwordRecord = record;
    },
    async deletePasswordRecord() {
      state.passwordRecord = null;
    },
  };
}
