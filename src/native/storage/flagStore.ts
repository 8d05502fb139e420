import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStore } from '../../shared/platform/stores';

// The default storage is excluded from iCloud backups, so no flag reaches a restored phone.
export const flagStore: FlagStore = {
  getFlag: async name => (await AsyncStorage.getItem(name)) === 'true',
  setFlag: name => AsyncStorage.setItem(name, 'true'),
  clearFlag: name => AsyncStorage.removeItem(name),
};
