import type { FlagStore } from '../../src/shared/platform/stores';
import type { DeviceState } from './DeviceState';

export function createFakeFlagStore(state: DeviceState): FlagStore {
  return {
    getFlag: async name => state.flags[name] ?? false,
    async setFlag(name) {
      state.flags[name] = true;
    },
    async clearFlag(name) {
      delete state.flags[name];
    },
  };
}
