import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FatalErrorScreen } from '../screens/errors/FatalErrorScreen';
import { MigrationScreen } from '../screens/startup/MigrationScreen';
import { ServicesContext } from '../shared/platform/PlatformServices';
import { LargeTextProvider } from '../shared/ui/layout/useIsTextLarge';
import type { AppRuntime } from './createAppRuntime';
import { DatabaseGate } from './DatabaseGate';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { DataProviders } from './providers/DataProviders';
import { useStartup } from './useStartup';

interface AppProps {
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps): ReactNode {
  const { state, retryStartup } = useStartup(runtime);

  return (
    <ServicesContext value={runtime.services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            {/* Errors that occur before the settings can be read follow the device's settings. */}
            <AppearanceProvider language={null} theme="system">
              <LargeTextProvider>
                {state.status === 'migrating' && <MigrationScreen progress={state.progress} />}
                {state.status === 'failed' && (
                  <FatalErrorScreen kind={state.errorKind} onRetry={retryStartup} />
                )}
                {state.status === 'ready' && (
                  <DataProviders context={state.context}>
                    <DatabaseGate />
                  </DataProviders>
                )}
              </LargeTextProvider>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
