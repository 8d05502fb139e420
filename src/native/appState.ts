import { useAppState as useNativeAppState } from '@react-native-community/hooks';
import { AppState, type AppStateStatus as NativeAppStateStatus } from 'react-native';

import type { AppStateSource, AppStateStatus } from '../shared/platform/AppStateSource';

/** iOS also reports `unknown` while it launches. */
function toAppStateStatus(status: NativeAppStateStatus): AppStateStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppStateSource = {
  useAppState: () => toAppStateStatus(useNativeAppState()),

  onChange(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toAppStateStatus(status)),
    );
    return () => subscription.remove();
  },
};
