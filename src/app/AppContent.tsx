import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useLayoutEffect } from 'react';

import { useSettings } from '../features/settings/useSettings';
import { useServices } from '../shared/platform/ServicesContext';
import { SheetUnderlay } from '../shared/ui/sheets/SheetUnderlay';
import { ToastHost } from '../shared/ui/toasts/ToastHost';
import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigationContainer } from './navigation/AppNavigationContainer';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { useDoseRefresh } from './useDoseRefresh';

/** The app once its database is open. */
export function AppContent(): ReactNode {
  const { appearance, logger } = useServices();
  const { language, theme } = useSettings();
  useDoseRefresh();
  useLayoutEffect(() => appearance.setThemePreference(theme), [appearance, theme]);

  return (
    <AppearanceProvider language={language} theme={theme}>
      <ErrorBoundary logger={logger}>
        <AppNavigationContainer>
          <BottomSheetModalProvider>
            <SheetUnderlay>
              <RootNavigator />
            </SheetUnderlay>
          </BottomSheetModalProvider>
        </AppNavigationContainer>
        <ToastHost />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}
