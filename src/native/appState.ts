import { useAppState as useNativeAppState } from '@react-native-community/hooks';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus as NativeAppStateStatus } from 'react-native';

import type { AppStateSource, AppStateStatus, Unsubscribe } from '../shared/platform/deviceSources';

/** iOS also reports `unknown` while it launches. */
function toAppStateStatus(status: NativeAppStateStatus): AppStateStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

function onChange(listener: (status: AppStateStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', status =>
    listener(toAppStateStatus(status)),
  );
  return () => subscription.remove();
}

function useAppState(): AppStateStatus {
  const reportedStatus = useNativeAppState();
  // That hook misses a change between its first render and its subscription, which is when a
  // launching iOS app becomes active.
  const missedStatus = useSyncExternalStore(onChange, () =>
    AppState.currentState === reportedStatus ? null : AppState.currentState,
  );
  return toAppStateStatus(missedStatus ?? reportedStatus);
}

export const appState: AppStateSource = { useAppState, onChange };
